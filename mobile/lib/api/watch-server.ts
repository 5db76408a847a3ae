import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { backoffMs } from '@/lib/backoff';
import { onNetworkChange } from '@/lib/device/network';
import { api } from './client';
import { isOnline, useReachability } from './online';

/** Asks the server whether it is there. The client records the outcome in the online state. */
export async function probeServer(): Promise<void> {
  await api.get('/health', { token: null, timeout: 5_000 }).catch(() => undefined);
}

/** Keeps the online state true to life, and has queries refetch on reconnecting and on return to the foreground. */
export function watchServer(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function probeUntilOnline(attempt: number): void {
    clearTimeout(timer);
    if (stopped || isOnline()) return;
    timer = setTimeout(() => void probeServer().then(() => probeUntilOnline(attempt + 1)), backoffMs(attempt));
  }

  onlineManager.setEventListener((report) => useReachability.subscribe(({ online }) => report(online)));
  const stopProbing = useReachability.subscribe(() => probeUntilOnline(0));
  const stopListening = onNetworkChange(() => void probeServer());
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isOnline()) void probeServer();
  });
  probeUntilOnline(0);

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopProbing();
    stopListening();
    foreground.remove();
  };
}
