import { LIMITS } from '@books/ledger';
import type { PushResponse } from '@books/ledger';
import { isPlainObject } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { boolean, number, object, string } from 'yup';
import { assertDeviceSignedIn } from '../auth/devices.ts';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { getAuthor } from '../shops/membership.ts';
import { waitForChanges } from './long-poll.ts';
import { MAX_PAGE_SIZE, pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

/** Below the 60 s read timeout that common proxies default to. */
const MAX_WAIT_SECONDS = 55;

const pullSchema = object({
  since: string().default(''),
  wait: number().min(0).default(0),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  skipApplied: boolean().default(false),
});

export function registerSyncRoutes(app: FastifyInstance, services: Services): void {
  const waitingPulls = new Set<AbortController>();
  app.addHook('preClose', async () => {
    for (const controller of waitingPulls) controller.abort();
  });

  app.post(
    '/shops/:shopId/changes',
    { bodyLimit: LIMITS.pushBytes },
    async (request): Promise<PushResponse> => {
      const results = await pushChanges(services, getAuthor(request), parsePushBody(request.body));
      return { results, serverTime: services.getTime() };
    },
  );

  app.get('/shops/:shopId/changes', async (request, reply) => {
    const { since, wait, limit, skipApplied } = pullSchema.validateSync({
      ...(request.query as object),
    });
    const pull = { ...getAuthor(request), since, pageSize: limit, skipApplied };
    reply.header('cache-control', 'no-store');
    if (wait === 0) return pullChanges(services, pull);

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), Math.min(wait, MAX_WAIT_SECONDS) * 1000);
    reply.raw.once('close', () => controller.abort());
    waitingPulls.add(controller);
    try {
      const response = await waitForChanges(services, pull, controller.signal);
      await assertDeviceSignedIn(services, request.deviceId);
      return response;
    } finally {
      clearTimeout(timer);
      waitingPulls.delete(controller);
    }
  });
}

/** yup is not used here: it prints a mistyped value, and deep nesting then overflows the stack. */
function parsePushBody(body: unknown): unknown[] {
  const changes: unknown = isPlainObject(body) ? body.changes : undefined;
  if (!Array.isArray(changes))
    throw new HttpError(400, 'invalid_request', 'changes must be an array');
  if (changes.length > LIMITS.changesPerPush) {
    throw new HttpError(
      413,
      'request_too_large',
      `changes has ${changes.length} items, over the limit of ${LIMITS.changesPerPush}`,
    );
  }
  return changes;
}
