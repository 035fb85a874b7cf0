import { type Company, type Day, dayOf, type Id } from '@fob/domain';
import type { SyncApi } from '@fob/protocol';
import type { Clock } from '../clock';
import { readCompany } from '../storage/records';
import type { Db } from '../storage/schema';
import type { Store } from '../storage/store';

/** What a query reads from: one state of the database, as one user. */
export interface Reading {
  db: Db;
  userId: Id;
  /** Throws until the first download has ended. */
  company(): Promise<Company>;
  today(): Promise<Day>;
}

export interface QuerySource {
  read<T>(job: (reading: Reading) => Promise<T>): Promise<T>;
  /** For days that the phone no longer holds. Call it outside `read`, which holds the database. */
  api: SyncApi;
}

/** A question that a screen asks. Pass it to `Device.watch` or `Device.read`. */
export interface Query<R> {
  /** Equal for the same question with the same arguments. */
  key: string;
  run(source: QuerySource): Promise<R>;
}

export type QueryResult<Q> = Q extends (...args: never[]) => Query<infer R> ? R : never;

/** Announced like a table when the company's day changes. */
export const TODAY = 'today';

export function onlineQuery<A extends unknown[], R>(
  run: (source: QuerySource, ...args: A) => Promise<R>,
  name: string,
): (...args: A) => Query<R> {
  return (...args) => ({ key: name + JSON.stringify(args), run: (source) => run(source, ...args) });
}

export function localQuery<A extends unknown[], R>(
  run: (reading: Reading, ...args: A) => Promise<R>,
  name: string,
): (...args: A) => Query<R> {
  return onlineQuery((source, ...args: A) => source.read((reading) => run(reading, ...args)), name);
}

export const today = localQuery((reading) => reading.today(), TODAY);

export interface QueryContext {
  store: Store;
  api: SyncApi;
  clock: Clock;
  userId: Id;
}

/** Collects the tables that the query depends on in `tables`. */
export function runQuery<R>(
  context: QueryContext,
  query: Query<R>,
  tables?: Set<string>,
): Promise<R> {
  const { store, api, clock, userId } = context;
  function readingOf(db: Db): Reading {
    let loaded: Promise<Company> | undefined;
    const company = (): Promise<Company> => (loaded ??= readCompany(db));
    async function readToday(): Promise<Day> {
      tables?.add(TODAY);
      return dayOf(clock.now(), (await company()).timeZone);
    }
    return { db, userId, company, today: readToday };
  }
  return query.run({ api, read: (job) => store.read((db) => job(readingOf(db)), tables) });
}
