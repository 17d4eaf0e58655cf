import { Workbox } from 'workbox-window';

/** Every tab holds this lock in shared mode, which makes the tabs countable. */
const OPEN_TAB_LOCK_NAME = 'open-tab';

async function countOpenTabs(): Promise<number> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB_LOCK_NAME).length;
}

/**
 * Registers the worker that serves the app offline. A new release installs beside the running one, whose lazy chunks
 * stay cached, and takes over on `activateRelease`, when the only tab reloads, or when every tab has closed.
 */
export function registerServiceWorker(onReleaseReady: (activateRelease: () => void) => void): void {
  if (!('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/service-worker.js');
  let hasController = navigator.serviceWorker.controller !== null;
  void navigator.locks.request(OPEN_TAB_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));

  workbox.addEventListener('waiting', async ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister && (await countOpenTabs()) <= 1) workbox.messageSkipWaiting();
    else onReleaseReady(() => workbox.messageSkipWaiting());
  });
  workbox.addEventListener('controlling', () => {
    // Activation has deleted the chunks of the release that this page runs.
    if (hasController) location.reload();
    hasController = true;
  });
  // The app works without the worker, which private browsing may forbid.
  workbox.register().catch((error: unknown) => console.warn('service worker registration failed', error));
}
