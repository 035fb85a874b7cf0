import type { Cell } from '@fob/protocol';
import { CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Db } from './schema';

/**
 * Runs SQL as it is written, for the paths where building a query would cost more than running it.
 * Whatever a user or the server gave goes in `values`, never in the text.
 */
export async function rowsOf<R>(db: Db, statement: string, ...values: Cell[]): Promise<R[]> {
  return (await db.executeQuery<R>(CompiledQuery.raw(statement, values))).rows;
}

/** The right side of an `in`, for one value that is a JSON array. */
export const LIST = '(select value from json_each(?))';

/** The right side of an `in`, as one parameter however many values there are. */
export function listOf<T extends string | number>(values: readonly T[]): RawBuilder<T> {
  return sql<T>`(select value from json_each(${JSON.stringify(values)}))`;
}

export interface Upsert {
  /** Takes the cells of one row. */
  one: string;
  /** Takes a JSON array of rows, each an array of cells: a phone's statements are slow one by one. */
  many: string;
}

/** The first column is the id. Tables are strict, so an amount bound as a float is stored whole. */
export function upsertInto(table: string, columns: readonly string[]): Upsert {
  const names = columns.map((name) => `"${name}"`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  const from = (source: string): string =>
    `insert into "${table}" (${names.join(', ')}) ${source}
    on conflict (id) do update set ${updates.join(', ')}`;
  const cells = columns.map((_, index) => `value ->> ${index}`);
  return {
    one: from(`values (${columns.map(() => '?').join(', ')})`),
    many: from(`select ${cells.join(', ')} from jsonb_each(?) where true`),
  };
}

export async function upsertRows(db: Db, { one, many }: Upsert, rows: Cell[][]): Promise<void> {
  const [only] = rows;
  if (only && rows.length === 1) await rowsOf(db, one, ...only);
  else await rowsOf(db, many, JSON.stringify(rows));
}
