import { type BalanceChange, type Company, createFormats, type Customer } from '@fob/domain';
import type { Formats, Locale, Minor } from '@fob/domain';
import { ar } from './labels/ar';
import { en } from './labels/en';
import { ur } from './labels/ur';
import type { Cell, Fact, TradeDocument } from './model';

export type Labels = typeof en;

const LABELS: Record<Locale, Labels> = { en, ur, ar };

/** What every document needs. */
export interface DocumentSetting {
  locale: Locale;
  company: Company;
  /** The company's logo, as a `data:` URL. */
  logo?: string;
  customer: Pick<Customer, 'name' | 'code' | 'area' | 'phone' | 'taxNumber'>;
  /** A reprint. */
  copy?: boolean;
}

export function figure(text: string, note?: string): Cell {
  return note ? { text, figure: true, note } : { text, figure: true };
}

/** The facts whose values are there. */
export function present(...facts: [label: string, value: Cell | undefined][]): Fact[] {
  return facts.flatMap(([label, value]) => (value?.text ? [{ label, value }] : []));
}

/** The words, formats and heading that all of one company's documents share. */
export class Frame {
  readonly labels: Labels;
  readonly formats: Formats;

  constructor(readonly setting: DocumentSetting) {
    this.labels = LABELS[setting.locale];
    this.formats = createFormats(setting.locale, setting.company);
  }

  money(amount: Minor): Cell {
    return figure(this.formats.money(amount));
  }

  amount(amount: Minor, note?: string): Cell {
    return figure(this.formats.amount(amount), note);
  }

  balances(change: BalanceChange | undefined): Fact[] {
    if (!change) return [];
    return [
      { label: this.labels.previousBalance, value: this.money(change.previousMinor) },
      { label: this.labels.newBalance, value: this.money(change.newMinor) },
    ];
  }

  heading(
    fileName: string,
    mark?: string,
  ): Pick<TradeDocument, 'locale' | 'fileName' | 'marks' | 'issuer' | 'shop'> {
    const { locale, company, customer, logo, copy } = this.setting;
    const { labels } = this;
    const issuerLines = present(
      ['', { text: company.address }],
      ['', figure(company.phone)],
      ['', figure(company.email)],
      [labels.taxNumber, figure(company.taxNumber)],
    );
    const shopLines = present(
      ['', { text: customer.area }],
      ['', figure(customer.phone)],
      [labels.taxNumber, figure(customer.taxNumber)],
    );
    return {
      locale,
      fileName: fileName.replace(/[^A-Za-z0-9]+/g, '-').replace(/^-|-$/g, ''),
      marks: [...(mark ? [mark] : []), ...(copy ? [labels.copy] : [])],
      issuer: { name: company.name, lines: issuerLines, ...(logo && { logo }) },
      shop: { name: customer.name, lines: shopLines },
    };
  }
}
