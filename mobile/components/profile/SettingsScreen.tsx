import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { NotificationsRow } from './NotificationsRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" back="/profile">
      <RowGroup>
        <NotificationsRow />
        <Row icon={Info} title="App version" detail={Constants.expoConfig?.version} />
      </RowGroup>
    </Screen>
  );
}
