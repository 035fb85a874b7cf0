import type { Day, Id, TableName } from '@fob/domain';
import { type Audience, TABLE_NAMES, TABLES } from '@fob/protocol';
import { sql } from 'kysely';
import type { Topic } from '../books/head';
import { columnNames } from '../books/select-cells';
import { type Chunk, type Condition, readChunk, readShopChunk, type Selection } from './chunks';
import type { Key, Pass } from './cursor';
import type { Viewer } from './viewer';

/** One query of a pass, read in chunks. */
export interface Step {
  name: string;
  yields: { kind: 'rows' | 'removed'; table: TableName } | { kind: 'verdicts' };
  /** The step has nothing to send unless each topic has changed since that version. */
  needs: [topic: Topic, since: number][];
  read(after: Key): Promise<Chunk>;
}

function tablesFor(audience: Audience): TableName[] {
  return TABLE_NAMES.filter((table) => TABLES[table].audience === audience);
}

const COMPANY_TABLES = tablesFor('company');
/** An admin's phone holds these whole, for the names in its reports. */
const NAME_TABLES: TableName[] = ['users', 'routes', 'customers'];
const REGISTER_TABLES = tablesFor('user').filter((table) => table !== 'users');
/** These have one row for each shop, under the shop's id. */
const SHOP_TABLES: TableName[] = ['customers', 'broughtForward'];
const TRADE_TABLES = tablesFor('shop').filter((table) => 'customerId' in TABLES[table].columns);

/** A phone keeps these at any age. The text matches that of a partial index. */
const UNFINISHED: [TableName, Condition][] = [
  ['orders', sql`"state" = 'open'`],
  ['cheques', sql`"state" = 'held'`],
];

const EVERY_ROW: Condition = sql`true`;

const ROWS_PER_CHUNK = 2000;
const LARGE_ROWS_PER_CHUNK: Partial<Record<TableName, number>> = {
  orders: 100,
  invoices: 100,
  broughtForward: 100,
  dayTotals: 5,
};

function rowsOf(table: TableName): Pick<Selection, 'from' | 'columns' | 'limit'> {
  const limit = LARGE_ROWS_PER_CHUNK[table] ?? ROWS_PER_CHUNK;
  return { from: table, columns: columnNames(table), limit };
}

function inVersions(pass: Pass, where: Condition): Pick<Selection, 'key' | 'start' | 'where'> {
  return {
    key: ['version', 'id'],
    start: sql`"version" > ${pass.since}`,
    where: sql`"version" <= ${pass.until} and "version" <> ${pass.skip} and ${where}`,
  };
}

function shopKey(table: TableName): string[] {
  // The id is doubled so that a key can point just before a shop's only row.
  return SHOP_TABLES.includes(table) ? ['id', 'id'] : ['customerId', 'day', 'id'];
}

/** Lists the steps of one pass for one user. Their order never depends on the data. */
class Planner {
  private readonly own: Condition;

  constructor(
    private readonly viewer: Viewer,
    private readonly pass: Pass,
  ) {
    this.own = sql`"userId" = ${viewer.actor.id}`;
  }

  forAdmin(): Step[] {
    const tables = [...COMPANY_TABLES, ...NAME_TABLES];
    const whole = this.pass.reload === 'all';
    return [
      this.verdicts(),
      ...this.removals(tables),
      ...tables.map((table) => this.changed(table, whole)),
      this.changed('dayTotals', whole, async () => sql`"id" >= ${await this.viewer.historyFrom()}`),
    ];
  }

  forFieldUser(): Step[] {
    const { reload } = this.pass;
    const whole = reload === 'all';
    return [
      this.verdicts(),
      ...this.removals([...COMPANY_TABLES, ...tablesFor('user'), ...tablesFor('shop')]),
      ...COMPANY_TABLES.map((table) => this.changed(table, whole)),
      this.changed('users', whole, () => sql`"id" = ${this.viewer.actor.id}`),
      ...REGISTER_TABLES.map((table) =>
        whole ? this.ownRecent(table, EVERY_ROW) : this.changed(table, false, () => this.own),
      ),
      this.changed('routes', reload !== null, () => this.viewer.onRoutes('id')),
      ...(reload ? this.allShops() : this.shopChanges()),
    ];
  }

  private allShops(): Step[] {
    const elsewhere: Condition = sql`not ${this.viewer.isHisShop('customerId')}`;
    return [
      ...this.shopsInFull([], () => this.viewer.shopIds()),
      ...TRADE_TABLES.map((table) => this.ownRecent(table, elsewhere)),
    ];
  }

  private shopChanges(): Step[] {
    const { viewer, pass } = this;
    const arrived = async (): Promise<Id[]> => (await viewer.movedShops(pass)).arrived;
    return [
      ...[...SHOP_TABLES, ...TRADE_TABLES].map((table) => this.departed(table)),
      this.changed('customers', false, () => viewer.onRoutes('routeId')),
      this.changed('broughtForward', false, () => viewer.isHisShop('id')),
      ...TRADE_TABLES.map((table) => this.changed(table, false, () => this.holdsTrade(table))),
      ...this.shopsInFull([['shopMoves', pass.since]], arrived),
    ];
  }

