import type { Page } from '@playwright/test';

/** Resolves once the app is cached, after which `page` can reload offline. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
