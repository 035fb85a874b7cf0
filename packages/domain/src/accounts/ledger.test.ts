import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumOf } from '../arithmetic';
import { ledgerEntry, reversalOf } from '../commands/postings';
import { addDays } from '../days';
import type { EntryType, LedgerEntry } from '../records';
import { ageingOf, balanceAround, EMPTY_ACCOUNT, settle, statementOf } from './ledger';

function entry(
  id: string,
  type: EntryType,
  day: string,
  amountMinor: number,
  more: Partial<LedgerEntry> = {},
) {
  const invoiceId = type === 'sale' ? id : null;
  return ledgerEntry(
    { id, customerId: 's', userId: 'u', day, at: 0 },
    { type, amountMinor, invoiceId, ...more },
  );
}

const openOf = (entries: LedgerEntry[]) =>
  settle(EMPTY_ACCOUNT, entries).openItems.map((item) => [item.entryId, item.openMinor]);

const old = entry('old', 'sale', '2026-01-01', 500, { dueDay: '2026-01-31' });
const recent = entry('recent', 'sale', '2026-03-01', 300);

it('M3: a statement starts from the balance brought forward', () => {
  const entries = [
    entry('c', 'payment', '2026-02-01', -20_000),
    entry('a', 'opening', '2026-01-01', 50_000),
    entry('b', 'sale', '2026-01-20', 30_000),
  ];
  expect(
    statementOf(EMPTY_ACCOUNT, entries, { from: '2026-02-01', to: '2026-02-28' }),
  ).toMatchObject({
    broughtForwardMinor: 80_000,
    lines: [{ entry: { amountMinor: -20_000 }, balanceMinor: 60_000 }],
    closingMinor: 60_000,
  });
  expect(balanceAround(EMPTY_ACCOUNT, entries, 'b')).toEqual({
    previousMinor: 50_000,
    newMinor: 80_000,
  });
});

it('settles the oldest invoice, or the chosen one and then the oldest', () => {
  const payment = entry('p', 'payment', '2026-03-05', -400);
  expect(openOf([old, recent, payment])).toEqual([
    ['old', 100],
    ['recent', 300],
  ]);
  expect(openOf([old, recent, { ...payment, invoiceId: 'recent' }])).toEqual([['old', 400]]);
});

it('keeps an invoice’s age when the cheque that paid it bounces', () => {
  const cheque = entry('p', 'payment', '2026-03-05', -500);
  const bounce = reversalOf(cheque, { id: 'b', day: '2026-03-09', at: 1 }, '');
  expect(ageingOf(settle(EMPTY_ACCOUNT, [old, recent, cheque, bounce]), '2026-03-10')).toEqual({
    buckets: [300, 0, 500, 0],
    advanceMinor: 0,
    overdueMinor: 500,
  });
});

it('has ageing that adds up to the balance, wherever history is cut', () => {
  const posting = fc.record({
    day: fc.integer({ min: 0, max: 200 }),
    amount: fc.integer({ min: -900, max: 900 }),
    invoice: fc.nat(20),
    reversedAfter: fc.option(fc.nat(60)),
  });
  fc.assert(
    fc.property(fc.array(posting, { maxLength: 20 }), fc.nat(200), (postings, cut) => {
      const dayAt = (days: number) => addDays('2026-01-01', days);
      const entries = postings.flatMap(({ day, amount, invoice, reversedAfter }, i) => {
        const made = entry(
          `e${i}`,
          amount > 0 ? 'sale' : 'payment',
          dayAt(day),
          amount,
          amount > 0 ? {} : { invoiceId: `e${invoice}` },
        );
        return reversedAfter === null
          ? [made]
          : [made, reversalOf(made, { id: '', at: 0, day: dayAt(day + reversedAfter) }, '')];
      });
      const start = settle(
        EMPTY_ACCOUNT,
        entries.filter(({ day }) => day < dayAt(cut)),
      );
      const account = settle(
        start,
        entries.filter(({ day }) => day >= dayAt(cut)),
      );
      const { buckets, advanceMinor } = ageingOf(account, dayAt(260));
      expect(account.balanceMinor).toBe(sumOf(entries, (made) => made.amountMinor));
      expect(sumOf(buckets, Number) + advanceMinor).toBe(account.balanceMinor);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

it('settles a partly returned invoice with the void of its rest', () => {
  const returned = entry('c', 'return', '2026-03-02', -100, { invoiceId: 'recent' });
  const voided = entry('v', 'reversal', '2026-03-03', -200, {
    invoiceId: 'recent',
    reverses: 'recent',
  });
  expect(settle(EMPTY_ACCOUNT, [old, recent, returned, voided])).toMatchObject({
    balanceMinor: 500,
    openItems: [{ entryId: 'old', openMinor: 500 }],
  });
});
