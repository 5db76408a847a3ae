import type { Socket } from 'socket.io-client';
import { demoEdition } from '../demo/edition';
import type { Edition } from '../edition';
import { createLog } from '../log';
import { type RunningServer, startServer } from '../server';
import { readSettings } from '../settings';
import { type ApiClient, apiClient, connectSocket } from './api-client';
import { createScratchDatabase, type ScratchDatabase } from './databases';

export interface TestClock {
  now(): number;
  advance(ms: number): void;
}

/** Stands still at `start` until advanced. Without a start it keeps real time, plus what it was advanced by. */
export function testClock(start?: string): TestClock {
  let ahead = 0;
  return {
    now: () => (start ? Date.parse(start) : Date.now()) + ahead,
    advance: (ms) => void (ahead += ms),
  };
}

export interface TestServerOptions {
  edition?: Partial<Edition>;
  environment?: Record<string, string>;
  clock?: TestClock;
  /** To share one database between servers; the test then removes it. */
  database?: ScratchDatabase;
  /** Pages to serve in place of the app's. */
  webRoot?: string;
}

export interface TestServer {
  url: string;
  clock: TestClock;
  database: ScratchDatabase;
  logLines: string[];
  readonly running: RunningServer;
  /** Calls the API over HTTP with this token, or with none. */
  as(token?: string): ApiClient;
  connect(token?: string): Promise<Socket>;
  /** Moves the clock and does the work that fell due. */
  advance(ms: number): Promise<void>;
  /** Stops, runs `meanwhile`, and starts again on the same port and database. */
  restart(meanwhile?: () => unknown): Promise<void>;
  close(): Promise<void>;
}

/** The real demo server on loopback, on a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clock = testClock('2027-01-08T13:30:00Z') } = options;
  const database = options.database ?? (await createScratchDatabase());
  const logLines: string[] = [];
  const start = (port: number) =>
    startServer({
      settings: readSettings({
        RATE_LIMIT_SCALE: '1000',
        ...database.environment,
        ...options.environment,
        PORT: `${port}`,
      }),
      edition: { ...demoEdition({ photos: false }), ...options.edition },
      log: createLog('info', { write: (line) => void logLines.push(line) }),
      clock,
      webRoot: options.webRoot,
    });

  let running = await start(0);
  const url = `http://127.0.0.1:${running.port}`;
  return {
    url,
    clock,
    database,
    logLines,
    get running() {
      return running;
    },
    as: (token) => apiClient(url, token),
    connect: (token) => connectSocket(url, token),
    async advance(ms) {
      clock.advance(ms);
      await running.runDueWork();
    },
    async restart(meanwhile) {
      await running.close();
      await meanwhile?.();
      running = await start(running.port);
    },
    async close() {
      await running.close();
      if (!options.database) await database.remove();
    },
  };
}
