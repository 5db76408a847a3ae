// Runs the real server outside Jest, whose globals are a phone's. It takes commands from ./server.ts.
import { startTestServer, testClock } from '../../server/src/testing/test-server';

const server = await startTestServer({ clock: testClock() });

process.on('message', async ({ advanceMs }: { advanceMs?: number }) => {
  await (advanceMs === undefined ? server.restart() : server.advance(advanceMs));
  process.send!('done');
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send!(server.url);
