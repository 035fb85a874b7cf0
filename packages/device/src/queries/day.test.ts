import { mergeTotals, RECORD_DEFAULTS } from '@fob/domain';
import { expect, it } from 'vitest';
import { queries } from '.';
import { DAY_MS } from '../clock';
import type { Submission } from '../outbox/submit';
import { ScriptedOffice } from '../testing/scripted-office';
import type { Query } from './query';

const TODAY = { from: '2026-03-10', to: '2026-03-10' };

async function workingDay(office = new ScriptedOffice()) {
  const shop = { ...RECORD_DEFAULTS.customers, routeId: 'north' };
  office.send('routes', { id: 'west', name: 'West', userIds: ['asif'], beatDays: [2] });
  office.send(
    'customers',
    { ...shop, id: 'madina', name: 'Madina', area: 'Anarkali', phone: '0300 0000001', position: 1 },
    { ...shop, id: 'shut', name: 'Shut', position: 2, active: false },
    { ...shop, id: 'noor', name: 'Noor', position: 3 },
  );
  office.send('broughtForward', { id: 'noor', balanceMinor: 50_000, openItems: [] });
  office.send('products', { ...RECORD_DEFAULTS.products, id: 'rice', name: 'Rice' });
  const device = await office.phone();
  let count = 0;
  async function act(form: Omit<Submission, 'id'>): Promise<string> {
    const id = `command-${++count}`;
    office.clock.skip(1000);
    expect(await device.submit({ ...form, id } as never)).toMatchObject({ ok: true });
    return id;
  }
  function sell(customerId: string, units: number) {
    const items = [
      { productId: 'rice', qtyMilli: units * 1000, priceMinor: 10_000, taxPercent: 0 },
    ];
    return act({
      kind: 'order.book',
      payload: { customerId, items, terms: {}, totalMinor: units * 10_000 },
    });
  }
  function results<R>(query: Query<R>): R[] {
    const seen: R[] = [];
    device.watch(query, (result) => seen.push(result), console.error);
    return seen;
  }
  return { office, device, act, sell, results };
}

it('lists today’s routes first, with their shops, visits and balances', async () => {
  const { device, act, sell } = await workingDay();
  await sell('karim', 1);
  await act({ kind: 'visit.record', payload: { customerId: 'madina', status: 'visited' } });
  await act({
    kind: 'visit.record',
    payload: { customerId: 'madina', status: 'skipped', reason: 'Closed' },
  });
  expect(await device.read(queries.routes())).toMatchObject([
    { route: { id: 'west' }, dueToday: true, shopCount: 0 },
    {
      route: { id: 'north' },
      shopCount: 3,
      visitedCount: 1,
      skippedCount: 1,
      balanceMinor: 60_000,
    },
  ]);
  expect((await device.read(queries.routeShops('north', 'anar mad')))?.shops).toMatchObject([
    { customer: { id: 'madina' }, stop: 2, visitStatus: 'skipped', skipReason: 'Closed' },
  ]);
  expect([...(await device.read(queries.knownPhones()))]).toEqual([
    ['+923000000001', { id: 'madina', name: 'Madina' }],
  ]);
});

it('goes on to the next shop without a visit, and round to one that was passed', async () => {
  const { device, sell } = await workingDay();
  const next = async (id: string) => {
    await sell(id, 1);
    return (await device.read(queries.nextShop(id)))?.id;
  };
  expect([await next('madina'), await next('noor'), await next('karim')]).toEqual([
    'noor',
    'karim',
    undefined,
  ]);
});

it('runs a live query again for what it read, and when the day turns', async () => {
  const { office, act, sell, results } = await workingDay();
  const routes = results(queries.routes());
  const catalog = results(queries.lookups());
  await sell('karim', 1);
  await act({ kind: 'expense.add', payload: { category: 'Fuel', amountMinor: 100 } });
  await office.clock.advance(60_000);
  office.clock.skip(DAY_MS);
  await office.clock.advance(0);
  expect(
    routes.map((list) => list.find(({ route }) => route.id === 'north')?.visitedCount),
  ).toEqual([0, 1, 0]);
  expect(catalog).toHaveLength(1);
});

