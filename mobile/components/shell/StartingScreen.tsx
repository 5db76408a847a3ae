import type { ReactElement } from 'react';
import { restoreDevice } from '@/lib/start-up';
import { useStartUp } from '@/store/session';
import { WaitingScreen } from './WaitingScreen';

/** Stands in for a screen until the device's saved data has been read. */
export function StartingScreen(): ReactElement {
  const error = useStartUp((state) => state.error);
  return <WaitingScreen error={error} onRetry={() => restoreDevice().catch(() => undefined)} />;
}
