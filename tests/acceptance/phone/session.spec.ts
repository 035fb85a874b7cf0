import { qrPath } from '@fob/documents';
import type { ApiClient, Json } from '../../support/api-client';
import { DEMO, expect, ordersOfShop, Phone, SAMPLE, test } from './fixtures';

const DAY_MS = 86_400_000;

const sessionsOfBooker = async (office: ApiClient): Promise<Json[]> =>
  (await office.ok('GET', '/users/booker/access')).sessions;

async function bookOffline(phone: Phone, count: number): Promise<void> {
  await phone.goOffline();
  for (let quantity = 1; quantity <= count; quantity++) {
    await phone.bookOrder({ goods: { [SAMPLE.product]: quantity } });
  }
}

test('S8: the refresh reply is lost, and the phone stays signed in and sends its three orders', async ({
  phone,
  office,
  context,
}) => {
  await bookOffline(phone, 3);
  // The access token is kept in memory only, so after a restart the phone has to refresh.
  await phone.restart();
  await expect(phone.badge).toHaveText('3 pending');

  const refreshes: string[] = [];
  await context.route('**/oidc/token', async (route) => {
    if (refreshes.push(route.request().postData()!) > 1) return route.continue();
    expect((await route.fetch()).status()).toBe(200);
    await route.abort('connectionreset');
  });
  await Promise.all([
    phone.page.waitForEvent('requestfailed', () => refreshes.length > 0),
    phone.goOnline(),
  ]);

  await phone.syncNow();
  await expect(phone.badge).toHaveText('Synced');
  expect(refreshes).toEqual([refreshes[0], refreshes[0]]);
  expect(await ordersOfShop(office)).toHaveLength(3);
});

test('an access token that the server refuses is renewed without a word', async ({
  phone,
  context,
}) => {
  await context.route(
    '**/sync',
    (route) =>
      route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer stale' } }),
    { times: 1 },
  );
  const refreshed = phone.page.waitForResponse('**/oidc/token');
  await phone.syncNow();
  expect((await refreshed).status()).toBe(200);
});

test('S9: full use on day 29; on day 31 a sign-in is needed, and then the 5 orders are sent', async ({
  phone,
  office,
  context,
}) => {
  const signedInAt = Date.now();
  await bookOffline(phone, 4);

  await context.clock.setSystemTime(signedInAt + 29 * DAY_MS);
  await phone.restart();
  await phone.bookOrder();
  await phone.tab('Routes');
  await expect(phone.badge).toHaveText('5 pending');

  await context.clock.setSystemTime(signedInAt + 31 * DAY_MS);
  await phone.restart();
  await expect(phone.text('has not reached the office for 30 days')).toBeVisible();
  await expect(phone.text('5 unsent items are safe on this phone')).toBeVisible();
  await expect(phone.byId('tab-Routes')).toBeHidden();
  await phone.expectAccessible();

  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
  await phone.goOnline();
  await phone.submitSignIn(DEMO.booker);
  await expect(phone.badge).toHaveText('Synced');
  expect(await ordersOfShop(office)).toHaveLength(5);
});

test('a deactivated account locks the phone, offline too, and its work is sent once it is restored', async ({
  phone,
  office,
}) => {
  const inactive = () => phone.text('Account not active');
  await bookOffline(phone, 1);
  await office.save('users', 'booker', { active: false });
  await phone.goOnline();
  await expect(inactive()).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await expect(inactive()).toBeVisible();
  await expect(phone.text('1 unsent item is safe')).toBeVisible();

  await office.save('users', 'booker', { active: true });
  await phone.goOnline();
  await phone.submitSignIn(DEMO.booker);
  await expect(phone.badge).toHaveText('Synced');
  expect(await ordersOfShop(office)).toHaveLength(1);
});

