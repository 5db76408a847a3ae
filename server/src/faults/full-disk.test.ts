import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isPostgres } from '../db/engine';
import type { Database } from '../db/tables';
import { heard, openPune } from '../testing/fixtures';
import { orderRequest, sendOrder } from '../testing/people';

/** SQLite really runs out of pages. PostgreSQL is made to report a full disk at the commit. */
async function fillDisk(db: Database) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  if (!isPostgres(db)) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create constraint trigger no_room after insert on orders initially deferred for each row execute function no_room()`);
  return () => run('drop trigger no_room on orders');
}

test('a write that fails is a 503, never a false success, and the same order goes through afterwards', async () => {
  const { server, kitchen } = await openPune();
  const tickets = heard(await server.connect(kitchen.token), 'queue');
  const makeRoom = await fillDisk(server.running.context.db);

  let placed = -1;
  let request, reply;
  do {
    request = await orderRequest(server);
    reply = await sendOrder(server.as(), request, 'key');
  } while (++placed < 50 && reply.status === 200);

  expect([reply.status, reply.body.code]).toEqual([503, 'unavailable']);
  expect((await kitchen.get('/kitchen/orders')).body.orders).toHaveLength(placed);
  await makeRoom();
  expect((await sendOrder(server.as(), request, 'key')).body.order.number).toBe(placed + 1);
  await expect.poll(() => tickets).toHaveLength(placed + 1);
});
