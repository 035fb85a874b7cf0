const strings = {
  title: 'Stock',
  levels: 'Levels',
  moves: 'Movements',
  inStock: 'In stock',
  out: 'Out of stock',
  inPacks: 'In packs',
  value: 'Value at base prices',
  products: 'Active products',
  noProducts: 'No products yet',
  noProductsHint: 'Add or import products, then record what you have of them.',
  noMoves: 'No movements yet',
  noMovesHint: 'Start with a count of what is on the shelves.',
  receipt: 'Receipt',
  count: 'Count',
  sale: 'Sale',
  return: 'Return',
  void: 'Void',
  receiptAction: 'Receive goods',
  receiptHint: 'These quantities are added to the stock.',
  countAction: 'Record a count',
  countHint:
    'Each product’s stock becomes what you counted. For cartons and loose pieces, give the product two rows.',
  change: 'Change',
  reference: 'Reference',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    stock: typeof strings;
  }
}
