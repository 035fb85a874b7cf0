import type { Id, Records, TableName } from '@fob/domain';
import { type Cell, COLUMNS, fromStored, type Stored, type TableChanges } from '@fob/protocol';
import { CompiledQuery, type Expression, sql } from 'kysely';
import { listOf, upsertStatement } from './bulk';
import { clearProducts, removeProducts, upsertProducts } from './product-index';
import type { Db } from './schema';

export function recordsOf<T extends TableName>(table: T, rows: Stored<T>[]): Records[T][] {
  return rows.map((row) => fromStored(table, row));
}

export async function selectRecords<T extends TableName>(
  db: Db,
  table: T,
  where: Expression<unknown> = sql`1`,
): Promise<Records[T][]> {
  const { rows } = await sql<Stored<T>>`select * from ${sql.table(table)} where ${where}`.execute(
    db,
  );
  return recordsOf(table, rows);
}

export async function recordsById<T extends TableName>(
  db: Db,
  table: T,
  ids: readonly (Id | null)[],
): Promise<Map<Id, Records[T]>> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  if (wanted.length === 0) return new Map();
  const records = await selectRecords(db, table, sql`id in ${listOf(wanted)}`);
  return new Map(records.map((record) => [record.id, record]));
}

export async function findRecord<T extends TableName>(
  db: Db,
  table: T,
  id: Id | null,
): Promise<Records[T] | undefined> {
  return id === null ? undefined : (await selectRecords(db, table, sql`id = ${id}`))[0];
}

const upserts = new Map<TableName, string>();

async function upsertRows(db: Db, table: TableName, rows: Cell[][]): Promise<void> {
  if (table === 'products') return upsertProducts(db, rows);
  const statement =
    upserts.get(table) ??
    upsertStatement(
      table,
      COLUMNS[table].map(({ name }) => name),
    );
  upserts.set(table, statement);
  await db.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(rows)]));
}

async function removeRows(db: Db, table: TableName, ids: Id[]): Promise<void> {
  if (table === 'products') return removeProducts(db, ids);
  await db.deleteFrom(table).where('id', 'in', listOf(ids)).execute();
}

/** Every write to the books goes through here, with one statement for each table. */
export async function applyChanges(db: Db, changes: Iterable<TableChanges>): Promise<void> {
  for (const { table, rows, removed = [] } of changes) {
    if (removed.length > 0) await removeRows(db, table, removed);
    if (rows.length > 0) await upsertRows(db, table, rows);
  }
}

export async function clearTable(db: Db, table: TableName): Promise<void> {
  if (table === 'products') return clearProducts(db);
  await db.deleteFrom(table).execute();
}
