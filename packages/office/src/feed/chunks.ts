import type { Id } from '@fob/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Books } from '../books/books';
import { type Cells, columnList, selectCells } from '../books/select-cells';
import { among } from '../engine';
import type { Tables } from '../schema/tables';
import type { Key } from './cursor';

export type Condition = RawBuilder<SqlBool>;

const SHOPS_PER_QUERY = 100;

export interface Selection {
  from: keyof Tables;
  columns: string[];
  where: Condition;
  /** Rows are read in this order, which must be unique. */
  key: string[];
  /** The lower bound of the first chunk. Later ones leave it out, or SQLite may seek to it again. */
  start?: Condition;
  limit: number;
}

export interface Chunk extends Cells {
  /** Where the next chunk starts, if there may be one. */
  next?: Key;
}

/** A cursor's key comes from outside. One that does not fit starts its step again. */
function fits(key: string[], after: Key): boolean {
  return (
    after.length === key.length &&
    key.every((column, index) => (column === 'version') === (typeof after[index] === 'number'))
  );
}

export async function readChunk(books: Books, selection: Selection, after: Key): Promise<Chunk> {
  const { from, columns, where, key, start = sql`true`, limit } = selection;
  const bound = fits(key, after) ? sql`(${columnList(key)}) > (${sql.join(after)})` : start;
  const read = [...columns, ...key.filter((column) => !columns.includes(column))];
  const rest = sql`${bound} and ${where} order by ${columnList(key)} limit ${sql.lit(limit)}`;
  const chunk: Chunk = await selectCells(books, from, read, rest);
  const last = chunk.rows[limit - 1];
  if (last) chunk.next = key.map((column) => last[read.indexOf(column)] as Key[number]);
  if (read.length > columns.length) for (const row of chunk.rows) row.length = columns.length;
  return chunk;
}

/**
 * Reads a few shops at a time, so that a query's cost depends on neither the size of the route nor
 * the planner's mood. The key's first column names the shop, and `shopIds` are sorted.
 */
export async function readShopChunk(
  books: Books,
  selection: Selection,
  shopIds: Id[],
  after: Key,
): Promise<Chunk> {
  const { key, where } = selection;
  const firstShop = fits(key, after) ? String(after[0]) : '';
  const left = shopIds.filter((id) => id >= firstShop);
  if (left.length === 0) return { rows: [], chars: 0 };
  const inShops = among(books.engine, key[0] as string, left.slice(0, SHOPS_PER_QUERY));
  const chunk = await readChunk(
    books,
    { ...selection, where: sql`${inShops} and ${where}` },
    after,
  );
  const nextShop = left[SHOPS_PER_QUERY];
  if (chunk.next || nextShop === undefined) return chunk;
  return { ...chunk, next: key.map((_, index) => (index === 0 ? nextShop : '')) };
}
