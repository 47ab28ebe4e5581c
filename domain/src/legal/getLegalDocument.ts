import type { Language } from '../users';
import { GERMAN_DOCUMENTS } from './de';
import type { LegalDocument, LegalDocumentName, LegalDocuments } from './document';
import { ENGLISH_DOCUMENTS } from './en';
import { FRENCH_DOCUMENTS } from './fr';
import { DUTCH_DOCUMENTS } from './nl';

const DOCUMENTS_BY_LANGUAGE: Record<Language, LegalDocuments> = {
  de: GERMAN_DOCUMENTS,
  en: ENGLISH_DOCUMENTS,
  fr: FRENCH_DOCUMENTS,
  nl: DUTCH_DOCUMENTS,
};

export function getLegalDocument(name: LegalDocumentName, language: Language): LegalDocument {
  return DOCUMENTS_BY_LANGUAGE[language][name];
}
