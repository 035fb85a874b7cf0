import type { Id } from '@fob/domain';
import type { Office } from '@fob/office';
import { PASSWORD_CHARS } from '@fob/protocol';
import { hash, verify } from '@node-rs/argon2';
import { type Account, accountByEmail, emailKey, type UserKey } from './accounts';
import { endSignIns } from './sessions';
import { type SignInDb, signInDb } from './tables';
import { forgiveTries } from './throttle';

/** OWASP's setting for Argon2id, which is the library's default variant. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const FIRST_GUESSES = /^(password1?|12345678(90?)?|87654321|qwertyui(op)?|(.)\4+)$/;

export type PasswordFault = 'password_length' | 'password_guessable';

export function passwordFault(password: string, email: string): PasswordFault | undefined {
  const { length } = [...password];
  if (length < PASSWORD_CHARS.min || length > PASSWORD_CHARS.max) return 'password_length';
  const guessable =
    FIRST_GUESSES.test(password.toLowerCase()) || emailKey(password) === emailKey(email);
  return guessable ? 'password_guessable' : undefined;
}

/** Keyboards differ in how they compose the same letters. */
function typedAlike(password: string): string {
  return password.normalize('NFKC');
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** Hashing shares four threads with compression, so a flood of sign-ins may take only one of them. */
function inLine<T>(hashing: () => Promise<T>): Promise<T> {
  const result = lastInLine.then(hashing);
  lastInLine = result.catch(() => undefined);
  return result;
}

export function hashPassword(password: string): Promise<string> {
  return inLine(() => hash(typedAlike(password), ARGON2));
}

/** Whoever knew the old password, or held a link to set one, is shut out. Tokens stay. */
export async function storePassword(
  db: SignInDb,
  { companyId, userId, user }: Account,
  passwordHash: string,
  keptSessionId?: Id,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('passwords')
      .values({ companyId, userId, hash: passwordHash })
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'userId']).doUpdateSet({ hash: passwordHash }),
      )
      .execute();
    await endSignIns(trx, { companyId, userId }, keptSessionId);
    await trx
      .deleteFrom('setupLinks')
      .where('companyId', '=', companyId)
      .where('userId', '=', userId)
      .execute();
  });
  await forgiveTries(db, user.email);
}

export async function passwordHashOf(db: SignInDb, user: UserKey): Promise<string | undefined> {
  const row = await db
    .selectFrom('passwords')
    .select('hash')
    .where('companyId', '=', user.companyId)
    .where('userId', '=', user.userId)
    .executeTakeFirst();
  return row?.hash;
}

/** The account that this email and password open, active or not. */
export async function accountOpenedBy(
  office: Office,
  email: string,
  password: string,
): Promise<Account | undefined> {
  const account = await accountByEmail(office, email);
  const passwordHash = account && (await passwordHashOf(signInDb(office), account));
  if (passwordHash) {
    return (await inLine(() => verify(passwordHash, typedAlike(password)))) ? account : undefined;
  }
  // An unknown email must take as long as a known one.
  await hashPassword(password);
  return undefined;
}
