import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function AddressFormScreen(): ReactElement {
  return (
    <Screen title="Address" back>
      {null}
    </Screen>
  );
}
