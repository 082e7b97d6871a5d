import { DatabaseError } from 'pg';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { getContactKind } from './contact.ts';
import { deriveUuid } from './secrets.ts';

const UNIQUE_VIOLATION = '23505';

/**
 * A new user's id is derived from the contact. An account that a restored backup lacks therefore
 * gets its old id again, and its devices find their data, which they store by user id.
 * `generation` counts the earlier users who registered with this contact and then changed it.
 */
export async function findOrCreateUser(
  services: Services,
  contact: string,
  generation = 0,
): Promise<string> {
  const { database, config, getTime } = services;
  const column = getContactKind(contact);
  const id = deriveUuid(config, `user ${generation} ${contact}`);
  await database
    .insertInto('users')
    .values({ id, [column]: contact, createdAt: getTime() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(column, '=', contact)
    .executeTakeFirst();
  return user?.id ?? findOrCreateUser(services, contact, generation + 1);
}

export async function getContacts(
  { database }: Services,
  userId: string,
): Promise<{ phone?: string; email?: string }> {
  const { phone, email } = await database
    .selectFrom('users')
    .select(['phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { phone: phone ?? undefined, email: email ?? undefined };
}

/** Adds or replaces the user's contact of the same kind. The caller has verified `contact`. */
export async function setContact(
  { database }: Services,
  userId: string,
  contact: string,
): Promise<void> {
  try {
    await database
      .updateTable('users')
      .set(getContactKind(contact), contact)
      .where('id', '=', userId)
      .execute();
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION)
      throw new HttpError(409, 'contact_taken', 'contact belongs to another account');
    throw error;
  }
}
