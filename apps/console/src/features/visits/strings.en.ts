const strings = {
  title: 'Visits',
  empty: 'No visits yet',
  emptyHint: 'An order, a payment or a mark on the phone records a visit to the shop.',
  visited: 'Visited',
  skipped: 'Not visited',
  place: 'Location',
  within: 'within %{metres} m',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    visits: typeof strings;
  }
}
