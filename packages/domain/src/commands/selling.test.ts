import { describe, expect, it } from 'vitest';
import { quoteDelivery } from '../pricing/quote';
import type { Offer } from '../records';
import { Books, gist } from '../testing/books';
import { RECORD_DEFAULTS } from './record-defaults';

function delivery(books: Books, orderId: string, quantity: number) {
  const { quote } = quoteDelivery(books.get('orders', orderId), [quantity * 1000]);
  return { ...quote, orderId, customerId: 'shop', number: `D-${quantity}` };
}

function giveBack(quantity: number, damaged = false) {
  const lines = [{ line: 0, unitsMilli: quantity * 1000, damaged }];
  return { invoiceId: 'o', customerId: 'shop', number: `C-${quantity}`, lines, reason: '' };
}

describe('booking', () => {
  it('makes the order, its invoice, the sale and the visit at once', async () => {
    const books = new Books();
    expect(gist(await books.send('order.book', books.booking(2), { id: 'o' }))).toBe('accepted');
    expect(books.get('orders', 'o')).toMatchObject({ state: 'billed', totalMinor: 23_400 });
    expect(books.get('invoices', 'o').totalMinor).toBe(23_400);
    expect([books.balance(), books.all('visits').length]).toEqual([23_400, 1]);
  });

  it('M5: a carton and two pieces have their own prices', async () => {
    const books = new Books();
    const carton = {
      name: 'Carton',
      factor: 24,
      priceMinor: 115_000,
      barcode: '',
      groupPrices: {},
    };
    books.change('products', 'tea', { priceMinor: 5000, packs: [carton] });
    const booking = books.booking([
      { productId: 'tea', pack: 'Carton', qtyMilli: 1000 },
      { productId: 'tea', qtyMilli: 2000 },
    ]);
    books.change('company', 'co', { trackStock: true });
    expect(gist(await books.send('order.book', booking, { id: 'o' }))).toBe('accepted');
    expect(books.get('invoices', 'o').subtotalMinor).toBe(125_000);
    expect(books.get('stockLevels', 'tea').qtyMilli).toBe(-26_000);
  });

  it('reverses a rejected order from the field, and stores nothing of a direct one', async () => {
    const books = new Books();
    const wrong = { ...books.booking(2), totalMinor: 23_399 };
    expect(gist(await books.send('order.book', wrong, { origin: 'direct' }))).toBe(
      'rejected total_mismatch',
    );
    expect(books.all('orders')).toEqual([]);

    const booking = books.booking(2);
    books.change('products', 'tea', { active: false });
    expect(gist(await books.send('order.book', booking))).toBe('rejected inactive_product');
    expect(books.all('ledger').map((entry) => entry.amountMinor)).toEqual([23_400, -23_400]);
    expect(books.all('invoices')).toEqual([]);
  });

  it('lets an old price and tax stand, and flags those that were never in force', async () => {
    const books = new Books();
    const [before, invented] = [books.booking(1), books.booking(1)];
    await books.asOffice('record.save', {
      table: 'products',
      id: 'tea',
      fields: { priceMinor: 12_000 },
    });
    await books.asOffice('record.save', { table: 'taxRates', id: 'gst', fields: { percent: 18 } });
    expect(gist(await books.send('order.book', before))).toBe('accepted');

    const items = [{ productId: 'tea', qtyMilli: 1000, priceMinor: 9000, taxPercent: 0 }];
    const verdict = await books.send('order.book', { ...invented, items, totalMinor: 9000 });
    expect(gist(verdict)).toBe('accepted price_not_in_force tax_not_in_force');
  });

  it('flags a scheme that the office never offered, and a number used twice', async () => {
    const books = new Books();
    const offer: Offer = { kind: 'orderValue', slabs: [{ fromMinor: 0, percent: 50 }] };
    const booking = {
      ...books.booking(2),
      terms: { schemes: [{ id: 's', name: 'Half', offer }] },
      totalMinor: 11_700,
    };
    expect(gist(await books.send('order.book', booking))).toBe('accepted scheme_not_in_force');
    books.put('schemes', { ...RECORD_DEFAULTS.schemes, id: 's', name: 'Half', offer });
    expect(gist(await books.send('order.book', booking))).toBe('accepted duplicate_number');
  });

  it('flags a shop that was the user’s, and holds one that never was', async () => {
    const books = new Books();
    await books.asOffice('route.arrange', { routeId: 'other', customerIds: ['shop'] });
    expect(gist(await books.send('order.book', books.booking(1)))).toBe('accepted shop_moved');
    const trespass = books.booking(1, 'stranger');
    expect(gist(await books.send('order.book', trespass))).toBe('held not_your_route');
    expect(books.balance('stranger')).toBe(0);
    expect(gist(await books.send('order.book', trespass, { approved: true }))).toBe('accepted');
  });

  it('blocks a broken credit limit on the phone only', async () => {
    const books = new Books({ creditPolicy: 'block' });
    books.change('customers', 'shop', { creditLimitMinor: 23_400 });
    const onPhone = { origin: 'phone' } as const;
    expect(gist(await books.send('order.book', books.booking(2), onPhone))).toBe('accepted');
    expect(gist(await books.send('order.book', books.booking(1), onPhone))).toBe(
      'rejected over_credit_limit',
    );
    expect(gist(await books.send('order.book', books.booking(1)))).toBe(
      'accepted over_credit_limit',
    );
  });

  it('keeps its old verdict after a restore, unless its product was lost', async () => {
    const books = new Books();
    const booking = books.booking(1);
    const prior = { status: 'accepted' } as const;
    books.change('products', 'tea', { active: false });
    expect(gist(await books.send('order.book', booking, { prior }))).toBe(
      'accepted inactive_product',
    );
    const lost = { ...booking, items: [{ ...booking.items[0]!, productId: 'lost' }] };
    expect(gist(await books.send('order.book', lost, { prior }))).toBe('held unknown_product');
  });
});

