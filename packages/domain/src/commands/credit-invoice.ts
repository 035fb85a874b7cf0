import type { Facts } from '../facts';
import { voidId } from '../ids';
import { priceReturn, returnableUnits } from '../pricing/credit-note';
import type { Reason } from '../reasons';
import type { Bill, Invoice } from '../records';
import type { Id } from '../units';
import type { Rule } from './command';
import { invoiceEffects } from './invoicing';
import type { ReturnedLine } from './payloads';
import { numberFindings, reasonFindings, shopRecord, visitEffects } from './postings';
import { checkAtShop } from './shop-access';

const UNKNOWN: Reason[] = [{ code: 'unknown_document', field: 'invoiceId' }];

function invoiceById(facts: Facts, id: Id): Invoice | undefined {
  const invoice = facts.get('invoices', id);
  return invoice?.kind === 'invoice' ? invoice : undefined;
}

function creditFor(facts: Facts, invoice: Invoice, lines: ReturnedLine[]): Bill | undefined {
  return priceReturn(invoice, facts.where('invoices', 'ofInvoiceId', invoice.id), lines);
}

function creditingDetails(
  invoice: Invoice,
  when: Pick<Invoice, 'day' | 'at'>,
): Pick<Invoice, 'day' | 'at' | 'orderId' | 'ofInvoiceId' | 'dueDay' | 'terms'> {
  // The schemes are already in the prices that are credited.
  const { schemes: _schemes, ...terms } = invoice.terms;
  // Never before the invoice, whatever a clock said: a phone that holds one must hold its credits.
  const day = when.day < invoice.day ? invoice.day : when.day;
  const at = Math.max(when.at, invoice.at);
  return { day, at, orderId: invoice.orderId, ofInvoiceId: invoice.id, dueDay: null, terms };
}

/** Takes goods back against an invoice, with a credit note. */
export const returnGoods: Rule<'invoice.return'> = {
  series: () => 'C',

  check: ({ payload }, facts, context) =>
    checkAtShop(facts, context, payload.customerId, () => {
      const invoice = invoiceById(facts, payload.invoiceId);
      if (invoice?.customerId !== payload.customerId) return UNKNOWN;
      return creditFor(facts, invoice, payload.lines)
        ? numberFindings(facts, context, 'invoices', payload.number)
        : [{ code: 'excess_return', field: 'lines', about: invoice.number }];
    }),

  effects(command, facts, context) {
    const { invoiceId, customerId, number, lines, reason } = command.payload;
    const invoice = invoiceById(facts, invoiceId);
    const bill = invoice && creditFor(facts, invoice, lines);
    if (!invoice || !bill) return [];
    const record = shopRecord(command, context, customerId);
    const details = { ...creditingDetails(invoice, command), number, note: reason };
    return [
      ...invoiceEffects({ ...record, ...bill, ...details, kind: 'creditNote' }, facts, context),
      ...visitEffects(record, context),
    ];
  },
};

function remainder(facts: Facts, invoice: Invoice): ReturnedLine[] {
  return returnableUnits(invoice, facts.where('invoices', 'ofInvoiceId', invoice.id))
    .map((unitsMilli, line) => ({ line, unitsMilli, damaged: false }))
    .filter(({ unitsMilli }) => unitsMilli > 0);
}

/** Takes back all that credit notes have left of an invoice. */
export const voidInvoice: Rule<'invoice.void'> = {
  check({ payload }, facts, context) {
    const invoice = invoiceById(facts, payload.invoiceId);
    if (!invoice) return UNKNOWN;
    const about = invoice.number;
    return checkAtShop(facts, context, invoice.customerId, () => {
      if (remainder(facts, invoice).length === 0) return [{ code: 'already_reversed', about }];
      const review: Reason[] =
        context.actor.role === 'admin' ? [] : [{ code: 'field_void', about }];
      return [...reasonFindings(payload.reason), ...review];
    });
  },

  effects({ day, at, payload }, facts, context) {
    const invoice = invoiceById(facts, payload.invoiceId);
    const bill = invoice && creditFor(facts, invoice, remainder(facts, invoice));
    if (!invoice || !bill?.lines.length) return [];
    const voiding: Invoice = {
      ...invoice,
      ...bill,
      ...creditingDetails(invoice, { day, at }),
      id: voidId(invoice.id),
      kind: 'void',
      number: `${invoice.number}-V`,
      note: payload.reason,
    };
    return invoiceEffects(voiding, facts, context);
  },
};
