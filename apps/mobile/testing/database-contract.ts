// What the app needs of SQLite. Jest runs it on the native adapter, and Chromium on the web's.
import { Kysely, sql } from 'kysely';
import type * as Adapter from '../platform/database';

interface Tables {
  entries: { id: string; amount: number; note: string | null };
}
type Db = Kysely<Tables>;

export interface ContractCase {
  name: string;
  run(
    db: Db,
    adapter: typeof Adapter,
    reopen: (between?: () => Promise<void>) => Promise<Db>,
  ): Promise<unknown>;
  expected: unknown;
}

const add = (db: Db, id: string, amount = 1, note: string | null = null) =>
  db.insertInto('entries').values({ id, amount, note }).execute();

const ids = async (db: Db) =>
  (await db.selectFrom('entries').select('id').orderBy('id').execute()).map(({ id }) => id);

const rowsOf = async (db: Db, query: ReturnType<typeof sql>) => (await query.execute(db)).rows;

const ODD_TEXT = `چائے "it's"; -- 🍵`;

export const DATABASE_CONTRACT: ContractCase[] = [
  {
    name: 'keeps text, nulls and amounts past 32 bits exactly',
    async run(db) {
      await add(db, 'a', 2 ** 52 + 1, ODD_TEXT);
      await add(db, 'b', -3_000_000_000);
      return rowsOf(
        db,
        sql`select amount, note, typeof(amount) as type, sum(amount) over () as total from entries order by id`,
      );
    },
    expected: [
      { amount: 2 ** 52 + 1, note: ODD_TEXT, type: 'integer', total: 2 ** 52 + 1 - 3e9 },
      { amount: -3e9, note: null, type: 'integer', total: 2 ** 52 + 1 - 3e9 },
    ],
  },
  {
    name: 'gives rows for WITH, RETURNING and json_each, and counts changed rows',
    async run(db) {
      const added = await rowsOf(
        db,
        sql`insert into entries select value ->> 0, value ->> 1, null from json_each(${'[["a",1],["b",2]]'}) returning id`,
      );
      const { numUpdatedRows } = await db
        .updateTable('entries')
        .set({ note: '' })
        .executeTakeFirstOrThrow();
      const summed = await rowsOf(
        db,
        sql`with big as (select * from entries) select sum(amount) as total from big`,
      );
      return [added, Number(numUpdatedRows), summed];
    },
    expected: [[{ id: 'a' }, { id: 'b' }], 2, [{ total: 3 }]],
  },
  {
    name: 'rolls a transaction back, but not a statement that was sent during it',
    async run(db) {
      let outsider: Promise<unknown> | undefined;
      const failure = await db
        .transaction()
        .execute(async (transaction) => {
          await add(transaction, 'lost');
          outsider = add(db, 'kept');
          await add(transaction, 'lost too');
          throw new Error('refused');
        })
        .catch((error: Error) => error.message);
      await outsider;
      return [failure, await ids(db)];
    },
    expected: ['refused', ['kept']],
  },
  {
    name: 'names a full disk as the cause, and works afterwards',
    async run(db) {
      await sql`pragma max_page_count = 20`.execute(db);
      const failure = await db
        .transaction()
        .execute((transaction) => add(transaction, 'large', 1, 'x'.repeat(1_000_000)))
        .catch(String);
      await add(db, 'small');
      return [String(failure).includes('disk is full'), await ids(db)];
    },
    expected: [true, ['small']],
  },
  {
    name: 'finds part of an Urdu word',
    async run(db) {
      await sql`create virtual table names using fts5(name, tokenize = 'trigram')`.execute(db);
      await sql`insert into names values (${'دانے دار چائے'}), (${'چینی'})`.execute(db);
      return rowsOf(db, sql`select name from names where names match ${'"چائ"'}`);
    },
    expected: [{ name: 'دانے دار چائے' }],
  },
  {
    name: 'flushes each commit, and enforces foreign keys',
    run: (db) => rowsOf(db, sql`select * from pragma_synchronous, pragma_foreign_keys`),
    expected: [{ synchronous: 2, foreign_keys: 1 }],
  },
  {
    name: 'has its rows when it is opened again',
    async run(db, _adapter, reopen) {
      await add(db, 'a');
      return ids(await reopen());
    },
    expected: ['a'],
  },
  {
    name: 'has nothing left after being erased',
    async run(db, adapter, reopen) {
      await sql`create virtual table names using fts5(name)`.execute(db);
      await sql`pragma user_version = 3`.execute(db);
      await add(db, 'a');
      const erased = await reopen(() => adapter.eraseDatabase('phone'));
      return rowsOf(
        erased,
        sql`select (select count(*) from sqlite_schema) as tables, * from pragma_user_version, pragma_freelist_count`,
      );
    },
    expected: [{ tables: 0, user_version: 0, freelist_count: 0 }],
  },
];

/** Runs one case on a new database with an empty `entries` table. */
export async function runContractCase(
  { run }: ContractCase,
  adapter: typeof Adapter,
): Promise<unknown> {
  await adapter.eraseDatabase('phone');
  let file = await adapter.openDatabase('phone');
  const connect = (): Db => new Kysely({ dialect: file.dialect });
  async function reopen(between?: () => Promise<void>): Promise<Db> {
    await file.close();
    await between?.();
    file = await adapter.openDatabase('phone');
    return connect();
  }
  try {
    const db = connect();
    await sql`create table entries (id text primary key, amount integer, note text)`.execute(db);
    return await run(db, adapter, reopen);
  } finally {
    await file.close();
  }
}
