import type { Effect } from './commands/command';
import type { Company, Records, TableName } from './records';
import type { Id } from './units';

/** The field of a need that asks for a whole small table, such as the routes or the tax rates. */
export const WHOLE_TABLE = '*';

/** The rows of a table whose `field` is one of `values`. */
export interface Need {
  table: TableName;
  field: string;
  values: string[];
}

/**
 * Answers a need from a database. Besides plain equality:
 * - `WHOLE_TABLE` returns every row;
 * - `CASELESS_FIELDS` are compared through SQL's `lower()` (ASCII), and arrive lowered;
 * - `ledger` by `customerId` leaves out the entries that `broughtForward` sums up;
 * - a table that this side does not hold has no rows.
 */
export type FactSource = (need: Need) => Promise<{ id: Id }[]>;

export const CASELESS_FIELDS: ReadonlySet<string> = new Set(['sku', 'code', 'email']);

export function caselessKey(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

type Row = { id: Id };
type TextField<R> = { [F in keyof R]: R[F] extends string | null ? F : never }[keyof R] & string;

/** Not an `Error`: it is control flow, and a stack trace would cost more than the rule. */
class NotLoaded {
  constructor(readonly need: Need) {}
}

function keyOf(field: string, value: unknown): string {
  return CASELESS_FIELDS.has(field) ? caselessKey(String(value)) : String(value);
}

/** The rows of one table that are known so far, with the changes made to them since. */
class KnownRows {
  /** Null marks a removed row, which a later load must not bring back. */
  readonly byId = new Map<Id, Row | null>();
  private readonly loaded = new Map<string, Set<string>>();
  private readonly indexes = new Map<string, Map<string, Set<Id>>>();

  knows(field: string, key: string): boolean {
    if (field === 'id' && this.byId.has(key)) return true;
    return this.loaded.has(WHOLE_TABLE) || (this.loaded.get(field)?.has(key) ?? false);
  }

  receive({ field, values }: Need, rows: Row[]): void {
    const keys = this.loaded.get(field) ?? new Set();
    for (const value of values) keys.add(value);
    this.loaded.set(field, keys);
    for (const row of rows) if (!this.byId.has(row.id)) this.set(row.id, row);
  }

  set(id: Id, row: Row | null): void {
    const before = this.byId.get(id);
    this.byId.set(id, row);
    for (const [field, index] of this.indexes) {
      if (before) index.get(keyOf(field, Reflect.get(before, field)))?.delete(id);
      if (row) this.addToIndex(index, field, row);
    }
  }

  find(field: string, key: string): Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const row of this.byId.values()) if (row) this.addToIndex(index, field, row);
      this.indexes.set(field, index);
    }
    return Array.from(index.get(key) ?? [], (id) => this.byId.get(id) as Row);
  }

  private addToIndex(index: Map<string, Set<Id>>, field: string, row: Row): void {
    const key = keyOf(field, Reflect.get(row, field));
    const ids = index.get(key);
    if (ids) ids.add(row.id);
    else index.set(key, new Set([row.id]));
  }
}

/**
 * What rules read: the books as of one transaction, plus the effects decided in it so far.
 * Reads are synchronous, which keeps rules pure. Reading what is not loaded yet abandons the rule;
 * `run` then loads it and starts the rule again.
 */
export class Facts {
  private readonly tables = new Map<TableName, KnownRows>();

  constructor(private readonly source: FactSource) {}

  async run<T>(read: (facts: Facts) => T): Promise<T> {
    for (;;) {
      try {
        return read(this);
      } catch (thrown) {
        if (!(thrown instanceof NotLoaded)) throw thrown;
        await this.load([thrown.need]);
      }
    }
  }

  /** Loads many needs with one query for each table and field. */
  async load(needs: Iterable<Need>): Promise<void> {
    const merged = new Map<string, { table: TableName; field: string; keys: Set<string> }>();
    for (const { table, field, values } of needs) {
      const group = merged.get(`${table}.${field}`) ?? { table, field, keys: new Set() };
      merged.set(`${table}.${field}`, group);
      for (const value of values) group.keys.add(keyOf(field, value));
    }
    for (const { table, field, keys } of merged.values()) {
      const known = this.known(table);
      const need = { table, field, values: [...keys].filter((key) => !known.knows(field, key)) };
      if (need.values.length > 0) known.receive(need, await this.source(need));
    }
  }

  /** Asks for many rows at once, ahead of reading them one by one. */
  require<T extends TableName>(table: T, field: TextField<Records[T]>, values: string[]): void {
    const known = this.known(table);
    if (values.some((value) => !known.knows(field, keyOf(field, value)))) {
      throw new NotLoaded({ table, field, values });
    }
  }

  get<T extends TableName>(table: T, id: Id): Records[T] | undefined {
    const known = this.known(table);
    if (!known.knows('id', id)) throw new NotLoaded({ table, field: 'id', values: [id] });
    return (known.byId.get(id) ?? undefined) as Records[T] | undefined;
  }

  where<T extends TableName>(table: T, field: TextField<Records[T]>, value: string): Records[T][] {
    this.require(table, field, [value]);
    return this.known(table).find(field, keyOf(field, value)) as Records[T][];
  }

  all<T extends TableName>(table: T): Records[T][] {
    const known = this.known(table);
    if (!known.knows(WHOLE_TABLE, WHOLE_TABLE)) {
      throw new NotLoaded({ table, field: WHOLE_TABLE, values: [WHOLE_TABLE] });
    }
    return [...known.byId.values()].filter((row) => row !== null) as Records[T][];
  }

  get company(): Company {
    const [company] = this.all('company');
    if (!company) throw new Error('The company has not been loaded into this database');
    return company;
  }

  /** Lets later rules see these effects. A rule has always read the row that it patches. */
  apply(effects: readonly Effect[]): void {
    for (const effect of effects) {
      const known = this.known(effect.table);
      if (effect.op === 'put') known.set(effect.row.id, effect.row);
      else if (effect.op === 'remove') known.set(effect.id, null);
      else known.set(effect.id, { ...(known.byId.get(effect.id) as Row), ...effect.fields });
    }
  }

  private known(table: TableName): KnownRows {
    let known = this.tables.get(table);
    if (!known) this.tables.set(table, (known = new KnownRows()));
    return known;
  }
}
