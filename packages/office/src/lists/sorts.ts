import { sql } from 'kysely';
import type { SortKeys } from './list';

export function byColumns(...columns: string[]): SortKeys {
  return columns.map((column) => sql.ref(column));
}

export function byText(column: string): SortKeys {
  return [sql`lower(${sql.ref(column)})`];
}

/** The two engines disagree on where null belongs. Here it comes before every day. */
export function byOptionalDay(column: string): SortKeys {
  return [sql`coalesce(${sql.ref(column)}, '')`];
}
