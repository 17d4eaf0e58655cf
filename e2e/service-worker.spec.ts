import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../mobile/dist');

/** Serves the web app of `targetOrigin` as the release that `release.name` identifies. */
async function startReleaseProxy(targetOrigin: string, release: { name: string }) {
  const proxy = createServer(async (request, response) => {
    const upstream = await fetch(targetOrigin + request.url);
    const contentType = upstream.headers.get('content-type');
    response.writeHead(upstream.status, { 'content-type': contentType });
    if (request.url === '/service-worker.js') {
      response.end((await upstream.text()).replaceAll('revision:"', `revision:"${release.name}`));
    } else if (contentType.includes('html')) {
      response.end((await upstream.text()).replace('<html', `<html data-release="${release.name}"`));
    } else response.end(Buffer.from(await upstream.arrayBuffer()));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { origin: `http://127.0.0.1:${proxy.address().port}`, close: () => proxy.close() };
}

async function expectAssetsCached(page: Page) {
  const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
  const assetPaths = fileNames.filter((name) => /^(_expo|assets)\/.*\.(js|css|ttf|wasm|png)$/.test(name));
  expect(assetPaths.length).toBeGreaterThan(5);
  // Cache Storage is read directly, because the HTTP cache would hide a file that the worker omits.
  const uncachedPaths = await page.evaluate(async (paths) => {
    const responses = await Promise.all(paths.map((name) => caches.match(`/${name}`, { ignoreSearch: true })));
    return paths.filter((_, index) => !responses[index]);
  }, assetPaths);
  expect(uncachedPaths).toEqual([]);
}

test('precaches every asset, and activates a new release only when the open tab reloads', async ({
  browser,
  server,
}) => {
  const release = { name: 'first' };
  const proxy = await startReleaseProxy(server.origin, release);
  const page = await browser.newPage({ serviceWorkers: 'allow' });
  await page.goto(proxy.origin);
  await waitForServiceWorker(page);
  await expectAssetsCached(page);

  release.name = 'second';
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.locator('html')).toHaveAttribute('data-release', 'first');

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(getField(page, 'E-mail')).toBeVisible();
  await page.close();
  proxy.close();
});
