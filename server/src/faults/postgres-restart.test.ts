import { expect, onTestFinished, test } from 'vitest';
import { heard } from '../testing/fixtures';
import { scratchFolder } from '../testing/live-server';
import { move, orderRequest, placeOrder, puneCrew, sendOrder } from '../testing/people';
import { startPostgresCluster } from '../testing/postgres-cluster';
import { startServerProcess } from '../testing/server-process';

const PATIENTLY = { timeout: 20_000 };

test.runIf(process.env.SCRATCH_POSTGRES_URL)(
  'two servers outlive restarts of PostgreSQL, answer 503 meanwhile, and make their apps catch up',
  { timeout: 180_000 },
  async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.remove);
    const environment = { DATABASE_URL: cluster.url, DATA_DIR: scratchFolder() };
    const servers = [await startServerProcess(environment), await startServerProcess(environment)];
    for (const server of servers) onTestFinished(server.kill);
    const [forCustomer, forKitchen] = servers;
    const { kitchen } = await puneCrew(forKitchen);
    const { order, customer } = await placeOrder(forCustomer);
    const request = await orderRequest(forCustomer);
    let socket = await forCustomer.connect(customer.token);

    for (const status of ['accepted', 'preparing', 'ready'] as const) {
      cluster.stop();
      const replies = [
        await move(kitchen, order.id, status),
        await sendOrder(forCustomer.as(), request),
        await customer.get('/health'),
      ];
      expect(replies.map((reply) => `${reply.status} ${reply.body.code}`)).toEqual(Array(3).fill('503 unavailable'));
      await expect(forCustomer.connect(customer.token)).rejects.toThrow('unavailable');
      cluster.start();

      // A closed transport is what makes the app reconnect and refetch.
      await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
      socket = await forCustomer.connect(customer.token);
      await socket.emitWithAck('subscribe', { orderId: order.id });
      const statuses = heard(socket, 'status');
      expect((await move(kitchen, order.id, status)).status).toBe(200);
      await expect.poll(() => statuses, PATIENTLY).toMatchObject([{ status }]);
    }
    expect(servers.map(({ child }) => child.exitCode)).toEqual([null, null]);
  },
);
