import type { Commit, ShopSnapshot } from './shop-store.ts';

/**
 * Presents `commit` as the snapshot that follows `previous`, for a pull that has caught up with
 * `previous`. Returns undefined if another commit lies between them, or a membership has changed.
 */
export function createCommitSnapshot(
  previous: Pick<ShopSnapshot, 'head' | 'member'>,
  commit: Commit,
): ShopSnapshot | undefined {
  const { head, previousToken, time: updatedAt, records, changes } = commit;
  const hasMemberWrites = records.some(({ collection }) => collection === 'members');
  if (previousToken !== previous.head.token || hasMemberWrites) return undefined;
  return {
    head,
    member: previous.member,
    hasCommit: async ({ token }) => token === previousToken,
    listChangeIds: async (userId) =>
      changes.rows.filter((change) => change.userId === userId).map(({ id }) => id),
    readPage: async (_scope, _range, limit) =>
      records
        .flatMap(({ collection, baseVersion, rows }) =>
          rows.map((record, index) => ({
            collection,
            version: baseVersion + index + 1,
            updatedAt,
            record,
          })),
        )
        .slice(0, limit),
  };
}
