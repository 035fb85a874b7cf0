import { queries } from '@fob/device';
import { itemsOf, quoteDelivery } from '@fob/domain';
import { SyncFailure } from '@fob/protocol';
import { describe, expect, it } from 'vitest';
import { cutAfter, Field, OFFLINE, type Phone } from './field';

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
