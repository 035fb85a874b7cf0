const strings = {
  title: 'Prices',
  grid: 'Price grid',
  groups: 'Price groups',
  addGroup: 'Add price group',
  groupsPurpose:
    'A price group gives some shops, such as wholesalers, prices of their own. Add one, then fill in its column in the grid.',
  removeGroupHint: 'All of this group’s prices are removed with it.',
  base: 'Base price',
  hint: 'Type a price and press Enter to save it. An empty cell charges the base price.',
  emptyHint: 'Add or import products first. Each then gets a row here.',
  saved: 'Saved: %{label}',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    prices: typeof strings;
  }
}
