import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign in" back>
      {null}
    </Screen>
  );
}
