import { LIMITS, type Payloads, RECORD_DEFAULTS } from '@fob/domain';
import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { queries } from '../queries';
import { sqliteDialect } from '../testing';
import { ScriptedOffice } from '../testing/scripted-office';

function payment(id: string, fields: Partial<Payloads['payment.receive']> = {}) {
  const payload = { customerId: 'karim', amountMinor: 200, method: 'cash' as const, ...fields };
  return { id, kind: 'payment.receive' as const, payload };
}

function order(id: string, lines = 1, productId = 'salt') {
  const items = Array(lines).fill({ productId, qtyMilli: 1000, priceMinor: 5000, taxPercent: 0 });
  const payload = { customerId: 'karim', items, terms: {}, totalMinor: 5000 * lines };
  return { id, kind: 'order.book' as const, payload };
}

function officeWithSalt(...settings: ConstructorParameters<typeof ScriptedOffice>) {
  const office = new ScriptedOffice(...settings);
  office.send('products', {
    ...RECORD_DEFAULTS.products,
    id: 'salt',
    name: 'Salt',
    priceMinor: 5000,
  });
  return office;
}

it('numbers each series on its own, and spends no number on a refusal or a preview', async () => {
  const device = await officeWithSalt().phone();
  await device.submit(order('refused', 1, 'no-such-product'));
  await device.preview(order('previewed'));
  const results = [
    await device.submit(order('a')),
    await device.submit(payment('b')),
    await device.submit(order('c')),
  ];
  expect(results.map((result) => result.ok && result.command.payload.number)).toEqual([
    'A7-000001',
    'A7-R000001',
    'A7-000002',
  ]);
  expect(device.sync.status().pending).toBe(3);
});

it('takes a double tap for one command, and refuses other content under its id', async () => {
  const device = await new ScriptedOffice().phone();
  const [first, second] = await Promise.all([
    device.submit(payment('a')),
    device.submit(payment('a')),
  ]);
  expect(second).toEqual(first);
  expect(await device.submit(payment('a', { amountMinor: 300 }))).toEqual({
    ok: false,
    reason: { code: 'duplicate_value', field: 'id' },
  });
  expect((await device.read(queries.account('karim')))?.balanceMinor).toBe(-200);
});

it.each([
  ['an amount that is no number', payment('a', { amountMinor: NaN }), 'invalid', 'amountMinor'],
  [
    'too large an amount',
    payment('a', { amountMinor: LIMITS.amountMinor + 1 }),
    'too_large',
    'amountMinor',
  ],
  [
    'too long a note',
    payment('a', { note: 'x'.repeat(LIMITS.noteChars + 1) }),
    'too_large',
    'note',
  ],
  ['too many lines', order('a', LIMITS.orderLines + 1), 'too_large', 'items'],
  ['too many bytes', payment('a', { note: 'ک'.repeat(300_000) }), 'too_large', undefined],
  ['an unknown shop', payment('a', { customerId: 'nobody' }), 'unknown_customer', 'customerId'],
])('queues nothing with %s', async (_, submission, code, field) => {
  const device = await officeWithSalt().phone();
  expect(await device.submit<'order.book' | 'payment.receive'>(submission)).toEqual({
    ok: false,
    reason: { code, field },
  });
  expect(await device.read(queries.queue())).toEqual([]);
});

it('warns of a credit limit, or refuses, as the company chooses', async () => {
  const answers = [];
  for (const creditPolicy of ['warn', 'block'] as const) {
    const office = officeWithSalt({ creditPolicy });
    office.send('customers', {
      ...RECORD_DEFAULTS.customers,
      id: 'karim',
      routeId: 'north',
      creditLimitMinor: 4999,
    });
    answers.push(await (await office.phone()).preview(order('a')));
  }
  const reason = { code: 'over_credit_limit' };
  expect(answers).toMatchObject([
    { ok: true, flags: [reason] },
    { ok: false, reason },
  ]);
});

it('keeps the largest amount exact', async () => {
  const device = await new ScriptedOffice().phone();
  await device.submit(payment('a', { amountMinor: LIMITS.amountMinor - 1 }));
  expect((await device.read(queries.register())).collectedMinor).toBe(LIMITS.amountMinor - 1);
});

it('stores a command, its number and the end of its draft together, or not at all', async () => {
  const database = new Database(':memory:');
  const device = await officeWithSalt().phone({ dialect: sqliteDialect(database) });
  await device.drafts.save('cart', { salt: 1 });
  const large = { ...order('a', 400), clearDraft: 'cart' };

  database.pragma('max_page_count = 1');
  await expect(device.submit(large)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await device.drafts.load('cart')).toEqual({ salt: 1 });
  expect(await device.read(queries.shopOrders('karim'))).toEqual([]);

  database.pragma('max_page_count = 100000');
  expect(await device.submit(large)).toMatchObject({
    command: { payload: { number: 'A7-000001' } },
  });
  expect(await device.read(queries.draft('cart'))).toBeUndefined();
});
