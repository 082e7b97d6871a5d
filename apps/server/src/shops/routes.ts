import {
  createIntegerSchema,
  createPermissions,
  createTextSchema,
  LIMITS,
  makeOptional,
  parseWithSchema,
  permissionsSchema,
  shopNameSchema,
} from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { getClientAddress } from '../auth/rate-limits.ts';
import type { Services } from '../services.ts';
import { createNextShop } from './create-shop.ts';
import { createInvite, joinShop } from './invites.ts';
import { authorizeMember, getAuthor } from './membership.ts';
import { allocateTillNumber, reserveTillNumber } from './tills.ts';

const shopSchema = v.object({
  name: shopNameSchema,
  utcOffsetMinutes: makeOptional(createIntegerSchema(-12 * 60, 14 * 60)),
});
const inviteSchema = makeOptional(v.object({ perms: makeOptional(permissionsSchema) }));
const joinSchema = v.object({
  code: createTextSchema(LIMITS.codeLength),
  name: makeOptional(createTextSchema(LIMITS.nameLength)),
});
const tillSchema = v.object({ tillNumber: createIntegerSchema(1, 1_000_000) });

export function registerShopRoutes(app: FastifyInstance, services: Services): void {
  const { shopStore, database, getTime } = services;

  app.get('/shops', async (request) => ({ shops: await shopStore.listShops(request.userId) }));

  app.post('/shops', (request) => {
    const { name, utcOffsetMinutes } = parseWithSchema(shopSchema, request.body);
    return createNextShop(services, {
      name: name.trim(),
      utcOffsetMinutes,
      ownerId: request.userId,
      createdAt: getTime(),
    });
  });

  app.post('/shops/join', (request) => {
    const { code, name = '' } = parseWithSchema(joinSchema, request.body);
    return joinShop(services, {
      userId: request.userId,
      address: getClientAddress(request),
      code,
      name: name.trim(),
    });
  });

  app.post('/shops/:shopId/invites', async (request) => {
    const author = getAuthor(request);
    await authorizeMember(shopStore, author, 'owner');
    return createInvite(
      services,
      author,
      createPermissions(parseWithSchema(inviteSchema, request.body)?.perms),
    );
  });

  app.post('/shops/:shopId/tills', async (request) => {
    const author = getAuthor(request);
    await authorizeMember(shopStore, author, 'member');
    return { tillNumber: await allocateTillNumber(database, author.shopId) };
  });

  app.post('/shops/:shopId/tills/reserve', async (request) => {
    const author = getAuthor(request);
    await authorizeMember(shopStore, author, 'member');
    const { tillNumber } = parseWithSchema(tillSchema, request.body);
    await reserveTillNumber(database, author.shopId, tillNumber);
    return { tillNumber };
  });
}
