import type { Language } from '@nabura/domain/users';

import { DELETION_TEXT_BY_LANGUAGE } from './deletionText';
import { html } from './html';
import type { Html } from './html';
import type { PublicPage } from './layout';

export type DeletionError = 'emailInvalid' | 'codeInvalid' | 'rateLimited' | 'failed';

interface DeletionForm {
  email: string;
  shouldDeleteContent?: boolean;
  error?: DeletionError;
}

function renderError(language: Language, { error }: DeletionForm): Html | null {
  return error
    ? html`<p class="error" role="alert">${DELETION_TEXT_BY_LANGUAGE[language][error]}</p>`
    : null;
}

export function renderEmailPage(language: Language, form: DeletionForm): PublicPage {
  const text = DELETION_TEXT_BY_LANGUAGE[language];

  const content = html`
    <p class="muted">${text.introduction}</p>
    <form method="post" action="/delete-account?lang=${language}">
      <label class="field">
        ${text.emailLabel}
        <input name="email" type="email" autocomplete="email" value="${form.email}" required />
      </label>
      ${renderError(language, form)}
      <button class="button">${text.sendCode}</button>
    </form>
    ${renderConsequences(language)}
  `;
  return { language, title: text.title, content };
}

export function renderCodePage(language: Language, form: DeletionForm): PublicPage {
  const text = DELETION_TEXT_BY_LANGUAGE[language];

  const content = html`
    <p class="muted">${text.codeSent} <strong>${form.email}</strong>.</p>
    <form method="post" action="/delete-account?lang=${language}">
      <input name="email" type="hidden" value="${form.email}" />
      <label class="field">
        ${text.codeLabel}
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
      </label>
      ${renderError(language, form)}
      <label class="checkbox">
        <input
          name="shouldDeleteContent"
          type="checkbox"
          ${form.shouldDeleteContent ? 'checked' : null}
        />
        ${text.deleteContent}
      </label>
      <button class="button danger">${text.confirm}</button>
    </form>
    <p><a href="/delete-account?lang=${language}">${text.restart}</a></p>
    ${renderConsequences(language)}
  `;
  return { language, title: text.title, content };
}

export function renderConfirmationPage(language: Language): PublicPage {
  const text = DELETION_TEXT_BY_LANGUAGE[language];
  return { language, title: text.doneTitle, content: html`<p>${text.done}</p>` };
}

function renderConsequences(language: Language): Html {
  const text = DELETION_TEXT_BY_LANGUAGE[language];

  return html`
    <section class="card">
      <h2>${text.erasedHeading}</h2>
      <p>${text.erased}</p>
      <h2>${text.keptHeading}</h2>
      <p>${text.kept}</p>
    </section>
  `;
}
