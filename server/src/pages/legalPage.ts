import type { LegalDocumentName, LegalSection } from '@nabura/domain/legal/document';
import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';
import type { Language } from '@nabura/domain/users';

import { html } from './html';
import type { Html } from './html';
import type { PublicPage } from './layout';

const CONTACT_HEADING_BY_LANGUAGE: Record<Language, string> = {
  en: 'Contact support',
  nl: 'Contact met support',
  de: 'Support kontaktieren',
  fr: 'Contacter l’assistance',
};

function renderSection({ heading, paragraphs }: LegalSection): Html {
  return html`
    <h2>${heading}</h2>
    ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
  `;
}

export function renderLegalPage(
  name: LegalDocumentName,
  language: Language,
  supportEmail: string,
): PublicPage {
  const { title, introduction, sections } = getLegalDocument(name, language);

  const content = html`
    <p class="muted">${introduction}</p>
    ${sections.map(renderSection)}
    <section class="card">
      <h2>${CONTACT_HEADING_BY_LANGUAGE[language]}</h2>
      <a href="mailto:${supportEmail}">${supportEmail}</a>
    </section>
  `;
  return { language, title, content };
}
