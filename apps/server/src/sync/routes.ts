import { createIntegerSchema, LIMITS, parseWithSchema } from '@books/ledger';
import type { PushResponse } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { assertDeviceSignedIn } from '../auth/devices.ts';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { getAuthor } from '../shops/membership.ts';
import { waitForChanges } from './long-poll.ts';
import { MAX_PAGE_SIZE, pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

/** Below the 60 s read timeout that common proxies default to. */
const MAX_WAIT_SECONDS = 55;

const pushSchema = v.object({ changes: v.custom<unknown[]>(Array.isArray, 'must be an array') });
const pullSchema = v.object({
  since: v.optional(v.string(), ''),
  wait: v.optional(v.pipe(v.string(), v.transform(Number), v.number(), v.minValue(0)), '0'),
  limit: v.optional(v.pipe(v.string(), v.transform(Number), createIntegerSchema(1, MAX_PAGE_SIZE))),
  skipApplied: v.optional(v.picklist(['true', 'false'])),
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
    const {
      since,
      wait,
      limit = MAX_PAGE_SIZE,
      skipApplied,
    } = parseWithSchema(pullSchema, request.query);
    const pull = {
      ...getAuthor(request),
      since,
      pageSize: limit,
      skipApplied: skipApplied === 'true',
    };
    reply.header('cache-control', 'no-store');
    if (wait === 0) return pullChanges(services, pull);

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), Math.min(wait, MAX_WAIT_SECONDS) * 1000);
    // Without a reason, every response would pay for a DOMException and its stack trace.
    reply.raw.once('close', () => controller.abort('closed'));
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

function parsePushBody(body: unknown): unknown[] {
  const { changes } = parseWithSchema(pushSchema, body);
  if (changes.length > LIMITS.changesPerPush) {
    throw new HttpError(
      413,
      'request_too_large',
      `changes has ${changes.length} items, over the limit of ${LIMITS.changesPerPush}`,
    );
  }
  return changes;
}
