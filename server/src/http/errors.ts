import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUS } from '@chicken-mutton/core/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, invalidInput } from '../api-error';
import { isOutage } from '../db/engine';
import type { Logger } from '../log';

/** Turns whatever was thrown into a refusal that is fit to show. Faults of our own are logged, never described. */
export function toApiError(error: unknown, log: Pick<Logger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    // Our own messages are sentences that name their field; zod's are fragments that do not.
    return invalidInput(field, issue?.message?.endsWith('.') ? issue.message : `${field}: ${issue?.message}.`);
  }

  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413) return new ApiError('too_large', 'That request is too large.');
  if (statusCode === 415) return new ApiError('unsupported_type', 'Send the request as application/json.');
  if (statusCode < 500) return new ApiError('invalid_input', `The request could not be read: ${message}`);

  log.error({ err: error }, 'request failed');
  return isOutage(error as Error)
    ? new ApiError('unavailable', 'Our server cannot save or read just now. Please try again in a moment.')
    : new ApiError('internal', 'Something went wrong on our side. Please try again.');
}

function errorHeaders({ details: { retryAfterSeconds } }: ApiError): Record<string, string | number> {
  return { 'cache-control': 'no-store', ...(retryAfterSeconds && { 'retry-after': retryAfterSeconds }) };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error, request.log);
  reply.code(ERROR_STATUS[refusal.code]).headers(errorHeaders(refusal)).send(refusal.toReply());
}

/** For a connection that never became a Fastify request. */
export function writeError(socket: Duplex, refusal: ApiError): void {
  if (!socket.writable) return void socket.destroy();
  const status = ERROR_STATUS[refusal.code];
  const headers = { connection: 'close', 'content-type': 'application/json', ...errorHeaders(refusal) };
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  const reply = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...lines, '', JSON.stringify(refusal.toReply())];
  socket.end(reply.join('\r\n'), () => socket.destroy());
}
