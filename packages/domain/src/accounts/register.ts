import { sumOf } from '../arithmetic';
import type { CashDay, CashEntry, Expense } from '../records';
import type { Minor } from '../units';

export interface RegisterFigures {
  openingMinor: Minor;
  collectedMinor: Minor;
  expensesMinor: Minor;
  expectedMinor: Minor;
}

/** One user's cash on one day. Once the day is closed, the figures are the frozen ones. */
export interface Register extends RegisterFigures {
  /** What was entered after closing. */
  amendment: { collectedMinor: Minor; expensesMinor: Minor } | null;
}

export function registerOf(
  cashDay: Pick<CashDay, 'openingMinor' | 'collectedMinor' | 'expensesMinor'> | undefined,
  cashEntries: readonly Pick<CashEntry, 'amountMinor'>[],
  expenses: readonly Pick<Expense, 'amountMinor'>[],
): Register {
  const collectedNow = sumOf(cashEntries, (entry) => entry.amountMinor);
  const spentNow = sumOf(expenses, (expense) => expense.amountMinor);
  const openingMinor = cashDay?.openingMinor ?? 0;
  const collectedMinor = cashDay?.collectedMinor ?? collectedNow;
  const expensesMinor = cashDay?.expensesMinor ?? spentNow;
  const later = {
    collectedMinor: collectedNow - collectedMinor,
    expensesMinor: spentNow - expensesMinor,
  };
  return {
    openingMinor,
    collectedMinor,
    expensesMinor,
    expectedMinor: openingMinor + collectedMinor - expensesMinor,
    amendment: later.collectedMinor !== 0 || later.expensesMinor !== 0 ? later : null,
  };
}

/** The opening cash to offer: what was counted at the last close, less what was handed in. */
export function suggestedOpening(lastClosed: CashDay | undefined): Minor {
  return (lastClosed?.countedMinor ?? 0) - (lastClosed?.handedInMinor ?? 0);
}
