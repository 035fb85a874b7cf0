import {
  EMPTY_ACCOUNT,
  type Invoice,
  type LedgerEntry,
  newCompany,
  priceItems,
  statementOf,
} from '@fob/domain';
import { toByteArray } from 'base64-js';
import { describe, expect, it } from 'vitest';
import {
  documentHtml,
  documentSummary,
  invoiceDocument,
  type InvoiceSetting,
  statementDocument,
} from './index';
import { zatcaCode } from './zatca';

const company = {
  ...newCompany('co', 'شركة النور', 'SA', '2026-03-10'),
  taxNumber: '310122393500003',
};
const customer = { name: 'Madina Store', code: '0007', area: '', phone: '', taxNumber: '' };
const invoice: Invoice = {
  ...priceItems([{ productId: 'p', qtyMilli: 1000, priceMinor: 123_450, taxPercent: 0 }], {}),
  ...{
    id: 'i',
    customerId: 'c',
    userId: 'u',
    day: '2026-03-10',
    at: Date.parse('2026-03-10T09:15:00Z'),
  },
  ...{
    kind: 'invoice',
    number: 'A7-000123',
    orderId: 'i',
    ofInvoiceId: null,
    dueDay: null,
    terms: {},
    note: '',
  },
};
const setting: InvoiceSetting = {
  locale: 'ar',
  company,
  customer,
  invoice,
  productOf: () => ({ name: 'عصير 250 مل', unit: '' }),
  balance: { previousMinor: -130_950, newMinor: -7500 },
};

describe('the Saudi QR code', () => {
  it('matches the published vector', () => {
    expect(
      zatcaCode(['Bobs Records', '310122393500003', '2022-04-25T15:30:00Z', '1000.00', '150.00']),
    ).toBe(
      'AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1MC4wMA==',
    );
  });

  it('T9: counts the seller’s name in bytes, and T6: carries an ISO date in ASCII', () => {
    const bytes = toByteArray(invoiceDocument(setting).qr!);
    expect([...bytes.slice(0, 2)]).toEqual([1, 19]);
    expect(new TextDecoder().decode(bytes)).toContain('2026-03-10T09:15:00Z\x04\x071234.50');
  });

  it('cuts a very long name between characters', () => {
    const bytes = toByteArray(zatcaCode(['ش'.repeat(200), '', '', '', '']));
    expect(new TextDecoder('utf-8', { fatal: true }).decode(bytes.slice(2, 2 + bytes[1]!))).toBe(
      'ش'.repeat(127),
    );
  });

  it('is left off other countries’ invoices', () => {
    expect(
      invoiceDocument({ ...setting, company: { ...company, country: 'PK' } }).qr,
    ).toBeUndefined();
  });
});

it('T6: dates an Arabic invoice by the Gregorian calendar', () => {
  expect(invoiceDocument(setting).facts[0]?.value.text).toBe('١٠ مارس ٢٠٢٦');
});

it('keeps users’ text as text, in the page and in the file’s name', () => {
  const hostile = '</title><script>alert(1)</script>"\'&\x01';
  const document = invoiceDocument({
    ...setting,
    company: { ...company, name: hostile, address: hostile },
    customer: { ...customer, name: hostile },
    invoice: { ...invoice, number: `../${hostile}`, note: hostile },
    productOf: () => ({ name: hostile, unit: hostile }),
  });
  const page = documentHtml(document, []);
  expect(page).not.toContain('<script');
  expect(page).not.toContain('\x01');
  expect(page.match(/<\/title>/g)).toHaveLength(1);
  expect(document.fileName).toBe('invoice-title-script-alert-1-script');
});

it('T8: a statement’s summary names shop, period and balance', () => {
  const entry = {
    id: 'e',
    day: '2026-02-05',
    type: 'sale',
    amountMinor: 60_000,
    number: '',
    reverses: null,
    dueDay: null,
  };
  const statement = statementOf(EMPTY_ACCOUNT, [entry as LedgerEntry], {
    from: '2026-02-01',
    to: '2026-02-28',
  });
  const lines = documentSummary(
    statementDocument({ locale: 'en', company, customer, statement }),
  ).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'Madina Store',
      'From: 1 Feb 2026',
      'To: 28 Feb 2026',
      'Balance due: SAR\u00a0600.00',
    ]),
  );
});
