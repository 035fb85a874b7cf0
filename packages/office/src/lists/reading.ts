import type { Company, Id, Records, TableName } from '@fob/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { type Books, companyOf, selectRecords } from '../books/books';
import { among, type Db, type Engine } from '../engine';
import { type Office, readSnapshot } from '../office';
import type { Tables } from '../schema/tables';

export type Condition = RawBuilder<SqlBool>;

export function allOf(conditions: Condition[]): Condition {
  return conditions.length === 0 ? sql`true` : sql`${sql.join(conditions, sql` and `)}`;
}

/** A list or report was asked for in a way that it does not offer. */
export class QueryError extends Error {
  override readonly name = 'QueryError';

  constructor(
    readonly field: string,
    complaint: string,
  ) {
    super(complaint);
  }
}

/** One company's books as of one moment. Whatever is read through it names the company. */
export class Reading implements Books {
  private knownCompany?: Company;

  constructor(
    readonly engine: Engine,
    readonly db: Db,
    readonly companyId: Id,
  ) {}

  /** `from table where …`, for a statement to put its own columns before and its order after. */
  from(table: keyof Tables, ...conditions: Condition[]): RawBuilder<unknown> {
    return sql`from ${sql.table(table)} where "companyId" = ${this.companyId} and ${allOf(conditions)}`;
  }

  among(column: string, values: readonly string[]): Condition {
    return among(this.engine, column, values);
  }

  async select<Row>(statement: RawBuilder<unknown>): Promise<Row[]> {
    return (await (statement as RawBuilder<Row>).execute(this.db)).rows;
  }

  records<T extends TableName>(table: T, ...conditions: Condition[]): Promise<Records[T][]> {
    return selectRecords(this, table, allOf(conditions));
  }

  async recordsById<T extends TableName>(table: T, ids: Id[]): Promise<Map<Id, Records[T]>> {
    const records = await this.records(table, this.among('id', [...new Set(ids)]));
    return new Map(records.map((record) => [record.id, record]));
  }

  /** Stops counting at `limit`, so that the answer takes no longer as the books grow. */
  async countUpTo(limit: number, table: keyof Tables, ...conditions: Condition[]): Promise<number> {
    const [row] = await this.select<{ count: number }>(
      sql`select count(*) as "count"
        from (select 1 ${this.from(table, ...conditions)} limit ${sql.lit(limit)}) as "counted"`,
    );
    return row?.count ?? 0;
  }

  async company(): Promise<Company> {
    return (this.knownCompany ??= await companyOf(this));
  }
}

export function withReading<T>(
  office: Office,
  companyId: Id,
  read: (reading: Reading) => Promise<T>,
): Promise<T> {
  return readSnapshot(office, (db) => read(new Reading(office.engine, db, companyId)));
}
