import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { resetTo } from '@/lib/navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found" back="/">
      <EmptyState
        icon={Compass}
        title="Nothing is cooking here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: () => resetTo('/') }}
      />
    </Screen>
  );
}
