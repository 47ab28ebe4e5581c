import type { PhoneVariant } from './phone';

const STANDARD_VIEWPORT = { width: 390, height: 844 };

export const VARIANTS = {
  en: { language: 'en', colorScheme: 'light', viewport: STANDARD_VIEWPORT },
  fr: { language: 'fr', colorScheme: 'dark', viewport: STANDARD_VIEWPORT },
  de: { language: 'de', colorScheme: 'light', viewport: { width: 320, height: 693 } },
  large: { language: 'fr', colorScheme: 'light', viewport: STANDARD_VIEWPORT, hasLargeText: true },
} satisfies Record<string, PhoneVariant>;
export type VariantName = keyof typeof VARIANTS;
