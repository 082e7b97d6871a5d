import * as v from 'valibot';
import type { Books } from '../books/books.ts';
import type { ChangeHandler } from '../changes/handler.ts';
import { idSchema, labelSchema, makeOptional } from '../changes/value-schemas.ts';
import { PERMISSIONS } from '../permissions.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';

type Member = Stored<'members'>;

export const permissionsSchema = v.object(
  v.entriesFromList(PERMISSIONS, makeOptional(v.boolean())),
);

const removeSchema = v.object({ userId: idSchema });
const saveSchema = v.object({
  ...removeSchema.entries,
  name: makeOptional(labelSchema),
  perms: makeOptional(permissionsSchema),
});

export const saveMemberHandler: ChangeHandler<v.InferOutput<typeof saveSchema>> = {
  schema: saveSchema,
  requirement: 'owner',
  planLoad: (plan, { data }) => plan.requestRecord('members', data.userId),
  apply({ books, createdAt }, data) {
    const member = data.perms
      ? getStaffMember(books, data.userId)
      : books.get('members', data.userId);
    // Each permission merges as a field of its own.
    const { name, fieldTimes, ...perms } = mergeFields(
      { ...member.perms, name: member.name, fieldTimes: member.fieldTimes },
      { ...data.perms, name: data.name },
      createdAt,
    );
    books.put('members', { ...member, name, perms, fieldTimes });
  },
};

export const removeMemberHandler: ChangeHandler<v.InferOutput<typeof removeSchema>> = {
  schema: removeSchema,
  requirement: 'owner',
  planLoad: (plan, { data }) => plan.requestRecord('members', data.userId),
  apply: ({ books }, { userId }) =>
    books.put('members', { ...getStaffMember(books, userId), status: 'removed' }),
};

export function createStaffMember(
  member: Pick<Member, 'userId' | 'name' | 'perms' | 'joinedAt'>,
): Member {
  return { ...member, id: member.userId, role: 'staff', status: 'active', fieldTimes: {} };
}

function getStaffMember(books: Books, userId: string): Member {
  const member = books.get('members', userId);
  if (member.role === 'owner') {
    throw new RefusalError(
      'owner_immutable',
      `userId=${userId} is the owner, who keeps full access`,
    );
  }
  return member;
}
