import { useSyncExternalStore } from 'react';

/** Fetched rather than drawn, because a picture in the browser's memory would not pass through the service worker. */
export async function keepPicture(url: string): Promise<void> {
  if (await globalThis.caches?.match(url)) return;
  await (await fetch(url, { priority: 'low' })).arrayBuffer();
}

function onControllerChange(listener: () => void): () => void {
  navigator.serviceWorker?.addEventListener('controllerchange', listener);
  return () => navigator.serviceWorker?.removeEventListener('controllerchange', listener);
}

/** True once the service worker sees this page's requests. Until then pictures reach only the HTTP cache. */
export function usePictureCacheReady(): boolean {
  return useSyncExternalStore(
    onControllerChange,
    () => Boolean(navigator.serviceWorker?.controller),
    () => false,
  );
}

/** On a later visit the pictures come from the service worker sooner than script could draw their blurs. */
export const picturesNeedBlur = !navigator.serviceWorker?.controller;
