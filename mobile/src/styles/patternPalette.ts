/** Map colours that read on both base maps. Each scale runs from its lowest value to its highest. */
export const patternPalette = {
  heat: ['#2FD5C6', '#FFC94D', '#F26B38'],
  /** The edge of the heat layer. `transparent` is black and would darken it. */
  heatEdge: 'rgba(47, 213, 198, 0)',
  /** Red to teal, which stay distinct under red-green colour blindness. */
  feeling: ['#C7303A', '#F2803C', '#F7CE55', '#4CCFB8', '#0C8F9B'],
} as const;
