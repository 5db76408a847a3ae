import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { type Clock, type Context, openContext } from './context';
import { claimDatabase } from './db/mode';
import { scheduleDueWork } from './due-work';
import type { Edition } from './edition';
import { buildApp } from './http/app';
import { WEB_ROOT } from './http/web-app';
import { createLog, type Logger } from './log';
import type { Settings } from './settings';
import { attachSockets } from './tracking/sockets';

export interface ServerOptions {
  settings: Settings;
  edition: Edition;
  clock?: Clock;
  log?: Logger;
  /** The folder of the exported web app. */
  webRoot?: string;
}

export interface RunningServer {
  port: number;
  app: FastifyInstance;
  context: Context;
  /** Does now what the timer would do within a second. */
  runDueWork(): Promise<void>;
  /** Finishes the requests and work in hand, then lets go of the port and the database. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, edition, clock, log, webRoot = WEB_ROOT } = options;
  const context = await openContext(settings, log ?? createLog(settings.LOG_LEVEL), clock);
  let app: FastifyInstance | undefined;
  try {
    await claimDatabase(context.db, edition.mode);
    context.gateway = edition.gateway;
    app = await buildApp(context, edition, webRoot);
    context.announce = attachSockets(app, context);
    await edition.prepare?.(context);
    await app.listen({ port: settings.PORT, host: edition.host });
  } catch (error) {
    await app?.close();
    await context.db.destroy();
    throw error;
  }

  const dueWork = scheduleDueWork(context, edition);
  return {
    port: (app.server.address() as AddressInfo).port,
    app,
    context,
    runDueWork: dueWork.runNow,
    async close() {
      await app.close();
      await dueWork.stop();
      await context.db.destroy();
    },
  };
}
