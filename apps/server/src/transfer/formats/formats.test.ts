import { buffer } from 'node:stream/consumers';
import { type ExportTable, type Sheet, textOf } from '@fob/office';
import { type ExportFormat, IMPORT_LIMITS } from '@fob/protocol';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { writeTable } from './write-table';
import { writeXlsx } from './write-xlsx';

const texts = (sheet: Sheet) => sheet.rows.map((row) => row.cells.map(textOf));
const csv = (text: string | Buffer, encoding = 'utf-8') =>
  readCsv(
    Buffer.from(text),
    encoding,
    (cells) => cells.filter((cell) => /^(sku|name)$/.test(cell)).length,
  );
const xlsx = (bytes: Uint8Array) => readXlsx(Buffer.from(bytes), () => true);
const written = (table: ExportTable, format: ExportFormat) => buffer(writeTable(table, format));

const table: ExportTable = {
  name: 'products',
  columns: [
    { heading: 'id', type: 'text', jsonOnly: true },
    { heading: 'sku', type: 'text' },
    { heading: 'name', type: 'text' },
    { heading: 'price', type: 'amount' },
    { heading: 'day', type: 'day' },
    { heading: 'active', type: 'flag' },
  ],
  batches: [
    [['a', '007', 'چائے', '-75.50', '2026-03-10', 'yes']],
    [],
    [['b', '8', '=1+1', '', '', 'no']],
  ],
};

async function workbookWithRows(rowsXml: string): Promise<Uint8Array> {
  const parts = unzipSync(await written(table, 'xlsx'));
  const sheet = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) });
}

describe('reading CSV', () => {
  it('finds the separator under a title full of commas, and numbers rows as a spreadsheet does', () => {
    const sheet = csv('Prices, Lahore, March, 2026\r\n\r\nsku;name\n1;"Tea\nbag"\r;\n2;1,5');
    expect(sheet.text?.separator).toBe(';');
    expect(sheet.rows.slice(1)).toEqual([
      { number: 3, cells: ['sku', 'name'] },
      { number: 4, cells: ['1', 'Tea\nbag'] },
      { number: 6, cells: ['2', '1,5'] },
    ]);
  });

  it('reads quoted cells after a space, and leaves what is inside quotes alone', () => {
    expect(texts(csv('sku, name\n1, "Tea, ""green"""'))[1]).toEqual(['1', 'Tea, "green"']);
  });

  it('lets a byte-order mark win over the named encoding', () => {
    expect(texts(csv(Buffer.from('\uFEFFname\nچائے', 'utf16le'), 'windows-1256'))[1]).toEqual([
      'چائے',
    ]);
    expect(texts(csv(Buffer.from([0xd4, 0xc7, 0xed]), 'Windows-1256'))).toEqual([['شاي']]);
    expect(() => csv('name', 'klingon')).toThrow('unknown_encoding');
  });

  it('stops at the limits', () => {
    expect(() => csv('\n'.repeat(3_000_000))).toThrow('too_many_rows');
    expect(() => csv(','.repeat(3_000_000))).toThrow('too_many_columns');
    expect(() => csv('a\n'.repeat(IMPORT_LIMITS.rows * 2))).toThrow('too_many_rows');
    expect(() => csv('a,'.repeat(IMPORT_LIMITS.columns + 1))).toThrow('too_many_columns');
  });
});

