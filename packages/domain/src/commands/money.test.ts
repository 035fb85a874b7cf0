import { expect, it } from 'vitest';
import { registerOf } from '../accounts/register';
import { Books, gist, TODAY } from '../testing/books';

const cash = (amountMinor: number, customerId = 'shop') =>
  ({ customerId, number: `R-${amountMinor}`, amountMinor, method: 'cash' }) as const;

const inRegister = (books: Books) => books.all('cashEntries').map((entry) => entry.amountMinor);

it('M4: a cheque that bounces twice is reversed once, outside the register', async () => {
  const books = new Books();
  await books.asOffice('opening.post', { customerId: 'shop', amountMinor: 500_000 });
  await books.send('payment.receive', { ...cash(500_000), method: 'cheque' }, { id: 'q' });
  expect(books.balance()).toBe(0);
  for (let time = 0; time < 2; time++) {
    expect(gist(await books.asOffice('cheque.settle', { chequeId: 'q', state: 'bounced' }))).toBe(
      'accepted',
    );
  }
  expect(books.all('ledger').map((entry) => entry.type)).toEqual([
    'opening',
    'payment',
    'reversal',
  ]);
  expect([books.balance(), inRegister(books)]).toEqual([500_000, []]);
  expect(gist(await books.asOffice('payment.void', { entryId: 'q', reason: 'x' }))).toBe(
    'rejected already_reversed',
  );
});

it('counts held cash in the register, but not yet in a ledger', async () => {
  const books = new Books();
  expect(gist(await books.send('payment.receive', cash(200, 'lost')))).toBe(
    'held unknown_customer',
  );
  expect([books.all('ledger'), inRegister(books)]).toEqual([[], [200]]);
});

it('moves no cash for a write-off, and takes a refund or a void out of the register', async () => {
  const books = new Books();
  expect(gist(await books.send('adjustment.post', { customerId: 'shop', amountMinor: -50 }))).toBe(
    'accepted field_adjustment',
  );
  await books.send('adjustment.post', { customerId: 'shop', amountMinor: 30, method: 'cash' });
  await books.send('payment.receive', cash(200), { id: 'p' });
  await books.send('payment.void', { entryId: 'p', reason: 'Twice' });
  expect([books.balance(), inRegister(books)]).toEqual([-20, [-30, 200, -200]]);

  books.change('company', 'co', { fieldAdjustments: false });
  expect(gist(await books.send('adjustment.post', { customerId: 'shop', amountMinor: -50 }))).toBe(
    'held adjustments_withdrawn',
  );
});

it('freezes a closed day, and shows a later entry as an amendment', async () => {
  const books = new Books();
  await books.send('payment.receive', cash(400));
  await books.send('expense.add', { category: 'Fuel', amountMinor: 50 });
  const count = { day: TODAY, openingMinor: 1000, countedMinor: 1340, handedInMinor: 0 };
  await books.send('cashDay.close', count);
  await books.send('payment.receive', cash(70));
  expect(gist(await books.send('cashDay.close', count))).toBe('rejected day_closed');

  const [day] = books.all('cashDays');
  expect(day?.differenceMinor).toBe(-10);
  expect(registerOf(day, books.all('cashEntries'), books.all('expenses'))).toMatchObject({
    expectedMinor: 1350,
    amendment: { collectedMinor: 70, expensesMinor: 0 },
  });
});

it('posts one opening balance for a shop, and flags a date in the future', async () => {
  const books = new Books();
  const shop = {
    customerId: 'new',
    name: 'New',
    phone: '',
    area: '',
    routeId: 'mine',
    priceGroupId: null,
  };
  await books.send('customer.add', { ...shop, openingMinor: 500 });
  expect(gist(await books.asOffice('opening.post', { customerId: 'new', amountMinor: 500 }))).toBe(
    'rejected opening_exists',
  );
  expect(books.balance('new')).toBe(500);
  expect(gist(await books.send('payment.receive', cash(1), { day: '2031-01-01' }))).toBe(
    'accepted future_date',
  );
});
