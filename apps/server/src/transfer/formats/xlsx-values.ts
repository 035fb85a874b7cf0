import type { SheetCell } from '@fob/office';

/** What a cell's number format says about its value. A number is the width of a zero-padded code. */
export type NumberStyle = 'plain' | 'percent' | 'date' | number;

const DAY_MS = 86_400_000;
/** Excel's day 0, placed so that its phantom 29 February 1900 is already allowed for. */
const EPOCH_MS = Date.UTC(1899, 11, 30);
const DAYS_TO_1904 = 1462;
const LAST_SERIAL = 2_958_465;
/** Excel keeps this many digits; the rest of a stored value is binary noise. */
const SIGNIFICANT_DIGITS = 15;

/** By the format's own code, else by the built-in ids of ECMA-376, part 1, 18.8.30. */
export function numberStyleOf(formatId: number, code: string | undefined): NumberStyle {
  if (code === undefined) {
    if (formatId === 9 || formatId === 10) return 'percent';
    return formatId >= 14 && formatId <= 22 ? 'date' : 'plain';
  }
  const symbols = code.replace(/&quot;/g, '"').replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/^0{2,30}$/.test(symbols)) return symbols.length;
  if (symbols.includes('%')) return 'percent';
  return /[dmy]/i.test(symbols) && !/[0#]/.test(symbols) ? 'date' : 'plain';
}

function plainNumber(value: number): string {
  const rounded = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  return Math.abs(rounded) < 10 ** SIGNIFICANT_DIGITS ? String(rounded) : rounded.toExponential();
}

/** A numeric cell as its author sees it: 0.17 shown as a percentage is "17%", not 0.17. */
export function numericCell(value: number, style: NumberStyle, from1904: boolean): SheetCell {
  if (style === 'percent') return { type: 'number', text: `${plainNumber(value * 100)}%` };
  if (style === 'date' && value >= 0 && value <= LAST_SERIAL) {
    const days = Math.floor(value) + (from1904 ? DAYS_TO_1904 : 0);
    return { type: 'date', text: new Date(EPOCH_MS + days * DAY_MS).toISOString().slice(0, 10) };
  }
  const text = plainNumber(value);
  const padded = typeof style === 'number' && /^\d+$/.test(text);
  return { type: 'number', text: padded ? text.padStart(style, '0') : text };
}

/** The serial number of `YYYY-MM-DD` or `YYYY-MM-DD HH:MM`. */
export function serialOf(dayOrTime: string): number {
  const [day, time = '00:00'] = dayOrTime.split(' ');
  return (Date.parse(`${day}T${time}Z`) - EPOCH_MS) / DAY_MS;
}

/** Characters that XML cannot hold are written `_x0001_`, and so is the `_` of a look-alike. */
export function escapeCellText(text: string): string {
  return text
    .replace(
      /(?![\t\n])\p{Cc}|[\uFFFE\uFFFF]|_(?=x[\da-fA-F]{4}_)/gu,
      (char) => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, (char) => `&#${char.charCodeAt(0)};`);
}

export function unescapeCellText(text: string): string {
  return text.replace(/_x([\da-fA-F]{4})_/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** 0 for the address `A7`, 26 for `AA7`. */
export function columnIndexOf(address: string): number {
  let position = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++)
    position = position * 26 + address.charCodeAt(at) - 64;
  return position - 1;
}

export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}
