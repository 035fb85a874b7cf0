import type { Command, Id, Verdict } from '@fob/domain';
import { SYNC_LIMITS, type SyncApi, SyncFailure, type SyncRequest } from '@fob/protocol';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import { readPhone } from '../storage/phone';
import type { Db, OutboxRow } from '../storage/schema';
import { rowsOf } from '../storage/statement';
import type { Store } from '../storage/store';
import { receive } from './receive';

/** A character takes at most three bytes of UTF-8. The rest of the body is left for priors. */
const BATCH_CHARS = SYNC_LIMITS.bodyBytes / 4;

/** One request, and the stretch of the queue that it carries. */
export interface Trip {
  request: SyncRequest;
  fromSeq: number;
  throughSeq: number;
}

async function countQueued(db: Db, afterSeq: number): Promise<number> {
  const statement = `select count(*) as count from outbox where state = 'queued' and seq > ?`;
  const [row] = await rowsOf<{ count: number }>(db, statement, afterSeq);
  return row?.count ?? 0;
}

interface Batch {
  commands: Command[];
  priors: Record<Id, Verdict>;
  throughSeq: number;
  /** It is known that nothing waits behind it. */
  whole: boolean;
}

async function nextBatch(db: Db, afterSeq: number, size: number): Promise<Batch> {
  const batch: Batch = { commands: [], priors: {}, throughSeq: afterSeq, whole: false };
  if (size === 0) return batch;
  const rows = await rowsOf<Pick<OutboxRow, 'id' | 'command' | 'verdict'> & { seq: number }>(
    db,
    `select seq, id, command, verdict from outbox where state = 'queued' and seq > ? order by seq limit ${size}`,
    afterSeq,
  );
  let chars = 0;
  for (const { seq, id, command, verdict } of rows) {
    chars += command.length + (verdict?.length ?? 0);
    if (chars > BATCH_CHARS && batch.commands.length > 0) return batch;
    batch.commands.push(JSON.parse(command) as Command);
    if (verdict) batch.priors[id] = JSON.parse(verdict) as Verdict;
    batch.throughSeq = seq;
  }
  return { ...batch, whole: rows.length < size };
}

/** One round trip with the office. The database is free for the user while it is on the way. */
export class Exchange {
  constructor(
    private readonly store: Store,
    private readonly api: SyncApi,
    private readonly clock: Clock,
  ) {}

  prepare(batchSize: number): Promise<Trip> {
    return this.store.read(async (db) => {
      const phone = await readPhone(db);
      const fromSeq = phone.sentThroughSeq;
      const { commands, priors, throughSeq, whole } = await nextBatch(
        db,
        fromSeq,
        phone.paging ? 0 : batchSize,
      );
      const request: SyncRequest = { cursor: phone.stagedCursor ?? phone.cursor, commands };
      const backlog = whole ? 0 : await countQueued(db, throughSeq);
      if (backlog > 0) request.backlog = backlog;
      if (Object.keys(priors).length > 0) request.priors = priors;
      if (phone.stagedCursor !== null && commands.length > 0) request.needsOwnRows = true;
      if (phone.needsPrefix) request.needsPrefix = true;
      return { request, fromSeq, throughSeq };
    });
  }

  /** `more` says that another trip should follow at once. */
  async run(trip: Trip): Promise<{ more: boolean; rows: number }> {
    const reply = await this.api.sync(trip.request).catch(async (error: unknown) => {
      const failure = error instanceof SyncFailure ? error : new SyncFailure('server');
      if (failure.kind === 'server') await this.countAttempt(trip);
      throw failure;
    });
    const more = await this.store.write(async (db) => {
      const published = await receive(db, trip, reply, this.clock.now());
      return !published || (await countQueued(db, 0)) > 0;
    });
    return { more, rows: reply.changes.reduce((sum, { rows }) => sum + rows.length, 0) };
  }

  private async countAttempt({ fromSeq, throughSeq }: Trip): Promise<void> {
    if (throughSeq === fromSeq) return;
    await this.store.write((db) =>
      db
        .updateTable('outbox')
        .set({ attempts: sql`attempts + 1` })
        .where('state', '=', 'queued')
        .where('seq', '>', fromSeq)
        .where('seq', '<=', throughSeq)
        .execute(),
    );
  }
}
