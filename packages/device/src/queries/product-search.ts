import { type Id, searchWords } from '@fob/domain';
import type { Stored } from '@fob/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../storage/schema';

export interface ProductSearch {
  /** Words of the name or SKU, in any order. */
  text?: string;
  categoryId?: Id | null;
  brandId?: Id | null;
  /** 50 unless given. Raise it to show more. */
  limit?: number;
}

/**
 * Up to this many matches of the text index are sorted. With more, the words are so common that
 * walking the catalog in name order fills the page sooner.
 */
const SORTED_MATCHES = 1000;
const MAX_WORDS = 8;

/** Trigrams that between them cover each word. A word of under three letters has none. */
function trigramsOf(words: string[]): string[] {
  return words.flatMap((word) => {
    const letters = [...word];
    const starts =
      letters.length < 3
        ? []
        : Array.from({ length: Math.ceil(letters.length / 3) }, (_, i) =>
            Math.min(i * 3, letters.length - 3),
          );
    return starts.map((start) => letters.slice(start, start + 3).join(''));
  });
}

/** The products that may match, as a JSON array. Undefined when that would not narrow the search. */
async function fewCandidates(db: Db, words: string[]): Promise<string | undefined> {
  const match = trigramsOf(words).map((trigram) => `"${trigram.replaceAll('"', '""')}"`);
  if (match.length === 0) return undefined;
  const { rows } = await sql<{ count: number; list: string }>`
    select count(*) as count, json_group_array(rowid) as list from (
      select rowid from productText where productText match ${match.join(' ')} limit ${SORTED_MATCHES})`.execute(
    db,
  );
  return rows[0] && rows[0].count < SORTED_MATCHES ? rows[0].list : undefined;
}

/** Active products in name order. */
export async function findProducts(db: Db, search: ProductSearch): Promise<Stored<'products'>[]> {
  const { text = '', categoryId, brandId, limit = 50 } = search;
  // SQLite would read a NUL as the end of the text.
  const words = searchWords(text.replaceAll('\0', ' ')).slice(0, MAX_WORDS);
  const tests: RawBuilder<unknown>[] = [sql`active = 1`];
  if (categoryId) tests.push(sql`categoryId = ${categoryId}`);
  if (brandId) tests.push(sql`brandId = ${brandId}`);
  tests.push(...words.map((word) => sql`instr(searchKey, ${word})`));

  const candidates = await fewCandidates(db, words);
  const searched =
    candidates === undefined
      ? sql`products indexed by productsByName`
      : sql`json_each(${candidates}) cross join products on n = value`;
  const { rows } = await sql<Stored<'products'>>`
    select * from products where n in (
      select n from ${searched} where ${sql.join(tests, sql` and `)} order by searchKey limit ${limit})
    order by searchKey`.execute(db);
  return rows;
}
