import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { rawRequest } from '../testing/live-server';
import { startTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const JSON_TYPE = { 'content-type': 'application/json' };
const CODE_REQUEST = '/api/auth/otp/request';

test.each([
  ['a malformed URL', { path: '/api/orders/%E0%A4%A' }, 400, 'invalid_input'],
  ['a very long id', { path: `/api/kitchens/${'a'.repeat(500)}/menu` }, expect.toBeOneOf([400, 404]), /./],
  ['an unknown method', { path: '/api/config', method: 'PUT' }, 404, 'not_found'],
  ['huge headers', { path: '/', headers: { cookie: 'a'.repeat(20_000) } }, 413, 'too_large'],
  ['broken JSON', { path: CODE_REQUEST, headers: JSON_TYPE, body: '{"phone":' }, 400, 'invalid_input'],
  ['a huge body', { path: CODE_REQUEST, body: { phone: '9'.repeat(40_000) } }, 413, 'too_large'],
  [
    'plain text',
    { path: CODE_REQUEST, headers: { 'content-type': 'text/plain' }, body: '{}' },
    415,
    'unsupported_type',
  ],
])('%s is refused in the shape of every error', async (_name, request, status, code) => {
  const reply = await rawRequest(server.url, request);

  expect(reply.status).toEqual(status);
  expect(reply.body).toEqual({ code: expect.stringMatching(code), message: expect.any(String) });
});

test('a client that offers another protocol is told why it is refused', async () => {
  const reply = await rawRequest(server.url, {
    path: '/api/config',
    headers: { connection: 'upgrade', upgrade: 'h2c' },
  });

  expect(reply).toMatchObject({ status: 400, body: { field: 'upgrade' } });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])('an empty %s body is none', async (type) => {
  const phone = '9000000001';
  const code = (await server.as().post('/auth/otp/request', { phone })).body.demoCode;
  const { token } = (await server.as().post('/auth/otp/verify', { phone, code })).body;

  expect((await server.as(token).post('/auth/sign-out', undefined, { 'content-type': type })).status).toBe(200);
});

test("the demo answers Expo's development server, no other site, and never demands HTTPS", async () => {
  const from = async (origin: string) => (await server.as().get('/config', undefined, { origin })).headers;

  expect((await from('http://localhost:8081')).get('access-control-allow-origin')).toBe('http://localhost:8081');
  const stranger = await from('http://localhost.example.com');
  expect(stranger.has('access-control-allow-origin')).toBe(false);
  expect(stranger.has('strict-transport-security')).toBe(false);
  expect(stranger.get('x-content-type-options')).toBe('nosniff');
});

test('OpenAPI gives every route a summary, its access and the error shape', async () => {
  const { paths, components } = (await server.as().get('/openapi.json')).body;

  expect(components.schemas.Error.required).toEqual(['code', 'message']);
  expect(paths['/api/coverage'].get).toMatchObject({ 'x-access': 'public', security: [] });
  expect(paths['/api/kitchen'].patch).toMatchObject({ 'x-access': 'kitchen', security: [{ bearer: [] }] });
  for (const [path, operations] of Object.entries(paths)) {
    for (const operation of Object.values(operations)) {
      expect(operation.summary, path).toBeTruthy();
      expect(operation.responses.default.content['application/json'].schema.$ref).toBe('#/components/schemas/Error');
    }
  }
});

test('closing finishes a request in hand, and does not wait for idle connections', async () => {
  const closing = await startTestServer();
  const [idle, busy] = [0, 1].map(() => connect(closing.running.port, '127.0.0.1').on('error', () => undefined));
  const body = '{"phone":"9876543210"}';
  const headers = `host: test\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
  busy.write(`POST ${CODE_REQUEST} HTTP/1.1\r\n${headers}\r\n\r\n`);
  await once(closing.running.app.server, 'request');

  const closed = closing.close();
  busy.write(body);

  expect(String(await once(busy, 'data'))).toMatch(/^HTTP\/1.1 200/);
  await Promise.all([closed, once(idle.resume(), 'close')]);
});
