import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function AddressesScreen(): ReactElement {
  return (
    <Screen title="Addresses" back>
      {null}
    </Screen>
  );
}
