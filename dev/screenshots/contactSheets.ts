import escapeHtml from 'escape-html';
import type { Browser } from 'playwright-core';

const SCREEN_COUNT_PER_SHEET = 4;

const SHEET_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 20px 24px 24px; background: #8e969d; }
  figure { margin: 0; }
  figcaption { margin: 0 20px 10px; color: white; font: 500 16px Roboto, sans-serif; contain: inline-size; white-space: nowrap; }
  img { display: block; border-radius: 44px; }`;

export interface Screenshot {
  name: string;
  png: Buffer;
  width: number;
}

function renderFigure({ name, png, width }: Screenshot): string {
  const source = `data:image/png;base64,${png.toString('base64')}`;
  return `<figure><figcaption>${escapeHtml(name)}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Writes `sheet-1.png`, `sheet-2.png` and so on, and resolves with their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { outputDirectory, deviceScaleFactor }: { outputDirectory: string; deviceScaleFactor?: number },
): Promise<string[]> {
  const page = await browser.newPage({ deviceScaleFactor });
  const sheetPaths: string[] = [];

  for (let index = 0; index < screenshots.length; index += SCREEN_COUNT_PER_SHEET) {
    const figures = screenshots.slice(index, index + SCREEN_COUNT_PER_SHEET).map(renderFigure);
    const path = `${outputDirectory}/sheet-${sheetPaths.length + 1}.png`;
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path });
    sheetPaths.push(path);
  }

  await page.close();
  return sheetPaths;
}
