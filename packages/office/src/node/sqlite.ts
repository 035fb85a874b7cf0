import type Database from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import type { OfficeDatabase } from '../office';
import {
  type Handle,
  type HandlePool,
  type Handles,
  handlesOnFile,
  oneHandle,
  whenUnlocked,
} from './sqlite-handles';

/**
 * What Kysely takes for a connection. It borrows a real one only for a transaction or a single
 * write, so any number of callers may wait for the writer while readers carry on.
 */
class Session implements DatabaseConnection {
  private transaction?: { handle: Handle; pool: HandlePool };

  constructor(private readonly handles: Handles) {}

  async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
    if (this.handles.timeSlice?.isOver()) await new Promise(setImmediate);
    if (this.transaction) {
      const { handle } = this.transaction;
      // A full disk ends the transaction by itself. What follows must not be committed alone.
      if (!handle.database.inTransaction) throw new Error('The transaction has been rolled back');
      return handle.execute(query);
    }
    const { reader, writer } = this.handles;
    if (reader && /^\s*(select|with)\b/i.test(query.sql) && reader.prepare(query.sql).readonly) {
      return reader.execute(query);
    }
    const handle = await writer.borrow();
    try {
      return await whenUnlocked(() => handle.execute<R>(query));
    } finally {
      writer.giveBack(handle);
    }
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would keep a connection from other callers');
  }

  async begin(readOnly: boolean): Promise<void> {
    const pool = readOnly ? this.handles.snapshots : this.handles.writer;
    const handle = await pool.borrow();
    this.transaction = { handle, pool };
    await whenUnlocked(() => handle.prepare(readOnly ? 'begin' : 'begin immediate').run());
  }

  commit(): void {
    this.transaction?.handle.prepare('commit').run();
    this.end();
  }

  /** Rolls back whatever is not committed. */
  end(): void {
    if (!this.transaction) return;
    const { handle, pool } = this.transaction;
    this.transaction = undefined;
    try {
      if (handle.database.inTransaction) handle.prepare('rollback').run();
    } finally {
      pool.giveBack(handle);
    }
  }
}

function driverOn(handles: Handles): Driver {
  return {
    init: async () => undefined,
    acquireConnection: async () => new Session(handles),
    beginTransaction: (session: Session, { accessMode }: TransactionSettings) =>
      session.begin(accessMode === 'read only'),
    commitTransaction: async (session: Session) => session.commit(),
    rollbackTransaction: async (session: Session) => session.end(),
    releaseConnection: async (session: Session) => session.end(),
    destroy: async () => handles.close(),
  };
}

/** SQLite does roll DDL back, although Kysely's adapter says otherwise. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Opens a file, with a writer and some readers; or runs on the one connection that it is given. */
export function openSqlite(source: string | Database.Database): OfficeDatabase {
  const handles = typeof source === 'string' ? handlesOnFile(source) : oneHandle(source);
  return {
    engine: 'sqlite',
    db: new Kysely({
      dialect: {
        createDriver: () => driverOn(handles),
        createAdapter: () => new TransactionalAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: (db) => new SqliteIntrospector(db),
      },
    }),
  };
}
