import { SOCKET_TOKEN_REFUSED } from '@chicken-mutton/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { checkSession } from '@/lib/accounts/session';
import { useReachability } from '@/lib/api/online';
import { probeServer } from '@/lib/api/watch-server';
import { backoffMs } from '@/lib/backoff';
import { accountToken } from '@/store/session';
import { sockets, type LiveSocket, type Send, type ServerEvent } from './socket';

/** `refused` is final: the token is dead. */
export type LiveState = 'connecting' | 'connected' | 'reconnecting' | 'refused';

export interface Subscriber {
  connected(send: Send): void;
  received(event: ServerEvent, message: unknown): void;
}

type Token = string | null;

// A server that accepts and then drops at once must not be met with ever quicker retries.
const STEADY_AFTER_MS = 5_000;
// The socket library's own limit ends before the server has accepted the token.
const HANDSHAKE_LIMIT_MS = 10_000;

const connections = new Map<Token, Connection>();

export const useLiveStates = create<{ states: ReadonlyMap<Token, LiveState> }>(() => ({ states: new Map() }));

function publishStates(): void {
  useLiveStates.setState({ states: new Map([...connections].map(([token, { state }]) => [token, state])) });
}

/** The socket of one token, opened again whenever it closes, for as long as anyone subscribes. */
class Connection {
  readonly subscribers = new Set<Subscriber>();
  state: LiveState = 'connecting';
  private attempt: { socket?: LiveSocket; openedAt?: number } | undefined;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly foreground = AppState.addEventListener('change', (state) => this.hurry(state === 'active'));
  private readonly stopWatchingServer = useReachability.subscribe(({ online }) => this.hurry(online));

  constructor(private readonly token: Token) {}

  readonly send: Send = (event, ...args) => {
    if (this.state === 'connected') this.attempt?.socket?.send(event, ...args);
  };

  async open(): Promise<void> {
    this.hangUp();
    const attempt: Connection['attempt'] = {};
    this.attempt = attempt;
    const isCurrent = (): boolean => this.attempt === attempt;
    this.timer = setTimeout(() => this.closed('timeout'), HANDSHAKE_LIMIT_MS);
    try {
      attempt.socket = await sockets.open(this.token, {
        opened: () => {
          if (!isCurrent()) return;
          attempt.openedAt = Date.now();
          clearTimeout(this.timer);
          this.enter('connected');
          [...this.subscribers].forEach((subscriber) => subscriber.connected(this.send));
        },
        closed: (reason) => isCurrent() && this.closed(reason),
        received: (event, message) => {
          if (isCurrent()) this.subscribers.forEach((subscriber) => subscriber.received(event, message));
        },
      });
      if (!isCurrent()) attempt.socket.close();
    } catch {
      if (isCurrent()) this.closed('The socket library could not be loaded.');
    }
  }

  dispose(): void {
    this.hangUp();
    this.foreground.remove();
    this.stopWatchingServer();
  }

  private closed(reason: string): void {
    const openedAt = this.attempt?.openedAt;
    this.hangUp();
    if (reason === SOCKET_TOKEN_REFUSED) {
      this.enter('refused');
      if (this.token === accountToken()) void checkSession();
      return;
    }
    if (openedAt) void probeServer();
    if (openedAt && Date.now() - openedAt >= STEADY_AFTER_MS) this.failures = 0;
    this.timer = setTimeout(() => void this.open(), backoffMs(this.failures++));
    this.enter('reconnecting');
  }

  /** Skips the rest of a wait when there is reason to think that connecting will now work. */
  private hurry(promising: boolean): void {
    if (promising && this.state === 'reconnecting' && !this.attempt) void this.open();
  }

  private hangUp(): void {
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    clearTimeout(this.timer);
    socket?.close();
  }

  private enter(state: LiveState): void {
    this.state = state;
    publishStates();
  }
}

/** Joins the token's connection, opening it if need be. The last subscriber to leave closes it. */
export function joinLive(token: Token, subscriber: Subscriber): () => void {
  const existing = connections.get(token);
  const connection = existing ?? new Connection(token);
  connection.subscribers.add(subscriber);
  if (!existing) {
    connections.set(token, connection);
    publishStates();
    void connection.open();
  } else if (connection.state === 'connected') {
    subscriber.connected(connection.send);
  }

  return () => {
    if (!connection.subscribers.delete(subscriber) || connection.subscribers.size > 0) return;
    connection.dispose();
    connections.delete(token);
    publishStates();
  };
}

/** A way to send on the token's connection, or nothing while it is down. Messages are never queued. */
export function liveSender(token: Token): Send | undefined {
  const connection = connections.get(token);
  return connection?.state === 'connected' ? connection.send : undefined;
}
