import { Image } from 'expo-image';

/** Puts a picture where it will be found offline, unless it is there already. */
export async function keepPicture(url: string): Promise<void> {
  await Image.prefetch(url, 'disk');
}

/** A phone's picture cache is there from the start; see the web twin. */
export function usePictureCacheReady(): boolean {
  return true;
}

/** A phone draws a blur natively, at no cost to the list. */
export const picturesNeedBlur = true;
