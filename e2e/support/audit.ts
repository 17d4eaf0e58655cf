import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type Request } from '@playwright/test';

const { SCREENSHOT_DIRECTORY } = process.env;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1366, height: 860 },
];
/** Light comes last, so that a test continues in the scheme that it started in. */
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Lets a change of size or scheme request its tiles, and lets loaded tiles paint. */
const RENDER_DELAY_MS = 400;

function waitForPaint(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function expectNoAccessibilityViolations(page: Page, description: string, ruleIds?: string[]) {
  await waitForPaint(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(seriousViolations, `accessibility of ${description}`).toEqual([]);
}

async function saveScreenshots(page: Page, pathPrefix: string) {
  const initialViewport = page.viewportSize();
  const tileRequests: Request[] = [];
  const recordRequest = (request: Request) => request.url().includes('/tiles/') && tileRequests.push(request);
  page.on('request', recordRequest);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      do {
        await Promise.all(tileRequests.splice(0).map((request) => request.response()));
        await waitForPaint(page);
        await page.waitForTimeout(RENDER_DELAY_MS);
        await waitForPaint(page);
      } while (tileRequests.length > 0);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${viewport.width}.png` });
    }
  }
  page.off('request', recordRequest);
  await page.setViewportSize(initialViewport);
}

/**
 * Checks the current screen with axe, in light and dark.
 * With `SCREENSHOT_DIRECTORY` set, also saves a screenshot of both at each of `VIEWPORTS`.
 */
export async function auditScreen(page: Page, screenName: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    // The schemes differ only in colour.
    const ruleIds = colorScheme === 'dark' ? ['color-contrast', 'link-in-text-block'] : undefined;
    await expectNoAccessibilityViolations(page, `${screenName} (${colorScheme})`, ruleIds);
  }
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, path.join(SCREENSHOT_DIRECTORY, screenName));
}
