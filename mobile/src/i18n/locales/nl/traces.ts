export const traces = {
  patterns: {
    export: 'Loop- en fietspatronen exporteren',
  },
};
