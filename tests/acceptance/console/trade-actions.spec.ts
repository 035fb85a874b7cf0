import { expect, test } from './fixtures';

test('the office records, adjusts and voids on an account', async ({ desk, page }) => {
  const balance = page.getByRole('group', { name: 'Balance' });
  await desk.open('/accounts/c-1');
  await desk.press('Record a payment');
  await desk.save({ Amount: '200', Method: { choose: 'Cheque' }, 'Cheque number': 'Q77' });
  await expect(balance).toContainText('300.00');
  await desk.press('Adjust the balance');
  await desk.save({ Amount: '50', Reason: 'Breakage' });
  await expect(balance).toContainText('250.00');
  await desk.press('Void', desk.row('Breakage'));
  await desk.save({ Reason: 'Mistake' });
  await expect(balance).toContainText('300.00');

  await desk.goTo('Cheques');
  await desk.press('Clear', desk.row('Q77'));
  await expect(desk.row('Q77')).toContainText('Cleared');
  await desk.press('Bounce', desk.row('Q77'));
  await desk.save({ Reason: 'No funds' });
  await desk.press('Madina General Store', desk.row('Q77'));
  await expect(balance).toContainText('500.00');
});

test('the office amends, cancels, takes back, voids and receives goods', async ({
  desk,
  page,
  office,
}) => {
  const items = [{ productId: 'p-1', qtyMilli: 2000, priceMinor: 10_000, taxPercent: 17 }];
  const booking = { customerId: 'c-1', items, terms: {}, totalMinor: 23_400 };
  const book = (id: string, more = {}) =>
    office.ok('POST', '/api/commands', {
      commands: [{ id, kind: 'order.book', payload: { ...booking, ...more } }],
    });
  const paper = page.frameLocator('iframe').locator('body');
  await book('billed');
  await office.save('company', 'sample', { deliverLater: true, trackStock: true });
  await book('waiting', { deliverLater: true });

  await desk.open('/orders/waiting');
  await desk.press('Amend');
  await desk.save({ Quantity: '3' });
  await expect(paper).toContainText('351.00');
  await desk.press('Cancel order');
  await desk.save({ Reason: 'Shop closed down' });
  await expect(desk.front).toContainText('Cancelled Shop closed down');

  await desk.open('/invoices/billed');
  await desk.press('Take goods back');
  await desk.refuse({ Quantity: '3' }, { Quantity: 'Up to 2' });
  await desk.save({ Quantity: '1' });
  await expect(page.getByRole('link', { name: 'Credit note' })).toBeVisible();
  await desk.press('Void invoice');
  await desk.save({ Reason: 'Wrong shop' });
  await expect(desk.button('Take goods back')).toBeHidden();

  await desk.open('/stock/moves');
  await desk.press('Receive goods');
  await desk.save({
    Reference: 'GRN 9',
    Product: { choose: 'Chaskaa Zeera Biscuits Family Pack' },
    Quantity: '48',
  });
  await expect(desk.row('GRN 9')).toContainText('48');
});
