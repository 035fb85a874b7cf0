const strings = {
  title: 'Invoices',
  empty: 'No invoices yet',
  emptyHint: 'An invoice is made when an order is booked or delivered.',
  invoice: 'Invoice',
  creditNote: 'Credit note',
  void: 'Void',
  voidAction: 'Void invoice',
  voidTitle: 'Void this invoice?',
  voidHint: 'The invoice stays on record. Whatever has not been returned is credited to the shop.',
  return: 'Take goods back',
  returnHint: 'Count in single units. The shop is credited at the prices that it was charged.',
  returnable: 'Up to %{quantity}',
  damaged: 'Damaged',
  credit: 'Credit: %{total}',
  makeCreditNote: 'Make credit note',
  nothingReturned: 'Enter how much of at least one product comes back',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    invoices: typeof strings;
  }
}
