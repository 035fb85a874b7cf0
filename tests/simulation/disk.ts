import Database from 'better-sqlite3';

const UNLIMITED_PAGES = 2 ** 30;
const TRANSACTION_CONTROL = /^(begin|commit|rollback)/;

export class Crash extends Error {
  constructor() {
    super('The process has crashed');
  }
}

export interface DiskHooks {
  /** The process is dead, and its open transaction is gone. */
  onCrash(): void;
  onFull(): void;
  /** Statements that must seem to find nothing. */
  blindTo?: RegExp;
  /** Commits every statement by itself. */
  withoutTransactions?: boolean;
}

/** A real SQLite database, which outlives the processes that crash on it. */
export class Disk {
  private database: Database.Database;
  private readonly statements = new Map<string, Database.Statement>();
  private life = 0;
  private stepsToCrash = Infinity;

  constructor(
    image: Buffer,
    private readonly hooks: DiskHooks,
  ) {
    this.database = new Database(image);
  }

  /** Small pages, so that a disk that has no room for more is soon felt. */
  static blank(): Database.Database {
    const database = new Database(':memory:');
    database.pragma('page_size = 1024');
    return database;
  }

  /** The checks' own look at the data. It is no step of the process, and never fails. */
  rows<T>(sql: string, ...parameters: unknown[]): T[] {
    return this.prepared(sql).all(parameters) as T[];
  }

  exec(sql: string): void {
    this.database.exec(sql);
  }

  /** The connection of a new process. Those of earlier ones fail from here on. */
  connect(): Database.Database {
    const life = ++this.life;
    const inTransaction = (): boolean =>
      this.hooks.withoutTransactions || this.database.inTransaction;
    const connection = {
      get inTransaction() {
        return inTransaction();
      },
      close: () => undefined,
      prepare: (sql: string) => this.statementFor(life, sql),
    };
    return connection as unknown as Database.Database;
  }

  /** A step is the moment before a statement, or the one after it. */
  crashIn(steps: number): void {
    this.stepsToCrash = steps;
  }

  crash(): void {
    this.life += 1;
    this.stepsToCrash = Infinity;
    if (this.database.inTransaction) this.database.exec('rollback');
    this.hooks.onCrash();
  }

  setFull(full: boolean): void {
    // SQLite takes any limit below the present size as the present size.
    this.database.pragma(`max_page_count = ${full ? 1 : UNLIMITED_PAGES}`);
  }

  heal(): void {
    this.stepsToCrash = Infinity;
    this.setFull(false);
  }

  backup(): Buffer {
    return this.database.serialize();
  }

  restore(image: Buffer): void {
    this.close();
    this.database = new Database(image);
  }

  close(): void {
    this.life += 1;
    this.statements.clear();
    this.database.close();
  }

  private prepared(sql: string): Database.Statement {
    let statement = this.statements.get(sql);
    if (!statement) this.statements.set(sql, (statement = this.database.prepare(sql)));
    return statement;
  }

  private statementFor(life: number, sql: string): object {
    if (life !== this.life) throw new Crash();
    const statement = this.prepared(sql);
    const { blindTo, withoutTransactions } = this.hooks;
    const skipped = blindTo?.test(sql) || (withoutTransactions && TRANSACTION_CONTROL.test(sql));
    return {
      reader: statement.reader,
      readonly: statement.readonly,
      all: (values: unknown[] = []) =>
        this.step(life, () => (skipped ? [] : statement.all(values))),
      run: (values: unknown[] = []) =>
        this.step(life, () => (skipped ? { changes: 0 } : statement.run(values))),
    };
  }

  private step<T>(life: number, execute: () => T): T {
    this.survive(life);
    try {
      const result = execute();
      this.survive(life);
      return result;
    } catch (error) {
      if (isDiskFull(error)) this.hooks.onFull();
      throw error;
    }
  }

  private survive(life: number): void {
    if (life === this.life && this.stepsToCrash-- <= 0) this.crash();
    if (life !== this.life) throw new Crash();
  }
}

function isDiskFull(error: unknown): boolean {
  return error instanceof Database.SqliteError && error.code === 'SQLITE_FULL';
}

/** Whether the run itself brought this error about. Any other is a failure. */
export function isInjected(error: unknown): boolean {
  return error instanceof Crash || isDiskFull(error);
}
