import type { ReactElement } from 'react';
import { CartScreen } from '@/components/cart/CartScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function CartRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <CartScreen />
    </RoleGate>
  );
}
