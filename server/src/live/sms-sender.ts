import type { CodeSender } from '../accounts/codes';
import type { Settings } from '../settings';
import { isLoopback } from './loopback';

const PLACEHOLDER = /\{(phone|code|message)\}/g;
const FORM_TYPE = 'application/x-www-form-urlencoded';

type Escape = (value: string) => string;
type Values = Record<string, string>;

const escapeForJson: Escape = (value) => JSON.stringify(value).slice(1, -1);
const fill = (template: string, values: Values, escape: Escape): string =>
  template.replace(PLACEHOLDER, (_placeholder, name: string) => escape(values[name] ?? ''));

function bodyFormat(template: string, namedType: string | undefined): { type: string; escape: Escape } {
  const type = namedType ?? (/^(\[|\{\s*["'])/.test(template) ? 'application/json' : FORM_TYPE);
  if (type.startsWith(FORM_TYPE)) return { type, escape: encodeURIComponent };
  if (!type.includes('json')) throw new Error('Setting SMS_HEADERS: the Content-Type must be JSON or a form.');
  try {
    JSON.parse(fill(template, { phone: '9000000000', code: '012345', message: 'text' }, escapeForJson));
  } catch {
    throw new Error('Setting SMS_BODY: this is not valid JSON. Put {code} and {message} inside double quotes.');
  }
  return { type, escape: escapeForJson };
}

/** Sends each code with the one HTTP request that the settings describe. */
export function smsSender(url: string, settings: Settings): CodeSender {
  const { SMS_BODY: body, SMS_METHOD: method = body ? 'POST' : 'GET', SMS_HEADERS, SMS_SUCCESS_TEXT } = settings;
  const { protocol, hostname, username } = new URL(url);
  if (protocol !== 'https:' && !isLoopback(hostname)) {
    throw new Error('Setting SMS_URL: use https://, or sign-in codes would travel unencrypted.');
  }
  if (username) throw new Error('Setting SMS_URL: give the user and password as "Authorization" in SMS_HEADERS.');
  if (body && method === 'GET') throw new Error('Setting SMS_METHOD: a GET request cannot carry SMS_BODY.');
  if (![/\{phone\}/, /\{(code|message)\}/].every((needed) => needed.test(`${url} ${body}`))) {
    throw new Error('Settings SMS_URL and SMS_BODY: between them they must hold {phone}, and {code} or {message}.');
  }
  const format = body ? bodyFormat(body, SMS_HEADERS?.['content-type']) : undefined;

  return async (phone, code) => {
    const values = { phone, code, message: settings.CODE_MESSAGE.replaceAll('{code}', code) };
    let response: Response;
    let text: string;
    try {
      response = await fetch(fill(url, values, encodeURIComponent), {
        method,
        headers: { ...(format && { 'content-type': format.type }), ...SMS_HEADERS },
        body: body && format && fill(body, values, format.escape),
        // A redirect could carry the code to another host, or over plain HTTP.
        redirect: 'manual',
        signal: AbortSignal.timeout(settings.SEND_TIMEOUT_SECONDS * 1000),
      });
      text = await response.text();
    } catch (error) {
      const { name, cause } = error as Error & { cause?: { code?: string } };
      throw new Error(`The SMS endpoint did not answer (${cause?.code ?? name}).`);
    }
    // These errors are logged, and a reply may repeat the number and the code, so none quotes it.
    if (!response.ok) throw new Error(`The SMS endpoint answered ${response.status}.`);
    if (SMS_SUCCESS_TEXT && !text.includes(SMS_SUCCESS_TEXT)) {
      throw new Error("The SMS endpoint's reply lacks SMS_SUCCESS_TEXT.");
    }
  };
}
