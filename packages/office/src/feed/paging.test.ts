import { addDays, type TableName } from '@fob/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sync, verify } from '..';
import { createFixture, describeEachDatabase, type Fixture, Mirror } from '../testing';
import { formatCursor, parseCursor } from './cursor';

const COMPARED: TableName[] = [
  'products',
  'brands',
  'routes',
  'customers',
  'broughtForward',
  'orders',
  'invoices',
  'ledger',
  'visits',
];

const shop = fc.constantFrom('madina', 'karim', 'noor');
const route = fc.constantFrom('north', 'south');

type Change = (fx: Fixture) => Promise<unknown>;

const change: fc.Arbitrary<Change> = fc.oneof(
  shop.map(
    (id): Change =>
      async (fx) =>
        fx.send(fx.admin, await fx.order(id, { tea: 1 })),
  ),
  shop.map((customerId): Change => (fx) => {
    const day = addDays(fx.company.historyFrom, -1);
    return fx.act('adjustment.post', { customerId, amountMinor: 100, day });
  }),
  fc.tuple(shop, route).map(
    ([id, routeId]): Change =>
      (fx) =>
        fx.save('customers', id, { routeId }),
  ),
  fc.tuple(route, fc.subarray(['booker'])).map(
    ([id, userIds]): Change =>
      (fx) =>
        fx.save('routes', id, { userIds }),
  ),
  fc.nat(999).map(
    (priceMinor): Change =>
      (fx) =>
        fx.save('products', 'salt', { priceMinor }),
  ),
  fc.constant<Change>(async (fx) =>
    (await fx.rows('brands')).length > 0
      ? fx.act('record.remove', { table: 'brands', id: 'b' })
      : fx.save('brands', 'b', { name: 'Brand' }),
  ),
);

describeEachDatabase('paging', (open) => {
  it('ends each download on one moment’s books, whatever is written between its pages', async () => {
    const [office, onePage] = [await open({ pageChars: 1 }), await open()];
    const turns = fc.array(fc.option(change, { freq: 2 }), { minLength: 40, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(turns, async (steps) => {
        const fx = await createFixture(office);
        const phone = new Mirror(office, fx.booker);
        const expectCurrent = async () => {
          const fresh = new Mirror(onePage, fx.booker);
          await fresh.sync();
          for (const table of COMPARED) expect(phone.rows(table)).toEqual(fresh.rows(table));
        };
        for (const step of steps) {
          if (step) await step(fx);
          else if (!(await phone.page()).more) await expectCurrent();
        }
        await phone.sync();
        await expectCurrent();
      }),
      { seed: 1, numRuns: 8, endOnFailure: true },
    );
  });

  it('lets a polling phone miss no row while eight writers work in four processes', async () => {
    const office = await open();
    const servers = [office, await open(), await open(), await open()];
    const fx = await createFixture(office, { trackStock: true });
    const phone = new Mirror(office, fx.driver);
    let writing = true;

    const writers = [...servers, ...servers].map(async (server) => {
      const booker = new Mirror(server, fx.booker);
      for (let i = 0; i < 15; i++) await booker.sync(await fx.order('karim', { tea: 1 }));
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    while (writing) {
      await phone.sync();
      await new Promise(setImmediate);
    }
    await written;
    await phone.sync();

    expect(phone.ids('orders')).toHaveLength(120);
    expect(phone.rows('ledger')).toEqual(await fx.rows('ledger'));
    expect(phone.rows('stockLevels')).toEqual([{ id: 'tea', qtyMilli: -120_000 }]);
    expect(await verify(office, fx.companyId)).toEqual([]);
  });

  it('never fails, or shows another route, for a tampered cursor', async () => {
    const office = await open({ pageChars: 1 });
    const fx = await createFixture(office);
    await fx.send(fx.otherBooker, await fx.order('noor', { tea: 1 }));
    const real = parseCursor((await new Mirror(office, fx.booker).page()).cursor)!;
    const steps = ['products', 'verdicts', 'orders', 'shops-orders', 'own-ledger', 'nonsense'];
    const position = fc.record({
      since: fc.nat(9),
      until: fc.nat(9),
      skip: fc.nat(9),
      reload: fc.constantFrom('all' as const, 'shops' as const, null),
      step: fc.constantFrom(...steps),
      after: fc.array(fc.oneof(fc.maxSafeInteger(), fc.string({ unit: 'binary' })), {
        maxLength: 3,
      }),
    });
    const tampered = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc
        .record({ position, scope: fc.constantFrom(real.scope, 'admin') })
        .map((part) => formatCursor({ ...real, ...part })),
    );

    await fc.assert(
      fc.asyncProperty(tampered, async (cursor) => {
        const reply = await sync(office, fx.booker, { cursor, commands: [] });
        expect(JSON.stringify(reply.changes)).not.toContain('noor');
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});
