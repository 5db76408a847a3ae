import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { writeStoredSetting } from '../db/stored-settings';
import { loadGateway } from '../live/gateway-module';
import type { ApiClient, Reply } from '../testing/api-client';
import { createScratchDatabase } from '../testing/databases';
import { bodyOf, move, orderRequest, puneCrew, sendOrder } from '../testing/people';
import { BUILT_COMMAND, startServerProcess } from '../testing/server-process';
import { startTestServer, testClock } from '../testing/test-server';

const KILLS = 50;
const CUSTOMERS = 8;

/** As a provider does, it pays out once for each refund id. Its ledger is a file, which outlives the server. */
const gatewaySource = (ledger: string) => `
  import { appendFileSync } from 'node:fs';
  export default {
    createPayment: async (orderId) => ({ providerOrderId: orderId }),
    confirm: async ({ providerOrderId }) => ({ status: 'captured', providerPaymentId: providerOrderId }),
    refund: async ({ providerOrderId, refundId }) => appendFileSync(${JSON.stringify(ledger)}, providerOrderId + ' ' + refundId + '\\n'),
  };`;

test(
  `killed ${KILLS} times in a rush, it loses no order, doubles none, and refunds each once`,
  { timeout: 600_000 },
  async () => {
    const database = await createScratchDatabase();
    onTestFinished(database.remove);
    const [ledger, PAYMENT_GATEWAY] = ['refunds.txt', 'gateway.mjs'].map((name) =>
      join(database.environment.DATA_DIR, name),
    );
    await writeFile(PAYMENT_GATEWAY, gatewaySource(ledger));

    const demo = await startTestServer({ database, clock: testClock() });
    const { kitchen } = await puneCrew(demo);
    const request = await orderRequest(demo);
    await writeStoredSetting(demo.running.context.db, 'mode', 'live');
    await demo.close();

    const start = () =>
      startServerProcess({ ...database.environment, PAYMENT_GATEWAY, TRUSTED_PROXY: 'loopback' }, [
        BUILT_COMMAND,
        'serve',
      ]);
    const repliesPerLife = fc.sample(fc.integer({ min: 5, max: 60 }), { seed: 20270108, numRuns: KILLS });
    let current = start();
    let repliesLeft = repliesPerLife.pop();
    onTestFinished(async () => (await current).kill());

    /** Sends until a reply comes. Every few replies the server is killed, with the other customers' requests in hand. */
    async function persist(token: string | undefined, send: (client: ApiClient) => Promise<Reply>): Promise<Reply> {
      for (let tries = 0; tries < 200; tries++) {
        const server = await current;
        const reply = await send(server.as(token)).catch(() => undefined);
        if (!reply) continue;
        if (repliesLeft !== undefined && !server.child.killed && --repliesLeft === 0) {
          repliesLeft = repliesPerLife.pop();
          current = server.kill().then(start);
        }
        return reply;
      }
      throw new Error('The server never answered.');
    }

    const acknowledged = new Map<string, string[]>();
    let sent = 0;
    async function orderUntilDone() {
      while (repliesLeft !== undefined) {
        const count = sent++;
        const mine = { ...request, guestPhone: `${9820000000 + count}`, paymentMethod: count % 2 ? 'upi' : 'cod' };
        const { order, guestToken } = bodyOf(
          await persist(undefined, (guest) => sendOrder(guest, mine, `key-${count}`)),
        );
        if (count % 2) {
          const payment = bodyOf(await persist(guestToken, (guest) => guest.post(`/orders/${order.id}/payments`)));
          bodyOf(await persist(guestToken, (guest) => guest.post(`/orders/${order.id}/payments/confirm`, payment)));
        }
        const answer = count % 2 ? 'rejected' : 'accepted';
        const { body } = await persist(kitchen.token, (cook) => move(cook, order.id, answer));
        expect((body.order ?? body).status).toBe(answer);
        acknowledged.set(order.id, ['placed', answer]);
      }
    }
    await Promise.all(Array.from({ length: CUSTOMERS }, orderUntilDone));
    await (await current).kill();

    const after = await startTestServer({
      database,
      clock: testClock(),
      edition: { mode: 'live', gateway: await loadGateway(PAYMENT_GATEWAY) },
    });
    onTestFinished(after.close);
    const { db } = after.running.context;
    const owed = db.selectFrom('paymentAttempts').select('id').where('refundedAt', 'is', null);
    for (let round = 0; round < 50 && (await owed.execute()).length > 0; round++) await after.advance(3_600_000);

    const orders = await db.selectFrom('orders').select(['id', 'status', 'refundedAt']).execute();
    const events = await db.selectFrom('statusEvents').selectAll().orderBy('version').execute();
    const history = (id: string) => events.filter(({ orderId }) => orderId === id).map(({ status }) => status);
    expect(orders).toHaveLength(sent);
    expect(new Map(orders.map(({ id }) => [id, history(id)]))).toEqual(acknowledged);

    const payouts = [...new Set((await readFile(ledger, 'utf8')).trim().split('\n'))].map((line) => line.split(' ')[0]);
    const rejected = orders.filter(({ status }) => status === 'rejected');
    expect(payouts.sort()).toEqual(rejected.map(({ id }) => id).sort());
    expect(rejected.filter(({ refundedAt }) => refundedAt === null)).toEqual([]);
  },
);
