import { EMPTY_ACCOUNT, type Id, type Statement, statementOf } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import { sql } from 'kysely';
import { companyOf, readBooks, selectRecords } from '../books/books';
import { routeIdsOf } from '../feed/scope';
import type { Actor, Office } from '../office';

/** Undefined if there is no such shop, or it is not on the user's routes. */
export function statement(
  office: Office,
  actor: Actor,
  customerId: Id,
  range: DayRange,
): Promise<Statement | undefined> {
  return readBooks(office, actor.companyId, async (books) => {
    const [shop] = await selectRecords(books, 'customers', sql`"id" = ${customerId}`);
    if (!shop) return undefined;
    if (actor.role !== 'admin') {
      const routeIds = await routeIdsOf(books.db, actor);
      if (shop.routeId === null || !routeIds.includes(shop.routeId)) return undefined;
    }
    // A recent statement starts from the balance that phones start from, and so agrees with theirs.
    const { historyFrom } = await companyOf(books);
    const recent = range.from >= historyFrom;
    const [start = EMPTY_ACCOUNT] = recent
      ? await selectRecords(books, 'broughtForward', sql`"id" = ${customerId}`)
      : [];
    const entries = await selectRecords(
      books,
      'ledger',
      sql`"customerId" = ${customerId} and "day" >= ${recent ? historyFrom : ''} and "day" <= ${range.to}`,
    );
    return statementOf(start, entries, range);
  });
}
