import type { Db } from '@fob/office';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';

/** Any number will do, as long as servers and `restore` use the same advisory lock. */
const IN_USE_LOCK = 0x66_6f_62;
const RETAKE_MS = 1000;

/**
 * Shows `restore` that a server is running, until the returned function is called or the process
 * dies. SQLite shows that by itself, but an idle server has no connection to PostgreSQL.
 */
export async function markInUse({ databaseUrl }: Settings): Promise<() => Promise<void>> {
  if (!databaseUrl) return () => Promise.resolve();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let released = false;

  async function take(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    // The lock goes with its connection, as when PostgreSQL restarts.
    client
      .on('error', () => undefined)
      .once('end', () => {
        if (!released)
          retry = setTimeout(() => void take().catch(() => undefined), RETAKE_MS).unref();
      });
    await client.connect();
    await client.query('select pg_advisory_lock_shared($1)', [IN_USE_LOCK]);
  }

  await take();
  return async () => {
    released = true;
    clearTimeout(retry);
    await client?.end();
  };
}

/** False while a server runs. Otherwise none can start until this transaction ends. */
export async function claimPostgres(transaction: Db): Promise<boolean> {
  const claim = sql<{
    claimed: boolean;
  }>`select pg_try_advisory_xact_lock(${IN_USE_LOCK}) as claimed`;
  return (await claim.execute(transaction)).rows[0]?.claimed === true;
}

/** Every process that has a database open in WAL mode holds a shared lock on its file. */
export function isSqliteInUse(path: string): boolean {
  const database = new Database(path, { timeout: 0, fileMustExist: true });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('begin exclusive; commit');
    return false;
  } catch (error) {
    // A damaged file is the usual reason for a restore, and no reason to refuse one.
    return error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    database.close();
  }
}
