import type { Facts } from '../facts';
import type { Reason } from '../reasons';
import type { Customer, Order } from '../records';
import type { Id } from '../units';
import type { Context, Effect, Rule } from './command';
import { reasonFindings, shopRecord, visitEffects } from './postings';
import { billFor, saleFindings } from './quote-checks';
import { checkAtShop } from './shop-access';

function checkOpenOrder(
  facts: Facts,
  context: Context,
  orderId: Id,
  check: (customer: Customer) => Reason[],
): Reason[] {
  const order = facts.get('orders', orderId);
  if (!order) return [{ code: 'unknown_document', field: 'orderId' }];
  return checkAtShop(facts, context, order.customerId, (customer) =>
    order.state === 'open'
      ? check(customer)
      : [{ code: 'order_not_open', field: 'orderId', about: order.number }],
  );
}

function changeIfOpen(facts: Facts, id: Id, fields: Partial<Order>): Effect[] {
  const open = facts.get('orders', id)?.state === 'open';
  return open ? [{ op: 'patch', table: 'orders', id, fields }] : [];
}

/** Replaces the goods of an order that waits for delivery. */
export const amendOrder: Rule<'order.amend'> = {
  check: (command, facts, context) =>
    checkOpenOrder(facts, context, command.payload.orderId, (customer) =>
      saleFindings(command, customer, facts, context),
    ),

  effects: ({ payload }, facts) =>
    changeIfOpen(facts, payload.orderId, { ...billFor(payload), terms: payload.terms }),
};

export const cancelOrder: Rule<'order.cancel'> = {
  check: ({ payload }, facts, context) =>
    checkOpenOrder(facts, context, payload.orderId, () => reasonFindings(payload.reason)),

  effects: ({ payload }, facts) =>
    changeIfOpen(facts, payload.orderId, { state: 'cancelled', stateReason: payload.reason }),
};

/** The shop would not take the goods at its door. */
export const refuseOrder: Rule<'order.refuse'> = {
  check: ({ payload }, facts, context) =>
    checkOpenOrder(facts, context, payload.orderId, () => reasonFindings(payload.reason)),

  effects(command, facts, context) {
    const { orderId, reason } = command.payload;
    const order = facts.get('orders', orderId);
    if (!order) return [];
    return [
      ...changeIfOpen(facts, orderId, { state: 'refused', stateReason: reason }),
      ...visitEffects(shopRecord(command, context, order.customerId), context),
    ];
  },
};
