import {
  type Account,
  type Ageing,
  ageingOf,
  type Customer,
  type Day,
  EMPTY_ACCOUNT,
  type Id,
  type Minor,
  settle,
  sumOf,
} from '@fob/domain';
import type { AgeingReport, AgeingRow } from '@fob/protocol';
import { sql } from 'kysely';
import { factsOf } from '../books/books';
import { namesOf } from '../lists/names';
import type { Reading } from '../lists/reading';
import { letOthersRun } from './range';

const SHOPS_PER_PART = 50;

type Shop = Pick<Customer, 'id' | 'name' | 'routeId' | 'creditLimitMinor'>;

/** Reads only the entries since the brought-forward balances, however old the books are. */
export function accountsOf(reading: Reading, customerIds: Id[]): Promise<Account[]> {
  return factsOf(reading).run((facts) => {
    facts.require('broughtForward', 'id', customerIds);
    facts.require('ledger', 'customerId', customerIds);
    return customerIds.map((id) =>
      settle(
        facts.get('broughtForward', id) ?? EMPTY_ACCOUNT,
        facts.where('ledger', 'customerId', id),
      ),
    );
  });
}

function totalOf(shops: AgeingRow[]): Ageing & { balanceMinor: Minor } {
  const bucket = (index: 0 | 1 | 2 | 3): Minor => sumOf(shops, (shop) => shop.buckets[index]);
  return {
    buckets: [bucket(0), bucket(1), bucket(2), bucket(3)],
    advanceMinor: sumOf(shops, (shop) => shop.advanceMinor),
    overdueMinor: sumOf(shops, (shop) => shop.overdueMinor),
    balanceMinor: sumOf(shops, (shop) => shop.balanceMinor),
  };
}

export async function ageingReport(
  reading: Reading,
  { routeId }: { routeId?: Id },
  today: Day,
): Promise<AgeingReport> {
  const onRoute = routeId === undefined ? [] : [reading.among('routeId', [routeId])];
  const all = await reading.select<Shop>(
    sql`select "id", "name", "routeId", "creditLimitMinor" ${reading.from('customers', ...onRoute)}`,
  );
  const routeIds = all.map((shop) => shop.routeId);
  const routeNames = await namesOf(reading, 'routes', routeIds);
  const shops: AgeingRow[] = [];
  for (let start = 0; start < all.length; start += SHOPS_PER_PART) {
    const part = all.slice(start, start + SHOPS_PER_PART);
    const ids = part.map((shop) => shop.id);
    const accounts = await accountsOf(reading, ids);
    part.forEach(({ routeId: route, ...shop }, index) => {
      const account = accounts[index] ?? EMPTY_ACCOUNT;
      const { balanceMinor } = account;
      if (balanceMinor === 0) return;
      const routeName = routeNames.get(route) ?? '';
      shops.push({ ...shop, routeName, balanceMinor, ...ageingOf(account, today) });
    });
    await letOthersRun();
  }
  shops.sort((a, b) => b.balanceMinor - a.balanceMinor || a.name.localeCompare(b.name));
  return { day: today, shops, totals: totalOf(shops) };
}
