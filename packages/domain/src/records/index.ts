import type { Id } from '../units';
import type { BroughtForward, CashDay, CashEntry, Cheque, Expense, LedgerEntry } from './accounts';
import type { Named, Product, Scheme, TaxRate, Unit } from './catalog';
import type { Company, Logo, Route, User } from './company';
import type { Customer, Visit } from './customer';
import type { Invoice, Order, StockLevel, StockMove } from './sales';
import type { DayTotals } from './totals';

export * from './accounts';
export * from './catalog';
export * from './company';
export * from './customer';
export * from './sales';
export * from './totals';

/** A record as it was before the office changed it: what an offline phone may still be using. */
export interface FormerRecord {
  id: Id;
  /** `table:id` of the record. */
  subject: string;
  record: unknown;
}

/** Every kind of record in a company's books, by the name of its table. */
export interface Records {
  company: Company;
  logos: Logo;
  users: User;
  routes: Route;
  categories: Named;
  brands: Named;
  units: Unit;
  taxRates: TaxRate;
  priceGroups: Named;
  products: Product;
  schemes: Scheme;
  stockLevels: StockLevel;
  customers: Customer;
  broughtForward: BroughtForward;
  visits: Visit;
  orders: Order;
  invoices: Invoice;
  ledger: LedgerEntry;
  cheques: Cheque;
  cashEntries: CashEntry;
  expenses: Expense;
  cashDays: CashDay;
  dayTotals: DayTotals;
  stockMoves: StockMove;
  formerRecords: FormerRecord;
}

export type TableName = keyof Records;
