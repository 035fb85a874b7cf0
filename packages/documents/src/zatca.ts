import {
  asciiDigits,
  type Company,
  currencyDecimals,
  decimalText,
  type Invoice,
} from '@fob/domain';
import { fromByteArray } from 'base64-js';

/** A field's length is written in one byte. */
const MAX_FIELD_BYTES = 255;

function fieldBytes(text: string): Uint8Array {
  const bytes = new TextEncoder().encode(text);
  // Cut whole characters, so that a long seller's name stays valid UTF-8.
  return bytes.length <= MAX_FIELD_BYTES ? bytes : fieldBytes([...text].slice(0, -1).join(''));
}

/** ZATCA's phase 1 code: each field as tag, length in bytes and UTF-8 value, all in base64. */
export function zatcaCode(
  fields: [seller: string, taxNumber: string, time: string, total: string, tax: string],
): string {
  const tagged = fields.map(fieldBytes).flatMap((bytes, i) => [i + 1, bytes.length, ...bytes]);
  return fromByteArray(Uint8Array.from(tagged));
}

/** The code for a Saudi company's invoice or credit note. It cannot be made without a tax number. */
export function zatcaCodeOf(company: Company, invoice: Invoice): string | undefined {
  if (company.country !== 'SA' || company.taxNumber === '') return undefined;
  const decimals = currencyDecimals(company.currency);
  return zatcaCode([
    company.name,
    asciiDigits(company.taxNumber),
    new Date(invoice.at).toISOString().replace(/\.\d+Z$/, 'Z'),
    decimalText(invoice.totalMinor, decimals),
    decimalText(invoice.taxMinor + invoice.furtherTaxMinor, decimals),
  ]);
}
