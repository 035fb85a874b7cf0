import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { listCompanyIds } from '@fob/office';
import Database from 'better-sqlite3';
import type { Settings } from '../settings';
import { sqlitePath, withStorage } from '../storage/open';
import { UsageError } from '../usage-error';
import { backUp } from './back-up';
import { copySqlite, moveIntoPlace, withScratch } from './files';
import { claimPostgres, isSqliteInUse } from './in-use';
import { copyIntoPostgres } from './postgres-copy';

function inUse(): UsageError {
  return new UsageError(
    'The database is in use. Stop every running server first. Nothing was changed.',
  );
}

/** Where the data that a restore replaces is kept. No clean-up ever removes these files. */
function keepingPlace({ dataDir }: Settings): string {
  return join(dataDir, `before-restore-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`);
}

function faultOf(path: string): string | undefined {
  const copy = new Database(path, { readonly: true });
  try {
    const ours = copy.prepare(`select 1 from sqlite_schema where name = 'officeMigrations'`).get();
    const integrity = copy.pragma('integrity_check(1)', { simple: true });
    return !ours
      ? 'it holds none of this program’s tables'
      : integrity === 'ok'
        ? undefined
        : String(integrity);
  } finally {
    copy.close();
  }
}

/** Makes a checked copy of the backup, with this release's schema. The backup itself is only read. */
async function prepare(file: string, scratch: Settings): Promise<void> {
  if (!existsSync(file)) throw new UsageError(`There is no file ${file}.`);
  let fault: string | undefined;
  try {
    copySqlite(file, sqlitePath(scratch));
    fault = faultOf(sqlitePath(scratch));
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    fault = error.message;
  }
  if (fault)
    throw new UsageError(`${file} cannot be restored as a backup: ${fault}. Nothing was changed.`);
  await withStorage(scratch, () => Promise.resolve());
}

function replaceSqlite(settings: Settings, prepared: string): string | undefined {
  const path = sqlitePath(settings);
  if (existsSync(path) && isSqliteInUse(path)) throw inUse();
  // A log that stayed behind would be replayed into the restored file.
  const present = ['', '-wal', '-shm'].filter((suffix) => existsSync(path + suffix));
  const kept = keepingPlace(settings);
  for (const suffix of present) renameSync(path + suffix, kept + suffix);
  moveIntoPlace(prepared, path);
  return present.includes('') ? kept : undefined;
}

function replacePostgres(settings: Settings, prepared: string): Promise<string | undefined> {
  return withStorage(settings, ({ office }) =>
    office.db.transaction().execute(async (transaction) => {
      if (!(await claimPostgres(transaction))) throw inUse();
      const kept = (await listCompanyIds(office)).length > 0 ? keepingPlace(settings) : undefined;
      if (kept) await backUp(settings, kept);
      const file = new Database(prepared);
      await copyIntoPostgres(file, transaction).finally(() => file.close());
      return kept;
    }),
  );
}

/** Replaces all data by a backup from either engine. Resolves to the file that keeps the old data. */
export function restore(settings: Settings, file: string): Promise<string | undefined> {
  return withScratch(settings, settings.dataDir, async (scratch) => {
    await prepare(file, scratch);
    return (settings.databaseUrl ? replacePostgres : replaceSqlite)(settings, sqlitePath(scratch));
  });
}
