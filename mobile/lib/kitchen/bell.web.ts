import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { create } from 'zustand';
import bell from '@/assets/sounds/bell.wav';

// Web Audio rather than expo-audio, because only its context says whether sound is allowed before any is due.
const useSpeaker = create<{ context?: AudioContext; allowed: boolean; sound?: AudioBuffer | 'failed' }>(() => ({
  allowed: true,
}));

// A context that is allowed to run takes a moment to start.
const START_UP_MS = 500;
const GESTURES = ['click', 'keydown'];

async function loadSound(context: AudioContext): Promise<void> {
  try {
    const reply = await fetch(Asset.fromModule(bell).uri);
    useSpeaker.setState({ sound: await context.decodeAudioData(await reply.arrayBuffer()) });
  } catch {
    useSpeaker.setState({ sound: 'failed' });
  }
}

/** Works only during a tap or key press. */
export function allowSound(): void {
  const { context, sound } = useSpeaker.getState();
  if (!context) return;
  if (context.state !== 'running') context.resume().catch(() => undefined);
  if (sound === 'failed') void loadSound(context);
}

function openSpeaker(): () => void {
  const context = new AudioContext();
  const report = (): void => useSpeaker.setState({ allowed: context.state === 'running' });
  const timer = setTimeout(report, START_UP_MS);
  context.onstatechange = report;
  useSpeaker.setState({ context });
  void loadSound(context);
  for (const gesture of GESTURES) document.addEventListener(gesture, allowSound, true);
  return () => {
    for (const gesture of GESTURES) document.removeEventListener(gesture, allowSound, true);
    clearTimeout(timer);
    context.onstatechange = null;
    useSpeaker.setState({ allowed: true }, true);
    void context.close();
  };
}

/** Rings over and over while `ringing`, as soon as the browser allows sound. */
export function useBell(ringing: boolean): void {
  const { context, sound } = useSpeaker();
  useEffect(() => openSpeaker(), []);
  useEffect(() => {
    if (!ringing || !context || typeof sound !== 'object') return;
    const source = new AudioBufferSourceNode(context, { buffer: sound, loop: true });
    source.connect(context.destination);
    source.start();
    return () => source.stop();
  }, [ringing, context, sound]);
}

export function useSoundBlocked(): boolean {
  return useSpeaker(({ allowed, sound }) => !allowed || sound === 'failed');
}
