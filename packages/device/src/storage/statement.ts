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

/**
 * Takes one parameter: a JSON array of rows, each an array of cells. Besides sparing the phone a
 * statement for each row, JSON keeps large amounts exact, which its driver would bind as floats.
 */
export function upsertStatement(table: string, columns: readonly string[]): string {
  const names = columns.map((name) => `"${name}"`);
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  return `insert into "${table}" (${names.join(', ')})
    select ${cells.join(', ')} from jsonb_each(?) where true
    on conflict (id) do update set ${updates.join(', ')}`;
}
