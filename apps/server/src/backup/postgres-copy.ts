import { type Db, type Office, readSnapshot } from '@fob/office';
import type Database from 'better-sqlite3';
import { sql } from 'kysely';

const ROWS_PER_BATCH = 2000;

/** Both engines have the same tables and columns. Each keeps its own log of migrations. */
function tablesOf(file: Database.Database): string[] {
  const names = file
    .prepare<[], string>(`select name from sqlite_schema where type = 'table'`)
    .pluck()
    .all();
  return names.filter((name) => !/^sqlite_|Migrations(Lock)?$/.test(name));
}

async function copyTableOut(db: Db, table: string, file: Database.Database): Promise<void> {
  const columns = file
    .prepare(`select * from "${table}"`)
    .columns()
    .map(({ name }) => `@${name}`);
  const insert = file.prepare(`insert into "${table}" values (${columns.join()})`);
  await sql`declare copied no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (let more = true; more;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_BATCH)} from copied`.execute(db);
    file.transaction(() => rows.forEach((row) => insert.run(row)))();
    more = rows.length === ROWS_PER_BATCH;
  }
  await sql`close copied`.execute(db);
}

/** Fills a newly migrated SQLite file from one snapshot of PostgreSQL. */
export function copyOutOfPostgres(office: Office, file: Database.Database): Promise<void> {
  return readSnapshot(office, async (db) => {
    for (const table of tablesOf(file)) await copyTableOut(db, table, file);
  });
}

/** Replaces every row in PostgreSQL by those of a SQLite file. `db` must be a transaction. */
export async function copyIntoPostgres(file: Database.Database, db: Db): Promise<void> {
  for (const table of tablesOf(file)) {
    const name = sql.id(table);
    const batch: unknown[] = [];
    const send = (): Promise<unknown> =>
      sql`insert into ${name} select * from
        json_populate_recordset(null::${name}, ${JSON.stringify(batch.splice(0))}::json)`.execute(
        db,
      );
    await sql`delete from ${name}`.execute(db);
    for (const row of file.prepare(`select * from "${table}"`).iterate()) {
      if (batch.push(row) === ROWS_PER_BATCH) await send();
    }
    await send();
    await sql`analyze ${name}`.execute(db);
  }
}
