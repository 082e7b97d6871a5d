import { randomInt } from 'node:crypto';
import { createStaffMember, HOUR_MS, loadBooks } from '@books/ledger';
import type { Author, Permissions, ShopSummary } from '@books/ledger';
import { hashSecret } from '../auth/secrets.ts';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { createCommit } from '../sync/commit.ts';

const INVITE_LIFETIME_MS = 72 * HOUR_MS;
const CODE_LENGTH = 6;
/** Leaves out 0, O, 1, I and L, which are misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export async function createInvite(
  services: Services,
  author: Author,
  perms: Permissions,
): Promise<{ code: string; expiresAt: number }> {
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const expiresAt = services.getTime() + INVITE_LIFETIME_MS;
  const inserted = await services.database
    .insertInto('invites')
    .values({
      codeHash: hashSecret(services.config, code),
      shopId: author.shopId,
      perms,
      createdBy: author.userId,
      expiresAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('expiresAt')
    .executeTakeFirst();
  return inserted ? { code, expiresAt } : createInvite(services, author, perms);
}

interface JoinRequest {
  userId: string;
  address: string;
  code: string;
  /** The new member's name. */
  name: string;
}

export async function joinShop(services: Services, request: JoinRequest): Promise<ShopSummary> {
  const { codeHash, shopId, perms } = await claimInvite(services, request);
  try {
    return await addMember(services, { shopId, userId: request.userId }, request.name, perms);
  } catch (error) {
    // After any error but a refusal the commit may have succeeded, so the invite stays used.
    if (error instanceof HttpError) await releaseInvite(services, codeHash);
    throw error;
  }
}

async function claimInvite(
  { database, config, rateLimiter, getTime }: Services,
  { userId, address, code }: JoinRequest,
) {
  // Every attempt counts until it proves right, so simultaneous guesses cannot exceed the limits.
  const guessLimits = { inviteGuessesPerAddress: address, inviteGuessesPerUser: userId };
  await rateLimiter.consumeQuota(guessLimits);

  const normalizedCode = code.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  // Claiming the invite in one statement lets only one of several simultaneous users have it.
  const invite = await database
    .updateTable('invites')
    .set({ usedBy: userId })
    .where('codeHash', '=', hashSecret(config, normalizedCode))
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', getTime())
    .returning(['codeHash', 'shopId', 'perms'])
    .executeTakeFirst();
  if (!invite) throw new HttpError(400, 'invite_invalid', 'Invite code invalid or expired');
  await rateLimiter.refundQuota(guessLimits);
  return invite;
}

async function releaseInvite({ database }: Services, codeHash: string): Promise<void> {
  await database
    .updateTable('invites')
    .set({ usedBy: null })
    .where('codeHash', '=', codeHash)
    .execute();
}

function addMember(
  { shopStore, getTime }: Services,
  author: Author,
  name: string,
  perms: Permissions,
): Promise<ShopSummary> {
  const { shopId, userId } = author;
  return shopStore.runTransaction(shopId, async (transaction) => {
    const head = await transaction.lockShop();
    if (!head) throw new Error(`an invite refers to unknown shopId=${shopId}`);
    const books = await loadBooks(transaction.readRecords, author, []);
    if (books.find('members', userId)?.status === 'active') {
      throw new HttpError(
        409,
        'already_member',
        `the user is already a member of shopId=${shopId}`,
      );
    }
    const members = [createStaffMember({ userId, name, perms, joinedAt: getTime() })];
    await transaction.writeCommit(createCommit(head, { members }, [], getTime()));
    return { id: shopId, name: books.getShop().name, role: 'staff' };
  });
}
