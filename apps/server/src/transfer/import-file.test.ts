import { priceFor } from '@fob/domain';
import { readList, verify } from '@fob/office';
import { createFixture, describeEachDatabase, type Fixture } from '@fob/office/testing';
import type { ImportKind, ImportReport } from '@fob/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { type FileImport, importFile } from './import-file';

function load(
  fx: Fixture,
  kind: ImportKind,
  file: string | Buffer,
  options: Partial<FileImport> = {},
) {
  return importFile(fx.office, fx.admin, Buffer.from(file), {
    kind,
    fileName: 'test.csv',
    ...options,
  });
}

const places = ({ problems }: ImportReport) =>
  problems.map(({ row, column, code }) => [row, column, code]);
const product = async (fx: Fixture, sku: string) =>
  (await fx.rows('products')).find((row) => row.sku === sku)!;
const shop = async (fx: Fixture, name: string) =>
  (await fx.rows('customers')).find((row) => row.name === name)!;
const version = async ({ office, companyId }: Fixture) =>
  (
    await office.db
      .selectFrom('heads')
      .select('version')
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow()
  ).version;

describeEachDatabase('importing products', (open) => {
  const company = async () => createFixture(await open());

  it('adds products and what they name, once', async () => {
    const fx = await company();
    const file =
      'sku,name,price,tax,barcode,category,unit,active\n007,چائے,"1,250.50",17,036602301467,Drinks,Box,\n8,Cola,40,18%,,drinks.,,no';
    const report = await load(fx, 'products', file);
    expect(report).toMatchObject({ outcome: 'imported', rows: { added: 2 } });
    expect(report.created).toEqual({ categories: ['Drinks'], units: ['Box'], taxRates: ['18%'] });
    const tea = await product(fx, '007');
    expect(tea).toMatchObject({
      name: 'چائے',
      priceMinor: 125_050,
      barcode: '036602301467',
      taxRateId: 'gst',
      active: true,
    });
    expect(await product(fx, '8')).toMatchObject({ categoryId: tea.categoryId, active: false });
    expect(tea.id.length).toBeLessThanOrEqual(12);

    const before = await version(fx);
    expect((await load(fx, 'products', file)).rows).toEqual({
      added: 0,
      changed: 0,
      unchanged: 2,
      invalid: 0,
    });
    expect(await version(fx)).toBe(before);
    const audit = await readList(fx.office, fx.companyId, 'audit');
    expect(audit.items.map(({ command }) => command.payload)).toMatchObject([
      { kind: 'products', fileName: 'test.csv', added: 2 },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', 'sku;name;price\n007;چائے;1.250,50'],
    ['tabs and spaced thousands', 'SKU\tNAME\tPRICE\r\n007\tچائے\t1\u00a0250,5\r\n'],
    ['Arabic headings and digits', 'رمز الصنف,الاسم,السعر\n007,چائے,١٢٥٠٫٥٠'],
    ['Urdu headings and digits', '\uFEFFکوڈ,نام,قیمت\n007,چائے,۱۲۵۰.۵۰'],
    ['UTF-16', Buffer.from('\uFEFFsku\tname\tprice\n007\tچائے\t1250.5', 'utf16le')],
    [
      'titles, gaps and repeated headings',
      'Price list\n\nItem Code,Item,Rate (Rs)\n,,\n007, چائے ,Rs. 1250.50/-\nItem Code,Item,Rate (Rs)',
    ],
    ['a number that only its neighbours explain', 'sku;name;price\n007;چائے;1250,500\n9;B;2,5'],
  ])('reads a file with %s', async (_, file) => {
    const fx = await company();
    expect(places(await load(fx, 'products', file))).toEqual([]);
    expect(await product(fx, '007')).toMatchObject({ name: 'چائے', priceMinor: 125_050 });
  });

  it('finds the sheet of a workbook, and reads its percentages and numbers as shown', async () => {
    const fx = await company();
    const rows = [
      ['sku', 'name', 'price', 'tax', 'barcode'],
      [{ value: 7, format: '000' }, 'Cola', 1.25, { value: 0.17, format: '0%' }, 8964000123456],
      ['8', 'Gum', 1, null, 36602301467],
    ];
    const workbook = await writeWorkbook([{ data: [['Notes']] }, { data: rows }]).toBuffer();
    expect(places(await load(fx, 'products', workbook, { skipInvalid: true }))).toEqual([
      [3, 'barcode', 'lost_zero'],
    ]);
    expect(await product(fx, '007')).toMatchObject({
      priceMinor: 125,
      taxRateId: 'gst',
      barcode: '8964000123456',
    });
  });

  it.each([
    ['A,Tea,"12,5",', 'price', 'decimal_comma'],
    ['A,Tea,1 2,', 'price', 'not_number'],
    ['A,Tea,1.005,', 'price', 'too_many_decimals'],
    ['A,Tea,-1,', 'price', 'out_of_range'],
    ['A,Tea,#DIV/0!,', 'price', 'error_cell'],
    ['A,Tea,,', 'price', 'required'],
    ['A,Tea,1,8.96400E+12', 'barcode', 'lost_digits'],
    ['A,????,1,', 'name', 'lost_letters'],
    [`A,${'x'.repeat(201)},1,`, 'name', 'too_long'],
    ['OK,Again,2,', 'sku', 'repeated_row'],
    ['A,Tea, 250,1,', undefined, 'cell_count'],
    ['A,Tea,12', undefined, 'cell_count'],
    ['A,"Tea,1,', undefined, 'broken_quotes'],
    ['Total,,1,', undefined, 'totals_row'],
  ])('refuses the row %s, and with it the file', async (line, column, code) => {
    const fx = await company();
    const report = await load(fx, 'products', `sku,name,price,barcode\nok,Fine,1,\n${line}`);
    expect(places(report)).toEqual([[3, column, code]]);
    expect(report).toMatchObject({ outcome: 'refused', rows: { invalid: 1 } });
    expect(await fx.rows('products')).toHaveLength(3);
  });

  it('does not guess whether 1,250 is thousands, nor at an encoding', async () => {
    const fx = await company();
    expect(places(await load(fx, 'products', 'sku;name;price\nA;B;1,250'))).toEqual([
      [2, 'price', 'ambiguous_number'],
    ]);
    const arabic = Buffer.from('sku,name,price\nA,\xd4\xc7\xed,1', 'latin1');
    expect(places(await load(fx, 'products', arabic))).toEqual([[2, 'name', 'wrong_encoding']]);
    await load(fx, 'products', arabic, { encoding: 'windows-1256' });
    expect((await product(fx, 'A')).name).toBe('شاي');
  });

  it('asks about columns that it cannot place, and follows the answer', async () => {
    const fx = await company();
    const file = 'Ref,name,price,Price\nA,Tea,1,2';
    expect((await load(fx, 'products', file)).problems.map(({ code }) => code)).toEqual([
      'repeated_field',
      'missing_column',
    ]);
    await load(fx, 'products', file, {
      choices: [
        { column: 'ref', field: 'sku' },
        { column: 2, field: null },
      ],
    });
    expect((await product(fx, 'A')).priceMinor).toBe(200);
  });

  it('previews changes without saving, and keeps what empty cells do not mention', async () => {
    const fx = await company();
    const file = 'sku,name,price,tax\nt1,Tea,120,';
    const preview = await load(fx, 'products', file, { dryRun: true });
    expect(preview.changes).toEqual([
      {
        row: 2,
        action: 'change',
        label: 'Tea',
        fields: [{ field: 'price', before: '100.00', after: '120.00' }],
      },
    ]);
    expect((await product(fx, 'T1')).priceMinor).toBe(10_000);
    await load(fx, 'products', file);
    expect(await product(fx, 'T1')).toMatchObject({
      id: 'tea',
      priceMinor: 12_000,
      taxRateId: 'gst',
    });
  });

  it('skips invalid rows when told to, along with the names that only they use', async () => {
    const fx = await company();
    await load(fx, 'products', 'sku,name,price,brand\nA,Good,1,Kept\nB,Bad,x,Dropped', {
      skipInvalid: true,
    });
    expect((await fx.rows('brands')).map(({ name }) => name)).toEqual(['Kept']);
  });

  it('lets an order made offline at the old prices stand unflagged', async () => {
    const fx = await company();
    const order = await fx.order('madina', { tea: 2, soap: 1 });
    await load(fx, 'products', 'sku,name,price,tax\nT1,Tea,120,18');
    await load(fx, 'prices', 'price group,sku,price\nRetail,S1,95\nWholesale,S1,80');
    expect(await fx.send(fx.booker, order)).toEqual([{ status: 'accepted' }]);
  });

  it('adds nothing twice when the same file is imported twice at once', async () => {
    const fx = await company();
    const file = 'sku,name,price,category\nA,Cola,1,Drinks';
    const reports = await Promise.all([load(fx, 'products', file), load(fx, 'products', file)]);
    expect(reports.map(({ rows }) => rows.added).sort()).toEqual([0, 1]);
    expect(await fx.rows('categories')).toHaveLength(1);
  });

  it('accounts for any rows at all without failing', async () => {
    const fx = await company();
    const cell = fc.oneof(
      fc.constantFrom('1', 'T1', '', '1e9', '-0', 'yes', '"', '__proto__', '\0', '2026-02-30'),
      fc.string({ unit: 'binary', maxLength: 5 }),
    );
    const kinds = {
      products: 'sku,name,price,category',
      customers: 'name,phone,route,opening balance',
      prices: 'price group,sku,price,pack',
      schemes: 'name,order value,discount,first day',
    } as const;
    const lines = fc.array(fc.tuple(cell, cell, cell, cell), { minLength: 10, maxLength: 40 });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...(Object.keys(kinds) as (keyof typeof kinds)[])),
        lines,
        async (kind, rows) => {
          const report = await load(fx, kind, [kinds[kind], ...rows].join('\n'), {
            skipInvalid: true,
          });
          expect(report.problemCount > 0).toBe(report.rows.invalid > 0);
          expect(report.outcome).toBe('imported');
        },
      ),
      { seed: 7, numRuns: 40 },
    );
    expect(await verify(fx.office, fx.companyId)).toEqual([]);
  });
});

