import { expect, SAMPLE, test } from './fixtures';

const TEA = 'Subah Savera Danedar Tea 85 g';
const JUICE = 'Ravi Fresh Mango Juice 250 ml';

test('a repeat order takes at most 4 taps from the route, at today’s prices, and one more leads on', async ({
  phone,
  office,
}) => {
  await phone.bookOrder();
  await office.save('products', SAMPLE.productId, { priceMinor: 11_000 });
  await phone.syncNow();
  await phone.tab('Routes');
  await phone.expectAccessible();
  await phone.openRoute();
  await phone.expectAccessible();

  await phone.page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  await phone.tap(`New order: ${SAMPLE.shop}`);
  await expect(phone.heading('Usually buys')).toBeVisible();
  await expect(phone.byId('product').first()).toContainText(SAMPLE.product);
  await phone.tap(/^Repeat last order/);
  await phone.book();
  await expect(phone.byId('document-number')).toBeVisible();
  expect(await phone.page.evaluate('taps')).toBe(3);

  await phone.tap('Next shop');
  await expect(phone.heading('Bismillah Karyana')).toBeVisible();
  await phone.back();
  const shop = phone.byId('shop').filter({ hasText: SAMPLE.shop });
  await expect(shop).toContainText(/Owes.*991\.40.*Visited/);
});

test('the cart filters, applies schemes, shows its lines, and survives a restart', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.openCart();
  await phone.expectAccessible();
  await phone.tap('Category');
  await phone.expectAccessible();
  await phone.page.getByRole('radio', { name: 'Drinks' }).click();
  await phone.page.getByLabel('Search products').fill('250 MANGO');
  await expect(phone.byId('product')).toHaveCount(1);
  await phone.quantity(`${JUICE}, Carton`).fill('2');
  await phone.quantity(JUICE).fill('۶');
  await expect(phone.byId('product')).toContainText(/76\.38 off.*66 more for 5% off/);

  await phone.page.getByLabel('Search products').fill('danedar 85');
  await expect(phone.text('No product matches')).toBeVisible();
  await phone.reviewCart();
  await phone.setQuantity(TEA, 10);
  await expect(phone.byId('product')).toContainText('2 more for 1 free');
  await phone.tap(`One more: ${TEA}`);
  await phone.tap(`One more: ${TEA}`);
  await expect(phone.byId('product')).toContainText(/^.*1 free12 more/);
  await phone.reviewCart();
  await phone.tap('Note for the office');
  await phone.field('Note').fill('Before noon');
  await phone.answer('Save');
  await phone.back();
  await phone.openRow('shop', SAMPLE.shop);
  await expect(phone.button('Continue order')).toBeVisible();

  await phone.restart();
  await phone.openCart();
  await expect(phone.byId('product').nth(1)).toContainText(
    /175\.00.*Tax 17%: Rs\s357\.00Rs\s2,457\.00/,
  );
  await expect(phone.byId('subtotal')).toHaveText('Rs 4,569.62');
  await expect(phone.byId('tax')).toHaveText('Rs 776.83');
  await expect(phone.byId('total')).toHaveText('Rs 5,346.45');
  await expect(phone.button('Before noon')).toBeVisible();
  await phone.expectAccessible();
  await phone.book();

  await phone.openCart();
  await expect(phone.byId('total')).toHaveText('Rs 0.00');
  await phone.setQuantity(SAMPLE.product, 1);
  await phone.page.getByLabel('Search products').clear();
  await phone.tap(/^Repeat last order/);
  await phone.answer('Keep the cart');
  await expect(phone.byId('total')).toHaveText('Rs 117.00');
  await phone.reviewCart();
  await phone.tap('Empty the cart');
  await phone.answer('Empty the cart');
  await expect(phone.byId('total')).toHaveText('Rs 0.00');

  await phone.goOnline();
  await phone.syncNow();
  const orders = await office.list('/orders');
  expect(orders.filter(({ customerId }) => customerId === SAMPLE.shopId)).toMatchObject([
    { total: 5346.45 },
  ]);
});

test('low stock and a credit limit warn, and the limit blocks if the company says so', async ({
  newPhone: phone,
  office,
}) => {
  await office.save('company', 'sample', { trackStock: true });
  await office.act('stock.record', {
    kind: 'count',
    lines: [{ productId: SAMPLE.productId, qtyMilli: 1000 }],
  });
  await office.save('customers', SAMPLE.shopId, { creditLimitMinor: 70_000, creditDays: 400 });
  await phone.signIn();
  await phone.openCart();
  await phone.setQuantity(SAMPLE.product, 1);
  await expect(phone.byId('product')).toContainText('1 in stock');
  await phone.tap(`One more: ${SAMPLE.product}`);
  await expect(phone.byId('product')).toContainText('Only 1 in stock');
  await expect(phone.text('This takes the shop over its credit limit')).toBeVisible();
  await phone.expectAccessible();
  await phone.book();

  await phone.openShop();
  await expect(phone.byId('credit')).toContainText(
    /Credit limitRs\s700\.00Over the limit byRs\s34\.00Terms400 days/,
  );
  await office.save('company', 'sample', { creditPolicy: 'block' });
  await phone.syncNow();
  await phone.openShop();
  await phone.tap('Repeat last order');
  await phone.tap('Book');
  await expect(phone.toast).toHaveText('This takes the shop over its credit limit');
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
});
