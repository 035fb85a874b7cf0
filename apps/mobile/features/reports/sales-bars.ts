import { addDays, type Day, daysBetween, type Minor, type TradeTotals } from '@fob/domain';
import type { DayRange } from '@fob/protocol';

/** More bars than this would be too thin to read on a phone. */
const MOST_DAYS = 45;
const MOST_MONTHS = 36;

export interface SalesBars {
  unit: 'day' | 'month';
  /** `part` is the day of the month, or the month. */
  bars: { part: number; salesMinor: Minor }[];
}

/** One bar for each day of the range, with or without trade, or for each of its last months. */
export function salesBars(days: [Day, TradeTotals][], { from, to }: DayRange): SalesBars {
  const length = daysBetween(from, to) + 1;
  const unit = length > MOST_DAYS ? 'month' : 'day';
  const keyOf = (day: Day): string => (unit === 'day' ? day : day.slice(0, 7));
  const sales = new Map<string, Minor>();
  for (let ago = Math.min(length, MOST_MONTHS * 30) - 1; ago >= 0; ago--) {
    sales.set(keyOf(addDays(to, -ago)), 0);
  }
  for (const [day, { salesMinor }] of days) {
    const before = sales.get(keyOf(day));
    if (before !== undefined) sales.set(keyOf(day), before + salesMinor);
  }
  return {
    unit,
    bars: Array.from(sales, ([key, salesMinor]) => ({ part: Number(key.slice(-2)), salesMinor })),
  };
}
