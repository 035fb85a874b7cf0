import { expect, test } from './fixtures';

const LISTS = [
  'orders',
  'deliveries',
  'invoices',
  'collections',
  'cheques',
  'cash-days',
  'expenses',
  'accounts',
  'stock',
  'stock/moves',
  'visits',
  'phones',
  'audit',
  'reviews',
  'reviews/settled',
];
const REPORTS = ['', 'reports', 'reports/tax', 'reports/journal', 'deliveries/load-sheet'];

test('every page of the trade opens without a fault', async ({ desk, page, office }) => {
  await office.save('company', 'sample', { deliverLater: true, trackStock: true });
  const newest = async (list: string, filter = {}) =>
    (await office.ok('GET', `/api/lists/${list}?limit=1&filter=${JSON.stringify(filter)}`))
      .items[0];
  const order = await newest('orders');
  const records = [
    `orders/${order.id}`,
    `invoices/${order.id}`,
    `accounts/${order.customerId}`,
    `accounts/${order.customerId}/statement`,
    `receipts/${(await newest('ledger', { type: 'payment' })).id}`,
    `cash-days/${(await newest('cashDays')).id}`,
  ];
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
  page.on('response', (reply) => reply.status() >= 400 && faults.push(reply.url()));

  for (const path of [...REPORTS, ...LISTS, ...records]) {
    await desk.open(`/${path}`);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  expect(faults).toEqual([]);
});
