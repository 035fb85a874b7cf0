import type { Db } from './schema';
import type { Store } from './store';

/** Small JSON values that must outlive the app: a cart, a half-filled form, a setting. */
export interface Drafts {
  load<T>(key: string): Promise<T | undefined>;
  save(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function readDraft<T>(db: Db, key: string): Promise<T | undefined> {
  const row = await db
    .selectFrom('drafts')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && (JSON.parse(row.value) as T);
}

export async function removeDraft(db: Db, key: string): Promise<void> {
  await db.deleteFrom('drafts').where('key', '=', key).execute();
}

export function draftsIn(store: Store): Drafts {
  return {
    load: (key) => store.read((db) => readDraft(db, key)),
    remove: (key) => store.write((db) => removeDraft(db, key)),
    async save(key, value) {
      const row = { key, value: JSON.stringify(value) };
      await store.write((db) => db.insertInto('drafts').orReplace().values(row).execute());
    },
  };
}
