import { CASELESS_FIELDS, Facts, WHOLE_TABLE } from '@fob/domain';
import { sql } from 'kysely';
import { listOf } from './bulk';
import { selectRecords } from './records';
import { type Db, PHONE_TABLES } from './schema';

/** The ledger needs no filter here: entries that are brought forward are dropped as they come. */
export function factsIn(db: Db): Facts {
  return new Facts(async ({ table, field, values }) => {
    if (!PHONE_TABLES.includes(table)) return [];
    if (field === WHOLE_TABLE) return selectRecords(db, table);
    const column = CASELESS_FIELDS.has(field) ? sql`lower(${sql.ref(field)})` : sql.ref(field);
    // Plain equality is what lets SQLite use a partial index.
    const test = values.length === 1 ? sql`= ${values[0]}` : sql`in ${listOf(values)}`;
    return selectRecords(db, table, sql`${column} ${test}`);
  });
}
