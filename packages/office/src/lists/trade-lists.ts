import { type Id, type Minor, registerOf, reversalId } from '@fob/domain';
import { sql } from 'kysely';
import { recordsOf } from './catalog-lists';
import { DAY_RANGE, equalities, mostly, onRoute, until, whether } from './filters';
import type { Lists } from './list';
import type { Condition, Reading } from './reading';
import { searchByProduct, searchByShop, searchDocuments } from './search';
import { byColumns } from './sorts';

const DATED = { sorts: { day: byColumns('day', 'at') }, newestFirst: true } as const;
const BY_USER = { ...DAY_RANGE, ...equalities('userId') };
const AT_SHOP = { ...BY_USER, ...equalities('customerId'), routeId: onRoute };
const SHOP_AND_USER = { customerId: 'customers', userId: 'users' } as const;

export const AWAITS_CASHIER: Condition = sql`"closedAt" is not null and "acceptedAt" is null`;

async function registerSums(
  reading: Reading,
  table: 'cashEntries' | 'expenses',
  cashDayIds: Id[],
): Promise<Map<Id, { amountMinor: Minor }[]>> {
  const rows = await reading.select<{ cashDayId: Id; amountMinor: Minor }>(
    sql`select "cashDayId", sum("amountMinor") as "amountMinor"
      ${reading.from(table, reading.among('cashDayId', cashDayIds))} group by "cashDayId"`,
  );
  return new Map(rows.map((row) => [row.cashDayId, [row]]));
}

/** What grows with every day of trade. */
export const TRADE_LISTS: Lists<
  | 'visits'
  | 'orders'
  | 'invoices'
  | 'ledger'
  | 'cheques'
  | 'cashEntries'
  | 'expenses'
  | 'cashDays'
  | 'stockMoves'
> = {
  visits: {
    ...recordsOf('visits'),
    ...DATED,
    filters: { ...AT_SHOP, q: searchByShop, status: mostly('status', 'visited') },
    names: SHOP_AND_USER,
  },
  orders: {
    ...recordsOf('orders'),
    ...DATED,
    filters: { ...AT_SHOP, q: searchDocuments('orders'), state: mostly('state', 'billed') },
    names: SHOP_AND_USER,
  },
  invoices: {
    ...recordsOf('invoices'),
    ...DATED,
    filters: {
      ...AT_SHOP,
      q: searchDocuments('invoices'),
      kind: mostly('kind', 'invoice'),
      ...equalities('ofInvoiceId'),
      // No index leads from an order to its invoices, but they are all at its shop.
      orderId: (id, reading) =>
        typeof id === 'string'
          ? sql`"orderId" = ${id}
            and "customerId" = (select "customerId" ${reading.from('orders', sql`"id" = ${id}`)})`
          : undefined,
    },
    names: { ...SHOP_AND_USER, orderId: 'orders', ofInvoiceId: 'invoices' },
  },
  ledger: {
    table: 'ledger',
    ...DATED,
    filters: {
      ...AT_SHOP,
      q: searchDocuments('ledger'),
      type: mostly('type', 'sale'),
      ...equalities('method'),
      movesMoney: whether(sql`"method" is not null`),
    },
    names: { ...SHOP_AND_USER, invoiceId: 'invoices' },
    async load(reading, ids) {
      const entries = await recordsOf('ledger').load(reading, ids);
      const reversals = await reading.recordsById('ledger', ids.map(reversalId));
      return entries.map((entry) => ({ ...entry, reversed: reversals.has(reversalId(entry.id)) }));
    },
  },
  cheques: {
    ...recordsOf('cheques'),
    ...DATED,
    sorts: { ...DATED.sorts, dueDay: byColumns('dueDay'), amountMinor: byColumns('amountMinor') },
    filters: {
      ...AT_SHOP,
      q: searchDocuments('cheques'),
      ...equalities('state'),
      dueBy: until('dueDay'),
    },
    names: SHOP_AND_USER,
  },
  cashEntries: {
    ...recordsOf('cashEntries'),
    ...DATED,
    filters: { ...BY_USER, ...equalities('cashDayId') },
    names: SHOP_AND_USER,
  },
  expenses: {
    ...recordsOf('expenses'),
    ...DATED,
    filters: { ...BY_USER, ...equalities('cashDayId', 'category') },
    names: { userId: 'users' },
  },
  cashDays: {
    table: 'cashDays',
    ...DATED,
    sorts: { day: byColumns('day') },
    filters: {
      ...BY_USER,
      awaitsCashier: whether(AWAITS_CASHIER),
      differs: whether(sql`coalesce("differenceMinor", 0) <> 0`),
    },
    names: { userId: 'users', acceptedBy: 'users' },
    async load(reading, ids) {
      const days = await recordsOf('cashDays').load(reading, ids);
      const collected = await registerSums(reading, 'cashEntries', ids);
      const spent = await registerSums(reading, 'expenses', ids);
      return days.map((day) => ({
        ...day,
        register: registerOf(day, collected.get(day.id) ?? [], spent.get(day.id) ?? []),
      }));
    },
  },
  stockMoves: {
    ...recordsOf('stockMoves'),
    ...DATED,
    filters: {
      ...DAY_RANGE,
      ...equalities('productId'),
      q: searchByProduct,
      kind: mostly('kind', 'sale'),
    },
    names: { productId: 'products', userId: 'users' },
  },
};
