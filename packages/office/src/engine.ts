import type { Cell } from '@fob/protocol';
import { CompiledQuery, type Kysely, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from './schema/tables';

export type Engine = 'sqlite' | 'postgres';
export type Db = Kysely<Tables>;

/** Starts the text of a statement that is run so often that PostgreSQL should keep its plan. */
export const PREPARED = '/* prepared */';

/** `column IN values` with a single parameter, so that there may be any number of values. */
export function among(
  engine: Engine,
  column: string | RawBuilder<unknown>,
  values: readonly string[],
): RawBuilder<SqlBool> {
  const left = typeof column === 'string' ? sql.ref(column) : column;
  return engine === 'sqlite'
    ? sql`${left} in (select value from json_each(${JSON.stringify(values)}))`
    : sql`${left} = any(${values}::text[])`;
}

/** Runs finished SQL. Statements of every sync come this way, which spares building them anew. */
export async function run<Row>(db: Db, text: string, values: (Cell | Cell[])[]): Promise<Row[]> {
  const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(text, values));
  return rows;
}

/** Prepares SQL written with `?` parameters for both engines. */
export function statementFor(text: string): Record<Engine, string> {
  let count = 0;
  return { sqlite: text, postgres: `${PREPARED} ${text.replaceAll('?', () => `$${++count}`)}` };
}
