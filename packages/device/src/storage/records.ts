import type { Company, Id, Records, TableName } from '@fob/domain';
import {
  type Cell,
  COLUMNS,
  fromStored,
  type Stored,
  TABLE_NAMES,
  type TableChanges,
} from '@fob/protocol';
import { LIST, rowsOf, type Upsert, upsertInto, upsertRows } from './statement';
import { clearProducts, removeProducts, upsertProducts } from './product-index';
import type { Db } from './schema';

export function recordsOf<T extends TableName>(table: T, rows: Stored<T>[]): Records[T][] {
  return rows.map((row) => fromStored(table, row));
}

/** `where` may go on to order and limit the rows. */
export async function selectRecords<T extends TableName>(
  db: Db,
  table: T,
  where = 'true',
  ...values: Cell[]
): Promise<Records[T][]> {
  return recordsOf(
    table,
    await rowsOf<Stored<T>>(db, `select * from "${table}" where ${where}`, ...values),
  );
}

export async function recordsById<T extends TableName>(
  db: Db,
  table: T,
  ids: readonly (Id | null)[],
): Promise<Map<Id, Records[T]>> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  if (wanted.length === 0) return new Map();
  const records = await selectRecords(db, table, `id in ${LIST}`, JSON.stringify(wanted));
  return new Map(records.map((record) => [record.id, record]));
}

export async function findRecord<T extends TableName>(
  db: Db,
  table: T,
  id: Id | null,
): Promise<Records[T] | undefined> {
  return id === null ? undefined : (await selectRecords(db, table, 'id = ?', id))[0];
}

export async function readCompany(db: Db): Promise<Company> {
  const [company] = await selectRecords(db, 'company');
  if (!company) throw new Error('The first download has not ended');
  return company;
}

const UPSERTS = Object.fromEntries(
  TABLE_NAMES.map((table) => [
    table,
    upsertInto(
      table,
      COLUMNS[table].map(({ name }) => name),
    ),
  ]),
) as Record<TableName, Upsert>;

function putRows(db: Db, table: TableName, rows: Cell[][]): Promise<void> {
  return table === 'products' ? upsertProducts(db, rows) : upsertRows(db, UPSERTS[table], rows);
}

async function removeRows(db: Db, table: TableName, ids: Id[]): Promise<void> {
  if (table === 'products') return removeProducts(db, ids);
  await rowsOf(db, `delete from "${table}" where id in ${LIST}`, JSON.stringify(ids));
}

/** Every write to the books goes through here, with one statement for each table. */
export async function applyChanges(db: Db, changes: Iterable<TableChanges>): Promise<void> {
  for (const { table, rows, removed = [] } of changes) {
    if (removed.length > 0) await removeRows(db, table, removed);
    if (rows.length > 0) await putRows(db, table, rows);
  }
}

export async function clearTable(db: Db, table: TableName): Promise<void> {
  if (table === 'products') return clearProducts(db);
  await db.deleteFrom(table).execute();
}
