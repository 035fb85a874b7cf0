import { type Day, dayOf, type EpochMs, isDay } from '@fob/domain';
import { Type } from '@sinclair/typebox';
import { invalidField } from '../http/problem';

export const DateOrTime = Type.String({
  maxLength: 40,
  description: 'A day in the company’s time zone, or an ISO 8601 time with its offset',
  examples: ['2026-03-10', '2026-03-10T09:30:00+05:00'],
});

const HOUR_MS = 3_600_000;
const ZONED_TIME = /^T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

function startOf(day: Day, timeZone: string): EpochMs {
  // No zone is more than 14 hours ahead, and all differ by whole quarters of an hour.
  let at = Date.parse(day) - 14 * HOUR_MS;
  while (dayOf(at, timeZone) < day) at += HOUR_MS / 4;
  return at;
}

/** A time without an offset could be anyone's, so it is not read. */
export function parseTime(text: string, timeZone: string): EpochMs | undefined {
  if (isDay(text)) return startOf(text, timeZone);
  const wellFormed = isDay(text.slice(0, 10)) && ZONED_TIME.test(text.slice(10));
  return wellFormed && !Number.isNaN(Date.parse(text)) ? Date.parse(text) : undefined;
}

/** When something was done. A day alone means its noon, or now if it is today. */
export function readMoment(
  text: string | undefined,
  field: string,
  { now, timeZone }: { now: EpochMs; timeZone: string },
): { at: EpochMs; day: Day } {
  const today = dayOf(now, timeZone);
  if (text === undefined || text === today) return { at: now, day: today };
  const at = parseTime(text, timeZone);
  if (at === undefined) {
    throw invalidField(field, 'must be like 2026-03-10 or 2026-03-10T09:30:00+05:00');
  }
  return { at: isDay(text) ? at + 12 * HOUR_MS : at, day: dayOf(at, timeZone) };
}

export function showTime(at: EpochMs): string {
  return new Date(at).toISOString();
}
