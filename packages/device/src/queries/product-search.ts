import { type Id, searchWords } from '@fob/domain';
import type { Stored } from '@fob/protocol';
import type { Db } from '../storage/schema';
import { rowsOf } from '../storage/statement';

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

/** Trigrams that between them cover the word, quoted for the text index. A short word has none. */
function trigramsOf(word: string): string[] {
  const letters = [...word];
  const trigrams: string[] = [];
  for (let end = letters.length; end > 0 && letters.length >= 3; end -= 3) {
    const start = Math.max(0, end - 3);
    trigrams.push(letters.slice(start, start + 3).join(''));
  }
  return trigrams.map((trigram) => `"${trigram.replaceAll('"', '""')}"`);
}

/** The products that may match, as a JSON array. Undefined when that would not narrow the search. */
async function fewCandidates(db: Db, words: string[]): Promise<string | undefined> {
  const trigrams = words.flatMap(trigramsOf);
  if (trigrams.length === 0) return undefined;
  const [found] = await rowsOf<{ count: number; list: string }>(
    db,
    `select count(*) as count, json_group_array(rowid) as list
    from (select rowid from productText where productText match ? limit ${SORTED_MATCHES})`,
    trigrams.join(' '),
  );
  return found && found.count < SORTED_MATCHES ? found.list : undefined;
}

/** Active products in name order. */
export async function findProducts(db: Db, search: ProductSearch): Promise<Stored<'products'>[]> {
  const { text = '', categoryId, brandId, limit = 50 } = search;
  // SQLite would read a NUL as the end of the text.
  const words = searchWords(text.replaceAll('\0', ' ')).slice(0, MAX_WORDS);
  const candidates = await fewCandidates(db, words);
  const clauses: [text: string, value: string | null | undefined][] = [
    ['and categoryId = ?', categoryId],
    ['and brandId = ?', brandId],
    ...words.map((word): [string, string] => ['and instr(searchKey, ?)', word]),
  ];
  const tests = clauses.filter((test): test is [string, string] => Boolean(test[1]));
  const searched = candidates
    ? 'json_each(?) cross join products on n = value'
    : 'products indexed by productsByName';
  return rowsOf(
    db,
    `select * from products where n in (
      select n from ${searched} where active = 1 ${tests.map(([test]) => test).join(' ')}
      order by searchKey limit ?)
    order by searchKey`,
    ...(candidates ? [candidates] : []),
    ...tests.map(([, value]) => value),
    limit,
  );
}
