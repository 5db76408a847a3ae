import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CartScreen(): ReactElement {
  return (
    <Screen title="Cart" back>
      {null}
    </Screen>
  );
}
