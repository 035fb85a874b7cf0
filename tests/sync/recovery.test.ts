import { copyFileSync } from 'node:fs';
import { queries } from '@fob/device';
import { itemsOf, quoteDelivery } from '@fob/domain';
import { maintain } from '@fob/office';
import { SyncFailure } from '@fob/protocol';
import { describe, expect, it } from 'vitest';
import { DAY_MS, Field, type Link, LOSES_REPLIES, OFFLINE, ONLINE, type Phone } from './field';

function cutAfter(replies: number): Link {
  let left = replies;
  return (deliver, request) => (left-- > 0 ? deliver() : OFFLINE(deliver, request));
}

/** Returns what puts the phone's database back as it is now. */
async function backUp(phone: Phone): Promise<() => Promise<void>> {
  await phone.database.backup(`${phone.path}.backup`);
  return async () => {
    await phone.device.close();
    copyFileSync(`${phone.path}.backup`, phone.path);
    await phone.open();
  };
}

async function deliver(phone: Phone, orderId: string): Promise<void> {
  const { order } = (await phone.device.read(queries.order(orderId)))!;
  const { quote } = quoteDelivery(
    order,
    itemsOf(order).map(({ qtyMilli }) => qtyMilli),
  );
  await phone.act('order.deliver', { ...quote, orderId, customerId: order.customerId });
}

describe('downloads', () => {
  it('resumes a first download after a restart, and is not ready before its end', async () => {
    const field = await Field.open({ pageChars: 1 });
    const phone = await field.phone(field.fx.booker, { synced: false });
    await phone.attempt(cutAfter(3));
    await phone.kill();
    expect(phone.device.sync.status().ready).toBe(false);

    await phone.sync();
    expect(phone.requests.filter(({ cursor }) => cursor === null)).toHaveLength(1);
    expect(await phone.device.read(queries.routes())).toMatchObject([{ shopCount: 2 }]);
    expect(await phone.device.read(queries.products({}))).toHaveLength(3);
  });

  it('shows nothing of a later download until its last page', async () => {
    const field = await Field.open({ pageChars: 1 });
    const phone = await field.phone();
    await field.fx.save('products', 'salt', { priceMinor: 6000 });
    await field.fx.act('adjustment.post', { customerId: 'karim', amountMinor: 700 });
    await phone.attempt(cutAfter(1));
    expect((await phone.booking('karim', { salt: 1 })).totalMinor).toBe(5000);

    await phone.book('karim', { salt: 1 });
    await phone.kill();
    await phone.sync();
    expect((await phone.booking('karim', { salt: 1 })).totalMinor).toBe(6000);
    expect(await phone.balance('karim')).toBe(5700);
  });

  it('keeps unsent work through a reload of the routes', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    await phone.book('karim', { salt: 1 });
    await field.fx.save('routes', 'south', { userIds: ['booker'] });
    await phone.attempt(async (send) => {
      phone.link = OFFLINE;
      await phone.pay('karim', 1000);
      return send();
    });

    expect(await phone.device.read(queries.routes())).toHaveLength(2);
    expect(await phone.balance('karim')).toBe(4000);
    expect((await phone.device.read(queries.register())).collectedMinor).toBe(1000);
    expect(phone.device.sync.status().pending).toBe(1);
  });

  it('sends a long queue in few requests, and is not sent its own rows back', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    phone.database.pragma('synchronous = off');
    const payload = await phone.booking('karim', { salt: 1 });
    for (let order = 0; order < 600; order++) await phone.act('order.book', payload);
    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests.map(({ commands, backlog }) => [commands.length, backlog])).toEqual([
      [250, 350],
      [250, 100],
      [100, undefined],
    ]);
    expect(phone.device.sync.status().downloadedRows).toBe(0);
    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([
      3_000_000, 3_000_000,
    ]);
  });

  it('sends smaller batches through a proxy that refuses large ones', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    for (let order = 0; order < 12; order++) await phone.book('karim', { salt: 1 });
    phone.link = (send, { commands }) =>
      commands.length > 3 ? Promise.reject(new SyncFailure('server', 413)) : send();
    phone.device.sync.start();
    await field.clock.advance(600_000);
    expect(await field.fx.rows('orders')).toHaveLength(12);
  });

  it('gives an admin the whole company’s trade, and none of its orders', async () => {
    const field = await Field.open();
    const { fx } = field;
    await fx.send(fx.booker, await fx.order('karim', { tea: 2 }));
    await fx.send(fx.otherBooker, await fx.order('noor', { salt: 1 }));
    const { device } = await field.phone(fx.admin);
    expect(
      await device.read(queries.report({ from: '2026-03-10', to: '2026-03-10' })),
    ).toMatchObject({
      scope: 'company',
      totals: { salesMinor: 28_400 },
      routes: [{ bookedMinor: 23_400 }, { bookedMinor: 5000 }],
    });
    expect(await device.read(queries.shopOrders('karim'))).toEqual([]);
  });

  it('never shows two deliveries of one order', async () => {
    const field = await Field.open({ company: { deliverLater: true } });
    const booker = await field.phone();
    const order = await booker.book('karim', { tea: 2 });
    await booker.sync();
    const driver = await field.phone(field.fx.driver);
    expect(await driver.device.read(queries.deliveries())).toMatchObject([
      { order: { id: order.id }, routeName: 'North' },
    ]);
    await deliver(booker, order.id);
    await deliver(driver, order.id);
    await driver.pay('karim', 10_000);
    await booker.sync();
    await driver.sync();

    expect([await field.fx.balance('karim'), await driver.balance('karim')]).toEqual([
      13_400, 13_400,
    ]);
    expect(await driver.device.read(queries.deliveries())).toEqual([]);
    expect(await driver.device.read(queries.queue())).toMatchObject([
      { state: 'held', reason: { code: 'already_delivered' } },
    ]);
  });
});

