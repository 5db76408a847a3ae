import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { DeviceProblem } from '@/lib/api/errors';
import { lastingStorage, plainStorage } from '@/lib/storage/plain';
import { secureStorage } from '@/lib/storage/secure';
import { showToast } from './toast';

export type DeviceStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is in memory. A failed read is tried again by the next call. */
  load(): Promise<void>;
  useLoaded(): boolean;
  /** As `setState`, but resolves once the change is on the device, and rejects if it could not be written. */
  save(change: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
  /** The state as it stands at the call, even if the store has not loaded yet or is emptied straight afterwards. */
  snapshot(): Promise<State>;
  /** Calls back once a change that another browser tab stored has been taken in. */
  onOtherTab(listener: Listener<State>): void;
};

type Listener<State> = (state: State, previous: State) => void;

interface Options {
  /** In the keychain, for tokens. */
  secure?: boolean;
  /** Outlives signing out, so it must hold nothing personal. */
  lasting?: boolean;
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

/**
 * A zustand store of plain data that survives a restart and is emptied at sign-out. It takes in what other browser
 * tabs store, so that a change here builds on theirs and does not overwrite it.
 */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State,
  { secure = false, lasting = false }: Options = {},
): DeviceStore<State> {
  const storage = secure ? secureStorage : lasting ? lastingStorage : plainStorage;
  const store = create<State>(() => initial);
  const useProgress = create(() => ({ loaded: false }));
  let reading: Promise<void> | undefined;
  let writing = Promise.resolve();
  let alreadyStored: State | undefined;
  const tabListeners: Listener<State>[] = [];

  const stored = async (): Promise<State> => ({ ...initial, ...decode(await storage.getItem(name)) });

  function adopt(state: State): void {
    alreadyStored = state;
    store.setState(state, true);
  }

  async function read(): Promise<void> {
    try {
      adopt(await stored());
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

  async function follow(): Promise<void> {
    const previous = store.getState();
    await read();
    for (const listener of tabListeners) listener(store.getState(), previous);
  }

  async function reset(): Promise<void> {
    adopt({ ...initial });
    await Promise.allSettled([reading, writing]);
    adopt({ ...initial });
  }

  if (!lasting) stores.set(name, { reset });
  // Web pages are rendered once at build time, where there is no storage.
  if (typeof window !== 'undefined') {
    load().catch(() => undefined);
    storage.watch?.(name, () => void follow().catch(() => undefined));
  }

  return Object.assign(store, {
    load,
    useLoaded: () => useProgress((progress) => progress.loaded),
    snapshot: async () => (useProgress.getState().loaded ? store.getState() : stored()),
    onOtherTab: (listener: Listener<State>) => void tabListeners.push(listener),
    async save(change: Parameters<DeviceStore<State>['save']>[0]) {
      await load();
      store.setState(change);
      await writing;
    },
  });
}

/** Empties every store, in memory at once and on the device when `rescue` has ended. */
export async function clearDeviceStores(rescue?: Promise<unknown>): Promise<void> {
  await Promise.allSettled([rescue, ...[...stores.values()].map((store) => store.reset())]);
  await Promise.all([secureStorage.clear(), plainStorage.clear()]);
}
