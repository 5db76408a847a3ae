import { Linking } from 'react-native';
import { showToast } from '@/store/toast';

/** Opens the dialler. A device that has none, such as a tablet, shows the number instead. */
export function callNumber(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => showToast(`Call ${phone} from a phone.`));
}
