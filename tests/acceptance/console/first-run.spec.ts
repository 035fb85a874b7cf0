import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import writeWorkbook from 'write-excel-file/node';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { Phone } from '../phone/phone';
import { ConsolePage } from './console-page';
import { expect, fillSignIn, test } from './fixtures';

const OWNER = { email: 'owner@example.com', password: 'the owner’s password' };
const BOOKER = { email: 'asif@example.com', password: 'the booker’s password' };

const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => String(index + 1).padStart(3, '0'));

// As many rows as Northwind has, under headings that a distributor might use.
const PRODUCTS = [
  ['Item Code', 'Item Name', 'Rate', 'Tax %', 'Category'],
  ...numbered(77).map((code) => [code, `Item ${code}`, 10 * Number(code), 17, 'Grocery']),
];
const CUSTOMERS = [
  'Code;Shop Name;Area;Opening Balance',
  ...numbered(91).map((code) => `${code};Shop ${code};انارکلی;1.000,50`),
].join('\r\n');

async function importFile(desk: ConsolePage, name: string, buffer: Buffer, rowCount: number) {
  await desk.page
    .locator('input[type=file]')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await desk.press(`Import rows (${rowCount})`);
  await expect(desk.button('See the list')).toBeVisible();
  await desk.goTo('Getting started');
}

async function scan(picture: Buffer): Promise<string | undefined> {
  const wasm = await readFile(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  return (await readBarcodes(new Uint8Array(picture)))[0]?.text;
}

test.use({ serverOptions: { data: 'empty' } });

test('from an empty server to an order in the office and a new price on the phone', async ({
  page,
  browser,
  server,
}) => {
  const desk = new ConsolePage(page);
  const expectDone = (steps: number) =>
    expect(page.getByText(`${steps} of 6 steps done`)).toBeVisible();

  await test.step('the first-run link makes the company', async () => {
    await page.goto(server.setupUrl);
    await page.getByLabel('Company name').fill('Sutlej Traders');
    await page.getByLabel('Country').selectOption('PK');
    await page.getByLabel('Your name').fill('Saima Butt');
    await page.getByLabel('Email').fill(OWNER.email);
    await page.getByLabel('Password').fill(OWNER.password);
    await page.getByRole('button', { name: 'Create company' }).click();
    await page.getByRole('link', { name: 'Open the back office' }).click();
    await fillSignIn(page, OWNER.email, OWNER.password);
    await desk.press('Continue setting up');
    await expectDone(0);
  });

  await test.step('the checklist leads through spreadsheets, a salesman and a route', async () => {
    await desk.press('Import products');
    await importFile(desk, 'rates.xlsx', await writeWorkbook(PRODUCTS).toBuffer(), 77);
    await desk.press('Import customers');
    await importFile(desk, 'shops.csv', Buffer.from(CUSTOMERS), 91);
    await expectDone(2);

    await desk.press('Add salesman');
    await desk.save({ Name: 'Asif Ali', Email: BOOKER.email, Password: BOOKER.password });
    await expect(desk.row(BOOKER.email)).toBeVisible();
    await desk.goTo('Getting started');
    await desk.press('Open routes');
    await expect(page.getByText('No routes yet')).toBeVisible();
    await desk.press('Add route');
    await desk.save({
      Name: 'Anarkali',
      'Worked by': { choose: 'Asif Ali' },
      'Add a shop': { choose: ['Shop 091', 'Shop 007'] },
    });
    await desk.goTo('Getting started');
    await expectDone(4);
  });

  const address = await scan(await page.getByRole('img', { name: 'QR code' }).screenshot());
  expect(address).toBe(`${server.url}/app/`);
  const pocket = await browser.newContext({ baseURL: address });
  const phone = await new Phone(await pocket.newPage()).signIn(BOOKER.email, BOOKER.password);

  await test.step('his order reaches the office', async () => {
    await phone.bookOrder({ route: 'Anarkali', shop: 'Shop 007', goods: { 'Item 010': 2 } });
    await phone.syncNow();
    await page.reload();
    await expectDone(6);
    await desk.press('Open orders');
    await expect(desk.row('Shop 007')).toContainText(/Asif Ali.*234\.00/);
    await desk.goTo('Customers');
    await expect(desk.row('Shop 007')).toContainText('1,234.50');
  });

  await test.step('a changed price reaches him', async () => {
    await desk.goTo('Prices');
    await desk.setPrice('Item 010', 'Base price', '112.75');
    await phone.syncNow();
    await phone.openCart('Shop 091', 'Anarkali');
    await phone.setQuantity('Item 010', 1);
    await expect(phone.byId('product').filter({ hasText: 'Item 010' })).toContainText('112.75');
  });
  await pocket.close();
});
