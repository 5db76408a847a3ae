import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** This file runs from server/src/ in a checkout and from dist/cli/ in the bundle. Both are two folders down. */
export const packageRoot = resolve(import.meta.dirname, '../..');

export const packageVersion: string = JSON.parse(readFileSync(join(packageRoot, 'package.json'), 'utf8')).version;
