import { httpSyncApi, type HttpSyncOptions, queries } from '@fob/device';
import { settle, sync } from '@fob/office';
import type { SyncRequest } from '@fob/protocol';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { DAY_MS, Field, LOSES_REPLIES, MINUTE_MS, OFFLINE } from './field';

describe('syncing a phone with the office', () => {
  it('S1: a resend after a lost reply leaves one order and one sale, at every moment', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const shown = new Set<number | undefined>();
    await phone.book('karim', { tea: 2 });
    phone.device.watch(
      queries.account('karim'),
      (shop) => shown.add(shop?.balanceMinor),
      console.error,
    );
    expect(phone.device.sync.status()).toMatchObject({ pending: 1, badge: 'pending' });

    await phone.attempt(LOSES_REPLIES);
    expect(await field.fx.balance('karim')).toBe(23_400);
    await phone.attempt(LOSES_REPLIES);
    await phone.sync();

    expect(await field.fx.rows('orders')).toHaveLength(1);
    expect(await field.fx.rows('ledger')).toMatchObject([{ type: 'sale', amountMinor: 23_400 }]);
    expect(await phone.device.read(queries.shopOrders('karim'))).toMatchObject([
      { mark: 'synced' },
    ]);
    expect([...shown]).toEqual([23_400]);
    expect(phone.device.sync.status()).toMatchObject({ pending: 0, badge: 'synced' });
  });

  it('S2: an order survives a killed app, and no invoice shows before it is stored', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    phone.beforeStatement = (sql) => {
      if (sql === 'commit') throw new Error('Killed');
    };
    await expect(phone.book('karim', { tea: 2 }, 'order-1')).rejects.toThrow('Killed');
    expect(await phone.device.read(queries.invoice('order-1'))).toBeNull();

    phone.beforeStatement = undefined;
    const { payload } = await phone.book('karim', { tea: 2 }, 'order-1');
    await phone.kill();
    expect(payload.number).toMatch(/-000001$/);
    expect(await phone.device.read(queries.invoice('order-1'))).toMatchObject({
      invoice: { totalMinor: 23_400 },
      balance: { previousMinor: 0, newMinor: 23_400 },
      mark: 'pending',
    });
    await phone.sync();
    expect(await field.fx.rows('orders')).toMatchObject([
      { id: 'order-1', number: payload.number },
    ]);
  });

  it('S3: receipts synced the next morning stay in the day that was closed', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const day = '2026-03-10';
    await phone.act('cashDay.open', { day, openingMinor: 100_000 });
    await phone.pay('karim', 30_000);
    await phone.pay('madina', 20_000);
    await phone.act('cashDay.close', {
      day,
      openingMinor: 100_000,
      countedMinor: 150_000,
      handedInMinor: 120_000,
    });

    field.clock.skip(DAY_MS);
    await phone.sync();
    const closed = { collectedMinor: 50_000, differenceMinor: 0 };
    expect(await field.fx.rows('cashDays')).toMatchObject([closed]);
    expect(await phone.device.read(queries.register(day))).toMatchObject({
      cashDay: closed,
      amendment: null,
    });
    expect(await phone.device.read(queries.register())).toMatchObject({
      day: '2026-03-11',
      collectedMinor: 0,
      suggestedOpeningMinor: 30_000,
      unclosedDays: [],
    });
  });

  it('S4: work for a shop that the office cannot accept waits in view, then applies once', async () => {
    const field = await Field.open();
    const { fx } = field;
    await fx.save('priceGroups', 'fair', { name: 'Fair' });
    const phone = await field.phone();
    await fx.act('record.remove', { table: 'priceGroups', id: 'fair' });

    const details = {
      name: 'Bismillah Store',
      phone: '',
      area: '',
      routeId: 'north',
      priceGroupId: 'fair',
    };
    const added = await phone.act('customer.add', {
      customerId: 'new',
      ...details,
      openingMinor: 0,
    });
    await phone.book('new', { tea: 2 });
    await phone.pay('new', 20_000);
    await phone.book('karim', { salt: 1 });
    await phone.sync();

    expect(await fx.rows('orders')).toMatchObject([{ customerId: 'karim' }]);
    expect(await phone.device.read(queries.queue())).toMatchObject([
      { state: 'held', reason: { code: 'unknown_price_group' }, customerName: 'Bismillah Store' },
      { state: 'held', reason: { code: 'unknown_customer' }, amountMinor: 23_400 },
      { state: 'held', reason: { code: 'unknown_customer' }, amountMinor: 20_000 },
    ]);
    expect(await phone.balance('new')).toBe(3400);
    expect((await phone.device.read(queries.register())).collectedMinor).toBe(20_000);

    await settle(field.office, fx.admin, added.id, {
      action: 'approve',
      corrections: { priceGroupId: 'retail' },
    });
    await phone.sync();
    expect(await phone.device.read(queries.queue())).toEqual([]);
    expect([await fx.balance('new'), await phone.balance('new')]).toEqual([3400, 3400]);
    expect((await phone.device.read(queries.register())).collectedMinor).toBe(20_000);
    expect((await phone.device.read(queries.account('new')))?.priceGroup?.id).toBe('retail');
  });

  it('S5: an order for an inactive product is rejected and reversed once, and the others sync', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    await phone.book('karim', { tea: 1 });
    const second = await phone.book('karim', { soap: 1 });
    await phone.book('karim', { salt: 1 });
    await field.fx.save('products', 'soap', { active: false });

    await phone.attempt(LOSES_REPLIES);
    await phone.attempt(LOSES_REPLIES);
    await phone.sync();

    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([
      16_700, 16_700,
    ]);
    const shown = await phone.device.read(
      queries.statement('karim', { from: '2026-03-10', to: '2026-03-10' }),
    );
    expect(shown?.statement.lines.filter(({ entry }) => entry.type === 'reversal')).toHaveLength(1);
    expect((await phone.device.read(queries.order(second.id)))?.order.state).toBe('rejected');
    expect(await phone.device.read(queries.invoice(second.id))).toBeNull();
    expect(await phone.device.read(queries.notices())).toMatchObject([
      { command: second, state: 'rejected', reason: { code: 'inactive_product', about: 'Soap' } },
    ]);
    expect(phone.device.sync.status()).toMatchObject({ notices: 1, badge: 'error' });
    await phone.device.dismiss(second.id);
    expect(phone.device.sync.status()).toMatchObject({ notices: 0, badge: 'synced' });
  });

  const faults: Record<string, HttpSyncOptions['fetch']> = {
    timeouts: (_url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
    'a portal': async () => ({ status: 200, text: async () => '<html>Accept our terms</html>' }),
  };

  it.each(
    Object.keys(faults).flatMap((fault) =>
      [0, 1, 14, 59].map((seconds) => [fault, seconds] as const),
    ),
  )(
    'S6: after two hours of %s and %i s, everything syncs within a minute',
    async (fault, seconds) => {
      const field = await Field.open();
      const phone = await field.phone();
      let fetch = faults[fault]!;
      const token = async () => 'token';
      phone.api = httpSyncApi({
        baseUrl: 'http://127.0.0.1',
        clock: field.clock,
        tokens: { accessToken: token, refresh: token },
        fetch: (url, request) => fetch(url, request),
      });
      phone.device.sync.start();
      await phone.book('karim', { tea: 2 });
      await phone.pay('karim', 5000);
      await field.clock.advance(120 * MINUTE_MS + seconds * 1000);
      expect(phone.device.sync.status()).toMatchObject({
        pending: 2,
        failed: fault === 'timeouts' ? 0 : 2,
      });

      fetch = async (_url, { body }) => {
        const request = JSON.parse(
          typeof body === 'string' ? body : String(gunzipSync(body!)),
        ) as SyncRequest;
        const reply = await sync(field.office, field.fx.booker, request);
        return { status: 200, text: async () => JSON.stringify(reply) };
      };
      await field.clock.advance(MINUTE_MS);
      expect(phone.device.sync.status()).toMatchObject({ pending: 0, badge: 'synced' });
      expect(await field.fx.balance('karim')).toBe(18_400);
    },
  );

  it('S7: one user on two phones, one of them signed in twice, never repeats a number', async () => {
    const field = await Field.open();
    const printed: string[] = [];
    // Signing out removes the database, so the next sign-in is a new phone.
    for (let signIn = 0; signIn < 3; signIn++) {
      const phone = await field.phone();
      printed.push((await phone.book('karim', { tea: 1 })).payload.number);
      await phone.sync();
    }
    expect(new Set(printed).size).toBe(3);
    expect((await field.fx.rows('invoices')).map(({ number }) => number).sort()).toEqual(
      printed.sort(),
    );
  });

  it('S9: the session lasts 30 days offline, and the queue is sent after the next sign-in', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    phone.link = OFFLINE;
    field.clock.skip(29 * DAY_MS);
    await phone.kill();
    expect(phone.device.sync.status().sessionExpired).toBe(false);
    for (let order = 0; order < 5; order++) await phone.book('karim', { salt: 1 });

    field.clock.skip(2 * DAY_MS);
    await phone.kill();
    expect(phone.device.sync.status()).toMatchObject({ sessionExpired: true, pending: 5 });

    await phone.device.signedIn();
    expect(phone.device.sync.status().sessionExpired).toBe(false);
    await phone.sync();
    expect(await field.fx.rows('orders')).toHaveLength(5);
    const [before] = await field.fx.rows('orders');
    const after = await phone.book('karim', { salt: 1 });
    expect(after.payload.number.split('-')[0]).not.toBe(before?.number.split('-')[0]);
  });

  it('S10: a removed price and a moved shop reach the phone, and unsent work still uploads', async () => {
    const field = await Field.open();
    const { fx } = field;
    const phone = await field.phone();
    expect((await phone.booking('madina', { soap: 1 })).totalMinor).toBe(9000);
    await phone.book('karim', { tea: 2 });
    await fx.act('price.set', { productId: 'soap', priceGroupId: 'retail', priceMinor: null });
    await fx.save('customers', 'karim', { routeId: 'south' });

    await phone.sync();
    expect((await phone.booking('madina', { soap: 1 })).totalMinor).toBe(10_000);
    const route = await phone.device.read(queries.routeShops('north'));
    expect(route?.shops.map(({ customer }) => customer.id)).toEqual(['madina']);
    expect(await (await field.phone(fx.otherBooker)).balance('karim')).toBe(23_400);
  });

  it('M3: a statement from 1 February brings 800 forward and closes at 600', async () => {
    const field = await Field.open({ now: Date.UTC(2026, 0, 20, 7) });
    await field.fx.act('opening.post', {
      customerId: 'karim',
      amountMinor: 50_000,
      day: '2026-01-01',
    });
    const phone = await field.phone();
    await phone.book('karim', { soap: 3 });
    field.clock.skip(12 * DAY_MS);
    const payment = await phone.pay('karim', 20_000);

    const shown = await phone.device.read(
      queries.statement('karim', { from: '2026-02-01', to: '2026-02-28' }),
    );
    expect(shown?.statement).toMatchObject({
      broughtForwardMinor: 80_000,
      lines: [{ entry: { amountMinor: -20_000 }, balanceMinor: 60_000 }],
      closingMinor: 60_000,
    });
    expect(shown?.marks[payment.id]).toBe('pending');
  });
});
