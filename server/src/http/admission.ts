import type { IncomingMessage } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import proxyAddr from 'proxy-addr';
import { invalidInput, tooManyRequests } from '../api-error';
import { toApiError, writeError } from './errors';
import { type Encryption, refuseCleartext } from './transport';

interface Limit {
  count: number;
  minutes: number;
}

// Each is for one network address, which on a mobile network hundreds of customers may share.
const API_REQUESTS: Limit = { count: 6_000, minutes: 1 };
/** A first visit loads a hundred files and photos, which must not use up anyone's API requests. */
const FILES: Limit = { count: 30_000, minutes: 1 };
const HANDSHAKES: Limit = { count: 1_200, minutes: 1 };
const COSTLY_ROUTES: Record<string, Limit> = {
  'POST /api/auth/otp/request': { count: 100, minutes: 10 },
  'POST /api/auth/otp/verify': { count: 500, minutes: 10 },
  'POST /api/orders': { count: 300, minutes: 10 },
};

/** Socket.IO answers upgrades on the bare server, where no Fastify hook runs. */
function guardUpgrades(app: FastifyInstance, admit: (request: IncomingMessage) => Promise<void>): void {
  const listeners = app.server.listeners('upgrade');
  app.server.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    admit(request).then(
      () => listeners.forEach((listener) => listener.call(app.server, request, socket, head)),
      (error: unknown) => writeError(socket, toApiError(error, app.log)),
    );
  });
}

/** Turns away requests and socket handshakes that come unencrypted or too often, before any other work. */
export async function addAdmission(app: FastifyInstance, scale: number, encryption?: Encryption): Promise<void> {
  await app.register(rateLimit, { global: false, cache: 50_000 });

  function counterFor({ count, minutes }: Limit): (address: string | undefined) => Promise<void> {
    const spend = app.createRateLimit({ max: Math.ceil(count * scale), timeWindow: minutes * 60_000 });
    // A caller who has hung up has no address.
    return async (ip = '') => {
      const use = await spend({ ip, routeOptions: {} } as FastifyRequest);
      if (!use.isAllowed && use.isExceeded) throw tooManyRequests('Too many requests from your network.', use.ttl);
    };
  }
  const countApiRequest = counterFor(API_REQUESTS);
  const countFile = counterFor(FILES);
  const countHandshake = counterFor(HANDSHAKES);
  const routeCounters = new Map(Object.entries(COSTLY_ROUTES).map(([route, limit]) => [route, counterFor(limit)]));

  function addressOf(request: IncomingMessage): string | undefined {
    const address = encryption?.isProxy ? proxyAddr(request, encryption.isProxy) : request.socket.remoteAddress;
    // Some load balancers add the caller's port, which would give every connection an allowance of its own.
    return address?.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  }

  app.addHook('onRequest', async ({ raw, method, routeOptions: { url } }) => {
    // Load balancers ask for health themselves, over plain HTTP.
    if (encryption && url !== '/api/health') refuseCleartext(raw, encryption);
    const address = addressOf(raw);
    await (url?.startsWith('/api/') ? countApiRequest : countFile)(address);
    await routeCounters.get(`${method} ${url}`)?.(address);
  });
  app.addHook('onReady', async () =>
    guardUpgrades(app, async (request) => {
      if (encryption) refuseCleartext(request, encryption);
      await countHandshake(addressOf(request));
      // Socket.IO would hang up on these without a word.
      if (!request.url?.startsWith('/socket.io/')) throw invalidInput('upgrade', 'Send no Upgrade header here.');
    }),
  );
}
