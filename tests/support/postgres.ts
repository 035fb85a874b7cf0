import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database in the PostgreSQL at `TEST_DATABASE_URL`. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  const name = `fob_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
