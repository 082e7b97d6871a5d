// A device holds one pair of tokens. Refreshing issues another pair, and the first use of a pair
// revokes the device's other pairs. So a refresh whose response is lost signs no one out.

import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@books/ledger';
import type { Session } from '@books/ledger';
import type { Database } from '../database/tables.ts';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { generateToken, hashSecret } from './secrets.ts';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;
/** Longer than a shop's off season. */
export const REFRESH_LIFETIME_MS = 365 * DAY_MS;
const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;
/** Bounds the rows that repeated refreshes with one token can create. */
const MAX_UNUSED_PAIRS = 20;

type TokenKind = 'session' | 'refresh';

export interface SignedInDevice {
  userId: string;
  deviceId: string;
}

export async function createSession(
  services: Services,
  userId: string,
  deviceName: string,
): Promise<Session> {
  const deviceId = randomUUID();
  const now = services.getTime();
  await services.database
    .insertInto('devices')
    .values({ id: deviceId, userId, name: deviceName, createdAt: now, lastSeenAt: now })
    .execute();
  return issueTokenPair(services, { userId, deviceId });
}

export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const device = await authenticateToken(services, 'refresh', refreshToken);
  await deleteOldestUnusedPairs(services.database, device.deviceId);
  return issueTokenPair(services, device);
}

export async function authenticateToken(
  services: Services,
  kind: TokenKind,
  token: string,
): Promise<SignedInDevice> {
  const pair = await findTokenPair(services, kind, token);
  if (!pair) throw new HttpError(401, 'unauthorized', `the ${kind} token is invalid or expired`);
  const isLastSeenStale = services.getTime() - pair.lastSeenAt > LAST_SEEN_PRECISION_MS;
  if (!pair.isUsed) await activateTokenPair(services, pair.deviceId, pair.sessionHash);
  else if (isLastSeenStale)
    await updateLastSeen(services.database, pair.deviceId, services.getTime());
  return pair;
}

async function findTokenPair({ pool, config, getTime }: Services, kind: TokenKind, token: string) {
  const { rows } = await pool.query<
    SignedInDevice & { sessionHash: string; isUsed: boolean; lastSeenAt: number }
  >({
    name: `find_${kind}_token`,
    text: `select session_hash as "sessionHash", devices.user_id as "userId", device_id as "deviceId",
        is_used as "isUsed", last_seen_at as "lastSeenAt"
      from token_pairs join devices on devices.id = device_id
      where ${kind}_hash = $1 and ${kind}_expires_at > $2`,
    values: [hashSecret(config, token), getTime()],
  });
  return rows[0];
}

async function issueTokenPair(
  { database, config, getTime }: Services,
  { userId, deviceId }: SignedInDevice,
): Promise<Session> {
  const session = {
    userId,
    sessionToken: generateToken(),
    refreshToken: generateToken(),
    expiresAt: getTime() + SESSION_LIFETIME_MS,
  };
  await database
    .insertInto('tokenPairs')
    .values({
      sessionHash: hashSecret(config, session.sessionToken),
      refreshHash: hashSecret(config, session.refreshToken),
      userId,
      deviceId,
      sessionExpiresAt: session.expiresAt,
      refreshExpiresAt: getTime() + REFRESH_LIFETIME_MS,
      isUsed: false,
    })
    .execute();
  return session;
}

async function activateTokenPair(
  { database, getTime }: Services,
  deviceId: string,
  sessionHash: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The device's row lock keeps two pairs that are first used at once from revoking each other.
    await updateLastSeen(transaction, deviceId, getTime());
    const { numUpdatedRows } = await transaction
      .updateTable('tokenPairs')
      .set({ isUsed: true })
      .where('sessionHash', '=', sessionHash)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await transaction
      .deleteFrom('tokenPairs')
      .where('deviceId', '=', deviceId)
      .where('sessionHash', '<>', sessionHash)
      .execute();
  });
}

/** Leaves room for one more pair within MAX_UNUSED_PAIRS. */
async function deleteOldestUnusedPairs(database: Database, deviceId: string): Promise<void> {
  const oldestPairs = database
    .selectFrom('tokenPairs')
    .select('sessionHash')
    .where('deviceId', '=', deviceId)
    .where('isUsed', '=', false)
    .orderBy('sessionExpiresAt', 'desc')
    .offset(MAX_UNUSED_PAIRS - 1);
  await database.deleteFrom('tokenPairs').where('sessionHash', 'in', oldestPairs).execute();
}

async function updateLastSeen(database: Database, deviceId: string, now: number): Promise<void> {
  await database
    .updateTable('devices')
    .set({ lastSeenAt: now })
    .where('id', '=', deviceId)
    .execute();
}
