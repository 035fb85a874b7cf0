import Database from 'better-sqlite3';
import { type Dialect, SqliteDialect, type SqliteStatement } from 'kysely';

/** Opens a file as a phone does, in WAL mode. */
export function openSqliteFile(path: string): Database.Database {
  const database = new Database(path);
  database.pragma('journal_mode = wal');
  return database;
}

/**
 * The device's database in Node, with each statement prepared once. `beforeStatement` may throw,
 * to stand for a crash or a full disk.
 */
export function sqliteDialect(
  database: Database.Database = new Database(':memory:'),
  beforeStatement?: (sql: string) => void,
): Dialect {
  const statements = new Map<string, SqliteStatement>();
  return new SqliteDialect({
    database: {
      close: () => database.close(),
      prepare(sql) {
        beforeStatement?.(sql);
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        return statement;
      },
    },
  });
}
