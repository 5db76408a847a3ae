import type { Coverage, Menu, SignedIn } from '@chicken-mutton/core';
import { create } from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startSignal } from './signal';

async function start() {
  const child = fork(path.join(__dirname, 'server-process.mts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const reply = async () => {
    const message = await Promise.race([once(child, 'message'), exited.then(() => undefined)]);
    if (!message) throw new Error('The test server stopped.');
    return message[0];
  };
  const command = async (name: string, input?: unknown) => {
    child.send({ name, input });
    await reply();
  };

  const url: string = await reply();
  const signal = await startSignal(Number(url.split(':').at(-1)));
  /** An axios client that goes straight to the API, to play everyone who is not holding this phone. */
  const as = (token?: string) =>
    create({ baseURL: `${url}/api`, proxy: false, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  const coverage = async (pincode = '411001') => (await as().get<Coverage>('/coverage', { params: { pincode } })).data;

  return {
    phoneUrl: signal.url,
    signal,
    as,
    coverage,
    menu: async (pincode?: string) =>
      (await as().get<Menu>(`/kitchens/${(await coverage(pincode)).kitchenId}/menu`)).data,
    /** Signs in demo staff or a customer, who is registered if new. */
    async signIn(phone: string, name = 'Asha Kulkarni') {
      const { demoCode } = (await as().post('/auth/otp/request', { phone })).data;
      return (await as().post<SignedIn>('/auth/otp/verify', { phone, code: demoCode, name })).data;
    },
    /** Moves the server's clock ahead, and does the work that fell due. The app learns the time from its next reply. */
    advance: (ms: number) => command('advance', ms),
    restart: () => command('restart'),
    /** Changes a city's terms without a word to the app. */
    changeArea: (city: string, change: object) => command('changeArea', [city, change]),
    /** Until the next restart, payments go to a provider with its own page, which gives this answer for each. */
    useProvider: (status: 'pending' | 'captured' | 'down') => command('useProvider', status),
    async close() {
      signal.close();
      child.disconnect();
      await exited;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof start>>;

/** Call once at the top of a test file: a real demo server, on its own database, for all the tests in that file. */
export function serverForTests(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await start()));
  beforeEach(() => server.signal.restore());
  afterAll(() => server.close());
  return server;
}
