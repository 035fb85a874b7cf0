import { invoiceSign } from '../pricing/credit-note';
import type { CashDay, Cheque, Expense, Invoice, LedgerEntry } from '../records';
import type { Minor } from '../units';

export type JournalAccount =
  | 'receivables'
  | 'sales'
  | 'salesReturns'
  | 'taxPayable'
  | 'furtherTaxPayable'
  | 'cash'
  | 'bank'
  | 'chequesInHand'
  | 'openingBalances'
  | 'adjustments'
  | 'expenses'
  | 'cashOverAndShort';

/** Positive is a debit. The postings of each function here add up to zero. */
export interface Posting {
  account: JournalAccount;
  amountMinor: Minor;
}

function postings(...pairs: [JournalAccount, Minor][]): Posting[] {
  return pairs
    .filter(([, amountMinor]) => amountMinor !== 0)
    .map(([account, amountMinor]) => ({ account, amountMinor }));
}

function transfer(debit: JournalAccount, credit: JournalAccount, amount: Minor): Posting[] {
  return postings([debit, amount], [credit, -amount]);
}

export function invoicePostings(invoice: Omit<Invoice, 'lines' | 'terms'>): Posting[] {
  const sign = invoiceSign(invoice);
  return postings(
    ['receivables', sign * invoice.totalMinor],
    [invoice.kind === 'creditNote' ? 'salesReturns' : 'sales', -sign * invoice.subtotalMinor],
    ['taxPayable', -sign * invoice.taxMinor],
    ['furtherTaxPayable', -sign * invoice.furtherTaxMinor],
  );
}

/** None for the entries of an order: its invoices are posted instead, and a rejected one nets to zero. */
export function entryPostings({ orderId, type, method, amountMinor }: LedgerEntry): Posting[] {
  if (orderId !== null) return [];
  const moneyAccount = method === 'cheque' ? 'chequesInHand' : method;
  const other = moneyAccount ?? (type === 'opening' ? 'openingBalances' : 'adjustments');
  return transfer('receivables', other, amountMinor);
}

/** Dated `settledDay`. A bounce is posted by its reversal in the ledger. */
export function chequePostings({ state, amountMinor }: Cheque): Posting[] {
  return state === 'cleared' ? transfer('bank', 'chequesInHand', amountMinor) : [];
}

export function expensePostings({ amountMinor }: Expense): Posting[] {
  return transfer('expenses', 'cash', amountMinor);
}

/** What the user's count differed by, and what the cashier's count of the cash handed in did. */
export function cashDayPostings(day: CashDay): Posting[] {
  const atHandover = day.receivedMinor === null ? 0 : day.receivedMinor - (day.handedInMinor ?? 0);
  return transfer('cash', 'cashOverAndShort', (day.differenceMinor ?? 0) + atHandover);
}
