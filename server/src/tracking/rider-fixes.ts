import { arrivalOnTheRoad, distanceMetres, ETA_REPUBLISH_MS, type LocationFix } from '@chicken-mutton/core';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../accounts/callers';
import { ApiError } from '../api-error';
import { type Context, oncePerContext } from '../context';
import { createBatcher } from '../db/batcher';
import { isPostgres } from '../db/engine';
import type { Database, RiderLocationRow } from '../db/tables';
import { toIso } from '../moments';
import { changeOrder } from '../orders/change-order';
import { readOrderAs, requireRole } from '../orders/visibility';

/** Long enough for many riders' fixes to share one write to disk, too short for anyone to notice. */
const GATHER_MS = 8;
/** A fix may be a little older than the pick-up, but not from another day. */
const OLDEST_FIX_MS = 60 * 60_000;

interface Fix {
  orderId: string;
  riderId: string;
  position: { lat: number; lng: number; heading: number | null; at: number };
}

const tripKey = ({ orderId, riderId }: Pick<Fix, 'orderId' | 'riderId'>): string => `${riderId} ${orderId}`;

function asRow({ orderId, riderId, position: { lat, lng, heading, at } }: Fix): RawBuilder<unknown> {
  const reals = [lat, lng, heading].map((value) => sql`cast(${value} as double precision)`);
  return sql`(${orderId}, ${riderId}, ${sql.join(reals)}, cast(${at} as bigint))`;
}

/**
 * Stores each trip's newest fix, all in one statement.
 * The update is also the check: the row exists only for this rider, and only while the order is picked up.
 */
async function storeFixes(db: Database, fixes: Fix[]): Promise<(RiderLocationRow | undefined)[]> {
  const newest = new Map(fixes.toSorted((a, b) => a.position.at - b.position.at).map((fix) => [tripKey(fix), fix]));
  const orderIds = fixes.map(({ orderId }) => orderId);
  const trips = db
    .selectFrom('riderLocations')
    .select('orderId')
    .where('orderId', 'in', orderIds)
    // Taking rows in one order keeps two processes from deadlocking.
    .$if(isPostgres(db), (query) => query.orderBy('orderId').forUpdate());
  const { rows } = await sql<RiderLocationRow>`
    with fixes ("order", "rider", "newLat", "newLng", "newHeading", "newAt") as
      (values ${sql.join([...newest.values()].map(asRow))})
    update "riderLocations" set "lat" = "newLat", "lng" = "newLng", "heading" = "newHeading", "at" = "newAt"
    from fixes
    where "orderId" in ${trips} and "orderId" = "order" and "riderId" = "rider" and ("at" is null or "at" <= "newAt")
    returning *`.execute(db);

  const stored = new Map(rows.map((trip) => [newest.get(tripKey(trip)), trip]));
  return fixes.map((fix) => stored.get(fix));
}

const storerOf = oncePerContext(({ db }) => createBatcher((fixes: Fix[]) => storeFixes(db, fixes), GATHER_MS));

async function followWithEta(context: Context, trip: RiderLocationRow, { position }: Fix): Promise<void> {
  const metresLeft = distanceMetres(position, { lat: trip.doorLat, lng: trip.doorLng });
  const etaAt = arrivalOnTheRoad({ ...trip, metresLeft }, context.clock.now());
  if (Math.abs(etaAt - trip.publishedEtaAt) < ETA_REPUBLISH_MS) return;

  await changeOrder(context, trip.orderId, ({ id, status }) =>
    status === 'picked_up'
      ? {
          set: { etaAt },
          alongside: (db) =>
            db.updateTable('riderLocations').set({ publishedEtaAt: etaAt }).where('orderId', '=', id).execute(),
        }
      : null,
  );
}

export async function takeRiderFix(
  context: Context,
  caller: Caller,
  orderId: string,
  sent: LocationFix,
): Promise<void> {
  const { lat, lng, ageMs = 0 } = sent;
  const heading = typeof sent.heading === 'number' && sent.heading >= 0 ? sent.heading : null;
  const position = { lat, lng, heading, at: context.clock.now() - Math.round(ageMs) };
  const isRider = caller.kind === 'account' && caller.user.role === 'rider';
  const fix = isRider && ageMs <= OLDEST_FIX_MS ? { orderId, riderId: caller.user.id, position } : undefined;
  const trip = fix && (await storerOf(context)(fix));

  if (fix && trip) {
    await context.announce({ type: 'rider', message: { orderId, ...position, at: toIso(position.at) } });
    return followWithEta(context, trip, fix);
  }
  // Nothing was stored. Say why, unless a newer fix had simply got there first.
  const { order, party } = await readOrderAs(context.db, caller, orderId);
  requireRole(party, 'rider');
  if (order.status !== 'picked_up') throw new ApiError('invalid_move', 'This order is not on the road.');
}
