import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 10;

/**
 * Lets running requests finish before Fastify closes all connections. Waiting for the connections
 * instead would last as long as their keep-alive. Register it after the hook that ends long polls.
 */
export async function drainRequestsOnClose(app: FastifyInstance): Promise<void> {
  let runningCount = 0;
  app.server.on('request', (_request, response) => {
    runningCount++;
    response.once('close', () => runningCount--);
  });
  app.addHook('preClose', async () => {
    const timeout = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    while (runningCount > 0 && !timeout.aborted) await sleep(POLL_INTERVAL_MS);
  });
}
