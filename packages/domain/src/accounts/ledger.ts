import { sumOf } from '../arithmetic';
import { daysBetween } from '../days';
import type { BroughtForward, LedgerEntry, OpenItem } from '../records';
import { compareText } from '../text/compare';
import type { Day, Id, Minor } from '../units';

/** A shop's account at some point: its balance, and the debits that make it up, oldest first. */
export type Account = Omit<BroughtForward, 'id'>;

export const EMPTY_ACCOUNT: Account = { balanceMinor: 0, openItems: [] };

/** The order of a statement. A reversal's id extends its original's, so it follows on a tie. */
export function inLedgerOrder(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const rank = (entry: LedgerEntry): number => (entry.type === 'opening' ? 0 : 1);
  return [...entries].sort(
    (a, b) =>
      compareText(a.day, b.day) || rank(a) - rank(b) || a.at - b.at || compareText(a.id, b.id),
  );
}

function pay(items: OpenItem[], credit: Minor, invoiceId: Id | null): OpenItem[] {
  const chosen = invoiceId === null ? [] : items.filter((item) => item.invoiceId === invoiceId);
  let left = credit;
  for (const item of [...chosen, ...items]) {
    const paid = Math.min(left, item.openMinor);
    item.openMinor -= paid;
    left -= paid;
    if (left === 0) break;
  }
  return items.filter((item) => item.openMinor > 0);
}

/** The void of a partly returned invoice reverses only the rest of it, so those two both stay. */
function withoutCancelled(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const amounts = new Map(entries.map(({ id, amountMinor }) => [id, amountMinor]));
  const cancelled = new Set(
    entries.flatMap(({ id, reverses, amountMinor }) =>
      reverses !== null && amounts.get(reverses) === -amountMinor ? [id, reverses] : [],
    ),
  );
  return entries.filter(({ id }) => !cancelled.has(id));
}

/**
 * Posts entries to an account. A credit settles the invoice that it names, then the oldest debits.
 * An entry and its reversal cancel out first, so a bounced cheque leaves old invoices old.
 */
export function settle(start: Account, entries: readonly LedgerEntry[]): Account {
  const standing = withoutCancelled(entries);
  let { balanceMinor } = start;
  let openItems = start.openItems.map((item) => ({ ...item }));
  for (const { id, invoiceId, number, day, dueDay, amountMinor } of inLedgerOrder(standing)) {
    balanceMinor += amountMinor;
    // Money paid in advance covers a new debit first.
    const openMinor = Math.min(amountMinor, balanceMinor);
    if (amountMinor < 0) openItems = pay(openItems, -amountMinor, invoiceId);
    else if (openMinor > 0)
      openItems.push({ entryId: id, invoiceId, number, day, dueDay, openMinor });
  }
  return { balanceMinor, openItems };
}

/** The last day of age in each bucket but the last, which has no end. */
export const AGEING_DAYS = [30, 60, 90] as const;

/** The buckets and the advance add up to the balance. */
export interface Ageing {
  /** Unpaid debits by age: 0–30, 31–60, 61–90 and over 90 days. */
  buckets: [Minor, Minor, Minor, Minor];
  /** Zero, or negative when the shop is in credit. */
  advanceMinor: Minor;
  /** The part of the buckets that is past its due day. */
  overdueMinor: Minor;
}

export function ageingOf({ balanceMinor, openItems }: Account, today: Day): Ageing {
  const bucketOf = (item: OpenItem): number =>
    AGEING_DAYS.filter((days) => daysBetween(item.day, today) > days).length;
  const openIf = (test: (item: OpenItem) => boolean): Minor =>
    sumOf(openItems, (item) => (test(item) ? item.openMinor : 0));
  const bucket = (index: number): Minor => openIf((item) => bucketOf(item) === index);
  return {
    buckets: [bucket(0), bucket(1), bucket(2), bucket(3)],
    advanceMinor: Math.min(0, balanceMinor),
    overdueMinor: openIf(({ dueDay }) => dueDay !== null && dueDay < today),
  };
}

export interface Statement {
  from: Day;
  to: Day;
  broughtForwardMinor: Minor;
  lines: { entry: LedgerEntry; balanceMinor: Minor }[];
  closingMinor: Minor;
  /** As of the last day. */
  ageing: Ageing;
}

/** `entries` are all those that `start` does not sum up; `start` must end before `from`. */
export function statementOf(
  start: Account,
  entries: readonly LedgerEntry[],
  { from, to }: { from: Day; to: Day },
): Statement {
  const upToEnd = inLedgerOrder(entries.filter((entry) => entry.day <= to));
  const broughtForwardMinor =
    start.balanceMinor + sumOf(upToEnd, (entry) => (entry.day < from ? entry.amountMinor : 0));
  let balanceMinor = broughtForwardMinor;
  const lines = upToEnd
    .filter((entry) => entry.day >= from)
    .map((entry) => ({ entry, balanceMinor: (balanceMinor += entry.amountMinor) }));
  const ageing = ageingOf(settle(start, upToEnd), to);
  return { from, to, broughtForwardMinor, lines, closingMinor: balanceMinor, ageing };
}

export interface BalanceChange {
  previousMinor: Minor;
  newMinor: Minor;
}

/** The previous and new balance that a document shows. Undefined if its entry is not among these. */
export function balanceAround(
  start: Account,
  entries: readonly LedgerEntry[],
  entryId: Id,
): BalanceChange | undefined {
  let previousMinor = start.balanceMinor;
  for (const { id, amountMinor } of inLedgerOrder(entries)) {
    if (id === entryId) return { previousMinor, newMinor: previousMinor + amountMinor };
    previousMinor += amountMinor;
  }
  return undefined;
}
