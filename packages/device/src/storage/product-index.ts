import { barcodeKey, type Id, type Pack, searchKey } from '@fob/domain';
import { type Cell, COLUMNS } from '@fob/protocol';
import { sql } from 'kysely';
import { listOf, upsertInto, upsertRows } from './statement';
import type { Db } from './schema';

const FIELDS = COLUMNS.products.map(({ name }) => name);
const [ID, NAME, SKU, BARCODE, PACKS] = ['id', 'name', 'sku', 'barcode', 'packs'].map((field) =>
  FIELDS.indexOf(field),
) as [number, number, number, number, number];

const UPSERT = upsertInto('products', [...FIELDS, 'searchKey']);

/** The `pack` of a product's own barcode. */
export const NO_PACK = '';

function barcodesOf(cells: Cell[]): [productId: Cell | undefined, pack: string, key: string][] {
  const packs = cells[PACKS] === '[]' ? [] : (JSON.parse(cells[PACKS] as string) as Pack[]);
  return [{ name: NO_PACK, barcode: cells[BARCODE] as string }, ...packs]
    .filter(({ barcode }) => barcode !== '')
    .map(({ name, barcode }) => [cells[ID], name, barcodeKey(barcode)]);
}

async function unindex(db: Db, ids: Id[]): Promise<void> {
  const known = db.selectFrom('products').select('n').where('id', 'in', listOf(ids));
  await db.deleteFrom('productText').where('rowid', 'in', known).execute();
  await db.deleteFrom('barcodes').where('productId', 'in', listOf(ids)).execute();
}

/** Keeps the text index and the barcodes in step, by the page: triggers would do it by the row. */
export async function upsertProducts(db: Db, rows: Cell[][]): Promise<void> {
  const ids = rows.map((cells) => cells[ID] as Id);
  const keyed = rows.map((cells) => [...cells, searchKey(`${cells[NAME]} ${cells[SKU]}`)]);
  await unindex(db, ids);
  await upsertRows(db, UPSERT, keyed);
  await sql`insert into productText (rowid, searchKey)
    select n, searchKey from products where id in ${listOf(ids)} and active = 1 order by n`.execute(
    db,
  );
  await sql`insert or replace into barcodes (productId, pack, key)
    select value ->> 0, value ->> 1, value ->> 2
    from jsonb_each(${JSON.stringify(rows.flatMap(barcodesOf))})`.execute(db);
}

export async function removeProducts(db: Db, ids: Id[]): Promise<void> {
  await unindex(db, ids);
  await db.deleteFrom('products').where('id', 'in', listOf(ids)).execute();
}

export async function clearProducts(db: Db): Promise<void> {
  await sql`insert into productText (productText) values ('delete-all')`.execute(db);
  await db.deleteFrom('barcodes').execute();
  await db.deleteFrom('products').execute();
}
