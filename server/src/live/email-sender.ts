import { createTransport, type Transporter } from 'nodemailer';
import type { CodeSender } from '../accounts/codes';
import type { Settings } from '../settings';
import { isLoopback } from './loopback';

/** Takes only the server and login from the URL: nodemailer would also obey options there that log each message. */
function openMailer(smtpUrl: string, timeoutMs: number): Transporter {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const secure = protocol === 'smtps:';
  return createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(hostname),
    // A mail server on this machine seldom has a certificate that can be verified.
    ignoreTLS: isLoopback(hostname),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
}

async function talk(
  smtpUrl: string,
  settings: Settings,
  act: (mailer: Transporter) => Promise<unknown>,
): Promise<void> {
  const timeoutMs = settings.SEND_TIMEOUT_SECONDS * 1000;
  let timer: NodeJS.Timeout | undefined;
  // Nodemailer's time-outs are for each step, and a slow server can add them up.
  const deadline = new Promise((_resolve, reject) => (timer = setTimeout(reject, timeoutMs, { code: 'ETIMEDOUT' })));
  try {
    await Promise.race([act(openMailer(smtpUrl, timeoutMs)), deadline]);
  } catch (error) {
    // This is logged, and the server's own words may repeat the address or the message.
    const { code, command, responseCode } = error as Record<string, unknown>;
    throw new Error(`The SMTP server failed (${[code, command, responseCode].filter(Boolean).join(' ')}).`);
  } finally {
    clearTimeout(timer);
  }
}

export function emailSender(smtpUrl: string, settings: Settings): CodeSender {
  const { SMTP_FROM: from, CODE_MESSAGE } = settings;
  if (!from) throw new Error('Setting SMTP_FROM: give the address that sign-in codes are sent from.');
  return (address, code) =>
    talk(smtpUrl, settings, (mailer) =>
      mailer.sendMail({
        from,
        to: { name: '', address },
        subject: 'Your sign-in code',
        text: CODE_MESSAGE.replaceAll('{code}', code),
      }),
    );
}

/** Connects and logs in, and sends nothing. */
export function trySmtpLogin(smtpUrl: string, settings: Settings): Promise<void> {
  return talk(smtpUrl, settings, (mailer) => mailer.verify());
}
