import { CASELESS_FIELDS, Facts, WHOLE_TABLE } from '@fob/domain';
import { LIST } from './statement';
import { selectRecords } from './records';
import { type Db, PHONE_TABLES } from './schema';

/** The ledger needs no filter here: entries that are brought forward are dropped as they come. */
export function factsIn(db: Db): Facts {
  return new Facts(async ({ table, field, values }) => {
    if (!PHONE_TABLES.includes(table)) return [];
    if (field === WHOLE_TABLE) return selectRecords(db, table);
    const column = CASELESS_FIELDS.has(field) ? `lower("${field}")` : `"${field}"`;
    // Plain equality is what lets SQLite use a partial index.
    return values.length === 1
      ? selectRecords(db, table, `${column} = ?`, ...values)
      : selectRecords(db, table, `${column} in ${LIST}`, JSON.stringify(values));
  });
}
