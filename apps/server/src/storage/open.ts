import { randomBytes } from 'node:crypto';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { NewerDatabaseError, type Office, type OfficeDatabase, openOffice } from '@fob/office';
import { compiledCommandCheck, openPostgres, openSqlite } from '@fob/office/node';
import { describeError } from '../http/logging';
import type { Settings } from '../settings';
import { migrateSignIn } from '../sign-in/tables';
import { UsageError } from '../usage-error';

export interface Storage {
  office: Office;
  db: Office['db'];
}

export function sqlitePath({ dataDir }: Settings): string {
  return join(dataDir, 'office.sqlite');
}

function openDatabase(settings: Settings): OfficeDatabase {
  const { databaseUrl, databasePoolSize, dataDir } = settings;
  if (databaseUrl) return openPostgres(databaseUrl, { maxConnections: databasePoolSize });
  // The file holds the signing keys. SQLite gives its log files the same permissions.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = sqlitePath(settings);
  // Closing a descriptor drops the process's locks on the file, so one that exists is left alone.
  if (!existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  return openSqlite(path);
}

function reportToStderr(error: unknown): void {
  const entry = { level: 50, time: Date.now(), err: describeError(error as Error) };
  process.stderr.write(`${JSON.stringify({ ...entry, msg: 'background work failed' })}\n`);
}

function cannotOpen(settings: Settings, error: unknown): UsageError {
  if (error instanceof NewerDatabaseError) return new UsageError(error.message);
  const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
  const place = settings.databaseUrl ? 'DATABASE_URL' : sqlitePath(settings);
  return new UsageError(`The database at ${place} cannot be opened: ${message || code}`);
}

/** Opens SQLite or PostgreSQL, as the settings say, and brings its schema up to date. */
export async function openStorage(settings: Settings): Promise<Storage> {
  let database: OfficeDatabase | undefined;
  try {
    database = openDatabase(settings);
    const office = await openOffice({
      ...database,
      now: () => Date.now(),
      randomBytes,
      checkCommand: compiledCommandCheck,
      onError: reportToStderr,
    });
    await migrateSignIn(office);
    return { office, db: office.db };
  } catch (error) {
    await database?.db.destroy();
    throw cannotOpen(settings, error);
  }
}

export async function withStorage<T>(
  settings: Settings,
  work: (storage: Storage) => Promise<T>,
): Promise<T> {
  const storage = await openStorage(settings);
  try {
    return await work(storage);
  } finally {
    await storage.office.close();
  }
}
