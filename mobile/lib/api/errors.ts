import type { ErrorCode, ErrorReply } from '@chicken-mutton/core';

/** The server answered and said no. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
  }
}

/** No answer came, so a request that changes something may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('We could not reach the server. Check your connection and try again.');
  }
}

/** A failure on the device itself, with a message fit to show. */
export class DeviceProblem extends Error {}

export function isUnreachable(error: unknown): boolean {
  return error instanceof Unreachable;
}

/** The server's error reply, if that is what this is and, when `code` is given, it has that code. */
export function refusalOf(error: unknown, code?: ErrorCode): ErrorReply | undefined {
  return error instanceof Refusal && (!code || error.reply.code === code) ? error.reply : undefined;
}

/** True when sending the same request again could work. */
export function isTransient(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof Refusal && (error.status >= 500 || error.status === 429));
}

/** What to tell the user about any failure. */
export function errorText(error: unknown): string {
  const fitToShow = error instanceof Refusal || error instanceof Unreachable || error instanceof DeviceProblem;
  return fitToShow ? error.message : 'Something went wrong. Please try again.';
}
