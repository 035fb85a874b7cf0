const strings = {
  title: 'Tax rates',
  add: 'Add tax rate',
  purpose:
    'Add each rate that you charge, then choose it on the products. A product without one is not taxed.',
  percent: 'Rate',
  percentHint: 'Until the first dated change',
  today: 'Rate today',
  changes: 'Dated changes',
  change: '%{percent} from %{day}',
  addChange: 'Add a dated change',
  fromDay: 'From',
  newPercent: 'New rate',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    'tax-rates': typeof strings;
  }
}
