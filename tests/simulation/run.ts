import { createHash } from 'node:crypto';
import { VirtualClock } from '@fob/device/testing';
import type { CommandKind, Id } from '@fob/domain';
import { Dice } from './dice';
import { isInjected } from './disk';
import type { Fault, Safeguard } from './faults';
import type { Deed } from './tally';

const START = Date.UTC(2026, 2, 10, 5);

export interface RunOptions {
  without?: Safeguard;
  /** Is told of each event, to follow a failing seed. */
  trace?(line: string): void;
}

/** What all parts of one run share: its time, its chance, and the record of what happened. */
export class Run {
  readonly clock = new VirtualClock(START);
  readonly dice: Dice;
  readonly commands: Partial<Record<CommandKind, number>> = {};
  readonly faults: Partial<Record<Fault, number>> = {};
  readonly failures: string[] = [];
  private readonly deeds = new Map<string, Deed>();
  private readonly events = createHash('sha256');

  constructor(
    seed: number,
    readonly options: RunOptions,
  ) {
    this.dice = new Dice(seed);
  }

  note(event: string): void {
    this.events.update(event);
    this.options.trace?.(`${((this.clock.now() - START) / 1000).toFixed(2)} ${event}`);
  }

  /** Of every event, requests and replies included. Equal for equal runs. */
  digest(): string {
    return this.events.copy().digest('hex');
  }

  countFault(fault: Fault, where = ''): void {
    this.faults[fault] = (this.faults[fault] ?? 0) + 1;
    this.note(`fault ${fault} ${where}`);
  }

  countCommand(kind: CommandKind): void {
    this.commands[kind] = (this.commands[kind] ?? 0) + 1;
  }

  /** A restored phone may use an id again, but never at the same moment. */
  remember(deed: Deed): void {
    this.deeds.set(`${deed.id} ${deed.at}`, deed);
  }

  deed(id: Id, at: number): Deed | undefined {
    return this.deeds.get(`${id} ${at}`);
  }

  fail(message: string): void {
    this.failures.push(message);
    this.note(`FAILURE ${message}`);
  }

  expectEqual(what: string, actual: unknown, expected: unknown): void {
    const [found, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
    if (found !== wanted) this.fail(`${what} is ${found}, not ${wanted}`);
  }

  /** For the errors of the product's own code. */
  onError = (error: unknown): void => {
    if (!isInjected(error))
      this.fail(`Unexpected error: ${error instanceof Error ? error.stack : error}`);
  };
}