describeEachDatabase('importing customers', (open) => {
  const company = async () => createFixture(await open());

  it('posts an opening balance once, and refuses another amount', async () => {
    const fx = await company();
    const file = 'name,route,opening balance\nBilal,North,500\nAsif,north,(75.50)';
    await load(fx, 'customers', file);
    expect((await load(fx, 'customers', file)).rows.unchanged).toBe(2);
    const changed = await load(fx, 'customers', file.replace('500', '600'));
    expect(places(changed)).toEqual([[2, 'opening balance', 'opening_differs']]);
    const [bilal, asif] = [await shop(fx, 'Bilal'), await shop(fx, 'Asif')];
    expect([await fx.balance(bilal.id), await fx.balance(asif.id)]).toEqual([50_000, -7550]);
    expect([bilal, asif]).toMatchObject([
      { routeId: 'north', position: 3 },
      { routeId: 'north', position: 4 },
    ]);
  });

  it('matches by code, else by phone, else by name and route', async () => {
    const fx = await company();
    await fx.save('customers', 'madina', { code: 'C-1' });
    await fx.save('customers', 'karim', { phone: '0300-1234567' });
    const report = await load(
      fx,
      'customers',
      'code,name,phone,route,credit limit,credit days,tax registered\nc-1,Madina Traders,,,5000,30 days,yes\nC-2,Karim,+92 300 1234567,,,,\n,noor mart,,South,,,\n,Noor Mart,,North,,,',
    );
    expect(report.rows).toEqual({ added: 1, changed: 3, unchanged: 0, invalid: 0 });
    expect(await shop(fx, 'Madina Traders')).toMatchObject({
      id: 'madina',
      routeId: 'north',
      creditLimitMinor: 500_000,
      creditDays: 30,
      taxRegistered: true,
    });
    expect(await shop(fx, 'Karim')).toMatchObject({ id: 'karim', code: 'C-2' });
    expect((await shop(fx, 'noor mart')).id).toBe('noor');
  });

  it('tells a row of totals from a shop called Total', async () => {
    const fx = await company();
    const file = 'name,area,balance\nAli,Ichhra,75-\nTotal,,-75\nTotal,Canal Road,10';
    expect(places(await load(fx, 'customers', file, { skipInvalid: true }))).toEqual([
      [3, undefined, 'totals_row'],
    ]);
    expect((await fx.rows('ledger')).map(({ amountMinor }) => amountMinor)).toEqual([-7500, 1000]);
  });

  it('keeps namesakes apart, and refuses a row that could be either', async () => {
    const fx = await company();
    const file = 'name,phone,opening balance\nAli,03001111111,10\nAli,03002222222,20';
    expect((await load(fx, 'customers', file)).rows.added).toBe(2);
    expect((await load(fx, 'customers', file)).rows.unchanged).toBe(2);
    expect(places(await load(fx, 'customers', 'name,area\nAli,Anarkali'))).toEqual([
      [2, 'name', 'ambiguous_customer'],
    ]);
  });

  it('gives a repeated row no second shop, however often the file is imported', async () => {
    const fx = await company();
    const file =
      'name,phone,opening balance\nAli,03001111111,10\nAli Sons,0300 1111111,10\nZia,,5\nZia,,5';
    for (const added of [2, 0]) {
      const report = await load(fx, 'customers', file, { skipInvalid: true });
      expect(report.rows).toMatchObject({ added, invalid: 2 });
    }
    expect(await fx.rows('ledger')).toHaveLength(2);
  });
});

