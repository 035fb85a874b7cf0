import type { Command } from '@fob/domain';
import { beforeAll, expect, it } from 'vitest';
import { type Office, sync, verify } from '..';
import { createFixture, describeEachDatabase, Mirror } from '../testing';

const ACCEPTED = { status: 'accepted' };

function withKeysReversed<T>(value: T): T {
  if (Array.isArray(value)) return value.map(withKeysReversed) as T;
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).reverse();
  return Object.fromEntries(entries.map(([key, field]) => [key, withKeysReversed(field)])) as T;
}

describeEachDatabase('commands from a phone', (open) => {
  let office: Office;
  beforeAll(async () => void (office = await open()));

  it('S1: books once when the reply is lost, and sends the resender the rows', async () => {
    const fx = await createFixture(office);
    const phone = new Mirror(office, fx.booker);
    await phone.sync();
    const order = await fx.order('madina', { tea: 2 });

    await sync(office, fx.booker, { cursor: phone.cursor, commands: [order] });
    const [reply] = await phone.sync(withKeysReversed(order));

    expect(reply?.verdicts).toEqual([[order.id, ACCEPTED]]);
    expect(await fx.rows('orders')).toMatchObject([{ id: order.id, totalMinor: 23_400 }]);
    expect(await fx.rows('ledger')).toMatchObject([{ type: 'sale', amountMinor: 23_400 }]);
    expect(phone.rows('ledger')).toEqual(await fx.rows('ledger'));
  });

  it('books once when the same command arrives twice in a batch, or on two servers at once', async () => {
    const fx = await createFixture(office);
    const order = await fx.order('madina', { tea: 1 });
    const request = { cursor: null, commands: [order, order] };

    const replies = await Promise.all(
      [office, await open()].map((o) => sync(o, fx.booker, request)),
    );

    for (const { verdicts } of replies) expect(verdicts).toEqual([[order.id, ACCEPTED]]);
    expect(await fx.balance('madina')).toBe(11_700);
  });

  it('S5: rejects the order for an inactive product, reversed once, and books the others', async () => {
    const fx = await createFixture(office);
    const orders = [
      await fx.order('karim', { tea: 1 }),
      await fx.order('karim', { salt: 1 }),
      await fx.order('karim', { soap: 1 }),
    ];
    await fx.save('products', 'salt', { active: false });

    const verdicts = await fx.send(fx.booker, ...orders);
    await fx.save('products', 'salt', { active: true });

    const reason = { code: 'inactive_product', about: 'Salt' };
    expect(verdicts).toMatchObject([ACCEPTED, { status: 'rejected', reason }, ACCEPTED]);
    expect(await fx.send(fx.booker, ...orders)).toEqual(verdicts);
    const reversals = (await fx.rows('ledger')).filter(({ type }) => type === 'reversal');
    expect(reversals).toMatchObject([{ amountMinor: -5000 }]);
    expect(await fx.balance('karim')).toBe(21_700);
    expect(await verify(office, fx.companyId)).toEqual([]);
  });

  it('reports a known id with other content, or from another user, as a conflict', async () => {
    const fx = await createFixture(office);
    const order = await fx.order('karim', { tea: 1 });
    const other = { ...(await fx.order('karim', { tea: 5 })), id: order.id };
    await fx.send(fx.booker, order);

    const changed = await sync(office, fx.booker, { cursor: null, commands: [other] });
    const stolen = await sync(office, fx.driver, { cursor: null, commands: [order] });

    for (const reply of [changed, stolen]) {
      expect(reply).toMatchObject({ verdicts: [], conflicts: [order.id] });
    }
    expect(await fx.balance('karim')).toBe(11_700);
  });

  it('rejects malformed commands one by one and goes on', async () => {
    const fx = await createFixture(office);
    const expense = (category: string) => fx.command('expense.add', { category, amountMinor: 100 });
    const malformed = [
      { ...expense('a'), kind: 'constructor' },
      { ...expense('b'), payload: null },
      { ...expense('c'), id: 'nul\0' },
      { ...expense('d'), payload: JSON.parse('['.repeat(5000) + ']'.repeat(5000)) },
      expense('nul\0'),
    ] as Command[];

    const verdicts = await fx.send(fx.booker, ...malformed, expense('Fuel'));

    expect(verdicts.map(({ status }) => status)).toEqual([
      ...malformed.map(() => 'rejected'),
      'accepted',
    ]);
    expect(await fx.rows('expenses')).toMatchObject([{ category: 'Fuel' }]);
  });

  it('bills an order once when two phones deliver it, and posts the cash of both', async () => {
    const fx = await createFixture(office, { deliverLater: true });
    const order = await fx.order('karim', { soap: 3 });
    await fx.send(fx.booker, order);
    const { customerId, items, terms, totalMinor } = order.payload;
    const delivery = (): Command[] => [
      fx.command('order.deliver', { orderId: order.id, customerId, items, terms, totalMinor }),
      fx.command('payment.receive', { customerId, amountMinor: 10_000, method: 'cash' }),
    ];

    const replies = await Promise.all([
      sync(office, fx.driver, { cursor: null, commands: delivery() }),
      sync(await open(), fx.booker, { cursor: null, commands: delivery() }),
    ]);

    const statuses = replies.flatMap(({ verdicts }) => verdicts.map(([, { status }]) => status));
    expect(statuses.sort()).toEqual(['accepted', 'accepted', 'accepted', 'held']);
    expect(await fx.rows('invoices')).toHaveLength(1);
    expect(await fx.balance('karim')).toBe(10_000);
    expect(await verify(office, fx.companyId)).toEqual([]);
  });

  it('keeps two companies apart, although their records have the same ids', async () => {
    const [ours, theirs] = [await createFixture(office), await createFixture(office)];
    const order = await ours.order('karim', { tea: 1 });

    await ours.send(ours.booker, order);
    expect(await theirs.rows('orders')).toEqual([]);
    expect(await theirs.send(theirs.booker, order)).toEqual([ACCEPTED]);
    expect([await ours.balance('karim'), await theirs.balance('karim')]).toEqual([11_700, 11_700]);
  });
});
