import { COMMAND_KINDS } from '@fob/domain';
import { FAULTS } from './faults';
import type { RunResult } from './simulate';

type Counts = Record<string, number>;

export interface Summary {
  seeds: number;
  /** The number of seeds that failed. */
  failures: number;
  /** Commands that a phone stored or the office applied, by kind. */
  commands: Counts;
  /** Faults that struck, by kind. */
  faults: Counts;
}

/** Every kind is listed, so that one that no run reached shows as zero. */
export function emptySummary(): Summary {
  const zeros = (kinds: string[]): Counts => Object.fromEntries(kinds.map((kind) => [kind, 0]));
  return { seeds: 0, failures: 0, commands: zeros(COMMAND_KINDS), faults: zeros(FAULTS) };
}

export function summaryOf({ failures, commands, faults }: RunResult): Summary {
  return { seeds: 1, failures: Number(failures.length > 0), commands, faults };
}

export function addTo(total: Summary, part: Summary): Summary {
  total.seeds += part.seeds;
  total.failures += part.failures;
  for (const group of ['commands', 'faults'] as const) {
    for (const [kind, count] of Object.entries(part[group]))
      total[group][kind] = (total[group][kind] ?? 0) + count;
  }
  return total;
}
