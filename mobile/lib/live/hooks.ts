import { LIVE_REFETCH_MS, type ServerEvents } from '@chicken-mutton/core';
import { useEffect, useRef, useState } from 'react';
import { useOnline } from '@/lib/api/online';
import { joinLive, useLiveStates, type LiveState } from './connection';
import type { Send } from './socket';

// A blip that mends itself within this time is not worth a banner.
const BANNER_DELAY_MS = 1_500;
const CATCH_UP_MS = 5_000;

interface LiveOptions {
  /** An account or guest token, or null to watch a menu. Users of one token share a connection. */
  token: string | null;
  enabled?: boolean;
  /** What `onConnect` subscribes to, such as an order id. When it changes, `onConnect` runs again. */
  topic?: string;
  /** Runs on every connect and reconnect: subscribe here, and refetch whatever may have been missed. */
  onConnect?: (send: Send) => void;
  /** Every event on the shared connection arrives, so check its order or kitchen id. */
  on?: Partial<ServerEvents>;
}

/** Holds a live connection while mounted. The callbacks need not be memoised. */
export function useLive(options: LiveOptions): LiveState {
  const { token, enabled = true, topic } = options;
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  useEffect(() => {
    if (!enabled) return;
    return joinLive(token, {
      connected: (send) => latest.current.onConnect?.(send),
      received: (event, message) => latest.current.on?.[event]?.(message as never),
    });
  }, [token, enabled, topic]);

  return useLiveStates(({ states }) => states.get(token) ?? 'connecting');
}

/**
 * Refetches what a live screen shows, since events can be lost, and sooner while the last fetch has failed. Not
 * `refetchInterval`, which every event would restart. It runs in the background too, for the bell and notifications.
 */
export function useRefetchTimer(refetch: () => unknown, failing: boolean): void {
  useEffect(() => {
    const timer = setInterval(() => void refetch(), failing ? CATCH_UP_MS : LIVE_REFETCH_MS);
    return () => clearInterval(timer);
  }, [refetch, failing]);
}

/**
 * True once the server, or any live connection to it, has been out of reach for a moment. `failing` is for a screen
 * whose last fetch failed: a server that has lost its database keeps its sockets open.
 */
export function useReconnecting(failing = false): boolean {
  const online = useOnline();
  const dropped = useLiveStates(({ states }) => [...states.values()].includes('reconnecting'));
  const down = dropped || !online || failing;
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (!down) return;
    const timer = setTimeout(() => setLasting(true), BANNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [down]);
  return down && lasting;
}
