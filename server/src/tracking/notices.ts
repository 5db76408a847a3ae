import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import type { Announcement } from './announcements';

export async function leaveNotice(db: Database, announcement: Announcement): Promise<void> {
  await db
    .insertInto('notices')
    .values({ id: newId(), announcement: JSON.stringify(announcement) })
    .execute();
}

/** Sends what commands left. Deleting claims a notice, so one process sends it. */
export async function sendNotices(context: Context): Promise<void> {
  // Looking first spares SQLite a write lock every second.
  if (!(await context.db.selectFrom('notices').select('id').limit(1).executeTakeFirst())) return;
  const notices = await context.db.deleteFrom('notices').returning('announcement').execute();
  for (const { announcement } of notices) await context.announce(JSON.parse(announcement) as Announcement);
}
