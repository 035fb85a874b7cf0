import type { EpochMs } from '@fob/domain';
import type { UserKey } from './accounts';
import { digest, randomText } from './secrets';
import type { SignInDb, SignInTables } from './tables';

const LINK_LIFE_MS = 7 * 24 * 3_600_000;

export type SetupLink = SignInTables['setupLinks'];

/** A one-time link that sets a user's password or, without a user, creates the first company. */
export async function createSetupLink(
  db: SignInDb,
  publicUrl: string,
  user?: UserKey,
): Promise<{ url: string; expiresAt: EpochMs }> {
  const token = randomText(24);
  const expiresAt = Date.now() + LINK_LIFE_MS;
  const { companyId = null, userId = null } = user ?? {};
  if (user) {
    await db
      .deleteFrom('setupLinks')
      .where('companyId', '=', companyId)
      .where('userId', '=', userId)
      .execute();
  }
  await db
    .insertInto('setupLinks')
    .values({ tokenHash: digest(token), companyId, userId, expiresAt })
    .execute();
  return { url: `${publicUrl}/setup/${token}`, expiresAt };
}

export async function hasCompany(db: SignInDb): Promise<boolean> {
  const company = await db.selectFrom('company').select('id').limit(1).executeTakeFirst();
  return company !== undefined;
}

/** Looking does not use a link up, since messengers fetch links to show a preview. */
export async function findSetupLink(db: SignInDb, token: string): Promise<SetupLink | undefined> {
  const link = await db
    .selectFrom('setupLinks')
    .selectAll()
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
  return link?.userId === null && (await hasCompany(db)) ? undefined : link;
}

/**
 * Does the link's work for the first who asks, and returns false to anyone later. Each start prints
 * a first-run link, so these are used up together. A link whose work fails can be used again.
 */
export async function useSetupLink(
  db: SignInDb,
  link: SetupLink,
  work: () => Promise<void>,
): Promise<boolean> {
  const used = await db
    .deleteFrom('setupLinks')
    .where((eb) =>
      link.userId === null ? eb('userId', 'is', null) : eb('tokenHash', '=', link.tokenHash),
    )
    .returning('tokenHash')
    .execute();
  if (!used.some(({ tokenHash }) => tokenHash === link.tokenHash)) return false;
  try {
    await work();
  } catch (error) {
    await db.insertInto('setupLinks').values(link).execute();
    throw error;
  }
  return true;
}
