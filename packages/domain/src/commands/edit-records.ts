import type { Facts } from '../facts';
import type { Reason } from '../reasons';
import type { GroupPrices, Product, Records } from '../records';
import type { Id, Minor } from '../units';
import type { Context, Effect, Rule } from './command';
import { nextPosition } from './customers';
import { keepFormer } from './former';
import type { EditableTable, Payloads, SaveRecord } from './payloads';
import { recordFindings } from './record-checks';
import { RECORD_DEFAULTS } from './record-defaults';

const UNKNOWN: Reason[] = [{ code: 'unknown_record', field: 'id' }];

/** The record as it will be. A shop that joins a route goes last on it, unless told where. */
function savedRecord(save: SaveRecord, facts: Facts): Records[EditableTable] | undefined {
  const { table, id, fields } = save;
  const before = facts.get(table, id) ?? (table === 'company' ? undefined : RECORD_DEFAULTS[table]);
  if (!before) return undefined;
  const record = { ...before, ...fields, id } as Records[EditableTable];
  if (save.table !== 'customers' || save.fields.position !== undefined) return record;
  const { routeId } = save.fields;
  const joins = routeId !== undefined && routeId !== facts.get('customers', id)?.routeId;
  return joins ? { ...record, position: nextPosition(facts, routeId) } : record;
}

function putEffects<T extends EditableTable>(
  commandId: Id,
  table: T,
  row: Records[T],
  facts: Facts,
  context: Context,
): Effect[] {
  const before = facts.get(table, row.id);
  const put = { op: 'put', table, row } as Effect;
  return before ? [put, ...keepFormer(commandId, table, before, row, context)] : [put];
}

export const saveRecord: Rule<'record.save'> = {
  adminOnly: true,
  prefetch: ({ payload }) => [{ table: payload.table, field: 'id', values: [payload.id] }],

  check({ payload }, facts) {
    const record = savedRecord(payload, facts);
    return record ? recordFindings(payload.table, record, facts) : UNKNOWN;
  },

  effects({ id, payload }, facts, context) {
    const record = savedRecord(payload, facts);
    return record ? putEffects(id, payload.table, record, facts, context) : [];
  },
};

function withPrice(prices: GroupPrices, priceGroupId: Id, price: Minor | null): GroupPrices {
  const others = Object.entries(prices).filter(([id]) => id !== priceGroupId);
  return Object.fromEntries(price === null ? others : [...others, [priceGroupId, price]]);
}

/** A product with one cell of the price grid set or, for a null price, cleared. */
export function withGroupPrice(
  product: Product,
  { pack: packName, priceGroupId, priceMinor }: Omit<Payloads['price.set'], 'productId'>,
): Product {
  const repriced = <T extends { groupPrices: GroupPrices }>(sold: T): T => ({
    ...sold,
    groupPrices: withPrice(sold.groupPrices, priceGroupId, priceMinor),
  });
  if (packName === undefined) return repriced(product);
  return { ...product, packs: product.packs.map((p) => (p.name === packName ? repriced(p) : p)) };
}

export const setPrice: Rule<'price.set'> = {
  adminOnly: true,
  prefetch: ({ payload }) => [{ table: 'products', field: 'id', values: [payload.productId] }],

  check({ payload: { productId, pack, priceGroupId } }, facts) {
    const product = facts.get('products', productId);
    if (!product) return [{ code: 'unknown_product', field: 'productId' }];
    if (pack !== undefined && !product.packs.some(({ name }) => name === pack)) {
      return [{ code: 'unknown_record', field: 'pack', about: pack }];
    }
    const known = facts.get('priceGroups', priceGroupId);
    return known ? [] : [{ code: 'unknown_record', field: 'priceGroupId' }];
  },

  effects({ id, payload }, facts, context) {
    const product = facts.get('products', payload.productId);
    return product
      ? putEffects(id, 'products', withGroupPrice(product, payload), facts, context)
      : [];
  },
};

/** Puts the listed shops on the route, in that order. Its other shops stay, and follow them. */
export const arrangeRoute: Rule<'route.arrange'> = {
  adminOnly: true,

  check({ payload: { routeId, customerIds } }, facts) {
    if (!facts.get('routes', routeId)) return [{ code: 'unknown_record', field: 'routeId' }];
    facts.require('customers', 'id', customerIds);
    const known = customerIds.every((id) => facts.get('customers', id));
    return known ? [] : [{ code: 'unknown_record', field: 'customerIds' }];
  },

  effects({ id: commandId, payload: { routeId, customerIds } }, facts, context) {
    const current = facts
      .where('customers', 'routeId', routeId)
      .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
    const inOrder = new Set([...customerIds, ...current.map((shop) => shop.id)]);
    return [...inOrder].flatMap((id, index) => {
      const shop = facts.get('customers', id);
      const position = index + 1;
      if (!shop || (shop.routeId === routeId && shop.position === position)) return [];
      return putEffects(commandId, 'customers', { ...shop, routeId, position }, facts, context);
    });
  },
};

function hasGroupPrice(product: Product, id: Id): boolean {
  return [product, ...product.packs].some(({ groupPrices }) =>
    Object.keys(groupPrices).includes(id),
  );
}

/** What still names a record. Products, shops and users are deactivated instead, and have no entry. */
const USERS_OF: { [T in EditableTable]?: (id: Id, facts: Facts) => { name: string }[] } = {
  logos: () => [],
  schemes: () => [],
  routes: (id, facts) => facts.where('customers', 'routeId', id),
  categories: (id, facts) => facts.where('products', 'categoryId', id),
  brands: (id, facts) => facts.where('products', 'brandId', id),
  units: (id, facts) => facts.where('products', 'unitId', id),
  taxRates: (id, facts) => facts.where('products', 'taxRateId', id),
  priceGroups: (id, facts) => [
    ...facts.where('customers', 'priceGroupId', id),
    ...facts.all('schemes').filter((scheme) => scheme.priceGroupIds.includes(id)),
  ],
};

export const removeRecord: Rule<'record.remove'> = {
  adminOnly: true,

  check({ payload: { table, id } }, facts) {
    const usersOf = USERS_OF[table];
    if (!usersOf) return [{ code: 'not_allowed', field: 'table' }];
    if (!facts.get(table, id)) return UNKNOWN;
    const [user] = usersOf(id, facts);
    return user ? [{ code: 'in_use', field: 'id', about: user.name }] : [];
  },

  effects({ id: commandId, payload: { table, id } }, facts, context) {
    const before = facts.get(table, id);
    if (!before) return [];
    // A price group takes its prices with it.
    const priced = table === 'priceGroups' ? facts.all('products') : [];
    const cleared = priced
      .filter((product) => hasGroupPrice(product, id))
      .flatMap((product) => {
        const cells = [undefined, ...product.packs.map((pack) => pack.name)];
        const row = cells.reduce(
          (left, pack) => withGroupPrice(left, { pack, priceGroupId: id, priceMinor: null }),
          product,
        );
        return putEffects(commandId, 'products', row, facts, context);
      });
    const former = keepFormer(commandId, table, before, null, context);
    return [{ op: 'remove', table, id }, ...former, ...cleared];
  },
};
