import type { EpochMs, Id } from '@fob/domain';
import { SyncFailure, type SyncResponse } from '@fob/protocol';
import { skipUsedNumbers } from '../outbox/numbers';
import { NO_DOWNLOAD, readPhone, updatePhone } from '../storage/phone';
import { LIST, listOf, rowsOf } from '../storage/statement';
import type { Db } from '../storage/schema';
import type { Trip } from './exchange';
import { type Answers, applyPage, type Page, stagedAnswers, stagePage } from './pages';
import { publish } from './publish';

/** Takes in one reply, inside the caller's transaction. Returns whether the phone is up to date. */
export async function receive(
  db: Db,
  trip: Trip,
  reply: SyncResponse,
  now: EpochMs,
): Promise<boolean> {
  if (reply.restored || reply.conflicts?.length) {
    await startOver(db, reply.conflicts ?? []);
    return false;
  }
  requireAnswers(trip, reply);
  if (reply.prefix)
    await updatePhone(db, { prefix: reply.prefix, needsPrefix: 0, sequences: '{}' });

  const phone = await readPhone(db);
  await skipUsedNumbers(db, phone, reply.changes);
  const fromNothing = trip.request.cursor === null;
  const page: Page = fromNothing ? { ...reply, reload: 'all' } : reply;
  // Such a download lists no old verdicts, so only sending a command tells if its rows are in it.
  const awaitedSeq = fromNothing ? await lastQueued(db, 'true') : phone.awaitedSeq;
  const ended = !reply.more && trip.throughSeq >= awaitedSeq;
  const staged = ended && phone.stagedCursor !== null ? await stagedAnswers(db) : [];
  if (!ended || (await answersUnsent(db, trip, [...staged, page]))) {
    // Until the first download ends no screen reads the books, so it needs no second copy.
    await (phone.syncedAt === null ? applyPage(db, page) : stagePage(db, page));
    const paging = Number(reply.more);
    await updatePhone(db, {
      stagedCursor: reply.cursor,
      paging,
      sentThroughSeq: trip.throughSeq,
      awaitedSeq,
    });
    return false;
  }

  await publish(db, phone, staged, page, now);
  await updatePhone(db, { ...NO_DOWNLOAD, cursor: reply.cursor, syncedAt: now });
  return true;
}

async function lastQueued(db: Db, where: string, ...values: string[]): Promise<number> {
  const statement = `select max(seq) as seq from outbox where state = 'queued' and ${where}`;
  return (await rowsOf<{ seq: number | null }>(db, statement, ...values))[0]?.seq ?? 0;
}

/** Otherwise the same batch would be sent again without a pause, for ever. */
function requireAnswers({ request }: Trip, { verdicts }: SyncResponse): void {
  const answered = new Set(verdicts.map(([id]) => id));
  if (request.commands.some(({ id }) => !answered.has(id))) throw new SyncFailure('server');
}

/**
 * The feed gives verdicts by id alone. One for a command that this download has not carried may be
 * for other content under that id, which only sending the command can tell.
 */
async function answersUnsent(
  db: Db,
  { request, throughSeq }: Trip,
  pages: Answers[],
): Promise<boolean> {
  const sent = new Set(request.commands.map(({ id }) => id));
  const others = pages.flatMap(({ verdicts }) =>
    verdicts.map(([id]) => id).filter((id) => !sent.has(id)),
  );
  return (
    others.length > 0 &&
    (await lastQueued(db, `id in ${LIST}`, JSON.stringify(others))) > throughSeq
  );
}

/**
 * Forgets the cursor, and queues every kept command again with the verdict that it had. The screens
 * keep the old books until all of them are answered, so that no work seems to vanish meanwhile.
 * A conflict needs this too: the command's local rows may have replaced the office's of the same ids.
 */
async function startOver(db: Db, conflicts: Id[]): Promise<void> {
  await db
    .updateTable('outbox')
    .set({ state: 'conflict', verdict: null, undo: null, dismissed: 0 })
    .where('id', 'in', listOf(conflicts))
    .execute();
  await db.deleteFrom('stagedPages').execute();
  await db
    .updateTable('outbox')
    .set({ state: 'queued', attempts: 0 })
    .where('state', 'in', ['accepted', 'rejected', 'held'])
    .execute();
  await updatePhone(db, {
    ...NO_DOWNLOAD,
    cursor: null,
    needsPrefix: 1,
  });
}
