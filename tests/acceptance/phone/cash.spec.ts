import { addDays, dayOf } from '@fob/domain';
import { DEMO, expect, type Phone, SAMPLE, test } from './fixtures';

const today = () => dayOf(Date.now(), 'Asia/Karachi');

async function setOpeningCash(phone: Phone, amount: string) {
  await phone.tab('Cash');
  await phone.tap('Set opening cash');
  await phone.field('Opening cash').fill(amount);
  await phone.expectAccessible();
  await phone.answer('Save');
}

async function addExpense(phone: Phone, amount: string) {
  await phone.tab('Cash');
  await phone.tap('Expenses');
  await phone.tap('Add expense');
  await phone.field('Amount').fill(amount);
  await phone.answer('Fuel');
  await phone.expectAccessible();
  await phone.answer('Save');
  await expect(phone.toast).toHaveText('Expense saved');
}

test('check 5: cash of 200 takes a balance of 500 to 300, in at most 3 taps, and reaches the register', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.tab('Cash');
  await expect(phone.byId('collected')).toHaveText('Rs 0.00');
  await phone.openRoute();

  await phone.page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  await phone.tap(`Receive payment: ${SAMPLE.shop}`);
  await expect(phone.field('Amount')).toBeFocused();
  await phone.page.keyboard.type('200');
  await phone.expectAccessible();
  await phone.tap('Save payment');
  await expect(phone.byId('document-number')).toHaveText(/-R000001$/);
  expect(await phone.page.evaluate('taps')).toBe(2);
  await expect(phone.byId('document')).toContainText(
    /Previous balanceRs\s500\.00New balanceRs\s300\.00/,
  );
  await phone.expectAccessible();

  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('300.00');
  await phone.tab('Cash');
  await expect(phone.byId('collected')).toHaveText('Rs 200.00');
  await phone.expectAccessible();
  await phone.goOnline();
  await phone.syncNow();
  const entries = await office.list(`/ledger-entries?customerId=${SAMPLE.shopId}`);
  expect(entries.map(({ amount }) => amount).sort()).toEqual([-200, 500]);
});

test('check 12: reports show sales of 1,000, collections of 400, expenses of 50, and the closing cash', async ({
  newPhone: phone,
  office,
}) => {
  await office.save('products', SAMPLE.productId, { taxRateId: 'exempt' });
  await phone.signIn();
  await phone.goOffline();
  await setOpeningCash(phone, '2,000');
  await phone.bookOrder({ goods: { [SAMPLE.product]: 10 } });
  await phone.receivePayment('400');
  await addExpense(phone, '50');
  await expect(phone.byId('expenses-total')).toHaveText('Rs 50.00');
  await phone.expectAccessible();

  await phone.tab('Reports');
  await expect(phone.byId('report-sales')).toHaveText('Rs 1,000.00');
  await expect(phone.byId('report-collections')).toHaveText('Rs 400.00');
  await expect(phone.byId('report-expenses')).toHaveText('Rs 50.00');
  await expect(phone.byId('report-expected')).toHaveText('Rs 2,350.00');
  await expect(phone.byId('route-status')).toHaveText([
    /Gulberg1 of 25 visitedBooked Rs\s1,000\.00/,
  ]);
  await expect(phone.text(SAMPLE.product)).toBeVisible();
  await phone.expectAccessible();

  await phone.receivePayment('75', 'Bank');
  await phone.tab('Reports');
  await expect(phone.byId('collected-bank')).toHaveText('75.00');
  await expect(phone.byId('report-expected')).toHaveText('Rs 2,350.00');
  await phone.tap('7 days');
  await expect(phone.heading('Sales by day')).toBeVisible();
  await phone.expectAccessible();
});

test('a closed day keeps its figures, and a later entry shows as an amendment', async ({
  phone,
}) => {
  await phone.goOffline();
  await setOpeningCash(phone, '1000');
  await phone.receivePayment('۵۰۰');
  await phone.tab('Cash');
  await phone.tap('Close day');
  await phone.field('Counted cash').fill('1,490');
  await expect(phone.byId('difference')).toHaveText('Rs 10.00');
  await phone.field('Handed to the office').fill('1500');
  await phone.tap('Close day');
  await expect(phone.text('This is more than you counted.')).toBeVisible();
  await phone.expectAccessible();
  await phone.field('Handed to the office').fill('1000');
  await phone.tap('Close day');
  await expect(phone.toast).toHaveText('Day closed');

  await addExpense(phone, '20');
  await phone.goOnline();
  await phone.syncNow();
  await phone.tab('Cash');
  await expect(phone.byId('expected')).toHaveText('Rs 1,500.00');
  await expect(phone.text('Short by')).toBeVisible();
  await expect(
    phone.text(/Entered after closing: Rs\s0\.00 collected, Rs\s20\.00 spent/),
  ).toBeVisible();
  await expect(phone.button('Close day')).toBeHidden();
});

test('adjustments go either way, a receipt is voided, and the ledger runs through them all', async ({
  phone,
}) => {
  await phone.goOffline();
  for (const [direction, amount] of [
    ['Less', '30'],
    ['More', '5'],
  ] as const) {
    await phone.openShop();
    await phone.tap('Adjustment');
    await phone.field('Amount').fill(amount);
    await phone.page.getByRole('radio', { name: direction }).click();
    await phone.expectAccessible();
    await phone.tap('Save adjustment');
    await expect(phone.button('Save adjustment')).toBeHidden();
  }
  await phone.receivePayment('100');
  await phone.tap('Void receipt');
  await phone.answer('Entered twice');
  await phone.answer('Void receipt');
  await expect(phone.byId('document')).toContainText('Void');
  await phone.tab('Cash');
  await expect(phone.byId('collected')).toHaveText('Rs 0.00');

  await phone.openShop();
  await phone.tap('Ledger');
  await expect(phone.byId('closing-balance')).toContainText('475.00');
  await expect(phone.byId('ledger-entry')).toHaveCount(5);
  for (const row of [
    /Adjustment.*-Rs\s30\.00Balance 470\.00/,
    /Payment.*Balance 375\.00/,
    /Reversal.*Entered twice.*Balance 475\.00/,
  ]) {
    await expect(phone.byId('ledger-entry').filter({ hasText: row })).toHaveCount(1);
  }
  await phone.expectAccessible();

  await phone.tap('Other days');
  await phone.page.getByLabel('From', { exact: true }).fill(today());
  await expect(phone.byId('brought-forward')).toHaveText('Rs 500.00');
  await expect(phone.byId('ledger-entry')).toHaveCount(4);
  await phone.page.getByLabel('From', { exact: true }).fill(addDays(today(), -400));
  await expect(phone.text(/need a connection/)).toBeVisible();
});

test('an admin reads the whole company’s reports, and can book nothing', async ({
  newPhone: phone,
  office,
}) => {
  const range = `from=${addDays(today(), -6)}&to=${today()}`;
  const days: [string, { salesMinor: number }][] = await office.ok(
    'GET',
    `/reports/trade?${range}`,
  );
  const sales = days.reduce((sum, [, totals]) => sum + totals.salesMinor, 0) / 100;
  expect(sales).toBeGreaterThan(0);

  await phone.signIn(DEMO.admin);
  await phone.tap('7 days');
  await expect(phone.byId('report-sales')).toContainText(sales.toLocaleString('en'));
  await expect(phone.byId('route-status')).toHaveCount(days.length);
  await expect(phone.page.getByRole('tab')).toHaveCount(2);
});
