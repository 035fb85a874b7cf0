import type { Command, Id, TableName, Verdict } from '@fob/domain';
import type { Cell } from './rows';

export const SYNC_LIMITS = {
  commandsPerBatch: 250,
  /** Of one command's JSON, in UTF-8. */
  commandBytes: 512 * 1024,
  /** Of a request's JSON, after decompression. */
  bodyBytes: 4 * 1024 * 1024,
} as const;

export interface SyncRequest {
  /** From the last reply; null for a first download. */
  cursor: string | null;
  /** Oldest first. Empty while the pages of a download are being fetched. */
  commands: Command[];
  /** By command id, verdicts that the phone was given before the server was restored. */
  priors?: Record<Id, Verdict>;
  /** How many more commands wait on the phone, for the office to see. */
  backlog?: number;
  /** Asks for an unused number prefix, as a phone does after each sign-in. */
  needsPrefix?: true;
  /** Asks for the rows of these commands too: a reload that is not yet published will drop them. */
  needsOwnRows?: true;
}

export interface TableChanges {
  table: TableName;
  /** New and changed rows, with cells in the order of the table's columns. */
  rows: Cell[][];
  removed?: Id[];
}

/**
 * What the phone must drop before it publishes this download.
 * - `all`: every row from the server.
 * - `shops`: the rows whose audience is `shop`, because the user's routes have changed.
 */
export type Reload = 'all' | 'shops';

export interface SyncResponse {
  /** For the commands sent, and for this user's earlier ones whose verdict is newer than the cursor. */
  verdicts: [Id, Verdict][];
  /** Commands whose id the server already holds with other content. Nothing was applied for them. */
  conflicts?: Id[];
  changes: TableChanges[];
  /** Opaque. While `more` is true it names the next page, and nothing may be published yet. */
  cursor: string;
  more: boolean;
  reload?: Reload;
  /**
   * The cursor's token is unknown: the server was restored from a backup. No command was run and the
   * rest of the reply is empty. The phone queues its kept commands again and starts from no cursor.
   */
  restored?: true;
  prefix?: string;
}

/** Why a call brought no answer from the office. None of these is a verdict on a command. */
export type SyncFailureKind =
  /** No connection, or a timeout. */
  | 'offline'
  /** A 5xx, 429 or other unexpected status, or a reply that is not the server's. */
  | 'server'
  /** The session cannot be refreshed. */
  | 'signedOut'
  | 'inactive';

export class SyncFailure extends Error {
  constructor(
    readonly kind: SyncFailureKind,
    readonly status?: number,
  ) {
    super(status === undefined ? `Sync failed: ${kind}` : `Sync failed: ${kind} (${status})`);
    this.name = 'SyncFailure';
  }
}
