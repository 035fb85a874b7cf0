const strings = {
  title: 'Categories, brands',
  categories: 'Categories',
  brands: 'Brands',
  units: 'Units',
  categoriesAdd: 'Add category',
  brandsAdd: 'Add brand',
  unitsAdd: 'Add unit',
  categoriesPurpose:
    'Salesmen filter products by category. Add one here, or name them when you import products.',
  brandsPurpose:
    'Salesmen filter products by brand. Add one here, or name them when you import products.',
  unitsPurpose:
    'A unit is what a product is counted in, such as a piece or a kilogram. Add the ones you sell by.',
  symbol: 'Symbol',
  symbolHint: 'Shown beside quantities, such as kg',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    labels: typeof strings;
  }
}
