import { LEGAL_DOCUMENT_NAMES } from '@nabura/domain/legal/document';
import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';
import { LANGUAGES } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';

import { DELETION_TEXT_BY_LANGUAGE } from './deletionText';
import { html } from './html';
import type { Html } from './html';

export interface PublicPage {
  language: Language;
  /** Shown as the page's heading and in the browser's tab. */
  title: string;
  content: Html;
}

function renderLanguageLink(language: Language, currentLanguage: Language): Html {
  const name = new Intl.DisplayNames(language, { type: 'language' }).of(language) ?? language;
  const isCurrent = String(language === currentLanguage);

  return html`<a
    class="language"
    href="?lang=${language}"
    lang="${language}"
    aria-label="${name}"
    aria-current="${isCurrent}"
    >${language}</a
  >`;
}

export function renderLayout({ language, title, content }: PublicPage): Html {
  const legalLinks = LEGAL_DOCUMENT_NAMES.map(
    name => html`<a href="/${name}?lang=${language}">${getLegalDocument(name, language).title}</a>`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Nabura</title>
        <link rel="icon" href="/static/mark.svg" />
        <link rel="stylesheet" href="/static/page.css" />
      </head>
      <body>
        <header>
          <nav>
            <span class="wordmark">nabura</span>
            ${LANGUAGES.map(option => renderLanguageLink(option, language))}
          </nav>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          ${legalLinks}
          <a href="/delete-account?lang=${language}"
            >${DELETION_TEXT_BY_LANGUAGE[language].title}</a
          >
        </footer>
      </body>
    </html>`;
}