describe('reading XLSX', () => {
  it('reads what a cell shows: percentages, padded codes, long numbers and dates', async () => {
    const cells = [
      { value: 0.17, format: '0%' },
      { value: 7, format: '00000' },
      { value: 8964000123456 },
      { value: 0.1 + 0.2, format: '#,##0.00 "days"' },
      { value: new Date('2026-03-10'), format: 'dd/mm/yyyy' },
      { value: 'A & <B>' },
    ];
    expect(texts(await xlsx(await writeWorkbook([cells]).toBuffer()))).toEqual([
      ['17%', '00007', '8964000123456', '0.3', '2026-03-10', 'A & <B>'],
    ]);
  });

  it('keeps error cells, gaps, rich text and the results of formulas', async () => {
    const sheet = await xlsx(
      await workbookWithRows(
        '<row r="1048576"><c r="B1048576" t="e"><f>1/0</f><v>#DIV/0!</v></c><c><f>1+1</f><v>2</v></c>' +
          '<c t="inlineStr"><is><r><t>Te</t></r><r><t>a</t></r><rPh><t>x</t></rPh></is></c></row>',
      ),
    );
    expect(sheet.rows).toEqual([
      {
        number: 1048576,
        cells: ['', { type: 'error', text: '#DIV/0!' }, { type: 'number', text: '2' }, 'Tea'],
      },
    ]);
  });

  it('repeats text that is merged down a column, and flags a formula without a result', async () => {
    const merged = [
      [{ value: 'North', rowSpan: 2 }, 'Ali'],
      [null, 'Zia'],
      [null, 'Noor'],
    ];
    expect(texts(await xlsx(await writeWorkbook(merged).toBuffer()))).toEqual([
      ['North', 'Ali'],
      ['North', 'Zia'],
      ['', 'Noor'],
    ]);
    const formulas = await workbookWithRows(
      '<row><c><f>A2</f><v/></c><c t="str"><f>""</f><v/></c></row>',
    );
    expect((await xlsx(formulas)).rows[0]?.cells).toEqual([{ type: 'error', text: '#N/A' }]);
  });

  it('refuses a cell far to the right without filling the gap', async () => {
    await expect(
      xlsx(await workbookWithRows('<row><c r="XFD1"><v>1</v></c></row>')),
    ).rejects.toThrow('too_many_columns');
  });

  it.each([
    ['more than the limit', IMPORT_LIMITS.inflatedBytes + 1, 'inflates_too_large'],
    ['less than it holds', 100, 'unreadable_workbook'],
  ])('refuses a part that declares %s', async (_, declaredBytes, code) => {
    const bytes = Buffer.from(await workbookWithRows('<row/>'.repeat(100_000)));
    const directoryEntry = bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
    bytes.writeUInt32LE(declaredBytes, directoryEntry + 24);
    await expect(xlsx(bytes)).rejects.toThrow(code);
  });

  it('refuses a truncated file', async () => {
    await expect(xlsx((await written(table, 'xlsx')).subarray(0, 900))).rejects.toThrow(
      'unreadable_workbook',
    );
  });
});

describe('writing', () => {
  it('marks CSV as UTF-8 and keeps text from becoming a formula', async () => {
    expect((await written(table, 'csv')).toString()).toBe(
      "\uFEFFsku,name,price,day,active\r\n007,چائے,-75.50,2026-03-10,yes\r\n8,'=1+1,,,no\r\n",
    );
  });

  it('writes typed JSON', async () => {
    expect(JSON.parse((await written(table, 'json')).toString())).toEqual([
      { id: 'a', sku: '007', name: 'چائے', price: -75.5, day: '2026-03-10', active: true },
      { id: 'b', sku: '8', name: '=1+1', price: null, day: null, active: false },
    ]);
  });

  it('writes a workbook that another library reads', async () => {
    const [sheet] = await readWorkbook(await written(table, 'xlsx'));
    expect(sheet?.data.slice(1)).toEqual([
      ['007', 'چائے', -75.5, new Date('2026-03-10'), 'yes'],
      ['8', '=1+1', null, null, 'no'],
    ]);
  });

  it.each([
    [4, [2, 2]],
    [5, [2, 2, 1]],
  ])('continues %i rows on further sheets when one is full', async (count, sizes) => {
    const batches = [Array.from({ length: count }, (_, index) => [String(index)])];
    const columns = [{ heading: 'n', type: 'number' } as const];
    const sheets = await readWorkbook(
      await buffer(writeXlsx({ name: 'ledger', columns, batches }, 3)),
    );
    expect(sheets.map((sheet) => sheet.data.length - 1)).toEqual(sizes);
  });

  it.each(['csv', 'xlsx'] as const)('reads any text back from %s', async (format) => {
    const piece = fc.constantFrom(...'=+-@\'",; \t\n<&a۱چ\u0001'.split(''), '_x0041_', '😀');
    const names = fc.array(fc.string({ unit: piece, minLength: 1 }), {
      minLength: 30,
      maxLength: 60,
    });
    await fc.assert(
      fc.asyncProperty(names, async (values) => {
        const rows = values.map((name) => ['1', name]);
        const bytes = await written(
          { name: 'x', columns: table.columns.slice(1, 3), batches: [rows] },
          format,
        );
        expect(texts(format === 'csv' ? csv(bytes) : await xlsx(bytes)).slice(1)).toEqual(rows);
        if (format === 'csv') expect(bytes.toString()).not.toMatch(/\r\n1,"?\s*[=+\-@]/);
      }),
      { seed: 4, numRuns: 30 },
    );
  });
});
