import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type RawBuilder, sql } from 'kysely';
import { afterAll, describe } from 'vitest';
import type { Engine } from '../engine';
import { compiledCommandCheck, openPostgres, openSqlite } from '../node';
import { type Office, type OfficeDatabase, type OfficeOptions, openOffice } from '../office';

/** Noon in Lahore on Tuesday 10 March 2026: the time in a test that sets no other. */
export const TEST_NOW = Date.UTC(2026, 2, 10, 7);

export type TestOptions = Partial<Omit<OfficeOptions, keyof OfficeDatabase>>;

/** Each call opens the suite's one database again, as another server process would. */
export type OpenOffice = (options?: TestOptions) => Promise<Office>;

export interface TestDatabase {
  open: OpenOffice;
  /** Closes every office opened on it, and deletes it. */
  drop(): Promise<void>;
}

interface Place {
  connect(): OfficeDatabase;
  remove(): Promise<void>;
}

async function sqlitePlace(): Promise<Place> {
  const folder = mkdtempSync(join(tmpdir(), 'fob-office-'));
  return {
    connect: () => openSqlite(join(folder, 'books.db')),
    remove: async () => rmSync(folder, { recursive: true }),
  };
}

async function runAt(url: string, statement: RawBuilder<unknown>): Promise<void> {
  const { db } = openPostgres(url, { maxConnections: 1 });
  await statement.execute(db).finally(() => db.destroy());
}

/** With `TEST_CITUS_WORKERS`, a comma-separated list of URLs, the server is their coordinator. */
async function postgresPlace(serverUrl: string): Promise<Place> {
  const name = `fob_${randomUUID().replaceAll('-', '')}`;
  const inDatabase = (url: string): string => Object.assign(new URL(url), { pathname: name }).href;
  const workers = process.env.TEST_CITUS_WORKERS?.split(',') ?? [];
  const servers = [serverUrl, ...workers];
  for (const url of servers) {
    await runAt(url, sql`create database ${sql.id(name)}`);
    if (workers.length > 0) await runAt(inDatabase(url), sql`create extension citus`);
  }
  for (const { hostname, port } of workers.map((url) => new URL(url))) {
    await runAt(inDatabase(serverUrl), sql`select citus_add_node(${hostname}, ${Number(port)})`);
  }
  return {
    connect: () => openPostgres(inDatabase(serverUrl)),
    async remove(): Promise<void> {
      for (const url of servers) await runAt(url, sql`drop database ${sql.id(name)} with (force)`);
    },
  };
}

/** An empty database, made when it is first opened. PostgreSQL's is at `TEST_DATABASE_URL`. */
export function testDatabase(engine: Engine): TestDatabase {
  const offices: Office[] = [];
  let place: Promise<Place> | undefined;
  const create = (): Promise<Place> =>
    engine === 'sqlite' ? sqlitePlace() : postgresPlace(process.env.TEST_DATABASE_URL ?? '');
  return {
    async open(options): Promise<Office> {
      const office = await openOffice({
        ...(await (place ??= create())).connect(),
        now: () => TEST_NOW,
        randomBytes,
        checkCommand: compiledCommandCheck,
        onError: (error) => console.error(error),
        ...options,
      });
      offices.push(office);
      return office;
    },
    async drop(): Promise<void> {
      for (const office of offices) await office.close();
      await (await place)?.remove();
    },
  };
}

/** Runs a suite on SQLite and on PostgreSQL. Its tests share a database, each with its own company. */
export function describeEachDatabase(
  name: string,
  suite: (open: OpenOffice, engine: Engine) => void,
): void {
  for (const engine of ['sqlite', 'postgres'] as const) {
    const skipped = engine === 'postgres' && !process.env.TEST_DATABASE_URL;
    describe.skipIf(skipped)(`${name} (${engine})`, () => {
      const database = testDatabase(engine);
      afterAll(() => database.drop());
      suite(database.open, engine);
    });
  }
}
