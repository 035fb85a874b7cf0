import { type Kysely, type Migration, Migrator } from 'kysely';

export class NewerDatabaseError extends Error {
  constructor(migration: string) {
    super(
      `This database was written by a newer release (it has the migration "${migration}"). ` +
        'Nothing was changed. Upgrade the program to open it.',
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the missing migrations, and records them in the table `log`. */
export async function migrate<DB>(
  db: Kysely<DB>,
  migrations: Record<string, Migration>,
  log: string,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    migrationTableName: log,
    migrationLockTableName: `${log}Lock`,
  });
  // An up-to-date database is only read, so opening it never waits for another process's import.
  const known = await migrator.getMigrations();
  if (known.some(({ executedAt }) => executedAt)) {
    const logs = db as unknown as Kysely<Record<string, { name: string }>>;
    const executed = await logs.selectFrom(log).select('name').execute();
    const unknown = executed.find(({ name }) => !(name in migrations));
    if (unknown) throw new NewerDatabaseError(unknown.name);
    if (executed.length === known.length) return;
  }
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
