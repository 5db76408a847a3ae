import type { ClientEvents, ServerEvents } from '@chicken-mutton/core';
import { serverOrigin } from '@/lib/api/address';

export type ServerEvent = keyof ServerEvents;

/** What a socket tells its owner. */
export interface SocketListener {
  opened(): void;
  /** Lost, refused or never opened. `reason` is the server's message for a refused handshake. */
  closed(reason: string): void;
  received(event: ServerEvent, message: unknown): void;
}

export type Send = <Event extends keyof ClientEvents>(event: Event, ...args: Parameters<ClientEvents[Event]>) => void;

/** One attempt to connect. It never reconnects by itself and holds nothing back for later. */
export interface LiveSocket {
  send: Send;
  close(): void;
}

export type OpenSocket = (token: string | null, listener: SocketListener) => Promise<LiveSocket>;

/**
 * Silent loss needs no watchdog here: the client gives up when the server's ping, due every 5 s, is 5 s late.
 * The library is loaded on demand to keep it out of the first screen.
 */
const openRealSocket: OpenSocket = async (token, listener) => {
  const { io } = await import('socket.io-client');
  const socket = io(serverOrigin(), {
    transports: ['websocket'],
    auth: token ? { token } : {},
    forceNew: true,
    reconnection: false,
    timeout: 8_000,
  });
  socket.on('connect', listener.opened);
  socket.on('disconnect', listener.closed);
  socket.on('connect_error', (error) => listener.closed(error.message));
  socket.onAny(listener.received);
  return { send: (event, ...args) => void socket.emit(event, ...args), close: () => void socket.disconnect() };
};

/** Tests put a scripted socket in the real one's place. */
export const sockets = { open: openRealSocket };
