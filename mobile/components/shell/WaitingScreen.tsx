import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Spinner } from '@/components/ui/Spinner';

export function WaitingScreen({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  return (
    <View role="main" className="flex-1 items-center justify-center bg-ground">
      <PageTitle />
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Spinner />}
    </View>
  );
}
