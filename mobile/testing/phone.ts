import type { Point } from '@chicken-mutton/core';

export interface Fix extends Point {
  heading?: number;
  /** When the fix was taken, on the phone's clock. */
  timestamp?: number;
}

type Listener = (event?: any) => unknown;

/** What the native stand-ins remember and report. It outlives the app, as a phone does. */
class Phone {
  storage = new Map<string, string>();
  keychain = new Map<string, string>();
  keychainOptions = new Map<string, object>();
  /** So many of the next keychain reads throw. */
  failingKeychainReads = 0;
  /** The answer to the system's question, given already unless `locationAsked` is false. */
  locationAllowed = false;
  locationAsked = true;
  /** False, as in Expo Go, makes starting background location throw. */
  backgroundLocationWorks = true;
  position: Fix | undefined;
  notificationsAllowed = true;
  notifications: { title?: string; body?: string; data?: object }[] = [];
  /** The response of the notification whose tap starts the app. */
  launchingNotification: object | null = null;
  openedUrls: string[] = [];
  appState: 'active' | 'background' = 'active';

  /** What ends with the app's process. The stand-ins of a closed app keep the old one, and so go dead. */
  process = newProcess();

  get isRinging() {
    return this.process.playingSounds.size > 0;
  }

  get isKeptAwake() {
    return this.process.wakeLocks.size > 0;
  }

  get isSharingInBackground() {
    return this.process.runningTasks.size > 0;
  }

  /** A new fix, given to foreground watchers while the app is in front and to background tasks always. */
  async moveTo(fix: Fix) {
    this.position = { timestamp: Date.now(), ...fix };
    const location = toLocation(this.position);
    if (this.appState === 'active') this.emit('position', location);
    const { runningTasks, tasks } = this.process;
    await Promise.all(
      [...runningTasks].map((name) => tasks.get(name)?.({ data: { locations: [location] }, error: null })),
    );
  }

  setAppState(state: Phone['appState']) {
    this.appState = state;
    this.emit('appState', state);
  }

  /** Android's back button. Gives true if nothing handled it, so that the app would close. */
  pressBackExitsApp() {
    return !this.listenersOf('back')
      .reverse()
      .some((listener) => listener());
  }

  listen(event: string, listener: Listener) {
    const entry = { event, listener };
    const { listeners } = this.process;
    listeners.add(entry);
    return { remove: () => void listeners.delete(entry) };
  }

  emit(event: string, value?: unknown) {
    for (const listener of this.listenersOf(event)) listener(value);
  }

  killApp() {
    this.process = newProcess();
  }

  factoryReset() {
    Object.assign(this, new Phone());
  }

  private listenersOf(event: string) {
    return [...this.process.listeners].filter((entry) => entry.event === event).map((entry) => entry.listener);
  }
}

function newProcess() {
  return {
    listeners: new Set<{ event: string; listener: Listener }>(),
    tasks: new Map<string, Listener>(),
    runningTasks: new Set<string>(),
    playingSounds: new Set<object>(),
    wakeLocks: new Set<string>(),
  };
}

export function toLocation({ lat, lng, heading = -1, timestamp = Date.now() }: Fix) {
  return { coords: { latitude: lat, longitude: lng, heading, accuracy: 5, speed: 5, altitude: null }, timestamp };
}

// Each launch reloads every module, this one included.
export const phone: Phone = ((globalThis as any).testPhone ??= new Phone());

/** For a stand-in to call as it loads. Wraps an operation so that it never completes once that app has been killed. */
export function whileAppRuns() {
  const owner = phone.process;
  return <Args extends unknown[], Result>(operation: (...args: Args) => Result) =>
    async (...args: Args): Promise<Result> =>
      phone.process === owner ? operation(...args) : new Promise(() => {});
}
