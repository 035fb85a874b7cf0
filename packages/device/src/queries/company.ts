import type { Company, Day, Named, Unit, User } from '@fob/domain';
import { findRecord, selectRecords } from '../storage/records';
import type { Reading } from './query';

/** For `selectRecords`: every row, in the order of a list. */
export const BY_NAME = 'true order by name collate nocase, id';

export interface Profile {
  company: Company;
  user: User;
  /** The company's day. */
  today: Day;
}

export async function readUser({ db, userId }: Pick<Reading, 'db' | 'userId'>): Promise<User> {
  const user = await findRecord(db, 'users', userId);
  if (!user) throw new Error('The first download has not ended');
  return user;
}

export async function profile(reading: Reading): Promise<Profile> {
  const company = await reading.company();
  return { company, user: await readUser(reading), today: await reading.today() };
}

/** A `data:` URL. */
export async function logo({ db }: Reading): Promise<string | null> {
  return (await selectRecords(db, 'logos'))[0]?.dataUrl ?? null;
}

export type Lookups = Record<'categories' | 'brands' | 'priceGroups', Named[]> & { units: Unit[] };

export async function lookups({ db }: Reading): Promise<Lookups> {
  return {
    categories: await selectRecords(db, 'categories', BY_NAME),
    brands: await selectRecords(db, 'brands', BY_NAME),
    priceGroups: await selectRecords(db, 'priceGroups', BY_NAME),
    units: await selectRecords(db, 'units', BY_NAME),
  };
}
