import { type Id, type Need, openingId, WHOLE_TABLE } from '@fob/domain';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from '@fob/protocol';
import type { ExportTable, ExportType } from '../export-table';
import {
  customerRow,
  type KindRow,
  packRow,
  priceRow,
  productRow,
  schemeRows,
  stockRow,
} from '../kind-rows';
import {
  amount,
  type Column,
  expandList,
  type Export,
  flag,
  fromList,
  idColumn,
  number,
  referencesOf,
  text,
} from './definition';

const FIELD_TYPES: Partial<Record<ImportField, ExportType>> = {
  price: 'amount',
  'retail price': 'amount',
  'opening balance': 'amount',
  'credit limit': 'amount',
  'order value': 'amount',
  tax: 'number',
  discount: 'number',
  factor: 'number',
  quantity: 'number',
  'free quantity': 'number',
  'credit days': 'number',
  active: 'flag',
  'tax registered': 'flag',
  'first day': 'day',
  'last day': 'day',
};

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const PRICE_GROUPS: Need = { table: 'priceGroups', field: WHOLE_TABLE, values: [WHOLE_TABLE] };

const name = text<{ name: string }>('name', (row) => row.name);

function kindColumns<K extends ImportKind>(kind: K): Column<KindRow<K>>[] {
  return IMPORT_FIELDS[kind].map((field: ImportField<K>) => ({
    heading: field,
    type: FIELD_TYPES[field] ?? 'text',
    value: (row) => row[field],
  }));
}

/** Headings alone: an example row would be imported by whoever forgot to delete it. */
export function templateOf(kind: ImportKind): ExportTable {
  return { name: kind, columns: kindColumns(kind), batches: [] };
}

function openingsOf(shops: { id: Id }[]): Need {
  return { table: 'ledger', field: 'id', values: shops.map(({ id }) => openingId(id)) };
}

/** The files that import back. */
export const KIND_EXPORTS: Record<ImportKind, Export> = {
  products: expandList(
    'products',
    (product, view) => [{ id: product.id, ...productRow(view, product) }],
    [idColumn(), ...kindColumns('products')],
  ),
  customers: expandList(
    'customers',
    (shop, view) => {
      const openingMinor = view.facts.get('ledger', openingId(shop.id))?.amountMinor ?? 0;
      return [
        { id: shop.id, balanceMinor: shop.balanceMinor, ...customerRow(view, shop, openingMinor) },
      ];
    },
    [
      idColumn(),
      ...kindColumns('customers'),
      amount<{ balanceMinor: number }>('current balance', (row) => row.balanceMinor),
    ],
    (shops) => [...referencesOf(shops), openingsOf(shops)],
  ),
  prices: expandList(
    'products',
    (product, view) =>
      [undefined, ...product.packs].flatMap((pack) =>
        Object.keys((pack ?? product).groupPrices).map((id) => priceRow(view, product, pack, id)),
      ),
    kindColumns('prices'),
    () => [PRICE_GROUPS],
  ),
  packs: expandList(
    'products',
    (product, view) => product.packs.map((pack) => packRow(view, product, pack)),
    kindColumns('packs'),
    () => [],
  ),
  schemes: expandList(
    'schemes',
    (scheme, view) => schemeRows(view, scheme),
    kindColumns('schemes'),
  ),
  stock: expandList(
    'products',
    (product, view) => [{ name: product.name, ...stockRow(view, product, product.stockMilli) }],
    [...kindColumns('stock'), name],
    () => [],
  ),
};

export const SETUP_EXPORTS = {
  users: fromList('users', [
    name,
    text('email', (user) => user.email),
    text('role', (user) => user.role),
    text('language', (user) => user.locale),
    flag('active', (user) => user.active),
  ]),
  routes: fromList('routes', [
    name,
    text('users', (route, view) => route.userIds.map((id) => view.name('users', id)).join(', ')),
    text('beat days', (route) => route.beatDays.map((weekday) => WEEKDAYS[weekday]).join(', ')),
  ]),
  categories: fromList('categories', [name]),
  brands: fromList('brands', [name]),
  priceGroups: fromList('priceGroups', [name]),
  units: fromList('units', [name, text('symbol', (unit) => unit.symbol)]),
  taxRates: fromList('taxRates', [
    name,
    number('percent', (rate) => rate.percent),
    text('changes', (rate) =>
      rate.changes.map(({ fromDay, percent }) => `${percent}% from ${fromDay}`).join(', '),
    ),
  ]),
};
