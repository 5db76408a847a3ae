import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { DeviceProblem } from '@/lib/api/errors';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="main" className="flex-1 bg-ground">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message={error instanceof DeviceProblem ? error.message : 'Your cart and your orders are safe.'}
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
