import type { Account, Ageing, Day, Id, Method, Milli, Minor, Percent } from '@fob/domain';
import type { DayRange } from './sync-api';

export const REPORT_LIMITS = { rangeDays: 366 } as const;

export interface Ranked {
  id: Id;
  name: string;
  amountMinor: Minor;
}

export interface DayFigures {
  day: Day;
  salesMinor: Minor;
  bookedMinor: Minor;
  orderCount: number;
  collectedMinor: Minor;
  expensesMinor: Minor;
}

export interface RouteProgress {
  id: Id;
  name: string;
  shopCount: number;
  visitedCount: number;
  bookedMinor: Minor;
}

export interface Dashboard {
  figures: DayFigures;
  collections: Record<Method, Minor>;
  /** The fortnight that ends on the day, oldest first. */
  trend: DayFigures[];
  topCustomers: Ranked[];
  topProducts: Ranked[];
  routes: RouteProgress[];
  /** What waits for the office, each counted up to `LIST_LIMITS.reachRows`. */
  waiting: { reviews: number; openOrders: number; chequesDue: number; cashDays: number };
}

/** Payments less their reversals, by who took the money. */
export interface CollectionsReport {
  users: { id: Id; name: string; collections: Record<Method, Minor> }[];
  totals: Record<Method, Minor>;
}

export interface AgeingRow extends Ageing {
  id: Id;
  name: string;
  routeName: string;
  balanceMinor: Minor;
  creditLimitMinor: Minor | null;
}

export interface AgeingReport {
  day: Day;
  /** Shops whose balance is not zero, the largest first. */
  shops: AgeingRow[];
  totals: Ageing & { balanceMinor: Minor };
}

export interface TaxFigures {
  netMinor: Minor;
  taxMinor: Minor;
  furtherTaxMinor: Minor;
}

/** For each rate: what invoices charged, what credit notes and voids took back, and the rest. */
export interface TaxReport {
  rates: { percent: Percent; invoiced: TaxFigures; credited: TaxFigures; due: TaxFigures }[];
  due: TaxFigures;
}

/** Base units of one product, also as whole packs (the largest first) and what is left over. */
export interface PackedQuantity {
  unitsMilli: Milli;
  packs: { name: string; count: number }[];
  looseMilli: Milli;
}

export interface RouteLoad {
  /** Null for shops that are on no route. */
  routeId: Id | null;
  routeName: string;
  products: (PackedQuantity & { id: Id; sku: string; name: string; unit: string })[];
  /** In the order of the route. */
  orders: { id: Id; number: string; customerName: string; area: string; totalMinor: Minor }[];
  totalMinor: Minor;
}

/** What the open orders need on each route's van, free goods included. */
export interface LoadSheet {
  routes: RouteLoad[];
}

export interface StockReport {
  productCount: number;
  /** Active products with nothing, or less than nothing, in stock. */
  outOfStockCount: number;
  /** What is in stock, at base prices. */
  valueMinor: Minor;
}

/** `GET /api/reports/{name}`: each report's query and answer. */
export interface Reports {
  dashboard: { query: { day?: Day }; answer: Dashboard };
  collections: { query: DayRange; answer: CollectionsReport };
  ageing: { query: { routeId?: Id }; answer: AgeingReport };
  tax: { query: DayRange; answer: TaxReport };
  loadSheet: { query: { routeId?: Id }; answer: LoadSheet };
  stock: { query: Record<string, never>; answer: StockReport };
  account: { query: { customerId: Id }; answer: Account };
}

export type ReportName = keyof Reports;
