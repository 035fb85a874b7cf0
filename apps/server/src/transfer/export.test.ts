import { buffer } from 'node:stream/consumers';
import { EXPORT_NAMES, type ExportName, type Office, openExport } from '@fob/office';
import { createFixture, describeEachDatabase, type Fixture } from '@fob/office/testing';
import { type ExportFormat, type ImportKind, type ListFilter } from '@fob/protocol';
import { expect, it } from 'vitest';
import { writeTable } from './formats/write-table';
import { importFile } from './import-file';

const KINDS: ImportKind[] = ['products', 'packs', 'prices', 'customers', 'schemes', 'stock'];

async function exported(fx: Fixture, name: ExportName, format: ExportFormat, filter?: ListFilter) {
  return buffer(writeTable(await openExport(fx.office, fx.companyId, name, filter), format));
}

async function rowsOf(
  fx: Fixture,
  name: ExportName,
  filter?: ListFilter,
): Promise<Record<string, string | number>[]> {
  return JSON.parse((await exported(fx, name, 'json', filter)).toString());
}

async function fullCompany(office: Office): Promise<Fixture> {
  const fx = await createFixture(office, { trackStock: true });
  await fx.save('categories', 'drinks', { name: '@Drinks' });
  await fx.save('brands', 'ravi', { name: 'Ravi' });
  await fx.save('units', 'piece', { name: 'Piece', symbol: 'pc' });
  await fx.save('products', 'cola', {
    sku: '007',
    name: '=HYPERLINK("x"), عصير; 250',
    barcode: '036602301467',
    categoryId: 'drinks',
    unitId: 'piece',
    priceMinor: 125_050,
    retailMinor: 130_000,
    active: false,
    packs: [
      {
        name: 'Carton',
        factor: 24,
        priceMinor: 115_000,
        barcode: '',
        groupPrices: { retail: 110_000 },
      },
    ],
  });
  await fx.save('customers', 'madina', {
    code: '001',
    phone: '+92 300 1234567',
    creditLimitMinor: 900_000,
    creditDays: 0,
    taxRegistered: true,
    taxNumber: '0712345-6',
  });
  await fx.act('opening.post', { customerId: 'madina', amountMinor: -7550, day: '2026-03-01' });
  const slabs = [
    { fromMinor: 500_000, percent: 1.5 },
    { fromMinor: 900_000, percent: 3 },
  ];
  await fx.save('schemes', 'big', {
    name: 'Big order',
    offer: { kind: 'orderValue', slabs },
    priceGroupIds: ['retail'],
    fromDay: '2026-01-01',
  });
  await fx.save('schemes', 'dozen', {
    name: 'Dozen',
    offer: {
      kind: 'free',
      productId: 'salt',
      buyMilli: 12_000,
      freeProductId: 'soap',
      freeMilli: 1000,
    },
  });
  await fx.act('stock.record', {
    kind: 'receipt',
    lines: [{ productId: 'tea', qtyMilli: 10_500 }],
  });
  return fx;
}

/** A sale of 234.00, half of it returned; cash 100, a cleared cheque of 50, an expense of 20, 5 short. */
async function trade(fx: Fixture): Promise<void> {
  const order = await fx.order('karim', { tea: 2 });
  const cheque = fx.command('payment.receive', {
    customerId: 'karim',
    amountMinor: 5000,
    method: 'cheque',
    cheque: { number: '1', bank: 'HBL', dueDay: '2026-03-10' },
  });
  await fx.send(
    fx.booker,
    order,
    cheque,
    fx.command('invoice.return', {
      invoiceId: order.id,
      customerId: 'karim',
      lines: [{ line: 0, unitsMilli: 1000, damaged: false }],
      reason: 'Stale',
    }),
    fx.command('payment.receive', { customerId: 'karim', amountMinor: 10_000, method: 'cash' }),
    fx.command('adjustment.post', { customerId: 'karim', amountMinor: -100, note: 'Rounding' }),
    fx.command('expense.add', { category: 'Fuel', amountMinor: 2000 }),
    fx.command('cashDay.close', {
      day: '2026-03-10',
      openingMinor: 0,
      countedMinor: 7500,
      handedInMinor: 0,
    }),
  );
  await fx.act('cheque.settle', { chequeId: cheque.id, state: 'cleared' });
}

