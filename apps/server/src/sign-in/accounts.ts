import { caselessKey, type Id, type User } from '@fob/domain';
import { findUser, findUserByEmail, type Office } from '@fob/office';

export interface UserKey {
  companyId: Id;
  userId: Id;
}

export interface Account extends UserKey {
  user: User;
}

/** An email as it is compared. Keyboards add spaces, and right-to-left pages add direction marks. */
export function emailKey(typed: string): string {
  return caselessKey(typed.replace(/[\s\p{C}]/gu, ''));
}

export async function accountByEmail(office: Office, email: string): Promise<Account | undefined> {
  const found = await findUserByEmail(office, emailKey(email));
  return found && { ...found, userId: found.user.id };
}

export async function findAccount(office: Office, key: UserKey): Promise<Account | undefined> {
  const found = await findUser(office, key.companyId, key.userId);
  return found && { ...found, userId: found.user.id };
}
