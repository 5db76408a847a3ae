import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help" back>
      {null}
    </Screen>
  );
}
