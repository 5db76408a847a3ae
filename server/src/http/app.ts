import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { addAddressRoutes } from '../accounts/address-routes';
import { addAccountRoutes } from '../accounts/routes';
import type { Context } from '../context';
import { addCoverageRoutes } from '../coverage/routes';
import type { Edition } from '../edition';
import { addPhotoRoutes } from '../menu/photo-routes';
import { addMenuRoutes } from '../menu/routes';
import { addOrderRoutes } from '../orders/routes';
import { addPaymentRoutes } from '../payments/routes';
import { addTrackingRoutes } from '../tracking/routes';
import { checkAccess } from './access';
import { addAdmission } from './admission';
import type { Api } from './api';
import { addConfigRoutes } from './config-routes';
import { addOpenApi } from './openapi';
import { addSecurityHeaders } from './security-headers';
import { createShell } from './shell';
import { addStreetsRoute } from './streets';
import { addWebApp } from './web-app';

export async function buildApp(context: Context, edition: Edition, webRoot: string): Promise<FastifyInstance> {
  const { settings } = context;
  const app = createShell(context.log, edition.encryption?.certificate);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await addSecurityHeaders(app, edition);
  await addAdmission(app, settings.RATE_LIMIT_SCALE, edition.encryption);
  addPhotoRoutes(app, context);
  await addWebApp(app, webRoot, settings.MAP_TILE_URL);

  await app.register(
    async (api: Api) => {
      api.decorateRequest('caller');
      api.addHook('onRequest', async (request, reply) => {
        reply.header('x-server-time', context.clock.now()).header('cache-control', 'no-store');
        request.caller = await checkAccess(context.db, request);
      });
      await addOpenApi(api);
      await addStreetsRoute(api, settings.MAP_STREETS_FILE);
      addConfigRoutes(api, context, edition);
      addAccountRoutes(api, context, edition);
      addAddressRoutes(api, context);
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
