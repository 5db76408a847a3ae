import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import bell from '@/assets/sounds/bell.wav';

/** Rings over and over while `ringing`, also on an iPhone that is switched to silent. */
export function useBell(ringing: boolean): void {
  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
  }, []);

  useEffect(() => {
    if (!ringing) return;
    const player = createAudioPlayer(bell);
    player.loop = true;
    player.play();
    // A call, or a spell in the background, pauses the player.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && player.play());
    return () => {
      foreground.remove();
      player.pause();
      player.remove();
    };
  }, [ringing]);
}

/** Only browsers hold sound back; see the web twin. */
export function useSoundBlocked(): boolean {
  return false;
}

export function allowSound(): void {}
