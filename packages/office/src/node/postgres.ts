import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { PREPARED } from '../engine';
import type { OfficeDatabase } from '../office';

const { INT8, NUMERIC } = pg.types.builtins;

/** Every integer in the books is below 2^53, and so is every sum, which arrives as `numeric`. */
function numberTypes(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  return types;
}

const statementNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!text.startsWith(PREPARED)) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `fob${statementNames.size}`);
  return statementNames.get(text);
}

function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  return {
    query: (text: string, values: unknown[]) => client.query({ name: nameOf(text), text, values }),
    release: (discard?: boolean) => client.release(discard),
  } as unknown as PostgresPoolClient;
}

export function openPostgres(url: string, { maxConnections = 16 } = {}): OfficeDatabase {
  const pool = new pg.Pool({ connectionString: url, max: maxConnections, types: numberTypes() });
  // A lost connection fails its queries and leaves the pool. Unheard, it would end the process too.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => withPreparedStatements(await pool.connect()),
      end: () => pool.end(),
    },
  });
  return { engine: 'postgres', db: new Kysely({ dialect }) };
}