test("a second user neither sees nor sends the first one's work, and must choose to erase it", async ({
  phone,
  office,
}) => {
  await bookOffline(phone, 1);
  const [session] = await sessionsOfBooker(office);
  await office.ok('DELETE', `/sessions/${session.id}`);
  await phone.goOnline();
  await expect(phone.text('This phone has been signed out')).toBeVisible();

  await phone.submitSignIn(DEMO.delivery);
  await expect(phone.text("This phone holds someone else's work")).toBeVisible();
  await expect(phone.text(SAMPLE.shop)).toBeHidden();
  await phone.expectAccessible();
  await phone.tap('Keep that work');
  await expect(phone.text('It is sent when Bilal Ahmed signs in')).toBeVisible();

  await phone.submitSignIn(DEMO.delivery);
  await phone.tap('Use this phone anyway');
  await phone.answer('Erase and sign in');
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('500.00');
  await phone.syncNow();
  await expect(phone.text('Imran Gujjar')).toBeVisible();
  expect(await ordersOfShop(office)).toEqual([]);
});

test('signing out lists what would be lost, sends it when it can, and clears the phone', async ({
  phone,
  office,
}) => {
  await bookOffline(phone, 2);
  await phone.tab('Settings');
  await phone.tap(/^Pending queue/);
  await expect(phone.byId('queue-item')).toHaveText([
    /Order .*117\.00.*when the signal returns/,
    /Order .*234\.00/,
  ]);
  await phone.expectAccessible();
  await phone.back();

  await phone.tap('Sign out');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /2 items have not reached.*Madina General Store.*117\.00.*234\.00/,
  );
  await phone.expectAccessible();
  await phone.answer('Stay signed in');

  await phone.goOnline();
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await expect(phone.button('Try with sample data')).toBeVisible();
  expect(await ordersOfShop(office)).toHaveLength(2);
  await expect.poll(() => sessionsOfBooker(office)).toEqual([]);
  expect(await phone.page.evaluate('Object.keys(localStorage)')).toEqual(['app.server']);

  // The database refuses a second owner, so this works only if the first was erased.
  await phone.signIn(DEMO.admin);
  await expect(phone.page.getByRole('tab')).toHaveText(['Reports', 'Settings']);
});

test('a first download that is cut off says so, and goes on', async ({
  newPhone: phone,
  context,
}) => {
  await context.route('**/sync', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await phone.open();
  await phone.submitSignIn(DEMO.booker);
  await expect(phone.text('The download stopped')).toBeVisible();
  await phone.expectAccessible();

  await context.unrouteAll();
  await expect(phone.badge).toHaveText('Synced', { timeout: 70_000 });
});

test('a second tab waits, and takes over when the first is closed', async ({ phone, context }) => {
  const second = await new Phone(await context.newPage()).open();
  await expect(second.text('Already open in another tab')).toBeVisible();
  await second.expectAccessible();
  await phone.page.close();
  await expect(second.badge).toHaveText('Synced');
});

test("the server's address is checked, and a server that is down is named as the cause", async ({
  newPhone: phone,
  server,
}) => {
  await phone.open();
  const address = phone.field("Your company's server");
  await address.fill('http://orders.example.com');
  await phone.tap('Sign in');
  await expect(phone.text('The address must begin with https')).toBeVisible();
  await phone.expectAccessible();

  await address.fill(server.url);
  await server.stop();
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
});

/** Replaces the camera with a picture of a QR code. The app's own decoder still has to read it. */
function showToCamera(phone: Phone, text: string): Promise<unknown> {
  const { size, path } = qrPath(text);
  return phone.page.evaluate(`navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: ${size * 8}, height: ${size * 8} });
    const pen = canvas.getContext('2d');
    pen.scale(8, 8);
    setInterval(() => {
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, ${size}, ${size});
      pen.fillStyle = 'black';
      pen.fill(new Path2D('${path}'));
    }, 100);
    return canvas.captureStream();
  }; 0`);
}

test("the office's QR code fills in the server's address, and another code does not", async ({
  newPhone: phone,
  server,
}) => {
  await phone.open();
  const address = phone.field("Your company's server");
  await address.clear();

  await showToCamera(phone, `${server.url}/menu`);
  await phone.tap('Scan the QR code');
  await expect(phone.text("That is not the office's code")).toBeVisible();
  await phone.answer('Close');
  await expect(address).toBeEmpty();

  await showToCamera(phone, `${server.url}/app/`);
  await phone.tap('Scan the QR code');
  await expect(address).toHaveValue(server.url);
});
