import { expect, it } from 'vitest';
import { Books, gist } from '../testing/books';
import type { SaveRecord } from './payloads';

it('lets only an admin edit records', async () => {
  const books = new Books();
  const verdict = await books.send('record.save', {
    table: 'users',
    id: 'booker',
    fields: { role: 'admin' },
  });
  expect([gist(verdict), books.get('users', 'booker').role]).toEqual([
    'rejected not_allowed',
    'booker',
  ]);
});

it.each<[SaveRecord, string, string]>([
  [
    { table: 'products', id: 'new', fields: { name: 'Other', sku: 't1' } },
    'duplicate_value',
    'sku',
  ],
  [{ table: 'products', id: 'tea', fields: { brandId: 'none' } }, 'unknown_record', 'brandId'],
  [{ table: 'routes', id: 'new', fields: { name: ' mine' } }, 'duplicate_value', 'name'],
  [{ table: 'customers', id: 'shop', fields: { name: ' ' } }, 'required', 'name'],
  [{ table: 'users', id: 'admin', fields: { active: false } }, 'last_admin', 'active'],
  [{ table: 'company', id: 'co', fields: { timeZone: 'Lahore' } }, 'invalid', 'timeZone'],
  [{ table: 'company', id: 'another', fields: { name: 'Theirs' } }, 'unknown_record', 'id'],
])('refuses %j as %s', async (save, code, field) => {
  expect(await new Books().asOffice('record.save', save)).toMatchObject({
    reason: { code, field },
  });
});

it('removes a price group with its prices, once no shop is in it', async () => {
  const books = new Books();
  await books.asOffice('price.set', { productId: 'tea', priceGroupId: 'trade', priceMinor: 9000 });
  books.change('customers', 'shop', { priceGroupId: 'trade' });
  expect(books.booking(1).items[0]?.priceMinor).toBe(9000);
  const removal = { table: 'priceGroups', id: 'trade' } as const;
  expect(gist(await books.asOffice('record.remove', removal))).toBe('rejected in_use');

  books.change('customers', 'shop', { priceGroupId: null });
  expect(gist(await books.asOffice('record.remove', removal))).toBe('accepted');
  expect(books.get('products', 'tea').groupPrices).toEqual({});
});

it('puts arranged shops first, and keeps the route’s others behind them', async () => {
  const books = new Books();
  await books.asOffice('route.arrange', { routeId: 'mine', customerIds: ['stranger'] });
  expect(books.all('customers')).toMatchObject([
    { id: 'shop', routeId: 'mine', position: 2 },
    { id: 'stranger', routeId: 'mine', position: 1 },
  ]);
});
