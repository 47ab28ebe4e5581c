import { LEGAL_DOCUMENT_NAMES } from '@nabura/domain/legal/document';
import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';

import { LANGUAGE_NAMES } from '../../../mobile/src/i18n/languages';
import { resources } from '../../../mobile/src/i18n/translations';

/** The text of everything that users write in the fixtures. It is in none of the app's languages. */
export const USER_TEXT = 'Lorem ipsum';
export const USER_EMAIL = 'lorem@example.org';

function listStrings(tree) {
  return typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(listStrings);
}

/** Ignores placeholders, links, and words in capitals, which are initials and invite codes. */
function listWords(text) {
  const words = text.replace(/{{\w+}}|https?:\S+/g, ' ').match(/\p{L}+/gu) ?? [];
  return words.filter(word => word !== word.toUpperCase()).map(word => word.toLowerCase());
}

/** The first days of the 12 months include every weekday. */
function listDateNames(width) {
  const format = new Intl.DateTimeFormat('fr-FR', { month: width, weekday: width });
  return Array.from({ length: 12 }, (_, monthIndex) => format.format(new Date(2027, monthIndex)));
}

const frenchStrings = listStrings([
  resources.fr,
  LEGAL_DOCUMENT_NAMES.map(name => getLegalDocument(name, 'fr')),
  ['long', 'short'].map(listDateNames),
  [LANGUAGE_NAMES.fr, USER_TEXT, USER_EMAIL],
]);
const frenchWords = new Set(frenchStrings.flatMap(listWords));
const englishOnlyStrings = new Set(
  listStrings(resources.en).filter(text => !frenchStrings.includes(text)),
);

/** False for English, a translation key, an unfilled placeholder and a hard-coded word. */
export function isFrenchText(text) {
  return (
    !englishOnlyStrings.has(text) &&
    !/{{|\b[a-z]+:[a-z]/.test(text) &&
    listWords(text).every(word => frenchWords.has(word))
  );
}
