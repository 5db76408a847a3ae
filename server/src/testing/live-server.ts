import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { type IncomingHttpHeaders, type IncomingMessage, request as httpRequest } from 'node:http';
import { request as httpsRequest, type RequestOptions } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { liveEdition } from '../live/edition';
import { createLog } from '../log';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { createScratchDatabase } from './databases';
import { testClock } from './test-server';

/** A folder that goes when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'chicken-mutton-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A self-signed certificate for 127.0.0.1, with the settings that name its files. */
export function makeCertificate(folder = scratchFolder(), days = 30) {
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  const options = `req -x509 -nodes -days ${days} -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1`;
  const outputs = ['-out', files.TLS_CERT_FILE, '-keyout', files.TLS_KEY_FILE];
  execFileSync('openssl', [...options.split(' '), ...outputs], { stdio: 'ignore' });
  return { files, ca: readFileSync(files.TLS_CERT_FILE) };
}

export interface RawReply {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape themselves
  body: any;
}

export const HANDSHAKE = {
  path: '/socket.io/?EIO=4&transport=websocket',
  headers: {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  },
};

/** Unlike fetch, it sends the path as written, takes a certificate to trust, and leaves the reply compressed. */
export async function rawRequest(url: string, options: RequestOptions & { body?: unknown }): Promise<RawReply> {
  const { body, headers, ...rest } = options;
  const isJson = typeof body === 'object';
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    (url.startsWith('https') ? httpsRequest : httpRequest)(url, {
      agent: false,
      method: body === undefined ? 'GET' : 'POST',
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      ...rest,
    })
      .on('response', resolve)
      .on('upgrade', (upgraded, socket) => (socket.destroy(), resolve(upgraded)))
      .on('error', reject)
      .end(isJson ? JSON.stringify(body) : body);
  });
  const { statusCode: status = 0, headers: replied } = response;
  const bytes = status === 101 ? Buffer.alloc(0) : await buffer(response);
  const readable = replied['content-type']?.includes('json') && !replied['content-encoding'] && bytes.length > 0;
  return { status, headers: replied, bytes, body: readable ? JSON.parse(bytes.toString()) : bytes.toString() };
}

/** An empty live server for one test. `ask` plays its TLS proxy. */
export async function startLiveServer(environment: Record<string, string> = {}, webRoot?: string) {
  const database = await createScratchDatabase();
  onTestFinished(database.remove);
  const settings = readSettings({
    ...{ PORT: '0', HOST: '127.0.0.1', TRUSTED_PROXY: '127.0.0.1' },
    ...database.environment,
    ...environment,
  });
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => void logLines.push(line) });
  const clock = testClock('2027-01-08T13:30:00Z');
  const running = await startServer({ settings, edition: await liveEdition(settings), log, clock, webRoot });
  onTestFinished(running.close);

  const url = `${settings.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${running.port}`;
  const ask = (path: string, body?: unknown, headers: Record<string, string> = {}) =>
    rawRequest(url, { path, body, headers: { 'x-forwarded-proto': 'https', ...headers } });
  return { url, running, clock, logLines, ask };
}
