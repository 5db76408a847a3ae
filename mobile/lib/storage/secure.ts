import * as SecureStore from 'expo-secure-store';
import { storageUnder, type DeviceStorage } from './plain';

// A rider's phone is locked in a pocket while it shares its position.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The keychain cannot list its keys, so it holds their names under this one.
const INDEX_KEY = 'stored-keys';
const READ_RETRY_DELAYS_MS = [50, 250, 1000];

const installation = storageUnder('chicken-mutton-install.');

/** The keychain throws now and then, for example just as the phone unlocks. That must never read as "no token". */
async function read(key: string): Promise<string | null> {
  for (const delay of READ_RETRY_DELAYS_MS) {
    try {
      return await SecureStore.getItemAsync(key, OPTIONS);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delay));
    }
  }
  return SecureStore.getItemAsync(key, OPTIONS);
}

async function storedKeys(): Promise<string[]> {
  return (await read(INDEX_KEY))?.split(',') ?? [];
}

async function write(key: string, value: string): Promise<void> {
  const keys = await storedKeys();
  if (!keys.includes(key)) await SecureStore.setItemAsync(INDEX_KEY, [...keys, key].join(','), OPTIONS);
  await SecureStore.setItemAsync(key, value, OPTIONS);
}

async function wipe(): Promise<void> {
  for (const key of [...(await storedKeys()), INDEX_KEY]) await SecureStore.deleteItemAsync(key, OPTIONS);
}

/** On iOS the keychain outlives the app, so a new install would otherwise wake up as the previous owner. */
async function wipeOnFirstRun(): Promise<void> {
  if (await installation.getItem('seen')) return;
  await wipe();
  await installation.setItem('seen', 'yes');
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** One operation at a time, so that the index stays whole and nothing is read before the first-run wipe. */
function inTurn<Result>(operation: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(wipeOnFirstRun).then(operation);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export const secureStorage: DeviceStorage = {
  getItem: (key) => inTurn(() => read(key)),
  setItem: (key, value) => inTurn(() => write(key, value)),
  removeItem: (key) => inTurn(() => SecureStore.deleteItemAsync(key, OPTIONS)),
  clear: () => inTurn(wipe),
};
