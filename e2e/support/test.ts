import { cp } from 'node:fs/promises';
import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { createScratchDatabase } from '../../server/src/testing/databases';
import { startTestServer, testClock, type TestServer } from '../../server/src/testing/test-server';

interface Fixtures {
  /** Extra server settings, given with `test.use`. */
  environment: Record<string, string>;
  /** This test's own demo server. `page` opens its web app. */
  server: TestServer;
  /** Another person's device. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Fails a test in which the app threw, broke its content security policy or called any other host. */
function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (fault) => faults.push(fault.error().message));
  context.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()));
  context.on(
    'request',
    (request) => /^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url()) && faults.push(request.url()),
  );
}

export const test = base.extend<Fixtures>({
  environment: [{}, { option: true }],

  server: async ({ environment }, provide) => {
    const database = await createScratchDatabase('');
    await cp(process.env.DEMO_TEMPLATE_DIR as string, database.environment.DATA_DIR, { recursive: true });
    const server = await startTestServer({ database, environment, clock: testClock() });
    await provide(server);
    await server.close();
    await database.remove();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  context: async ({ context }, provide) => {
    const faults: string[] = [];
    watchForFaults(context, faults);
    await provide(context);
    expect(faults).toEqual([]);
  },

  newDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      watchForFaults(context, faults);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
