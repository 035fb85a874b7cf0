import { addDays } from '../days';
import type { Facts, Need } from '../facts';
import { type Reason, type ReasonCode, SEVERITY } from '../reasons';
import type { Command, Context, Decision, Effect, Verdict } from './command';
import { ruleOf } from './rules';

/** Holds that the office may lift without correcting anything. */
const WAIVABLE: ReadonlySet<ReasonCode> = new Set(['not_your_route', 'adjustments_withdrawn']);

/** Holds that mean that someone else's command has already had this one's effect. */
const CONTESTED: ReadonlySet<ReasonCode> = new Set(['already_delivered', 'excess_return']);

/** Rejections that a restored server may find only because it has lost the record. */
const MISSING: ReadonlySet<ReasonCode> = new Set(['unknown_product', 'unknown_record']);

/** Flags that stop a sale on the phone when the company's policy is to block. */
const CREDIT: ReadonlySet<ReasonCode> = new Set(['over_credit_limit', 'overdue']);

/** Flags that excuse an offline phone, but not a sender who can see the books as they are. */
const ONLY_IF_OFFLINE: ReadonlySet<ReasonCode> = new Set(['order_changed']);

/** A long order with old prices is reviewed once, not once for each line. */
const MAX_FLAGS = 20;

export function isWaivable({ code }: Reason): boolean {
  return WAIVABLE.has(code);
}

/** Whether a phone goes on showing what a held command did, while the office looks at it. */
export function keepsLocalEffects(verdict: Verdict): boolean {
  return verdict.status === 'held' && !CONTESTED.has(verdict.reason.code);
}

function severityOf({ code }: Reason, facts: Facts, context: Context): string | null {
  const { origin, approved, prior } = context;
  const severity = SEVERITY[code];
  if (origin !== 'field') {
    const blocked =
      origin === 'phone' && CREDIT.has(code) && facts.company.creditPolicy === 'block';
    return severity !== 'flag' || blocked || ONLY_IF_OFFLINE.has(code) ? 'reject' : 'flag';
  }
  if (approved && WAIVABLE.has(code)) return null;
  if (prior?.status !== 'accepted') return severity;
  // It was accepted before the restore: only what was lost with it, or done twice, can stop it now.
  if (MISSING.has(code)) return 'hold';
  if (code === 'inactive_product') return 'flag';
  return severity;
}

function dateFindings({ day, payload }: Command, { today }: Context): Reason[] {
  const dated =
    'day' in payload && payload.day !== undefined && payload.day > day ? payload.day : day;
  // A day's grace covers a clock that is a little fast around midnight.
  return dated > today && dated > addDays(today, 1) ? [{ code: 'future_date', field: 'day' }] : [];
}

function verdictOn(command: Command, facts: Facts, context: Context): Verdict {
  if (context.prior?.status === 'rejected') return context.prior;
  const rule = ruleOf(command);
  if (rule.adminOnly && context.actor.role !== 'admin') {
    return { status: 'rejected', reason: { code: 'not_allowed' } };
  }
  const findings = [...rule.check(command, facts, context), ...dateFindings(command, context)];
  const graded = (severity: string): Reason[] =>
    findings.filter((finding) => severityOf(finding, facts, context) === severity);

  const [rejection] = graded('reject');
  if (rejection) return { status: 'rejected', reason: rejection };
  const [hold] = graded('hold');
  if (hold) return { status: 'held', reason: hold };
  const flags = graded('flag').slice(0, MAX_FLAGS);
  return flags.length > 0 ? { status: 'accepted', flags } : { status: 'accepted' };
}

/**
 * The one function from a command to its verdict and effects, on the phone and on the server.
 * Call it through `facts.run`, and give the effects to `facts.apply` before the next command.
 */
export function decide(command: Command, facts: Facts, context: Context): Decision {
  const rule = ruleOf(command);
  const verdict = verdictOn(command, facts, context);
  if (verdict.status === 'accepted')
    return { verdict, effects: rule.effects(command, facts, context) };
  if (context.origin !== 'field') return { verdict, effects: [] };
  const effects =
    verdict.status === 'held'
      ? rule.whenHeld?.(command, context)
      : rule.whenRejected?.(command, facts, context, verdict.reason);
  return { verdict, effects: effects ?? [] };
}

/**
 * What a queued command does to a phone's books after a download has changed them. It is not judged
 * again, as that is now the server's job, but it has no effect where another command got there first.
 */
export function replayEffects(command: Command, facts: Facts, context: Context): Effect[] {
  return ruleOf(command).effects(command, facts, { ...context, origin: 'phone' });
}

/** What to give `facts.load` before deciding a batch. */
export function prefetchNeeds(commands: readonly Command[], context: Context): Need[] {
  return commands.flatMap((command) => ruleOf(command).prefetch?.(command, context) ?? []);
}
