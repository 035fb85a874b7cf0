const strings = {
  title: 'Expenses',
  category: 'Category',
  empty: 'No expenses yet',
  emptyHint: 'What users spend on the road appears here when their phones sync.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    expenses: typeof strings;
  }
}
