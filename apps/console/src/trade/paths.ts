import type { Id, LedgerEntry } from '@fob/domain';
import type { ListFilter } from '@fob/protocol';

function pathTo(pages: string): (id: Id) => string {
  return (id) => `/${pages}/${encodeURIComponent(id)}`;
}

export const orderPath = pathTo('orders');
export const invoicePath = pathTo('invoices');
export const receiptPath = pathTo('receipts');
export const accountPath = pathTo('accounts');
export const cashDayPath = pathTo('cash-days');
export const shopPath = pathTo('customers');
export const productPath = pathTo('products');
export const userPath = pathTo('users');

export function filteredPath(path: string, filter: ListFilter): string {
  return `${path}?${new URLSearchParams({ filter: JSON.stringify(filter) }).toString()}`;
}

/** The document behind a ledger entry. A return leads to its invoice, which lists its credit notes. */
export function documentPath({ id, type, invoiceId, method }: LedgerEntry): string | null {
  if (type === 'payment') return receiptPath(id);
  return invoiceId !== null && method === null ? invoicePath(invoiceId) : null;
}
