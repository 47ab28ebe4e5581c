import type { Page } from 'playwright-core';

const QUIET_PERIOD_MS = 250;
const IDLE_TIMEOUT_MS = 10_000;

/** Runs in the page. Resolves with whether no element changed and no visible map is rendering. */
function observeQuietPeriod(durationMs: number): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  return new Promise(resolve => {
    setTimeout(() => {
      requestAnimationFrame(() => {
        observer.disconnect();
        const renderingMaps = [...document.querySelectorAll('[data-rendering]')];
        resolve(!hasChanged && !renderingMaps.some(map => map.checkVisibility()));
      });
    }, durationMs);
  });
}

/** Resolves when the screen is at rest, or after a timeout for a screen that keeps animating. */
export async function waitUntilIdle(page: Page, hasPendingRequests: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;

  while (Date.now() < deadlineMs) {
    const hadPendingRequests = hasPendingRequests();
    const isQuiet = await page.evaluate(observeQuietPeriod, QUIET_PERIOD_MS);
    if (isQuiet && !hadPendingRequests && !hasPendingRequests()) {
      return;
    }
  }
}
