import type { BalanceChange, Invoice, Order } from '@fob/domain';
import { billParts, type ProductNames } from './bill-table';
import { type DocumentSetting, figure, Frame, present } from './frame';
import type { TradeDocument } from './model';
import { zatcaCodeOf } from './zatca';

interface BillSetting extends DocumentSetting {
  productOf: ProductNames;
  /** The name of the user who made it. */
  issuedBy?: string;
}

export interface InvoiceSetting extends BillSetting {
  invoice: Invoice;
  balance?: BalanceChange;
  /** For a credit note or a void, the number of the invoice that it takes back. */
  ofInvoiceNumber?: string;
  voided?: boolean;
}

function titleOf({ labels }: Frame, { invoice, company, customer }: InvoiceSetting): string {
  if (invoice.kind !== 'invoice') return labels[invoice.kind];
  if (company.taxNumber === '') return labels.invoice;
  const simplified = company.country === 'SA' && customer.taxNumber === '';
  return simplified ? labels.simplifiedTaxInvoice : labels.taxInvoice;
}

/** An invoice, a credit note or a void. */
export function invoiceDocument(setting: InvoiceSetting): TradeDocument {
  const { invoice, company, productOf } = setting;
  const frame = new Frame(setting);
  const { labels, formats } = frame;
  const name = invoice.kind === 'invoice' ? 'invoice' : 'credit-note';
  return {
    ...frame.heading(`${name} ${invoice.number}`, setting.voided ? labels.voided : undefined),
    title: titleOf(frame, setting),
    number: invoice.number,
    facts: present(
      [labels.date, { text: formats.day(invoice.day), note: formats.time(invoice.at) }],
      [labels.due, { text: invoice.dueDay ? formats.day(invoice.dueDay) : '' }],
      [labels.ofInvoice, figure(setting.ofInvoiceNumber ?? '')],
      [labels.by, { text: setting.issuedBy ?? '' }],
    ),
    ...billParts(frame, invoice, productOf),
    account: frame.balances(setting.balance),
    qr: zatcaCodeOf(company, invoice),
  };
}

/** What a shop is handed for an order that is not billed: one that waits, or one that fell through. */
export function orderDocument(setting: BillSetting & { order: Order }): TradeDocument {
  const { order, productOf } = setting;
  const frame = new Frame(setting);
  const { labels, formats } = frame;
  const { state } = order;
  const mark = state === 'open' || state === 'billed' ? undefined : labels[state];
  const parts = billParts(frame, order, productOf);
  return {
    ...frame.heading(`order ${order.number}`, mark),
    title: labels.order,
    number: order.number,
    facts: present(
      [labels.date, { text: formats.day(order.day), note: formats.time(order.at) }],
      [labels.by, { text: setting.issuedBy ?? '' }],
    ),
    ...parts,
    notes: state === 'open' ? [...parts.notes, labels.notAnInvoice] : parts.notes,
    account: [],
  };
}
