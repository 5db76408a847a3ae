import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** JSON lines. Callers log ids and route patterns only, never a name, phone, address, URL or token. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  // Database errors carry the values of the failing row in other fields.
  const err = ({ name, code, message, stack }: Error & { code?: string }): object => ({ name, code, message, stack });
  return pino({ level, base: undefined, serializers: { err } }, destination);
}
