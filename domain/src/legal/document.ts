export const LEGAL_DOCUMENT_NAMES = ['privacy', 'rules'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}

export type LegalDocuments = Record<LegalDocumentName, LegalDocument>;
