import { describe, expect, it } from 'vitest';
import type { Safeguard } from './faults';
import { simulate } from './simulate';
import { addTo, emptySummary, summaryOf } from './summary';

const QUICK_SEEDS = 30;

describe('the fault simulation', () => {
  it('passes its first seeds, which reach every kind of command and of fault', async () => {
    const summary = emptySummary();
    for (let seed = 1; seed <= QUICK_SEEDS; seed++) {
      const result = await simulate(seed);
      expect(result.failures, `seed ${seed}`).toEqual([]);
      addTo(summary, summaryOf(result));
    }
    const counts = Object.entries({ ...summary.commands, ...summary.faults });
    expect(counts.filter(([, count]) => count === 0)).toEqual([]);
    const commands = Object.values(summary.commands).reduce((sum, count) => sum + count);
    expect(commands / QUICK_SEEDS).toBeGreaterThanOrEqual(100);
  }, 180_000);

  it('replays a seed exactly', async () => {
    const [first, other, again] = [await simulate(7), await simulate(8), await simulate(7)];
    expect(again).toEqual(first);
    expect(other.digest).not.toBe(first.digest);
  });

  const harms: Record<Safeguard, RegExp> = {
    storedVerdicts: /^On phone|^In the office|verify/,
    cursorToken: /^On phone|never reached|lacks|should not hold/,
    phoneTransaction: /^On phone|is stored|should not hold|lacks/,
    serverTransaction: /^On phone|^In the office|count of records|verify/,
    retainedCommands: /never reached|^On phone/,
  };

  it.each(Object.keys(harms) as Safeguard[])(
    'fails without %s',
    async (without) => {
      const failures: string[] = [];
      for (
        let seed = 1;
        seed <= 100 && !failures.some((text) => harms[without].test(text));
        seed++
      ) {
        failures.push(...(await simulate(seed, { without })).failures);
      }
      expect(failures).toContainEqual(expect.stringMatching(harms[without]));
    },
    180_000,
  );
});
