import type { Id, Milli, Minor } from '../units';
import type { Method } from './accounts';

/** Trade over some days. Every figure adds up across days; sales are net of returns and voids. */
export interface TradeTotals {
  salesMinor: Minor;
  invoiceCount: number;
  returnsMinor: Minor;
  /** Orders taken, billed or not, less the cancelled, refused and rejected ones. */
  bookedMinor: Minor;
  orderCount: number;
  collections: Record<Method, Minor>;
  expensesMinor: Minor;
  expensesByCategory: [category: string, amountMinor: Minor][];
  byCustomer: [customerId: Id, salesMinor: Minor, bookedMinor: Minor][];
  /** Quantities are in base units. */
  byProduct: [productId: Id, salesMinor: Minor, qtyMilli: Milli][];
  /** Shops visited at least once. */
  visitedIds: Id[];
}

/** The whole company's trade on one day, which an admin's phone holds instead of every order. */
export interface DayTotals {
  /** The day. */
  id: Id;
  totals: TradeTotals;
}
