import { type ClientEvents, type ServerEvents, SOCKET_TOKEN_REFUSED } from '@chicken-mutton/core';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { type Caller, identifyCaller } from '../accounts/callers';
import { ApiError } from '../api-error';
import type { Context } from '../context';
import { createBatcher } from '../db/batcher';
import { type Announcement, rooms } from './announcements';
import { openRelay } from './relay';
import { handleSocketEvents } from './socket-events';

interface RelayEvents {
  announcements(announcements: Announcement[]): void;
}

type SocketServer = Server<ClientEvents, ServerEvents, RelayEvents, { caller: Caller }>;

function homeRooms(caller: Caller): string[] {
  if (caller.kind === 'anonymous') return [];
  if (caller.kind === 'guest') return [rooms.guest(caller.orderId)];
  const { id, kitchenId } = caller.user;
  return [rooms.user(id), rooms.session(caller.tokenHash), ...(kitchenId ? [rooms.staff(kitchenId)] : [])];
}

/** Tells this process's own sockets. */
function send({ local }: SocketServer, announcement: Announcement): void {
  switch (announcement.type) {
    case 'order': {
      const { kitchenId, message } = announcement;
      local.to(rooms.order(message.orderId)).emit('status', message);
      if (kitchenId) local.to(rooms.staff(kitchenId)).emit('queue', message);
      break;
    }
    case 'rider':
      local.to(rooms.order(announcement.message.orderId)).emit('rider', announcement.message);
      break;
    case 'menu': {
      const { kitchenId } = announcement.message;
      local.to([rooms.menu(kitchenId), rooms.staff(kitchenId)]).emit('menu', announcement.message);
      break;
    }
    case 'disconnect':
      local.in(announcement.room).disconnectSockets(true);
  }
}

/** Serves Socket.IO on the app's port, and returns the way to announce through it. */
export function attachSockets(app: FastifyInstance, context: Context): Context['announce'] {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4 * 1024,
    // Together these let an app notice a silent line within 11 s.
    pingInterval: 6_000,
    pingTimeout: 5_000,
  });

  // Apps reconnect by themselves when their transport closes, and then fetch what they missed.
  const makeAppsCatchUp = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());
  const { DATABASE_URL } = context.settings;
  const relay = DATABASE_URL ? openRelay(DATABASE_URL, context.log, makeAppsCatchUp) : undefined;
  if (relay) io.adapter(relay.adapter);
  // Announcements made together reach the other processes in one trip through the database.
  const tellOtherProcesses = createBatcher(async (announcements: Announcement[]) => {
    io.serverSideEmit('announcements', announcements);
    return announcements;
  });
  io.on('announcements', (announcements) => announcements.forEach((announcement) => send(io, announcement)));

  // Each socket would otherwise hold its HTTP request for as long as it lives.
  io.engine.on('connection', (connection) => (connection.request = null));

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      socket.data.caller = await identifyCaller(context.db, typeof token === 'string' ? token : undefined);
      next(token && socket.data.caller.kind === 'anonymous' ? new Error(SOCKET_TOKEN_REFUSED) : undefined);
    } catch (error) {
      next(new Error(error instanceof ApiError ? SOCKET_TOKEN_REFUSED : 'unavailable'));
    }
  });
  io.on('connection', (socket) => {
    void socket.join(homeRooms(socket.data.caller));
    handleSocketEvents(context, socket, socket.data.caller);
  });

  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await relay?.close();
  });
  return async (announcement) => {
    send(io, announcement);
    if (relay) await tellOtherProcesses(announcement);
  };
}
