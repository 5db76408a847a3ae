// Runs the real server outside Jest, whose globals are a phone's. It takes commands from ./server.ts.
import { localGateway } from '../../server/src/demo/local-gateway';
import { startTestServer, testClock } from '../../server/src/testing/test-server';

const server = await startTestServer({ clock: testClock() });

const commands = {
  advance: (ms) => server.advance(ms),
  restart: () => server.restart(),
  changeArea: ([city, change]) =>
    server.running.context.db.updateTable('serviceAreas').set(change).where('city', '=', city).execute(),
  useProvider(status) {
    server.running.context.gateway = {
      ...localGateway,
      createPayment: async (id) => ({ providerOrderId: id, checkoutUrl: `https://pay.example/${id}` }),
      confirm: async ({ providerOrderId }) => {
        if (status === 'down') throw new Error('The provider is down.');
        return { status, providerPaymentId: providerOrderId };
      },
    };
  },
};

process.on('message', async ({ name, input }) => {
  await commands[name](input);
  process.send!('done');
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send!(server.url);
