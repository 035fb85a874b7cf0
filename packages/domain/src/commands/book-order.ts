import { withinLimits } from '../pricing/bill';
import type { Invoice, Order } from '../records';
import type { CommandOf, Context, Effect, Rule } from './command';
import { invoiceEffects } from './invoicing';
import { entryFor, numberFindings, numberNeeds, reversalOf } from './postings';
import { shopRecord, visitEffects } from './postings';
import { billFor, productNeeds, saleFindings } from './quote-checks';
import { checkAtShop, shopNeeds } from './shop-access';

type Booking = CommandOf<'order.book'>;

function documentOf(command: Booking, context: Context): Omit<Order, 'state' | 'stateReason'> {
  const { customerId, number, terms, note = '' } = command.payload;
  const record = shopRecord(command, context, customerId);
  return { number, terms, note, ...record, ...billFor(command.payload) };
}

function invoiceOf(command: Booking, context: Context): Invoice {
  return {
    kind: 'invoice',
    orderId: command.id,
    ofInvoiceId: null,
    dueDay: command.payload.dueDay ?? null,
    ...documentOf(command, context),
  };
}

/** An order that is billed at once shares its series with the invoices of deliveries. */
function numberedIn({ deliverLater }: Booking['payload']): 'orders' | 'invoices' {
  return deliverLater ? 'orders' : 'invoices';
}

/** Takes an order and, unless it is to be delivered later, bills it under the same id and number. */
export const bookOrder: Rule<'order.book'> = {
  selfContained: true,
  series: ({ deliverLater }) => (deliverLater ? 'O' : ''),

  prefetch: ({ payload }, context) => [
    ...shopNeeds(payload.customerId),
    ...productNeeds(payload),
    ...numberNeeds(context, numberedIn(payload), payload.number),
  ],

  check: (command, facts, context) =>
    checkAtShop(facts, context, command.payload.customerId, (customer) => [
      ...saleFindings(command, customer, facts, context),
      ...numberFindings(facts, context, numberedIn(command.payload), command.payload.number),
    ]),

  effects(command, facts, context) {
    const { customerId, deliverLater, place } = command.payload;
    const state = deliverLater ? 'open' : 'billed';
    const row: Order = { state, stateReason: '', ...documentOf(command, context) };
    return [
      { op: 'put', table: 'orders', row },
      ...(deliverLater ? [] : invoiceEffects(invoiceOf(command, context), facts, context)),
      ...visitEffects(shopRecord(command, context, customerId), context, place),
    ];
  },

  /** The shop was told of a sale, so its ledger shows the sale and its reversal. */
  whenRejected(command, facts, context, { code }) {
    const { payload } = command;
    if (!facts.get('customers', payload.customerId) || !withinLimits(billFor(payload))) return [];
    const row: Order = { ...documentOf(command, context), state: 'rejected', stateReason: code };
    const sale = { ...entryFor(invoiceOf(command, context)), invoiceId: null };
    const entries = payload.deliverLater ? [] : [sale, reversalOf(sale, command, '')];
    return [
      { op: 'put', table: 'orders', row },
      ...entries.map((entry): Effect => ({ op: 'put', table: 'ledger', row: entry })),
      ...visitEffects(shopRecord(command, context, payload.customerId), context, payload.place),
    ];
  },
};
