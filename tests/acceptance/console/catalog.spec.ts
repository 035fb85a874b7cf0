import { expect, rowsOf, test } from './fixtures';

test('categories, brands, units and dated tax rates are added, edited and removed', async ({
  desk,
  page,
  office,
}) => {
  await desk.goTo('Categories, brands');
  await desk.press('Add category');
  await desk.refuse({ Name: ' biscuits' }, { Name: /already used by another record/ });
  await desk.save({ Name: 'Pickels' });
  await desk.press('Edit', desk.row('Pickels'));
  await desk.save({ Name: 'Pickles' });
  await desk.press('Remove', desk.row('Pickles'));
  await desk.save();
  await expect(desk.row('Pickles')).toBeHidden();

  await desk.press('Remove', desk.row('Biscuits'));
  await desk.press('Remove');
  await expect(desk.dialog).toContainText('still in use');
  await desk.press('Cancel');

  await page.getByRole('tab', { name: 'Brands' }).click();
  await desk.press('Add brand');
  await desk.save({ Name: '<b>Ahmed & Sons</b>' });
  await expect(desk.row('<b>Ahmed & Sons</b>')).toBeVisible();

  await page.getByRole('tab', { name: 'Units' }).click();
  await desk.press('Add unit');
  await desk.save({ Name: 'Dozen', Symbol: 'dz' });
  await expect(desk.row('Dozen')).toContainText('dz');

  await desk.goTo('Tax rates');
  await desk.press('Add tax rate');
  await desk.refuse({ Name: 'Reduced', Rate: '101' }, { Rate: 'Cannot be more than 100' });
  await desk.fill({ Rate: '5%' });
  await desk.press('Add a dated change');
  await desk.fill({ From: '2020-07-01', 'New rate': '7.5' });
  await desk.press('Add a dated change');
  await desk.save({ From: '2099-07-01', 'New rate': '10' });
  await expect(desk.row('Reduced').getByRole('cell').nth(1)).toHaveText('7.5%');
  expect(await rowsOf(office, 'taxRates', { q: 'Reduced' })).toMatchObject([
    { percent: 5, changes: [{ fromDay: '2020-07-01', percent: 7.5 }, { percent: 10 }] },
  ]);
});

test('a product is made with packs, found, exported and changed', async ({
  desk,
  page,
  office,
}) => {
  await desk.goTo('Products');
  await desk.press('Add product');
  await desk.refuse(
    { Price: '12,50' },
    { Name: 'Required', SKU: 'Required', Price: /Enter an amount/ },
  );
  await desk.refuse({ Price: '1.005' }, { Price: 'Use at most 2 decimals' });
  await desk.refuse({ Price: '-1' }, { Price: 'Cannot be below zero' });
  await desk.refuse(
    { Name: '=آم کا اچار ', SKU: '1001', Price: '١٬٢٥٠٫٥' },
    { SKU: /already used.*1001/ },
  );
  await desk.press('Add pack');
  await desk.refuse(
    { 'Pack name': 'Carton', 'Units in it': '1', 'Pack price': '14,400' },
    { 'Units in it': 'Must be at least 2' },
  );
  await desk.save({
    SKU: '0077',
    Category: { choose: 'Drinks' },
    Brand: { choose: 'Chaskaa' },
    Unit: { choose: 'Bottle' },
    'Tax rate': { choose: 'Sales tax' },
    'Printed retail price': '1400',
    'Units in it': '12',
    'Pack barcode': '2900009999995',
  });
  const [made] = await rowsOf(office, 'products', { q: '0077 اچار' });
  expect(made).toMatchObject({
    name: '=آم کا اچار',
    priceMinor: 125_050,
    retailMinor: 140_000,
    names: { categoryId: 'Drinks', brandId: 'Chaskaa', unitId: 'Bottle', taxRateId: 'Sales tax' },
    packs: [{ name: 'Carton', factor: 12, priceMinor: 1_440_000, barcode: '2900009999995' }],
  });

  await page.getByRole('button', { name: 'Go to next page' }).click();
  await expect(page.getByText('26-50 of')).toBeVisible();
  await desk.fill({ Search: 'no such thing' });
  await desk.press('Clear filters');
  await expect(page.getByText('1-25 of')).toBeVisible();
  await desk.fill({ Category: { choose: 'Drinks' }, Brand: { choose: 'Chaskaa' } });
  await expect(page.getByText('1-1 of 1')).toBeVisible();

  await test.step('both exports hold the filtered rows', async () => {
    const csv = await desk.download('Export CSV');
    expect(csv.name).toMatch(/^products.*\.csv$/);
    expect(csv.bytes.toString().trim().split('\n')).toEqual([
      expect.any(String),
      expect.stringContaining('آم کا اچار'),
    ]);
    const xlsx = await desk.download('Export Excel');
    expect([xlsx.name.slice(-5), xlsx.bytes.toString('latin1', 0, 2)]).toEqual(['.xlsx', 'PK']);
    expect((await desk.download('Export packs')).name).toMatch(/^packs.*\.xlsx$/);
  });

  await test.step('saving keeps what a colleague changed meanwhile, and the filters', async () => {
    await desk.row('0077').getByRole('link').click();
    await desk.fill({ Active: false });
    await office.save('products', made.id, { priceMinor: 130_000 });
    await desk.press('Remove row 1');
    await desk.save();
    await expect(page.getByText('1-1 of 1')).toBeVisible();
    await expect(desk.row('0077')).toContainText(/1,300\.00Inactive/);
    expect(await rowsOf(office, 'products', { id: made.id })).toMatchObject([{ packs: [] }]);
  });

  await desk.fill({ Status: { choose: 'Active' } });
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await desk.fill({ Status: { choose: 'Inactive' } });
  await expect(desk.row('0077')).toBeVisible();
});

