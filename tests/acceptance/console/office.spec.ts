import { ApiClient } from '../../support/api-client';
import { signIn } from '../../support/sign-in';
import { expect, rowsOf, test } from './fixtures';

test('a user is added, given access, and has it taken away', async ({
  desk,
  page,
  office,
  server,
}) => {
  const email = 'usman@example.com';
  const phoneWith = async (password: string) =>
    new ApiClient(server.url, (await signIn(server.url, email, password)).access_token);
  const statusOf = async (client: ApiClient) => (await client.call('GET', '/me')).status;
  const confirm = async (button: string) => {
    await desk.press(button);
    await expect(desk.dialog).toBeHidden();
  };

  await desk.goTo('Users');
  await desk.press('Add user');
  await desk.refuse(
    { Name: 'Usman', Email: 'Booker@example.com', Password: 'short' },
    { Password: /8 characters/ },
  );
  await desk.refuse({ Password: 'first-password' }, { Email: /already used/ });
  await desk.save({
    Email: ' Usman@Example.com ',
    Role: { choose: 'Delivery' },
    Language: { choose: 'اردو' },
    Routes: { choose: 'Gulberg' },
  });
  const [user] = await rowsOf(office, 'users', { q: 'Usman' });
  expect(user).toMatchObject({ email, role: 'delivery', locale: 'ur' });
  const lostPhone = await phoneWith('first-password');
  expect(await lostPhone.list('/routes')).toMatchObject([{ name: 'Gulberg' }]);
  await desk.press('Usman');

  await test.step('a lost phone is signed out', async () => {
    await desk.press('Sign out');
    await confirm('Sign out');
    await expect(desk.section('Signed in on')).toContainText('Not signed in anywhere');
    expect(await statusOf(lostPhone)).toBe(401);
  });

  await test.step('a token is made and revoked', async () => {
    await desk.press('Create token');
    await desk.fill({ 'What it is for': 'Accounts package' });
    await confirm('Save');
    const program = new ApiClient(server.url, await desk.field('New token').inputValue());
    expect(await statusOf(program)).toBe(200);
    await desk.press('Revoke');
    await confirm('Revoke');
    expect(await statusOf(program)).toBe(401);
  });

  await test.step('the password is set by the office, and reset by a link', async () => {
    await desk.press('Set password');
    await desk.fill({ Password: 'second-password' });
    await confirm('Save');
    expect(await statusOf(await phoneWith('second-password'))).toBe(200);

    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await desk.press('Make a password link');
    await desk.press('Copy', desk.section('Password'));
    await expect(desk.toast('Copied')).toBeVisible();
    const link = await page.evaluate<string>('navigator.clipboard.readText()');
    await fetch(link, {
      method: 'POST',
      body: new URLSearchParams({ password: 'third-password' }),
    });
  });

  const phone = await phoneWith('third-password');
  await desk.field('Routes').press('Backspace');
  await desk.save({ Active: false });
  await expect(desk.row(email)).toContainText('Inactive');
  expect(await statusOf(phone)).toBe(403);
  expect(await rowsOf(office, 'routes', { id: 'r-1' })).toMatchObject([
    { userIds: ['booker', 'delivery'] },
  ]);

  await desk.open('/users/admin');
  await desk.refuse({ Active: false }, {});
  await expect(page.getByText('needs at least one active admin')).toBeVisible();
});

test('the company’s details, logo and settings are saved, and the menu follows', async ({
  desk,
  page,
  office,
}) => {
  const chooseLogo = (buffer: Buffer) =>
    page
      .locator('input[type=file]')
      .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  const optional = desk.menu.getByRole('link', { name: /^(Deliveries|Stock)$/ });
  await expect(optional).toHaveCount(0);

  await desk.goTo('Company');
  await desk.refuse(
    { Name: '', 'Further tax': 'four' },
    { Name: 'Required', 'Further tax': /percentage/ },
  );
  await chooseLogo(Buffer.from('not a picture'));
  await expect(page.getByText('This file is not a PNG')).toBeVisible();
  await chooseLogo(await page.screenshot());
  await expect(page.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 480);
  await desk.save({
    Name: 'Chenab Agencies',
    Address: 'Shed 4\nMultan Road',
    Phone: '061 0000000',
    Email: 'office@example.com',
    'Tax number': '7654321-0',
    'Time zone': { choose: 'Asia/Dubai' },
    'Deliver later': true,
    'Keep stock': true,
    'Salesmen may post adjustments': false,
    'Stamp visits with the location': true,
    'When a shop is over its limit or overdue': { choose: 'Refuse the order' },
    'Prices include tax': true,
    'Round tax': { choose: 'Once for the invoice' },
    'Further tax': '4',
  });
  expect(await rowsOf(office, 'company')).toMatchObject([
    {
      name: 'Chenab Agencies',
      address: 'Shed 4\nMultan Road',
      phone: '061 0000000',
      email: 'office@example.com',
      taxNumber: '7654321-0',
      timeZone: 'Asia/Dubai',
      deliverLater: true,
      trackStock: true,
      fieldAdjustments: false,
      stampVisits: true,
      creditPolicy: 'block',
      pricesIncludeTax: true,
      taxRounding: 'document',
      furtherTaxPercent: 4,
    },
  ]);
  const header = page.getByRole('banner');
  await expect(header).toContainText('Chenab Agencies');
  await expect(header.locator('img')).toBeVisible();
  await expect(optional).toHaveCount(2);

  await desk.press('Remove');
  await desk.save({ 'Keep stock': false });
  await expect(header.locator('img')).toBeHidden();
  await expect(optional).toHaveText(['Deliveries']);
});
