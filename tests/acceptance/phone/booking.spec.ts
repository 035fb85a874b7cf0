import { DEMO, expect, ordersOfShop, SAMPLE, test } from './fixtures';

test('check 1: signing in on a fresh install brings the routes and the catalog', async ({
  newPhone: phone,
}) => {
  await phone.signIn(DEMO.booker);
  await expect(phone.byId('route').filter({ hasText: SAMPLE.route })).toContainText(
    '0 of 25 visited',
  );
  await expect(phone.badge).toHaveText('Synced');

  await phone.openCart();
  await phone.page.getByLabel('Search products').fill('zeera family');
  await expect(phone.byId('product')).toHaveText([new RegExp(`${SAMPLE.product}.*100.00`)]);
});

test('check 2: an inactive account is told so, and gets no data', async ({ newPhone: phone }) => {
  const paths: string[] = [];
  phone.page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await phone.open();
  await phone.submitSignIn(DEMO.inactive);

  await expect(phone.page.getByRole('alert')).toHaveText(
    'Account not active – contact your administrator',
  );
  await expect(phone.button('Sign in')).toBeVisible();
  expect(paths).toContain('/oidc/authorize');
  expect(paths).not.toContain('/oidc/token');
  expect(paths).not.toContain('/sync');
});

test('check 3: in airplane mode, 2 × 100 at 17% books as 234.00, with 1 pending', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.openCart();
  await phone.setQuantity(SAMPLE.product, 2);
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
  await phone.book();

  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('734.00');
  await expect(phone.byId('order')).toContainText(['234.00']);
  await phone.tab('Routes');
  await expect(phone.badge).toHaveText('1 pending');
  expect(await ordersOfShop(office)).toEqual([]);
});

test('check 4: back on the network, the order syncs by itself and is in the office once', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.bookOrder();
  await phone.tab('Routes');
  await expect(phone.badge).toHaveText('1 pending');

  await phone.goOnline();
  await expect(phone.badge).toHaveText('Synced', { timeout: 60_000 });
  await phone.syncNow();
  expect(await ordersOfShop(office)).toMatchObject([
    { total: 234, lines: [{ qty: 2, unitPrice: 100, taxPercent: 17 }] },
  ]);
});

test('S2: an order survives the app being killed as its invoice appears, and syncs once', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.bookOrder();
  await phone.restart();
  await expect(phone.badge).toHaveText('1 pending');

  await phone.goOnline();
  await expect(phone.badge).toHaveText('Synced');
  expect(await ordersOfShop(office)).toMatchObject([{ total: 234 }]);
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('734.00');
});

test('a rejected order is announced, explained, undone and reopened as a cart', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.bookOrder({ goods: { [SAMPLE.product]: 2, 'Danedar Tea 85 g': 3 } });
  await office.save('products', 'p-32', { active: false });
  await phone.goOnline();
  await expect(phone.toast).toContainText('Rejected by the office: Order');

  await phone.tab('Routes');
  await expect(phone.badge).toHaveText('Sync error');
  await phone.byId('rejection-notice').click();
  await expect(phone.byId('queue-item')).toContainText([
    /Madina General Store.*Danedar Tea.*undone/,
  ]);
  await phone.expectAccessible();
  await phone.tap('Reopen as cart');
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
  await phone.book();

  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('734.00');
  await phone.tab('Routes');
  await expect(phone.badge).toHaveText('Synced');
  await expect(phone.byId('rejection-notice')).toBeHidden();
});

test('the sample data works with no server, and is still there after a restart', async ({
  newPhone: phone,
  server,
}) => {
  await phone.open();
  await phone.goOffline();
  await server.stop();
  await phone.trySample();
  await phone.bookOrder();
  await phone.restart();

  await expect(phone.badge).toHaveText('Synced');
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('734.00');

  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await expect(phone.button('Try with sample data')).toBeVisible();
});
