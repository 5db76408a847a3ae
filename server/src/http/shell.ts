import Fastify, { errorCodes, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { ApiError, notFound } from '../api-error';
import type { Logger } from '../log';
import { sendError, writeError } from './errors';
import { type CertificateFiles, followRenewals, readCertificate } from './transport';

const BODY_LIMIT_BYTES = 32 * 1024;
const RECEIVE_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 75_000;

function unreadable({ code }: { code: string }): ApiError {
  if (code === 'HPE_HEADER_OVERFLOW') return new ApiError('too_large', 'The address or headers are too long.');
  const cause = code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 'took too long to arrive' : 'is not valid HTTP';
  return new ApiError('invalid_input', `The request ${cause}.`);
}

/** Bodies are JSON. Many clients name a type even when they send nothing, so an empty body of any type is none. */
function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
}

/** Node would also wait for connections that are kept alive, or that a browser opened ahead of need. */
function closeOnceQuiet(app: FastifyInstance): void {
  let inHand = 0;
  let watch: NodeJS.Timeout | undefined;
  app.server.on('request', (_request, response) => {
    inHand += 1;
    response.once('close', () => (inHand -= 1));
  });
  app.addHook('preClose', async () => {
    watch = setInterval(() => inHand === 0 && app.server.closeAllConnections(), 20);
  });
  app.addHook('onClose', async () => clearInterval(watch));
}

/** A server with no routes yet: its limits, its log, and one shape for every error. */
export function createShell(log: Logger, certificate: CertificateFiles | undefined): FastifyInstance {
  const timeouts = { headersTimeout: RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: 2_000 };
  const app = Fastify({
    http: timeouts,
    ...(certificate && {
      https: { ...timeouts, ...readCertificate(certificate), handshakeTimeout: RECEIVE_TIMEOUT_MS },
    }),
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own request lines hold the URL and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: (error, socket) => writeError(socket, unreadable(error)),
  });
  if (certificate) followRenewals(app, certificate);
  readJsonBodies(app);
  closeOnceQuiet(app);

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  });
  return app;
}
