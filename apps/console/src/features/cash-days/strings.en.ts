const strings = {
  title: 'Cash days',
  empty: 'No cash days yet',
  emptyHint: 'A day appears here once its user has entered opening cash, or closed it.',
  opening: 'Opening cash',
  collected: 'Cash collected',
  expected: 'Expected',
  counted: 'Counted',
  difference: 'Difference',
  handedIn: 'Handed in',
  short: '%{amount} short',
  over: '%{amount} over',
  exact: 'Exact',
  open: 'Still open',
  waiting: 'Waits for the cashier',
  settled: 'Open or accepted',
  accepted: 'Accepted',
  acceptedBy: '%{name} received %{amount} on %{time}.',
  amended: 'Amended',
  amendment:
    'Entered after the day was closed: %{collected} collected and %{expenses} spent. The closed figures do not include them.',
  differs: 'Short or over',
  accept: 'Accept',
  acceptTitle: 'Accept %{name}’s cash',
  acceptHint: 'The phone says that %{amount} was handed in. Enter what you counted.',
  received: 'Received by the cashier',
  none: 'None on this day',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    'cash-days': typeof strings;
  }
}
