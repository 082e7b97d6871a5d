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

export async function joinShop(
  services: Services,
  userId: string,
  code: string,
  name: string,
): Promise<ShopSummary> {
  const codeHash = hashSecret(
    services.config,
    code.normalize('NFKC').replace(/\s/g, '').toUpperCase(),
  );
  const inviteUpdate = services.database.updateTable('invites').where('codeHash', '=', codeHash);
  // Claiming the invite in one statement lets only one of several simultaneous users have it.
  const invite = await inviteUpdate
    .set({ usedBy: userId })
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', services.getTime())
    .returning(['shopId', 'perms'])
    .executeTakeFirst();
  if (!invite) throw new HttpError(400, 'invite_invalid', 'Invite code invalid or expired');
  try {
    return await addMember(services, { shopId: invite.shopId, userId }, name, invite.perms);
  } catch (error) {
    await inviteUpdate.set({ usedBy: null }).execute();
    throw error;
  }
}

function addMember(
  { shopStore, getTime }: Services,
  author: Author,
  name: string,
  perms: Permissions,
): Promise<ShopSummary> {
  const { shopId, userId } = author;
  return shopStore.runTransaction(shopId, async (transaction) => {
    if (!transaction) throw new Error(`an invite refers to unknown shopId=${shopId}`);
    const books = await loadBooks(transaction.readRecords, author, []);
    if (books.find('members', userId)?.status === 'active') {
      throw new HttpError(
        409,
        'already_member',
        `the user is already a member of shopId=${shopId}`,
      );
    }
    const members = [createStaffMember({ userId, name, perms, joinedAt: getTime() })];
    await transaction.writeCommit(createCommit(transaction.head, { members }, [], getTime()));
    return { id: shopId, name: books.getShop().name, role: 'staff' };
  });
}
