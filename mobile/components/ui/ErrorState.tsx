import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { errorText, isUnreachable } from '@/lib/api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
  retrying?: boolean;
}

export function ErrorState({ error, onRetry, title, retrying }: ErrorStateProps): ReactElement {
  const unreachable = isUnreachable(error);
  return (
    <EmptyState
      icon={unreachable ? WifiOff : CircleAlert}
      tone={unreachable ? 'warning' : 'danger'}
      title={title ?? (unreachable ? 'No connection' : 'That did not load')}
      message={errorText(error)}
      action={{ label: 'Try again', busy: retrying, onPress: () => void onRetry() }}
    />
  );
}
