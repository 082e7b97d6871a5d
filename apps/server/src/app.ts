import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@books/ledger';
import { fastify } from 'fastify';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerAccountRoutes } from './auth/account-routes.ts';
import { requireSession } from './auth/require-session.ts';
import { registerSignInRoutes } from './auth/sign-in-routes.ts';
import { scheduleCleanup } from './database/cleanup.ts';
import { registerEventRoutes } from './events/routes.ts';
import { drainRequestsOnClose } from './http/drain.ts';
import { handleError, HttpError } from './http/errors.ts';
import { createLogOptions } from './http/logging.ts';
import { registerSecurityHeaders } from './http/security-headers.ts';
import { registerWebApp } from './http/web-app.ts';
import { registerImportRoutes } from './imports/routes.ts';
import type { Services } from './services.ts';
import { registerShopRoutes } from './shops/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';

export interface AppOptions extends Services {
  /** The built web app to serve. */
  webDirectory?: string;
  /** Other origins that may call the API, for when the web app is served elsewhere. */
  allowedOrigins?: string[];
}

/** Routes that take larger bodies set their own limit. */
const DEFAULT_BODY_BYTES = 64 * 1024;
/** Below this size, handing a response to the thread pool costs more than compressing it. */
const INLINE_COMPRESSION_BYTES = 32 * 1024;

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { config, database, allowedOrigins } = options;
  const app = fastify({
    ...createLogOptions(config.logLevel),
    trustProxy: config.isTrustedProxy,
    frameworkErrors: handleError,
    bodyLimit: DEFAULT_BODY_BYTES,
    forceCloseConnections: true,
  });
  app.setErrorHandler(handleError);
  registerSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: INLINE_COMPRESSION_BYTES,
  });
  if (allowedOrigins) await app.register(cors, { origin: allowedOrigins, methods: '*' });

  app.get('/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL is unreachable');
    });
    return { status: 'ok' };
  });
  registerSignInRoutes(app, options);
  await app.register((scope) => registerSignedInRoutes(scope, options));
  await registerWebApp(app, options.webDirectory);
  await app.register(drainRequestsOnClose);
  scheduleCleanup(app, options);
  return app;
}

async function registerSignedInRoutes(scope: FastifyInstance, services: Services): Promise<void> {
  requireSession(scope, services);
  await scope.register(rateLimit, {
    max: services.config.requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.userId,
  });
  registerAccountRoutes(scope, services);
  registerShopRoutes(scope, services);
  registerSyncRoutes(scope, services);
  registerEventRoutes(scope, services);
  await scope.register((importScope) => registerImportRoutes(importScope, services));
}
