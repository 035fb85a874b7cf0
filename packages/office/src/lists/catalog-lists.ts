import type { Id, Minor, Records, TableName } from '@fob/domain';
import { sql } from 'kysely';
import { equalities, flag, whether } from './filters';
import type { Filter, Lists, SortKeys } from './list';
import type { Condition, Reading } from './reading';
import { searchFolded, searchSmall } from './search';
import { byColumns, byOptionalDay, byText } from './sorts';

interface WholeTable<T extends TableName> {
  table: T;
  filters: Record<string, Filter>;
  sorts: Record<string, SortKeys>;
  load(reading: Reading, ids: Id[]): Promise<Records[T][]>;
}

export function recordsOf<T extends TableName>(table: T): Pick<WholeTable<T>, 'table' | 'load'> {
  return { table, load: (reading, ids) => reading.records(table, reading.among('id', ids)) };
}

function named<T extends TableName>(
  table: T,
  { filters, sorts }: Partial<WholeTable<T>> = {},
): WholeTable<T> {
  return {
    ...recordsOf(table),
    filters: { q: searchSmall(table, 'name'), ...filters },
    sorts: { name: byText('name'), ...sorts },
  };
}

/** From the brought-forward balance, so that the work does not grow with a shop's history. */
export async function balancesOf(reading: Reading, customerIds: Id[]): Promise<Map<Id, Minor>> {
  const { historyFrom } = await reading.company();
  const shops = reading.among('customerId', customerIds);
  const rows = await reading.select<{ id: Id; balanceMinor: Minor }>(
    sql`select "id", sum("amountMinor") as "balanceMinor" from (
        select "customerId" as "id", "amountMinor"
          ${reading.from('ledger', shops, sql`"day" >= ${historyFrom}`)}
        union all
        select "id", "balanceMinor" ${reading.from('broughtForward', reading.among('id', customerIds))}
      ) as "parts" group by "id"`,
  );
  return new Map(rows.map(({ id, balanceMinor }) => [id, balanceMinor]));
}

export const IN_STOCK: Condition = sql`exists (select 1 from "stockLevels" as "level"
  where "level"."companyId" = "products"."companyId" and "level"."id" = "products"."id"
    and "level"."qtyMilli" > 0)`;

/** What the office maintains. */
export const CATALOG_LISTS: Lists<
  | 'company'
  | 'logos'
  | 'users'
  | 'routes'
  | 'categories'
  | 'brands'
  | 'units'
  | 'taxRates'
  | 'priceGroups'
  | 'schemes'
  | 'products'
  | 'customers'
> = {
  company: named('company'),
  logos: { ...recordsOf('logos'), filters: {}, sorts: { id: byColumns('id') } },
  users: named('users', {
    filters: {
      q: searchSmall('users', 'name', 'email'),
      active: flag('active'),
      ...equalities('role'),
    },
    sorts: { email: byText('email'), role: byColumns('role') },
  }),
  routes: named('routes'),
  categories: named('categories'),
  brands: named('brands'),
  units: named('units', { sorts: { symbol: byText('symbol') } }),
  taxRates: named('taxRates', { sorts: { percent: byColumns('percent') } }),
  priceGroups: named('priceGroups'),
  schemes: named('schemes', {
    filters: { active: flag('active') },
    sorts: { fromDay: byOptionalDay('fromDay'), toDay: byOptionalDay('toDay') },
  }),
  products: {
    table: 'products',
    filters: {
      q: searchFolded,
      active: flag('active'),
      inStock: whether(IN_STOCK),
      ...equalities('categoryId', 'brandId', 'unitId', 'taxRateId'),
    },
    sorts: { name: byText('name'), sku: byText('sku'), priceMinor: byColumns('priceMinor') },
    names: { categoryId: 'categories', brandId: 'brands', unitId: 'units', taxRateId: 'taxRates' },
    async load(reading, ids) {
      const products = await recordsOf('products').load(reading, ids);
      const levels = await reading.recordsById('stockLevels', ids);
      return products.map((product) => ({
        ...product,
        stockMilli: levels.get(product.id)?.qtyMilli ?? 0,
      }));
    },
  },
  customers: {
    table: 'customers',
    filters: {
      q: searchFolded,
      active: flag('active'),
      createdOffline: flag('createdOffline'),
      ...equalities('routeId', 'priceGroupId'),
    },
    sorts: {
      name: byText('name'),
      code: byText('code'),
      area: byText('area'),
      position: byColumns('position'),
    },
    names: { routeId: 'routes', priceGroupId: 'priceGroups' },
    async load(reading, ids) {
      const customers = await recordsOf('customers').load(reading, ids);
      const balances = await balancesOf(reading, ids);
      return customers.map((shop) => ({ ...shop, balanceMinor: balances.get(shop.id) ?? 0 }));
    },
  },
};
