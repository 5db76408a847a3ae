import { FIX_INTERVAL_MS } from '@chicken-mutton/core';
import { getForegroundPermissionsAsync, type LocationObject, type LocationSubscription } from 'expo-location';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { forgetFixes, offerFix } from './fixes';
import { followPosition, freshPosition } from './gps';
import { startLocationTask, stopLocationTaskIfIdle } from './location-task';

const SILENT_TICKS_BEFORE_WARNING = 3;

interface Sharing {
  trouble?: 'refused' | 'no-fix';
  /** Whether sharing carries on while another app is in front. Unknown until it has been tried. */
  inBackground?: boolean;
}

export const useSharing = create<Sharing>(() => ({}));

/** Shares while the app is in front, and starts the task for when it is not. Mends itself at every tick. */
function share(): () => void {
  let stopped = false;
  let watch: Promise<LocationSubscription | undefined> | undefined;
  let silentTicks = 0;
  let watchSpoke = false;
  let asking = false;

  function take(location: LocationObject): void {
    if (stopped) return;
    silentTicks = 0;
    useSharing.setState({ trouble: undefined });
    void offerFix(location);
  }

  async function startWatching(): Promise<LocationSubscription | undefined> {
    if (!useSharing.getState().inBackground) {
      const started = await startLocationTask();
      if (stopped) await stopLocationTaskIfIdle();
      else useSharing.setState({ inBackground: started });
    }
    return followPosition((location) => {
      watchSpoke = true;
      take(location);
    });
  }

  function stopWatching(): void {
    void watch?.then((subscription) => subscription?.remove());
    watch = undefined;
  }

  async function tick(): Promise<void> {
    const { granted } = await getForegroundPermissionsAsync();
    if (stopped) return;
    if (!granted) {
      stopWatching();
      return useSharing.setState({ trouble: 'refused', inBackground: undefined });
    }
    useSharing.setState({ trouble: silentTicks++ >= SILENT_TICKS_BEFORE_WARNING ? 'no-fix' : undefined });
    watch ??= startWatching().catch(() => (watch = undefined));

    // Some phones stop reporting while the rider stands still.
    const quiet = !watchSpoke;
    watchSpoke = false;
    if (!quiet || asking) return;
    asking = true;
    take(await freshPosition().finally(() => (asking = false)));
  }

  // A tick that fails counts as silence, which the rider is told of.
  const run = (): void => void tick().catch(() => undefined);
  const timer = setInterval(run, FIX_INTERVAL_MS);
  run();
  return () => {
    stopped = true;
    clearInterval(timer);
    stopWatching();
  };
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The task outlives the screens if orders are still being carried, as when Android closes the app's window.
const stopTask = (): void => void stopLocationTaskIfIdle().catch(() => undefined);

/** Shares the rider's position for as long as an order is being carried. */
export function useLocationSharing(carrying: boolean): void {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  useEffect(() => (carrying && inFront ? share() : undefined), [carrying, inFront]);
  useEffect(() => {
    if (!carrying) return stopTask();
    return () => {
      forgetFixes();
      useSharing.setState({}, true);
      stopTask();
    };
  }, [carrying]);
}
