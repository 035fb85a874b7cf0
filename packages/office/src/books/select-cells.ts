import type { TableName } from '@fob/domain';
import { type Cell, COLUMNS } from '@fob/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Tables } from '../schema/tables';
import type { Books } from './books';

export interface Cells {
  rows: Cell[][];
  /** The length of the rows as JSON. */
  chars: number;
}

export function columnNames(table: TableName): string[] {
  return COLUMNS[table].map(({ name }) => name);
}

export function columnList(columns: string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((name) => `"${name}"`).join());
}

/**
 * Reads rows as arrays. The database builds one JSON text, which costs far less than an object for
 * each row. `rest` is a condition, and may go on to an order and a limit.
 */
export async function selectCells(
  { engine, db, companyId }: Books,
  from: keyof Tables,
  columns: string[],
  rest: RawBuilder<unknown>,
): Promise<Cells> {
  const json =
    engine === 'sqlite'
      ? sql`json_group_array(json_array(${columnList(columns)}))`
      : sql`json_agg(json_build_array(${columnList(columns)}))::text`;
  const { rows } = await sql<{ json: string | null }>`select ${json} as "json" from (
    select ${columnList([...new Set(columns)])} from ${sql.id(from)}
    where "companyId" = ${companyId} and ${rest}
  ) as "chunk"`.execute(db);
  const text = rows[0]?.json ?? '[]';
  return { rows: JSON.parse(text) as Cell[][], chars: text.length };
}
