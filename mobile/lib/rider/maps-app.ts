import type { AddressSnapshot } from '@chicken-mutton/core';
import { Linking, Platform } from 'react-native';
import { addressText } from '@/lib/addresses/form';
import { showToast } from '@/store/toast';

function isAppleDevice(): boolean {
  return Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';
}

/** Hands the destination to the phone's own maps app. It gets the pin or else the address, not who lives there. */
export function openInMapsApp(door: AddressSnapshot): void {
  const point = `${door.lat},${door.lng}`;
  const goal = door.approximate ? encodeURIComponent(addressText(door)) : point;
  Linking.openURL(isAppleDevice() ? `https://maps.apple.com/?daddr=${goal}` : `geo:${point}?q=${goal}`).catch(() =>
    showToast('No maps app could be opened on this phone.', 'danger'),
  );
}