describeEachDatabase('exporting', (open) => {
  it.each(['csv', 'xlsx'] as const)(
    'gives %s files that import back unchanged, and that rebuild the company',
    async (format) => {
      const office = await open();
      const [fx, other] = [await fullCompany(office), await createFixture(office)];
      for (const kind of KINDS) {
        const file = await exported(fx, kind, format);
        const { rows, problems } = await importFile(office, fx.admin, file, { kind, fileName: '' });
        expect({ kind, problems, ...rows }).toMatchObject({
          kind,
          problems: [],
          added: 0,
          changed: 0,
        });
        expect(rows.unchanged).toBeGreaterThan(0);
        await importFile(office, other.admin, file, { kind, fileName: '' });
        expect(String(await exported(other, kind, 'csv'))).toBe(
          String(await exported(fx, kind, 'csv')),
        );
      }
    },
  );

  it('imports back shops that share a phone or a name, and text with a line break', async () => {
    const fx = await createFixture(await open());
    await fx.save('customers', 'madina', { phone: '03001234567', area: 'Main Bazaar\nGate 2' });
    await fx.save('customers', 'karim', { phone: '03001234567' });
    await fx.save('customers', 'twin', { name: 'Noor Mart', routeId: 'south', area: 'Ichhra' });
    const { rows } = await importFile(fx.office, fx.admin, await exported(fx, 'customers', 'csv'), {
      kind: 'customers',
      fileName: '',
    });
    expect(rows).toEqual({ added: 0, changed: 0, unchanged: 4, invalid: 0 });
  });

  it('exports every list, with its filter', async () => {
    const fx = await fullCompany(await open());
    await trade(fx);
    for (const name of EXPORT_NAMES.filter((list) => list !== 'phones')) {
      expect([name, (await rowsOf(fx, name)).length > 0]).toEqual([name, true]);
    }
    expect(await rowsOf(fx, 'orders')).toMatchObject([
      { customer: 'کریم سٹور', time: '2026-03-10 12:00', tax: 34, total: 234 },
    ]);
    expect((await rowsOf(fx, 'invoiceLines')).map(({ quantity }) => quantity).sort()).toEqual([
      -1, 2,
    ]);
    expect(await rowsOf(fx, 'ledger', { to: '2026-03-09' })).toMatchObject([
      { 'customer code': '001', type: 'opening', amount: -75.5 },
    ]);
  });

  it('balances each entry of the journal, and its receivables are the shops’ balances', async () => {
    const fx = await fullCompany(await open());
    await trade(fx);
    const lines = await rowsOf(fx, 'journal');
    const netBy = (key: string) => {
      const sums: Record<string, number> = {};
      for (const line of lines)
        sums[line[key]!] =
          (sums[line[key]!] ?? 0) + Math.round(100 * (Number(line.debit) - Number(line.credit)));
      return sums;
    };
    expect(new Set(Object.values(netBy('entry')))).toEqual(new Set([0]));
    expect(netBy('account')).toEqual({
      'Accounts receivable': (await fx.balance('karim')) + (await fx.balance('madina')),
      'Opening balances': 7550,
      Sales: -20_000,
      'Sales returns': 10_000,
      'Tax payable': -1700,
      Cash: 7500,
      Bank: 5000,
      'Cheques in hand': 0,
      Adjustments: 100,
      Expenses: 2000,
      'Cash over and short': 500,
    });
    expect(await rowsOf(fx, 'journal', { to: '2026-03-09' })).toHaveLength(2);
    await expect(rowsOf(fx, 'journal', { from: 'March' })).rejects.toThrow('from and to');
  });
});
