import { caselessKey, type Id, type User } from '@fob/domain';
import { fromStored } from '@fob/protocol';
import type { Office } from '../office';
import type { Books } from './books';

export interface Account {
  companyId: Id;
  user: User;
}

export class EmailTakenError extends Error {
  constructor(readonly email: string) {
    super(`Another account already signs in as ${email}.`);
    this.name = 'EmailTakenError';
  }
}

/** Reserves the address for this user and frees his former one, unless someone else has it. */
export async function claimEmail(books: Books, userId: Id, address: string): Promise<boolean> {
  const { db, companyId } = books;
  const email = caselessKey(address);
  await db
    .insertInto('directory')
    .values({ email, companyId, userId })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const owner = await db
    .selectFrom('directory')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  if (owner.companyId !== companyId || owner.userId !== userId) return false;
  await releaseEmails(books, userId, email);
  return true;
}

export async function releaseEmails(books: Books, userId: Id, except = ''): Promise<void> {
  await books.db
    .deleteFrom('directory')
    .where('companyId', '=', books.companyId)
    .where('userId', '=', userId)
    .where('email', '<>', except)
    .execute();
}

export async function findUser(
  office: Office,
  companyId: Id,
  id: Id,
): Promise<Account | undefined> {
  const row = await office.db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { companyId, user: fromStored('users', row) };
}

export async function findUserByEmail(office: Office, email: string): Promise<Account | undefined> {
  // PostgreSQL refuses even to compare text that holds a NUL.
  if (email.includes('\0')) return undefined;
  const entry = await office.db
    .selectFrom('directory')
    .selectAll()
    .where('email', '=', caselessKey(email.trim()))
    .executeTakeFirst();
  return entry && findUser(office, entry.companyId, entry.userId);
}
