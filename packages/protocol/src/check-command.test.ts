import { addDays, isDay, LIMITS } from '@fob/domain';
import { expect, it } from 'vitest';
import { checkCommand } from './check-command';

const item = { productId: 'p', qtyMilli: 2000, priceMinor: 10_000, taxPercent: 17 };
const booking = { customerId: 'c', number: 'A-1', items: [item], terms: {}, totalMinor: 23_400 };
const command = (payload: object, more = {}) => ({
  id: 'k',
  kind: 'order.book',
  v: 1,
  at: 0,
  day: '2026-03-10',
  payload,
  ...more,
});

it('passes a well-formed command, whatever script its text is in', () => {
  expect(checkCommand(command({ ...booking, note: 'چائے 🍵 <b>' }))).toBeUndefined();
});

it.each([
  [command({ ...booking, items: [] }), 'required', 'items'],
  [command({ ...booking, items: [{ ...item, qtyMilli: 0 }] }), 'invalid', 'items.0.qtyMilli'],
  [command({ ...booking, items: Array(LIMITS.orderLines + 1).fill(item) }), 'too_large', 'items'],
  [command({ ...booking, totalMinor: 234.5 }), 'invalid', 'totalMinor'],
  [command({ ...booking, note: 'a\0b' }), 'invalid', 'note'],
  [command({ ...booking, note: '\ud83c' }), 'invalid', 'note'],
  [command({ ...booking, userId: 'other' }), 'invalid', 'userId'],
  [command(booking, { id: 'k:e' }), 'invalid', 'id'],
  [command(booking, { v: 2 }), 'invalid', 'v'],
  [command(booking, { kind: 'constructor' }), 'invalid', 'kind'],
  [
    command({ table: 'company', id: 'c', fields: { currency: 'USD' } }, { kind: 'record.save' }),
    'invalid',
    'currency',
  ],
  [null, 'invalid', 'kind'],
])('names the field of malformed command %#', (malformed, code, field) => {
  expect(checkCommand(malformed)).toEqual({ code, field });
});

it('takes exactly the dates that exist', () => {
  const real = Array.from({ length: 1500 }, (_, i) => addDays('2026-01-01', i));
  const doubtful = real.flatMap((day) =>
    day.endsWith('28') ? ['29', '30', '31', '32'].map((d) => day.slice(0, 8) + d) : [],
  );
  for (const day of [...real, ...doubtful, '1969-12-31', '2100-01-01']) {
    expect(checkCommand(command(booking, { day })) === undefined, day).toBe(isDay(day));
  }
});
