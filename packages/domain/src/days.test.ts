import { expect, it } from 'vitest';
import { dayOf, historyStart, isDay } from './days';

it('takes the day from the company’s time zone', () => {
  const at = Date.parse('2026-03-09T19:30:00Z');
  expect([dayOf(at, 'Asia/Karachi'), dayOf(at, 'Asia/Riyadh')]).toEqual([
    '2026-03-10',
    '2026-03-09',
  ]);
});

it('knows which dates exist', () => {
  const days = ['2028-02-29', '2026-02-29', '2026-13-01', '2026-3-1'];
  expect(days.map(isDay)).toEqual([true, false, false, false]);
});

it('starts history on the first of a month, at least 90 days back', () => {
  expect(['2026-03-31', '2026-04-01'].map(historyStart)).toEqual(['2025-12-01', '2026-01-01']);
});
