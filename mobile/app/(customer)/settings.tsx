import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/profile/SettingsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function SettingsRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <SettingsScreen />
    </RoleGate>
  );
}
