import { type Id, type Method, mergeTotals, type Minor, Tally } from '@fob/domain';
import type { CollectionsReport, DayRange } from '@fob/protocol';
import { sql } from 'kysely';
import { namesOf } from '../lists/names';
import type { Reading } from '../lists/reading';
import { daysOf, letOthersRun } from './range';

export async function collectionsReport(
  reading: Reading,
  range: DayRange,
): Promise<CollectionsReport> {
  const tallies = new Map<Id, Tally>();
  for (const day of daysOf(range)) {
    const sums = await reading.select<{ userId: Id; method: Method; amountMinor: Minor }>(
      sql`select "userId", "method", sum("amountMinor") as "amountMinor"
        ${reading.from('ledger', sql`"day" = ${day} and "method" is not null`)}
        group by "userId", "method"`,
    );
    for (const sum of sums) {
      const tally = tallies.get(sum.userId) ?? new Tally();
      tallies.set(sum.userId, tally);
      tally.addEntry(sum);
    }
    if (sums.length > 0) await letOthersRun();
  }
  const names = await namesOf(reading, 'users', [...tallies.keys()]);
  const users = Array.from(tallies, ([id, tally]) => ({
    id,
    name: names.get(id) ?? '',
    collections: tally.totals().collections,
  }));
  return {
    users: users.sort((a, b) => a.name.localeCompare(b.name)),
    totals: mergeTotals(Array.from(tallies.values(), (tally) => tally.totals())).collections,
  };
}
