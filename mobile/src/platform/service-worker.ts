/** A phone runs its installed bundle, which the app store replaces. */
export function registerServiceWorker(_onReleaseReady: (activateRelease: () => void) => void): void {}
