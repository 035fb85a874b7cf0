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
const SORTED_MATCHES = 400;
const MAX_WORDS = 8;
const MAX_CHARS = 200;
const LAST_CHARACTER = '\u{10ffff}';
const BY_NAME: Test = ['products indexed by productsByName'];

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

/** A condition in SQL, with its values. */
type Test = [text: string, ...values: string[]];

function selectProducts(
  db: Db,
  [source, ...given]: Test,
  tests: Test[],
  limit: number,
): Promise<Stored<'products'>[]> {
  return rowsOf(
    db,
    `select * from products where n in (
      select n from ${source} where active = 1 ${tests.map(([text]) => `and ${text}`).join(' ')}
      order by searchKey limit ?)
    order by searchKey`,
    ...given,
    ...tests.flatMap(([, ...values]) => values),
    limit,
  );
}

/** Active products in name order, those that start with the first word before the others. */
export async function findProducts(db: Db, search: ProductSearch): Promise<Stored<'products'>[]> {
  const { text = '', categoryId, brandId, limit = 50 } = search;
  // SQLite would read a NUL as the end of the text.
  const words = searchWords(text.slice(0, MAX_CHARS).replaceAll('\0', ' ')).slice(0, MAX_WORDS);
  // The plus stops SQLite from planning the statement again for each pattern.
  const tests = words.map((word): Test => [
    '+searchKey glob ?',
    `*${word.replace(/[*?[]/g, '[$&]')}*`,
  ]);
  if (categoryId) tests.unshift(['categoryId = ?', categoryId]);
  if (brandId) tests.unshift(['brandId = ?', brandId]);

  const [first] = words;
  if (first === undefined) return selectProducts(db, BY_NAME, tests, limit);
  const range = [first, first + LAST_CHARACTER];
  const starting = await selectProducts(
    db,
    BY_NAME,
    [['searchKey between ? and ?', ...range], ...tests],
    limit,
  );
  if (starting.length === limit) return starting;

  const candidates = await fewCandidates(db, words);
  const source: Test = candidates
    ? ['json_each(?) cross join products on n = value', candidates]
    : BY_NAME;
  const others: Test[] = [...tests, ['searchKey not between ? and ?', ...range]];
  return [...starting, ...(await selectProducts(db, source, others, limit - starting.length))];
}
