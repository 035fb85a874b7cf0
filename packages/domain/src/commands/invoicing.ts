import type { Facts } from '../facts';
import type { Invoice } from '../records';
import type { Context, Effect } from './command';
import { entryFor } from './postings';
import { stockEffects } from './stock';

/** Stores an invoice, credit note or void, with its ledger entry and its stock. */
export function invoiceEffects(invoice: Invoice, facts: Facts, context: Context): Effect[] {
  return [
    { op: 'put', table: 'invoices', row: invoice },
    { op: 'put', table: 'ledger', row: entryFor(invoice) },
    ...stockEffects(invoice, facts, context),
  ];
}
