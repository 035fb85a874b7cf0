const strings = {
  title: 'Deliveries',
  subtitle: 'Orders that are booked and not yet delivered',
  empty: 'Nothing waits for delivery',
  emptyHint: 'A booked order stays here until the driver delivers it.',
  loadSheet: 'Load sheet',
  noRoute: 'Shops on no route',
  goods: 'Goods to load',
  sku: 'SKU',
  packs: 'Packs',
  inAll: 'Units in all',
  loaded: 'Loaded',
  stops: 'Shops, in the route’s order',
  area: 'Area',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    deliveries: typeof strings;
  }
}
