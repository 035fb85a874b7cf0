import { CompiledQuery, type Dialect, Kysely } from 'kysely';
import type { Db, Tables } from './schema';

const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

const READ_TABLES = /\b(?:from|join) "?(\w+)/g;
const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/;

export type ChangeListener = (tables: ReadonlySet<string>) => void;

/**
 * The one way to the database. Jobs take turns, so a read of many statements sees one state, and
 * no statement can join another job's transaction. Which tables a job touches is read off its
 * SQL, so that no live query has a list to keep up to date.
 */
export class Store {
  private readonly db: Db;
  private readonly listeners = new Set<ChangeListener>();
  private turn: Promise<unknown> = Promise.resolve();
  private onStatement: (statement: string) => void = () => undefined;

  constructor(dialect: Dialect) {
    this.db = new Kysely<Tables>({ dialect, log: ({ query }) => this.onStatement(query.sql) });
  }

  /** Adds the tables that the job reads to `tables`, as it reads them. */
  read<T>(job: (db: Db) => Promise<T>, tables?: Set<string>): Promise<T> {
    return this.inTurn(job, (statement) => {
      if (!tables) return;
      for (const [, table = ''] of statement.matchAll(READ_TABLES)) tables.add(table);
    });
  }

  /** Runs the job in a transaction, which it rolls back by throwing. */
  write<T>(job: (db: Db) => Promise<T>): Promise<T> {
    const tables = new Set<string>();
    return this.inTurn(
      async (db) => {
        const result = await inTransaction(db, job);
        this.announce(tables);
        return result;
      },
      (statement) => {
        const table = WRITTEN_TABLE.exec(statement)?.[1];
        if (table) tables.add(table);
      },
    );
  }

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  announce(tables: ReadonlySet<string>): void {
    if (tables.size > 0) for (const listener of this.listeners) listener(tables);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.read((db) => db.destroy());
  }

  private inTurn<T>(job: (db: Db) => Promise<T>, onStatement: (sql: string) => void): Promise<T> {
    const result = this.turn.then(() => {
      this.onStatement = onStatement;
      return job(this.db);
    });
    this.turn = result.catch(() => undefined);
    return result;
  }
}

async function inTransaction<T>(db: Db, job: (db: Db) => Promise<T>): Promise<T> {
  await db.executeQuery(BEGIN);
  try {
    const result = await job(db);
    await db.executeQuery(COMMIT);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so again would hide the cause.
    await db.executeQuery(ROLLBACK).catch(() => undefined);
    throw error;
  }
}
