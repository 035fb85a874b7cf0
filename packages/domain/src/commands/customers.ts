import type { Facts } from '../facts';
import { openingId } from '../ids';
import type { Reason } from '../reasons';
import type { ShopRecord } from '../records';
import type { Id, Minor } from '../units';
import type { Context, Effect, Rule } from './command';
import { keepFormer } from './former';
import type { ShopDetails } from './payloads';
import { chosenDay, entryEffects, ledgerEntry, reasonFindings, shopRecord } from './postings';
import { RECORD_DEFAULTS } from './record-defaults';
import { checkAtShop, routeFindings, shopNeeds } from './shop-access';

/** The place after a route's last shop. */
export function nextPosition(facts: Facts, routeId: Id | null): number {
  const shops = routeId === null ? [] : facts.where('customers', 'routeId', routeId);
  return shops.reduce((last, shop) => Math.max(last, shop.position), 0) + 1;
}

function detailFindings(details: Partial<ShopDetails>, facts: Facts, context: Context): Reason[] {
  const { name, routeId, priceGroupId } = details;
  if (name?.trim() === '') return [{ code: 'required', field: 'name' }];
  if (routeId === null && context.actor.role !== 'admin') {
    return [{ code: 'required', field: 'routeId' }];
  }
  if (priceGroupId && !facts.get('priceGroups', priceGroupId)) {
    return [{ code: 'unknown_price_group', field: 'priceGroupId' }];
  }
  return routeId === undefined ? [] : routeFindings(facts, context, routeId);
}

function openingEffects(record: ShopRecord, amountMinor: Minor): Effect[] {
  if (amountMinor === 0) return [];
  const id = openingId(record.customerId);
  return entryEffects(ledgerEntry(record, { id, type: 'opening', amountMinor }));
}

export const addCustomer: Rule<'customer.add'> = {
  check: ({ payload }, facts, context) =>
    facts.get('customers', payload.customerId)
      ? [{ code: 'duplicate_value', field: 'customerId' }]
      : detailFindings(payload, facts, context),

  effects(command, facts, context) {
    const { customerId: id, openingMinor, ...details } = command.payload;
    if (facts.get('customers', id)) return [];
    const position = nextPosition(facts, details.routeId);
    const createdOffline = context.origin !== 'direct';
    const row = { ...RECORD_DEFAULTS.customers, ...details, id, position, createdOffline };
    return [
      { op: 'put', table: 'customers', row },
      ...openingEffects(shopRecord(command, context, id), openingMinor),
    ];
  },
};

/** Changes only the fields sent, so that two people's edits of different fields both stand. */
export const editCustomer: Rule<'customer.edit'> = {
  check: ({ payload: { customerId, fields } }, facts, context) =>
    checkAtShop(facts, context, customerId, ({ priceGroupId, name }) => {
      const regrouped = fields.priceGroupId !== undefined && fields.priceGroupId !== priceGroupId;
      const review: Reason[] =
        regrouped && context.actor.role !== 'admin'
          ? [{ code: 'price_group_changed', field: 'priceGroupId', about: name }]
          : [];
      return [...detailFindings(fields, facts, context), ...review];
    }),

  effects({ id: commandId, payload: { customerId: id, fields } }, facts, context) {
    const before = facts.get('customers', id);
    if (!before || Object.keys(fields).length === 0) return [];
    const { routeId = before.routeId } = fields;
    const moved = routeId === before.routeId ? {} : { position: nextPosition(facts, routeId) };
    return [
      { op: 'patch', table: 'customers', id, fields: { ...fields, ...moved } },
      ...keepFormer(commandId, 'customers', before, fields, context),
    ];
  },
};

export const postOpening: Rule<'opening.post'> = {
  adminOnly: true,

  check: ({ payload: { customerId } }, facts, context) =>
    checkAtShop(facts, context, customerId, () =>
      facts.get('ledger', openingId(customerId))
        ? [{ code: 'opening_exists', field: 'amountMinor' }]
        : [],
    ),

  effects(command, _facts, context) {
    const { customerId, amountMinor } = command.payload;
    const record = shopRecord({ ...command, day: chosenDay(command) }, context, customerId);
    return openingEffects(record, amountMinor);
  },
};

export const recordVisit: Rule<'visit.record'> = {
  selfContained: true,
  prefetch: ({ payload }) => shopNeeds(payload.customerId),

  check: ({ payload: { customerId, status, reason } }, facts, context) =>
    checkAtShop(facts, context, customerId, () =>
      status === 'skipped' ? reasonFindings(reason) : [],
    ),

  effects(command, _facts, context) {
    const { customerId, status, reason = '', place = null } = command.payload;
    const row = { ...shopRecord(command, context, customerId), status, reason, place };
    return [{ op: 'put', table: 'visits', row }];
  },
};
