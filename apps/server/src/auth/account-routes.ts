import { parseWithSchema } from '@books/ledger';
import type { Account } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { consumeCode } from './codes.ts';
import { normalizeContact } from './contact.ts';
import { listDevices, signOutDevice } from './devices.ts';
import type { SignedInDevice } from './sessions.ts';
import { contactCodeSchema } from './sign-in-routes.ts';
import { getContacts, setContact } from './users.ts';

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  app.get('/me', (request) => getAccount(services, request));

  app.post('/me/contact', async (request) => {
    const body = parseWithSchema(contactCodeSchema, request.body);
    const contact = normalizeContact(body.contact);
    await consumeCode(services, contact, body.code);
    await setContact(services, request.userId, contact);
    return getAccount(services, request);
  });

  app.delete<{ Params: { deviceId: string } }>('/me/devices/:deviceId', async (request) => {
    const { params, userId } = request;
    const deviceId = params.deviceId === 'current' ? request.deviceId : params.deviceId;
    await signOutDevice(services, { userId, deviceId });
    return {};
  });
}

async function getAccount(services: Services, device: SignedInDevice): Promise<Account> {
  return {
    ...(await getContacts(services, device.userId)),
    devices: await listDevices(services, device),
  };
}
