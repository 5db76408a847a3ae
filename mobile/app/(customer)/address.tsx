import type { ReactElement } from 'react';
import { AddressFormScreen } from '@/components/addresses/AddressFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function AddressRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <AddressFormScreen />
    </RoleGate>
  );
}
