import { randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export function getRandomBytes(count: number) {
  return new Uint8Array(randomBytes(count));
}
