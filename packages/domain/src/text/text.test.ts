import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { barcodeKey, gtinCheckDigit } from './barcode';
import { decimalText, parseDecimal, scaleNumber, unscaleNumber } from './decimal';
import { createFormats } from './format';
import { phoneKey } from './phone';
import { matchesSearch } from './search';

const SEEDED = { seed: 7, numRuns: 2000 };
const amounts = fc.integer({ min: -1e12, max: 1e12 });

describe('typed amounts', () => {
  it.each(['١٢٥٠٫٥٠', '۱۲۵۰.۵۰', '1,250.50', '١٬٢٥٠٫٥', ' +1250.500 ', '1 250.5', '\u200f1250.50'])(
    'T1: %s is 1250.50',
    (text) => expect(parseDecimal(text, 2)).toEqual({ ok: true, value: 125_050 }),
  );

  it.each([
    '1 2',
    '12,5,0',
    '12,50',
    '0,500',
    '1.2.3',
    '1e3',
    '1_000',
    '1,000 000',
    '.',
    '-',
    '--1',
    '1.5,0',
  ])('T1: %s is refused', (text) =>
    expect(parseDecimal(text, 2)).toEqual({ ok: false, problem: 'notANumber' }),
  );

  it('reads lakhs, a decimal comma when told to, and a sign', () => {
    expect(parseDecimal('12,50,000', 2)).toEqual({ ok: true, value: 125_000_000 });
    expect(parseDecimal('1.250,5', 2, ',')).toEqual({ ok: true, value: 125_050 });
    expect(parseDecimal('−75', 2)).toEqual({ ok: true, value: -7500 });
    expect(parseDecimal('-0', 2)).toEqual({ ok: true, value: 0 });
  });

  it('rounds nothing away', () => {
    expect(parseDecimal('1.005', 2)).toEqual({ ok: false, problem: 'tooManyDecimals' });
    expect(scaleNumber(1e-7, 2)).toEqual({ ok: false, problem: 'tooManyDecimals' });
    expect(scaleNumber(1e21, 2)).toEqual({ ok: false, problem: 'tooLarge' });
    expect(parseDecimal('9'.repeat(400), 2)).toEqual({ ok: false, problem: 'tooLarge' });
  });

  it('reads back every amount that it writes, in any language', () => {
    const region = { country: 'KW', currency: 'KWD', timeZone: 'Asia/Kuwait' };
    const formats = (['en', 'ur', 'ar'] as const).map((locale) => createFormats(locale, region));
    fc.assert(
      fc.property(amounts, (value) => {
        const texts = [decimalText(value, 3), ...formats.map((format) => format.amount(value))];
        for (const text of texts) expect(parseDecimal(text, 3)).toEqual({ ok: true, value });
        expect(scaleNumber(unscaleNumber(value, 2), 2)).toEqual({ ok: true, value });
      }),
      SEEDED,
    );
  });

  it('accepts from noise only what has the same digits', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'0123456789.,- _e+'), maxLength: 12 });
    fc.assert(
      fc.property(noise, (text) => {
        const parsed = parseDecimal(text, 2);
        if (parsed.ok) expect(parsed.value / 100).toBe(Number(text.replace(/[, ]/g, '')) + 0);
      }),
      SEEDED,
    );
  });
});

describe('search', () => {
  it.each([
    ['كريم', 'کریم'],
    ['أمين', 'امین'],
    ['مُحَمَّد سٹور', 'محمد'],
    ['چائے ۲۵۰ گرام', '250 چائے'],
    ['قهوة', 'قہوہ'],
    ['Café Crème', 'CREME cafe'],
  ])('T2: %s is found by %s', (stored, query) => expect(matchesSearch(stored, query)).toBe(true));

  it('needs every word', () => expect(matchesSearch('Green Tea', 'tea black')).toBe(false));
});

describe('barcodes', () => {
  it('T3: a GTIN is the same with or without leading zeros', () => {
    expect(barcodeKey('0036602301467')).toBe(barcodeKey('036602301467'));
    expect(gtinCheckDigit('03660230146')).toBe(7);
  });

  it('keeps different codes apart, and is stable on any text', () => {
    expect(barcodeKey('0123')).not.toBe(barcodeKey('123'));
    const gtin = fc.stringMatching(/^\d{13}$/);
    fc.assert(
      fc.property(gtin, gtin, fc.string({ unit: 'binary' }), (a, b, text) => {
        expect(barcodeKey(a) === barcodeKey(b)).toBe(a === b);
        expect(barcodeKey(barcodeKey(text))).toBe(barcodeKey(text));
      }),
      SEEDED,
    );
  });
});

it('gives every spelling of a phone number one key', () => {
  const spellings = ['0399 0000001', '+92-399-0000001', '0092 399 0000001', '۰۳۹۹۰۰۰۰۰۰۱'];
  expect(new Set(spellings.map((phone) => phoneKey(phone, 'PK')))).toEqual(
    new Set(['+923990000001']),
  );
  expect(phoneKey(' ', 'PK')).toBe('');
});

it('shows the paisa, and T6: a Gregorian date in Saudi Arabic', () => {
  const lahore = { country: 'PK', currency: 'PKR', timeZone: 'Asia/Karachi' };
  const riyadh = { country: 'SA', currency: 'SAR', timeZone: 'Asia/Riyadh' };
  expect(createFormats('en', lahore).money(23_400)).toBe('Rs\u00a0234.00');
  expect(createFormats('ar', riyadh).day('2026-03-10')).toBe('١٠ مارس ٢٠٢٦');
});
