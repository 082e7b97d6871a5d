import { getAccessLevel } from '@books/ledger';
import type { AccessLevel, RecordSet, Visible } from '@books/ledger';
import type { ReplicaWrite } from './replica-write.ts';

const KEY_PREFIX = 'restricted:';

/** Returns the key of a setting that is deleted once the member's access is no longer `level`. */
export function getRestrictedKey(level: AccessLevel, name: string): string {
  return `${KEY_PREFIX}${level}:${name}`;
}

/** If `recordSets` hold the author's membership, deletes the settings of every other access level. */
export async function deleteRevokedSettings(
  { database, batch, author }: ReplicaWrite,
  recordSets: RecordSet[],
): Promise<void> {
  const member = recordSets
    .flatMap(({ members = [] }) => members as Visible<'members'>[])
    .filter(({ id }) => id === author.userId)
    .at(-1);
  if (!member) return;
  const revokedSettings = await database.listBySql(
    'settings',
    'select * from settings where id glob ? and id not glob ?',
    [`${KEY_PREFIX}*`, getRestrictedKey(getAccessLevel(member), '*')],
  );
  for (const { id } of revokedSettings) batch.deleteRecord('settings', id);
}
