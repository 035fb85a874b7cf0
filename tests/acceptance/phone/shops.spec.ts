import type { ApiClient } from '../../support/api-client';
import { expect, type Phone, SAMPLE, test } from './fixtures';

const shopNamed = async (office: ApiClient, name: string) =>
  (await office.list('/customers')).find((shop) => shop.name === name);

/** Chromium has the Contact Picker API on Android only. */
function offerContacts(phone: Phone, contacts: [name: string, tel: string][]) {
  const picked = JSON.stringify(contacts.map(([name, tel]) => ({ name: [name], tel: [tel] })));
  return phone.page.evaluate(`navigator.contacts = { select: async () => ${picked} }`);
}

test('check 9: of 3 contacts, 2 are added and the one with a known number is flagged', async ({
  newPhone: phone,
  office,
}) => {
  await office.save('routes', 'new', { name: 'Anarkali', userIds: ['booker'] });
  await phone.signIn();
  await phone.goOffline();
  await phone.openRoute('Anarkali');
  await expect(phone.text('No shops on this route yet')).toBeVisible();
  await phone.expectAccessible();

  async function importContacts(contacts: [string, string][], duplicateOf: string) {
    await offerContacts(phone, contacts);
    await phone.tap('Add customer');
    await phone.tap('Import from contacts');
    await expect(phone.text(`Duplicate: same number as ${duplicateOf}`)).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Add 2 shops');
    await expect(phone.text('2 added')).toBeVisible();
    await expect(phone.text('1 flagged as a duplicate')).toBeVisible();
    await phone.tap('Done');
  }

  // The number may be a shop's, or that of another of the contacts.
  await importContacts(
    [
      ['Zafar Store', '0399 7654321'],
      ['Madina', '+92 399 0000001'],
      ['نعیم بھائی', '0399-7654322'],
    ],
    SAMPLE.shop,
  );
  await expect(phone.byId('shop')).toHaveText([/Zafar Store/, /نعیم بھائی/]);
  await importContacts(
    [
      ['Akram', '03997654323'],
      ['Akram home', '۰۰۹۲۳۹۹۷۶۵۴۳۲۳'],
      ['Babar', '03997654324'],
    ],
    'Akram',
  );
  await expect(phone.byId('shop')).toHaveCount(4);

  await phone.goOnline();
  await phone.syncNow();
  const names = (await office.list('/customers?routeId=new')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Akram', 'Babar', 'Zafar Store', 'نعیم بھائی']);
});

test('a shop is added and edited offline, and typed text is not lost without a question', async ({
  phone,
  office,
}) => {
  await phone.goOffline();
  await phone.openRoute();
  await phone.tap('Add customer');
  await phone.tap('Import from contacts');
  await expect(phone.text(/may not read your contacts/)).toBeVisible();
  await phone.field('Phone').fill('+923990000001');
  await expect(phone.text(`${SAMPLE.shop} already has this number.`)).toBeVisible();
  await phone.field('Opening balance').fill('12,5,0');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Enter an amount such as 1,250.50.',
  ]);
  await phone.expectAccessible();
  await phone.back();
  await phone.answer('Keep editing');

  await phone.field('Name').fill(' <b>Noor</b> & {{Sons}} ');
  await phone.field('Phone').fill('0399 7654321');
  await phone.field('Opening balance').fill('۱۲۵۰.۵۰');
  await phone.page.getByRole('radio', { name: 'Paid in advance' }).click();
  await phone.tap(/^Price group/);
  await phone.page.getByRole('radio', { name: 'Wholesale' }).click();
  await phone.tap('Save');
  await expect(phone.toast).toHaveText('<b>Noor</b> & {{Sons}} added');
  await expect(phone.byId('balance')).toHaveText('Rs 1,250.50In credit');
  await expect(phone.button('Call 0399 7654321')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Edit details');
  await phone.field('Name').fill('Noor & Sons');
  await phone.field('Area').fill('Liberty');
  await phone.tap('Save');
  await expect(phone.heading('Noor & Sons')).toBeVisible();
  await phone.goOnline();
  await phone.syncNow();
  expect(await shopNamed(office, 'Noor & Sons')).toMatchObject({
    area: 'Liberty',
    priceGroupId: 'wholesale',
    balance: -1250.5,
  });
});

test('visits are recorded with a reason, and with the place if the phone finds one', async ({
  newPhone: phone,
  office,
  context,
}) => {
  await office.save('company', 'sample', { stampVisits: true });
  await phone.signIn();
  const choose = (name: string) => phone.page.getByRole('radio', { name }).click();

  // A phone that never gets a fix.
  await phone.page.evaluate('navigator.geolocation.getCurrentPosition = () => {}');
  await phone.openShop();
  await choose('Not visited');
  await phone.answer('Save');
  await expect(phone.page.getByRole('alert')).toHaveText('Fill this in.');
  await phone.expectAccessible();
  await phone.field('Reason').fill('Wedding');
  await phone.answer('Close');
  await phone.answer('Keep editing');
  await phone.answer('Save');
  await expect(phone.text('Not visited: Wedding')).toBeVisible();
  await phone.back();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 31.52, longitude: 74.35, accuracy: 12 });
  await phone.page.evaluate('delete navigator.geolocation.getCurrentPosition');
  await phone.tap('Next: Bismillah Karyana');
  await phone.expectAccessible();
  await choose('Mark visited');
  await expect(phone.page.getByRole('radio', { name: 'Visited', exact: true })).toBeChecked();
  await phone.back();
  await expect(phone.text('1 of 25 visited')).toBeVisible();
  await expect(phone.byId('shop').first()).toContainText('Not visited: Wedding');
  await choose('To visit');
  await expect(phone.byId('shop').first()).toContainText(/^3/);
  await choose('All');
  // With Arabic letters, for a name that is stored in Urdu ones.
  await phone.page.getByLabel('Search shops').fill('جنرل كريم');
  await expect(phone.byId('shop')).toHaveText([/کریم جنرل اسٹور/]);

  await phone.syncNow();
  const { items } = await office.ok('GET', '/api/lists/visits?limit=2');
  expect(items).toMatchObject([
    {
      customerId: 'c-2',
      status: 'visited',
      place: { latitude: 31.52, longitude: 74.35, accuracyM: 12 },
    },
    { customerId: 'c-1', status: 'skipped', reason: 'Wedding', place: null },
  ]);
});
