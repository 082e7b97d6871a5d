import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { authenticateToken } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    deviceId: string;
  }
}

/** Makes every route of `scope` answer 401 without a valid session token, before reading a body. */
export function requireSession(scope: FastifyInstance, services: Services): void {
  scope.decorateRequest('userId', '');
  scope.decorateRequest('deviceId', '');
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const { userId, deviceId } = await authenticateToken(services, 'session', token);
    request.userId = userId;
    request.deviceId = deviceId;
  });
}
