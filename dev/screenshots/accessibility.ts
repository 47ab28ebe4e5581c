import axe from 'axe-core';
import type { Page } from 'playwright-core';

const REPORTED_IMPACTS: unknown[] = ['serious', 'critical'];

/** Returns a description of each serious or critical axe-core violation in the app. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run('#app', { resultTypes: ['violations'] })",
  );

  return violations
    .filter(violation => REPORTED_IMPACTS.includes(violation.impact))
    .map(({ id, help, nodes }) => {
      const elements = nodes.map(node => node.html.replace(/ (class|style)="[^"]*"/g, ''));
      return [`${id}: ${help}`, ...elements].join('\n');
    });
}
