import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import type { Server as TlsServer, TLSSocket } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error';

export interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

/** At least one is set. */
export interface Encryption {
  certificate?: CertificateFiles;
  /** Whether an address is the owner's TLS proxy. */
  isProxy?(address: string, hop: number): boolean;
}

export function readCertificate({ certFile, keyFile }: CertificateFiles): { cert: Buffer; key: Buffer } {
  return { cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

/** Certificates are renewed every few weeks, and a restart should not be needed for that. */
export function followRenewals(app: FastifyInstance, files: CertificateFiles): void {
  function reload(): void {
    try {
      (app.server as unknown as TlsServer).setSecureContext(readCertificate(files));
      app.log.info('certificate reloaded');
    } catch (err) {
      // Also when only the first of the two files has been replaced yet.
      app.log.warn({ err }, 'keeping the old certificate');
    }
  }
  for (const file of [files.certFile, files.keyFile]) {
    watchFile(file, { interval: 1_000, persistent: false }, reload);
    app.addHook('onClose', async () => unwatchFile(file, reload));
  }
}

export function refuseCleartext({ socket, headers }: IncomingMessage, { isProxy }: Encryption): void {
  if (isProxy?.(socket.remoteAddress ?? '', 0) && headers['x-forwarded-proto']) {
    // A proxy that appends puts its own word last, after whatever the caller claimed.
    if (/(^|,)\s*(https|wss)$/i.test(String(headers['x-forwarded-proto']))) return;
  } else if ((socket as TLSSocket).encrypted) return;
  throw new ApiError('forbidden', 'This server answers only over HTTPS.');
}
