import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table "paymentAttempts" add column "checkDueAt" bigint`.execute(db);
  await sql`create index "paymentsToCheck" on "paymentAttempts" ("checkDueAt") where "checkDueAt" is not null`.execute(
    db,
  );
  // Any of these may have been paid without anyone hearing of it.
  await sql`update "paymentAttempts" set "checkDueAt" = "createdAt"
    where "status" = 'created' and "checkoutUrl" is not null`.execute(db);
}
