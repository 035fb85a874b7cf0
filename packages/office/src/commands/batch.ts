import {
  type Command,
  type Context,
  dayOf,
  documentNumber,
  type Effect,
  type Id,
  type NumberSeries,
  prefetchNeeds,
  type Reason,
  ruleOf,
  RULES,
  type Verdict,
} from '@fob/domain';
import { TABLES } from '@fob/protocol';
import type { CompanyWrite, VerdictEntry } from '../books/company-write';
import type { Actor } from '../office';
import { contentHash } from './content-hash';
import { conclude, rehear, storedVerdicts } from './held';
import { isCashReceipt, judge } from './judge';
import { type Arrival, malformedEntry, verdictEntry } from './verdict-entry';

/** Phones' prefixes are longer, so the office's numbers never meet theirs. */
export const OFFICE_PREFIX = 'HQ';

const STORABLE_ID = /^[\x20-\x7e]{1,200}$/;

export interface Submission {
  command: Command;
  /** What the sender sent, where the caller filled in the rest. A resend must repeat only this. */
  content?: unknown;
  /** The verdict that a phone was given before the server was restored from a backup. */
  prior?: Verdict;
}

export type Outcome =
  | { id: Id; conflict?: undefined; verdict: Verdict; resent: boolean }
  /** The id is known, with other content or from another user. Nothing was done. */
  | { id: Id; conflict: true };

/** The phone that sent a self-contained command has these rows of it already. */
function isOwnRow({ op, table }: Effect): boolean {
  const { audience } = TABLES[table];
  return op === 'put' && (audience === 'shop' || audience === 'user');
}

function withNumber(command: Command, number: string): Command {
  return { ...command, payload: { ...command.payload, number } } as Command;
}

/** The series of the number that a direct command leaves to the office. It may yet be malformed. */
function wantedSeries({ kind, payload }: Command): NumberSeries | undefined {
  if (!Object.hasOwn(RULES, kind) || Reflect.get(Object(payload), 'number') !== '')
    return undefined;
  return ruleOf({ kind }).series?.(payload);
}

/** Runs one user's commands, oldest first, within one write. */
export class Batch {
  private readonly known = new Map<Id, VerdictEntry>();

  private constructor(
    private readonly write: CompanyWrite,
    private readonly context: Context,
  ) {}

  static async run(
    write: CompanyWrite,
    actor: Actor,
    origin: 'field' | 'direct',
    submissions: Submission[],
  ): Promise<Outcome[]> {
    const { timeZone } = await write.facts.run((facts) => facts.company);
    const batch = new Batch(write, { actor, origin, today: dayOf(write.now, timeZone) });
    const faults = submissions.map(({ command }) =>
      write.office.checkCommand(batch.numbered(command)),
    );
    await batch.prefetch(submissions, faults);
    const outcomes: Outcome[] = [];
    for (const [index, submission] of submissions.entries()) {
      outcomes.push(await batch.submit(submission, faults[index]));
    }
    return outcomes;
  }

  private async prefetch(submissions: Submission[], faults: (Reason | undefined)[]): Promise<void> {
    const commands = submissions.map(({ command }) => command);
    const ids = commands.map(({ id }) => id).filter((id) => STORABLE_ID.test(id));
    for (const entry of await storedVerdicts(this.write, ids)) this.known.set(entry.id, entry);
    const fresh = commands.filter(({ id }, index) => !faults[index] && !this.known.has(id));
    const numbered = fresh.map((command) => this.numbered(command));
    await this.write.facts.load(prefetchNeeds(numbered, this.context));
  }

  private async submit(submission: Submission, fault: Reason | undefined): Promise<Outcome> {
    const { id } = submission.command;
    const hash = this.hashOf(submission);
    const known = this.known.get(id);
    if (known) {
      if (known.hash !== hash || known.userId !== this.context.actor.id)
        return { id, conflict: true };
      return { id, verdict: await this.repeat(known, submission), resent: true };
    }
    const { actor, origin } = this.context;
    const sequence = this.write.nextSequence();
    const arrival = { sequence, userId: actor.id, origin, receivedAt: this.write.now, hash };
    const verdict = fault ? this.refuse(id, fault, arrival) : await this.hear(submission, arrival);
    return { id, verdict, resent: false };
  }

  /** The office dates a direct command, so its date is not part of what was sent. */
  private hashOf({ command, content }: Submission): string {
    if (this.context.origin === 'field') return contentHash(command);
    return contentHash([command.kind, content ?? command.payload]);
  }

  private refuse(id: Id, reason: Reason, arrival: Arrival): Verdict {
    const verdict: Verdict = { status: 'rejected', reason };
    if (STORABLE_ID.test(id)) this.store(malformedEntry(id, verdict, arrival));
    return verdict;
  }

  private async hear(submission: Submission, arrival: Arrival): Promise<Verdict> {
    const { write } = this;
    const command = this.numbered(submission.command);
    const prior = priorOf(submission);
    const context = prior ? { ...this.context, prior } : this.context;
    const { verdict, effects } = await judge(write, command, context);
    const accepted = verdict.status === 'accepted';
    const onPhone = accepted && context.origin === 'field' && ruleOf(command).selfContained;
    // After a restore the phone has dropped its rows, and needs even its own again.
    write.apply(effects, onPhone && !prior ? isOwnRow : undefined);
    this.store(verdictEntry(command, verdict, arrival, prior));
    if (verdict.status === 'held') write.head.heldCount += 1;
    if (accepted) this.useNumber(submission.command);
    return verdict;
  }

  /** A restored backup may still hold a command that the office has since rejected. */
  private async repeat(known: VerdictEntry, submission: Submission): Promise<Verdict> {
    const prior = priorOf(submission);
    if (known.status !== 'held' || prior?.status !== 'rejected') {
      return JSON.parse(known.verdict) as Verdict;
    }
    const rehearing = await rehear(this.write, known, { prior });
    conclude(this.write, rehearing);
    this.known.set(known.id, rehearing.entry);
    return rehearing.verdict;
  }

  private store(entry: VerdictEntry): void {
    this.known.set(entry.id, entry);
    this.write.storeVerdict(entry, this.context.origin === 'field');
  }

  private numbered(command: Command): Command {
    const series = this.context.origin === 'direct' ? wantedSeries(command) : undefined;
    if (series === undefined) return command;
    const sequence = (this.write.head.numbers[series] ?? 0) + 1;
    return withNumber(command, documentNumber(OFFICE_PREFIX, series, sequence));
  }

  /** Only an accepted command takes its number, so the office's series have no gaps. */
  private useNumber(command: Command): void {
    const series = this.context.origin === 'direct' ? wantedSeries(command) : undefined;
    const { numbers } = this.write.head;
    if (series !== undefined) numbers[series] = (numbers[series] ?? 0) + 1;
  }
}

/** The office never rejects cash, so a phone that says otherwise is not believed. */
function priorOf({ command, prior }: Submission): Verdict | undefined {
  return prior?.status === 'rejected' && isCashReceipt(command) ? undefined : prior;
}
