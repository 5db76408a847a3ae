import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { startLiveServer } from '../testing/live-server';
import { liveEdition } from './edition';

const PHONE = '9876543210';
const EMAIL = 'asha@example.com';
const AWKWARD_MESSAGE = 'कोड {code} for "Raju & Sons" 100% \\ a=b+c #1';
const REQUEST = '/api/auth/otp/request';
const VERIFY = '/api/auth/otp/verify';
const codeIn = (message: string) => /\b\d{6}\b/.exec(message)![0];

type Answer = (response: ServerResponse, echo: string) => unknown;

async function startSmsEndpoint(answer: Answer = (response) => response.end('queued')) {
  const received: { request: IncomingMessage; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    received.push({ request, body });
    answer(response, `${request.url} ${body}`);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { received, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

async function startSmtpServer(handlers = {}, host = '127.0.0.1') {
  const received: { to: string[]; user: string; message: string }[] = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('No')),
    async onData(stream, { envelope, user }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), user, message: await text(stream) });
      done();
    },
    ...handlers,
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const SMTP_URL = `smtp://owner%40example.com:p%40ss%2Fword@${host}:${server.server.address().port}`;
  return { received, settings: { SMTP_URL, SMTP_FROM: 'Kitchen <orders@example.com>' } };
}

describe('by SMS', () => {
  test.each([
    ['URL', '/?to=91{phone}&text={message}', '', (url) => Object.fromEntries(new URLSearchParams(url.slice(1)))],
    ['JSON body', '/', '{"to": "91{phone}", "text": "{message}"}', (_url, body) => JSON.parse(body)],
    ['form', '/', 'to=91{phone}&text={message}', (_url, body) => Object.fromEntries(new URLSearchParams(body))],
  ])('a code in a %s arrives intact and signs in', async (_name, path, SMS_BODY, read) => {
    const endpoint = await startSmsEndpoint();
    const { ask, logLines } = await startLiveServer({
      SMS_URL: endpoint.url + path,
      SMS_BODY,
      SMS_HEADERS: 'Authorization: Basic a2V5: | X-Sender: KITCHN',
      SMS_SUCCESS_TEXT: 'queued',
      CODE_MESSAGE: AWKWARD_MESSAGE,
    });

    expect((await ask(REQUEST, { phone: `0${PHONE}` })).body).toEqual({ resendAfterSeconds: 30 });

    const [{ request, body }] = endpoint.received;
    const sent = read(request.url, body);
    const code = codeIn(sent.text);
    expect(sent).toEqual({ to: `91${PHONE}`, text: AWKWARD_MESSAGE.replace('{code}', code) });
    expect(request.headers).toMatchObject({ authorization: 'Basic a2V5:', 'x-sender': 'KITCHN' });
    expect((await ask(VERIFY, { phone: PHONE, code, name: 'Asha' })).status).toBe(200);
    expect(logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b|${PHONE}`));
    expect((await ask('/api/config')).body.signInChannels).toEqual(['phone']);
    expect((await ask(REQUEST, { email: EMAIL })).body.code).toBe('channel_unavailable');
  });

  test.each([
    ['refuses', (response, echo) => response.writeHead(500).end(echo), 'answered 500'],
    ['says 200 but not "queued"', (response, echo) => response.end(`no credit ${echo}`), 'lacks SMS_SUCCESS_TEXT'],
    ['redirects', (response) => response.writeHead(307, { location: '/elsewhere' }).end(), 'answered 307'],
    ['hangs up', (response) => response.destroy(), 'did not answer'],
    ['never finishes', (response) => response.write('que'), 'TimeoutError'],
  ])('an endpoint that %s is a clear failure that leaks nothing', async (_name, answer, cause) => {
    const endpoint = await startSmsEndpoint(answer);
    const { ask, logLines, clock } = await startLiveServer({
      SMS_URL: `${endpoint.url}/?key=owners-key&to={phone}&otp={code}`,
      SMS_SUCCESS_TEXT: 'queued',
      SEND_TIMEOUT_SECONDS: '1',
    });

    const reply = await ask(REQUEST, { phone: PHONE });

    expect(reply).toMatchObject({ status: 502, body: { code: 'send_failed' } });
    expect(endpoint.received).toHaveLength(1);
    const code = codeIn(endpoint.received[0].request.url);
    expect(logLines.join()).toContain(cause);
    expect(logLines.join() + reply.bytes).not.toMatch(new RegExp(`\\b${code}\\b|${PHONE}|owners-key`));
    expect((await ask(VERIFY, { phone: PHONE, code, name: 'Asha' })).status).toBe(400);
    clock.advance(5_000);
    expect((await ask(REQUEST, { phone: PHONE })).status).not.toBe(429);
  });

  test.each([
    [{ SMS_URL: 'http://sms.example/?to={phone}&otp={code}' }, 'use https://'],
    [{ SMS_URL: 'https://sms.example/?otp={code}' }, 'must hold {phone}'],
    [{ SMS_URL: 'https://sms.example/', SMS_BODY: '{"to": "{phone}", "otp": {code}}' }, 'not valid JSON'],
    [{ SMS_URL: 'https://sms.example/', SMS_BODY: 'to={phone}&otp={code}', SMS_METHOD: 'get' }, 'SMS_METHOD'],
    [{ SMS_HEADERS: 'no colon here' }, 'SMS_HEADERS'],
  ])('%o is refused at start', async (environment, cause) => {
    const start = async () => liveEdition(readSettings({ TRUSTED_PROXY: 'loopback', ...environment }));
    await expect(start()).rejects.toThrow(cause);
  });
});

describe('by e-mail', () => {
  test('a code goes through the login of the owner, and signs in', async () => {
    const smtp = await startSmtpServer();
    const { ask, logLines } = await startLiveServer(smtp.settings);

    expect((await ask(REQUEST, { email: 'Asha <ASHA@example.com>' })).body).toEqual({ resendAfterSeconds: 30 });

    expect(smtp.received).toMatchObject([{ to: [EMAIL], user: 'owner@example.com' }]);
    const code = codeIn(smtp.received[0].message.split('\r\n\r\n')[1]);
    expect((await ask(VERIFY, { email: EMAIL, code, name: 'Asha' })).status).toBe(200);
    expect(logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
  });

  test.each([
    ['refuses the address', { onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)) }, '550'],
    ['refuses the login', { onAuth: (_auth, _session, done) => done(new Error('No')) }, 'EAUTH'],
    ['never greets', { onConnect: () => undefined }, 'ETIMEDOUT'],
    ['never accepts the message', { onData: () => undefined }, 'ETIMEDOUT'],
  ])('a server that %s is a clear failure that leaks nothing', async (_name, handlers, cause) => {
    const smtp = await startSmtpServer(handlers);
    const { ask, logLines } = await startLiveServer({ ...smtp.settings, SEND_TIMEOUT_SECONDS: '2' });

    expect(await ask(REQUEST, { email: EMAIL })).toMatchObject({ status: 502, body: { code: 'send_failed' } });
    expect(logLines.join()).toContain(cause);
    expect(logLines.join()).not.toMatch(/asha|p@ss/);
  });

  test('a server on another machine gets nothing unless it offers TLS', async () => {
    // The same local server, under a spelling of 127.0.0.1 that is not taken for this machine's.
    const smtp = await startSmtpServer({}, '[::ffff:127.0.0.1]');
    const { ask, logLines } = await startLiveServer(smtp.settings);

    expect((await ask(REQUEST, { email: EMAIL })).body.code).toBe('send_failed');
    expect(logLines.join()).toContain('STARTTLS');
    expect(smtp.received).toEqual([]);
  });
});
