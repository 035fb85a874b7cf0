import { openAsync, type DB } from '@op-engineering/op-sqlite';
import {
  DatabaseInUse,
  databaseFileOn,
  type DatabaseFile,
  type DatabaseName,
} from './database-file';

const LOCK = 'field-order-booking-databases';
/** A reloaded page may start before the browser has taken the lock from the old one. */
const HANDOVER_MS = 1500;

let lock: Promise<void> | undefined;
let holdsLock = false;

/** The files can be open in one tab only, so a tab keeps the lock for as long as it lives. */
async function claimFiles(): Promise<void> {
  if (holdsLock) return;
  lock ??= new Promise((granted, failed) => {
    const keep = (): Promise<never> => {
      holdsLock = true;
      granted();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, keep).catch(failed);
  });
  await Promise.race([lock, new Promise((resolve) => setTimeout(resolve, HANDOVER_MS))]);
  if (!holdsLock) throw new DatabaseInUse(lock);
  // Asks the browser not to evict unsent work when the disk runs low. It may refuse.
  void navigator.storage.persist();
}

async function openFile(name: DatabaseName): Promise<DB> {
  await claimFiles();
  return openAsync({ name: `${name}.db` });
}

/** SQLite on the browser's private file system, which has neither encryption nor WAL. */
export async function openDatabase(name: DatabaseName): Promise<DatabaseFile> {
  return databaseFileOn(await openFile(name));
}

/** The web build cannot delete a file, so this empties the schema and rewrites the file. */
export async function eraseDatabase(name: DatabaseName): Promise<void> {
  const sqlite = await openFile(name);
  try {
    await sqlite.execute('pragma writable_schema = on');
    await sqlite.execute('delete from sqlite_schema');
    await sqlite.execute('pragma writable_schema = reset');
    await sqlite.execute('pragma user_version = 0');
    await sqlite.execute('vacuum');
  } finally {
    await sqlite.closeAsync();
  }
}
