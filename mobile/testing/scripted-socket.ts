import type { ServerEvents } from '@chicken-mutton/core';
import type { OpenSocket, SocketListener } from '@/lib/live/socket';

/** A fake socket that emits what a test tells it to. Pass it to `launchApp`; HTTP still goes to the real server. */
export class ScriptedSocket {
  /** What the app has sent, oldest first. */
  readonly sent: { token: string | null; event: string; message: unknown }[] = [];
  private readonly listeners = new Set<SocketListener>();
  private refusal: string | undefined;

  get openCount() {
    return this.listeners.size;
  }

  readonly open: OpenSocket = async (token, listener) => {
    let closed = false;
    setTimeout(() => {
      if (closed) return;
      if (this.refusal) return listener.closed(this.refusal);
      this.listeners.add(listener);
      listener.opened();
    });
    return {
      send: (event, ...[message, acknowledge]) => {
        this.sent.push({ token, event, message });
        acknowledge?.({ ok: true });
      },
      close: () => {
        closed = true;
        this.listeners.delete(listener);
      },
    };
  };

  emit<Event extends keyof ServerEvents>(event: Event, message: Parameters<ServerEvents[Event]>[0]) {
    for (const listener of this.listeners) listener.received(event, message);
  }

  /** Closes every connection, and refuses new ones for this reason until `restore`. */
  drop(reason = 'transport close') {
    this.refusal = reason;
    for (const listener of [...this.listeners]) listener.closed(reason);
  }

  restore() {
    this.refusal = undefined;
  }
}
