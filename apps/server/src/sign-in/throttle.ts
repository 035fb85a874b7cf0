import { sql } from 'kysely';
import { emailKey } from './accounts';
import { digest } from './secrets';
import type { SignInDb } from './tables';

const FREE_TRIES = 10;
/** Each wrong try past the free ones adds this much to the wait. */
const WAIT_STEP_MS = 30_000;
const TRIES_KEPT_MS = 15 * 60_000;

/** Past this many wrong tries at one email, or from one address, each guesser gets a single one. */
const SUSPECT_TRIES = 100;

export interface Guesser {
  email: string;
  address: string;
  /** Set when this browser has signed in with this email before. */
  knownBrowserId?: string;
}

export function emailHash(email: string): string {
  return digest(emailKey(email));
}

/**
 * Tries are counted for each pair of an email and where it is tried from, never for the email or
 * the address alone. So a stranger makes only himself wait, and so does one fumbling colleague.
 */
function pairKey({ email, address, knownBrowserId }: Guesser): string {
  return digest(`pair ${knownBrowserId ?? address} ${emailKey(email)}`);
}

function tallyKeys({ email, address }: Guesser): string[] {
  return [digest(`address ${address}`), digest(`email ${emailKey(email)}`)];
}

/** Adds a try unless the key must still wait. One statement, so parallel guesses gain nothing. */
async function countTry(
  db: SignInDb,
  row: { key: string; emailHash: string },
  freeTries: number,
): Promise<boolean> {
  const now = Date.now();
  const counted = await db
    .insertInto('signInTries')
    .values({ ...row, tries: 1, lastAt: now })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({
          lastAt: now,
          tries: eb('signInTries.tries', '+', 1),
        }))
        .where((eb) =>
          eb.or([
            eb('signInTries.tries', '<', freeTries),
            sql<boolean>`${eb.ref('signInTries.lastAt')} + (${eb.ref('signInTries.tries')} - ${freeTries} + 1) * ${WAIT_STEP_MS} <= ${now}`,
          ]),
        ),
    )
    .returning('tries')
    .executeTakeFirst();
  return counted !== undefined;
}

async function freeTriesOf(db: SignInDb, guesser: Guesser): Promise<number> {
  if (guesser.knownBrowserId) return FREE_TRIES;
  const suspect = await db
    .selectFrom('signInTries')
    .select('key')
    .where('key', 'in', tallyKeys(guesser))
    .where('tries', '>=', SUSPECT_TRIES)
    .executeTakeFirst();
  return suspect ? 1 : FREE_TRIES;
}

/** Takes a try before the password is looked at. Returns the wait, or 0 when it may go ahead. */
export async function takeTry(db: SignInDb, guesser: Guesser): Promise<number> {
  await db
    .deleteFrom('signInTries')
    .where('lastAt', '<=', Date.now() - TRIES_KEPT_MS)
    .execute();
  const key = pairKey(guesser);
  const freeTries = await freeTriesOf(db, guesser);
  if (await countTry(db, { key, emailHash: emailHash(guesser.email) }, freeTries)) return 0;
  const row = await db
    .selectFrom('signInTries')
    .select(['tries', 'lastAt'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) return takeTry(db, guesser);
  const waitMs = Math.min((row.tries - freeTries + 1) * WAIT_STEP_MS, TRIES_KEPT_MS);
  return Math.max(row.lastAt + waitMs - Date.now(), 1);
}

export async function noteWrongTry(db: SignInDb, guesser: Guesser): Promise<void> {
  for (const key of tallyKeys(guesser))
    await countTry(db, { key, emailHash: '' }, Number.MAX_SAFE_INTEGER);
}

export async function noteRightTry(db: SignInDb, guesser: Guesser): Promise<void> {
  await db.deleteFrom('signInTries').where('key', '=', pairKey(guesser)).execute();
}

export async function forgiveTries(db: SignInDb, email: string): Promise<void> {
  await db.deleteFrom('signInTries').where('emailHash', '=', emailHash(email)).execute();
}
