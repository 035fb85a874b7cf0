import type { SignInDb } from './tables';
import { TRIES_KEPT_MS } from './throttle';

/** Drops what has expired. Nothing depends on this but the size of the tables. */
export async function sweepSignIn(db: SignInDb): Promise<void> {
  const now = Date.now();
  for (const table of ['sessions', 'setupLinks', 'signInSteps'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
  await db
    .deleteFrom('signInTries')
    .where('lastAt', '<', now - TRIES_KEPT_MS)
    .execute();
}
