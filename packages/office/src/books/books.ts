import {
  CASELESS_FIELDS,
  type Company,
  Facts,
  type Id,
  type Need,
  type Records,
  type TableName,
  WHOLE_TABLE,
} from '@fob/domain';
import { fromCells } from '@fob/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { among, type Db, type Engine } from '../engine';
import { type Office, readSnapshot } from '../office';
import { UnknownCompanyError } from './head';
import { columnNames, selectCells } from './select-cells';

/** One company's books, within one transaction. */
export interface Books {
  engine: Engine;
  db: Db;
  companyId: Id;
}

export function readBooks<T>(
  office: Office,
  companyId: Id,
  read: (books: Books) => Promise<T>,
): Promise<T> {
  return readSnapshot(office, (db) => read({ engine: office.engine, db, companyId }));
}

export async function selectRecords<T extends TableName>(
  books: Books,
  table: T,
  where: RawBuilder<SqlBool> = sql`true`,
): Promise<Records[T][]> {
  const { rows } = await selectCells(books, table, columnNames(table), where);
  return rows.map((cells) => fromCells(table, cells));
}

export async function companyOf(books: Books): Promise<Company> {
  const [company] = await selectRecords(books, 'company');
  if (!company) throw new UnknownCompanyError(books.companyId);
  return company;
}

export function answerNeed(books: Books, { table, field, values }: Need): Promise<{ id: Id }[]> {
  if (field === WHOLE_TABLE) return selectRecords(books, table);
  const column = CASELESS_FIELDS.has(field) ? sql`lower(${sql.id(field)})` : sql.id(field);
  const matches = among(books.engine, column, values);
  if (field !== 'customerId') return selectRecords(books, table, matches);
  // Rules ask for a shop's orders to add up those that wait for delivery.
  if (table === 'orders') return selectRecords(books, table, sql`${matches} and "state" = 'open'`);
  if (table !== 'ledger') return selectRecords(books, table, matches);
  const historyFrom = sql`select "historyFrom" from "company" where "companyId" = ${books.companyId}`;
  return selectRecords(books, table, sql`${matches} and "day" >= (${historyFrom})`);
}

export function factsOf(books: Books): Facts {
  return new Facts((need) => answerNeed(books, need));
}

/** Runs a pure reader from `domain` on one snapshot. */
export function readFacts<T>(office: Office, companyId: Id, read: (facts: Facts) => T): Promise<T> {
  return readBooks(office, companyId, (books) => factsOf(books).run(read));
}
