import type { TableName } from '@fob/domain';
import { type Column, COLUMNS } from '@fob/protocol';
import { sql } from 'kysely';
import { DeviceOpenError } from '../open-error';
import { type Db, PHONE_TABLES } from './schema';

const SQL_TYPES = { text: 'text', json: 'text', int: 'integer', bool: 'integer', real: 'real' };

/** Rows of a kilobyte or more pack badly into an index, which is what `without rowid` makes. */
const LARGE_ROWS: ReadonlySet<TableName> = new Set(['logos', 'orders', 'invoices', 'dayTotals']);

function columnDefinition({ name, type, nullable }: Column): string {
  return `"${name}" ${SQL_TYPES[type]}${nullable ? '' : ' not null'}`;
}

function createBookTable(table: TableName): string {
  const columns = COLUMNS[table].map(columnDefinition).join(', ');
  if (table === 'products') {
    // `n` ties a product to its entry in the text index.
    const search = '"searchKey" text not null, n integer primary key';
    return `create table products (${columns}, ${search}, unique (id)) strict`;
  }
  const options = LARGE_ROWS.has(table) ? 'strict' : 'strict, without rowid';
  return `create table "${table}" (${columns}, primary key (id)) ${options}`;
}

const FIRST_SCHEMA = [
  ...PHONE_TABLES.map(createBookTable),
  'create index productsByName on products (searchKey, categoryId, brandId) where active = 1',
  `create virtual table productText using fts5 (searchKey, content = '', contentless_delete = 1,
    detail = none, tokenize = 'trigram case_sensitive 1')`,
  `create table barcodes (productId text not null, pack text not null, key text not null,
    primary key (productId, pack)) strict, without rowid`,
  'create index barcodesByKey on barcodes (key)',
  'create index customersByRoute on customers (routeId, position)',
  'create index visitsByDay on visits (day, customerId)',
  'create index ordersByCustomer on orders (customerId, at)',
  'create index ordersByDay on orders (day)',
  `create index openOrders on orders (customerId) where state = 'open'`,
  'create index invoicesByCustomer on invoices (customerId, at)',
  'create index invoicesByDay on invoices (day)',
  'create index invoicesByOriginal on invoices (ofInvoiceId) where ofInvoiceId is not null',
  'create index ledgerByCustomer on ledger (customerId, amountMinor)',
  'create index ledgerByDay on ledger (day)',
  'create index ledgerByOriginal on ledger (reverses) where reverses is not null',
  'create index chequesByCustomer on cheques (customerId)',
  'create index cashEntriesByCashDay on cashEntries (cashDayId)',
  'create index expensesByCashDay on expenses (cashDayId)',
  `create table phone (userId text not null, cursor text, stagedCursor text,
    paging integer not null, sentThroughSeq integer not null, awaitedSeq integer not null,
    prefix text, needsPrefix integer not null, sequences text not null, prunedBefore text,
    syncedAt integer, signedInAt integer not null) strict`,
  `create table outbox (seq integer primary key, id text not null unique, kind text not null,
    state text not null, attempts integer not null default 0, dismissed integer not null default 0,
    verdict text, settledAt integer, settledUnder text, undo text, command text not null) strict`,
  'create index outboxByState on outbox (state, seq, kind, attempts, dismissed)',
  `create table stagedPages (seq integer primary key, answers text not null,
    changes text not null) strict`,
  'create table drafts (key text primary key, value text not null) strict',
];

/** Each entry takes the database from one version to the next. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [FIRST_SCHEMA];

/** Run in one transaction, so that a failed upgrade leaves the old version whole. */
export async function migrate(db: Db, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ version: number }>`
    select user_version as version from pragma_user_version`.execute(db);
  const version = rows[0]?.version ?? 0;
  if (version > migrations.length) throw new DeviceOpenError('newerRelease');
  if (version === migrations.length) return;
  for (const statement of migrations.slice(version).flat()) await sql.raw(statement).execute(db);
  await sql.raw(`pragma user_version = ${migrations.length}`).execute(db);
}
