import { type Company, sumOf } from '@fob/domain';
import type { ReportName, Reports } from '@fob/protocol';
import { expect, it } from 'vitest';
import { maintain } from '../history/maintain';
import { createFixture, describeEachDatabase, type Fixture, TEST_NOW } from '../testing';
import { readReport } from '.';

const DAY_MS = 86_400_000;
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const report = <R extends ReportName>(fx: Fixture, name: R, query: Reports[R]['query']) =>
  readReport(fx.office, fx.admin, name, query);

const payment = (fx: Fixture, customerId: string, amountMinor: number, method: 'cash' | 'cheque') =>
  fx.command('payment.receive', { customerId, amountMinor, method });

describeEachDatabase('reports', (open) => {
  async function start(settings?: Partial<Company>) {
    let now = TEST_NOW;
    const fx = await createFixture(await open({ now: () => now }), settings);
    return { fx, passDays: (days: number) => void (now += days * DAY_MS) };
  }

  it('shows the day’s trade, the fortnight behind it, each route and what waits', async () => {
    const { fx, passDays } = await start();
    await fx.send(fx.booker, await fx.order('karim', { salt: 1 }));
    passDays(1);
    await fx.send(
      fx.booker,
      await fx.order('madina', { tea: 2, salt: 1 }),
      payment(fx, 'madina', 4000, 'cash'),
      payment(fx, 'madina', 1000, 'cheque'),
      fx.command('expense.add', { category: 'Fuel', amountMinor: 500 }),
      await fx.order('nowhere', { tea: 1 }),
    );
    const dashboard = await report(fx, 'dashboard', {});
    expect(dashboard).toMatchObject({
      figures: { day: '2026-03-11', salesMinor: 28_400, collectedMinor: 5000, expensesMinor: 500 },
      topCustomers: [{ name: 'Madina Store', amountMinor: 28_400 }],
      topProducts: [{ name: 'Tea', amountMinor: 23_400 }, { name: 'Salt' }],
      routes: [
        { name: 'North', shopCount: 2, visitedCount: 1, bookedMinor: 28_400 },
        { name: 'South', shopCount: 1, visitedCount: 0, bookedMinor: 0 },
      ],
      waiting: { reviews: 1, openOrders: 0, chequesDue: 1, cashDays: 0 },
    });
    expect(dashboard.trend).toHaveLength(14);
    expect(dashboard.trend.slice(-3).map((day) => day.salesMinor)).toEqual([0, 5000, 28_400]);
  });

  it('M4: counts collections by user and method, less a cheque that bounced', async () => {
    const { fx } = await start();
    const bad = payment(fx, 'madina', 500_000, 'cheque');
    await fx.send(
      fx.booker,
      bad,
      payment(fx, 'karim', 200, 'cash'),
      payment(fx, 'karim', 9, 'cheque'),
    );
    await fx.send(fx.otherBooker, payment(fx, 'noor', 300, 'cash'));
    await fx.act('cheque.settle', { chequeId: bad.id, state: 'bounced' });
    await fx.act('adjustment.post', { customerId: 'noor', amountMinor: -70 });
    expect(await report(fx, 'collections', MARCH)).toEqual({
      users: [
        { id: 'booker', name: 'booker', collections: { cash: 200, bank: 0, cheque: 9 } },
        { id: 'otherBooker', name: 'otherBooker', collections: { cash: 300, bank: 0, cheque: 0 } },
      ],
      totals: { cash: 500, bank: 0, cheque: 9 },
    });
  });

  it('ages debts across the brought-forward date, and adds up to each balance', async () => {
    const { fx, passDays } = await start();
    await fx.save('customers', 'madina', { creditDays: 30 });
    await fx.send(fx.booker, await fx.order('madina', { salt: 2 }));
    passDays(150);
    await fx.send(fx.booker, await fx.order('madina', { salt: 4 }));
    passDays(40);
    await maintain(fx.office, fx.companyId);
    await fx.send(
      fx.booker,
      await fx.order('madina', { salt: 1 }),
      payment(fx, 'madina', 3000, 'cash'),
    );
    await fx.send(fx.otherBooker, payment(fx, 'noor', 700, 'cash'));

    const { shops, totals } = await report(fx, 'ageing', {});
    expect(shops).toMatchObject([
      { id: 'madina', routeName: 'North', buckets: [5000, 20_000, 0, 7000], overdueMinor: 27_000 },
      { id: 'noor', advanceMinor: -700 },
    ]);
    for (const shop of shops) {
      expect(sumOf(shop.buckets, Number) + shop.advanceMinor).toBe(await fx.balance(shop.id));
    }
    expect(totals).toMatchObject({ balanceMinor: 31_300, advanceMinor: -700 });
    expect((await report(fx, 'ageing', { routeId: 'south' })).shops).toHaveLength(1);
    const account = await report(fx, 'account', { customerId: 'madina' });
    expect(account.openItems.map((item) => item.openMinor)).toEqual([7000, 20_000, 5000]);
  });

  it('M8: sums tax by rate, with further tax apart and credit notes taken off', async () => {
    const { fx, passDays } = await start({ furtherTaxPercent: 4 });
    await fx.save('taxRates', 'gst', { percent: 18 });
    const order = await fx.order('karim', { tea: 10 });
    await fx.send(fx.booker, order, await fx.order('karim', { salt: 2 }));
    const lines = [{ line: 0, unitsMilli: 1000, damaged: false }];
    await fx.act('invoice.return', { invoiceId: order.id, customerId: 'karim', lines, reason: '' });
    passDays(30);
    await fx.send(fx.booker, await fx.order('karim', { tea: 1 }));

    const { rates, due } = await report(fx, 'tax', MARCH);
    expect(rates.map((rate) => rate.percent)).toEqual([0, 18]);
    expect(rates[1]).toEqual({
      percent: 18,
      invoiced: { netMinor: 100_000, taxMinor: 18_000, furtherTaxMinor: 4000 },
      credited: { netMinor: 10_000, taxMinor: 1800, furtherTaxMinor: 400 },
      due: { netMinor: 90_000, taxMinor: 16_200, furtherTaxMinor: 3600 },
    });
    expect(due).toMatchObject({ netMinor: 100_000, taxMinor: 16_200 });
  });

  it.each([
    { from: '2026-03-02', to: '2026-03-01' },
    { from: '2024-01-01', to: '2025-01-01' },
  ])('refuses the range %j', async (range) => {
    await expect(report((await start()).fx, 'tax', range)).rejects.toMatchObject({ field: 'to' });
  });

  it('loads each route’s open orders in cartons and pieces, free goods included', async () => {
    const { fx } = await start({ deliverLater: true });
    const carton = {
      name: 'Carton',
      factor: 24,
      priceMinor: 115_000,
      barcode: '',
      groupPrices: {},
    };
    await fx.save('products', 'salt', { packs: [carton] });
    const offer = { productId: 'salt', buyMilli: 12_000, freeProductId: 'salt', freeMilli: 1000 };
    await fx.save('schemes', 'dozen', { name: '12 + 1', offer: { kind: 'free', ...offer } });
    const cancelled = await fx.order('karim', { tea: 5 });
    await fx.send(
      fx.booker,
      await fx.order('karim', { salt: 23 }),
      await fx.order('madina', [{ productId: 'salt', pack: 'Carton', qtyMilli: 1000 }]),
      cancelled,
      fx.command('order.cancel', { orderId: cancelled.id, reason: 'Twice' }),
    );
    await fx.send(fx.otherBooker, await fx.order('noor', { tea: 1 }));

    const [north, south] = (await report(fx, 'loadSheet', {})).routes;
    expect(north).toMatchObject({
      routeName: 'North',
      products: [
        {
          name: 'Salt',
          unitsMilli: 50_000,
          packs: [{ name: 'Carton', count: 2 }],
          looseMilli: 2000,
        },
      ],
      orders: [{ customerName: 'Madina Store' }, { customerName: 'کریم سٹور' }],
      totalMinor: 230_000,
    });
    expect(await report(fx, 'loadSheet', { routeId: 'south' })).toEqual({ routes: [south] });
  });

  it('values what is in stock, and counts what has run out', async () => {
    const { fx } = await start({ trackStock: true });
    await fx.act('stock.record', {
      kind: 'receipt',
      lines: [{ productId: 'tea', qtyMilli: 10_500 }],
    });
    await fx.send(fx.booker, await fx.order('karim', { tea: 2, salt: 1 }));
    expect(await report(fx, 'stock', {})).toEqual({
      productCount: 3,
      outOfStockCount: 2,
      valueMinor: 85_000,
    });
  });
});
