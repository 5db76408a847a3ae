import type { Acknowledgement, ClientEvents } from '@chicken-mutton/core';
import { idSchema, locationFixSchema } from '@chicken-mutton/core/contract';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import type { Caller } from '../accounts/callers';
import { ApiError, invalidInput } from '../api-error';
import type { Context } from '../context';
import { toApiError } from '../http/errors';
import { readOrderAs } from '../orders/visibility';
import { rooms } from './announcements';
import { takeRiderFix } from './rider-fixes';

/** A rider with ten orders sends 20 in this window. A socket that sends more than the limit is closed. */
export const SOCKET_EVENT_LIMIT = { events: 100, windowMs: 10_000 };

type Handler = (context: Context, socket: Socket, caller: Caller, payload: unknown) => Promise<unknown>;

function handler<Payload>(
  schema: z.ZodType<Payload>,
  handle: (context: Context, socket: Socket, caller: Caller, payload: Payload) => Promise<unknown>,
): Handler {
  return (context, socket, caller, payload) => {
    const parsed = schema.safeParse(payload);
    if (parsed.success) return handle(context, socket, caller, parsed.data);
    const field = parsed.error.issues[0]?.path.join('.') || 'payload';
    throw invalidInput(field, `${field}: ${parsed.error.issues[0]?.message}`);
  };
}

export const SOCKET_HANDLERS: Record<keyof ClientEvents, Handler> = {
  subscribe: handler(z.object({ orderId: idSchema }), async ({ db }, socket, caller, { orderId }) => {
    const { order, party } = await readOrderAs(db, caller, orderId);
    // Otherwise a rider could subscribe early and then follow whoever picks the order up.
    if (party.role === 'rider' && order.riderId !== party.id)
      throw new ApiError('forbidden', 'Pick the order up first.');
    if (socket.connected) await socket.join(rooms.order(orderId));
  }),

  'menu.watch': handler(z.object({ kitchenId: idSchema }), async (_context, socket, _caller, { kitchenId }) => {
    for (const room of socket.rooms) if (room.startsWith(rooms.menu(''))) void socket.leave(room);
    await socket.join(rooms.menu(kitchenId));
  }),

  'rider.location': handler(locationFixSchema.extend({ orderId: idSchema }), (context, _socket, caller, fix) =>
    takeRiderFix(context, caller, fix.orderId, fix),
  ),
};

export function handleSocketEvents(context: Context, socket: Socket, caller: Caller): void {
  let windowEndsAt = 0;
  let eventsInWindow = 0;

  async function answer(event: string, payload: unknown): Promise<Acknowledgement> {
    try {
      if (!Object.hasOwn(SOCKET_HANDLERS, event)) throw new ApiError('not_found', 'There is no such event.');
      await SOCKET_HANDLERS[event as keyof ClientEvents](context, socket, caller, payload);
      return { ok: true };
    } catch (error) {
      const { code, message } = toApiError(error, context.log);
      return { ok: false, code, message };
    }
  }

  socket.onAny(async (event: string, ...sent: unknown[]) => {
    const now = context.clock.now();
    if (now >= windowEndsAt) [windowEndsAt, eventsInWindow] = [now + SOCKET_EVENT_LIMIT.windowMs, 0];
    if (++eventsInWindow > SOCKET_EVENT_LIMIT.events) return void socket.disconnect(true);

    const acknowledge = sent.at(-1);
    const reply = await answer(event, sent[0]);
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}
