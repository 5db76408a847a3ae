import { X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import proxyAddr from 'proxy-addr';
import { type CertificateFiles, type Encryption, readCertificate } from '../http/transport';
import type { Settings } from '../settings';

/** Throws unless both files can be read and belong together. */
export function certificateExpiry(files: CertificateFiles): number {
  try {
    const pair = readCertificate(files);
    createSecureContext(pair);
    return Date.parse(new X509Certificate(pair.cert).validTo);
  } catch (error) {
    const cause = (error as Error).message;
    throw new Error(`Settings TLS_CERT_FILE and TLS_KEY_FILE: give a PEM certificate and its own key (${cause}).`);
  }
}

export function encryptionOf({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, TRUSTED_PROXY }: Settings): Encryption {
  if (!certFile !== !keyFile) throw new Error('Settings TLS_CERT_FILE and TLS_KEY_FILE: set both or neither.');
  const certificate = certFile && keyFile ? { certFile, keyFile } : undefined;
  if (!certificate && !TRUSTED_PROXY) {
    throw new Error(
      'Live mode needs HTTPS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY to the address of your TLS proxy.',
    );
  }
  if (certificate) certificateExpiry(certificate);
  return { certificate, isProxy: TRUSTED_PROXY && proxyAddr.compile(TRUSTED_PROXY) };
}
