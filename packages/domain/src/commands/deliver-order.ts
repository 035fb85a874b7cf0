import { sumOf } from '../arithmetic';
import { itemsOf } from '../pricing/bill';
import type { Reason } from '../reasons';
import type { Invoice, Item, Order } from '../records';
import type { Rule } from './command';
import { invoiceEffects } from './invoicing';
import type { Quote } from './payloads';
import { numberFindings, shopRecord, visitEffects } from './postings';
import { arithmeticFindings, billFor, productFindings } from './quote-checks';
import { sameTerms } from './same-terms';
import { checkAtShop } from './shop-access';

function termsOf({ productId, pack, priceMinor, taxPercent, retailMinor }: Item): string {
  return [productId, pack?.name, pack?.factor, priceMinor, taxPercent, retailMinor].join();
}

function withinOrder({ items, terms }: Quote, order: Order): boolean {
  const quantity = (among: Item[], like: Item): number =>
    sumOf(among, (item) => (termsOf(item) === termsOf(like) ? item.qtyMilli : 0));
  const ordered = itemsOf(order);
  return (
    sameTerms(terms, order.terms) &&
    items.every((item) => quantity(items, item) <= quantity(ordered, item))
  );
}

/**
 * Bills what was handed over. The goods are in the shop, so an order that the office has since
 * amended or cancelled is billed too, and flagged. An order is never billed twice.
 */
export const deliverOrder: Rule<'order.deliver'> = {
  series: () => '',

  check: ({ payload }, facts, context) =>
    checkAtShop(facts, context, payload.customerId, (): Reason[] => {
      const order = facts.get('orders', payload.orderId);
      if (order?.customerId !== payload.customerId) {
        return [{ code: 'unknown_document', field: 'orderId' }];
      }
      const about = order.number;
      if (order.state === 'billed') return [{ code: 'already_delivered', field: 'orderId', about }];
      const asOrdered = order.state === 'open' && withinOrder(payload, order);
      return [
        ...productFindings(payload, facts).filter(({ code }) => code !== 'inactive_product'),
        ...arithmeticFindings(payload),
        ...(asOrdered ? [] : [{ code: 'order_changed' as const, field: 'items', about }]),
        ...numberFindings(facts, context, 'invoices', payload.number),
      ];
    }),

  effects(command, facts, context) {
    const { orderId, customerId, number, terms, dueDay = null, place } = command.payload;
    const order = facts.get('orders', orderId);
    if (!order || order.state === 'billed') return [];
    const record = shopRecord(command, context, customerId);
    const invoice: Invoice = {
      ...record,
      ...billFor(command.payload),
      kind: 'invoice',
      number,
      orderId,
      ofInvoiceId: null,
      dueDay,
      terms,
      note: order.note,
    };
    return [
      { op: 'patch', table: 'orders', id: orderId, fields: { state: 'billed', stateReason: '' } },
      ...invoiceEffects(invoice, facts, context),
      ...visitEffects(record, context, place),
    ];
  },
};
