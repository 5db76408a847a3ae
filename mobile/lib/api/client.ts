import type { ErrorReply } from '@chicken-mutton/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { forgetDeadSession, SIGNED_OUT } from '@/lib/forget-device';
import { accountToken } from '@/store/session';
import { serverOrigin } from './address';
import { noteServerTime } from './clock';
import { Refusal, Unreachable } from './errors';
import { setOnline } from './online';

export interface RequestOptions extends Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'> {
  headers?: Record<string, string>;
  /** A guest token to send instead of the account's, or null to send none. */
  token?: string | null;
}

/** The full address of a path on the server, such as a dish's `imageUrl`. */
export function serverUrl(path: string): string {
  return serverOrigin() + path;
}

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse> {
  // Loaded on demand to keep it out of the first screen. On the web that is a download, which can fail like a request.
  const http = (await import('axios').catch(() => undefined))?.default;
  const sentAt = Date.now();
  const response = await http?.request({ timeout: 15_000, validateStatus: null, ...config }).catch((error: unknown) => {
    if (http.isCancel(error) || !http.isAxiosError(error)) throw error;
  });
  const serverTime = Number(response?.headers['x-server-time']);
  // Anything else that answers is a proxy's error page or a Wi-Fi login.
  const fromServer = Boolean(serverTime) || typeof response?.data?.code === 'string';
  setOnline(fromServer);
  if (!response || !fromServer) throw new Unreachable();
  if (serverTime) noteServerTime(serverTime, sentAt);
  return response;
}

async function send<Reply>(method: string, path: string, data: unknown, options: RequestOptions = {}): Promise<Reply> {
  const { token = accountToken(), headers, ...rest } = options;
  const asAccount = token !== null && token === accountToken();
  const response = await exchange({
    ...rest,
    method,
    data,
    url: serverUrl(`/api${path}`),
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
  });

  // A reply that arrives after its account has left must not reach the next person's screen or cache.
  if (asAccount && token !== accountToken()) throw new Refusal(401, { code: 'signed_out', message: SIGNED_OUT });
  if (asAccount && response.status === 401) void forgetDeadSession();
  if (response.status >= 400) throw new Refusal(response.status, response.data as ErrorReply);
  return response.data as Reply;
}

/** Paths are relative to `/api`. Each call gives the reply's body, or throws `Refusal` or `Unreachable`. */
export const api = {
  get: <Reply>(path: string, options?: RequestOptions): Promise<Reply> => send('GET', path, undefined, options),
  delete: <Reply>(path: string, options?: RequestOptions): Promise<Reply> => send('DELETE', path, undefined, options),
  post: <Reply>(path: string, body: object = {}, options?: RequestOptions): Promise<Reply> =>
    send('POST', path, body, options),
  put: <Reply>(path: string, body: object, options?: RequestOptions): Promise<Reply> =>
    send('PUT', path, body, options),
  patch: <Reply>(path: string, body: object, options?: RequestOptions): Promise<Reply> =>
    send('PATCH', path, body, options),
};
