import {
  addDays,
  type Day,
  type Id,
  METHODS,
  mergeTotals,
  type Minor,
  sumOf,
  type TradeTotals,
} from '@fob/domain';
import {
  type Dashboard,
  type DayFigures,
  type DayRange,
  LIST_LIMITS,
  type Ranked,
  type RouteProgress,
} from '@fob/protocol';
import { sql } from 'kysely';
import { IN_REVIEW, UNSETTLED } from '../lists/log-lists';
import { namesOf } from '../lists/names';
import type { Reading } from '../lists/reading';
import { AWAITS_CASHIER } from '../lists/trade-lists';
import { IS_OPEN } from './load-sheet';
import { daysOf } from './range';

const TREND_DAYS = 14;
const RANKED_ROWS = 5;

export function trendRange(day: Day): DayRange {
  return { from: addDays(day, 1 - TREND_DAYS), to: day };
}

function figuresOf(day: Day, totals: TradeTotals): DayFigures {
  const { salesMinor, bookedMinor, orderCount, expensesMinor, collections } = totals;
  const collectedMinor = sumOf(METHODS, (method) => collections[method]);
  return { day, salesMinor, bookedMinor, orderCount, collectedMinor, expensesMinor };
}

async function ranking(
  reading: Reading,
  table: 'customers' | 'products',
  largestFirst: [Id, Minor, number][],
): Promise<Ranked[]> {
  const top = largestFirst.slice(0, RANKED_ROWS).filter(([, salesMinor]) => salesMinor > 0);
  const ids = top.map(([id]) => id);
  const names = await namesOf(reading, table, ids);
  return top.map(([id, amountMinor]) => ({ id, name: names.get(id) ?? '', amountMinor }));
}

async function routeProgress(reading: Reading, totals: TradeTotals): Promise<RouteProgress[]> {
  const routes = new Map<Id | null, RouteProgress>();
  for (const { id, name } of await reading.records('routes')) {
    routes.set(id, { id, name, shopCount: 0, visitedCount: 0, bookedMinor: 0 });
  }
  const visited = new Set(totals.visitedIds);
  const booked = new Map(totals.byCustomer.map(([id, , bookedMinor]) => [id, bookedMinor]));
  const shops = await reading.select<{ id: Id; routeId: Id | null }>(
    sql`select "id", "routeId" ${reading.from('customers', sql`"active" = 1`)}`,
  );
  for (const { id, routeId } of shops) {
    const route = routes.get(routeId);
    if (!route) continue;
    route.shopCount += 1;
    route.visitedCount += Number(visited.has(id));
    route.bookedMinor += booked.get(id) ?? 0;
  }
  return [...routes.values()].sort(
    (a, b) => b.bookedMinor - a.bookedMinor || a.name.localeCompare(b.name),
  );
}

async function waitingWork(reading: Reading, today: Day): Promise<Dashboard['waiting']> {
  const most = LIST_LIMITS.reachRows;
  return {
    reviews: await reading.countUpTo(most, 'verdicts', IN_REVIEW, UNSETTLED),
    openOrders: await reading.countUpTo(most, 'orders', IS_OPEN),
    chequesDue: await reading.countUpTo(
      most,
      'cheques',
      sql`"state" = 'held' and "dueDay" <= ${today}`,
    ),
    cashDays: await reading.countUpTo(most, 'cashDays', AWAITS_CASHIER),
  };
}

/** `trade` holds the days of `trendRange(day)` on which anything happened. */
export async function dashboard(
  reading: Reading,
  { day, today }: { day: Day; today: Day },
  trade: Map<Day, TradeTotals>,
): Promise<Dashboard> {
  const totalsOn = (each: Day): TradeTotals => trade.get(each) ?? mergeTotals([]);
  const totals = totalsOn(day);
  return {
    figures: figuresOf(day, totals),
    collections: totals.collections,
    trend: daysOf(trendRange(day)).map((each) => figuresOf(each, totalsOn(each))),
    topCustomers: await ranking(reading, 'customers', totals.byCustomer),
    topProducts: await ranking(reading, 'products', totals.byProduct),
    routes: await routeProgress(reading, totals),
    waiting: await waitingWork(reading, today),
  };
}
