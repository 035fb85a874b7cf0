const strings = {
  title: 'Today',
  otherDay: 'The day’s trade',
  earlier: 'Day before',
  later: 'Day after',
  sales: 'Sales',
  salesHint: 'Invoices less returns',
  booked: 'Booked',
  orderCount: 'Orders: %{count}',
  collected: 'Collected',
  inCash: '%{amount} in cash',
  trend: 'The last two weeks',
  routes: 'Routes',
  visited: '%{visited} of %{shops} shops visited',
  topShops: 'Top shops',
  topProducts: 'Top products',
  noSales: 'No sales on this day.',
  noRoutes: 'No routes yet.',
  reviews: 'To review: %{count}',
  openOrders: 'Orders to deliver: %{count}',
  chequesDue: 'Cheques due: %{count}',
  cashDays: 'Cash days to accept: %{count}',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    dashboard: typeof strings;
  }
}
