import {
  type CashDay,
  cashDayId,
  type CashEntry,
  type Day,
  type Expense,
  type Minor,
} from '@fob/domain';
import { type Register, registerOf, suggestedOpening } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { sql } from 'kysely';
import { findRecord, recordsById, selectRecords } from '../storage/records';
import type { Reading } from './query';
import { type SyncMark, syncMarks } from './sync-marks';

export interface MarkedExpense extends Expense {
  mark: SyncMark;
}

export interface CashRegister extends Register {
  day: Day;
  /** Null until the opening cash is entered. Closed once it has `closedAt`. */
  cashDay: CashDay | null;
  mark: SyncMark;
  suggestedOpeningMinor: Minor;
  /** Newest first. */
  entries: (CashEntry & { customerName: string; mark: SyncMark })[];
  expenses: MarkedExpense[];
  /** Earlier days on which cash moved and that are not closed, newest first. */
  unclosedDays: Day[];
}

const UNCLOSED_DAYS = 7;

/** The user's own, newest first. */
export async function expenses(
  { db, userId }: Reading,
  { from, to }: DayRange,
): Promise<MarkedExpense[]> {
  const days = 'cashDayId between ? and ? order by day desc, at desc';
  const found = await selectRecords(
    db,
    'expenses',
    days,
    cashDayId(userId, from),
    cashDayId(userId, to),
  );
  const markOf = await syncMarks(
    db,
    found.map(({ id }) => id),
  );
  return found.map((expense) => ({ ...expense, mark: markOf(expense.id) }));
}

/** The categories that the user has typed before, most used first. */
export async function expenseCategories({ db }: Reading): Promise<string[]> {
  const rows = await db
    .selectFrom('expenses')
    .select('category')
    .groupBy('category')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('category')
    .execute();
  return rows.map(({ category }) => category);
}

async function unclosedBefore({ db, userId }: Reading, day: Day): Promise<Day[]> {
  const own = sql`between ${cashDayId(userId, '')} and ${cashDayId(userId, day)}`;
  const { rows } = await sql<{ day: Day }>`
    select substr(id, -10) as day from (
      select cashDayId as id from cashEntries where cashDayId ${own}
      union select cashDayId from expenses where cashDayId ${own}
      union select id from cashDays where id ${own}
      except select id from cashDays where closedAt is not null)
    where day < ${day} order by day desc limit ${UNCLOSED_DAYS}`.execute(db);
  return rows.map((row) => row.day);
}

/** Today's, unless another day is named. */
export async function register(reading: Reading, chosenDay?: Day): Promise<CashRegister> {
  const { db, userId } = reading;
  const day = chosenDay ?? (await reading.today());
  const id = cashDayId(userId, day);
  const cashDay = await findRecord(db, 'cashDays', id);
  const entries = await selectRecords(db, 'cashEntries', 'cashDayId = ? order by at desc', id);
  const spent = await expenses(reading, { from: day, to: day });
  const shops = await recordsById(
    db,
    'customers',
    entries.map((entry) => entry.customerId),
  );
  const markOf = await syncMarks(db, [id, ...entries.map((entry) => entry.id)]);
  const [lastClosed] = await selectRecords(
    db,
    'cashDays',
    'userId = ? and day < ? and closedAt is not null order by day desc limit 1',
    userId,
    day,
  );
  return {
    ...registerOf(cashDay, entries, spent),
    day,
    cashDay: cashDay ?? null,
    mark: markOf(id),
    suggestedOpeningMinor: suggestedOpening(lastClosed),
    entries: entries.map((entry) => {
      const customerName = shops.get(entry.customerId)?.name ?? '';
      return { ...entry, customerName, mark: markOf(entry.id) };
    }),
    expenses: spent,
    unclosedDays: await unclosedBefore(reading, day),
  };
}
