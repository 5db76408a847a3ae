import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { Unreachable } from '@/lib/api/errors';
import type { laterScreens } from './later-screens';
import { WaitingScreen } from './WaitingScreen';

const useDownload = create<{ screens?: typeof laterScreens; error?: Unreachable }>(() => ({}));

/** Starts fetching the screens past the first, if they are not here yet. */
export async function fetchLaterScreens(): Promise<void> {
  if (useDownload.getState().screens) return;
  try {
    useDownload.setState({ screens: (await import('./later-screens')).laterScreens });
  } catch {
    useDownload.setState({ error: new Unreachable() });
  }
}

interface LaterProps {
  screen: keyof typeof laterScreens;
  /** For what draws nothing, such as a role's live sync. */
  unseen?: boolean;
}

/** One of the screens past the first. Not `React.lazy`, which holds its fallback for 300 ms and cannot try again. */
export function Later({ screen, unseen = false }: LaterProps): ReactElement | null {
  const { screens, error } = useDownload();
  useEffect(() => void fetchLaterScreens(), []);
  if (screens) return screens[screen]();
  return unseen ? null : <WaitingScreen error={error} onRetry={fetchLaterScreens} />;
}
