import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useNotificationSwitch } from '@/lib/profile/notifications';
import { NotificationsRow } from './NotificationsRow';

export function SettingsScreen(): ReactElement {
  const { unasked, change } = useNotificationSwitch();
  return (
    <Screen title="Settings" back="/profile">
      <RowGroup>
        <NotificationsRow />
        <Row icon={Info} title="App version" detail={Constants.expoConfig?.version} />
      </RowGroup>
      {unasked && (
        <Banner
          message="Updates show inside the app until this device allows notifications."
          action={{ label: 'Allow notifications', onPress: () => change(true) }}
        />
      )}
    </Screen>
  );
}
