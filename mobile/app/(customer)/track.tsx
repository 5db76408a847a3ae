import type { ReactElement } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { TrackingScreen } from '@/components/tracking/TrackingScreen';

export default function TrackRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <TrackingScreen />
    </RoleGate>
  );
}
