import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Spinner } from '@/components/ui/Spinner';
import { restoreDevice } from '@/lib/start-up';
import { useStartUp } from '@/store/session';

/** Stands in for a screen until the device's saved data has been read. */
export function StartingScreen(): ReactElement {
  const error = useStartUp((state) => state.error);
  return (
    <View role="main" className="flex-1 items-center justify-center bg-ground">
      <PageTitle />
      {error ? <ErrorState error={error} onRetry={() => restoreDevice().catch(() => undefined)} /> : <Spinner />}
    </View>
  );
}
