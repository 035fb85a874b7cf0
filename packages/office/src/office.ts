import type { EpochMs, Id, Role } from '@fob/domain';
import { checkCommand, type CommandCheck } from '@fob/protocol';
import { bytesToHex } from '@noble/hashes/utils.js';
import { RecordCache } from './books/record-cache';
import type { Db, Engine } from './engine';
import { ContactThrottle } from './feed/phones';
import { firstSchema } from './schema/first-schema';
import { migrate } from './schema/migrate';

/** About 150 kB once compressed, which a slow link carries well within a request's time limit. */
const PAGE_CHARS = 1_000_000;

export interface OfficeDatabase {
  engine: Engine;
  db: Db;
}

export interface OfficeOptions extends OfficeDatabase {
  now(): EpochMs;
  randomBytes(length: number): Uint8Array;
  /** A compiled check is far faster than the default, which needs no `eval`. */
  checkCommand?: CommandCheck;
  /** A page of a download ends soon after its JSON reaches this length. */
  pageChars?: number;
  /** Told of failures that no caller waits for. They lose no business data. */
  onError?(error: unknown): void;
}

/** The signed-in user on whose behalf a call is made. The caller has checked that he is active. */
export interface Actor {
  companyId: Id;
  id: Id;
  role: Role;
}

/** The books of every company in one database. It holds no state that another process needs. */
export class Office {
  readonly engine: Engine;
  readonly db: Db;
  readonly pageChars: number;
  readonly cache = new RecordCache();
  readonly contacts = new ContactThrottle();
  readonly checkCommand: CommandCheck;
  private readonly background = new Set<Promise<void>>();
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(private readonly options: OfficeOptions) {
    this.engine = options.engine;
    this.db = options.db;
    this.checkCommand = options.checkCommand ?? checkCommand;
    this.pageChars = options.pageChars ?? PAGE_CHARS;
  }

  now(): EpochMs {
    return this.options.now();
  }

  randomBytes(length: number): Uint8Array {
    return this.options.randomBytes(length);
  }

  /** 64 random bits, as text. */
  newToken(): string {
    return bytesToHex(this.randomBytes(8));
  }

  report(error: unknown): void {
    this.options.onError?.(error);
  }

  /** Runs the work of one line in order. Waiting here, unlike at a lock, holds no connection. */
  async inTurn<T>(line: string, work: () => Promise<T>): Promise<T> {
    const turn = this.lastInLine.get(line)?.then(work, work) ?? work();
    this.lastInLine.set(line, turn);
    try {
      return await turn;
    } finally {
      if (this.lastInLine.get(line) === turn) this.lastInLine.delete(line);
    }
  }

  inBackground(work: Promise<unknown>): void {
    const task: Promise<void> = work
      .catch((error: unknown) => this.report(error))
      .then(() => void this.background.delete(task));
    this.background.add(task);
  }

  /** Resolves when the work that no caller waits for is done. */
  async idle(): Promise<void> {
    await Promise.all(this.background);
  }

  async close(): Promise<void> {
    await this.idle();
    await this.db.destroy();
  }
}

/** Brings the database's schema up to date. Rejects with `NewerDatabaseError` if it is ahead. */
export async function openOffice(options: OfficeOptions): Promise<Office> {
  await migrate(options.db, { '001-books': firstSchema(options.engine) }, 'officeMigrations');
  return new Office(options);
}

/** Reads the books as of one moment, and takes no lock. */
export function readSnapshot<T>(office: Office, read: (db: Db) => Promise<T>): Promise<T> {
  return office.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
