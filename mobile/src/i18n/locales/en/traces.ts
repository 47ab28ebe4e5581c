export const traces = {
  patterns: {
    export: 'Export walking and cycling patterns',
  },
};
