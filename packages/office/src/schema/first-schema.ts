import type { ColumnType } from '@fob/protocol';
import { type Kysely, type Migration, sql } from 'kysely';
import type { Engine } from '../engine';
import { type Index, INDEXES } from './indexes';
import { type Layout, LAYOUTS } from './tables';

const SQL_TYPES = {
  sqlite: { text: 'text', json: 'text', int: 'integer', bool: 'integer', real: 'real' },
  postgres: { text: 'text', json: 'text', int: 'bigint', bool: 'smallint', real: 'float8' },
} as const;

export function sqlType(engine: Engine, type: ColumnType): string {
  const types = SQL_TYPES[engine];
  return types[type.replace('?', '') as keyof typeof types];
}

function columnDdl(engine: Engine, name: string, type: ColumnType): string {
  // Cursors compare ids, so both engines must order text by its bytes.
  const collation = engine === 'postgres' && type.startsWith('text') ? ' collate "C"' : '';
  return `"${name}" ${sqlType(engine, type)}${collation}${type.endsWith('?') ? '' : ' not null'}`;
}

function tableDdl(engine: Engine, table: string, { key, columns }: Layout): string {
  const parts = [
    ...Object.entries(columns).map(([name, type]) => columnDdl(engine, name, type)),
    `primary key (${key.map((name) => `"${name}"`).join(', ')})`,
  ];
  return `create table "${table}" (\n  ${parts.join(',\n  ')}\n)${engine === 'sqlite' ? ' strict' : ''}`;
}

function indexDdl({ table, name, on, where }: Index): string {
  const index = `create index "${table}_${name}" on "${table}" ("companyId", ${on})`;
  return where ? `${index} where ${where}` : index;
}

function tablesDdl(engine: Engine, layouts: Record<string, Layout>): string[] {
  return Object.entries(layouts).map(([table, layout]) => tableDdl(engine, table, layout));
}

export function schemaDdl(engine: Engine): string[] {
  return [...tablesDdl(engine, LAYOUTS), ...INDEXES.map(indexDdl)];
}

/** On Citus, all of a company's rows go to one worker. Other tables stay on the coordinator. */
async function distribute(db: Kysely<unknown>, layouts: Record<string, Layout>): Promise<void> {
  const citus = await sql`select 1 from pg_extension where extname = 'citus'`.execute(db);
  if (citus.rows.length === 0) return;
  for (const [table, { key }] of Object.entries(layouts)) {
    if (key[0] !== 'companyId') continue;
    const colocateWith = table === 'company' ? 'none' : 'company';
    await sql`select create_distributed_table(
      ${`"${table}"`}, 'companyId', colocate_with => ${colocateWith}
    )`.execute(db);
  }
}

export async function createTables(
  db: Kysely<unknown>,
  engine: Engine,
  layouts: Record<string, Layout>,
): Promise<void> {
  for (const statement of tablesDdl(engine, layouts)) await sql.raw(statement).execute(db);
  if (engine === 'postgres') await distribute(db, layouts);
}

export function firstSchema(engine: Engine): Migration {
  return {
    async up(db: Kysely<unknown>): Promise<void> {
      await createTables(db, engine, LAYOUTS);
      for (const index of INDEXES) await sql.raw(indexDdl(index)).execute(db);
    },
  };
}
