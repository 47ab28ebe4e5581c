import { FALLBACK_LANGUAGE, LANGUAGES } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';

/** Each language is named in itself, so that a reader finds it whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  en: 'English',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the first supported language among `locales`, which are BCP 47 tags. */
export function selectLanguage(locales: string[]): Language {
  const supportedLanguages = locales.flatMap(locale =>
    LANGUAGES.filter(language => locale.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? FALLBACK_LANGUAGE;
}
