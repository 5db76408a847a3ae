import type { ReactElement } from 'react';
import { AreaScreen } from '@/components/coverage/AreaScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function AreaRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <AreaScreen />
    </RoleGate>
  );
}
