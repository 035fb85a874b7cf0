import { asciiDigits } from './digits';

export type DecimalProblem = 'empty' | 'notANumber' | 'tooManyDecimals' | 'tooLarge';
export type ParsedDecimal = { ok: true; value: number } | { ok: false; problem: DecimalProblem };

const MAX_DIGITS = 15;

// Whole parts may be grouped in thousands (1,250,000) or in lakhs (12,50,000), shown here by `_`.
const WHOLE = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

/**
 * Reads a number as people type it, scaled to a whole number: "1,250.5" with 2 decimals is 125050.
 * What could mean two things, such as "12,50" or "1 2", is refused.
 */
export function parseDecimal(
  text: string,
  decimals: number,
  decimalMark: '.' | ',' = '.',
): ParsedDecimal {
  const typed = asciiDigits(text).trim();
  if (typed === '') return { ok: false, problem: 'empty' };

  const groupMarks = decimalMark === '.' ? /[,\s'’٬،]/g : /[.\s'’٬]/g;
  const unsigned = typed.replace(/^[-−+]/, '');
  const parts = unsigned.replace(groupMarks, '_').split(decimalMark === '.' ? /[.٫]/ : /[,٫]/);
  const [whole = '', fraction = ''] = parts;
  const mixesGroupMarks = new Set(unsigned.match(groupMarks)).size > 1;
  const wellFormed = parts.length <= 2 && WHOLE.test(whole) && /^\d*$/.test(fraction);
  if (!wellFormed || mixesGroupMarks || unsigned.includes('_') || whole + fraction === '') {
    return { ok: false, problem: 'notANumber' };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) return { ok: false, problem: 'tooManyDecimals' };

  const value = Number(whole.replace(/_/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (value >= 10 ** MAX_DIGITS) return { ok: false, problem: 'tooLarge' };
  return { ok: true, value: /^[-−]/.test(typed) ? 0 - value : value };
}

/** Reads a JSON number by its shortest spelling, so that 1.1 is 110 and 1.005 is refused. */
export function scaleNumber(value: number, decimals: number): ParsedDecimal {
  const spelling = String(value);
  if (!spelling.includes('e')) return parseDecimal(spelling, decimals);
  return { ok: false, problem: Math.abs(value) < 1 ? 'tooManyDecimals' : 'tooLarge' };
}

/** The reverse of `scaleNumber`. Exact up to 15 digits. */
export function unscaleNumber(scaled: number, decimals: number): number {
  return scaled / 10 ** decimals;
}

/** Plain ASCII with every decimal, for files, codes and form fields: "-1250.50". */
export function decimalText(scaled: number, decimals: number): string {
  return unscaleNumber(scaled, decimals).toFixed(decimals);
}
