// Hermes has no Intl.PluralRules; without it i18next applies the English rule to every language.
import 'intl-pluralrules';

import { FALLBACK_LANGUAGE } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { nl } from './locales/nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { nl, de, fr, en };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();

  void translator.init({
    resources,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
