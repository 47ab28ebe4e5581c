const lightPalette = {
  colors: {
    background: '#FFFFFF',
    surface: '#F8F9FA',
    /** Sheets and controls that float above a map or a photo. */
    raised: '#FFFFFF',
    border: '#E2E6EA',
    inputBorder: '#858E98',
    text: '#111827',
    textMuted: '#5B636E',
    primary: '#40E0D0',
    onPrimary: '#04222B',
    link: '#00707A',
    tint: '#DDF8F4',
    danger: '#C4122F',
    /** Toasts and the offline banner. */
    notice: '#111827',
    onNotice: '#FFFFFF',
    /** Behind the camera and the photo viewer, in both colour schemes. */
    mediaBackground: '#000000',
    mediaScrim: '#000000A6',
    onMedia: '#FFFFFF',
  },
  tones: {
    brand: { foreground: '#00707A', background: '#DDF8F4' },
    neutral: { foreground: '#5B636E', background: '#ECEFF2' },
    warning: { foreground: '#8A5A00', background: '#FFF1CF' },
    danger: { foreground: '#C4122F', background: '#FFE8EB' },
    idea: { foreground: '#8A5A00', background: '#FFF1CF' },
    place: { foreground: '#1B7440', background: '#DFF5E6' },
    report: { foreground: '#B93817', background: '#FFE6DE' },
    building: { foreground: '#5B47C2', background: '#EAE6FF' },
    event: { foreground: '#1D5FB8', background: '#E1EEFF' },
    challenge: { foreground: '#A82A72', background: '#FDE4F1' },
  },
  /** A `boxShadow` value. */
  shadow: '0 2px 8px rgba(17, 24, 39, 0.16)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette['colors'];
export type Tone = keyof Palette['tones'];

const darkPalette: Palette = {
  colors: {
    ...lightPalette.colors,
    background: '#101214',
    surface: '#1A1F23',
    raised: '#1A1F23',
    border: '#2B3137',
    inputBorder: '#6B7682',
    text: '#F9FAFB',
    textMuted: '#A9B2BC',
    link: '#40E0D0',
    tint: '#123533',
    danger: '#FF8A96',
    notice: '#39424B',
  },
  tones: {
    brand: { foreground: '#40E0D0', background: '#123533' },
    neutral: { foreground: '#A9B2BC', background: '#262C32' },
    warning: { foreground: '#FFC95C', background: '#3A2E12' },
    danger: { foreground: '#FF8A96', background: '#401C22' },
    idea: { foreground: '#FFC95C', background: '#3A2E12' },
    place: { foreground: '#6FD99A', background: '#15321F' },
    report: { foreground: '#FF9C7F', background: '#3F2018' },
    building: { foreground: '#B7A9FF', background: '#292348' },
    event: { foreground: '#8DBDFF', background: '#162A45' },
    challenge: { foreground: '#FF9BD0', background: '#3D1B2E' },
  },
  // A shadow alone is invisible on a dark page, so it includes an outline.
  shadow: '0 0 0 1px #2B3137, 0 2px 8px rgba(0, 0, 0, 0.5)',
};

export const palettes = { light: lightPalette, dark: darkPalette };