describe('old history', () => {
  async function afterFiveMonths() {
    const field = await Field.open();
    const phone = await field.phone();
    const paid = await phone.book('karim', { salt: 1 });
    const unpaid = await phone.book('karim', { tea: 2 });
    field.clock.skip(DAY_MS);
    await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 5000,
      method: 'bank',
      invoiceId: paid.id,
    });
    await phone.sync();
    field.clock.skip(150 * DAY_MS);
    await maintain(field.office, field.fx.companyId);
    await phone.sync();
    return { field, phone, paid, unpaid };
  }

  it('goes behind a brought-forward balance, but for unpaid invoices', async () => {
    const { phone, paid, unpaid } = await afterFiveMonths();
    expect(await phone.balance('karim')).toBe(23_400);
    expect(await phone.device.read(queries.invoice(paid.id))).toBeNull();
    expect(await phone.device.read(queries.returnableInvoices('karim'))).toMatchObject([
      { id: unpaid.id },
    ]);
  });

  it('counts a payment dated into it once, before and after it syncs', async () => {
    const { field, phone } = await afterFiveMonths();
    await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 400,
      method: 'bank',
      day: '2026-03-11',
    });
    await phone.attempt(LOSES_REPLIES);
    expect(await phone.balance('karim')).toBe(23_000);
    await phone.sync();
    expect([await field.fx.balance('karim'), await phone.balance('karim')]).toEqual([
      23_000, 23_000,
    ]);
  });

  it('counts an old cheque once while its void is still unsent', async () => {
    const field = await Field.open();
    const phone = await field.phone();
    const cheque = await phone.act('payment.receive', {
      customerId: 'karim',
      amountMinor: 700,
      method: 'cheque',
    });
    await phone.sync();
    field.clock.skip(150 * DAY_MS);
    await maintain(field.office, field.fx.companyId);
    await phone.attempt(async (send) => {
      phone.link = OFFLINE;
      await phone.act('payment.void', { entryId: cheque.id, reason: 'Torn' });
      return send();
    });
    expect(await phone.balance('karim')).toBe(-700);
    expect(await phone.device.read(queries.entry(cheque.id))).toBeNull();
    await phone.sync();
    expect(await phone.balance('karim')).toBe(0);
  });

  it('never takes a credit note from an invoice that a phone holds', async () => {
    const field = await Field.open();
    const { fx } = field;
    const sale = await fx.order('karim', { salt: 2 });
    const lines = [{ line: 0, unitsMilli: 1000, damaged: false }];
    const credit = fx.command('invoice.return', {
      invoiceId: sale.id,
      customerId: 'karim',
      lines,
      reason: '',
    });
    await fx.send(fx.booker, sale, { ...credit, day: '2020-01-01' });
    const phone = await field.phone();
    expect((await phone.device.read(queries.invoice(sale.id)))?.returnableMilli).toEqual([1000]);
  });

  it('is fetched for a statement or a report, with unsent work added', async () => {
    const { phone } = await afterFiveMonths();
    await phone.pay('karim', 1000);
    const year = { from: '2026-01-01', to: '2026-12-31' };
    const online = await phone.device.read(queries.statement('karim', year));
    expect(online).toMatchObject({
      heldFrom: null,
      statement: { broughtForwardMinor: 0, closingMinor: 22_400 },
    });
    expect(online?.statement.lines).toHaveLength(4);
    expect(await phone.device.read(queries.report(year))).toMatchObject({
      heldFrom: null,
      totals: { salesMinor: 28_400, collections: { bank: 5000, cash: 1000 } },
    });

    phone.link = OFFLINE;
    expect(await phone.device.read(queries.statement('karim', year))).toMatchObject({
      heldFrom: '2026-05-01',
      statement: { from: '2026-05-01', broughtForwardMinor: 23_400, closingMinor: 22_400 },
    });
    expect(await phone.device.read(queries.report(year))).toMatchObject({
      heldFrom: '2026-05-01',
      totals: { salesMinor: 0 },
    });
  });
});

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
