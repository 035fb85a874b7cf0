import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import { getRandomValues } from 'expo-crypto';
import { databaseFileOn, type DatabaseFile, type DatabaseName } from './database-file';
import { secureStorage } from './secure-storage';

/** Under the app's private folder. On iOS, plugins/no-backup.js keeps it out of backups. */
const FOLDER = 'books';

const keyName = (name: DatabaseName): string => `database-key.${name}`;

async function keyOf(name: DatabaseName): Promise<string> {
  const stored = await secureStorage.get(keyName(name));
  if (stored) return stored;
  const bytes = getRandomValues(new Uint8Array(32));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.set(keyName(name), key);
  return key;
}

async function openEncrypted(name: DatabaseName): Promise<DB> {
  // Plain SQLite would take the key and ignore it.
  if (!isSQLCipher()) throw new Error('This build lacks SQLCipher: see docs/phone-build.md');
  // SQLCipher uses x'…' as the key itself, and skips the slow stretching that a password needs.
  return open({ name: `${name}.db`, location: FOLDER, encryptionKey: `x'${await keyOf(name)}'` });
}

/** Rejects when the file cannot be read, and leaves it as it is. */
export async function openDatabase(name: DatabaseName): Promise<DatabaseFile> {
  return databaseFileOn(await openEncrypted(name), ['journal_mode = wal']);
}

/** Removes a closed database, readable or not, and its key. */
export async function eraseDatabase(name: DatabaseName): Promise<void> {
  (await openEncrypted(name)).delete();
  await secureStorage.remove(keyName(name));
}
