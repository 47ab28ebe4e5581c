import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, input: 12, card: 16, sheet: 24, pill: 30 } as const;

export const sizes = { touchTarget: 44, button: 52, tile: 46 } as const;

/** The file holds one weight. Android falls back to the system font if `fontWeight` is also set. */
export const TITLE_FONT_FAMILY = 'Comfortaa-Bold';

/** A header never scrolls away, so its text grows less and leaves the height to the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const typography = {
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: TITLE_FONT_FAMILY, fontSize: 16, lineHeight: 21 },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
