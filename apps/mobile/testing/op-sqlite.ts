// op-sqlite's native build, as far as the app uses it, on better-sqlite3.
import Database from 'better-sqlite3';
import type { open as nativeOpen, QueryResult, Scalar } from '@op-engineering/op-sqlite';

interface StoredFile {
  key: string | undefined;
  sqlite: Database.Database;
}

/** The phone's disk, by path. It outlives a connection, as a file does. */
export const files = new Map<string, StoredFile>();

export const isSQLCipher = jest.fn(() => true);

/** As cpp/OPUtils.cpp binds: integers of 32 bits as such, and every other number as a REAL. */
function bound(value: Scalar): unknown {
  if (typeof value === 'bigint') throw new Error('Cannot convert JSI value to C++ Variant value');
  if (typeof value === 'boolean') return value ? 1n : 0n;
  if (typeof value === 'number' && (value | 0) === value) return BigInt(value);
  return value ?? null;
}

function run(sqlite: Database.Database, sql: string, parameters: Scalar[]): QueryResult {
  const statement = sqlite.prepare(sql);
  const values = parameters.map(bound);
  if (!statement.reader) return { rows: [], rowsAffected: statement.run(values).changes };
  const rows = statement.all(values).map((row) => ({ ...(row as Record<string, Scalar>) }));
  return { rows, rowsAffected: sqlite.prepare('select changes()').pluck().get() as number };
}

export function open({ name, location, encryptionKey }: Parameters<typeof nativeOpen>[0]) {
  const path = `${location}/${name}`;
  const file = files.get(path) ?? { key: encryptionKey, sqlite: new Database(':memory:') };
  files.set(path, file);
  let closed = false;
  return {
    async execute(sql: string, parameters: Scalar[] = []): Promise<QueryResult> {
      if (closed) throw new Error('[op-sqlite] database is closed');
      // SQLCipher takes any key, and fails at the first read.
      if (file.key !== encryptionKey) throw new Error('[op-sqlite] file is not a database');
      try {
        return run(file.sqlite, sql, parameters);
      } catch (error) {
        throw new Error(`[op-sqlite] ${(error as Error).message}`, { cause: error });
      }
    },
    closeAsync: async () => void (closed = true),
    delete() {
      closed = true;
      file.sqlite.close();
      files.delete(path);
    },
  };
}
