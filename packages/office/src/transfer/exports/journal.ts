import {
  cashDayPostings,
  type Cheque,
  chequePostings,
  type Day,
  entryPostings,
  expensePostings,
  type Id,
  invoicePostings,
  isDay,
  type JournalAccount,
  type Posting,
} from '@fob/domain';
import type { ListFilter } from '@fob/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { type Books, readBooks, selectRecords } from '../../books/books';
import { QueryError } from '../../lists';
import type { Office } from '../../office';
import { groupBy } from '../group-by';
import {
  amount,
  type Column,
  day,
  type Export,
  number,
  referencesOf,
  shopColumns,
  spell,
  text,
  userColumn,
} from './definition';

const ACCOUNT_NAMES: Record<JournalAccount, string> = {
  receivables: 'Accounts receivable',
  sales: 'Sales',
  salesReturns: 'Sales returns',
  taxPayable: 'Tax payable',
  furtherTaxPayable: 'Further tax payable',
  cash: 'Cash',
  bank: 'Bank',
  chequesInHand: 'Cheques in hand',
  openingBalances: 'Opening balances',
  adjustments: 'Adjustments',
  expenses: 'Expenses',
  cashOverAndShort: 'Cash over and short',
};

/** One event in the books, whose postings add up to zero. */
interface JournalEntry {
  day: Day;
  kind: string;
  reference: string;
  customerId: Id | null;
  userId: Id;
  note: string;
  postings: Posting[];
}

type JournalLine = JournalEntry & Posting & { entryNumber: number };
type Source = Pick<JournalEntry, 'day' | 'userId'> & {
  customerId?: Id;
  number?: string;
  note?: string;
};

const COLUMNS: Column<JournalLine>[] = [
  number('entry', (line) => line.entryNumber),
  day('day', (line) => line.day),
  text('kind', (line) => line.kind),
  text('reference', (line) => line.reference),
  text('account', (line) => ACCOUNT_NAMES[line.account]),
  amount('debit', (line) => Math.max(line.amountMinor, 0)),
  amount('credit', (line) => Math.max(-line.amountMinor, 0)),
  ...shopColumns<JournalLine>(),
  userColumn(),
  text('note', (line) => line.note),
];

function entryOf(kind: string, source: Source, postings: Posting[]): JournalEntry {
  const { userId, customerId = null, number: reference = '', note = '' } = source;
  return { day: source.day, kind, reference, customerId, userId, note, postings };
}

function within(column: string, filter: ListFilter): RawBuilder<SqlBool> {
  const { from = '0000', to = '9999' } = filter;
  for (const [name, value] of Object.entries(filter)) {
    if (!['from', 'to'].includes(name) || typeof value !== 'string' || !isDay(value)) {
      throw new QueryError(`filter.${name}`, 'the journal takes only the days from and to');
    }
  }
  return sql`${sql.id(column)} between ${from} and ${to}`;
}

/** Every invoice has a ledger entry on its day, so the invoices need not be asked. */
async function daysWithEntries({ db, companyId }: Books, filter: ListFilter): Promise<Day[]> {
  const selects = ['ledger', 'expenses', 'cashDays'].map(
    (table) =>
      sql`select "day" from ${sql.id(table)} where "companyId" = ${companyId} and ${within('day', filter)} group by "day"`,
  );
  const { rows } = await sql<{ day: Day }>`${sql.join(selects, sql` union `)}`.execute(db);
  return rows.map((row) => row.day);
}

async function entriesOn(books: Books, date: Day, cleared: Cheque[]): Promise<JournalEntry[]> {
  const onDay = sql<SqlBool>`"day" = ${date}`;
  const inOrder = <R extends { id: Id; at?: number }>(records: R[]): R[] =>
    records.sort((a, b) => (a.at ?? 0) - (b.at ?? 0) || (a.id < b.id ? -1 : 1));
  const invoices = inOrder(await selectRecords(books, 'invoices', onDay));
  const ledger = inOrder(await selectRecords(books, 'ledger', sql`${onDay} and "orderId" is null`));
  const expenses = inOrder(await selectRecords(books, 'expenses', onDay));
  const cashDays = inOrder(await selectRecords(books, 'cashDays', onDay));
  return [
    ...invoices.map((invoice) => entryOf(invoice.kind, invoice, invoicePostings(invoice))),
    ...ledger.map((entry) => entryOf(entry.type, entry, entryPostings(entry))),
    ...inOrder(cleared).map((cheque) =>
      entryOf('chequeCleared', { ...cheque, day: date }, chequePostings(cheque)),
    ),
    ...expenses.map((spent) =>
      entryOf('expense', { ...spent, number: spent.category }, expensePostings(spent)),
    ),
    ...cashDays.map((register) => entryOf('cashCount', register, cashDayPostings(register))),
  ].filter(({ postings }) => postings.length > 0);
}

async function* journalBatches(
  office: Office,
  companyId: Id,
  filter: ListFilter,
): AsyncGenerator<string[][]> {
  const read = <T>(work: (books: Books) => Promise<T>): Promise<T> =>
    readBooks(office, companyId, work);
  const cheques = await read((books) =>
    selectRecords(books, 'cheques', sql`"state" = 'cleared' and ${within('settledDay', filter)}`),
  );
  const clearedOn = groupBy(cheques, (cheque) => cheque.settledDay ?? '');
  const days = new Set([
    ...(await read((books) => daysWithEntries(books, filter))),
    ...clearedOn.keys(),
  ]);
  let entryNumber = 0;
  for (const date of [...days].sort()) {
    const rows = await read((books) => entriesOn(books, date, clearedOn.get(date) ?? []));
    const numbered = rows.map((entry) => ({ ...entry, entryNumber: ++entryNumber }));
    yield await spell(
      office,
      companyId,
      { rows: numbered, needs: referencesOf(rows) },
      (entry, view) =>
        entry.postings.map((posting) =>
          COLUMNS.map((column) => column.value({ ...entry, ...posting }, view)),
        ),
    );
  }
}

/** The double-entry journal, read one day at a time. */
export const journal: Export = (...query) => ({
  columns: COLUMNS,
  batches: journalBatches(...query),
});
