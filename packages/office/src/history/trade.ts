import type { Day, DayTotals, Id, TradeTotals } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { sql } from 'kysely';
import { type Books, readBooks, selectRecords } from '../books/books';
import { readHead } from '../books/head';
import type { Actor, Office } from '../office';
import { writeCompany } from '../write-company';
import { staleDays, tallyDay, tradingDays } from './tally-days';

const DAYS_PER_WRITE = 31;

async function tallyDays(books: Books, days: Day[], userId?: Id): Promise<DayTotals[]> {
  const rows: DayTotals[] = [];
  for (const day of days) rows.push({ id: day, totals: await tallyDay(books, day, userId) });
  return rows;
}

async function refresh(office: Office, companyId: Id): Promise<void> {
  const { head, days } = await readBooks(office, companyId, async (books) => {
    const head = await readHead(books.engine, books.db, companyId);
    return { head, days: await staleDays(books, head) };
  });
  let lastWritten = head.changes.dayTotals;
  for (let start = 0; start < days.length; start += DAYS_PER_WRITE) {
    const part = days.slice(start, start + DAYS_PER_WRITE);
    const rows = await readBooks(office, companyId, (books) => tallyDays(books, part));
    const overtaken = await writeCompany(office, companyId, async (write) => {
      // Another process is at the same job, and its figures may be the newer ones.
      if (write.head.changes.dayTotals !== lastWritten) return true;
      await write.put('dayTotals', rows);
      if (start + DAYS_PER_WRITE >= days.length) write.head.totalsVersion = head.version;
      lastWritten = write.version;
      return false;
    });
    if (overtaken) return;
  }
}

/** Recounts the days that have changed. Counting takes no lock, so booking never waits for it. */
export function refreshDayTotals(office: Office, companyId: Id): Promise<void> {
  return office.inTurn(`totals ${companyId}`, () => refresh(office, companyId));
}

/** The company's trade on each day that had any. It is exact even where the stored totals lag. */
export async function companyTradeByDay(
  books: Books,
  { from, to }: DayRange,
): Promise<[Day, TradeTotals][]> {
  const stale = await staleDays(books, await readHead(books.engine, books.db, books.companyId));
  const rows = [
    ...(await selectRecords(books, 'dayTotals', sql`"id" >= ${from} and "id" <= ${to}`)),
    ...(await tallyDays(
      books,
      stale.filter((day) => day >= from && day <= to),
    )),
  ];
  return [...new Map(rows.map(({ id, totals }) => [id, totals]))].sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
}

/** The user's own trade, or the company's for an admin. */
export async function tradeByDay(
  office: Office,
  actor: Actor,
  range: DayRange,
): Promise<[Day, TradeTotals][]> {
  if (actor.role === 'admin') await refreshDayTotals(office, actor.companyId);
  return readBooks(office, actor.companyId, async (books) => {
    if (actor.role === 'admin') return companyTradeByDay(books, range);
    const rows = await tallyDays(books, await tradingDays(books, range, actor.id), actor.id);
    return rows.map(({ id, totals }) => [id, totals]);
  });
}
