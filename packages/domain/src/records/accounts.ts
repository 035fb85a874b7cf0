import type { Day, EpochMs, Id, Minor } from '../units';
import type { ShopRecord } from './customer';

export const METHODS = ['cash', 'bank', 'cheque'] as const;
export type Method = (typeof METHODS)[number];

export const ENTRY_TYPES = [
  'opening',
  'sale',
  'payment',
  'adjustment',
  'return',
  'reversal',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** Never changed: a mistake is corrected by a `reversal` that names it. */
export interface LedgerEntry extends ShopRecord {
  type: EntryType;
  /** Positive when the shop owes more. */
  amountMinor: Minor;
  /** How money moved. A payment's reversal keeps the payment's method. */
  method: Method | null;
  /** The number of the invoice, receipt or credit note; a reversal repeats its original's. */
  number: string;
  orderId: Id | null;
  /** The invoice that a sale bills, or that a credit settles first. */
  invoiceId: Id | null;
  dueDay: Day | null;
  reverses: Id | null;
  note: string;
}

/** A debit that is not yet paid in full. */
export interface OpenItem {
  entryId: Id;
  invoiceId: Id | null;
  number: string;
  day: Day;
  dueDay: Day | null;
  openMinor: Minor;
}

/** A shop's ledger before the company's `historyFrom`. Its id is the shop's. */
export interface BroughtForward {
  id: Id;
  balanceMinor: Minor;
  openItems: OpenItem[];
}

export const CHEQUE_STATES = ['held', 'cleared', 'bounced', 'void'] as const;
export type ChequeState = (typeof CHEQUE_STATES)[number];

/** Its id is that of the payment's ledger entry. */
export interface Cheque extends ShopRecord {
  number: string;
  bank: string;
  dueDay: Day;
  amountMinor: Minor;
  state: ChequeState;
  settledDay: Day | null;
}

/** What every record in a user's cash register carries. */
export interface RegisterRecord {
  id: Id;
  userId: Id;
  day: Day;
  at: EpochMs;
  cashDayId: Id;
  amountMinor: Minor;
}

/** Cash taken from a shop (positive) or given back. Its id is that of its ledger entry. */
export interface CashEntry extends RegisterRecord {
  customerId: Id;
}

/** Paid from the register. */
export interface Expense extends RegisterRecord {
  category: string;
  note: string;
}

/** One user's register on one day. Closing freezes its figures, which are null until then. */
export interface CashDay {
  id: Id;
  userId: Id;
  day: Day;
  openingMinor: Minor;
  collectedMinor: Minor | null;
  expensesMinor: Minor | null;
  countedMinor: Minor | null;
  /** Counted less expected: negative when cash is short. */
  differenceMinor: Minor | null;
  handedInMinor: Minor | null;
  closedAt: EpochMs | null;
  /** What the cashier counted of the cash handed in. */
  receivedMinor: Minor | null;
  acceptedBy: Id | null;
  acceptedAt: EpochMs | null;
}
