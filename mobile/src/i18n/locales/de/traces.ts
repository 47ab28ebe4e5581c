export const traces = {
  patterns: {
    export: 'Geh- und Radmuster exportieren',
  },
};
