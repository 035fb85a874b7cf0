import Database from 'better-sqlite3';
import { expect, it } from 'vitest';
import { openDevice } from '../device';
import { queries } from '../queries';
import { sqliteDialect } from '../testing';
import { ScriptedOffice } from '../testing/scripted-office';
import { migrate, MIGRATIONS } from './migrations';
import { Store } from './store';

async function savedPhone(): Promise<Buffer> {
  const database = new Database(':memory:');
  const device = await new ScriptedOffice().phone({ dialect: sqliteDialect(database) });
  await device.submit({
    id: 'fuel',
    kind: 'expense.add',
    payload: { category: 'Fuel', amountMinor: 500 },
  });
  return database.serialize();
}

function reopen(database: Database.Database, userId = 'asif') {
  return openDevice({ dialect: sqliteDialect(database), userId, api: new ScriptedOffice() });
}

it('makes the schema that was released', async () => {
  // The book tables follow the protocol's. A change there needs a migration here.
  const schema = new Database(await savedPhone())
    .prepare(
      `select sql from sqlite_schema where sql is not null and name not glob 'productText_*' order by name`,
    )
    .pluck()
    .all() as string[];
  await expect(schema.map((sql) => `${sql.replace(/\s+/g, ' ')};\n`).join('')).toMatchFileSnapshot(
    'schema.snapshot.txt',
  );
});

it('opens a saved database with its queue, and writes through to the disk', async () => {
  const database = new Database(await savedPhone());
  database.pragma('synchronous = off');
  expect(await (await reopen(database)).read(queries.queue())).toMatchObject([
    { amountMinor: 500 },
  ]);
  expect(database.pragma('synchronous', { simple: true })).toBe(2);
});

it('leaves the old version whole when an upgrade fails', async () => {
  const database = new Database(await savedPhone());
  const store = new Store(sqliteDialect(database));
  const upgrade = (...statements: string[]) =>
    store.write((db) => migrate(db, [...MIGRATIONS, statements]));

  await expect(upgrade('delete from outbox', 'not sql')).rejects.toThrow('syntax error');
  expect(database.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  await upgrade('alter table outbox add column extra text');
  expect(database.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length + 1);
  expect(database.prepare('select id, extra from outbox').all()).toEqual([
    { id: 'fuel', extra: null },
  ]);
});

it.each([
  ['newerRelease', 'asif', MIGRATIONS.length + 1],
  ['otherUser', 'bilal', MIGRATIONS.length],
])('refuses a database (%s), and leaves it as it was', async (reason, userId, version) => {
  const database = new Database(await savedPhone());
  database.pragma(`user_version = ${version}`);
  const before = database.serialize();
  database.close = () => database;
  await expect(reopen(database, userId)).rejects.toMatchObject({ name: 'DeviceOpenError', reason });
  expect(database.serialize().equals(before)).toBe(true);
});
