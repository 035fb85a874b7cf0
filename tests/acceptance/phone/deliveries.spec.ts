import { DEMO, expect, SAMPLE, test } from './fixtures';

const TEA = 'Subah Savera Danedar Tea 85 g';

test('an order that waits for delivery is amended, and then cancelled', async ({
  newPhone: phone,
  office,
}) => {
  await office.save('company', 'sample', { deliverLater: true });
  await phone.signIn();
  await phone.goOffline();
  await phone.bookOrder();
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('500.00');
  await phone.openRow('order', 'Booked');
  await phone.expectAccessible();
  await phone.answer('Amend');
  await phone.tap(`One more: ${SAMPLE.product}`);
  await phone.tap('Save');
  await expect(phone.byId('document-number')).toBeVisible();
  await phone.back();

  await phone.openRow('order', '351.00');
  await phone.answer('Cancel order');
  await phone.answer('Booked by mistake');
  await phone.answer('Cancel order');
  await expect(phone.byId('order')).toHaveText([/Cancelled/]);
  await phone.tab('Deliveries');
  await expect(phone.text('Nothing to deliver')).toBeVisible();
  await phone.goOnline();
  await phone.syncNow();
  await phone.openShop();
  await expect(phone.byId('order')).toHaveText([/CancelledRs\s351\.00$/]);
});

test('M7: a driver delivers in part and in full, and records a refusal', async ({
  newPhone: phone,
  office,
}) => {
  await office.save('company', 'sample', { deliverLater: true });
  await office.save('products', 'p-32', { priceMinor: 10_000, taxRateId: 'exempt' });
  await phone.signIn(DEMO.delivery);
  await phone.goOffline();
  await phone.bookOrder({ goods: { [TEA]: 25 } });
  await phone.bookOrder({ shop: 'Bismillah Karyana' });
  await phone.bookOrder({ shop: 'Al-Rehman Super Store' });
  await phone.tab('Deliveries');
  await expect(phone.byId('delivery')).toHaveText([/Madina/, /Bismillah/, /Al-Rehman/]);
  await phone.expectAccessible();

  await phone.tap(`Next: ${SAMPLE.shop}`);
  await expect(phone.text('2 pkt free')).toBeVisible();
  await phone.quantity(TEA).fill('26');
  await expect(phone.toast).toHaveText('The most you can enter is 25.');
  await phone.quantity(TEA).fill('11');
  await expect(phone.text('14 short of 25')).toBeVisible();
  await expect(phone.text('pkt free')).toBeHidden();
  await expect(phone.byId('total')).toHaveText('Rs 1,100.00');
  await phone.expectAccessible();
  await phone.tap('Deliver part');
  await expect(phone.button('Receive payment')).toBeVisible();

  await phone.tap('Next delivery');
  await expect(phone.heading('Bismillah Karyana')).toBeVisible();
  await phone.tap('Deliver all');
  await phone.tap('Next delivery');
  await phone.tap('Shop refused it');
  await phone.answer('No cash');
  await phone.answer('Record refusal');
  await expect(phone.text('Nothing to deliver')).toBeVisible();

  await phone.goOnline();
  await phone.syncNow();
  const shops = await office.list('/customers?routeId=r-1');
  expect(shops.find(({ id }) => id === SAMPLE.shopId)).toMatchObject({ balance: 1600 });
});

test('goods come back at the price charged, and no more than were sold', async ({
  phone,
  office,
}) => {
  await phone.bookOrder({ goods: { [SAMPLE.product]: 10 } });
  await office.save('products', SAMPLE.productId, { priceMinor: 20_000 });
  await phone.syncNow();
  await phone.goOffline();
  await phone.openShop();
  await phone.tap('Return goods');
  await phone.expectAccessible();
  await phone.openRow('invoice', '1,170.00');
  await phone.tap(`One more: ${SAMPLE.product}, Saleable`);
  await phone.tap(`One more: ${SAMPLE.product}, Damaged`);
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
  await phone.expectAccessible();
  await phone.tap('Return');
  await phone.answer('Expired');
  await phone.answer('Issue credit note');
  await expect(phone.byId('document-number')).toContainText('-C');

  await phone.back();
  await phone.openRow('invoice', '1,170.00');
  await phone.quantity(`${SAMPLE.product}, Saleable`).fill('9');
  await expect(phone.toast).toHaveText('The most you can enter is 8.');
  await expect(phone.button('Return')).toBeDisabled();
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('1,436.00');
});
