import { asciiDigits, type Day, type Id, matchesSearch, searchWords } from '@fob/domain';
import { sql } from 'kysely';
import type { Tables } from '../schema/tables';
import { ofShops } from './filters';
import type { Filter } from './list';
import { allOf, type Condition, type Reading } from './reading';

function search(
  find: (words: string[], reading: Reading, text: string) => Condition | Promise<Condition>,
): Filter {
  return (value, reading) => {
    if (typeof value !== 'string') return undefined;
    const words = searchWords(value);
    return words.length === 0 ? allOf([]) : find(words, reading, value);
  };
}

/** Not `like`, to which a user's `%` and `_` would mean something. */
function holdsWords(words: string[], { engine }: Reading): Condition {
  const position = sql.raw(engine === 'sqlite' ? 'instr' : 'strpos');
  return allOf(words.map((word) => sql`${position}("search", ${word}) > 0`));
}

/** Products and shops keep their text folded. */
export const searchFolded = search(holdsWords);

/** A small table's text is folded as it is searched. */
export function searchSmall(table: keyof Tables, ...columns: string[]): Filter {
  return search(async (_words, reading, text) => {
    const rows = await reading.select<{ id: Id } & Record<string, string>>(
      sql`select "id", ${sql.join(columns.map((column) => sql.ref(column)))} ${reading.from(table)}`,
    );
    const found = rows.filter((row) =>
      matchesSearch(columns.map((column) => row[column]).join(' '), text),
    );
    return reading.among(
      'id',
      found.map(({ id }) => id),
    );
  });
}

export const searchByShop = search((words, reading) =>
  ofShops(reading, holdsWords(words, reading)),
);

export const searchByProduct = search(
  (words, reading) =>
    sql`"productId" in (select "id" ${reading.from('products', holdsWords(words, reading))})`,
);

/**
 * Finds documents by their shop, or by the start of their number. The days of the numbers found
 * keep a list, which is read by day, from walking through years that hold none of them.
 */
export function searchDocuments(table: 'orders' | 'invoices' | 'ledger' | 'cheques'): Filter {
  return search(async (words, reading, text) => {
    const shops = holdsWords(words, reading);
    const start = asciiDigits(text).trim().toUpperCase();
    const looksLikeNumber = /-|^\d+$/.test(start);
    if (looksLikeNumber || (await reading.countUpTo(1, 'customers', shops)) === 0) {
      const number: Condition = sql`"number" >= ${start} and "number" < ${`${start}\uffff`}`;
      const [days] = await reading.select<{ first: Day | null; last: Day }>(
        sql`select min("day") as "first", max("day") as "last" ${reading.from(table, number)}`,
      );
      if (days?.first) return sql`${number} and "day" between ${days.first} and ${days.last}`;
    }
    return ofShops(reading, shops);
  });
}
