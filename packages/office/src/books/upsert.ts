import type { Cell } from '@fob/protocol';
import { type Db, type Engine, PREPARED, run } from '../engine';
import { sqlType } from '../schema/first-schema';
import { LAYOUTS, type Tables } from '../schema/tables';

/** A few sizes of statement serve any number of rows, so each is prepared once. */
const SQLITE_ROWS_PER_STATEMENT = [64, 8, 1];
const POSTGRES_ROWS_PER_STATEMENT = 5000;

const statements = new Map<string, string>();

function rowSource(engine: Engine, table: keyof Tables, rowCount: number): string {
  const types = Object.values(LAYOUTS[table].columns);
  if (engine === 'sqlite') {
    const row = `(${types.map(() => '?').join()})`;
    return `values ${Array.from({ length: rowCount }, () => row).join()}`;
  }
  const arrays = types.map((type, index) =>
    type.startsWith('json')
      ? `string_to_array($${index + 1}, chr(10), '')`
      : `$${index + 1}::${sqlType(engine, type)}[]`,
  );
  return `select * from unnest(${arrays.join()})`;
}

function upsertSql(engine: Engine, table: keyof Tables, rowCount: number): string {
  const name = `${engine} ${table} ${rowCount}`;
  let text = statements.get(name);
  if (text) return text;
  const { key, columns } = LAYOUTS[table];
  const quoted = (names: string[]): string => names.map((column) => `"${column}"`).join();
  const updates = Object.keys(columns)
    .filter((column) => !key.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  text = `${PREPARED} insert into "${table}" (${quoted(Object.keys(columns))})
    ${rowSource(engine, table, rowCount)}
    on conflict (${quoted(key)}) do update set ${updates.join()}`;
  statements.set(name, text);
  return text;
}

async function upsertOnSqlite(db: Db, table: keyof Tables, rows: Cell[][]): Promise<void> {
  let start = 0;
  for (const size of SQLITE_ROWS_PER_STATEMENT) {
    for (; start + size <= rows.length; start += size) {
      const cells = ([] as Cell[]).concat(...rows.slice(start, start + size));
      await run(db, upsertSql('sqlite', table, size), cells);
    }
  }
}

async function upsertOnPostgres(db: Db, table: keyof Tables, rows: Cell[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += POSTGRES_ROWS_PER_STATEMENT) {
    const part = rows.slice(start, start + POSTGRES_ROWS_PER_STATEMENT);
    const arrays = Object.values(LAYOUTS[table].columns).map((type, column) => {
      const cells = part.map((row) => row[column] ?? null);
      // Compact JSON has no line break. As an array it would need each of its quotes escaped.
      return type.startsWith('json') ? cells.join('\n') : cells;
    });
    await run(db, upsertSql('postgres', table, 0), arrays);
  }
}

/** Inserts or replaces rows with distinct keys, whose cells are in the order of the table's layout. */
export function upsertCells(
  engine: Engine,
  db: Db,
  table: keyof Tables,
  rows: Cell[][],
): Promise<void> {
  return (engine === 'sqlite' ? upsertOnSqlite : upsertOnPostgres)(db, table, rows);
}

export function upsert<T extends keyof Tables>(
  engine: Engine,
  db: Db,
  table: T,
  rows: Tables[T][],
): Promise<void> {
  const names = Object.keys(LAYOUTS[table].columns);
  const cells = rows.map((row) => names.map((name) => Reflect.get(row, name) as Cell));
  return upsertCells(engine, db, table, cells);
}
