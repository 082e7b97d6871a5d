import {
  createListSchema,
  EVENT_NAMES,
  LIMITS,
  parseWithSchema,
  timestampSchema,
} from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Services } from '../services.ts';

const eventSchema = v.object({ name: v.picklist(EVENT_NAMES), at: timestampSchema });
const bodySchema = v.object({ events: createListSchema(eventSchema, 1, LIMITS.eventsPerRequest) });

export function registerEventRoutes(app: FastifyInstance, { database, getTime }: Services): void {
  app.post('/events', async (request) => {
    const { events } = parseWithSchema(bodySchema, request.body);
    const receivedAt = getTime();
    await database
      .insertInto('events')
      .values(events.map((event) => ({ ...event, receivedAt })))
      .execute();
    return {};
  });
}
