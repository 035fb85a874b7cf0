import { addDays, type Expense } from '@fob/domain';
import { LIST_LIMITS, type ListFilter, type ListName, type ListQuery } from '@fob/protocol';
import { expect, it } from 'vitest';
import { settle } from '../commands/review';
import { sync } from '../feed/sync';
import { maintain } from '../history/maintain';
import { createFixture, describeEachDatabase, type Fixture, TEST_NOW } from '../testing';
import { writeCompany } from '../write-company';
import { LIST_NAMES, QueryError, readList, streamList } from '.';

const DAY_MS = 86_400_000;

const page = <L extends ListName>(fx: Fixture, list: L, query?: ListQuery) =>
  readList(fx.office, fx.companyId, list, query);

async function ids(fx: Fixture, list: ListName, filter?: ListFilter, query?: ListQuery) {
  return (await page(fx, list, { filter, ...query })).items.map(({ id }) => id);
}

const payment = (fx: Fixture, customerId: string, amountMinor: number) =>
  fx.command('payment.receive', { customerId, amountMinor, method: 'cash' });

describeEachDatabase('lists', (open) => {
  it('pages, sorts and filters, and names the records that a row points to', async () => {
    const fx = await createFixture(await open());
    expect(await page(fx, 'customers', { limit: 1 })).toMatchObject({
      items: [{ name: 'Madina Store', names: { routeId: 'North', priceGroupId: 'Retail' } }],
      total: 3,
      capped: false,
    });
    expect(await ids(fx, 'customers', {}, { offset: 1 })).toEqual(['noor', 'karim']);
    expect(await ids(fx, 'customers', { routeId: 'north', priceGroupId: null })).toEqual(['karim']);
    expect(await ids(fx, 'products', { id: ['tea', 'salt', 'none'] })).toEqual(['salt', 'tea']);
    expect(await ids(fx, 'products', { active: false })).toEqual([]);
    const dearestFirst = { sort: 'priceMinor', order: 'desc' } as const;
    expect(await ids(fx, 'products', {}, dearestFirst)).toEqual(['tea', 'soap', 'salt']);
  });

  it('shows nothing of another company in any list', async () => {
    const office = await open();
    const [ours, theirs] = [await createFixture(office), await createFixture(office)];
    const totals = () => Promise.all(LIST_NAMES.map((list) => page(ours, list)));
    const before = await totals();
    await theirs.save('company', theirs.companyId, { trackStock: true });
    await theirs.save('customers', 'madina', { name: 'Their shop' });
    await theirs.send(
      theirs.booker,
      await theirs.order('madina', { tea: 1 }),
      payment(theirs, 'madina', 5),
    );
    expect(await totals()).toEqual(before);
    expect((await page(theirs, 'orders')).items[0]?.names.customerId).toBe('Their shop');
  });

  it.each<[string, ListQuery]>([
    ['sort', { sort: 'lines' }],
    ['sort', { sort: 'constructor' }],
    ['filter', { filter: { '"id" is not null or "id"': 'x' } }],
    ['filter', { filter: { toString: 'x' } }],
    ['filter.from', { filter: { from: '2026-02-30' } }],
    ['filter.state', { filter: { state: true } }],
    ['offset', { offset: LIST_LIMITS.reachRows }],
  ])('refuses a bad %s: %j', async (field, query) => {
    const error: unknown = await page(await createFixture(await open()), 'orders', query).catch(
      (e: unknown) => e,
    );
    expect(error).toBeInstanceOf(QueryError);
    expect(error).toMatchObject({ field });
  });

  it('T2: searches without regard to case, word order or Urdu and Arabic letters', async () => {
    const fx = await createFixture(await open());
    await fx.save('customers', 'amin', { name: 'أمين', phone: '0300 1234567' });
    await fx.save('routes', 'east', { name: 'كريم بلاك' });
    expect(await ids(fx, 'customers', { q: 'امین' })).toEqual(['amin']);
    expect(await ids(fx, 'customers', { q: 'كريم' })).toEqual(['karim']);
    expect(await ids(fx, 'customers', { q: '۱۲۳۴۵' })).toEqual(['amin']);
    expect(await ids(fx, 'customers', { q: ' STORE mad' })).toEqual(['madina']);
    expect(await ids(fx, 'routes', { q: 'کریم' })).toEqual(['east']);
    expect(await ids(fx, 'routes', { q: ' ' })).toHaveLength(3);
  });

  it('takes wildcards and quotes in a search as the characters that they are', async () => {
    const fx = await createFixture(await open());
    await fx.save('products', 'odd', { sku: 'O1', name: `50%_off 'x' \\ "y"`, priceMinor: 1 });
    for (const q of ['%', '_', "'", '\\', '"y"']) {
      expect(await ids(fx, 'products', { q })).toEqual(['odd']);
      expect(await ids(fx, 'orders', { q })).toEqual([]);
    }
  });

  it('lists documents newest first, and finds them by shop, number, day, route and state', async () => {
    let now = TEST_NOW;
    const fx = await createFixture(await open({ now: () => now }), { deliverLater: true });
    const first = await fx.order('madina', { tea: 1 });
    now += DAY_MS;
    const second = await fx.order('karim', { tea: 2 });
    now += 1000;
    const third = await fx.order('noor', { tea: 3 });
    await fx.send(fx.booker, first, second);
    await fx.send(fx.otherBooker, third);
    await fx.act('order.cancel', { orderId: second.id, reason: 'Twice' });

    expect(await ids(fx, 'orders')).toEqual([third.id, second.id, first.id]);
    expect(await ids(fx, 'orders', { q: 'كريم' })).toEqual([second.id]);
    expect(await ids(fx, 'orders', { q: third.payload.number.toLowerCase() })).toEqual([third.id]);
    expect(await ids(fx, 'orders', { q: 'test' })).toHaveLength(3);
    expect(await ids(fx, 'orders', { to: first.day })).toEqual([first.id]);
    expect(await ids(fx, 'orders', { from: second.day, routeId: 'north' })).toEqual([second.id]);
    expect(await ids(fx, 'orders', { state: 'open', userId: 'booker' })).toEqual([first.id]);
    expect(await ids(fx, 'orders', { state: ['billed', 'cancelled'] })).toEqual([second.id]);
  });

  it('gives a shop its whole balance after old entries are brought forward', async () => {
    let now = TEST_NOW;
    const fx = await createFixture(await open({ now: () => now }));
    await fx.send(fx.booker, await fx.order('madina', { tea: 2 }));
    now += 200 * DAY_MS;
    await maintain(fx.office, fx.companyId);
    await fx.send(fx.booker, payment(fx, 'madina', 3400));
    expect(await fx.rows('broughtForward')).toHaveLength(1);
    expect((await page(fx, 'customers')).items.map((shop) => shop.balanceMinor)).toEqual([
      20_000, 0, 0,
    ]);
  });

  it('marks a reversed entry, and shows what changed in a register after it closed', async () => {
    const fx = await createFixture(await open());
    const paid = payment(fx, 'madina', 30_000);
    const count = { day: paid.day, openingMinor: 1000, countedMinor: 30_500, handedInMinor: 0 };
    await fx.send(fx.booker, paid, fx.command('cashDay.close', count));
    await fx.act('payment.void', { entryId: paid.id, reason: 'Wrong shop' });

    const { items } = await page(fx, 'ledger', { filter: { movesMoney: true } });
    expect(items).toMatchObject([
      { type: 'reversal', reversed: false },
      { type: 'payment', reversed: true },
    ]);
    const days = await page(fx, 'cashDays', { filter: { differs: true, awaitsCashier: true } });
    expect(days.items[0]?.register).toMatchObject({
      expectedMinor: 31_000,
      amendment: { collectedMinor: -30_000, expensesMinor: 0 },
    });
  });

  it('lists the audit trail by the company’s days, with the name of what was changed', async () => {
    // A minute before midnight in Lahore, and then midnight.
    let now = Date.parse('2026-03-10T23:59:00+05:00');
    const fx = await createFixture(await open({ now: () => now }));
    await fx.save('products', 'tea', { priceMinor: 11_000 });
    now += 60_000;
    await fx.act('price.set', { productId: 'soap', priceGroupId: 'retail', priceMinor: null });
    const subjects = async (filter: ListFilter) =>
      (await page(fx, 'audit', { filter })).items.map((row) => row.subject);
    expect(await subjects({ userId: 'admin' })).toEqual(['Soap', 'Tea']);
    expect(await subjects({ to: '2026-03-10' })).toEqual(['Tea']);
    expect(await subjects({ from: '2026-03-11' })).toEqual(['Soap']);
  });

  it('lists what waits for review until it is settled, and each phone’s backlog', async () => {
    const fx = await createFixture(await open());
    const held = await fx.order('nowhere', { tea: 1 });
    const adjustment = fx.command('adjustment.post', { customerId: 'madina', amountMinor: -100 });
    const commands = [held, adjustment, payment(fx, 'madina', 1)];
    await sync(fx.office, fx.booker, { cursor: null, commands, backlog: 7 }, 'phone-1');
    await fx.office.idle();
    await settle(fx.office, fx.admin, adjustment.id, { action: 'dismiss', note: 'Agreed' });

    expect((await page(fx, 'reviews', { filter: { open: true } })).items).toMatchObject([
      { id: held.id, kind: 'held', reasons: [{ code: 'unknown_customer' }] },
    ]);
    expect((await page(fx, 'reviews', { filter: { open: false } })).items).toMatchObject([
      { kind: 'adjustment', reviewNote: 'Agreed', names: { reviewedBy: 'admin' } },
    ]);
    expect((await page(fx, 'phones')).items).toMatchObject([{ id: 'phone-1', backlog: 7 }]);
  });

  it('stops counting at its reach, and still streams every row once and in order', async () => {
    const fx = await createFixture(await open());
    const expenses = Array.from({ length: 20_005 }, (_, i): Expense => {
      const day = addDays('2026-01-01', i % 3);
      const spent = { amountMinor: 1, category: i === 7 ? 'Toll' : 'Fuel', note: '' };
      return { id: `e${i}`, userId: 'booker', day, at: i % 2, cashDayId: day, ...spent };
    });
    await writeCompany(fx.office, fx.companyId, (write) => write.put('expenses', expenses));
    const key = ({ day, at, id }: Expense) => `${day} ${at} ${id}`;
    const inOrder = expenses.map(key).sort();

    const newest = await page(fx, 'expenses', { offset: 2, limit: 2 });
    expect(newest).toMatchObject({ total: LIST_LIMITS.reachRows, capped: true });
    expect(newest.items.map(key)).toEqual(inOrder.slice(-4, -2).reverse());
    expect(await ids(fx, 'expenses', { category: 'Toll' })).toEqual(['e7']);
    const streamed = [];
    for await (const rows of streamList(fx.office, fx.companyId, 'expenses')) {
      streamed.push(...rows.map(key));
    }
    expect(streamed).toEqual(inOrder);
  });
});
