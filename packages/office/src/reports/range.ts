import { addDays, type Day, daysBetween } from '@fob/domain';
import { type DayRange, REPORT_LIMITS } from '@fob/protocol';
import { QueryError } from '../lists/reading';

/** Each day of the range, which is refused if it runs backwards or is too long. */
export function daysOf({ from, to }: DayRange): Day[] {
  const length = daysBetween(from, to) + 1;
  if (length < 1) throw new QueryError('to', 'may not be before the first day');
  if (length > REPORT_LIMITS.rangeDays) {
    throw new QueryError('to', `a report covers at most ${REPORT_LIMITS.rangeDays} days`);
  }
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** SQLite answers without leaving the thread, so a long report must let phones in between parts. */
export function letOthersRun(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
