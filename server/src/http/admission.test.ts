import { expect, test, vi } from 'vitest';
import { liveEdition } from '../live/edition';
import { readSettings } from '../settings';
import { HANDSHAKE, makeCertificate, rawRequest, scratchFolder, startLiveServer } from '../testing/live-server';

const start = async (environment: Record<string, string>) => liveEdition(readSettings(environment));
const statusesOf = async (count: number, send: (at: number) => Promise<{ status: number }>) => {
  const statuses = [];
  for (let at = 0; at < count; at += 1) statuses.push((await send(at)).status);
  return statuses;
};

test('live mode does not start without working encryption', async () => {
  const [one, other] = [makeCertificate().files, makeCertificate().files];

  await expect(start({})).rejects.toThrow('Live mode needs HTTPS');
  await expect(start({ TLS_CERT_FILE: one.TLS_CERT_FILE })).rejects.toThrow('both or neither');
  await expect(start({ ...one, TLS_KEY_FILE: other.TLS_KEY_FILE })).rejects.toThrow('its own key');
  for (const TRUSTED_PROXY of ['true', '*', '0.0.0.0/0', ',']) {
    await expect(start({ TRUSTED_PROXY })).rejects.toThrow('Setting TRUSTED_PROXY');
  }
  expect((await start({ TRUSTED_PROXY: 'loopback' })).host).toBe('127.0.0.1');
});

test('with a certificate it speaks HTTPS and WSS only, and takes up a renewal', async () => {
  const folder = scratchFolder();
  const { files, ca } = makeCertificate(folder);
  const { url } = await startLiveServer({ ...files, TRUSTED_PROXY: '' });

  const config = await rawRequest(url, { path: '/api/config', ca });
  expect(config.headers['strict-transport-security']).toMatch(/^max-age=\d+$/);
  expect((await rawRequest(url, { ...HANDSHAKE, ca })).status).toBe(101);
  await expect(rawRequest(url.replace('https', 'http'), { path: '/api/config' })).rejects.toThrow();

  const renewed = makeCertificate(folder);
  await vi.waitFor(() => rawRequest(url, { path: '/api/health', ca: renewed.ca }), 10_000);
});

test.each([
  ['the proxy, over HTTPS', '127.0.0.1', 'https', true],
  ['the proxy, over HTTP', '127.0.0.1', 'http', false],
  ['the proxy, which corrects a false claim', '127.0.0.1', 'https, http', false],
  ["the proxy's machine, with no word on the scheme", '127.0.0.1', '', false],
  ['somebody else who claims HTTPS', '127.0.0.9', 'https', false],
])('from %s', async (_name, TRUSTED_PROXY, scheme, admitted) => {
  const { ask } = await startLiveServer({ TRUSTED_PROXY });
  const headers = { 'x-forwarded-proto': scheme };

  expect((await ask('/api/config', undefined, headers)).status).toBe(admitted ? 200 : 403);
  expect((await ask('/', undefined, headers)).status === 403).toBe(!admitted);
  expect((await ask(HANDSHAKE.path, undefined, { ...HANDSHAKE.headers, ...headers })).status).toBe(
    admitted ? 101 : 403,
  );
  expect((await ask('/api/health', undefined, headers)).status).toBe(200);
});

test('behind the proxy each caller has an allowance, which a forged header or a new port does not renew', async () => {
  const { ask } = await startLiveServer({ RATE_LIMIT_SCALE: '0.0005' });
  const from = (chain: string) => ask('/api/config', undefined, { 'x-forwarded-for': chain });

  expect(await statusesOf(4, (at) => from(`192.0.2.${at}, 203.0.113.7:${4000 + at}`))).toEqual([200, 200, 200, 429]);
  expect(await statusesOf(4, (at) => from(`2001:db8::${at + 1}`))).toEqual([200, 200, 200, 429]);
  expect((await from('203.0.113.8')).status).toBe(200);

  expect((await ask('/photos/x.webp', undefined, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(404);

  const refused = await from('203.0.113.7');
  expect(refused.body.code).toBe('too_many_requests');
  expect(Number(refused.headers['retry-after'])).toBe(refused.body.retryAfterSeconds);
});

test('with no proxy named, forwarded addresses count for nothing', async () => {
  const { files, ca } = makeCertificate();
  const { url } = await startLiveServer({ ...files, TRUSTED_PROXY: '', RATE_LIMIT_SCALE: '0.0005' });
  const from = (at: number) =>
    rawRequest(url, { path: '/api/config', ca, headers: { 'x-forwarded-for': `203.0.113.${at}` } });

  expect(await statusesOf(4, from)).toEqual([200, 200, 200, 429]);
});

test('socket handshakes and code requests have allowances of their own', async () => {
  const { ask } = await startLiveServer({ RATE_LIMIT_SCALE: '0.0025' });
  const shake = () => ask(HANDSHAKE.path, undefined, HANDSHAKE.headers);

  expect(await statusesOf(3, shake)).toEqual([101, 101, 101]);
  expect(await shake()).toMatchObject({
    status: 429,
    body: { code: 'too_many_requests' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
  expect(await statusesOf(2, (at) => ask('/api/auth/otp/request', { phone: `987654321${at}` }))).toEqual([400, 429]);
  expect((await ask('/api/config')).status).toBe(200);
});
