import { LANGUAGES } from '../users';
import { LEGAL_DOCUMENT_NAMES } from './document';
import { getLegalDocument } from './getLegalDocument';

function countParagraphsBySection(language) {
  return LEGAL_DOCUMENT_NAMES.map(name =>
    getLegalDocument(name, language).sections.map(section => section.paragraphs.length),
  );
}

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'the %s texts have every paragraph of the English ones',
  language => {
    expect(countParagraphsBySection(language)).toEqual(countParagraphsBySection('en'));
  },
);
