import { asciiDigits } from './digits';

const GTIN = /^(\d{8}|\d{12,14})$/;

/** One spelling for a barcode: scanners report the same GTIN with 12, 13 or 14 digits. */
export function barcodeKey(barcode: string): string {
  const code = asciiDigits(barcode).trim();
  return GTIN.test(code) ? code.padStart(14, '0') : code;
}

/** The digit that completes a GTIN. */
export function gtinCheckDigit(body: string): number {
  const weighted = [...body].reverse().map((digit, place) => Number(digit) * (place % 2 ? 1 : 3));
  return (10 - (weighted.reduce((sum, value) => sum + value, 0) % 10)) % 10;
}
