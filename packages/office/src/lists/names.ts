import type { Id } from '@fob/domain';
import { sql } from 'kysely';
import type { Reading } from './reading';

/** The column by which people know a record of each table. */
const NAME_COLUMNS = {
  company: 'name',
  users: 'name',
  routes: 'name',
  categories: 'name',
  brands: 'name',
  units: 'name',
  taxRates: 'name',
  priceGroups: 'name',
  products: 'name',
  schemes: 'name',
  customers: 'name',
  orders: 'number',
  invoices: 'number',
  ledger: 'number',
  cheques: 'number',
  cashDays: 'day',
} as const;

export type NamedTable = keyof typeof NAME_COLUMNS;

export function isNamedTable(table: string): table is NamedTable {
  return Object.hasOwn(NAME_COLUMNS, table);
}

export async function namesOf(
  reading: Reading,
  table: NamedTable,
  ids: unknown[],
): Promise<Map<unknown, string>> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  if (wanted.length === 0) return new Map();
  const rows = await reading.select<{ id: Id; name: string }>(
    sql`select "id", ${sql.ref(NAME_COLUMNS[table])} as "name"
      ${reading.from(table, reading.among('id', wanted))}`,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Gives each record the names of those that it points to, with one query for each reference. */
export async function withNames<R extends object>(
  reading: Reading,
  records: R[],
  references: { [F in keyof R]?: NamedTable } = {},
): Promise<(R & { names: Partial<Record<keyof R, string>> })[]> {
  const rows = records.map((record) => ({
    ...record,
    names: {} as Partial<Record<keyof R, string>>,
  }));
  for (const [field, table] of Object.entries(references) as [keyof R, NamedTable][]) {
    const ids = records.map((record) => record[field]);
    const names = await namesOf(reading, table, ids);
    rows.forEach((row, index) => {
      const name = names.get(ids[index]);
      if (name !== undefined) row.names[field] = name;
    });
  }
  return rows;
}
