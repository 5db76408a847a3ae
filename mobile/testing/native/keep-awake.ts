import { phone } from '../phone';

const { wakeLocks } = phone.process;

export async function activateKeepAwakeAsync(tag: string) {
  wakeLocks.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  wakeLocks.delete(tag);
}

/** Called by Expo itself in development. */
export function useKeepAwake() {}
