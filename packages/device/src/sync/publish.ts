import {
  type Command,
  type Day,
  type EpochMs,
  type Id,
  keepsLocalEffects,
  type Verdict,
} from '@fob/domain';
import { RowChanges, type Undo } from '../outbox/local-effects';
import { replay } from '../outbox/replay';
import { LIST, rowsOf } from '../storage/statement';
import { updatePhone } from '../storage/phone';
import { applyChanges, readCompany } from '../storage/records';
import { type Db, IS_OPEN, STANDS, type OutboxRow, type PhoneRow } from '../storage/schema';
import { type Answers, applyPage, applyStagedPage, type Page, type StagedPage } from './pages';
import { dropBroughtForward, dropHistory, dropSettledCommands } from './prune';

/** What a whole download says of the phone's commands. A later page overrules an earlier one. */
class Outcomes {
  readonly verdicts: Map<Id, Verdict>;
  readonly reloaded: boolean;

  constructor(pages: Answers[]) {
    this.verdicts = new Map(pages.flatMap((page) => page.verdicts));
    this.reloaded = pages.some((page) => page.reload);
  }

  idsWhere(test: (verdict: Verdict) => boolean): Id[] {
    return [...this.verdicts].filter(([, verdict]) => test(verdict)).map(([id]) => id);
  }
}

/**
 * Takes back the local effects that the download replaces, and those of every open command after
 * them, newest first. Returns where that began. The rows of a self-contained command that has just
 * been accepted stay: they are the office's own now, and it does not send them.
 */
async function undoLocalEffects(db: Db, outcomes: Outcomes): Promise<number | undefined> {
  const refused = outcomes.idsWhere(({ status }) => status !== 'accepted');
  const [{ fromSeq } = { fromSeq: null }] = await rowsOf<{ fromSeq: number | null }>(
    db,
    `select min(seq) as fromSeq from outbox where ${IS_OPEN}
      and (? or not ${STANDS} or seq in (select seq from outbox where id in ${LIST}))`,
    Number(outcomes.reloaded),
    JSON.stringify(refused),
  );
  if (fromSeq === null) return undefined;

  const undone = await rowsOf<{ undo: string | null }>(
    db,
    `select undo from outbox where ${IS_OPEN} and seq >= ? and not (${STANDS} and id in ${LIST})
    order by seq desc`,
    fromSeq,
    JSON.stringify(outcomes.idsWhere(({ status }) => status === 'accepted')),
  );
  const changes = new RowChanges();
  for (const { undo } of undone) if (undo) changes.undo(JSON.parse(undo) as Undo);
  await applyChanges(db, changes);
  return fromSeq;
}

async function storeOutcomes(
  db: Db,
  outcomes: Outcomes,
  now: EpochMs,
  historyFrom: Day,
): Promise<void> {
  const rows = Array.from(outcomes.verdicts, ([id, verdict]) => [
    id,
    verdict.status,
    JSON.stringify(verdict),
  ]);
  if (rows.length === 0) return;
  // The plus keeps SQLite off the index of states, by which it would scan the queue for each answer.
  await rowsOf(
    db,
    `update outbox
    set state = answer.value ->> 1, verdict = answer.value ->> 2, undo = null,
      settledAt = ?, settledUnder = ?
    from jsonb_each(?) as answer
    where outbox.id = answer.value ->> 0 and +${IS_OPEN}`,
    now,
    historyFrom,
    JSON.stringify(rows),
  );
}

async function replayOpen(db: Db, userId: Id, fromSeq: number): Promise<void> {
  const rows = await rowsOf<Pick<OutboxRow, 'command' | 'verdict'>>(
    db,
    `select command, verdict from outbox where ${IS_OPEN} and seq >= ? order by seq`,
    fromSeq,
  );
  const showing = rows.filter(
    ({ verdict }) => !verdict || keepsLocalEffects(JSON.parse(verdict) as Verdict),
  );
  await replay(
    db,
    userId,
    showing.map(({ command }) => JSON.parse(command) as Command),
  );
}

/**
 * Makes a finished download the phone's books, inside the caller's transaction: the office's rows,
 * with the effects of the commands that it has not settled worked out again on top of them.
 */
export async function publish(
  db: Db,
  phone: PhoneRow,
  staged: StagedPage[],
  last: Page,
  now: EpochMs,
): Promise<void> {
  const outcomes = new Outcomes([...staged, last]);
  const news = last.changes.length + outcomes.verdicts.size > 0 || outcomes.reloaded;
  if (!news && phone.stagedCursor === null) return;

  const fromSeq = await undoLocalEffects(db, outcomes);
  for (const page of staged) await applyStagedPage(db, page);
  await applyPage(db, last);

  const { historyFrom } = await readCompany(db);
  await storeOutcomes(db, outcomes, now, historyFrom);
  await dropBroughtForward(db, historyFrom);
  if (outcomes.reloaded || historyFrom !== phone.prunedBefore) {
    await dropHistory(db, historyFrom);
    await dropSettledCommands(db, historyFrom, now);
    await updatePhone(db, { prunedBefore: historyFrom });
  }
  if (fromSeq !== undefined) await replayOpen(db, phone.userId, fromSeq);
}