test('the price grid saves each cell as it is left', async ({ desk, page, office }) => {
  const juice = 'Ravi Fresh Mango Juice 250 ml';
  const carton = `${juice}, Carton`;
  const stored = async () => (await rowsOf(office, 'products', { id: 'p-61' }))[0];
  await desk.open('/products/p-61');
  await desk.press('Group prices');
  await desk.press('Add price group');
  await desk.save({ Name: 'Hotels' });
  const [{ id: hotels }] = await rowsOf(office, 'priceGroups', { q: 'Hotels' });

  await desk.setPrice(juice, 'Hotels', '46.5');
  await expect(desk.priceCell(carton, 'Hotels')).toBeFocused();
  await expect(desk.priceCell(juice, 'Hotels')).toHaveValue('46.50');
  await desk.setPrice(carton, 'Hotels', '1,100');
  await desk.setPrice(carton, 'Base price', '1150');
  await desk.setPrice(juice, 'Base price', '50');
  expect(await stored()).toMatchObject({
    priceMinor: 5000,
    groupPrices: { [hotels]: 4650 },
    packs: [{ priceMinor: 115_000, groupPrices: { [hotels]: 110_000 } }],
  });

  const base = desk.priceCell(juice, 'Base price');
  await base.fill('');
  await base.press('Tab');
  await expect(base).toHaveAccessibleDescription(/Enter an amount/);
  await base.press('Escape');
  await expect(base).toHaveValue('50.00');

  await desk.setPrice(juice, 'Hotels', '');
  expect((await stored()).groupPrices[hotels]).toBeUndefined();

  await page.getByRole('tab', { name: 'Price groups' }).click();
  await desk.press('Remove', desk.row('Hotels'));
  await desk.save();
  expect((await stored()).packs[0].groupPrices[hotels]).toBeUndefined();
});

test('each kind of scheme is made, changed and removed', async ({ desk, office }) => {
  const biscuits = { choose: 'Chaskaa Zeera Biscuits Family Pack' };
  const stored = async () => (await rowsOf(office, 'schemes', { q: 'Eid' }))[0];
  await desk.goTo('Schemes');
  await desk.press('Add scheme');
  await desk.refuse(
    { Name: 'Eid', 'Units bought': '0' },
    { Product: 'Required', 'Units bought': 'Must be more than zero' },
  );
  await desk.refuse(
    {
      Product: biscuits,
      'Units bought': '10',
      'Units free': '1',
      'First day': '2099-03-10',
      'Last day': '2099-03-01',
    },
    { 'Last day': /not valid/ },
  );
  await desk.field('Last day').press('Backspace');
  await desk.refuse({}, { 'Last day': 'Enter the whole date' });
  await desk.save({
    'Last day': '2099-03-20',
    'Price groups': { choose: ['Retail', 'Wholesale'] },
  });
  await expect(desk.row('Eid')).toContainText(
    /Zeera.*Buy 10, get 1 free.*Retail.*Wholesale.*Upcoming/,
  );
  expect((await stored()).offer).toEqual({
    kind: 'free',
    productId: 'p-1',
    buyMilli: 10_000,
    freeProductId: 'p-1',
    freeMilli: 1000,
  });

  await desk.press('Eid');
  await desk.fill({ Kind: { choose: 'by quantity' }, 'From this many units': '12', Discount: '2' });
  await desk.press('Add slab');
  await desk.save({ 'From this many units': '48', Discount: '4.5', 'First day': '' });
  await expect(desk.row('Eid')).toContainText(/2% off from 12.*4\.5% off from 48.*Running/);

  await desk.press('Eid');
  await desk.press('Remove row 2');
  await desk.save({ Kind: { choose: 'by order value' }, 'From this order value': '25,000' });
  expect((await stored()).offer).toEqual({
    kind: 'orderValue',
    slabs: [{ fromMinor: 2_500_000, percent: 2 }],
  });

  await desk.press('Eid');
  await desk.press('Remove');
  await desk.save();
  await expect(desk.title).toHaveText('Schemes');
  expect(await stored()).toBeUndefined();
});
