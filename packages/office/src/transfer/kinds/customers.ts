import {
  type Customer,
  type Id,
  nextPosition,
  openingId,
  RECORD_DEFAULTS,
  WHOLE_TABLE,
} from '@fob/domain';
import type { Entry } from '../entries';
import { RowRefusal } from '../fault';
import { customerRow } from '../kind-rows';
import type { Plan, Step } from '../plan';
import { type Match, matchShops } from './match-shops';

function withEntry({ names }: Plan, base: Customer, entry: Entry<'customers'>): Customer {
  return {
    ...base,
    code: base.code || (entry.code ?? ''),
    name: entry.name,
    phone: entry.phone ?? base.phone,
    area: entry.area ?? base.area,
    routeId: names.idOf('routes', entry.route, base.routeId),
    priceGroupId: names.idOf('priceGroups', entry['price group'], base.priceGroupId),
    creditLimitMinor: entry['credit limit'] ?? base.creditLimitMinor,
    creditDays: entry['credit days'] ?? base.creditDays,
    taxRegistered: entry['tax registered'] ?? base.taxRegistered,
    taxNumber: entry['tax number'] ?? base.taxNumber,
    active: entry.active ?? base.active,
  };
}

function claimShop(plan: Plan, { entry, shop, ambiguous, identity }: Match): void {
  const field = entry.code ? 'code' : entry.phone ? 'phone' : 'name';
  const value = entry[field] ?? '';
  if (ambiguous) throw RowRefusal.of(field, 'ambiguous_customer', value);
  // Stored shops may share a phone or a name, and each has its own row in an export.
  if (entry.code || !shop) plan.claim(identity, entry.row, field, value);
  if (shop) plan.claim(shop.id, entry.row, field, value);
}

function stepOf(
  plan: Plan,
  entry: Entry<'customers'>,
  stored: Customer | undefined,
  placeOn: (routeId: Id | null) => number,
): Step {
  const shop = withEntry(plan, stored ?? { ...RECORD_DEFAULTS.customers, id: plan.newId() }, entry);
  const postedMinor = stored && plan.facts.get('ledger', openingId(stored.id))?.amountMinor;
  const openingMinor = entry['opening balance'] ?? postedMinor ?? 0;
  if (postedMinor !== undefined && postedMinor !== openingMinor) {
    throw RowRefusal.of('opening balance', 'opening_differs', plan.view.amount(postedMinor));
  }
  return {
    label: shop.name,
    before: stored && customerRow(plan.view, stored, postedMinor ?? 0),
    after: () => customerRow(plan.view, shop, openingMinor),
    save(): void {
      const joins = shop.routeId !== stored?.routeId;
      plan.save('customers', joins ? { ...shop, position: placeOn(shop.routeId) } : shop);
      if (postedMinor === undefined)
        plan.post('opening.post', { customerId: shop.id, amountMinor: openingMinor });
    },
  };
}

export async function planCustomers(plan: Plan, entries: Entry<'customers'>[]): Promise<void> {
  const { facts } = plan;
  // Phones and names are compared in a normal form that the database does not hold.
  await facts.load([{ table: 'customers', field: WHOLE_TABLE, values: [WHOLE_TABLE] }]);
  const matches = matchShops(plan.view, facts.all('customers'), entries);
  const openingIds = matches.flatMap(({ shop }) => (shop ? openingId(shop.id) : []));
  await facts.load([{ table: 'ledger', field: 'id', values: openingIds }]);

  const nextPlaces = new Map<Id | null, number>();
  /** Shops join a route at its end, in the order of the file. */
  function placeOn(routeId: Id | null): number {
    const place = nextPlaces.get(routeId) ?? nextPosition(facts, routeId);
    nextPlaces.set(routeId, place + 1);
    return place;
  }

  plan.each(matches, (match) => {
    claimShop(plan, match);
    return stepOf(plan, match.entry, match.shop, placeOn);
  });
}
