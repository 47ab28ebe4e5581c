export const traces = {
  patterns: {
    export: 'Exporter les flux à pied et à vélo',
  },
};
