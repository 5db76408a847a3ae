import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';
import { RoleGate } from '@/components/shell/RoleGate';

export default function TrackingRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <Later screen="tracking" />
    </RoleGate>
  );
}
