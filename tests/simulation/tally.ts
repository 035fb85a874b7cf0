import type { Submission } from '@fob/device';
import {
  type Day,
  type Id,
  type Line,
  type Minor,
  priceItems,
  type Quote,
  type ReturnedLine,
} from '@fob/domain';

/** What somebody asked for, as the run noted it before the product saw it. */
export type Deed = Submission & { userId: Id; at: number; day: Day };

/** A deed with the office's word on it. The office may have pointed it at another shop. */
export interface Heard {
  deed: Deed;
  status: 'accepted' | 'held' | 'rejected';
  customerId: Id | null;
}

interface Posting {
  customerId: Id;
  userId: Id;
  day: Day;
}

interface Sold extends Posting {
  lines: Line[];
  /** Base units taken back so far, by line. */
  taken: number[];
}

interface Paid extends Posting {
  amountMinor: Minor;
  cash: boolean;
}

/** A credit needs its invoice, whichever of them the office heard first. */
const LATER: Partial<Record<Deed['kind'], number>> = {
  'invoice.return': 1,
  'invoice.void': 2,
  'payment.void': 1,
  'cheque.settle': 1,
};

function unitsSold({ qtyMilli, pack }: Line): number {
  return qtyMilli * (pack?.factor ?? 1);
}

function creditFor(line: Line, units: number): Minor {
  const sold = BigInt(unitsSold(line));
  const share = (amount = 0) => Number((2n * BigInt(amount) * BigInt(units) + sold) / (2n * sold));
  return share(line.netMinor) + share(line.taxMinor) + share(line.furtherTaxMinor);
}

function add(sums: Map<string, Minor>, key: string, amountMinor: Minor): void {
  sums.set(key, (sums.get(key) ?? 0) + amountMinor);
}

export function dayKey(userId: Id, day: Day): string {
  return `${userId} ${day}`;
}

const linesByQuote = new WeakMap<Quote, Line[]>();

/**
 * The money that a set of deeds comes to. It shares nothing with the product's rules, storage or
 * sync but the pricing of an invoice's lines.
 */
export class Tally {
  readonly balances = new Map<Id, Minor>();
  /** These three are by `dayKey`. */
  readonly cash = new Map<string, Minor>();
  readonly sales = new Map<string, Minor>();
  readonly expenses = new Map<string, Minor>();
  private readonly invoices = new Map<Id, Sold>();
  private readonly payments = new Map<Id, Paid>();
  private readonly once = new Set<string>();

  constructor(heard: readonly Heard[]) {
    const inOrder = [...heard].sort(
      (a, b) => (LATER[a.deed.kind] ?? 0) - (LATER[b.deed.kind] ?? 0),
    );
    for (const { deed, status, customerId } of inOrder) {
      if (status === 'accepted') this.count(deed, customerId ?? undefined);
      else this.countCashAlone(deed);
    }
  }

  count(deed: Deed, shopId = (deed.payload as { customerId?: Id }).customerId ?? ''): void {
    const { id, kind, payload, userId } = deed;
    const day = (payload as { day?: Day }).day ?? deed.day;
    const posting = { customerId: shopId, userId, day };
    if (kind === 'order.book' && !payload.deliverLater) this.bill(id, id, payload, posting);
    else if (kind === 'order.deliver') this.bill(id, payload.orderId, payload, posting);
    else if (kind === 'invoice.return') this.takeBack(payload.invoiceId, payload.lines, posting);
    else if (kind === 'invoice.void') this.voidInvoice(payload.invoiceId, day);
    else if (kind === 'payment.receive' || kind === 'adjustment.post') {
      const amountMinor = kind === 'payment.receive' ? -payload.amountMinor : payload.amountMinor;
      const paid = { ...posting, amountMinor, cash: payload.method === 'cash' };
      this.payments.set(id, paid);
      this.post(paid);
    } else if (kind === 'payment.void') this.reverse(payload.entryId, day);
    else if (kind === 'cheque.settle' && payload.state === 'bounced')
      this.reverse(payload.chequeId, day);
    else if (kind === 'customer.add') add(this.balances, shopId, payload.openingMinor);
    else if (kind === 'opening.post') add(this.balances, shopId, payload.amountMinor);
    else if (kind === 'expense.add') add(this.expenses, dayKey(userId, day), payload.amountMinor);
  }

  /** Cash that changed hands is in the register, whatever became of its entry. */
  private countCashAlone({ kind, payload, userId, day }: Deed): void {
    if ((kind !== 'payment.receive' && kind !== 'adjustment.post') || payload.method !== 'cash')
      return;
    const takenMinor = kind === 'payment.receive' ? payload.amountMinor : -payload.amountMinor;
    add(this.cash, dayKey(userId, payload.day ?? day), takenMinor);
  }

  private isFirst(event: string): boolean {
    return this.once.size < this.once.add(event).size;
  }

  private sell({ customerId, userId, day }: Posting, amountMinor: Minor): void {
    add(this.balances, customerId, amountMinor);
    add(this.sales, dayKey(userId, day), amountMinor);
  }

  private bill(id: Id, orderId: Id, quote: Quote, posting: Posting): void {
    if (!this.isFirst(`billed ${orderId}`)) return;
    const lines = linesByQuote.get(quote) ?? priceItems(quote.items, quote.terms).lines;
    linesByQuote.set(quote, lines);
    this.invoices.set(id, { ...posting, lines, taken: lines.map(() => 0) });
    this.sell(posting, quote.totalMinor);
  }

  private takeBack(invoiceId: Id, parts: Omit<ReturnedLine, 'damaged'>[], posting: Posting): void {
    const sold = this.invoices.get(invoiceId);
    if (!sold) return;
    const taken = [...sold.taken];
    for (const { line, unitsMilli } of parts) taken[line] = (taken[line] ?? NaN) + unitsMilli;
    if (taken.some((units, i) => !sold.lines[i] || !(units <= unitsSold(sold.lines[i])))) return;
    const day = posting.day > sold.day ? posting.day : sold.day;
    sold.lines.forEach((line, i) => {
      this.sell({ ...posting, day }, creditFor(line, sold.taken[i]!) - creditFor(line, taken[i]!));
    });
    sold.taken = taken;
  }

  private voidInvoice(invoiceId: Id, day: Day): void {
    const sold = this.invoices.get(invoiceId);
    if (!sold) return;
    const rest = sold.lines.map((line, i) => ({
      line: i,
      unitsMilli: unitsSold(line) - sold.taken[i]!,
    }));
    this.takeBack(invoiceId, rest, { ...sold, day });
  }

  private post({ customerId, userId, day, amountMinor, cash }: Paid): void {
    add(this.balances, customerId, amountMinor);
    if (cash) add(this.cash, dayKey(userId, day), -amountMinor);
  }

  private reverse(entryId: Id, day: Day): void {
    const paid = this.payments.get(entryId);
    if (!paid || !this.isFirst(`reversed ${entryId}`)) return;
    this.post({ ...paid, amountMinor: -paid.amountMinor, day: day > paid.day ? day : paid.day });
  }
}
