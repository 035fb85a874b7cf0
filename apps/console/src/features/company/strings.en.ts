const strings = {
  title: 'Company',
  fixed: '%{country} · books kept in %{currency}',
  details: 'Details',
  detailsHint: 'Printed on invoices, receipts and statements.',
  address: 'Address',
  timeZone: 'Time zone',
  timeZoneHint: 'Decides when the day changes',
  logo: 'Logo',
  logoHint: 'A PNG, JPEG or WebP picture. It is made smaller to fit.',
  chooseLogo: 'Choose a picture',
  notAPicture: 'This file is not a PNG, JPEG or WebP picture.',
  logoTooLarge: 'Choose a picture under %{megabytes} MB.',
  selling: 'How you sell',
  sellingHint: 'Phones follow these from their next sync.',
  deliverLater: 'Deliver later',
  deliverLaterHint:
    'Booking makes an order. The invoice is made on delivery, for what was delivered.',
  trackStock: 'Keep stock',
  trackStockHint: 'Phones show the last known quantity and warn. A sale is never blocked.',
  fieldAdjustments: 'Salesmen may post adjustments',
  fieldAdjustmentsHint: 'Each one is listed for your review.',
  stampVisits: 'Stamp visits with the location',
  stampVisitsHint: 'The phone never waits for it.',
  creditPolicy: 'When a shop is over its limit or overdue',
  warn: 'Warn the salesman',
  block: 'Refuse the order',
  tax: 'Tax',
  taxHint: 'Invoices already made keep their terms. Nothing is reported to FBR or ZATCA.',
  pricesIncludeTax: 'Prices include tax',
  pricesIncludeTaxHint: 'Otherwise tax is added on the invoice.',
  taxRounding: 'Round tax',
  line: 'On each line',
  document: 'Once for the invoice',
  furtherTax: 'Further tax',
  furtherTaxHint: 'For shops that are not registered; 0 for none',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    company: typeof strings;
  }
}
