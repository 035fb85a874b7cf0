import { type Day, dayOf, EMPTY_ACCOUNT } from '@fob/domain';
import type { ReportName, Reports } from '@fob/protocol';
import { tradeByDay } from '../history/trade';
import { type Reading, withReading } from '../lists/reading';
import type { Actor, Office } from '../office';
import { accountsOf, ageingReport } from './ageing';
import { collectionsReport } from './collections';
import { dashboard, trendRange } from './dashboard';
import { loadSheet } from './load-sheet';
import { stockReport } from './stock';
import { taxReport } from './tax';

interface Desk {
  office: Office;
  admin: Actor;
  today: Day;
  read<T>(work: (reading: Reading) => Promise<T>): Promise<T>;
}

const REPORTS: {
  [R in ReportName]: (query: Reports[R]['query'], desk: Desk) => Promise<Reports[R]['answer']>;
} = {
  async dashboard(query, { office, admin, today, read }) {
    const day = query.day ?? today;
    const trade = new Map(await tradeByDay(office, admin, trendRange(day)));
    return read((reading) => dashboard(reading, { day, today }, trade));
  },
  collections: (range, { read }) => read((reading) => collectionsReport(reading, range)),
  ageing: (query, { read, today }) => read((reading) => ageingReport(reading, query, today)),
  tax: (range, { read }) => read((reading) => taxReport(reading, range)),
  loadSheet: (query, { read }) => read((reading) => loadSheet(reading, query)),
  stock: (_query, { read }) => read(stockReport),
  account: ({ customerId }, { read }) =>
    read(async (reading) => (await accountsOf(reading, [customerId]))[0] ?? EMPTY_ACCOUNT),
};

/** A report on the whole company. Rejects with `QueryError` a range that it does not cover. */
export async function readReport<R extends ReportName>(
  office: Office,
  admin: Actor,
  name: R,
  query: Reports[R]['query'],
): Promise<Reports[R]['answer']> {
  const read: Desk['read'] = (work) => withReading(office, admin.companyId, work);
  const { timeZone } = await read((reading) => reading.company());
  return REPORTS[name](query, { office, admin, read, today: dayOf(office.now(), timeZone) });
}
