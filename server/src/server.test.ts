import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './testing/test-server';

test("each mode refuses the other's database", async () => {
  const demo = await startTestServer();
  onTestFinished(demo.close);

  const live = startTestServer({ database: demo.database, edition: { mode: 'live' } });

  await expect(live).rejects.toThrow('This database holds demo data');
  expect((await demo.as().get('/coverage?pincode=302001')).body.served).toBe(false);
});
