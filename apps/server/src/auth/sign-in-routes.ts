import { createTextSchema, LIMITS, makeOptional, parseWithSchema } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Services } from '../services.ts';
import { consumeCode, sendCode } from './codes.ts';
import { normalizeContact } from './contact.ts';
import { createSession, refreshSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

const textSchema = createTextSchema(LIMITS.codeLength);
const requestCodeSchema = v.object({ contact: textSchema });
export const contactCodeSchema = v.object({ ...requestCodeSchema.entries, code: textSchema });
const verifyCodeSchema = v.object({
  ...contactCodeSchema.entries,
  deviceName: makeOptional(createTextSchema(LIMITS.nameLength)),
});
const refreshSchema = v.object({ refreshToken: textSchema });

export function registerSignInRoutes(app: FastifyInstance, services: Services): void {
  app.post('/auth/request-code', async (request) => {
    const { contact } = parseWithSchema(requestCodeSchema, request.body);
    await sendCode(services, request, normalizeContact(contact));
    return {};
  });

  app.post('/auth/verify-code', async (request) => {
    const body = parseWithSchema(verifyCodeSchema, request.body);
    const contact = normalizeContact(body.contact);
    await consumeCode(services, contact, body.code);
    return createSession(
      services,
      await findOrCreateUser(services, contact),
      body.deviceName ?? '',
    );
  });

  app.post('/auth/refresh', (request) =>
    refreshSession(services, parseWithSchema(refreshSchema, request.body).refreshToken),
  );
}
