import type { FileChooser, Locator, Page } from 'playwright-core';

import { renderJpeg } from '../pictures/renderJpeg';
import { drawScene } from '../pictures/scenes';
import type { SceneName } from '../pictures/scenes';

type Label = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const CONTROL_ROLES: Role[] = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'];
const FIELD_ROLES: Role[] = ['textbox', 'searchbox'];

export function createUserActions(page: Page) {
  function locateRoles(roles: Role[], name: Label, exact = false): Locator {
    return roles
      .map(role => page.getByRole(role, { name, exact }))
      .reduce((union, locator) => union.or(locator));
  }

  function locateText(text: Label): Locator {
    const activeElements = page.locator(':visible:not([aria-hidden="true"] *)');
    return page.getByText(text).and(activeElements).first();
  }

  /**
   * Taps the last control named exactly `label`, which is the one in an open sheet. Without an
   * exact match, taps the first control whose name contains `label`.
   */
  async function tapControl(label: Label): Promise<void> {
    const partialMatch = locateRoles(CONTROL_ROLES, label).first();
    await partialMatch.waitFor();

    const exactMatch = locateRoles(CONTROL_ROLES, label, true).last();
    const hasExactMatch = typeof label === 'string' && (await exactMatch.count()) > 0;
    await (hasExactMatch ? exactMatch : partialMatch).click();
  }

  /** Taps the control that opens a picker, and picks `files`. */
  async function pickFiles(label: Label, files: Parameters<FileChooser['setFiles']>[0]) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(label)]);
    await fileChooser.setFiles(files);
  }

  async function pickPhotos(label: Label, scenes: SceneName[]) {
    const files = scenes.map(async (scene, index) => ({
      name: `${scene}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await renderJpeg(drawScene(scene, index)),
    }));
    await pickFiles(label, await Promise.all(files));
  }

  return {
    locateText,
    pickFiles,
    pickPhotos,
    tapControl,
    fillField: (label: Label, text: string) => locateRoles(FIELD_ROLES, label).last().fill(text),
    waitForText: (text: Label) => locateText(text).waitFor(),
    scrollToText: (text: Label) =>
      locateText(text).evaluate(element => element.scrollIntoView({ block: 'center' })),
  };
}
