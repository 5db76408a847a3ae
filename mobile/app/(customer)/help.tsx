import type { ReactElement } from 'react';
import { HelpScreen } from '@/components/profile/HelpScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function HelpRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <HelpScreen />
    </RoleGate>
  );
}
