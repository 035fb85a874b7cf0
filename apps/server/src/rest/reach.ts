import type { Company, Id } from '@fob/domain';
import {
  type Actor,
  among,
  type Books,
  companyOf,
  type Office,
  readBooks,
  routeIdsOf,
} from '@fob/office';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { Amounts } from './decimals';
import { type Changed, type Page, PAGE_QUERY, readPage } from './paging';

type Conditions = RawBuilder<SqlBool>[];

/** One snapshot of the books, and the part of it that the caller's role lets him read. */
export class Reach {
  readonly amounts: Amounts;

  constructor(
    readonly books: Books,
    readonly company: Company,
    private readonly actor: Actor,
  ) {
    this.amounts = new Amounts(company);
  }

  /** Rows whose `column` names one of the caller's routes. */
  async onOwnRoutes(column: 'id' | 'routeId'): Promise<Conditions> {
    if (this.actor.role === 'admin') return [];
    return [among(this.books.engine, column, await routeIdsOf(this.books.db, this.actor))];
  }

  /** Work at the shops on the caller's routes. */
  async atOwnShops(): Promise<Conditions> {
    return (await this.onOwnRoutes('routeId')).map(
      (onRoutes) => sql`"customerId" in (
        select "id" from "customers" where "companyId" = ${this.company.id} and ${onRoutes})`,
    );
  }
}

export function withReach<T>(
  office: Office,
  actor: Actor,
  read: (reach: Reach) => Promise<T>,
): Promise<T> {
  return readBooks(office, actor.companyId, async (books) =>
    read(new Reach(books, await companyOf(books), actor)),
  );
}

export function equalIfGiven(column: string, value: Id | undefined): Conditions {
  return value ? [sql`${sql.id(column)} = ${value}`] : [];
}

export const ShopWorkQuery = Type.Object({ ...PAGE_QUERY, customerId: Type.Optional(Wire.Name) });

export async function readShopWork<T extends 'orders' | 'ledger'>(
  reach: Reach,
  table: T,
  { cursor, limit, customerId }: Static<typeof ShopWorkQuery>,
): Promise<Page<Changed<T>>> {
  const where = [...equalIfGiven('customerId', customerId), ...(await reach.atOwnShops())];
  return readPage(reach.books, table, { cursor, limit, where, narrow: Boolean(customerId) });
}
