import { type Command, RECORD_DEFAULTS, RULES } from '@fob/domain';
import { beforeAll, expect, it, vi } from 'vitest';
import { type Office, settle, type Settlement, verify, writeCompany } from '..';
import { createFixture, describeEachDatabase, Mirror } from '../testing';

describeEachDatabase('the review queue', (open) => {
  let office: Office;
  beforeAll(async () => void (office = await open()));

  async function setUp() {
    const fx = await createFixture(office);
    const phone = new Mirror(office, fx.booker);
    await phone.sync();
    const details = { name: 'New shop', phone: '', area: '', priceGroupId: null, openingMinor: 0 };
    return {
      fx,
      phone,
      newShop: fx.command('customer.add', { ...details, customerId: 'new', routeId: 'lost' }),
      cash: fx.command('payment.receive', {
        customerId: 'new',
        amountMinor: 20_000,
        method: 'cash',
      }),
      statuses: (...commands: Command[]) =>
        commands.map(({ id }) => phone.verdicts.get(id)?.status),
      decide: ({ id }: Command, settlement: Settlement) => settle(office, fx.admin, id, settlement),
      openItems: () =>
        office.db
          .selectFrom('verdicts')
          .select(['id', 'review'])
          .where('companyId', '=', fx.companyId)
          .where('review', 'is not', null)
          .where('reviewedAt', 'is', null)
          .execute(),
    };
  }

  it('S4: holds a shop and its work, and applies them once when the office corrects it', async () => {
    const { fx, phone, newShop, cash, statuses, decide, openItems } = await setUp();
    const order = await fx.order('new', { tea: 2 });
    const queue = [newShop, order, cash, await fx.order('karim', { tea: 1 })];

    await phone.sync(...queue);
    expect(statuses(...queue)).toEqual(['held', 'held', 'held', 'accepted']);
    expect(phone.rows('cashEntries')).toMatchObject([{ amountMinor: 20_000 }]);

    const correction: Settlement = { action: 'approve', corrections: { routeId: 'north' } };
    expect(await decide(newShop, correction)).toEqual({
      ok: true,
      verdict: { status: 'accepted' },
    });
    expect(await decide(newShop, correction)).toMatchObject({ ok: true });
    await phone.sync();

    expect(statuses(...queue)).toEqual(queue.map(() => 'accepted'));
    expect(phone.ids('customers')).toContain('new');
    expect(phone.ids('orders')).toContain(order.id);
    expect(await fx.send(fx.booker, ...queue)).toEqual(queue.map(() => ({ status: 'accepted' })));
    expect(await fx.balance('new')).toBe(23_400 - 20_000);
    expect(await fx.rows('cashEntries')).toHaveLength(1);
    expect(await openItems()).toEqual([]);
    expect(await verify(office, fx.companyId)).toEqual([]);
  });

  it('releases a chain of held commands when an import brings what the first waits for', async () => {
    const { fx, phone, cash, statuses } = await setUp();
    const order = await fx.order('new', { soap: 2 });
    const lines = [{ line: 0, unitsMilli: 1000, damaged: false }];
    const returned = fx.command('invoice.return', {
      invoiceId: order.id,
      customerId: 'new',
      lines,
      reason: 'Expired',
    });
    await phone.sync(returned, order, cash);

    await writeCompany(office, fx.companyId, (write) =>
      write.put('customers', [{ ...RECORD_DEFAULTS.customers, id: 'new', routeId: 'north' }]),
    );
    await phone.sync();

    expect(statuses(returned, order, cash)).toEqual(['accepted', 'accepted', 'accepted']);
    expect(await fx.balance('new')).toBe(-10_000);
  });

  it('never rejects cash, but moves it to the shop that the office names', async () => {
    const { fx, phone, newShop, cash, statuses, decide } = await setUp();
    await phone.sync(newShop, cash);

    await decide(newShop, { action: 'reject', note: 'Same as Karim' });
    expect(await decide(cash, { action: 'reject' })).toMatchObject({ ok: false });
    await decide(cash, { action: 'approve', corrections: { customerId: 'karim' } });
    await phone.sync();

    expect(phone.verdicts.get(newShop.id)).toEqual({
      status: 'rejected',
      reason: { code: 'office_rejected', about: 'Same as Karim' },
    });
    expect(statuses(cash)).toEqual(['accepted']);
    expect(phone.rows('cashEntries')).toMatchObject([{ customerId: 'karim' }]);
    expect(await fx.balance('karim')).toBe(-20_000);
  });

  it('refuses a settlement that settles nothing, and leaves the item as it was', async () => {
    const { fx, phone, newShop, cash, decide, openItems } = await setUp();
    await phone.sync(newShop, cash);
    const approve = (corrections: object): Settlement => ({ action: 'approve', corrections });

    const refusals = [
      await decide(newShop, { action: 'approve' }),
      await decide(newShop, approve({ routeId: null })),
      await decide(newShop, approve({ customerId: 'karim' })),
      await decide(cash, approve({ amountMinor: 1 })),
      await decide(cash, { action: 'dismiss' }),
      await settle(office, fx.booker, newShop.id, approve({ routeId: 'north' })),
    ];

    expect(refusals.map((result) => !result.ok && result.reason.code)).toEqual([
      'unknown_route',
      'required',
      ...Array(4).fill('not_allowed'),
    ]);
    expect(await openItems()).toHaveLength(2);
    expect((await phone.page()).verdicts).toEqual([]);
  });

  it('lets the office approve work at another user’s shop, and dismiss an adjustment', async () => {
    const { fx, phone, statuses, decide, openItems } = await setUp();
    const order = await fx.order('noor', { salt: 1 });
    const adjustment = fx.command('adjustment.post', { customerId: 'karim', amountMinor: -300 });
    await phone.sync(order, adjustment);
    expect(await openItems()).toEqual(
      expect.arrayContaining([
        { id: order.id, review: 'held' },
        { id: adjustment.id, review: 'adjustment' },
      ]),
    );

    await decide(order, { action: 'approve' });
    await decide(adjustment, { action: 'dismiss' });
    await phone.sync();

    expect(statuses(order, adjustment)).toEqual(['accepted', 'accepted']);
    expect([await fx.balance('noor'), await fx.balance('karim')]).toEqual([5000, -300]);
    expect(await openItems()).toEqual([]);
  });

  it('holds a command whose rule throws, and runs the rest', async () => {
    const { fx, decide } = await setUp();
    const onError = vi.fn();
    const phone = new Mirror(await open({ onError }), fx.booker);
    const expense = fx.command('expense.add', { category: 'Fuel', amountMinor: 500 });
    vi.spyOn(RULES['expense.add'], 'check').mockImplementationOnce(() => {
      throw new TypeError('A fault in the rule');
    });

    await phone.sync(expense, await fx.order('karim', { tea: 1 }));

    expect([...phone.verdicts.values()].map(({ status }) => status)).toEqual(['held', 'accepted']);
    expect(onError).toHaveBeenCalledOnce();
    await decide(expense, { action: 'approve' });
    expect(await fx.rows('expenses')).toHaveLength(1);
  });
});