it('reports the day’s trade, and keeps bank money out of the register', async () => {
  const { office, device, act, sell } = await workingDay();
  await act({ kind: 'cashDay.open', payload: { day: TODAY.from, openingMinor: 20_000 } });
  await sell('karim', 3);
  await sell('noor', 7);
  await act({
    kind: 'payment.receive',
    payload: { customerId: 'noor', amountMinor: 40_000, method: 'cash' },
  });
  await act({
    kind: 'payment.receive',
    payload: { customerId: 'noor', amountMinor: 900, method: 'bank' },
  });
  await act({ kind: 'expense.add', payload: { category: 'Fuel', amountMinor: 5000 } });

  expect(await device.read(queries.report(TODAY))).toMatchObject({
    scope: 'own',
    totals: { salesMinor: 100_000, collections: { cash: 40_000, bank: 900 }, expensesMinor: 5000 },
    topCustomers: [{ name: 'Noor', salesMinor: 70_000 }, { name: 'Karim' }],
    topProducts: [{ name: 'Rice', qtyMilli: 10_000 }],
    routes: [{ shopCount: 3, visitedCount: 2, bookedMinor: 100_000 }, { shopCount: 0 }],
  });
  expect(await device.read(queries.register())).toMatchObject({
    expectedMinor: 55_000,
    entries: [{ customerName: 'Noor', mark: 'pending' }],
    expenses: [{ category: 'Fuel' }],
  });
  expect(await device.read(queries.expenseCategories())).toEqual(['Fuel']);
  office.clock.skip(DAY_MS);
  expect((await device.read(queries.register())).unclosedDays).toEqual([TODAY.from]);
});

it('reports the whole company to an admin, from its day totals', async () => {
  const office = new ScriptedOffice();
  office.send('users', { ...RECORD_DEFAULTS.users, id: 'asif', role: 'admin' });
  const totals = { ...mergeTotals([]), salesMinor: 700 };
  office.send(
    'dayTotals',
    ...['2026-03-08', '2026-03-09', '2026-03-10'].map((id) => ({ id, totals })),
  );
  const { device } = await workingDay(office);
  expect(await device.read(queries.report({ ...TODAY, from: '2026-03-09' }))).toMatchObject({
    scope: 'company',
    totals: { salesMinor: 1400 },
  });
});

it('describes each queued command by its shop, number and amount', async () => {
  const { device, act, sell } = await workingDay();
  const invoiceId = await sell('karim', 3);
  const lines = [{ line: 0, unitsMilli: 1000, damaged: false }];
  await act({
    kind: 'invoice.return',
    payload: { invoiceId, customerId: 'karim', lines, reason: '' },
  });
  expect(await device.read(queries.invoice(invoiceId))).toMatchObject({
    returnableMilli: [2000],
    userName: 'Asif',
  });
  const entryId = await act({
    kind: 'payment.receive',
    payload: { customerId: 'noor', amountMinor: 900, method: 'cheque' },
  });
  await act({ kind: 'payment.void', payload: { entryId, reason: 'Torn' } });

  const queue = await device.read(queries.queue());
  expect(
    queue.map(({ customerName, number, amountMinor }) => [customerName, number, amountMinor]),
  ).toEqual([
    ['Karim', 'A7-000001', 30_000],
    ['Karim', 'A7-C000001', 10_000],
    ['Noor', 'A7-R000001', 900],
    ['Noor', 'A7-R000001', 900],
  ]);
  expect(await device.read(queries.entry(entryId))).toMatchObject({
    cheque: { state: 'void' },
    reversal: { note: 'Torn' },
    balance: { previousMinor: 50_000, newMinor: 49_100 },
  });
});
