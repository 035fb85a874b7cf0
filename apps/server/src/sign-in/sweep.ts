import type { SignInDb } from './tables';

/** Drops what has expired. Nothing depends on this but the size of the tables. */
export async function sweepSignIn(db: SignInDb): Promise<void> {
  for (const table of ['sessions', 'setupLinks'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', Date.now()).execute();
  }
}
