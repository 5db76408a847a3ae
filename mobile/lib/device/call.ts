import { Linking } from 'react-native';
import { showToast } from '@/store/toast';

/** Opens the dialler. A tablet may have none, and then the number is shown instead. */
export function callPhone(number: string): void {
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast(`This device cannot make calls. The number is ${number}.`),
  );
}
