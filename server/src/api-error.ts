import { type ErrorCode, type ErrorReply } from '@chicken-mutton/core/contract';

type Details = Omit<ErrorReply, 'code' | 'message'>;

/** A refusal whose message is fit to show, whether it reaches a screen or a terminal. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function invalidInput(field: string, message: string): ApiError {
  return new ApiError('invalid_input', message, { field });
}

export function notFound(thing: string): ApiError {
  return new ApiError('not_found', `We could not find that ${thing}.`);
}

export function tooManyRequests(cause: string, waitMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = retryAfterSeconds < 120 ? `${retryAfterSeconds} s` : `${Math.ceil(retryAfterSeconds / 60)} minutes`;
  return new ApiError('too_many_requests', `${cause} Try again in ${wait}.`, { retryAfterSeconds });
}
