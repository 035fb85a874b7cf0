import { addDays, type Day, dayOf, type EpochMs, isDay } from '@fob/domain';
import type { FilterValue } from '@fob/protocol';
import { sql } from 'kysely';
import type { Filter } from './list';
import type { Condition, Reading } from './reading';

function matching(column: string, value: FilterValue, reading: Reading): Condition | undefined {
  if (value === null) return sql`${sql.ref(column)} is null`;
  if (typeof value === 'string') return sql`${sql.ref(column)} = ${value}`;
  return Array.isArray(value) ? reading.among(column, value) : undefined;
}

export function equals(column: string): Filter {
  return (value, reading) => matching(column, value, reading);
}

export function equalities(...columns: string[]): Record<string, Filter> {
  return Object.fromEntries(columns.map((column) => [column, equals(column)]));
}

/**
 * For a column that nearly always holds `usual`. Only the other rows are indexed, and a database
 * uses such an index when the query repeats its condition.
 */
export function mostly(column: string, usual: string): Filter {
  return (value, reading) => {
    const condition = matching(column, value, reading);
    if (!condition || [value].flat().includes(usual)) return condition;
    return sql`${condition} and ${sql.ref(column)} <> ${sql.lit(usual)}`;
  };
}

/** True for the rows that meet the condition, and false for the others. */
export function whether(condition: Condition): Filter {
  return (value) => {
    if (typeof value !== 'boolean') return undefined;
    return value ? sql`(${condition})` : sql`not (${condition})`;
  };
}

export function flag(column: string): Filter {
  return whether(sql`${sql.ref(column)} = 1`);
}

function byDay(condition: (day: Day, reading: Reading) => ReturnType<Filter>): Filter {
  return (value, reading) =>
    typeof value === 'string' && isDay(value) ? condition(value, reading) : undefined;
}

export function until(column: string): Filter {
  return byDay((day) => sql`${sql.ref(column)} <= ${day}`);
}

export const DAY_RANGE = { from: byDay((day) => sql`"day" >= ${day}`), to: until('day') };

const QUARTER_HOUR_MS = 900_000;
/** The zones furthest ahead are at UTC+14, and every zone's offset is in whole quarter hours. */
const MOST_AHEAD_MS = 56 * QUARTER_HOUR_MS;

function startOfDay(day: Day, timeZone: string): EpochMs {
  let at = Date.parse(day) - MOST_AHEAD_MS;
  while (dayOf(at, timeZone) < day) at += QUARTER_HOUR_MS;
  return at;
}

/** The company's days, for a table that holds only the moment. */
export function momentRange(column: string): Record<'from' | 'to', Filter> {
  const moment = sql.ref(column);
  const start = async (day: Day, reading: Reading): Promise<number> =>
    startOfDay(day, (await reading.company()).timeZone);
  return {
    from: byDay(async (day, reading) => sql`${moment} >= ${await start(day, reading)}`),
    to: byDay(async (day, reading) => sql`${moment} < ${await start(addDays(day, 1), reading)}`),
  };
}

export function ofShops(reading: Reading, condition: Condition): Condition {
  return sql`"customerId" in (select "id" ${reading.from('customers', condition)})`;
}

/** Work at the shops that are on the route today. */
export const onRoute: Filter = (value, reading) => {
  const condition = matching('routeId', value, reading);
  return condition && ofShops(reading, condition);
};
