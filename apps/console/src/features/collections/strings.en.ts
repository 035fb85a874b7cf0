const strings = {
  title: 'Collections',
  byUser: 'Collected by each user',
  empty: 'Nothing collected yet',
  emptyHint: 'Payments come from the phones. To record one here, open the shop’s account.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    collections: typeof strings;
  }
}
