import type { Coverage } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function MenuScreen({ area }: { area: Coverage }): ReactElement {
  return (
    <Screen title="Menu" subtitle={area.city ?? undefined}>
      {null}
    </Screen>
  );
}
