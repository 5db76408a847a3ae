import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { showToast } from '@/store/toast';

/** Asks again or, once the system will no longer ask, opens the settings. A browser has none to open. */
export async function askForLocation(): Promise<void> {
  const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
  if (granted) showToast('Location is allowed.');
  else if (canAskAgain)
    showToast('Location is still blocked. Allow it in the settings for this app or site.', 'danger');
  else await Linking.openSettings();
}
