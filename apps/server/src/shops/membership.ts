import { hasPermission, UUID_PATTERN } from '@books/ledger';
import type { Author, Requirement, Stored } from '@books/ledger';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors.ts';
import type { ShopSnapshot, ShopStore } from '../sync/shop-store.ts';

/** An unknown shop gets the same error, so that shop ids cannot be probed. */
export function createNotMemberError({ shopId }: Author): HttpError {
  return new HttpError(403, 'not_a_member', `the user is not an active member of shopId=${shopId}`);
}

/** Returns the signed-in user and the shop of a `/shops/:shopId/…` request. */
export function getAuthor(request: FastifyRequest): Author {
  const author = {
    shopId: (request.params as { shopId: string }).shopId.toLowerCase(),
    userId: request.userId,
  };
  if (!UUID_PATTERN.test(author.shopId)) throw createNotMemberError(author);
  return author;
}

export function assertActiveMember(
  snapshot: ShopSnapshot | undefined,
  author: Author,
): asserts snapshot is ShopSnapshot & { member: Stored<'members'> } {
  if (!snapshot?.member) throw createNotMemberError(author);
  // Only this code makes a device erase its copy. An unknown membership can be a restored backup.
  if (snapshot.member.status === 'removed') {
    throw new HttpError(403, 'member_removed', `the user was removed from shopId=${author.shopId}`);
  }
}

/** Returns the author's membership, or throws a 403 unless it is active and meets `requirement`. */
export function authorizeMember(
  shopStore: ShopStore,
  author: Author,
  requirement: Requirement,
): Promise<Stored<'members'>> {
  return shopStore.readSnapshot(author.shopId, author.userId, async (snapshot) => {
    assertActiveMember(snapshot, author);
    if (!hasPermission(snapshot.member, requirement)) {
      throw new HttpError(
        403,
        'permission_denied',
        `this request requires permission=${requirement}`,
      );
    }
    return snapshot.member;
  });
}
