const strings = {
  title: 'Ledger',
  empty: 'The ledger is empty',
  emptyHint:
    'Every sale, payment and adjustment is entered here. Open a shop’s name to see its account.',
  details: 'Shop details',
  statement: 'Statement',
  printStatement: 'Printable statement',
  limit: 'Credit limit %{amount}',
  overdue: '%{amount} is overdue',
  unpaid: 'Unpaid',
  broughtForward: 'Brought forward',
  closing: 'Closing balance',
  charged: 'Charged',
  credited: 'Credited',
  recordPayment: 'Record a payment',
  cashHint: 'Cash goes into your own cash register.',
  settles: 'Settles first',
  oldest: 'The oldest invoice',
  aboveZero: 'Enter an amount above zero',
  adjust: 'Adjust the balance',
  direction: 'Effect',
  owesLess: 'The shop owes less',
  owesMore: 'The shop owes more',
  noMoney: 'No money moves',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    accounts: typeof strings;
  }
}
