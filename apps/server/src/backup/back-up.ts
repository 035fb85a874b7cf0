import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import type { Settings } from '../settings';
import { requireDatabase } from '../storage/existing';
import { sqlitePath, withStorage } from '../storage/open';
import { copySqlite, moveIntoPlace, withScratch } from './files';
import { copyOutOfPostgres } from './postgres-copy';

async function dumpPostgres(settings: Settings, scratch: Settings): Promise<void> {
  // Opening it makes the schema.
  await withStorage(scratch, () => Promise.resolve());
  const file = new Database(sqlitePath(scratch));
  try {
    // A backup is one file, with no log beside it. It is flushed once, when it is whole.
    file.pragma('journal_mode = DELETE');
    file.pragma('synchronous = OFF');
    await withStorage(settings, ({ office }) => copyOutOfPostgres(office, file));
  } finally {
    file.close();
  }
}

/** Writes everything, keys and tokens included, to a SQLite file, whichever engine holds it. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  requireDatabase(settings);
  await withScratch(settings, dirname(file), async (scratch) => {
    if (settings.databaseUrl) await dumpPostgres(settings, scratch);
    else copySqlite(sqlitePath(settings), sqlitePath(scratch));
    moveIntoPlace(sqlitePath(scratch), file);
  });
}
