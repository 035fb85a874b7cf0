import { isTimeZone } from '../days';
import type { Facts } from '../facts';
import type { Reason } from '../reasons';
import type { Records, TableName } from '../records';
import type { Id } from '../units';
import type { EditableTable } from './payloads';

type Check<T extends EditableTable> = (record: Records[T], facts: Facts) => Reason[];

function unless(fine: boolean, code: Reason['code'], field: string, about?: string): Reason[] {
  return fine ? [] : [{ code, field, ...(about && { about }) }];
}

function filled(text: string, field: string): Reason[] {
  return unless(text.trim() !== '', 'required', field);
}

function exists(facts: Facts, table: TableName, field: string, ...ids: (Id | null)[]): Reason[] {
  const found = ids.every((id) => id === null || facts.get(table, id));
  return unless(found, 'unknown_record', field);
}

function alone(id: Id, holders: { id: Id }[], field: string, about: string): Reason[] {
  const unique = holders.every((holder) => holder.id === id);
  return unless(unique, 'duplicate_value', field, about);
}

function distinct(values: unknown[], field: string): Reason[] {
  return unless(new Set(values).size === values.length, 'duplicate_value', field);
}

type NamedTable = 'routes' | 'categories' | 'brands' | 'units' | 'taxRates' | 'priceGroups';

/** Imports find these by name, so no two may share one. */
function uniquelyNamed(table: NamedTable): Check<NamedTable> {
  return ({ id, name }, facts) => {
    const key = name.trim().toLowerCase();
    const namesakes = facts.all(table).filter((other) => other.name.trim().toLowerCase() === key);
    return [...filled(name, 'name'), ...alone(id, namesakes, 'name', name)];
  };
}

export function isEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text);
}

const checkUser: Check<'users'> = ({ id, name, email, role, active }, facts) => {
  const others = facts.all('users').filter((user) => user.id !== id);
  const hasAdmin = [...others, { role, active }].some((u) => u.role === 'admin' && u.active);
  const wasAdmin = facts.get('users', id)?.role === 'admin';
  return [
    ...filled(name, 'name'),
    ...filled(email, 'email'),
    ...unless(isEmail(email), 'invalid', 'email'),
    ...alone(id, facts.where('users', 'email', email), 'email', email),
    ...unless(hasAdmin || !wasAdmin, 'last_admin', active ? 'role' : 'active'),
  ];
};

const checkProduct: Check<'products'> = (product, facts) => {
  const { id, sku, packs } = product;
  const groupIds = Object.keys(product.groupPrices);
  for (const pack of packs) groupIds.push(...Object.keys(pack.groupPrices));
  const packNames = packs.map(({ name }) => name.trim().toLowerCase());
  return [
    ...filled(product.name, 'name'),
    ...filled(sku, 'sku'),
    ...alone(id, facts.where('products', 'sku', sku), 'sku', sku),
    ...exists(facts, 'categories', 'categoryId', product.categoryId),
    ...exists(facts, 'brands', 'brandId', product.brandId),
    ...exists(facts, 'units', 'unitId', product.unitId),
    ...exists(facts, 'taxRates', 'taxRateId', product.taxRateId),
    ...exists(facts, 'priceGroups', 'groupPrices', ...groupIds),
    ...packs.flatMap((pack, i) => filled(pack.name, `packs.${i}.name`)),
    ...distinct(packNames, 'packs'),
  ];
};

const checkScheme: Check<'schemes'> = ({ name, offer, fromDay, toDay, priceGroupIds }, facts) => [
  ...filled(name, 'name'),
  ...unless(fromDay === null || toDay === null || fromDay <= toDay, 'invalid', 'toDay'),
  ...exists(facts, 'priceGroups', 'priceGroupIds', ...priceGroupIds),
  ...(offer.kind === 'orderValue'
    ? []
    : exists(facts, 'products', 'offer.productId', offer.productId)),
  ...(offer.kind === 'free'
    ? exists(facts, 'products', 'offer.freeProductId', offer.freeProductId)
    : unless(offer.slabs.length > 0, 'required', 'offer.slabs')),
];

const CHECKS: { [T in EditableTable]: Check<T> } = {
  company: ({ name, timeZone }) => [
    ...filled(name, 'name'),
    ...unless(isTimeZone(timeZone), 'invalid', 'timeZone'),
  ],
  logos: ({ id, dataUrl }, facts) => [
    ...exists(facts, 'company', 'id', id),
    ...filled(dataUrl, 'dataUrl'),
  ],
  users: checkUser,
  routes: (route, facts) => [
    ...uniquelyNamed('routes')(route, facts),
    ...exists(facts, 'users', 'userIds', ...route.userIds),
  ],
  categories: uniquelyNamed('categories'),
  brands: uniquelyNamed('brands'),
  units: uniquelyNamed('units'),
  priceGroups: uniquelyNamed('priceGroups'),
  taxRates: (rate, facts) => [
    ...uniquelyNamed('taxRates')(rate, facts),
    ...distinct(
      rate.changes.map((change) => change.fromDay),
      'changes',
    ),
  ],
  products: checkProduct,
  schemes: checkScheme,
  customers: ({ id, name, code, routeId, priceGroupId }, facts) => [
    ...filled(name, 'name'),
    ...(code === '' ? [] : alone(id, facts.where('customers', 'code', code), 'code', code)),
    ...exists(facts, 'routes', 'routeId', routeId),
    ...exists(facts, 'priceGroups', 'priceGroupId', priceGroupId),
  ],
};

/** What is wrong with a whole record, as the office is about to store it. */
export function recordFindings<T extends EditableTable>(
  table: T,
  record: Records[T],
  facts: Facts,
): Reason[] {
  return (CHECKS[table] as Check<T>)(record, facts);
}
