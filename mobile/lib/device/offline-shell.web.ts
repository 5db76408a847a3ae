/**
 * Installs the service worker that keeps the pages, code and pictures. It downloads the whole app, so it is
 * called only once the first screen has been passed. Browsers offer service workers on HTTPS and localhost only.
 */
export function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Private windows may refuse; the app then works online only.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
