import { RECORD_DEFAULTS } from '@fob/domain';
import { writeCompany } from '@fob/office';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { describeEachServer } from '../testing/harness';

const ids = (items: { id: string }[]) => items.map(({ id }) => id).sort();

afterEach(() => void vi.useRealTimers());

describeEachServer('REST lists', (server) => {
  it('uses the specification’s names and decimal amounts', async () => {
    const api = await server.as((await server.company()).booker);
    expect(await api.list('/products')).toContainEqual(
      expect.objectContaining({
        id: 'tea',
        sku: 'T1',
        barcode: null,
        basePrice: 100,
        taxRateId: 'gst',
        taxPercent: 17,
        active: true,
      }),
    );
    expect(await api.list('/group-prices')).toEqual([
      { priceGroupId: 'retail', productId: 'soap', price: 90 },
    ]);
    expect(await api.ok('GET', '/routes')).toEqual({
      items: [
        {
          id: 'north',
          name: 'North',
          customerIds: ['madina', 'karim'],
          assignedUserIds: ['booker', 'driver'],
          beatDays: [],
        },
      ],
      cursor: expect.any(String),
      more: false,
    });
  });

  it('keeps a field user to his routes, and filters when asked', async () => {
    const company = await server.company();
    const [booker, admin] = [await server.as(company.booker), await server.as(company.admin)];
    expect(ids(await booker.list('/customers?routeId='))).toEqual(['karim', 'madina']);
    expect(await booker.list('/customers?routeId=south')).toEqual([]);
    expect(ids(await admin.list('/customers?limit=1'))).toEqual(['karim', 'madina', 'noor']);
    expect(ids(await admin.list('/customers?routeId=north&limit=1'))).toEqual(['karim', 'madina']);
  });

  it('pages through one large write without a gap or a repeat', async () => {
    const company = await server.company();
    const products = Array.from({ length: 1200 }, (_, i) => ({
      ...RECORD_DEFAULTS.products,
      id: `p${i}`,
      sku: `${i}`,
      name: 'Rice',
    }));
    await writeCompany(company.office, company.companyId, (write) =>
      write.put('products', products),
    );
    const api = await server.as(company.booker);
    expect(await api.ok('GET', '/products')).toMatchObject({ more: true, items: { length: 500 } });
    expect(ids(await api.list('/products'))).toEqual(ids(await company.rows('products')));
  });

  it('gives what changed since a cursor, or since a time', async () => {
    const company = await server.company();
    const api = await server.as(company.booker);
    const { cursor } = await api.ok('GET', '/products');
    expect(await api.list(`/products?updatedSince=${cursor}`)).toEqual([]);
    vi.setSystemTime('2098-03-10T00:30:00+05:00');
    await company.save('products', 'salt', { active: false });
    for (const since of [
      cursor,
      '2098-03-10',
      '2098-03-10T00:29:00+05:00',
      '2098-03-09T19:30:00.000Z',
    ]) {
      expect(await api.list(`/products?updatedSince=${since}`)).toMatchObject([
        { id: 'salt', active: false },
      ]);
    }
    expect(await api.list('/products?updatedSince=2098-03-11')).toEqual([]);
    expect((await api.call('GET', '/products?updatedSince=yesterday')).body).toMatchObject({
      status: 400,
      field: 'updatedSince',
    });
  });

  it('refuses a cursor from books that it does not have, as after a restore', async () => {
    const [one, other] = [
      await server.as((await server.company()).admin),
      await server.as((await server.company()).admin),
    ];
    const { cursor } = await one.ok('GET', '/orders');
    expect((await other.call('GET', `/orders?cursor=${cursor}`)).body).toMatchObject({
      status: 410,
      code: 'cursor_lost',
    });
  });

  it('never fails on a made-up cursor', async () => {
    const api = await server.as((await server.company()).admin);
    const position = fc.tuple(
      fc.oneof(fc.nat(3), fc.double(), fc.maxSafeInteger()),
      fc.string(),
      fc.option(fc.string({ unit: 'binary' })),
    );
    const cursors = fc
      .oneof(position, fc.jsonValue())
      .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));
    const answers = fc.asyncProperty(cursors, async (cursor) => {
      expect([200, 400, 410]).toContain((await api.call('GET', `/orders?cursor=${cursor}`)).status);
    });
    await fc.assert(answers, { seed: 1, numRuns: 150 });
  });
});
