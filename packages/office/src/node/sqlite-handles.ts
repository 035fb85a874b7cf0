import Database from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';

const CACHED_STATEMENTS = 500;
const SNAPSHOT_HANDLES = 8;
const LOCK_RETRY_MS = 10;
const LOCK_TIMEOUT_MS = 120_000;
const TIME_SLICE_MS = 25;
const WRITER_CACHE_KIB = 32 * 1024;
/** 32 MB. At SQLite's 4 MB nearly every batch of orders would be written to disk twice. */
const CHECKPOINT_PAGES = 8000;
const WAL_LIMIT_BYTES = 64 * 1024 * 1024;

/** One connection, with its prepared statements. */
export class Handle {
  private readonly statements = new Map<string, Database.Statement>();

  constructor(readonly database: Database.Database) {}

  prepare(text: string): Database.Statement {
    let statement = this.statements.get(text);
    if (!statement) {
      if (this.statements.size >= CACHED_STATEMENTS) this.statements.clear();
      this.statements.set(text, (statement = this.database.prepare(text)));
    }
    return statement;
  }

  execute<R>({ sql, parameters }: Pick<CompiledQuery, 'sql' | 'parameters'>): QueryResult<R> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as R[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** Lends handles, first come first served, opening at most `limit` of them. */
export class HandlePool {
  private readonly opened: Handle[] = [];
  private readonly free: Handle[] = [];
  private readonly waiting: ((handle: Handle) => void)[] = [];

  constructor(
    private readonly open: () => Handle,
    private readonly limit: number,
  ) {}

  async borrow(): Promise<Handle> {
    const free = this.free.pop();
    if (free) return free;
    if (this.opened.length >= this.limit) return new Promise((lend) => this.waiting.push(lend));
    const handle = this.open();
    this.opened.push(handle);
    return handle;
  }

  giveBack(handle: Handle): void {
    const lend = this.waiting.shift();
    if (lend) lend(handle);
    else this.free.push(handle);
  }

  close(): void {
    for (const { database } of this.opened) database.close();
  }
}

/** Queries here finish at once, so a long run of them would otherwise keep every request waiting. */
export class TimeSlice {
  private startedAt?: number;

  isOver(): boolean {
    if (this.startedAt !== undefined) return performance.now() - this.startedAt > TIME_SLICE_MS;
    this.startedAt = performance.now();
    setImmediate(() => (this.startedAt = undefined));
    return false;
  }
}

export interface Handles {
  writer: HandlePool;
  snapshots: HandlePool;
  /** Serves selects outside a transaction. They finish at once, so it is never lent. */
  reader?: Handle;
  timeSlice?: TimeSlice;
  close(): void;
}

export function oneHandle(database: Database.Database): Handles {
  const writer = new HandlePool(() => new Handle(database), 1);
  return { writer, snapshots: writer, close: () => database.close() };
}

export function handlesOnFile(path: string): Handles {
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`cache_size = -${WRITER_CACHE_KIB}`);
  // A statement of many rows keeps an undo log, which would otherwise go to a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  database.pragma(`journal_size_limit = ${WAL_LIMIT_BYTES}`);
  // SQLite's own waiting would stop the event loop. See `whenUnlocked`.
  database.pragma('busy_timeout = 0');
  const openReader = (): Handle => new Handle(new Database(path, { readonly: true }));
  const snapshots = new HandlePool(openReader, SNAPSHOT_HANDLES);
  const reader = openReader();
  return {
    writer: new HandlePool(() => new Handle(database), 1),
    snapshots,
    reader,
    timeSlice: new TimeSlice(),
    close(): void {
      snapshots.close();
      reader.database.close();
      // The last connection to close folds the log into the file, which a read-only one cannot.
      database.close();
    },
  };
}

/** Retries while another process, such as an import, holds the write lock. */
export async function whenUnlocked<T>(write: () => T): Promise<T> {
  for (let waitedMs = 0; ; waitedMs += LOCK_RETRY_MS) {
    try {
      return write();
    } catch (error) {
      const busy = error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || waitedMs >= LOCK_TIMEOUT_MS) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, LOCK_RETRY_MS));
  }
}
