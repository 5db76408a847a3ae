import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';
import { RoleGate } from '@/components/shell/RoleGate';

export default function RiderLayout(): ReactElement {
  return (
    <RoleGate allow="rider">
      <Later screen="riderSync" unseen />
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGate>
  );
}
