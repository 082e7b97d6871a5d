import { HOUR_MS } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import { REFRESH_LIFETIME_MS } from '../auth/sessions.ts';
import type { Services } from '../services.ts';

const CLEANUP_INTERVAL_MS = HOUR_MS;

/** Deletes expired rows at start-up and then periodically. Several processes may do so at once. */
export function scheduleCleanup(app: FastifyInstance, services: Services): void {
  const runCleanup = () =>
    deleteExpiredRows(services).catch((error) => app.log.error({ err: error }, 'cleanup failed'));
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onReady', async () => runCleanup());
  app.addHook('onClose', async () => clearInterval(timer));
}

async function deleteExpiredRows({ database, getTime }: Services): Promise<void> {
  const now = getTime();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('invites').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('rateLimits').where('expire', '<=', now).execute();
  // This cascades to the device's tokens.
  await database
    .deleteFrom('devices')
    .where('lastSeenAt', '<=', now - REFRESH_LIFETIME_MS)
    .execute();
}
