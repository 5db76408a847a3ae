import { ERROR_STATUS } from '@chicken-mutton/core/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { notFound } from '../api-error';
import type { Context } from '../context';
import { addCoverageRoutes } from '../coverage/routes';
import type { Edition } from '../edition';
import { addMenuRoutes } from '../menu/routes';
import { addOrderRoutes } from '../orders/routes';
import { addPaymentRoutes } from '../payments/routes';
import { addTrackingRoutes } from '../tracking/routes';
import { checkAccess } from './access';
import type { Api } from './api';
import { toApiError } from './errors';

const BODY_LIMIT_BYTES = 32 * 1024;

export async function buildApp(context: Context, edition: Edition): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own request lines hold the URL and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const refusal = toApiError(error, request.log);
    return reply.code(ERROR_STATUS[refusal.code]).send(refusal.toReply());
  });
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  });

  await app.register(
    async (api: Api) => {
      api.decorateRequest('caller');
      api.addHook('onRequest', async (request, reply) => {
        reply.header('x-server-time', context.clock.now()).header('cache-control', 'no-store');
        request.caller = await checkAccess(context.db, request);
      });
      addCoverageRoutes(api, context);
      addMenuRoutes(api, context);
      addOrderRoutes(api, context);
      addPaymentRoutes(api, context);
      addTrackingRoutes(api, context);
      edition.addRoutes?.(api, context);
    },
    { prefix: '/api' },
  );
  return app;
}
