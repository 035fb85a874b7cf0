import { type Id, type Need, type TableName, WHOLE_TABLE } from '@fob/domain';
import type { Head } from './head';

type Row = { id: Id };

/** What every order reads and few writes change. */
const CACHED_TABLES: ReadonlySet<TableName> = new Set([
  'company',
  'routes',
  'taxRates',
  'products',
  'customers',
]);

/** About 100 MB. */
const MAX_RECORDS = 200_000;

interface Shelf {
  /** The version of the table's last change when these were read. */
  version: number;
  /** By id, or all of them under `WHOLE_TABLE`. */
  rows: Map<string, Row[]>;
}

/**
 * Records kept from one write to the next. A write sees in the locked head whether their table has
 * changed since, in this process or any other, so they are never stale.
 */
export class RecordCache {
  private readonly shelves = new Map<string, Shelf>();
  private size = 0;

  async answer(head: Head, need: Need, read: (need: Need) => Promise<Row[]>): Promise<Row[]> {
    const { table, field, values } = need;
    const shelf = field === 'id' || field === WHOLE_TABLE ? this.shelfFor(head, table) : undefined;
    if (!shelf) return read(need);
    const missing = values.filter((key) => !shelf.rows.has(key));
    if (missing.length > 0) {
      const rows = await read({ table, field, values: missing });
      if (field === WHOLE_TABLE) shelf.rows.set(WHOLE_TABLE, rows);
      else for (const row of rows) shelf.rows.set(row.id, [row]);
      this.size += rows.length;
    }
    return values.flatMap((key) => shelf.rows.get(key) ?? []);
  }

  private shelfFor({ companyId, changes, version }: Head, table: TableName): Shelf | undefined {
    if (!CACHED_TABLES.has(table)) return undefined;
    const name = `${companyId} ${table}`;
    const changed = Math.max(changes[table] ?? 0, changes[`${table} removed`] ?? 0);
    // This very write has changed the table, and may yet be rolled back.
    if (changed > version) return undefined;
    if (this.size > MAX_RECORDS) {
      this.shelves.clear();
      this.size = 0;
    }
    let shelf = this.shelves.get(name);
    if (shelf?.version !== changed) {
      this.shelves.set(name, (shelf = { version: changed, rows: new Map() }));
    }
    return shelf;
  }
}
