import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TrackingScreen(): ReactElement {
  return (
    <Screen title="Track" back>
      {null}
    </Screen>
  );
}