describeEachDatabase('importing packs, prices, schemes and stock', (open) => {
  const company = async () => createFixture(await open());

  it('prices packs by group', async () => {
    const fx = await company();
    await load(fx, 'packs', 'sku,pack,factor,price\nT1,Carton,24,2300\nT1,Box,6,590');
    const file =
      'price group,sku,price,pack\nRetail,T1,2250,carton\nRetail,T1,95,\nRetail,T1,1,Crate\nRetail,X,1,';
    expect(places(await load(fx, 'prices', file, { skipInvalid: true }))).toEqual([
      [4, 'pack', 'unknown_pack'],
      [5, 'sku', 'unknown_product'],
    ]);
    const tea = await product(fx, 'T1');
    expect([tea, ...tea.packs].map((sold) => priceFor(sold, 'retail'))).toEqual([
      9500, 225_000, 59_000,
    ]);
  });

  it('makes one scheme of its slabs, and never of only some', async () => {
    const fx = await company();
    const report = await load(
      fx,
      'schemes',
      [
        'name,sku,quantity,free quantity,discount,first day,last day,price groups',
        'Dozen,T1,12,1,,31/01/2026,,Retail',
        'Bulk,S1,10,,2,,,',
        'Bulk,S1,50,,5,,,',
        'Half,S2,10,,2,,,',
        'Half,S2,50,,x,,,',
        'Vague,T1,12,1,,01/02/2026,,',
        'Backwards,T1,12,1,,2026-02-01,2026-01-01,',
      ].join('\n'),
      { skipInvalid: true },
    );
    expect(places(report)).toEqual([
      [5, 'name', 'incomplete_scheme'],
      [6, 'discount', 'not_number'],
      [7, 'first day', 'not_day'],
      [8, 'last day', 'refused'],
    ]);
    expect(await fx.rows('schemes')).toMatchObject([
      {
        name: 'Dozen',
        fromDay: '2026-01-31',
        priceGroupIds: ['retail'],
        offer: { kind: 'free', buyMilli: 12_000, freeProductId: 'tea', freeMilli: 1000 },
      },
      {
        name: 'Bulk',
        offer: {
          productId: 'soap',
          slabs: [
            { fromMilli: 10_000, percent: 2 },
            { fromMilli: 50_000, percent: 5 },
          ],
        },
      },
    ]);
  });

  it('takes stock as a count', async () => {
    const fx = await company();
    await fx.act('stock.record', {
      kind: 'receipt',
      lines: [{ productId: 'tea', qtyMilli: 5000 }],
    });
    for (const changed of [1, 0]) {
      expect((await load(fx, 'stock', 'sku,quantity\nT1,12.5')).rows.changed).toBe(changed);
    }
    expect(await fx.rows('stockLevels')).toEqual([{ id: 'tea', qtyMilli: 12_500 }]);
    expect(await verify(fx.office, fx.companyId)).toEqual([]);
  });
});
