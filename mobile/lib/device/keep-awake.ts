import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A browser may refuse, for example on low battery. The screen then dims as usual.
const carryOn = (): void => undefined;

/** Keeps the screen on while the caller is mounted. */
export function useScreenAwake(enabled = true): void {
  const tag = useId();
  useEffect(() => {
    if (!enabled) return;
    let held = activateKeepAwakeAsync(tag).catch(carryOn);
    // Browsers let go of the lock whenever the page is hidden.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = activateKeepAwakeAsync(tag).catch(carryOn);
    });
    return () => {
      foreground.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
    };
  }, [enabled, tag]);
}
