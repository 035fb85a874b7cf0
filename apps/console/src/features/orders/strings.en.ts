const strings = {
  title: 'Orders',
  empty: 'No orders yet',
  emptyHint: 'An order appears here as soon as the salesman’s phone has synced.',
  order: 'Order',
  open: 'To deliver',
  billed: 'Billed',
  cancelled: 'Cancelled',
  refused: 'Refused by the shop',
  rejected: 'Rejected',
  amend: 'Amend',
  amendTitle: 'Amend the order',
  amendHint: 'The whole order is priced again, at today’s prices and schemes.',
  newTotal: 'New total: %{total}',
  cancel: 'Cancel order',
  cancelTitle: 'Cancel this order?',
  cancelHint: 'It leaves the load sheet and the driver’s list. Nothing has been billed for it.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    orders: typeof strings;
  }
}
