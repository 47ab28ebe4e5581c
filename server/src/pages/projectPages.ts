import type { Language } from '@nabura/domain/users';

import type { PublicProject } from '../repositories/projects';
import type { PublicInvite } from '../services/projectLinks';
import { html } from './html';
import type { Html } from './html';
import type { PublicPage } from './layout';
import { PROJECT_TEXT_BY_LANGUAGE } from './projectText';

function renderDescription({ description }: PublicProject): Html[] {
  const paragraphs = description.split('\n').filter(paragraph => paragraph.trim() !== '');
  return paragraphs.map(paragraph => html`<p class="muted">${paragraph}</p>`);
}

export function renderInvitePage(invite: PublicInvite | null, language: Language): PublicPage {
  const text = PROJECT_TEXT_BY_LANGUAGE[language];
  if (!invite) {
    return { language, title: text.invalidTitle, content: html`<p>${text.invalid}</p>` };
  }

  const content = html`
    <p><strong>${text.invited}</strong></p>
    ${renderDescription(invite.project)}
    <a class="button" href="nabura://invite/${invite.code}">${text.openApp}</a>
    <section class="card">
      <h2>${text.installHeading}</h2>
      <p>${text.enterCode}</p>
      <p class="code">${invite.code}</p>
    </section>
  `;
  return { language, title: invite.project.title, content };
}

export function renderProjectPage(project: PublicProject | null, language: Language): PublicPage {
  const text = PROJECT_TEXT_BY_LANGUAGE[language];
  if (!project) {
    return { language, title: text.unavailableTitle, content: html`<p>${text.unavailable}</p>` };
  }

  const content = html`
    ${project.status === 'closed' ? html`<p><strong>${text.closed}</strong></p>` : null}
    ${renderDescription(project)}
    <a class="button" href="nabura://project/${project.id}">${text.openApp}</a>
    <section class="card">
      <h2>${text.installHeading}</h2>
      <p>${text.searchProject}</p>
    </section>
  `;
  return { language, title: project.title, content };
}
