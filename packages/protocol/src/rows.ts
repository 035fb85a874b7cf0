import type { Records, TableName } from '@fob/domain';
import { type ColumnType, TABLE_NAMES, TABLES } from './tables';

/** A value as both databases and the feed hold it: booleans are 0 or 1, and JSON is text. */
export type Cell = string | number | null;

type StoredValue<V> = V extends boolean ? number : V extends object ? string : V;

/** A record as a query returns it. */
export type Stored<T extends TableName> = {
  [F in keyof Records[T]]: unknown extends Records[T][F] ? string : StoredValue<Records[T][F]>;
};

export interface Column {
  name: string;
  type: 'text' | 'int' | 'real' | 'bool' | 'json';
  nullable: boolean;
}

function toColumn([name, type]: [string, ColumnType]): Column {
  return { name, type: type.replace('?', '') as Column['type'], nullable: type.endsWith('?') };
}

export const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, Object.entries(TABLES[table].columns).map(toColumn)]),
) as Record<TableName, Column[]>;

type Stringify = (value: unknown) => string;

function toCell({ type }: Column, value: unknown, stringify: Stringify = JSON.stringify): Cell {
  if (value === null) return null;
  if (type === 'json') return stringify(value);
  return type === 'bool' ? Number(value) : (value as Cell);
}

/** A record as an array of cells, in the order of its table's columns. */
export function toCells<T extends TableName>(
  table: T,
  record: Records[T],
  stringify?: Stringify,
): Cell[] {
  return COLUMNS[table].map((column) =>
    toCell(column, Reflect.get(record, column.name), stringify),
  );
}

/** The given fields, as the `SET` clause of an update takes them. */
export function toStored<T extends TableName>(
  table: T,
  fields: Partial<Records[T]>,
): Partial<Stored<T>> {
  const stored: Record<string, Cell> = {};
  for (const column of COLUMNS[table]) {
    const value: unknown = Reflect.get(fields, column.name);
    if (value !== undefined) stored[column.name] = toCell(column, value);
  }
  return stored as Partial<Stored<T>>;
}

function fromCell({ type }: Column, cell: Cell | undefined): unknown {
  if (cell === null) return null;
  if (type === 'json') return JSON.parse(cell as string);
  return type === 'bool' ? cell === 1 : cell;
}

/** The record in a query's row. Columns that are not the record's are left behind. */
export function fromStored<T extends TableName>(table: T, stored: Stored<T>): Records[T] {
  const record: Record<string, unknown> = {};
  for (const column of COLUMNS[table]) {
    record[column.name] = fromCell(column, (stored as Record<string, Cell>)[column.name]);
  }
  return record as unknown as Records[T];
}

export function fromCells<T extends TableName>(table: T, cells: Cell[]): Records[T] {
  const record: Record<string, unknown> = {};
  COLUMNS[table].forEach((column, index) => (record[column.name] = fromCell(column, cells[index])));
  return record as unknown as Records[T];
}
