import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { maintain, openOffice, type OfficeDatabase, verify, writeCompany } from '..';
import { createFixture, Mirror, TEST_NOW, testDatabase } from '../testing';
import { openSqlite } from './sqlite';

const file = testDatabase('sqlite');
afterAll(() => file.drop());

const officeOn = (database: OfficeDatabase) =>
  openOffice({ ...database, now: () => TEST_NOW, randomBytes });

it('opens, reads and runs timers while a write waits for another process’s lock', async () => {
  const fx = await createFixture(await file.open());
  const order = await fx.order('karim', { tea: 1 });

  const { booking } = await writeCompany(await file.open(), fx.companyId, async () => {
    const booking = fx.send(fx.booker, order);
    await sleep(50);
    await file.open();
    const phone = new Mirror(fx.office, fx.booker);
    await phone.sync();
    expect([phone.ids('products').length, phone.ids('orders').length]).toEqual([3, 0]);
    return { booking };
  });

  expect(await booking).toEqual([{ status: 'accepted' }]);
});

it('lets a timer run in the middle of an endless run of queries', async () => {
  const fx = await createFixture(await file.open());
  let fired = false;
  setTimeout(() => (fired = true));

  const giveUpAt = Date.now() + 10_000;
  while (!fired && Date.now() < giveUpAt) await fx.rows('products');

  expect(fired).toBe(true);
});

it('keeps nothing of a batch that fills the disk, and takes it when there is room', async () => {
  const database = new Database(':memory:');
  const fx = await createFixture(await officeOn(openSqlite(database)));
  const orders = await Promise.all(Array.from({ length: 50 }, () => fx.order('karim', { tea: 1 })));

  database.pragma('max_page_count = 1');
  await expect(fx.send(fx.booker, ...orders)).rejects.toThrow('full');
  expect(await fx.rows('orders')).toEqual([]);

  database.pragma('max_page_count = 100000');
  await fx.send(fx.booker, ...orders);
  expect(await fx.balance('karim')).toBe(50 * 11_700);
});

it('runs on a Kysely with a single connection, as on a phone', async () => {
  const dialect = new SqliteDialect({ database: new Database(':memory:') });
  const fx = await createFixture(await officeOn({ engine: 'sqlite', db: new Kysely({ dialect }) }));
  const [booker, admin] = [new Mirror(fx.office, fx.booker), new Mirror(fx.office, fx.admin)];

  await booker.page({ needsPrefix: true, commands: [await fx.order('karim', { tea: 2 })] });
  await Promise.all([admin.sync(), maintain(fx.office, fx.companyId)]);

  expect(admin.rows('dayTotals')).toMatchObject([{ totals: { salesMinor: 23_400 } }]);
  expect(await verify(fx.office, fx.companyId)).toEqual([]);
});