describe('delivering later', () => {
  it('M7: 25 booked bring 2 free, and 11 delivered bring none', async () => {
    const books = new Books({ deliverLater: true });
    const offer: Offer = {
      kind: 'free',
      productId: 'tea',
      buyMilli: 12_000,
      freeProductId: 'tea',
      freeMilli: 1000,
    };
    books.put('schemes', { ...RECORD_DEFAULTS.schemes, id: 's', name: '12 + 1', offer });
    await books.send('order.book', books.booking(25), { id: 'o' });
    expect(books.get('orders', 'o').lines).toMatchObject([
      { qtyMilli: 25_000 },
      { qtyMilli: 2000, free: true },
    ]);
    expect(books.balance()).toBe(0);

    expect(gist(await books.send('order.deliver', delivery(books, 'o', 11), { id: 'i' }))).toBe(
      'accepted',
    );
    expect(books.get('invoices', 'i').lines).toMatchObject([
      { qtyMilli: 11_000, netMinor: 110_000 },
    ]);
    expect(gist(await books.send('order.deliver', delivery(books, 'o', 25)))).toBe(
      'held already_delivered',
    );
    expect(books.balance()).toBe(128_700);
  });

  it('bills goods that were handed over after the office cancelled, and flags it', async () => {
    const books = new Books({ deliverLater: true });
    await books.send('order.book', books.booking(2), { id: 'o' });
    const handedOver = delivery(books, 'o', 2);
    await books.asOffice('order.cancel', { orderId: 'o', reason: 'No stock' });
    expect(gist(await books.send('order.deliver', handedOver))).toBe('accepted order_changed');
    expect(gist(await books.asOffice('order.cancel', { orderId: 'o', reason: 'Again' }))).toBe(
      'rejected order_not_open',
    );
    expect(books.balance()).toBe(23_400);
  });
});

describe('taking goods back', () => {
  it('M6: credits the price charged, and no more than was sold', async () => {
    const books = new Books();
    books.change('products', 'tea', { priceMinor: 9000 });
    books.change('taxRates', 'gst', { percent: 18 });
    await books.send('order.book', books.booking(10), { id: 'o' });
    books.change('products', 'tea', { priceMinor: 10_000 });

    await books.send('invoice.return', giveBack(2), { id: 'r' });
    expect(books.get('invoices', 'r').totalMinor).toBe(21_240);
    expect(gist(await books.send('invoice.return', giveBack(9), { origin: 'phone' }))).toBe(
      'rejected excess_return',
    );
    expect(gist(await books.send('invoice.return', giveBack(9)))).toBe('held excess_return');
    expect(books.balance()).toBe(106_200 - 21_240);
  });

  it('voids what returns have left, once, and restocks all but damaged goods', async () => {
    const books = new Books({ trackStock: true });
    await books.asOffice('stock.record', {
      kind: 'count',
      lines: [{ productId: 'tea', qtyMilli: 50_000 }],
    });
    await books.send('order.book', books.booking(10), { id: 'o' });
    await books.send('invoice.return', giveBack(3, true));
    const voiding = { invoiceId: 'o', reason: 'Wrong shop' };
    expect(gist(await books.send('invoice.void', voiding))).toBe('accepted field_void');
    expect(gist(await books.asOffice('invoice.void', voiding))).toBe('rejected already_reversed');
    expect([books.balance(), books.get('stockLevels', 'tea').qtyMilli]).toEqual([0, 47_000]);
  });
});
