import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import writeWorkbook from 'write-excel-file/node';
import { ConsolePage } from './console-page';
import { expect, rowsOf, test } from './fixtures';

test.use({ serverOptions: { data: 'empty' } });

function choose(page: Page, name: string, content: string | Buffer): Promise<void> {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}

const count = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function download(desk: ConsolePage, button: string): Promise<Buffer> {
  const started = desk.page.waitForEvent('download');
  await desk.press(button);
  return readFile(await (await started).path());
}

test('a clerk maps a column, skips a bad row, imports, and imports the export back', async ({
  page,
  server,
}) => {
  const { admin } = await server.createCompany();
  const desk = await new ConsolePage(page).signIn(admin, undefined, '/import');
  expect(String(await download(desk, 'CSV template'))).toContain('sku,name,price,tax');

  const rows = [
    ['Price list'],
    ['Ref', 'Item name', 'Rate', 'Category'],
    ['007', '<b>چائے</b>', 1250.5, 'Drinks'],
    ['008', 'Soap', 'ask', 'Home'],
  ];
  await choose(page, 'prices.xlsx', await writeWorkbook(rows).toBuffer());
  await expect(page.getByText(/No column was found for .*SKU/)).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Rate' })).toHaveValue('price');
  await page.getByRole('combobox', { name: 'Ref' }).selectOption('sku');
  await expect(desk.row('is not a number').getByRole('cell')).toHaveText(['4', 'Rate', /ask/]);
  await expect(page.getByRole('table', { name: 'Changes' })).toContainText('<b>چائے</b>');
  await expect(desk.button('Import rows (1)')).toBeDisabled();
  const { violations } = await new AxeBuilder({ page }).include('main').analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );

  const office = await server.apiAs(admin);
  expect(await rowsOf(office, 'products')).toEqual([]);
  await page.getByLabel('Leave out the rows with problems').check();
  await desk.press('Import rows (1)');
  await desk.press('See the list');
  await expect(desk.row('007')).toContainText('1,250.50');
  expect(await rowsOf(office, 'categories')).toMatchObject([{ name: 'Drinks' }]);

  const exported = await download(desk, 'Export Excel');
  await desk.press('Import');
  await choose(page, 'products.xlsx', exported);
  await expect(page.getByText('This file adds and changes nothing.')).toBeVisible();
  await choose(page, 'dearer.csv', 'sku;name;price\n007;Tea;1.300,00');
  await expect(count(page, 'Changed')).toContainText('1');
  await expect(page.getByRole('table', { name: 'Changes' })).toContainText('Price 1250.50 1300.00');
});

test('in Urdu and Arabic, a file in an old encoding is refused until the encoding is named', async ({
  page,
  server,
}) => {
  const { admin } = await server.createCompany();
  const desk = await new ConsolePage(page).signIn(admin, undefined, '/import?kind=customers');
  const file = Buffer.from('name,opening balance\n\xdf\xd1\xed\xe3,500', 'latin1');

  await desk.switchLanguage('العربية');
  await choose(page, 'shops.csv', file);
  await expect(page.getByRole('table', { name: 'المشكلات' })).toContainText(
    'النص غير صالح بالترميز',
  );

  await desk.switchLanguage('اردو');
  await choose(page, 'shops.csv', file);
  await page.getByLabel('متن کی انکوڈنگ').selectOption('windows-1256');
  await desk.press('قطاریں امپورٹ کریں (1)');
  await expect(page.getByRole('heading', { name: 'فائل امپورٹ ہو گئی' })).toBeVisible();
  expect(await rowsOf(await server.apiAs(admin), 'customers')).toMatchObject([
    { name: 'كريم', balanceMinor: 50_000 },
  ]);
});
