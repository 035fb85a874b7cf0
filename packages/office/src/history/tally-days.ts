import { type Day, type Id, type Line, Tally, type TradeTotals } from '@fob/domain';
import type { DayRange, Stored } from '@fob/protocol';
import { sql } from 'kysely';
import type { Books } from '../books/books';
import { changedSince, type Head } from '../books/head';

const COUNTED = {
  orders: ['customerId', 'state', 'totalMinor'],
  invoices: ['customerId', 'kind', 'totalMinor', 'lines'],
  ledger: ['method', 'amountMinor'],
  expenses: ['category', 'amountMinor'],
  visits: ['customerId', 'status'],
} as const;

type CountedTable = keyof typeof COUNTED;

const COUNTED_TABLES = Object.keys(COUNTED) as CountedTable[];

/** Only the columns in `COUNTED` are present. */
async function countedRows<T extends CountedTable>(
  { db, companyId }: Books,
  table: T,
  day: Day,
  userId: Id | undefined,
): Promise<Stored<T>[]> {
  const columns = sql.join(COUNTED[table].map((column) => sql.id(column)));
  const ofUser = userId === undefined ? sql`` : sql`and "userId" = ${userId}`;
  const { rows } = await sql<Stored<T>>`select ${columns} from ${sql.id(table)}
    where "companyId" = ${companyId} and "day" = ${day} ${ofUser}`.execute(db);
  return rows;
}

/** One day's trade, of one user or of the whole company, counted from its records. */
export async function tallyDay(books: Books, day: Day, userId?: Id): Promise<TradeTotals> {
  const rows = <T extends CountedTable>(table: T): Promise<Stored<T>[]> =>
    countedRows(books, table, day, userId);
  const tally = new Tally();
  for (const order of await rows('orders')) tally.addOrder(order);
  for (const invoice of await rows('invoices')) {
    tally.addInvoice({ ...invoice, lines: JSON.parse(invoice.lines) as Line[] });
  }
  for (const entry of await rows('ledger')) tally.addEntry(entry);
  for (const expense of await rows('expenses')) tally.addExpense(expense);
  for (const visit of await rows('visits')) tally.addVisit(visit);
  return tally.totals();
}

async function distinctDays(
  { db, companyId }: Books,
  tables: CountedTable[],
  where: unknown,
): Promise<Day[]> {
  const days = new Set<Day>();
  for (const table of tables) {
    // Concatenation keeps the planner from walking every day's index entries to spare a sort.
    const { rows } = await sql<{ day: Day }>`select distinct "day" || '' as "day"
      from ${sql.id(table)} where "companyId" = ${companyId} and ${where}`.execute(db);
    for (const { day } of rows) days.add(day);
  }
  return [...days].sort();
}

/** The days of a range on which there was any trade, or any by this user. */
export function tradingDays(books: Books, { from, to }: DayRange, userId?: Id): Promise<Day[]> {
  const ofUser = userId === undefined ? sql`` : sql`and "userId" = ${userId}`;
  return distinctDays(books, COUNTED_TABLES, sql`"day" >= ${from} and "day" <= ${to} ${ofUser}`);
}

function staleTables(head: Head): CountedTable[] {
  return COUNTED_TABLES.filter((table) => changedSince(head, table, head.totalsVersion));
}

export function hasStaleTotals(head: Head): boolean {
  return staleTables(head).length > 0;
}

/** The days whose records have changed since `dayTotals` were last brought up to date. */
export function staleDays(books: Books, head: Head): Promise<Day[]> {
  return distinctDays(books, staleTables(head), sql`"version" > ${head.totalsVersion}`);
}
