import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@fob/domain';
import { verify } from '@fob/office';
import { afterEach, expect, it, vi } from 'vitest';
import { describeEachServer } from '../testing/harness';

const tea = { productId: 'tea', qty: 2, unitPrice: 100, taxPercent: 17 };
const order = (fields: object = {}) => ({
  id: randomUUID(),
  customerId: 'madina',
  status: 'booked',
  total: 234,
  lines: [tea],
  ...fields,
});
const entry = (fields: object) => ({ id: randomUUID(), customerId: 'madina', ...fields });

afterEach(() => void vi.useRealTimers());

describeEachServer('REST writes', (server) => {
  async function setUp(...settings: Parameters<typeof server.company>) {
    const company = await server.company(...settings);
    return {
      company,
      api: await server.as(company.booker),
      office: await server.as(company.admin),
    };
  }

  it('books the specification’s example once, however it is resent', async () => {
    const { company, api } = await setUp();
    const sent = order();
    const replies = await Promise.all([1, 2, 3].map(() => api.call('POST', '/orders', sent)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(replies[0]!.body).toMatchObject({
      id: sent.id,
      number: 'HQ-000001',
      status: 'booked',
      subtotal: 200,
      taxTotal: 34,
      total: 234,
      lines: [{ ...tea, lineTotal: 234 }],
      flags: [],
    });

    await company.save('company', company.companyId, { pricesIncludeTax: true });
    await company.save('products', 'tea', { active: false });
    const again = await api.call('POST', '/orders', {
      syncState: 'pending',
      ...sent,
      status: 'synced',
    });
    expect([again.status, again.body]).toEqual([200, replies[0]!.body]);
    const other = await api.call('POST', '/orders', {
      ...sent,
      total: 117,
      lines: [{ ...tea, qty: 1 }],
    });
    expect(other.body).toMatchObject({ status: 409, code: 'id_conflict' });
    expect(await api.list('/ledger-entries?customerId=madina')).toMatchObject([
      { type: 'sale', amount: 234, refOrderId: sent.id },
    ]);
  });

  it('M1: 6 × 1.25 at 17% is 8.78, flagged for a price that the office never set', async () => {
    const { api } = await setUp();
    const lines = [{ ...tea, qty: 6, unitPrice: 1.25 }];
    expect((await api.call('POST', '/orders', order({ lines, total: 8.77 }))).body).toMatchObject({
      status: 422,
      code: 'total_mismatch',
      field: 'total',
    });
    expect(await api.ok('POST', '/orders', order({ lines, total: 8.78 }))).toMatchObject({
      total: 8.78,
      flags: [{ code: 'price_not_in_force', field: 'lines.0.unitPrice' }],
    });
  });

  it('M2: rounds tax as the company does, with a product on several lines', async () => {
    const lines = Array(3).fill({ ...tea, qty: 1, unitPrice: 10.1, taxPercent: 15 });
    for (const [taxRounding, total] of [
      ['line', 34.86],
      ['document', 34.85],
    ] as const) {
      const { api } = await setUp({ taxRounding });
      expect((await api.ok('POST', '/orders', order({ lines, total }))).total).toBe(total);
    }
  });

  it('keeps the sender’s number and time, on the company’s day, and three decimals for dinars', async () => {
    const { api } = await setUp({ currency: 'KWD' });
    const sent = order({
      number: 'A7-000123',
      createdAt: '2026-03-10T20:30:00Z',
      total: 1.255,
      lines: [{ productId: 'salt', qty: 0.5, unitPrice: 2.51, taxPercent: 0 }],
    });
    expect(await api.ok('POST', '/orders', sent)).toMatchObject({
      number: 'A7-000123',
      createdAt: '2026-03-10T20:30:00.000Z',
      day: '2026-03-11',
      total: 1.255,
    });
  });

  it('sells packs, and gives a scheme when the total shows it', async () => {
    const { company, api } = await setUp();
    await company.save('products', 'salt', {
      packs: [{ name: 'Carton', factor: 24, priceMinor: 115_000, barcode: '', groupPrices: {} }],
    });
    await company.save('schemes', 'bulk', {
      name: 'Bulk',
      offer: { kind: 'slab', productId: 'salt', slabs: [{ fromMilli: 24_000, percent: 10 }] },
    });
    const lines = [{ productId: 'salt', pack: 'Carton', qty: 1, unitPrice: 1150, taxPercent: 0 }];
    expect(await api.ok('POST', '/orders', order({ lines, total: 1035 }))).toMatchObject({
      lines: [{ pack: 'Carton', discount: 115 }],
      flags: [],
    });
    expect((await api.ok('POST', '/orders', order({ lines, total: 1150 }))).total).toBe(1150);
  });

  it('refuses bad input, naming the field, and changes nothing', async () => {
    const { company, api } = await setUp();
    await company.save('products', 'soap', { active: false });
    const withLine = (fields: object) => order({ lines: [{ ...tea, ...fields }] });
    const cases: [string, object, string][] = [
      ['/orders', withLine({ qty: 0 }), 'lines.0.qty'],
      ['/orders', withLine({ qty: '2' }), 'lines.0.qty'],
      ['/orders', withLine({ qty: 1.0001 }), 'lines.0.qty'],
      ['/orders', withLine({ unitPrice: null }), 'lines.0.unitPrice'],
      ['/orders', withLine({ unitPrice: 1e21 }), 'lines.0.unitPrice'],
      ['/orders', withLine({ unitPrice: 1e10, qty: 1e6 }), 'lines'],
      ['/orders', withLine({ taxPercent: 101 }), 'lines.0.taxPercent'],
      ['/orders', withLine({ lineTotal: 200 }), 'lines.0.lineTotal'],
      ['/orders', withLine({ pack: 'Crate' }), 'lines.0.pack'],
      ['/orders', withLine({ productId: 'soap' }), 'lines.0.productId'],
      ['/orders', withLine({ productId: 'nothing' }), 'lines.0.productId'],
      ['/orders', order({ lines: [] }), 'lines'],
      ['/orders', order({ lines: Array(501).fill(tea) }), 'lines'],
      ['/orders', order({ customerId: 'nobody' }), 'customerId'],
      ['/orders', order({ id: undefined }), 'id'],
      ['/orders', order({ status: 'draft' }), 'status'],
      ['/orders', order({ note: 'a\0b' }), 'note'],
      ['/orders', order({ createdAt: '2026-02-30' }), 'createdAt'],
      ['/orders', order({ createdAt: '2026-03-10T09:00:00' }), 'createdAt'],
      ['/orders', order({ createdAt: '2500-01-01' }), 'createdAt'],
      ['/ledger-entries', entry({ type: 'sale', amount: 5 }), 'type'],
      ['/ledger-entries', entry({ type: 'payment', amount: 5 }), 'amount'],
      ['/ledger-entries', entry({ type: 'payment', amount: -0.001 }), 'amount'],
      ['/ledger-entries', entry({ type: 'payment', amount: -5, method: 'gold' }), 'method'],
      ['/ledger-entries', entry({ type: 'adjustment', amount: 0 }), 'amount'],
      ['/expenses', { id: 'e1', category: ' ', amount: 5 }, 'category'],
      ['/expenses', { id: 'e2', category: 'Fuel', amount: -5 }, 'amount'],
      ['/cash-days/close', { counted: 5, handedIn: 6 }, 'handedIn'],
    ];
    for (const [path, body, field] of cases) {
      const reply = await api.call('POST', path, body);
      expect({ ...reply.body, sent: body }).toMatchObject({
        status: 422,
        field,
        detail: expect.stringContaining(field),
      });
      expect(reply.headers.get('content-type')).toContain('application/problem+json');
    }
    for (const table of ['orders', 'ledger', 'expenses', 'cashDays'] as const)
      expect(await company.rows(table)).toEqual([]);
  });

  it('runs a day: only cash reaches the register, and closing twice closes once', async () => {
    const { company, api, office } = await setUp();
    await office.ok('POST', '/ledger-entries', entry({ type: 'opening', amount: 1000 }));
    await api.ok(
      'POST',
      '/ledger-entries',
      entry({ type: 'payment', amount: -400, method: 'cash' }),
    );
    await api.ok(
      'POST',
      '/ledger-entries',
      entry({ type: 'payment', amount: -100, method: 'bank' }),
    );
    await api.ok('POST', '/ledger-entries', entry({ type: 'adjustment', amount: -0.5 }));
    expect(
      await api.ok('POST', '/expenses', { id: 'e1', category: 'Fuel', amount: 50 }),
    ).toMatchObject({ userId: 'booker', amount: 50 });

    const close = { opening: 1000, counted: 1340 };
    const [first, second] = [
      await api.call('POST', '/cash-days/close', close),
      await api.call('POST', '/cash-days/close', close),
    ];
    expect([first.status, second.status]).toEqual([201, 200]);
    expect(second.body).toMatchObject({
      opening: 1000,
      collected: 400,
      expenses: 50,
      counted: 1340,
      difference: -10,
      closed: true,
    });
    expect((await api.call('POST', '/cash-days/close', { counted: 1 })).body.code).toBe(
      'day_closed',
    );
    expect(await api.list('/customers')).toContainEqual(
      expect.objectContaining({ id: 'madina', openingBalance: 1000, balance: 499.5 }),
    );
    expect(await verify(company.office, company.companyId)).toEqual([]);
  });

  it('answers a close that is resent after midnight with the day that it closed', async () => {
    const { api } = await setUp();
    const close = { id: 'close-1', counted: 10 };
    const first = await api.ok('POST', '/cash-days/close', close);
    vi.setSystemTime(Date.now() + 86_400_000);
    expect(await api.ok('POST', '/cash-days/close', close)).toEqual(first);
  });

  it('posts an entry on the day that it names', async () => {
    const { api } = await setUp();
    const date = addDays(dayOf(Date.now(), 'Asia/Karachi'), -3);
    expect(
      await api.ok('POST', '/ledger-entries', entry({ type: 'payment', amount: -1, date })),
    ).toMatchObject({ day: date, date: `${date}T07:00:00.000Z`, method: 'cash' });
  });

  it('adds a customer once, then changes only the fields sent and never the balance', async () => {
    const { api } = await setUp();
    const shop = { name: 'کریم', phone: '0399 1', routeId: 'north', openingBalance: 500 };
    const replies = await Promise.all([1, 2].map(() => api.call('PUT', '/customers/new', shop)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
    for (const area of ['Ichhra', 'Mozang', 'Ichhra']) {
      const changed = await api.ok('PUT', '/customers/new', {
        area,
        balance: 0,
        openingBalance: 9,
      });
      expect(changed).toMatchObject({ ...shop, area, balance: 500, visitStatus: 'pending' });
    }
    const skip = { phone: null, visitStatus: 'skipped' };
    expect((await api.call('PUT', '/customers/new', skip)).body).toMatchObject({
      status: 422,
      field: 'skipReason',
    });
    expect(await api.ok('PUT', '/customers/new', { ...skip, skipReason: 'Shut' })).toMatchObject({
      ...skip,
      skipReason: 'Shut',
    });
    expect((await api.call('PUT', '/customers/newer', { routeId: 'north' })).body).toMatchObject({
      status: 422,
      field: 'name',
    });
  });
});
