import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { localSyncApi, maintain, statement, tradeByDay, verify } from '..';
import { createFixture, describeEachDatabase, type Fixture, Mirror, TEST_NOW } from '../testing';

const DAY_MS = 86_400_000;
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

describeEachDatabase('history', (open) => {
  let now = TEST_NOW;
  let opened: ReturnType<typeof open> | undefined;
  let fx: Fixture;
  beforeEach(async () => {
    now = TEST_NOW;
    fx = await createFixture(await (opened ??= open({ now: () => now })), { trackStock: true });
  });

  const adjust = (amountMinor: number, day: string) =>
    fx.act('adjustment.post', { customerId: 'karim', amountMinor, day });
  const pay = (amountMinor: number, method: 'cash' | 'cheque') =>
    fx.command('payment.receive', { customerId: 'karim', amountMinor, method });

  it('sends the brought-forward balance again when a backdated entry changes it', async () => {
    const phone = new Mirror(fx.office, fx.booker);
    await adjust(500, '2025-06-01');
    await phone.sync();
    await adjust(-200, '2025-07-01');
    await phone.sync();

    expect(phone.rows('broughtForward')).toMatchObject([{ id: 'karim', balanceMinor: 300 }]);
    expect(phone.ids('ledger')).toEqual([]);
  });

  it('moves history forward by the month, with the balances, in one download', async () => {
    const phone = new Mirror(fx.office, fx.booker);
    await adjust(500, '2025-06-01');
    await adjust(40, '2025-12-20');
    await adjust(3, '2026-01-01');
    await phone.sync();
    await maintain(fx.office, fx.companyId);
    expect((await phone.page()).changes).toEqual([]);

    now += 30 * DAY_MS;
    await maintain(fx.office, fx.companyId);
    await phone.page();

    expect(phone.rows('company')).toMatchObject([{ historyFrom: '2026-01-01' }]);
    expect(phone.rows('broughtForward')).toMatchObject([{ balanceMinor: 540 }]);
    expect(await verify(fx.office, fx.companyId)).toEqual([]);
  });

  it('makes a phone that was away for half a year load everything again', async () => {
    const [away, present] = [new Mirror(fx.office, fx.booker), new Mirror(fx.office, fx.booker)];
    await away.sync();
    await fx.save('brands', 'b', { name: 'Brand' });
    await present.sync();
    now += 200 * DAY_MS;
    await maintain(fx.office, fx.companyId);

    expect((await away.page()).restored).toBe(true);
    expect((await present.page()).restored).toBeUndefined();
  });

  it('M3: states any period, before or after the cut-off, to those who may see the shop', async () => {
    await fx.act('opening.post', { customerId: 'karim', amountMinor: 500, day: '2025-01-01' });
    await adjust(300, '2026-01-20');
    await adjust(-200, '2026-02-01');
    const api = localSyncApi(fx.office, fx.booker);

    expect(await api.statement('karim', { from: '2026-02-01', to: '2026-02-28' })).toMatchObject({
      broughtForwardMinor: 800,
      lines: [{ entry: { amountMinor: -200 } }],
      closingMinor: 600,
    });
    expect(await api.statement('karim', { from: '2024-01-01', to: '2025-12-31' })).toMatchObject({
      broughtForwardMinor: 0,
      closingMinor: 500,
    });
    expect(await statement(fx.office, fx.otherBooker, 'karim', MARCH)).toBeUndefined();
    await fx.save('users', 'booker', { active: false });
    await expect(api.statement('karim', MARCH)).rejects.toMatchObject({ kind: 'inactive' });
  });

  it('counts a user’s own trade, and recounts the company’s day when an order changes', async () => {
    await fx.save('company', fx.companyId, { deliverLater: true });
    const order = await fx.order('karim', { soap: 10 });
    await fx.send(fx.booker, order, pay(400, 'cash'));
    await fx.send(fx.otherBooker, await fx.order('noor', { salt: 1 }));
    const trade = (actor = fx.admin) => tradeByDay(fx.office, actor, MARCH);

    expect(await trade(fx.booker)).toMatchObject([
      ['2026-03-10', { bookedMinor: 100_000, collections: { cash: 400 }, visitedIds: ['karim'] }],
    ]);
    expect(await trade()).toMatchObject([['2026-03-10', { bookedMinor: 105_000 }]]);
    now += DAY_MS;
    await fx.act('order.cancel', { orderId: order.id, reason: 'Closed down' });
    expect(await trade()).toMatchObject([['2026-03-10', { bookedMinor: 5000 }]]);
  });

  it.each([
    ['ledger', `"amountMinor" = 1 where type = 'sale'`, 'no ledger entry of its amount'],
    ['invoices', `id = 'x' where kind = 'invoice'`, 'has no invoice'],
    ['invoices', `"taxMinor" = 1 where true`, 'do not add up'],
    ['invoices', `"totalMinor" = 99999 where kind = 'void'`, 'More has been credited'],
    ['orders', `state = 'open' where true`, 'not billed exactly'],
    ['orders', `id = 'x' where true`, 'accepted order or payment is missing'],
    ['ledger', `reverses = 'x' where type = 'reversal'`, 'does not undo'],
    ['ledger', `"customerId" = 'x' where true`, 'belongs to no shop'],
    ['cashEntries', `"amountMinor" = 1 where true`, 'not in a register'],
    ['cheques', `state = 'bounced' where true`, 'cheque disagrees'],
    ['stockLevels', `"qtyMilli" = 1 where true`, 'stock level'],
    ['broughtForward', `"balanceMinor" = 1 where true`, 'brought-forward'],
    ['dayTotals', `totals = '{}' where true`, 'day’s totals'],
    ['heads', `"heldCount" = 1 where true`, 'held commands'],
  ])('verify finds damage to %s: %s', async (table, damage, finding) => {
    const order = await fx.order('karim', { tea: 1 });
    await fx.send(fx.booker, order, pay(100, 'cash'), pay(200, 'cheque'));
    await fx.act('invoice.void', { invoiceId: order.id, reason: 'Wrong shop' });
    await adjust(500, '2025-06-01');
    await maintain(fx.office, fx.companyId);
    expect(await verify(fx.office, fx.companyId)).toEqual([]);

    await sql`update ${sql.id(table)} set ${sql.raw(damage)} and "companyId" = ${fx.companyId}`.execute(
      fx.office.db,
    );

    const checks = (await verify(fx.office, fx.companyId)).map(({ check }) => check);
    expect(checks).toContainEqual(expect.stringContaining(finding));
  });
});
