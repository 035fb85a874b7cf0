import { HISTORY_DAYS } from './limits';
import type { Day, EpochMs } from './units';

const DAY_MS = 86_400_000;

const calendars = new Map<string, Intl.DateTimeFormat>();

function calendarOf(timeZone: string): Intl.DateTimeFormat {
  let calendar = calendars.get(timeZone);
  if (!calendar) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    calendar = new Intl.DateTimeFormat('en-US', { ...parts, timeZone });
    calendars.set(timeZone, calendar);
  }
  return calendar;
}

/** The day that an instant falls on in a time zone. */
export function dayOf(at: EpochMs, timeZone: string): Day {
  const [month, day, year] = calendarOf(timeZone).format(at).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    calendarOf(name);
    return true;
  } catch {
    return false;
  }
}

export function isDay(text: string): boolean {
  if (!/^(19[7-9]|20\d)\d-\d\d-\d\d$/.test(text) || Number.isNaN(Date.parse(text))) return false;
  // Engines roll 30 February over into March.
  return addDays(text, 0) === text;
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** Where phones' history starts. It moves monthly, so that balances are seldom sent again. */
export function historyStart(today: Day): Day {
  return `${addDays(today, -HISTORY_DAYS).slice(0, 7)}-01`;
}
