import { appModule, bootApp } from '@/testing/app';
import { serverForTests } from '@/testing/server';

const server = serverForTests();
const minutesAhead = () => Math.round((appModule('@/lib/api/clock').serverNow() - Date.now()) / 60_000);

test("the server's time is learnt from a reply, and still known after a restart with no connection", async () => {
  await server.advance(10 * 60_000);
  await bootApp(server);
  await appModule('@/lib/api/client').api.get('/health');
  expect(minutesAhead()).toBe(10);

  server.signal.cut();
  await bootApp(server);
  await appModule('@/lib/start-up').restoreDevice();
  expect(minutesAhead()).toBe(10);
});
