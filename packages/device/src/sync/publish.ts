import {
  type Command,
  type Day,
  type EpochMs,
  type Id,
  keepsLocalEffects,
  ruleOf,
  type Verdict,
} from '@fob/domain';
import { COMMAND_KINDS } from '@fob/domain';
import { sql } from 'kysely';
import { RowChanges, type Undo } from '../outbox/local-effects';
import { replay, restoreRows } from '../outbox/replay';
import { listOf } from '../storage/bulk';
import { updatePhone } from '../storage/phone';
import { applyChanges } from '../storage/records';
import { type Db, OPEN_STATES, type PhoneRow } from '../storage/schema';
import { type Answers, applyPage, applyStagedPage, type Page, stagedAnswers } from './pages';
import { dropBroughtForward, dropHistory, dropSettledCommands } from './prune';

const SELF_CONTAINED = COMMAND_KINDS.filter((kind) => ruleOf({ kind }).selfContained);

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
  const standing = sql<boolean>`(state = 'queued' and kind in ${listOf(SELF_CONTAINED)})`;
  const open = db.selectFrom('outbox').where('state', 'in', OPEN_STATES);
  const { fromSeq } = await open
    .select(sql<number | null>`min(seq)`.as('fromSeq'))
    .$if(!outcomes.reloaded, (query) =>
      query.where(
        sql<boolean>`(not ${standing} or seq in (select seq from outbox where id in ${listOf(refused)}))`,
      ),
    )
    .executeTakeFirstOrThrow();
  if (fromSeq === null) return undefined;

  const accepted = outcomes.reloaded
    ? []
    : outcomes.idsWhere(({ status }) => status === 'accepted');
  const undone = await open
    .select('undo')
    .where('seq', '>=', fromSeq)
    .where(sql<boolean>`not (${standing} and id in ${listOf(accepted)})`)
    .orderBy('seq', 'desc')
    .execute();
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
  await sql`update outbox
    set state = answer.value ->> 1, verdict = answer.value ->> 2, undo = null,
      settledAt = ${now}, settledUnder = ${historyFrom}
    from jsonb_each(${JSON.stringify(rows)}) as answer
    where outbox.id = answer.value ->> 0 and state in ('queued', 'held')`.execute(db);
}

/** A reload has dropped these commands' rows, which the office may have left out as known here. */
async function restoreAccepted(db: Db, userId: Id, outcomes: Outcomes): Promise<void> {
  const rows = await db
    .selectFrom('outbox')
    .select('command')
    .where('id', 'in', listOf(outcomes.idsWhere(({ status }) => status === 'accepted')))
    .where('kind', 'in', SELF_CONTAINED)
    .where('state', '=', 'queued')
    .execute();
  await restoreRows(
    db,
    userId,
    rows.map(({ command }) => JSON.parse(command) as Command),
  );
}

async function replayOpen(db: Db, userId: Id, fromSeq: number): Promise<void> {
  const rows = await db
    .selectFrom('outbox')
    .select(['command', 'verdict'])
    .where('state', 'in', OPEN_STATES)
    .where('seq', '>=', fromSeq)
    .orderBy('seq')
    .execute();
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
export async function publish(db: Db, phone: PhoneRow, last: Page, now: EpochMs): Promise<void> {
  const staged = phone.stagedCursor === null ? [] : await stagedAnswers(db);
  const outcomes = new Outcomes([...staged, last]);
  const news = last.changes.length + outcomes.verdicts.size > 0 || outcomes.reloaded;
  if (!news && phone.stagedCursor === null) return;

  const fromSeq = await undoLocalEffects(db, outcomes);
  for (const page of staged) await applyStagedPage(db, page);
  await applyPage(db, last);
  if (outcomes.reloaded) await restoreAccepted(db, phone.userId, outcomes);

  const { historyFrom } = await db
    .selectFrom('company')
    .select('historyFrom')
    .executeTakeFirstOrThrow();
  await storeOutcomes(db, outcomes, now, historyFrom);
  await dropBroughtForward(db, historyFrom);
  if (outcomes.reloaded || historyFrom !== phone.prunedBefore) {
    await dropHistory(db, historyFrom);
    await dropSettledCommands(db, historyFrom, now);
    await updatePhone(db, { prunedBefore: historyFrom });
  }
  if (fromSeq !== undefined) await replayOpen(db, phone.userId, fromSeq);
}
