import type { Day, Id } from '@fob/domain';
import { sql } from 'kysely';
import { type Books, companyOf } from '../books/books';
import { among } from '../engine';
import type { Actor } from '../office';
import type { Condition } from './chunks';
import type { Pass } from './cursor';

export interface MovedShops {
  arrived: Id[];
  departed: Id[];
}

/** One user's view of one snapshot. What it looks up is kept for the page. */
export class Viewer {
  private shops?: Promise<Id[]>;
  private firstDay?: Promise<Day>;
  private readonly moves = new Map<number, Promise<MovedShops>>();

  constructor(
    readonly books: Books,
    readonly actor: Actor,
    readonly routeIds: Id[],
  ) {}

  historyFrom(): Promise<Day> {
    return (this.firstDay ??= companyOf(this.books).then((company) => company.historyFrom));
  }

  onRoutes(column: string): Condition {
    return among(this.books.engine, column, this.routeIds);
  }

  isHisShop(column: string): Condition {
    return sql`${sql.id(column)} in (select "id" from "customers"
      where "companyId" = ${this.books.companyId} and ${this.onRoutes('routeId')})`;
  }

  shopIds(): Promise<Id[]> {
    return (this.shops ??= this.idsOnRoutes('customers', sql`true`));
  }

  movedShops(pass: Pass): Promise<MovedShops> {
    const moved = this.moves.get(pass.since) ?? this.readMoves(pass);
    this.moves.set(pass.since, moved);
    return moved;
  }

  private async readMoves({ since, until }: Pass): Promise<MovedShops> {
    const inPass: Condition = sql`"version" > ${since} and "version" <= ${until}`;
    const moved = await this.idsOnRoutes('shopMoves', inPass);
    const his = new Set(moved.length > 0 ? await this.shopIds() : []);
    return {
      arrived: moved.filter((id) => his.has(id)),
      departed: moved.filter((id) => !his.has(id)),
    };
  }

  private async idsOnRoutes(table: 'customers' | 'shopMoves', where: Condition): Promise<Id[]> {
    const { rows } = await sql<{ id: Id }>`select "id" from ${sql.id(table)}
      where "companyId" = ${this.books.companyId} and ${this.onRoutes('routeId')} and ${where}
    `.execute(this.books.db);
    return [...new Set(rows.map(({ id }) => id))].sort();
  }
}
