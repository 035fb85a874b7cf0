import {
  type Command,
  COMMAND_VERSION,
  type CommandKind,
  type CommandOf,
  dayOf,
} from '@fob/domain';
import { decide, type Effect, type EpochMs, type Facts, type Id } from '@fob/domain';
import { type Payloads, prefetchNeeds, type Reason, ruleOf } from '@fob/domain';
import { checkCommand, SYNC_LIMITS } from '@fob/protocol';
import { strToU8 } from 'fflate';
import { removeDraft } from '../storage/drafts';
import { factsIn } from '../storage/facts';
import { updatePhone } from '../storage/phone';
import { applyChanges } from '../storage/records';
import type { Db } from '../storage/schema';
import { rowsOf } from '../storage/statement';
import { recordEffects, RowChanges } from './local-effects';
import { nextNumber } from './numbers';
import { phoneContext } from './replay';

/** What a form hands in. The device adds the time, the day and the document's number. */
export interface SubmissionOf<K extends CommandKind> {
  /** Made when the form opens, so that a double tap is one command. */
  id: Id;
  kind: K;
  payload: Omit<Payloads[K], 'number'>;
  /** The key of a draft to remove in the same transaction. */
  clearDraft?: string;
}

export type Submission = { [K in CommandKind]: SubmissionOf<K> }[CommandKind];

export type SubmitResult<K extends CommandKind = CommandKind> =
  /** `flags` are warnings, such as a credit limit passed. */
  | { ok: true; command: CommandOf<K>; flags: Reason[] }
  /** Nothing was stored. */
  | { ok: false; reason: Reason };

type Refusal = Extract<SubmitResult, { ok: false }>;

interface Accepted {
  ok: true;
  command: Command;
  flags: Reason[];
  json: string;
  effects: Effect[];
  facts: Facts;
  /** The phone's counters once this command has taken its number. */
  sequences?: string;
}

function isTooLarge(json: string): boolean {
  const { commandBytes } = SYNC_LIMITS;
  return json.length * 3 > commandBytes && strToU8(json).length > commandBytes;
}

async function judge(
  db: Db,
  userId: Id,
  now: EpochMs,
  submission: Submission,
): Promise<Accepted | Refusal> {
  const facts = factsIn(db);
  const day = await facts.run(({ company }) => dayOf(now, company.timeZone));
  const series = ruleOf(submission).series?.(submission.payload);
  const numbered = series === undefined ? undefined : await nextNumber(db, series);
  const { id, kind } = submission;
  const payload = numbered
    ? { ...submission.payload, number: numbered.number }
    : submission.payload;
  const json = JSON.stringify({ id, kind, v: COMMAND_VERSION, at: now, day, payload });
  if (isTooLarge(json)) return { ok: false, reason: { code: 'too_large' } };

  // What is judged is what will be sent, so an undefined field or a NaN means the same on both sides.
  const command = JSON.parse(json) as Command;
  const fault = checkCommand(command);
  if (fault) return { ok: false, reason: fault };

  const context = await facts.run(() => phoneContext(facts, userId, day));
  await facts.load(prefetchNeeds([command], context));
  const { verdict, effects } = await facts.run(() => decide(command, facts, context));
  if (verdict.status !== 'accepted') return { ok: false, reason: verdict.reason };
  return {
    ok: true,
    command,
    flags: verdict.flags ?? [],
    json,
    effects,
    facts,
    sequences: numbered?.sequences,
  };
}

/** A second tap may have a later fix of the phone's place. */
function contentOf({ kind, payload }: Submission | Command): string {
  return JSON.stringify([kind, { ...payload, number: undefined, place: undefined }]);
}

async function earlierResult(db: Db, submission: Submission): Promise<SubmitResult | undefined> {
  const [row] = await rowsOf<{ command: string }>(
    db,
    'select command from outbox where id = ?',
    submission.id,
  );
  if (!row) return undefined;
  const command = JSON.parse(row.command) as Command;
  return contentOf(command) === contentOf(submission)
    ? { ok: true, command, flags: [] }
    : { ok: false, reason: { code: 'duplicate_value', field: 'id' } };
}

function resultOf(judged: Accepted | Refusal): SubmitResult {
  return judged.ok ? { ok: true, command: judged.command, flags: judged.flags } : judged;
}

export async function previewCommand(
  db: Db,
  userId: Id,
  now: EpochMs,
  submission: Submission,
): Promise<SubmitResult> {
  return (
    (await earlierResult(db, submission)) ?? resultOf(await judge(db, userId, now, submission))
  );
}

async function enqueue(
  db: Db,
  { command, json, effects, facts, sequences }: Accepted,
): Promise<void> {
  const changes = new RowChanges();
  const undo = await recordEffects(effects, facts, changes, {
    allNew: ruleOf(command).selfContained ?? false,
  });
  await applyChanges(db, changes);
  const insert = `insert into outbox (id, kind, state, undo, command) values (?, ?, 'queued', ?, ?)`;
  await rowsOf(db, insert, command.id, command.kind, JSON.stringify(undo), json);
  if (sequences) await updatePhone(db, { sequences });
}

/** Stores the command, its number and its effects, inside the caller's transaction. */
export async function submitCommand(
  db: Db,
  userId: Id,
  now: EpochMs,
  submission: Submission,
): Promise<{ result: SubmitResult; queued: boolean }> {
  const { clearDraft } = submission;
  let result = await earlierResult(db, submission);
  const isNew = result === undefined;
  if (!result) {
    const judged = await judge(db, userId, now, submission);
    if (judged.ok) await enqueue(db, judged);
    result = resultOf(judged);
  }
  if (result.ok && clearDraft !== undefined) await removeDraft(db, clearDraft);
  return { result, queued: isNew && result.ok };
}
