import type { Page } from '@playwright/test';

/** Writes a session as version 1 of the browser's device store holds it, without loading the app. */
export async function storeSession(page: Page, session) {
  await page.goto('/api/health');
  await page.evaluate(
    ({ token, profile }) =>
      new Promise((resolve, reject) => {
        localStorage.setItem('waypact.session-token', token);
        const request = indexedDB.open('waypact', 1);
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('entries');
          store.put(profile.id, 'current-user');
          store.put(profile, `accounts/${profile.id}/profile`);
        };
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      }),
    session,
  );
}
