import { asciiDigits, type Day, gtinCheckDigit, isDay, LIMITS } from '@fob/domain';
import { CellFault } from './fault';
import type { NumberRule, Numbers } from './numbers';
import type { SheetCell } from './sheet';
import { NO_WORDS, YES_WORDS } from './usual-headings';
import { wordKey, wordKeys } from './words';

export interface Notation {
  numbers: Numbers;
  currencyDecimals: number;
}

export type CellType = 'text' | Exclude<SheetCell, string>['type'];

/** Reads a cell that is not empty. `text` is already clean. */
export interface CellReader<T> {
  (text: string, type: CellType, notation: Notation): T | CellFault;
  numeric?: true;
}

/** Saving Urdu as an ANSI CSV leaves a question mark for each letter. */
const LOST_LETTERS = /\?{3}|^[? ]{2,}$/;
const EXCEL_EXPONENT = /^\d([.,]\d+)?e\+\d+$/i;

function textUpTo(limit: number): CellReader<string> {
  return (text, type) => {
    if (type === 'date') return CellFault.of('date_for_text', text);
    if (text.length > limit) return new CellFault('too_long', { limit });
    return LOST_LETTERS.test(text) && !/\p{L}/u.test(text)
      ? CellFault.of('lost_letters', text)
      : text;
  };
}

export const asName = textUpTo(LIMITS.nameChars);
export const asList = textUpTo(LIMITS.nameChars * LIMITS.priceGroups);
export const asShortText = textUpTo(LIMITS.codeChars);

/** Never read as a number, so that leading zeros stay. */
export const asCode: CellReader<string> = (text, type, notation) =>
  EXCEL_EXPONENT.test(text) ? CellFault.of('lost_digits', text) : asShortText(text, type, notation);

export const asBarcode: CellReader<string> = (text, type, notation) => {
  const shortUpc = type === 'number' && /^\d{11}$/.test(text);
  if (shortUpc && gtinCheckDigit(text.slice(0, -1)) === Number(text.at(-1))) {
    return CellFault.of('lost_zero', text);
  }
  return asCode(text, type, notation);
};

function numeric(rule: (currencyDecimals: number) => NumberRule): CellReader<number> {
  const read: CellReader<number> = (text, type, { numbers, currencyDecimals }) =>
    numbers.read(text, type === 'number', rule(currencyDecimals));
  read.numeric = true;
  return read;
}

const { amountMinor, qtyMilli, creditDays, packFactor } = LIMITS;

export const asAmount = numeric((decimals) => ({
  decimals,
  min: 0,
  max: amountMinor,
  unit: 'currency',
}));
export const asBalance = numeric((decimals) => ({
  decimals,
  min: -amountMinor,
  max: amountMinor,
  unit: 'currency',
}));
export const asQuantity = numeric(() => ({ decimals: 3, min: 1, max: qtyMilli }));
/** Sales are never blocked, so an exported level may be below zero. */
export const asStockLevel = numeric(() => ({ decimals: 3, min: -qtyMilli, max: qtyMilli }));
export const asDayCount = numeric(() => ({ decimals: 0, min: 0, max: creditDays, unit: 'days' }));
export const asFactor = numeric(() => ({ decimals: 0, min: 2, max: packFactor }));
/** In thousandths of a percent. */
export const asPercent = numeric(() => ({ decimals: 3, min: 0, max: 100_000, unit: 'percent' }));

const FLAGS = new Map([
  ...wordKeys(YES_WORDS).map((word) => [word, true] as const),
  ...wordKeys(NO_WORDS).map((word) => [word, false] as const),
]);

export const asFlag: CellReader<boolean> = (text) =>
  FLAGS.get(text) ??
  FLAGS.get(wordKey(text.replace(/\.0+$/, ''))) ??
  CellFault.of('not_yes_or_no', text);

/** Year first; or year last, when only one order of day and month is a date. */
export const asDay: CellReader<Day> = (text) => {
  const match = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:[ T][\d:.]+)?$/.exec(asciiDigits(text));
  const [a = '', b = '', c = ''] = (match ?? []).slice(1).map((part) => part.padStart(2, '0'));
  const orders = a.length === 4 ? [`${a}-${b}-${c}`] : [`${c}-${b}-${a}`, `${c}-${a}-${b}`];
  const [day, other] = new Set(orders.filter(isDay));
  return day !== undefined && other === undefined ? day : CellFault.of('not_day', text);
};
