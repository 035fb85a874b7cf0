import type { CommandKind, Id } from '@fob/domain';
import type { SyncApi } from '@fob/protocol';
import { type Dialect, sql } from 'kysely';
import { type Cancel, type Clock, systemClock } from './clock';
import { previewCommand, type Submission, type SubmissionOf } from './outbox/submit';
import { submitCommand, type SubmitResult } from './outbox/submit';
import { type Query, runQuery } from './queries/query';
import { Watchers } from './queries/watch';
import { type Drafts, draftsIn } from './storage/drafts';
import { migrate } from './storage/migrations';
import { claimPhone, updatePhone } from './storage/phone';
import { Store } from './storage/store';
import { Exchange } from './sync/exchange';
import { type Sync, type SyncEvent, SyncLoop } from './sync/loop';
import { StatusBoard } from './sync/status';

export interface DeviceOptions {
  /** Over one SQLite connection, which the device owns from here on. */
  dialect: Dialect;
  userId: Id;
  api: SyncApi;
  clock?: Clock;
  onEvent?(event: SyncEvent): void;
}

/** One user's books on one phone. */
export interface Device {
  /** Resolves once the command and its effects are on disk. Rejects only if the storage fails. */
  submit<K extends CommandKind>(submission: SubmissionOf<K>): Promise<SubmitResult<K>>;
  /** What `submit` would answer now. Stores nothing. */
  preview<K extends CommandKind>(submission: SubmissionOf<K>): Promise<SubmitResult<K>>;
  read<R>(query: Query<R>): Promise<R>;
  /** Calls back with the first result, and again whenever it may have changed. */
  watch<R>(
    query: Query<R>,
    onResult: (result: R) => void,
    onError: (error: unknown) => void,
  ): Cancel;
  readonly drafts: Drafts;
  readonly sync: Sync;
  /** Takes a rejection or conflict off the queue's list. */
  dismiss(commandId: Id): Promise<void>;
  /** Call after each sign-in: it renews the offline session, and asks for a new number prefix. */
  signedIn(): Promise<void>;
  close(): Promise<void>;
}

async function openStore({ dialect, userId }: DeviceOptions, clock: Clock): Promise<Store> {
  const store = new Store(dialect);
  try {
    await store.read((db) => sql`pragma synchronous = full`.execute(db));
    await store.write(async (db) => {
      await migrate(db);
      await claimPhone(db, userId, clock.now());
    });
    return store;
  } catch (error) {
    await store.close().catch(() => undefined);
    throw error;
  }
}

/** Rejects with `DeviceOpenError`, or the driver's own error. It never wipes a database. */
export async function openDevice(options: DeviceOptions): Promise<Device> {
  const { userId, api, clock = systemClock, onEvent = () => undefined } = options;
  const store = await openStore(options, clock);
  const board = await StatusBoard.open(store, clock);
  const sync = new SyncLoop(new Exchange(store, api, clock), board, clock, onEvent);
  const context = { store, api, clock, userId };
  const watchers = new Watchers(context);

  return {
    async submit<K extends CommandKind>(submission: SubmissionOf<K>) {
      const { result, queued } = await store.write((db) =>
        submitCommand(db, userId, clock.now(), submission as Submission),
      );
      if (queued) {
        // Counting the queue again would make booking slower the longer the phone is offline.
        board.set({ pending: board.current.pending + 1 });
        sync.wake();
      }
      return result as SubmitResult<K>;
    },
    async preview<K extends CommandKind>(submission: SubmissionOf<K>) {
      const result = await store.read((db) =>
        previewCommand(db, userId, clock.now(), submission as Submission),
      );
      return result as SubmitResult<K>;
    },
    read: (query) => runQuery(context, query),
    watch: (query, onResult, onError) => watchers.watch(query, onResult, onError),
    drafts: draftsIn(store),
    sync,
    async dismiss(commandId) {
      await store.write((db) =>
        db
          .updateTable('outbox')
          .set({ dismissed: 1 })
          .where('id', '=', commandId)
          .where('state', 'in', ['rejected', 'conflict'])
          .execute(),
      );
      await board.refresh();
    },
    async signedIn() {
      await store.write((db) => updatePhone(db, { needsPrefix: 1, signedInAt: clock.now() }));
      await board.refresh({ problem: null });
    },
    async close() {
      watchers.close();
      await sync.stop();
      await store.close();
    },
  };
}
