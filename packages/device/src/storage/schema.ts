import { COMMAND_KINDS, type CommandKind, type Day, type EpochMs, type Id } from '@fob/domain';
import { ruleOf, type TableName } from '@fob/domain';
import { type Stored, TABLE_NAMES, TABLES } from '@fob/protocol';
import type { Generated, Kysely } from 'kysely';

/** The tables of the books that a phone holds. */
export const PHONE_TABLES: readonly TableName[] = TABLE_NAMES.filter(
  (table) => TABLES[table].audience !== 'office',
);

/** The only row of `phone`: whose database this is, and how far it has synced. */
export interface PhoneRow {
  userId: Id;
  /** Of what the screens show. Null until the first download ends, and while starting over. */
  cursor: string | null;
  /** Of the last staged page. Null when no download is under way. */
  stagedCursor: string | null;
  /** 1 while the office has more pages for `stagedCursor`. */
  paging: number;
  /** The last command that the download under way has an answer for. */
  sentThroughSeq: number;
  /** The last command that must be answered before a download from no cursor is published. */
  awaitedSeq: number;
  prefix: string | null;
  needsPrefix: number;
  /** JSON: the last sequence number taken under `prefix`, by series. */
  sequences: string;
  /** The `historyFrom` up to which old records have been dropped. */
  prunedBefore: Day | null;
  syncedAt: EpochMs | null;
  signedInAt: EpochMs;
}

export type CommandState = 'queued' | 'held' | 'conflict' | 'accepted' | 'rejected';

/** In SQL: a command that the office has not settled, whose local effects stand in for its own. */
export const IS_OPEN = `state in ('queued', 'held')`;

const SELF_CONTAINED = COMMAND_KINDS.filter((kind) => ruleOf({ kind }).selfContained);

/** In SQL: an unanswered command whose rows are its own, and stand whatever else changes. */
export const STANDS = `(state = 'queued' and kind in ('${SELF_CONTAINED.join(`', '`)}'))`;

/** In SQL: a command that the user must be told of. */
export const IS_NOTICE = `(state in ('rejected', 'conflict') and not dismissed)`;

export interface OutboxRow {
  seq: Generated<number>;
  id: Id;
  kind: CommandKind;
  state: CommandState;
  /** Requests that carried it and failed for another reason than being offline. */
  attempts: Generated<number>;
  /** 1 once the user has acknowledged its rejection or conflict. */
  dismissed: Generated<number>;
  /** JSON. On a queued command, the verdict from before the server was restored. */
  verdict: string | null;
  settledAt: EpochMs | null;
  /** The company's `historyFrom` when it was settled: the server's calendar, not the phone's. */
  settledUnder: Day | null;
  /** JSON: how to take its local effects back. Null when it has none. */
  undo: string | null;
  /** JSON. */
  command: string;
}

export interface StagedPageRow {
  seq: Generated<number>;
  /** JSON: the reply's verdicts and reload. */
  answers: string;
  /** JSON: the reply's changed rows. */
  changes: string;
}

type BookTables = { [T in TableName]: Stored<T> };

export interface Tables extends BookTables {
  products: Stored<'products'> & { n: Generated<number>; searchKey: string };
  productText: { rowid: number; searchKey: string };
  barcodes: { key: string; productId: Id; pack: string };
  phone: PhoneRow;
  outbox: OutboxRow;
  stagedPages: StagedPageRow;
  drafts: { key: string; value: string };
}

export type Db = Kysely<Tables>;
