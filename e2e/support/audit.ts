import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const { SCREENSHOT_DIRECTORY } = process.env;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1366, height: 860 },
];
/** Lets map tiles load before a screenshot. */
const SCREENSHOT_DELAY_MS = 700;

async function expectNoAccessibilityViolations(page: Page, description: string) {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(seriousViolations, `accessibility of ${description}`).toEqual([]);
}

/**
 * Checks the current screen with axe, in light and dark.
 * With `SCREENSHOT_DIRECTORY` set, does so at each of `VIEWPORTS`, and saves a screenshot of each.
 */
export async function auditScreen(page: Page, screenName: string) {
  const initialViewport = page.viewportSize();
  for (const viewport of SCREENSHOT_DIRECTORY ? VIEWPORTS : [initialViewport]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      const description = `${screenName}.${colorScheme}.${viewport.width}`;
      await page.emulateMedia({ colorScheme });
      if (SCREENSHOT_DIRECTORY) {
        await page.waitForTimeout(SCREENSHOT_DELAY_MS);
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${description}.png`) });
      }
      await expectNoAccessibilityViolations(page, description);
    }
  }
  await page.setViewportSize(initialViewport);
}
