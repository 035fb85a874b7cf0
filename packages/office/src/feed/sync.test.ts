import { addDays, type Command, RECORD_DEFAULTS, type TableName } from '@fob/domain';
import type { SyncResponse } from '@fob/protocol';
import { beforeAll, expect, it } from 'vitest';
import { type Office, sync, writeCompany } from '..';
import { createFixture, describeEachDatabase, Mirror, TEST_NOW } from '../testing';

function tablesIn(pages: SyncResponse[]): TableName[] {
  return [...new Set(pages.flatMap(({ changes }) => changes.map(({ table }) => table)))].sort();
}

describeEachDatabase('sync', (open) => {
  let office: Office;
  beforeAll(async () => void (office = await open()));

  async function setUp(settings = {}) {
    const fx = await createFixture(office, settings);
    const [phone, other] = [new Mirror(office, fx.booker), new Mirror(office, fx.otherBooker)];
    await phone.sync();
    await other.sync();
    return { fx, phone, other };
  }

  it('gives a field user the catalog, himself, and his own routes and shops only', async () => {
    const { fx, phone } = await setUp();
    await fx.send(fx.otherBooker, await fx.order('noor', { tea: 1 }));
    await fx.send(fx.driver, fx.command('expense.add', { category: 'Fuel', amountMinor: 500 }));
    await phone.sync();
    const fresh = new Mirror(office, fx.booker);
    await fresh.sync();

    for (const held of [phone, fresh]) {
      expect(held.rows('products')).toEqual(await fx.rows('products'));
      expect(held.rows('company')).toEqual([fx.company]);
      expect(held.ids('users')).toEqual(['booker']);
      expect(held.ids('routes')).toEqual(['north']);
      expect(held.ids('customers')).toEqual(['karim', 'madina']);
      expect([...held.ids('orders'), ...held.ids('ledger'), ...held.ids('expenses')]).toEqual([]);
      expect(held.verdicts.size).toBe(0);
    }
  });

  it('does not echo a booking to its sender, but sends it to the route’s other phones', async () => {
    const { fx, phone } = await setUp({ trackStock: true });
    const driver = new Mirror(office, fx.driver);
    await driver.sync();
    await fx.save('products', 'salt', { name: 'Rock salt' });

    const pages = await phone.sync(await fx.order('karim', { tea: 1 }));

    expect(tablesIn(pages)).toEqual(['products', 'stockLevels']);
    expect(tablesIn(await driver.sync())).toEqual(
      expect.arrayContaining(['invoices', 'ledger', 'orders', 'visits']),
    );
  });

  it('echoes a booking that a later command of the batch has changed', async () => {
    const { fx, phone } = await setUp({ deliverLater: true });
    const order = await fx.order('karim', { tea: 1 });

    await phone.sync(order, fx.command('order.cancel', { orderId: order.id, reason: 'Mistake' }));

    expect(phone.rows('orders')).toMatchObject([{ id: order.id, state: 'cancelled' }]);
  });

  it('answers an idle phone while another process is in the middle of a write', async () => {
    const { fx, phone } = await setUp();
    const { cursor } = phone;

    const reply = await writeCompany(await open(), fx.companyId, async (write) => {
      await write.put('brands', [{ id: 'b', name: 'Uncommitted' }]);
      return sync(office, fx.booker, { cursor, commands: [] }, 'phone-1');
    });

    expect(reply).toEqual({ verdicts: [], changes: [], cursor, more: false });
    await phone.sync();
    expect(phone.ids('brands')).toEqual(['b']);
  });

  it('S10: drops a group price and a moved shop, whose unsent work still uploads', async () => {
    const { fx, phone, other } = await setUp();
    const earlier = await fx.order('madina', { soap: 1 });
    const drivers = await fx.order('madina', { salt: 1 });
    await fx.send(fx.booker, earlier);
    await fx.send(fx.driver, drivers);
    await phone.sync();
    const unsent = await fx.order('madina', { soap: 2 });

    await fx.act('price.set', { productId: 'soap', priceGroupId: 'retail', priceMinor: null });
    await fx.save('customers', 'madina', { routeId: 'south' });
    await phone.sync(unsent);
    await other.sync();

    expect(phone.rows('products').find(({ id }) => id === 'soap')?.groupPrices).toEqual({});
    expect(phone.ids('customers')).toEqual(['karim']);
    expect(phone.ids('orders')).toEqual([earlier.id]);
    expect(phone.verdicts.get(unsent.id)).toMatchObject({
      status: 'accepted',
      flags: [{ code: 'shop_moved' }],
    });
    expect(other.ids('customers')).toEqual(['madina', 'noor']);
    expect(other.rows('ledger')).toEqual(await fx.rows('ledger'));
    expect(await fx.balance('madina')).toBe(9000 + 5000 + 18_000);
  });

  it('reloads the shops when routes are reassigned, and keeps the user’s own trade', async () => {
    const { fx, phone } = await setUp();
    const [own, taken] = [await fx.order('karim', { tea: 1 }), await fx.order('noor', { tea: 1 })];
    await fx.send(fx.booker, own);
    await fx.send(fx.otherBooker, taken);
    await fx.save('routes', 'north', { userIds: [] });
    await fx.save('routes', 'south', { userIds: ['booker'] });

    const pages = await phone.sync();

    expect(pages[0]?.reload).toBe('shops');
    expect(tablesIn(pages)).not.toContain('products');
    expect(phone.ids('customers')).toEqual(['noor']);
    expect(phone.ids('orders')).toEqual([own.id, taken.id].sort());
  });

  it('sends a removal, unless the record has been made again', async () => {
    const { fx, phone } = await setUp();
    for (const id of ['gone', 'back']) await fx.save('brands', id, { name: id });
    await phone.sync();
    for (const id of ['gone', 'back']) await fx.act('record.remove', { table: 'brands', id });
    await fx.save('brands', 'back', { name: 'Back again' });

    const [page] = await phone.sync();

    expect(page?.changes).toEqual([
      { table: 'brands', rows: [['back', 'Back again']], removed: ['gone'] },
    ]);
  });

  it('gives an admin names and day totals instead of orders, also when he is newly one', async () => {
    const { fx, phone } = await setUp();
    await fx.send(fx.booker, await fx.order('karim', { tea: 2 }));
    await phone.sync();
    await fx.save('users', 'booker', { role: 'admin' });
    phone.actor = { ...fx.booker, role: 'admin' };
    await phone.sync();
    const old = { ...(await fx.order('noor', { salt: 1 })), day: '2025-01-01' };
    await fx.send(fx.otherBooker, old, await fx.order('noor', { salt: 1 }));
    await phone.sync();

    expect(phone.ids('orders')).toEqual([]);
    expect(phone.ids('customers')).toHaveLength(3);
    expect(phone.rows('dayTotals')).toMatchObject([
      { id: '2026-03-10', totals: { salesMinor: 28_400, orderCount: 2 } },
    ]);
    expect(tablesIn(await phone.sync())).toEqual([]);
  });

  it('holds old history only as a balance, but unfinished business at any age', async () => {
    const { fx } = await setUp();
    const day = addDays(fx.company.historyFrom, -200);
    const old = <C extends Command>(command: C, hour: number): C => ({ ...command, day, at: hour });
    const paid = old(await fx.order('karim', { salt: 1 }), 1);
    const unpaid = old(await fx.order('karim', { soap: 1 }), 2);
    const cheque = old(
      fx.command('payment.receive', { customerId: 'karim', amountMinor: 5000, method: 'cheque' }),
      3,
    );
    await fx.save('company', fx.companyId, { deliverLater: true });
    const open = old(await fx.order('karim', { tea: 1 }), 4);
    await fx.send(fx.booker, paid, unpaid, cheque, open);

    const phone = new Mirror(office, fx.booker);
    await phone.sync();

    expect(phone.rows('broughtForward')).toMatchObject([{ id: 'karim', balanceMinor: 10_000 }]);
    expect([...phone.ids('ledger'), ...phone.ids('visits')]).toEqual([]);
    expect(phone.ids('invoices')).toEqual([unpaid.id]);
    expect(phone.ids('cheques')).toEqual([cheque.id]);
    expect(phone.ids('orders')).toEqual([open.id]);
  });

  it('pages a large download in bounded pieces, with each row once', async () => {
    const { fx } = await setUp();
    const many = <R>(count: number, blank: R) =>
      Array.from({ length: count }, (_, i) => ({ ...blank, id: `n${i}`, name: `Name ${i}` }));
    await writeCompany(office, fx.companyId, async (write) => {
      await write.put('products', many(7000, RECORD_DEFAULTS.products));
      await write.put('customers', many(350, { ...RECORD_DEFAULTS.customers, routeId: 'north' }));
    });

    const phone = new Mirror(await open({ pageChars: 1 }), fx.booker);
    const pages = await phone.sync();

    const sizes = (name: TableName) =>
      pages.flatMap(({ changes }) =>
        changes.flatMap((c) => (c.table === name ? c.rows.length : [])),
      );
    expect(sizes('products')).toEqual([2000, 2000, 2000, 1003]);
    expect(sizes('customers')).toEqual([100, 100, 100, 52]);
    expect(phone.ids('products')).toHaveLength(7003);
    expect(phone.ids('customers')).toHaveLength(352);
  });

  it('S7: issues a new prefix each time, even when chance repeats itself', async () => {
    const { fx } = await setUp();
    const unlucky = await open({ randomBytes: (length) => new Uint8Array(length) });
    const prefixes = new Set<string | undefined>();
    for (let signIn = 0; signIn < 3; signIn++) {
      prefixes.add((await new Mirror(unlucky, fx.booker).page({ needsPrefix: true })).prefix);
    }
    expect([...prefixes]).toEqual(['2222', '22222', '222222']);
  });

  it('notes a phone’s contact every five minutes, and a new backlog at once', async () => {
    const { fx, phone } = await setUp();
    let now = TEST_NOW;
    const server = await open({ now: () => now });
    const notedAfter = async (minutes: number, backlog: number) => {
      now = TEST_NOW + minutes * 60_000;
      await sync(server, fx.booker, { cursor: phone.cursor, commands: [], backlog }, 'phone-1');
      await server.idle();
      const phones = server.db.selectFrom('phones').where('companyId', '=', fx.companyId);
      const note = await phones.selectAll().executeTakeFirstOrThrow();
      return [(note.lastContactAt - TEST_NOW) / 60_000, note.backlog];
    };

    expect(await notedAfter(0, 0)).toEqual([0, 0]);
    expect(await notedAfter(1, 0)).toEqual([0, 0]);
    expect(await notedAfter(2, 7)).toEqual([2, 7]);
    expect(await notedAfter(8, 7)).toEqual([8, 7]);
  });
});
