const strings = {
  title: 'Products',
  add: 'Add product',
  empty: 'No products yet',
  emptyHint: 'Import your price list from a spreadsheet, or add products one by one.',
  details: 'Product',
  detailsHint: 'An inactive product cannot be ordered, and stays on old invoices.',
  sku: 'SKU',
  barcode: 'Barcode',
  category: 'Category',
  brand: 'Brand',
  unit: 'Unit',
  stock: 'In stock',
  pricing: 'Price and tax',
  taxIncluded: 'The price of one unit, tax included.',
  taxAdded: 'The price of one unit. Tax is added on the invoice.',
  price: 'Price',
  taxRate: 'Tax rate',
  retail: 'Printed retail price',
  retailHint: 'Only if tax is charged on it',
  groupPrices: 'Group prices',
  packs: 'Packs',
  packsHint: 'Boxes or cartons, each with its own price and barcode.',
  addPack: 'Add pack',
  packName: 'Pack name',
  packFactor: 'Units in it',
  packPrice: 'Pack price',
  packBarcode: 'Pack barcode',
  exportPacks: 'Export packs',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    products: typeof strings;
  }
}
