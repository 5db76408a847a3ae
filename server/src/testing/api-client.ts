import { io, type Socket } from 'socket.io-client';

export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape themselves
  body: any;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;
export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send> & { token?: string };

export function apiClient(serverUrl: string, token?: string): ApiClient {
  const send =
    (method: string): Send =>
    async (path, body, headers) => {
      const response = await fetch(`${serverUrl}/api${path}`, {
        method,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          // A kept-alive connection would be stale after a restart.
          connection: 'close',
          // What a live server's TLS proxy would add.
          'x-forwarded-proto': 'https',
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
    };
  return {
    token,
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export function connectSocket(serverUrl: string, token?: string): Promise<Socket> {
  const socket = io(serverUrl, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  return new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('connect_error', reject));
}
