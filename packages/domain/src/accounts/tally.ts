import { invoiceSign } from '../pricing/credit-note';
import { unitsOf } from '../pricing/schemes';
import { type Expense, type Invoice, type LedgerEntry, METHODS } from '../records';
import type { Order, TradeTotals, Visit } from '../records';
import type { Id, Minor } from '../units';

type Pair = [number, number];

function addPair(pairs: Map<Id, Pair>, id: Id, first: number, second: number): void {
  const pair = pairs.get(id);
  if (!pair) {
    pairs.set(id, [first, second]);
    return;
  }
  pair[0] += first;
  pair[1] += second;
}

function largestFirst(pairs: Map<Id, Pair>): [Id, number, number][] {
  const rows = Array.from(pairs, ([id, pair]): [Id, number, number] => [id, ...pair]);
  return rows.sort((a, b) => b[1] - a[1] || b[2] - a[2] || (a[0] < b[0] ? -1 : 1));
}

/** Adds up trade, one record or one day's totals at a time, so that no report holds every row. */
export class Tally {
  private readonly sums = {
    salesMinor: 0,
    invoiceCount: 0,
    returnsMinor: 0,
    bookedMinor: 0,
    orderCount: 0,
    expensesMinor: 0,
  };
  private readonly collections = { cash: 0, bank: 0, cheque: 0 };
  private readonly expenses = new Map<string, Minor>();
  private readonly customers = new Map<Id, Pair>();
  private readonly products = new Map<Id, Pair>();
  private readonly visited = new Set<Id>();

  addOrder(order: Pick<Order, 'customerId' | 'state' | 'totalMinor'>): void {
    if (order.state !== 'open' && order.state !== 'billed') return;
    this.sums.bookedMinor += order.totalMinor;
    this.sums.orderCount += 1;
    addPair(this.customers, order.customerId, 0, order.totalMinor);
  }

  addInvoice(invoice: Pick<Invoice, 'customerId' | 'kind' | 'totalMinor' | 'lines'>): void {
    const signed = (amount: number): number => invoiceSign(invoice) * amount + 0;
    this.sums.salesMinor += signed(invoice.totalMinor);
    if (invoice.kind === 'invoice') this.sums.invoiceCount += 1;
    if (invoice.kind === 'creditNote') this.sums.returnsMinor += invoice.totalMinor;
    addPair(this.customers, invoice.customerId, signed(invoice.totalMinor), 0);
    for (const line of invoice.lines) {
      addPair(this.products, line.productId, signed(line.totalMinor), signed(unitsOf(line)));
    }
  }

  /** Every entry with a method moved money: payments, their reversals, and refunds. */
  addEntry({ method, amountMinor }: Pick<LedgerEntry, 'method' | 'amountMinor'>): void {
    if (method !== null) this.collections[method] -= amountMinor;
  }

  addExpense({ category, amountMinor }: Pick<Expense, 'category' | 'amountMinor'>): void {
    this.sums.expensesMinor += amountMinor;
    this.expenses.set(category, (this.expenses.get(category) ?? 0) + amountMinor);
  }

  addVisit({ customerId, status }: Pick<Visit, 'customerId' | 'status'>): void {
    if (status === 'visited') this.visited.add(customerId);
  }

  addTotals(totals: TradeTotals): void {
    const { sums } = this;
    for (const key of Object.keys(sums) as (keyof typeof sums)[]) {
      if (key !== 'expensesMinor') sums[key] += totals[key];
    }
    for (const method of METHODS) this.collections[method] += totals.collections[method];
    for (const [category, amountMinor] of totals.expensesByCategory) {
      this.addExpense({ category, amountMinor });
    }
    for (const row of totals.byCustomer) addPair(this.customers, ...row);
    for (const row of totals.byProduct) addPair(this.products, ...row);
    for (const id of totals.visitedIds) this.visited.add(id);
  }

  /** Lists come largest first. */
  totals(): TradeTotals {
    return {
      ...this.sums,
      collections: { ...this.collections },
      expensesByCategory: [...this.expenses].sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1)),
      byCustomer: largestFirst(this.customers),
      byProduct: largestFirst(this.products),
      visitedIds: [...this.visited].sort(),
    };
  }
}

export function mergeTotals(days: Iterable<TradeTotals>): TradeTotals {
  const tally = new Tally();
  for (const totals of days) tally.addTotals(totals);
  return tally.totals();
}
