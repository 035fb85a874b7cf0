import type { DB } from '@op-engineering/op-sqlite';
import type { Dialect } from 'kysely';
import { opSqliteDialect } from './sqlite-dialect';

/** The phone's own data, and the office that "Try with sample data" runs beside it. */
export type DatabaseName = 'phone' | 'sample-office';

export interface DatabaseFile {
  dialect: Dialect;
  /** It had no tables when it was opened. */
  isNew: boolean;
  close(): Promise<void>;
}

/** Another tab of the browser has the databases open. */
export class DatabaseInUse extends Error {
  constructor(
    /** Settles when that tab has gone. */
    readonly released: Promise<void>,
  ) {
    super('The database is open in another tab');
    this.name = 'DatabaseInUse';
  }
}

/** Neither build of op-sqlite sets these. A booked order must survive a flat battery. */
const PRAGMAS = ['synchronous = full', 'foreign_keys = on'];

/** Readies a connection, or closes it and rejects: a wrong key or a damaged file is found here. */
export async function databaseFileOn(
  sqlite: DB,
  morePragmas: string[] = [],
): Promise<DatabaseFile> {
  try {
    const { rows } = await sqlite.execute('select 1 from sqlite_schema limit 1');
    for (const pragma of [...morePragmas, ...PRAGMAS]) await sqlite.execute(`pragma ${pragma}`);
    return { dialect: opSqliteDialect(sqlite), isNew: rows.length === 0, close: sqlite.closeAsync };
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}
