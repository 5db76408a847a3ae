import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RiderLiveSync } from '@/components/rider/RiderLiveSync';
import { RoleGate } from '@/components/shell/RoleGate';

export default function RiderLayout(): ReactElement {
  return (
    <RoleGate allow="rider">
      <RiderLiveSync />
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGate>
  );
}
