import type { Day, Id, Milli, Minor, Percent } from '../units';
import type { Offer } from './catalog';
import type { TaxRounding } from './company';
import type { ShopRecord } from './customer';

/** A product asked for, on frozen terms. Quantity and prices count packs when `pack` is set. */
export interface Item {
  productId: Id;
  qtyMilli: Milli;
  priceMinor: Minor;
  taxPercent: Percent;
  pack?: { name: string; factor: number };
  retailMinor?: Minor;
}

export interface FrozenScheme {
  id: Id;
  name: string;
  offer: Offer;
  /** The price of one free unit, by which free goods are weighed against a discount. */
  freeUnitMinor?: Minor;
}

/** What a bill needs besides its items. The plain terms of the default company are `{}`. */
export interface Terms {
  pricesIncludeTax?: true;
  taxRounding?: TaxRounding;
  furtherTaxPercent?: Percent;
  schemes?: FrozenScheme[];
}

/** An item with its amounts: total = net + tax + further tax. Absent amounts are zero. */
export interface Line extends Item {
  netMinor: Minor;
  taxMinor: Minor;
  totalMinor: Minor;
  /** Already taken off the net. */
  discountMinor?: Minor;
  furtherTaxMinor?: Minor;
  schemeId?: Id;
  /** Goods given by a scheme. Free lines follow the charged ones. */
  free?: true;
  /** On a credit note, the index of the invoice's line that is credited. */
  ofLine?: number;
  damaged?: true;
}

export interface Totals {
  /** After discounts, before tax. */
  subtotalMinor: Minor;
  discountMinor: Minor;
  taxMinor: Minor;
  furtherTaxMinor: Minor;
  totalMinor: Minor;
}

export interface Bill extends Totals {
  lines: Line[];
}

export const ORDER_STATES = ['open', 'billed', 'cancelled', 'refused', 'rejected'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** What a shop asked for. It stays `open` until delivery only under "deliver later". */
export interface Order extends ShopRecord, Bill {
  number: string;
  state: OrderState;
  terms: Terms;
  note: string;
  /** A user's words for `cancelled` and `refused`; a reason code for `rejected`. */
  stateReason: string;
}

/**
 * What a shop was billed or credited. Never changed. Amounts are positive in every kind: a
 * `creditNote` takes back goods of the invoice `ofInvoiceId`, and a `void` all that was left of it.
 */
export interface Invoice extends ShopRecord, Bill {
  kind: 'invoice' | 'creditNote' | 'void';
  number: string;
  orderId: Id;
  ofInvoiceId: Id | null;
  dueDay: Day | null;
  terms: Terms;
  note: string;
}

export interface StockMove {
  id: Id;
  productId: Id;
  userId: Id;
  day: Day;
  at: number;
  kind: 'receipt' | 'count' | 'sale' | 'return' | 'void';
  /** The change in saleable base units. */
  changeMilli: Milli;
  /** The invoice's number, or the office's note. */
  reference: string;
}

/** The sum of a product's moves. Its id is the product's. */
export interface StockLevel {
  id: Id;
  qtyMilli: Milli;
}
