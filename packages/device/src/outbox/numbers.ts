import { documentNumber, type NumberSeries } from '@fob/domain';
import { COLUMNS, type TableChanges } from '@fob/protocol';
import { readPhone, updatePhone } from '../storage/phone';
import type { Db, PhoneRow } from '../storage/schema';

type Sequences = Record<string, number | undefined>;

const SERIES_AND_SEQUENCE = /^([A-Z]?)(\d+)$/;

/** The next number of a series, and the counters to store with the command that takes it. */
export async function nextNumber(
  db: Db,
  series: NumberSeries,
): Promise<{ number: string; sequences: string }> {
  const { prefix, sequences } = await readPhone(db);
  if (prefix === null) throw new Error('The first download has not ended');
  const taken = JSON.parse(sequences) as Sequences;
  const sequence = (taken[series] ?? 0) + 1;
  return {
    number: documentNumber(prefix, series, sequence),
    sequences: JSON.stringify({ ...taken, [series]: sequence }),
  };
}

/**
 * A number under this phone's prefix that it has not counted yet means that the phone was restored
 * from a backup of its own. It moves past that number at once, and asks for a new prefix.
 */
export async function skipUsedNumbers(
  db: Db,
  phone: PhoneRow,
  changes: TableChanges[],
): Promise<void> {
  const start = `${phone.prefix}-`;
  const taken = JSON.parse(phone.sequences) as Sequences;
  for (const { table, rows } of changes) {
    const column = COLUMNS[table].findIndex(({ name }) => name === 'number');
    for (const cells of column === -1 ? [] : rows) {
      const number = String(cells[column]);
      if (!number.startsWith(start)) continue;
      const [, series, sequence] = SERIES_AND_SEQUENCE.exec(number.slice(start.length)) ?? [];
      if (series !== undefined) taken[series] = Math.max(taken[series] ?? 0, Number(sequence));
    }
  }
  const sequences = JSON.stringify(taken);
  if (sequences !== phone.sequences) await updatePhone(db, { sequences, needsPrefix: 1 });
}
