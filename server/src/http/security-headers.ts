import { hash } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Edition } from '../edition';

export async function addSecurityHeaders(app: FastifyInstance, { encryption, otherOrigins }: Edition): Promise<void> {
  await app.register(helmet, {
    // Pages replace this with `pagePolicy`.
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    // Browsers ignore these three over plain HTTP, and complain of the last two.
    strictTransportSecurity: encryption ? { includeSubDomains: false } : false,
    crossOriginOpenerPolicy: encryption ? { policy: 'same-origin-allow-popups' } : false,
    originAgentCluster: Boolean(encryption),
    crossOriginResourcePolicy: { policy: otherOrigins ? 'cross-origin' : 'same-origin' },
    // Tile servers want to know which site is asking.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  if (otherOrigins) {
    await app.register(cors, {
      origin: otherOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-server-time', 'etag', 'retry-after'],
    });
  }
}

/** The Content-Security-Policy of an exported page: of inline scripts, only its own may run. */
export function pagePolicy(html: string, tileUrl: string | undefined): string {
  const scripts = [...html.matchAll(/<script\b[^>]*>([^]*?)<\/script>/gi)].flatMap(([, script]) =>
    script ? [`'sha256-${hash('sha256', script, 'base64')}'`] : [],
  );
  const tileHost = tileUrl?.split('/', 3).join('/').replace('{s}', '*');
  return [
    ["default-src 'self'"],
    ["script-src 'self'", ...scripts],
    // React Native for Web writes its styles into the page.
    ["style-src 'self' 'unsafe-inline'"],
    ["img-src 'self' data: blob:", ...(tileHost ? [tileHost] : [])],
    ["object-src 'none'"],
    ["base-uri 'none'"],
    ["form-action 'self'"],
    ["frame-ancestors 'none'"],
  ]
    .map((directive) => directive.join(' '))
    .join('; ');
}
