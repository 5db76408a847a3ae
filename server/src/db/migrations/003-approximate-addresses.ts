import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table "addresses" add column "approximate" integer not null default 0`.execute(db);
  // Nobody sets a pin exactly on the centre, so these were saved without one.
  await sql`update "addresses" set "approximate" = 1 where exists (
    select 1 from "pincodes" as "centre"
    where "centre"."pincode" = "addresses"."pincode"
      and "centre"."lat" = "addresses"."lat" and "centre"."lng" = "addresses"."lng")`.execute(db);
}
