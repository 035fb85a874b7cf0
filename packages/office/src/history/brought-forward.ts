import { type BroughtForward, type Day, EMPTY_ACCOUNT, type Id, settle } from '@fob/domain';
import type { LedgerEntry } from '@fob/domain';
import { sql } from 'kysely';
import { type Books, selectRecords } from '../books/books';
import { among } from '../engine';

const SHOPS_PER_QUERY = 100;

/**
 * Sums up these shops' entries before a day, a few shops at a time. It starts from their first
 * entry, since a reversal changes which earlier invoices count as paid.
 */
export async function restateBroughtForward(
  books: Books,
  shopIds: Id[],
  before: Day,
  take: (rows: BroughtForward[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < shopIds.length; start += SHOPS_PER_QUERY) {
    const inShops = among(
      books.engine,
      'customerId',
      shopIds.slice(start, start + SHOPS_PER_QUERY),
    );
    const byShop = new Map<Id, LedgerEntry[]>();
    // Concatenation keeps the index on days unused.
    for (const entry of await selectRecords(
      books,
      'ledger',
      sql`${inShops} and "day" || '' < ${before}`,
    )) {
      const entries = byShop.get(entry.customerId);
      if (entries) entries.push(entry);
      else byShop.set(entry.customerId, [entry]);
    }
    await take(Array.from(byShop, ([id, entries]) => ({ id, ...settle(EMPTY_ACCOUNT, entries) })));
  }
}
