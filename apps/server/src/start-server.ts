import type { FastifyInstance } from 'fastify';
import { createApp } from './app.ts';
import type { AppOptions } from './app.ts';
import { createRateLimiter } from './auth/rate-limits.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createPostgresShopStore } from './postgres/shop-store.ts';
import { StartupError } from './startup-error.ts';

export type ServerOptions = Omit<
  AppOptions,
  'database' | 'pool' | 'rateLimiter' | 'shopStore' | 'getTime'
> &
  Partial<Pick<AppOptions, 'shopStore' | 'getTime'>>;

/** Connects, migrates and listens. Closing the returned server releases everything. */
export async function startServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, host, port } = options.config;
  const { database, pool } = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const shopStore = options.shopStore ?? (await createPostgresShopStore(pool));
  const rateLimiter = createRateLimiter(pool, options.config);

  const app = await createApp({
    getTime: Date.now,
    ...options,
    database,
    pool,
    rateLimiter,
    shopStore,
  });
  app.addHook('onClose', async () => {
    await shopStore.close();
    await database.destroy();
  });
  await app.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.message}). Set another HOST or PORT.`,
    );
  });
  return app;
}

export function closeOnSignal(server: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'shutting down');
      void server.close();
    });
  }
}
