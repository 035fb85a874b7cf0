import type { Day, Id, Locale, Percent } from '../units';

export const ROLES = ['booker', 'delivery', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export type TaxRounding = 'line' | 'document';

export interface Company {
  id: Id;
  name: string;
  address: string;
  phone: string;
  email: string;
  taxNumber: string;
  /** ISO 3166 code. */
  country: string;
  /** ISO 4217 code. Fixed for the company's life, since amounts are stored in its minor unit. */
  currency: string;
  timeZone: string;
  /** Ledger entries before this day are summed up in `broughtForward`. */
  historyFrom: Day;
  /** Booking makes an order only; the invoice and the sale are made on delivery. */
  deliverLater: boolean;
  fieldAdjustments: boolean;
  creditPolicy: 'warn' | 'block';
  trackStock: boolean;
  pricesIncludeTax: boolean;
  taxRounding: TaxRounding;
  /** Charged on top to shops that are not registered for tax. */
  furtherTaxPercent: Percent;
  stampVisits: boolean;
}

/** Kept apart from the company, which every command reads. Its id is the company's. */
export interface Logo {
  id: Id;
  /** A PNG or JPEG `data:` URL. */
  dataUrl: string;
}

export interface User {
  id: Id;
  name: string;
  email: string;
  role: Role;
  locale: Locale;
  active: boolean;
}

export interface Route {
  id: Id;
  name: string;
  userIds: Id[];
  /** Weekdays on which the route is worked, 0 being Sunday. Empty for no fixed day. */
  beatDays: number[];
}
