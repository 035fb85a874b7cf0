import { randomBytes } from 'node:crypto';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { maintain, openOffice, statement, tradeByDay } from '..';
import { openSqlite } from '../node';
import { createFixture, type Fixture, Mirror, TEST_NOW } from '../testing';

const GROWING =
  /^(SEARCH|SCAN) (visits|orders|invoices|ledger|cheques|cashEntries|expenses|cashDays|stockMoves|verdicts|formerRecords|versions)\b/;

/** Seeks to more than the company, or walks an index that holds unfinished business only. */
const NARROW = /\(companyId=\? AND |verdicts_held/;

async function tradeForADay(fx: Fixture) {
  const [phone, customerId, day] = [new Mirror(fx.office, fx.booker), 'karim', '2026-03-10'];
  await fx.save('customers', customerId, { creditLimitMinor: 1 });
  await fx.act('opening.post', { customerId, amountMinor: 500, day: '2020-01-01' });
  const [order, stray] = [await fx.order(customerId, { tea: 2 }), await fx.order('x', { tea: 1 })];
  const { items, terms, totalMinor } = order.payload;
  const delivery = fx.command('order.deliver', {
    orderId: order.id,
    customerId,
    items,
    terms,
    totalMinor,
  });
  await phone.sync();
  await fx.save('products', 'tea', { priceMinor: 1 });
  await fx.send(
    fx.driver,
    stray,
    order,
    delivery,
    fx.command('invoice.void', { invoiceId: delivery.id, reason: 'Wrong shop' }),
    fx.command('payment.receive', { customerId, amountMinor: 100, method: 'cash' }),
    fx.command('payment.receive', { customerId, amountMinor: 100, method: 'cheque' }),
    fx.command('expense.add', { category: 'Fuel', amountMinor: 50 }),
    fx.command('cashDay.close', { day, openingMinor: 0, countedMinor: 50, handedInMinor: 0 }),
  );
  await fx.save('customers', 'madina', { routeId: 'south' });
  await fx.save('customers', 'noor', { routeId: 'north' });
  for (const mirror of [phone, new Mirror(fx.office, fx.driver)]) await mirror.sync();
  await maintain(fx.office, fx.companyId);
  await statement(fx.office, fx.booker, customerId, { from: day, to: day });
  await tradeByDay(fx.office, fx.booker, { from: day, to: day });
}

it('never walks the company’s whole history to run a command or a sync', async () => {
  const selects: string[] = [];
  const database = new Database(':memory:');
  const prepare = database.prepare.bind(database);
  database.prepare = ((text: string) => (selects.push(text), prepare(text))) as typeof prepare;
  const office = await openOffice({ ...openSqlite(database), now: () => TEST_NOW, randomBytes });
  await tradeForADay(await createFixture(office, { deliverLater: true, trackStock: true }));

  const steps = selects
    .filter((text) => /^\s*select/.test(text) && !text.includes('pragma'))
    .flatMap((text) => {
      const nulls = Array.from(text.matchAll(/\?/g), () => null);
      const plan = prepare(`explain query plan ${text}`).all(nulls) as { detail: string }[];
      return plan
        .filter(({ detail }) => GROWING.test(detail))
        .map(({ detail }) => ({ detail, text }));
    });

  expect(steps.length).toBeGreaterThan(40);
  expect(steps.filter(({ detail }) => !NARROW.test(detail))).toEqual([]);
});
