import type { Id } from '@fob/domain';
import { type Cell, LIST_LIMITS, type ListName, type ListQuery } from '@fob/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Tables } from '../schema/tables';
import { equals } from './filters';
import type { List, SortKeys } from './list';
import { type Condition, QueryError, type Reading } from './reading';

/** A row's sort keys, of which its id is the last. */
export type Position = Cell[];

export function idAt(position: Position): Id {
  return String(position.at(-1));
}

function offered<T>(choices: Record<string, T>, name: string, field: string): T {
  const choice = Object.hasOwn(choices, name) ? choices[name] : undefined;
  if (choice) return choice;
  throw new QueryError(field, `expected one of ${Object.keys(choices).join(', ')}`);
}

async function conditionsOf<L extends ListName>(
  reading: Reading,
  list: List<L>,
  { filter = {} }: ListQuery,
): Promise<Condition[]> {
  const filters = { id: equals('id'), ...list.filters };
  const conditions = list.only ? [list.only] : [];
  for (const [name, value] of Object.entries(filter)) {
    if (value === undefined) continue;
    const condition = await offered(filters, name, 'filter')(value, reading);
    if (!condition) throw new QueryError(`filter.${name}`, 'does not take such a value');
    conditions.push(condition);
  }
  return conditions;
}

/** The rows that a query asks for, counted and in order, but not read yet. */
export class Selection {
  private constructor(
    private readonly table: keyof Tables,
    private readonly conditions: Condition[],
    private readonly keys: SortKeys,
    private readonly descending: boolean,
    /** One more than the reach when there are more. */
    readonly count: number,
  ) {}

  static async of<L extends ListName>(
    reading: Reading,
    list: List<L>,
    query: ListQuery,
  ): Promise<Selection> {
    const sort = query.sort === 'id' ? undefined : query.sort;
    const keys = offered(list.sorts, sort ?? Object.keys(list.sorts)[0] ?? '', 'sort');
    const descending = sort ? query.order === 'desc' : list.newestFirst === true;
    const conditions = await conditionsOf(reading, list, query);
    const count = await reading.countUpTo(LIST_LIMITS.reachRows + 1, list.table, ...conditions);
    return new Selection(list.table, conditions, [...keys, sql.ref('id')], descending, count);
  }

  get capped(): boolean {
    return this.count > LIST_LIMITS.reachRows;
  }

  /**
   * Many matches are met soon by walking the index of the order. A few might be anywhere in it, so
   * they are found by their filter's index, behind a limit that the sort cannot see through.
   */
  async positions(
    reading: Reading,
    { limit, offset = 0, after }: { limit: number; offset?: number; after?: Position },
  ): Promise<Position[]> {
    const aliases = this.keys.map((_, index) => sql.ref(`key${index}`));
    const columns = sql.join(this.keys.map((key, index) => sql`${key} as ${aliases[index]}`));
    const conditions = after ? [...this.conditions, this.beyond(after)] : this.conditions;
    const matches = sql`select ${columns} ${reading.from(this.table, ...conditions)}`;
    const source = this.capped
      ? matches
      : sql`select * from (${matches} limit ${sql.lit(LIST_LIMITS.reachRows + 1)}) as "few"`;
    const direction = sql.raw(this.descending ? 'desc' : 'asc');
    const order = sql.join(aliases.map((alias) => sql`${alias} ${direction}`));
    const rows = await reading.select<Record<string, Cell>>(
      sql`${source} order by ${order} limit ${limit} offset ${offset}`,
    );
    return rows.map((row) => Object.values(row));
  }

  /** The first key is also tested alone, since that is the test that an index can serve. */
  private beyond(position: Position): Condition {
    const past: RawBuilder<unknown> = sql.raw(this.descending ? '<' : '>');
    return sql`${this.keys[0]} ${past}= ${position[0]}
      and (${sql.join(this.keys)}) ${past} (${sql.join(position)})`;
  }
}
