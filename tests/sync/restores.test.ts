import { copyFileSync } from 'node:fs';
import { queries } from '@fob/device';
import { maintain } from '@fob/office';
import { describe, expect, it } from 'vitest';
import { cutAfter, DAY_MS, Field, LOSES_REPLIES, OFFLINE, ONLINE, type Phone } from './field';

/** Returns what puts the phone's database back as it is now. */
async function backUp(phone: Phone): Promise<() => Promise<void>> {
  await phone.database.backup(`${phone.path}.backup`);
  return async () => {
    await phone.device.close();
    copyFileSync(`${phone.path}.backup`, phone.path);
    await phone.open();
  };
}

describe('restores', () => {
  it('gives a restored server its last 45 days again, with the verdicts that they had', async () => {
    const field = await Field.open({ pageChars: 1 });
    const phone = await field.phone();
    await phone.book('karim', { salt: 1 });
    await phone.sync();
    const backup = field.backup();
    const accepted = await phone.book('karim', { tea: 2 });
    const rejected = await phone.book('karim', { soap: 1 });
    await field.fx.save('products', 'soap', { active: false });
    await phone.sync();
    await phone.device.dismiss(rejected.id);
    field.clock.skip(45 * DAY_MS);
    await maintain(field.office, field.fx.companyId);
    await phone.sync();

    await field.restore(backup);
    await phone.attempt(cutAfter(3));
    expect(await phone.balance('karim')).toBe(28_400);
    await phone.sync();

    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([
      28_400, 28_400,
    ]);
    expect((await phone.device.read(queries.order(rejected.id)))?.order.state).toBe('rejected');
    expect(phone.device.sync.status().badge).toBe('synced');
    const next = await phone.book('karim', { salt: 1 });
    expect(next.payload.number.split('-')[0]).not.toBe(accepted.payload.number.split('-')[0]);
  });

  it('publishes no reload before it has the verdict on work whose reply was lost', async () => {
    const field = await Field.open();
    const backup = field.backup();
    await field.fx.save('products', 'salt', { priceMinor: 6000 });
    const phone = await field.phone();
    await field.restore(backup);
    await phone.attempt(cutAfter(1));
    await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 400,
      method: 'bank',
      day: '2025-01-01',
    });
    const shown = new Set<number | undefined>();
    phone.device.watch(
      queries.account('karim'),
      (shop) => shown.add(shop?.balanceMinor),
      console.error,
    );

    phone.link = LOSES_REPLIES;
    phone.device.sync.start();
    await field.clock.advance(50_000);
    phone.link = ONLINE;
    await field.clock.advance(20_000);
    expect(phone.device.sync.status().badge).toBe('synced');
    expect([...shown]).toEqual([-400]);
  });

  it('forgets settled commands once the phone and the server agree that they are old', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    await phone.book('karim', { salt: 1 });
    await phone.sync();
    const kept = () => phone.database.prepare('select count(*) from outbox').pluck().get();
    field.clock.skip(100 * DAY_MS);
    await field.fx.save('routes', 'south', { userIds: ['booker'] });
    await phone.sync();
    expect(kept()).toBe(1);
    await maintain(field.office, field.fx.companyId);
    await phone.sync();
    expect(kept()).toBe(0);
  });

  it('flags an order that repeats the number of a delivery’s invoice', async () => {
    const { fx } = await Field.open();
    const billed = await fx.order('karim', { salt: 1 });
    const { items, terms, totalMinor, number } = billed.payload;
    const goods = { customerId: 'karim', items, terms, totalMinor };
    const waiting = fx.command('order.book', { ...goods, deliverLater: true });
    const delivery = fx.command('order.deliver', { ...goods, orderId: waiting.id, number });
    const verdicts = await fx.send(fx.booker, waiting, delivery, billed);
    expect(verdicts[2]).toMatchObject({ flags: [{ code: 'duplicate_number' }] });
  });

  it('moves a restored phone past the numbers that it had used', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const restore = await backUp(phone);
    const first = await phone.book('karim', { salt: 1 });
    await phone.sync();
    await restore();
    await phone.sync();
    expect((await phone.book('karim', { salt: 1 })).payload.number).not.toBe(first.payload.number);
  });

  it('does not take a verdict in a staged page for that of work queued since', async () => {
    const field = await Field.open({ pageChars: 1 });
    const phone = await field.phone();
    const restore = await backUp(phone);
    await phone.book('karim', { salt: 1 }, 'cart-1');
    await phone.sync();
    await restore();
    await phone.attempt(cutAfter(1));
    await phone.book('karim', { tea: 2 }, 'cart-1');
    await phone.sync();
    expect(await phone.device.read(queries.notices())).toMatchObject([{ state: 'conflict' }]);
  });

  it('hears of a command that was held and released by the same first request', async () => {
    const field = await Field.open();
    const { fx } = field;
    const payment = fx.command('payment.receive', {
      customerId: 'new',
      amountMinor: 100,
      method: 'cash',
    });
    const shop = {
      name: 'New',
      phone: '',
      area: '',
      routeId: 'north',
      priceGroupId: null,
      openingMinor: 0,
    };
    const verdicts = await fx.send(
      fx.booker,
      payment,
      fx.command('customer.add', { customerId: 'new', ...shop }),
    );
    expect(verdicts).toEqual([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  it('shows other work under a used id as a conflict, and then the office’s books', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const restore = await backUp(phone);
    await phone.book('karim', { salt: 1 }, 'cart-1');
    await phone.sync();
    await restore();
    await phone.book('karim', { tea: 2 }, 'cart-1');
    // The feed brings the verdict on the first order before the second has been sent.
    let requests = 0;
    phone.link = (send, request) => (requests++ < 3 ? OFFLINE(send, request) : send());
    phone.device.sync.start();
    await field.clock.advance(61_000);

    expect(await phone.device.read(queries.notices())).toMatchObject([
      { state: 'conflict', amountMinor: 23_400 },
    ]);
    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([5000, 5000]);
  });
});
