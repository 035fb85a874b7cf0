import { addDays, type Day, type Id, mergeTotals, type Milli, type Minor } from '@fob/domain';
import { type Route, sumOf, Tally, type TradeTotals } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { sql } from 'kysely';
import { recordsById, recordsOf, selectRecords } from '../storage/records';
import { ifReachable } from './account';
import { productsById } from './catalog';
import { BY_NAME, readUser } from './company';
import type { QuerySource, Reading } from './query';

export interface RouteStatus {
  route: Route;
  shopCount: number;
  visitedCount: number;
  bookedMinor: Minor;
}

export interface TradeReport {
  /** `company` for an admin. */
  scope: 'own' | 'company';
  totals: TradeTotals;
  /** Only the days with some trade, oldest first. */
  days: [Day, TradeTotals][];
  /** A name is empty when the shop has left this phone. */
  topCustomers: { customerId: Id; name: string; salesMinor: Minor; bookedMinor: Minor }[];
  topProducts: { productId: Id; name: string; unit: string; salesMinor: Minor; qtyMilli: Milli }[];
  routes: RouteStatus[];
  /** Set when older days were asked for and the office is out of reach: it starts on this day. */
  heldFrom: Day | null;
}

const TOP = 10;

/** One day's invoices are in memory at a time. */
async function ownTrade(
  { db, userId }: Reading,
  { from, to }: DayRange,
): Promise<[Day, TradeTotals][]> {
  const tallies = new Map<Day, Tally>();
  function tallyOf({ day }: { day: Day }): Tally {
    const tally = tallies.get(day) ?? new Tally();
    tallies.set(day, tally);
    return tally;
  }
  const own = sql<boolean>`day between ${from} and ${to} and userId = ${userId}`;
  const orders = db.selectFrom('orders').select(['day', 'customerId', 'state', 'totalMinor']);
  for (const row of await orders.where(own).execute()) tallyOf(row).addOrder(row);
  const entries = db.selectFrom('ledger').select(['day', 'method', 'amountMinor']);
  for (const row of await entries.where(own).where('method', 'is not', null).execute())
    tallyOf(row).addEntry(row);
  const visits = db.selectFrom('visits').select(['day', 'customerId', 'status']);
  for (const row of await visits.where(own).execute()) tallyOf(row).addVisit(row);
  for (const row of await db.selectFrom('expenses').selectAll().where(own).execute())
    tallyOf(row).addExpense(row);
  for (const { day } of await db
    .selectFrom('invoices')
    .select('day')
    .distinct()
    .where(own)
    .execute()) {
    const rows = await db
      .selectFrom('invoices')
      .selectAll()
      .where('day', '=', day)
      .where('userId', '=', userId)
      .execute();
    for (const row of recordsOf('invoices', rows)) tallyOf(row).addInvoice(row);
  }
  return Array.from(tallies, ([day, tally]) => [day, tally.totals()]);
}

async function companyTrade(
  { db }: Reading,
  { from, to }: DayRange,
): Promise<[Day, TradeTotals][]> {
  const days = await selectRecords(db, 'dayTotals', 'id between ? and ?', from, to);
  return days.map(({ id, totals }) => [id, totals]);
}

async function routeStatuses({ db }: Reading, totals: TradeTotals): Promise<RouteStatus[]> {
  const visited = new Set(totals.visitedIds);
  const booked = new Map(totals.byCustomer.map(([id, , bookedMinor]) => [id, bookedMinor]));
  const shopsByRoute = new Map<Id | null, Id[]>();
  for (const shop of await db
    .selectFrom('customers')
    .select(['id', 'routeId'])
    .where('active', '=', 1)
    .execute()) {
    const ids = shopsByRoute.get(shop.routeId) ?? [];
    shopsByRoute.set(shop.routeId, ids);
    ids.push(shop.id);
  }
  const routes = await selectRecords(db, 'routes', BY_NAME);
  return routes.map((route) => {
    const ids = shopsByRoute.get(route.id) ?? [];
    const visitedCount = ids.filter((id) => visited.has(id)).length;
    return {
      route,
      shopCount: ids.length,
      visitedCount,
      bookedMinor: sumOf(ids, (id) => booked.get(id) ?? 0),
    };
  });
}

async function summarise(
  reading: Reading,
  days: [Day, TradeTotals][],
): Promise<Omit<TradeReport, 'scope' | 'heldFrom'>> {
  const totals = mergeTotals(days.map(([, day]) => day));
  const customers = totals.byCustomer.slice(0, TOP);
  const products = totals.byProduct.slice(0, TOP);
  const shops = await recordsById(
    reading.db,
    'customers',
    customers.map(([id]) => id),
  );
  const catalog = await productsById(
    reading,
    products.map(([id]) => id),
  );
  return {
    totals,
    days: days.sort(([a], [b]) => (a < b ? -1 : 1)),
    topCustomers: customers.map(([customerId, salesMinor, bookedMinor]) => {
      return { customerId, name: shops.get(customerId)?.name ?? '', salesMinor, bookedMinor };
    }),
    topProducts: products.map(([productId, salesMinor, qtyMilli]) => {
      const item = catalog.get(productId);
      return {
        productId,
        name: item?.product.name ?? '',
        unit: item?.unit ?? '',
        salesMinor,
        qtyMilli,
      };
    }),
    routes: await routeStatuses(reading, totals),
  };
}

/** Days before the phone's history come from the office; the rest, with unsent work, from here. */
export async function report(source: QuerySource, { from, to }: DayRange): Promise<TradeReport> {
  const { historyFrom } = await source.read((reading) => reading.company());
  const oldDays = { from, to: to < historyFrom ? to : addDays(historyFrom, -1) };
  const old = from < historyFrom ? await ifReachable(source.api.tradeByDay(oldDays)) : [];
  return source.read(async (reading) => {
    const scope = (await readUser(reading)).role === 'admin' ? 'company' : 'own';
    const held = { from: from < historyFrom ? historyFrom : from, to };
    const days = await (scope === 'company' ? companyTrade : ownTrade)(reading, held);
    const summary = await summarise(reading, [...(old ?? []), ...days]);
    return { ...summary, scope, heldFrom: old ? null : historyFrom };
  });
}
