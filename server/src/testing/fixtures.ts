import type { Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { localGateway } from '../demo/local-gateway';
import type { PaymentGateway, Refund } from '../payments/gateway';
import { puneCrew } from './people';
import { setScene } from './route-table';
import { startTestServer, type TestServerOptions } from './test-server';

/** A demo server for this test alone, with Pune's cook and rider signed in. */
export async function openPune(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return { server, ...(await puneCrew(server)) };
}

export async function openScene() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return setScene(server);
}

/** The local gateway, noting each refund that it is asked for. */
export function recordingGateway() {
  const record = { refunds: [] as Refund[], down: false };
  const gateway: PaymentGateway = {
    ...localGateway,
    async refund(refund) {
      if (record.down) throw new Error('The provider is down.');
      record.refunds.push(refund);
    },
  };
  return Object.assign(record, { gateway });
}

/** Every `event` that this socket gets from now on. */
export function heard(socket: Socket, event: string) {
  const messages: Record<string, unknown>[] = [];
  socket.on(event, (message) => messages.push(message));
  return messages;
}
