import type { Point } from '@chicken-mutton/core';
import { Linking, Platform } from 'react-native';
import { showToast } from '@/store/toast';

function isAppleDevice(): boolean {
  return Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';
}

/** Hands the destination to the phone's own maps app. Only the point is passed on, not who lives there. */
export function openInMapsApp({ lat, lng }: Point): void {
  const point = `${lat},${lng}`;
  Linking.openURL(isAppleDevice() ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`).catch(() =>
    showToast('No maps app could be opened on this phone.', 'danger'),
  );
}
