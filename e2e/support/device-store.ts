import type { Page } from '@playwright/test';

/** Writes `entries` and the session token as version 1 of the device store holds them, without loading the app. */
export async function writeDeviceStore(page: Page, token: string, entries: Record<string, unknown>) {
  await page.goto('/api/health');
  await page.evaluate(
    ({ token, entries }) =>
      new Promise((resolve, reject) => {
        localStorage.setItem('waypact.session-token', token);
        const request = indexedDB.open('waypact', 1);
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('entries');
          for (const [key, value] of Object.entries(entries)) store.put(value, key);
        };
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      }),
    { token, entries },
  );
}

export function storeSession(page: Page, { token, profile }) {
  return writeDeviceStore(page, token, { 'current-user': profile.id, [`accounts/${profile.id}/profile`]: profile });
}
