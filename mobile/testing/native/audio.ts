import { useEffect, useState } from 'react';
import { phone } from '../phone';

export async function setAudioModeAsync() {}

export function createAudioPlayer() {
  const { playingSounds } = phone.process;
  const player = {
    loop: false,
    play: () => void playingSounds.add(player),
    pause: () => void playingSounds.delete(player),
    remove: () => void playingSounds.delete(player),
    async seekTo() {},
  };
  return player;
}

export function useAudioPlayer() {
  const [player] = useState(createAudioPlayer);
  useEffect(() => player.remove, [player]);
  return player;
}
