import type { Id } from '@fob/domain';
import { secureStorage } from '../../platform/secure-storage';
import type { Identity } from './sign-in-calls';

/** Why a signed-in phone shows only the sign-in screen. Its queue is kept meanwhile. */
export type Lock = 'expired' | 'signedOut' | 'inactive';

export interface OfficeAccount extends Identity {
  kind: 'office';
  server: string;
  /** What the server last said, kept so that going offline does not lift it. */
  lock?: Exclude<Lock, 'expired'>;
}

export interface SampleAccount {
  kind: 'sample';
  userId: Id;
}

/** Whose data is on the phone. */
export type Account = OfficeAccount | SampleAccount;

const KEY = 'account';

export async function loadAccount(): Promise<Account | null> {
  const stored = await secureStorage.get(KEY);
  return stored ? (JSON.parse(stored) as Account) : null;
}

export function saveAccount(account: Account): Promise<void> {
  return secureStorage.set(KEY, JSON.stringify(account));
}

export function forgetAccount(): Promise<void> {
  return secureStorage.remove(KEY);
}
