const strings = {
  title: 'Schemes',
  add: 'Add scheme',
  empty: 'No schemes yet',
  emptyHint: 'Add free goods or a discount, and every salesman’s cart applies it by itself.',
  offer: 'Offer',
  offerHint:
    'Each product gets the one scheme that is worth most to the shop. The best order-value discount applies on top.',
  kind: 'Kind',
  free: 'Buy some, get some free',
  slab: 'Discount by quantity',
  orderValue: 'Discount by order value',
  product: 'Product',
  buy: 'Units bought',
  freeUnits: 'Units free',
  freeProduct: 'Free product',
  freeProductHint: 'Leave empty for the same product',
  fromUnits: 'From this many units',
  fromValue: 'From this order value',
  discount: 'Discount',
  addSlab: 'Add slab',
  reach: 'When and for whom',
  reachHint: 'Without dates it runs until you switch it off.',
  fromDay: 'First day',
  toDay: 'Last day',
  groupsHint: 'Leave empty for every shop',
  everyShop: 'Every shop',
  wholeOrder: 'Whole order',
  freeTerms: 'Buy %{buy}, get %{free} free',
  slabTerms: '%{percent} off from %{from}',
  running: 'Running',
  upcoming: 'Upcoming',
  ended: 'Ended',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    schemes: typeof strings;
  }
}
