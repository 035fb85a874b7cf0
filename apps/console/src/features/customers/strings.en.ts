const strings = {
  title: 'Customers',
  add: 'Add customer',
  empty: 'No customers yet',
  emptyHint: 'Import your shops with their routes and balances, or add them one by one.',
  shop: 'Shop',
  shopHint: 'A salesman sees a shop only when it is on one of his routes.',
  code: 'Code',
  phone: 'Phone',
  area: 'Area',
  route: 'Route',
  priceGroup: 'Price group',
  balance: 'Balance',
  account: 'Account',
  fromField: 'Added in the field',
  credit: 'Credit',
  warnHint: 'The phone warns when an order breaks these terms.',
  blockHint: 'The phone refuses an order that breaks these terms.',
  creditLimit: 'Credit limit',
  creditLimitHint: 'Empty for no limit',
  creditDays: 'Days to pay',
  creditDaysHint: 'After this an invoice is overdue',
  tax: 'Tax status',
  taxHint: 'A registered shop pays no further tax.',
  taxRegistered: 'Registered for tax',
  taxNumber: 'Tax number',
  opening: 'Opening balance',
  openingHint: 'What the shop owed before these books began. It is entered once.',
  openingAmount: 'Amount owed',
  openingSign: 'With a minus sign if the shop is in credit',
  openingDay: 'Owed since',
  openingDayHint: 'Empty for today',
  openingPosted: 'To correct it, post an adjustment on the shop’s account.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    customers: typeof strings;
  }
}
