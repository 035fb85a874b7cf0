import type { EpochMs } from '@fob/domain';
import type { SyncFailureKind } from '@fob/protocol';
import { type Clock, DAY_MS } from '../clock';
import { type Db, IS_NOTICE } from '../storage/schema';
import { rowsOf } from '../storage/statement';
import type { Store } from '../storage/store';

/** A command shows as failed after this many failed attempts. It is still retried. */
export const FAILED_AFTER_ATTEMPTS = 5;
export const OFFLINE_SESSION_DAYS = 30;

/** `storage` is the phone's own fault, such as a full disk. */
export type SyncProblem = SyncFailureKind | 'storage';

interface StoredStatus {
  /** The first download has ended, so screens have something to show. */
  ready: boolean;
  /** Commands that the office has not answered, the failed ones included. */
  pending: number;
  failed: number;
  held: number;
  /** Rejections and conflicts that the user has not dismissed. */
  notices: number;
  /** When the last download ended: "prices as of". */
  syncedAt: EpochMs | null;
  /** Too long without contact: the app locks, and keeps its queue for the next sign-in. */
  sessionExpired: boolean;
}

interface Activity {
  syncing: boolean;
  /** Why the last attempt ended early. Null after one that did not. */
  problem: SyncProblem | null;
  /** Rows received by the attempt under way, for a progress display. */
  downloadedRows: number;
}

export interface SyncStatus extends StoredStatus, Activity {
  /** Being offline is no error. Held commands count as pending. */
  badge: 'synced' | 'pending' | 'error';
}

type StatusRow = Omit<StoredStatus, 'ready' | 'sessionExpired'> & { signedInAt: EpochMs };

const STATUS = `
  select syncedAt, signedInAt, pending, failed,
    (select count(*) from outbox where state = 'held') as held,
    (select count(*) from outbox where ${IS_NOTICE}) as notices
  from phone, (
    select count(*) as pending, count(*) filter (where attempts >= ${FAILED_AFTER_ATTEMPTS}) as failed
    from outbox where state = 'queued')`;

async function readStatus(db: Db, now: EpochMs): Promise<StoredStatus> {
  const { signedInAt, ...row } = (await rowsOf(db, STATUS))[0] as StatusRow;
  const contactAt = Math.max(signedInAt, row.syncedAt ?? 0);
  const sessionExpired = now - contactAt > OFFLINE_SESSION_DAYS * DAY_MS;
  return { ...row, ready: row.syncedAt !== null, sessionExpired };
}

function withBadge(status: StoredStatus & Activity): SyncStatus {
  const stuck =
    status.problem !== null && status.problem !== 'offline' && status.problem !== 'server';
  if (stuck || status.failed + status.notices > 0) return { ...status, badge: 'error' };
  return { ...status, badge: status.pending + status.held > 0 ? 'pending' : 'synced' };
}

/** Holds the status as one immutable value, which is replaced only when it differs. */
export class StatusBoard {
  private readonly listeners = new Set<(status: SyncStatus) => void>();

  private constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private status: SyncStatus,
  ) {}

  static async open(store: Store, clock: Clock): Promise<StatusBoard> {
    const stored = await store.read((db) => readStatus(db, clock.now()));
    const idle = { syncing: false, problem: null, downloadedRows: 0 };
    return new StatusBoard(store, clock, withBadge({ ...stored, ...idle }));
  }

  get current(): SyncStatus {
    return this.status;
  }

  subscribe(listener: (status: SyncStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Never rejects: it follows commits, which must not look failed because a count did. */
  async refresh(activity?: Partial<Activity>): Promise<void> {
    const stored = await this.store
      .read((db) => readStatus(db, this.clock.now()))
      .catch(() => ({ problem: 'storage' as const }));
    this.set({ ...activity, ...stored });
  }

  set(fields: Partial<StoredStatus & Activity>): void {
    const same = Object.entries(fields).every(
      ([key, value]) => Reflect.get(this.status, key) === value,
    );
    if (same) return;
    this.status = withBadge({ ...this.status, ...fields });
    for (const listener of this.listeners) listener(this.status);
  }
}
