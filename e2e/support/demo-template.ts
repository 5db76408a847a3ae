import { demoEdition } from '../../server/src/demo/edition';
import { createScratchDatabase } from '../../server/src/testing/databases';
import { startTestServer } from '../../server/src/testing/test-server';

/** Loads the demo with its pictures once. Each test then starts from a copy. */
export default async function prepareDemoTemplate() {
  const database = await createScratchDatabase('');
  const server = await startTestServer({ database, edition: demoEdition({ photos: true }) });
  await server.close();
  process.env.DEMO_TEMPLATE_DIR = database.environment.DATA_DIR;
  return database.remove;
}