  private async holdsTrade(table: TableName): Promise<Condition> {
    const his: Condition = sql`(${this.own} or ${this.viewer.isHisShop('customerId')})`;
    if (table !== 'ledger') return his;
    // Older entries arrive within `broughtForward`. Concatenation keeps the index on days unused.
    return sql`${his} and "day" || '' >= ${await this.viewer.historyFrom()}`;
  }

  private verdicts(): Step {
    const columns = ['id', 'verdict'];
    const selection = { columns, limit: ROWS_PER_CHUNK, ...inVersions(this.pass, this.own) };
    return {
      name: 'verdicts',
      yields: { kind: 'verdicts' },
      needs: [['verdicts', this.pass.since]],
      read: (after) => readChunk(this.viewer.books, { from: 'verdicts', ...selection }, after),
    };
  }

  private removals(tables: TableName[]): Step[] {
    const { books } = this.viewer;
    const { since, until, reload } = this.pass;
    if (reload === 'all') return [];
    const selection = (table: TableName): Selection => ({
      from: 'tombstones',
      columns: ['id'],
      key: ['id'],
      limit: ROWS_PER_CHUNK,
      where: sql`"tableName" = ${table} and "version" > ${since} and "version" <= ${until}
        and not exists (select 1 from ${sql.id(table)} as "again"
          where "again"."companyId" = ${books.companyId} and "again"."id" = "tombstones"."id")`,
    });
    return tables.map((table) => ({
      name: `removed-${table}`,
      yields: { kind: 'removed', table },
      needs: [[`${table} removed`, since]],
      read: (after) => readChunk(books, selection(table), after),
    }));
  }

  private changed(
    table: TableName,
    whole: boolean,
    where = (): Condition | Promise<Condition> => EVERY_ROW,
  ): Step {
    const pass = whole ? { ...this.pass, since: 0, skip: 0 } : this.pass;
    return {
      name: table,
      yields: { kind: 'rows', table },
      needs: [[table, pass.since]],
      read: async (after) => {
        const selection = { ...rowsOf(table), ...inVersions(pass, await where()) };
        return readChunk(this.viewer.books, selection, after);
      },
    };
  }

  private ownRecent(table: TableName, where: Condition): Step {
    return {
      name: `own-${table}`,
      yields: { kind: 'rows', table },
      needs: [[table, 0]],
      read: async (after) => {
        const start: Condition = sql`"day" >= ${await this.viewer.historyFrom()}`;
        const own: Condition = sql`${this.own} and ${where}`;
        const selection = { ...rowsOf(table), key: ['day', 'id'], start, where: own };
        return readChunk(this.viewer.books, selection, after);
      },
    };
  }

  /** All that a phone holds of these shops. It is read by shop, so older history costs nothing. */
  private shopsInFull(needs: Step['needs'], shopIds: () => Promise<Id[]>): Step[] {
    const step = (name: string, table: TableName, where: (from: Day) => Condition): Step => ({
      name: `${name}-${table}`,
      yields: { kind: 'rows', table },
      needs: [...needs, [table, 0]],
      read: async (after) => {
        const from = await this.viewer.historyFrom();
        const selection = { ...rowsOf(table), key: shopKey(table), where: where(from) };
        return readShopChunk(this.viewer.books, selection, await shopIds(), after);
      },
    });
    return [
      ...SHOP_TABLES.map((table) => step('shops', table, () => EVERY_ROW)),
      ...TRADE_TABLES.map((table) => step('shops', table, (from) => sql`"day" >= ${from}`)),
      ...UNFINISHED.map(([table, unfinished]) =>
        step('unfinished', table, (from) => sql`${unfinished} and "day" || '' < ${from}`),
      ),
    ];
  }

  /** The rows of shops that have left the user's routes. What he did there stays, for his reports. */
  private departed(table: TableName): Step {
    return {
      name: `departed-${table}`,
      yields: { kind: 'removed', table },
      needs: [['shopMoves', this.pass.since]],
      read: async (after) => {
        const { departed } = await this.viewer.movedShops(this.pass);
        const where: Condition = SHOP_TABLES.includes(table) ? EVERY_ROW : sql`not ${this.own}`;
        const selection = { columns: ['id'], key: shopKey(table), limit: ROWS_PER_CHUNK, where };
        return readShopChunk(this.viewer.books, { from: table, ...selection }, departed, after);
      },
    };
  }
}

export function stepsOf(viewer: Viewer, pass: Pass): Step[] {
  const planner = new Planner(viewer, pass);
  return viewer.actor.role === 'admin' ? planner.forAdmin() : planner.forFieldUser();
}
