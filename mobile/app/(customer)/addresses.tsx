import type { ReactElement } from 'react';
import { AddressesScreen } from '@/components/addresses/AddressesScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function AddressesRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <AddressesScreen />
    </RoleGate>
  );
}
