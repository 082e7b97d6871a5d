import { EVENT_NAMES, LIMITS, parseWithSchema, timestampSchema } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import { array, object, string } from 'yup';
import type { Services } from '../services.ts';

const eventSchema = object({
  name: string().oneOf(EVENT_NAMES).required(),
  at: timestampSchema.required(),
}).required();
const bodySchema = object({
  events: array(eventSchema).min(1).max(LIMITS.eventsPerRequest).required(),
}).required();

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
