const strings = {
  title: 'Reports',
  ageing: 'Ageing',
  asOf: 'As of %{day}',
  nobodyOwes: 'No shop has a balance',
  nobodyOwesHint: 'Shops that owe or are in credit are listed here, the largest debt first.',
  overLimit: 'Over its limit',
  showAll: 'Show all %{count} shops',
  tax: 'Tax summary',
  rate: 'Rate',
  invoicedNet: 'Invoiced, before tax',
  invoicedTax: 'Tax invoiced',
  creditedNet: 'Credited, before tax',
  creditedTax: 'Tax credited',
  netSales: 'Net sales',
  netTax: 'Net tax',
  noInvoices: 'No invoices in these days.',
  taxHint: 'A summary of your own invoices and credit notes. Nothing is sent to a tax authority.',
  downloads: 'For the accountant',
  journal: 'Journal',
  journalHint:
    'Sales, returns, payments and expenses as double entries, whose debits equal their credits.',
  invoiceLines: 'Invoice lines',
  invoiceLinesHint: 'One row for each product on each invoice and credit note.',
  orderLines: 'Order lines',
  orderLinesHint: 'One row for each product that was ordered.',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    reports: typeof strings;
  }
}
