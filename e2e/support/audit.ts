import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const { SCREENSHOT_DIRECTORY } = process.env;
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1366, height: 860 },
];
/** Light comes last, so that a test continues in the scheme that it started in. */
const COLOR_SCHEMES = ['dark', 'light'] as const;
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

async function saveScreenshots(page: Page, pathPrefix: string) {
  const initialViewport = page.viewportSize();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SCREENSHOT_DELAY_MS);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${viewport.width}.png` });
    }
  }
  await page.setViewportSize(initialViewport);
}

/**
 * Checks the current screen with axe, in light and dark.
 * With `SCREENSHOT_DIRECTORY` set, also saves a screenshot of both at each of `VIEWPORTS`.
 */
export async function auditScreen(page: Page, screenName: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await expectNoAccessibilityViolations(page, `${screenName} (${colorScheme})`);
  }
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, path.join(SCREENSHOT_DIRECTORY, screenName));
}
