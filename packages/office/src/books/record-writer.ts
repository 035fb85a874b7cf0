import type { Customer, EpochMs, Id, Records, TableName, User } from '@fob/domain';
import { toCells } from '@fob/protocol';
import { sql } from 'kysely';
import { among } from '../engine';
import { isSearched } from '../schema/tables';
import type { Books } from './books';
import { claimEmail, EmailTakenError, releaseEmails } from './directory';
import type { Head } from './head';
import { searchTextOf } from './search-text';
import { upsert, upsertCells } from './upsert';

/** Writes records under one version, along with what the feed and the directory keep about them. */
export class RecordWriter {
  private readonly texts = new WeakMap<object, string>();

  constructor(
    private readonly books: Books,
    private readonly head: Head,
    private readonly version: number,
    private readonly now: EpochMs,
  ) {}

  async put<T extends TableName>(table: T, records: Records[T][]): Promise<void> {
    if (records.length === 0) return;
    const { engine, db, companyId } = this.books;
    if (table === 'customers') await this.noteMoves(records as Customer[]);
    if (table === 'users') await this.claimEmails(records as User[]);
    const stamp = [companyId, this.version, this.now];
    const rows = records.map((record) => {
      const cells = [...stamp, ...toCells(table, record, this.stringify)];
      if (isSearched(table)) cells.push(searchTextOf(record as Records[typeof table]));
      return cells;
    });
    await upsertCells(engine, db, table, rows);
    this.head.changes[table] = Math.max(this.head.changes[table] ?? 0, this.version);
  }

  async remove(table: TableName, ids: Id[]): Promise<void> {
    if (ids.length === 0) return;
    const { engine, db, companyId } = this.books;
    await sql`delete from ${sql.id(table)}
      where "companyId" = ${companyId} and ${among(engine, 'id', ids)}`.execute(db);
    const tombstones = ids.map((id) => ({
      companyId,
      tableName: table,
      id,
      version: this.version,
    }));
    await upsert(engine, db, 'tombstones', tombstones);
    if (table === 'users') for (const id of ids) await releaseEmails(this.books, id);
    this.head.changes[`${table} removed`] = this.version;
  }

  /** An order and its invoice share their lines, which are most of what booking writes. */
  private readonly stringify = (value: unknown): string => {
    if (!Array.isArray(value) || value.length === 0) return JSON.stringify(value);
    let text = this.texts.get(value);
    if (text === undefined) this.texts.set(value, (text = JSON.stringify(value)));
    return text;
  };

  /** A shop's history changes phones with it, although none of those rows is written. */
  private async noteMoves(shops: Customer[]): Promise<void> {
    const { engine, db, companyId } = this.books;
    const routeIds = new Map(shops.map(({ id, routeId }) => [id, routeId]));
    const before = await db
      .selectFrom('customers')
      .select(['id', 'routeId'])
      .where('companyId', '=', companyId)
      .where(among(engine, 'id', [...routeIds.keys()]))
      .execute();
    const moves = before
      .filter(({ id, routeId }) => routeId !== routeIds.get(id))
      .flatMap(({ id, routeId }) =>
        [routeId, routeIds.get(id)].flatMap((route) =>
          route ? { companyId, routeId: route, id, version: this.version } : [],
        ),
      );
    if (moves.length === 0) return;
    await upsert(engine, db, 'shopMoves', moves);
    this.head.changes.shopMoves = this.version;
  }

  private async claimEmails(users: User[]): Promise<void> {
    for (const { id, email } of users) {
      if (!(await claimEmail(this.books, id, email))) throw new EmailTakenError(email);
    }
  }
}
