import type { ReactElement } from 'react';
import { CheckoutScreen } from '@/components/checkout/CheckoutScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function CheckoutRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <CheckoutScreen />
    </RoleGate>
  );
}
