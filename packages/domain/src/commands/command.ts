import type { Facts, Need } from '../facts';
import type { Reason } from '../reasons';
import type { Records, Role, TableName } from '../records';
import type { Day, EpochMs, Id } from '../units';
import type { Payloads } from './payloads';

export type CommandKind = keyof Payloads;

/** The format of the commands that this release writes. */
export const COMMAND_VERSION = 1;

/** One action of one user. Immutable. Records that it makes take its id, or ids derived from it. */
export interface CommandOf<K extends CommandKind> {
  id: Id;
  kind: K;
  v: typeof COMMAND_VERSION;
  at: EpochMs;
  day: Day;
  payload: Payloads[K];
}

export type Command = { [K in CommandKind]: CommandOf<K> }[CommandKind];

export type Verdict =
  /** `flags` is present when the office should look at it. */
  | { status: 'accepted'; flags?: Reason[] }
  | { status: 'rejected'; reason: Reason }
  | { status: 'held'; reason: Reason };

export type Effect = {
  [T in TableName]:
    | { op: 'put'; table: T; row: Records[T] }
    | { op: 'patch'; table: T; id: Id; fields: Partial<Records[T]> }
    | { op: 'remove'; table: T; id: Id };
}[TableName];

export interface Decision {
  verdict: Verdict;
  /** To be stored with the verdict. A held or rejected command from the field has some too. */
  effects: Effect[];
}

/**
 * Where a command is being decided.
 * - `phone`: as the user acts. Whatever would not be accepted is refused, with no effects.
 * - `field`: on the server, from a phone's queue. The shop already holds the paper.
 * - `direct`: on the server, from the console or a REST call, whose sender can still correct it.
 */
export type Origin = 'phone' | 'field' | 'direct';

export interface Context {
  actor: { id: Id; role: Role };
  origin: Origin;
  /** The company's day by the deciding machine's clock. */
  today: Day;
  /** The verdict that the phone was given before the server was restored from a backup. */
  prior?: Verdict;
  /** The office has looked at this held command and lets it pass the holds that it may waive. */
  approved?: boolean;
}

/** The letter between a phone's prefix and the sequence. Invoices have none. */
export type NumberSeries = '' | 'O' | 'R' | 'C';

/** All that is known of one kind of command. Every function is pure. */
export interface Rule<K extends CommandKind> {
  adminOnly?: true;
  /**
   * On a phone, the effects are new rows that follow from the command alone, and the server makes
   * the same rows on accepting it. So they need be neither sent back nor worked out again.
   */
  selfContained?: true;
  series?(payload: Omit<Payloads[K], 'number'>): NumberSeries;
  /** Facts that a batch should load together. Only a hint: what is missed is loaded when read. */
  prefetch?(command: CommandOf<K>, context: Context): Need[];
  /** Everything that is wrong. The reasons' codes decide between flag, hold and rejection. */
  check(command: CommandOf<K>, facts: Facts, context: Context): Reason[];
  effects(command: CommandOf<K>, facts: Facts, context: Context): Effect[];
  whenHeld?(command: CommandOf<K>, context: Context): Effect[];
  whenRejected?(command: CommandOf<K>, facts: Facts, context: Context, reason: Reason): Effect[];
}
