import { expect, rowsOf, test } from './fixtures';

test('a customer gets credit terms, a tax status and one opening balance', async ({
  desk,
  office,
}) => {
  await desk.goTo('Customers');
  await desk.press('Add customer');
  await desk.refuse(
    { Name: 'Zam Zam Mart', 'Days to pay': '7.5' },
    { 'Days to pay': 'Enter a whole number' },
  );
  await desk.refuse({ Code: '0001', 'Days to pay': '14' }, { Code: /already used/ });
  await desk.save({
    Code: '0900',
    Phone: '0399 0000900',
    Area: 'Liberty',
    Route: { choose: 'Gulberg' },
    'Price group': { choose: 'Wholesale' },
    'Credit limit': '50,000',
    'Registered for tax': true,
    'Tax number': '1234567-8',
    'Amount owed': '-1,200.50',
    'Owed since': '2020-01-31',
  });
  const [shop] = await rowsOf(office, 'customers', { q: 'Zam Zam Mart' });
  expect(shop).toMatchObject({
    code: '0900',
    routeId: 'r-1',
    creditLimitMinor: 5_000_000,
    creditDays: 14,
    taxRegistered: true,
    taxNumber: '1234567-8',
    balanceMinor: -120_050,
  });
  expect(await rowsOf(office, 'ledger', { customerId: shop.id })).toMatchObject([
    { type: 'opening', day: '2020-01-31' },
  ]);

  await desk.fill({ Search: 'mart zam liberty' });
  await expect(desk.row('Zam Zam Mart')).toContainText(
    /Gulberg.*Wholesale.*in credit Rs\s1,200\.50/,
  );
  await desk.press('Zam Zam Mart');
  await expect(desk.section('Opening balance')).toContainText('post an adjustment');
  await expect(desk.field('Amount owed')).toBeHidden();
  await desk.save({ 'Credit limit': '', Active: false });
  await expect(desk.row('Zam Zam Mart')).toContainText('Inactive');
  expect(await rowsOf(office, 'customers', { id: shop.id })).toMatchObject([
    { creditLimitMinor: null, balanceMinor: -120_050 },
  ]);

  await desk.press('Zam Zam Mart');
  await desk.press('Account');
  await expect(desk.button('Record a payment')).toBeVisible();
});

test('a route’s shops are put in order by mouse and by keyboard', async ({
  desk,
  page,
  office,
}) => {
  for (const name of ['Alif', 'Bay', 'Jeem', 'Daal'])
    await office.save('customers', name, { name: `${name} Shop` });
  const stops = desk.section('Shops, in order').getByRole('listitem');
  const handle = (name: string) => desk.button(`Move ${name} Shop`);
  const expectOrder = (...names: string[]) => expect(stops).toContainText(names);
  await page.setViewportSize({ width: 1280, height: 1000 });

  await desk.goTo('Routes');
  await desk.press('Add route');
  await desk.refuse({ Name: 'gulberg' }, { Name: /already used/ });
  await desk.save({
    Name: 'Cantt',
    'Worked by': { choose: 'Bilal Ahmed' },
    Thu: true,
    Mon: true,
    'Add a shop': {
      choose: ['Alif Shop', 'Bay Shop', 'Jeem Shop', 'Daal Shop', 'Madina General Store'],
    },
  });
  await expect(desk.row('Cantt')).toContainText('Bilal AhmedMon, Thu');

  await desk.press('Cantt');
  await expectOrder('Alif', 'Bay', 'Jeem', 'Daal', 'Madina');
  await handle('Daal').hover();
  await page.mouse.down();
  const first = (await handle('Alif').boundingBox())!;
  await page.mouse.move(first.x + first.width / 2, first.y + first.height / 2, { steps: 8 });
  await expect(page.getByText('Daal Shop is at place 1')).toBeAttached();
  await page.mouse.up();
  await expectOrder('Daal', 'Alif', 'Bay', 'Jeem', 'Madina');

  await handle('Alif').press('Space');
  // The sensor starts to listen a moment after the shop is lifted.
  await expect(async () => {
    await page.keyboard.press('ArrowDown');
    await expect(page.getByText(/Alif Shop is at place [3-5]/)).toBeAttached({ timeout: 2000 });
  }).toPass();
  await page.keyboard.press('Space');
  await expect(stops.nth(1)).toContainText('Bay');
  await desk.press('Take Alif Shop off the route');
  await desk.save();

  const [route] = await rowsOf(office, 'routes', { q: 'Cantt' });
  expect(route).toMatchObject({ userIds: ['booker'], beatDays: [1, 4] });
  const onRoute = await rowsOf(office, 'customers', { routeId: route.id });
  expect(onRoute.sort((a, b) => a.position - b.position).map(({ id }) => id)).toEqual([
    'Daal',
    'Bay',
    'Jeem',
    'c-1',
  ]);

  await desk.press('Cantt');
  await desk.press('Remove');
  await desk.press('Remove');
  await expect(desk.dialog).toContainText('still in use');
  for (const { id } of onRoute) await office.save('customers', id, { routeId: null });
  await desk.save();
  await expect(desk.title).toHaveText('Routes');
  await expect(desk.row('Cantt')).toBeHidden();
});
