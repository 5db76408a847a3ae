import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { DeviceProblem } from '@/lib/api/errors';
import { plainStorage } from '@/lib/storage/plain';
import { secureStorage } from '@/lib/storage/secure';
import { showToast } from './toast';

export type DeviceStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is in memory. A failed read is tried again by the next call. */
  load(): Promise<void>;
  useLoaded(): boolean;
  /** As `setState`, but resolves once the change is on the device, and rejects if it could not be written. */
  save(change: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
};

interface Options {
  /** In the keychain, for tokens. */
  secure?: boolean;
  /** Takes in what other browser tabs store, so that a change here builds on theirs and does not overwrite it. */
  acrossTabs?: boolean;
}

// What users have stored must open in every later release. A field may be added, as it takes its initial value; any
// other change of shape needs a higher version and a migration in `decode`.
const VERSION = 1;

const NOT_SAVED = 'This device could not save that. Free up some storage and try again.';

const stores = new Map<string, { reset(): Promise<void> }>();

function decode(text: string | null): object | undefined {
  try {
    return (JSON.parse(text ?? '{}') as { state?: object }).state;
  } catch {
    return undefined;
  }
}

/** A zustand store of plain data that survives a restart and is emptied at sign-out. */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State,
  { secure = false, acrossTabs = false }: Options = {},
): DeviceStore<State> {
  const storage = secure ? secureStorage : plainStorage;
  const store = create<State>(() => initial);
  const useProgress = create(() => ({ loaded: false }));
  let reading: Promise<void> | undefined;
  let writing = Promise.resolve();
  let alreadyStored: State | undefined;

  function adopt(state: State): void {
    alreadyStored = state;
    store.setState(state, true);
  }

  async function read(): Promise<void> {
    try {
      adopt({ ...initial, ...decode(await storage.getItem(name)) });
      useProgress.setState({ loaded: true });
    } catch {
      reading = undefined;
      throw new DeviceProblem('This device could not read its saved data. Unlock it and try again.');
    }
  }

  const load = (): Promise<void> => (reading ??= read());

  store.subscribe((state) => {
    if (state === alreadyStored) return;
    writing = storage.setItem(name, JSON.stringify({ version: VERSION, state })).catch(() => {
      throw new DeviceProblem(NOT_SAVED);
    });
    writing.catch(() => showToast(NOT_SAVED, 'danger'));
  });

  stores.set(name, {
    async reset() {
      adopt({ ...initial });
      await Promise.allSettled([reading, writing]);
      adopt({ ...initial });
    },
  });
  // Web pages are rendered once at build time, where there is no storage.
  if (typeof window !== 'undefined') {
    load().catch(() => undefined);
    if (acrossTabs) storage.watch?.(name, () => void read().catch(() => undefined));
  }

  return Object.assign(store, {
    load,
    useLoaded: () => useProgress((progress) => progress.loaded),
    async save(change: Parameters<DeviceStore<State>['save']>[0]) {
      await load();
      store.setState(change);
      await writing;
    },
  });
}

/** Empties every store, in memory at once and then on the device. */
export async function clearDeviceStores(): Promise<void> {
  await Promise.all([...stores.values()].map((store) => store.reset()));
  await Promise.all([secureStorage.clear(), plainStorage.clear()]);
}
