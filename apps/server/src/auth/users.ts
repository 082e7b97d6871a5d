import { randomUUID } from 'node:crypto';
import type { Services } from '../services.ts';
import { isEmailAddress } from './contact.ts';

export async function findOrCreateUser(
  { database, getTime }: Services,
  contact: string,
): Promise<string> {
  const column = isEmailAddress(contact) ? 'email' : 'phone';
  const user = await database
    .insertInto('users')
    .values({ id: randomUUID(), [column]: contact, createdAt: getTime() })
    // The update changes nothing. It makes RETURNING yield the existing row.
    .onConflict((conflict) => conflict.column(column).doUpdateSet({ [column]: contact }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
