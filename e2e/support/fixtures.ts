import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { openTestSession } from '@waypact/dev/testing/test-users';

import { getButton, getField } from './controls';
import { storeSession } from './device-store';

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Chromium itself logs each failed request, which offline tests and 4xx responses cause on purpose. */
const EXPECTED_CONSOLE_ERROR_PATTERN =
  /^Failed to load resource: (net::|.*status of (4\d\d|503))|^WebSocket connection to .* failed/;

interface DeviceOptions extends BrowserContextOptions {
  /** Starts with a new session of this user. */
  user?: { email: string };
  path?: string;
  /** Grants the location permission. */
  location?: { lat: number; lon: number };
}

export async function signIn(page: Page, server: TestServer, email: string) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  const codeField = getField(page, 'Code');
  await codeField.waitFor();
  await codeField.fill(server.mailServer.getLastCode(email));
  await codeField.waitFor({ state: 'detached' });
}

export function moveDevice(page: Page, { lat, lon }, accuracyM = 5) {
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
}

export const test = baseTest.extend<{ openDevice(options?: DeviceOptions): Promise<Page> }, { server: TestServer }>({
  /** One server and database per worker, serving the production web export. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ hasRegion: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a new browser profile. A console error or a request to another origin fails the test. */
  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const violations = [];
    await provide(async ({ user, path, location, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.origin,
        viewport: PHONE_VIEWPORT,
        reducedMotion: 'reduce',
        // Precaching costs each device seconds. Tests that load the app offline allow it.
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => violations.push(`uncaught error: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR_PATTERN.test(message.text()))
          violations.push(`console error: ${message.text()}`);
      });
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== server.origin) violations.push(`cross-origin request: ${request.url()}`);
      });
      const page = await context.newPage();
      if (location) {
        await context.grantPermissions(['geolocation']);
        await moveDevice(page, location);
      }
      if (user) await storeSession(page, await openTestSession(server, user.email));
      await page.goto(path ?? '/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(violations).toEqual([]);
  },
});
