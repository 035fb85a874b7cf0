import type { DB, Scalar } from '@op-engineering/op-sqlite';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

type Sqlite = Pick<DB, 'execute'>;

class Connection implements DatabaseConnection {
  constructor(private readonly sqlite: Sqlite) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    // The web build refuses an empty list for a statement that has no parameters.
    const values = parameters.length > 0 ? (parameters as Scalar[]) : undefined;
    const { rows, rowsAffected } = await this.sqlite.execute(sql, values);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowsAffected) };
  }

  streamQuery(): never {
    throw new Error('op-sqlite cannot stream rows');
  }
}

/**
 * op-sqlite has one connection, and a statement sent during someone else's transaction would join
 * it. So callers take turns, in the order in which they asked.
 */
class OneConnectionDriver implements Driver {
  private readonly connection: Connection;
  private readonly waiting: (() => void)[] = [];
  private taken = false;

  // These only compile and send a statement, which is the same for every SQLite.
  beginTransaction = SqliteDriver.prototype.beginTransaction;
  commitTransaction = SqliteDriver.prototype.commitTransaction;
  savepoint = SqliteDriver.prototype.savepoint;
  rollbackToSavepoint = SqliteDriver.prototype.rollbackToSavepoint;
  releaseSavepoint = SqliteDriver.prototype.releaseSavepoint;

  constructor(sqlite: Sqlite) {
    this.connection = new Connection(sqlite);
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    if (this.taken) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.taken = true;
    return this.connection;
  }

  async releaseConnection(): Promise<void> {
    const next = this.waiting.shift();
    if (next) next();
    else this.taken = false;
  }

  async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    try {
      await connection.executeQuery(CompiledQuery.raw('rollback'));
    } catch (error) {
      // On a full disk SQLite has already rolled back, and the first error is the one to report.
      if (!String(error).includes('no transaction is active')) throw error;
    }
  }

  /** Waits for whoever is writing, and leaves closing the file to the one who opened it. */
  async destroy(): Promise<void> {
    await this.acquireConnection();
    await this.releaseConnection();
  }
}

/** Kysely on an open op-sqlite database, native or web. */
export function opSqliteDialect(sqlite: Sqlite): Dialect {
  const driver = new OneConnectionDriver(sqlite);
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
