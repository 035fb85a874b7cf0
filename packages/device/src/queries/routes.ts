import { type Customer, type Id, matchesSearch, type Minor, phoneKey } from '@fob/domain';
import { type Route, weekdayOf } from '@fob/domain';
import { fromStored, type Stored } from '@fob/protocol';
import { findRecord, selectRecords } from '../storage/records';
import { rowsOf } from '../storage/statement';
import { BY_NAME } from './company';
import type { Reading } from './query';
import { type SyncMark, syncMarks } from './sync-marks';

export type VisitStatus = 'pending' | 'visited' | 'skipped';

export interface RouteSummary {
  route: Route;
  /** Today is one of its beat days. */
  dueToday: boolean;
  shopCount: number;
  visitedCount: number;
  skippedCount: number;
  /** The sum of its shops' balances. */
  balanceMinor: Minor;
}

export interface Shop {
  customer: Customer;
  balanceMinor: Minor;
  /** This user's last word on the shop today. */
  visitStatus: VisitStatus;
  skipReason: string;
}

export interface RouteShop extends Shop {
  /** Its place in the visit order, from 1, whatever is searched for. */
  stop: number;
  mark: SyncMark;
}

export interface RouteShops {
  route: Route;
  shops: RouteShop[];
}

/** Every customer, with its balance and today's visit. Its values are the day and the user. */
const SHOPS = `(
  select customers.*,
    coalesce((select balanceMinor from broughtForward where id = customers.id), 0)
      + coalesce((select sum(amountMinor) from ledger where customerId = customers.id), 0)
      as balanceMinor,
    coalesce(visits.status, 'pending') as visitStatus,
    coalesce(visits.reason, '') as skipReason
  from customers left join visits on visits.id = (
    select id from visits where day = ? and customerId = customers.id and userId = ?
    order by at desc, id desc limit 1))`;

/** In visit order. `where` takes the id as its one value. */
export async function selectShops(
  { db, today, userId }: Reading,
  where: string,
  id: Id,
): Promise<Shop[]> {
  const statement = `select * from ${SHOPS} where ${where} order by position, id`;
  const rows = await rowsOf<Stored<'customers'> & Omit<Shop, 'customer'>>(
    db,
    statement,
    await today(),
    userId,
    id,
  );
  return rows.map((row) => ({
    customer: fromStored('customers', row),
    balanceMinor: row.balanceMinor,
    visitStatus: row.visitStatus,
    skipReason: row.skipReason,
  }));
}

/** A closed shop stays on its route until its account is settled. */
const LISTED = '(active = 1 or balanceMinor != 0)';
const NO_SHOPS = { shopCount: 0, visitedCount: 0, skippedCount: 0, balanceMinor: 0 };

/** Today's routes come first. */
export async function routes(reading: Reading): Promise<RouteSummary[]> {
  const today = await reading.today();
  const rows = await rowsOf<typeof NO_SHOPS & { routeId: Id | null }>(
    reading.db,
    `select routeId, count(*) as shopCount, sum(balanceMinor) as balanceMinor,
      sum(visitStatus = 'visited') as visitedCount, sum(visitStatus = 'skipped') as skippedCount
    from ${SHOPS} where ${LISTED} group by routeId`,
    today,
    reading.userId,
  );
  const figures = new Map(rows.map(({ routeId, ...row }) => [routeId, row]));
  const weekday = weekdayOf(today);
  const all = await selectRecords(reading.db, 'routes', BY_NAME);
  return all
    .map((route) => {
      const dueToday = route.beatDays.includes(weekday);
      return { route, dueToday, ...(figures.get(route.id) ?? NO_SHOPS) };
    })
    .sort((a, b) => Number(b.dueToday) - Number(a.dueToday));
}

/** In visit order. `search` looks at name, area, code and phone. Null if the route has gone. */
export async function routeShops(
  reading: Reading,
  routeId: Id,
  search?: string,
): Promise<RouteShops | null> {
  const route = await findRecord(reading.db, 'routes', routeId);
  if (!route) return null;
  const all = await selectShops(reading, `routeId = ? and ${LISTED}`, routeId);
  const markOf = await syncMarks(
    reading.db,
    all.map(({ customer }) => customer.id),
  );
  const shops = all
    .map((shop, index) => ({ ...shop, stop: index + 1, mark: markOf(shop.customer.id) }))
    .filter(({ customer: { name, area, code, phone } }) =>
      search ? matchesSearch(`${name} ${area} ${code} ${phone}`, search) : true,
    );
  return { route, shops };
}

/** The next shop on this one's route that has no visit today, going round to any that were passed. */
export async function nextShop(reading: Reading, customerId: Id): Promise<Customer | null> {
  const onItsRoute = 'routeId = (select routeId from customers where id = ?)';
  const shops = await selectShops(reading, onItsRoute, customerId);
  const here = shops.findIndex(({ customer }) => customer.id === customerId);
  const ahead = [...shops.slice(here + 1), ...shops.slice(0, here)];
  return (
    ahead.find((shop) => shop.customer.active && shop.visitStatus === 'pending')?.customer ?? null
  );
}

/** The shops that have a phone number, by domain's `phoneKey` of it. */
export async function knownPhones(
  reading: Reading,
): Promise<Map<string, Pick<Customer, 'id' | 'name'>>> {
  const { country } = await reading.company();
  const shops = await reading.db
    .selectFrom('customers')
    .select(['id', 'name', 'phone'])
    .where('phone', '!=', '')
    .execute();
  const known = new Map(shops.map(({ phone, ...shop }) => [phoneKey(phone, country), shop]));
  known.delete('');
  return known;
}
