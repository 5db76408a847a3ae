import type { Dish } from '@chicken-mutton/core';
import { useEffect } from 'react';
import { serverUrl } from '@/lib/api/client';
import { useOnline } from '@/lib/api/online';
import { keepPicture, usePictureCacheReady } from './picture-cache';

// The pictures on screen get the connection to themselves first.
const HEAD_START_MS = 1_000;

/** Saves every thumbnail, one at a time, so that dishes never scrolled to also have their pictures offline. */
export function useOfflinePictures(dishes: readonly Dish[]): void {
  const online = useOnline();
  const cacheReady = usePictureCacheReady();
  // As text, so that a dish selling out does not start the work again.
  const paths = dishes.flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []).join(' ');

  useEffect(() => {
    if (!online || !paths) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      for (const path of new Set(paths.split(' '))) {
        // One that fails is tried again on reconnecting, and on the next visit.
        if (wanted) await keepPicture(serverUrl(path)).catch(() => undefined);
      }
    }, HEAD_START_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [paths, online, cacheReady]);
}
