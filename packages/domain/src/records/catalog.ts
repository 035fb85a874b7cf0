import type { Day, Id, Milli, Minor, Percent } from '../units';

/** A category, a brand or a price group. */
export interface Named {
  id: Id;
  name: string;
}

export interface Unit extends Named {
  symbol: string;
}

export interface TaxRate extends Named {
  /** The rate before the first dated change. */
  percent: Percent;
  changes: { fromDay: Day; percent: Percent }[];
}

/** Prices by price group id. A group that is not named pays the base price. */
export type GroupPrices = Record<Id, Minor>;

/** A box or carton of `factor` base units. Its name identifies it within the product. */
export interface Pack {
  name: string;
  factor: number;
  priceMinor: Minor;
  barcode: string;
  groupPrices: GroupPrices;
}

/** Products are deactivated, never removed, since old invoices name them. */
export interface Product {
  id: Id;
  sku: string;
  name: string;
  barcode: string;
  categoryId: Id | null;
  brandId: Id | null;
  unitId: Id | null;
  taxRateId: Id | null;
  priceMinor: Minor;
  /** When set, tax is charged on this printed retail price of one base unit. */
  retailMinor: Minor | null;
  groupPrices: GroupPrices;
  packs: Pack[];
  active: boolean;
}

/** Quantities in an offer count base units, whichever packs they were ordered in. */
export type Offer =
  | { kind: 'free'; productId: Id; buyMilli: Milli; freeProductId: Id; freeMilli: Milli }
  | { kind: 'slab'; productId: Id; slabs: { fromMilli: Milli; percent: Percent }[] }
  | { kind: 'orderValue'; slabs: { fromMinor: Minor; percent: Percent }[] };

export interface Scheme extends Named {
  offer: Offer;
  fromDay: Day | null;
  toDay: Day | null;
  /** Empty for every shop. */
  priceGroupIds: Id[];
  active: boolean;
}
