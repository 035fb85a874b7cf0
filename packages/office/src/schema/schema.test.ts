import { type Migration, sql } from 'kysely';
import { expect, it } from 'vitest';
import { migrate, NewerDatabaseError } from '..';
import { describeEachDatabase } from '../testing';
import { schemaDdl } from './first-schema';

function creating(table: string, then = 'select 1'): Migration {
  return {
    async up(db) {
      await sql`create table ${sql.id(table)} (id text)`.execute(db);
      await sql.raw(then).execute(db);
    },
  };
}

// The schema is generated from the protocol's tables. Once released, a change needs a migration.
it.each(['sqlite', 'postgres'] as const)('keeps the stored format on %s', async (engine) => {
  await expect(`${schemaDdl(engine).join(';\n')};\n`).toMatchFileSnapshot(
    `./snapshots/${engine}.sql.snap`,
  );
});

describeEachDatabase('migrations', (open) => {
  it('let several processes open an empty database at once', async () => {
    const offices = await Promise.all([open(), open(), open()]);
    for (const { db } of offices)
      expect(await db.selectFrom('heads').selectAll().execute()).toEqual([]);
  });

  it('leave nothing of one that fails', async () => {
    const { db } = await open();
    const failing = migrate(db, { '001': creating('half', 'select nonsense') }, 'failedLog');

    await expect(failing).rejects.toThrow('could not be migrated');
    expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain('half');
  });

  it('refuse a database from a newer release', async () => {
    const { db } = await open();
    await migrate(db, { '001': creating('one'), '002': creating('two') }, 'newerLog');

    await expect(migrate(db, { '001': creating('one') }, 'newerLog')).rejects.toThrow(
      NewerDatabaseError,
    );
  });
});
