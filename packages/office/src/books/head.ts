import type { Id, NumberSeries, TableName } from '@fob/domain';
import { type Db, type Engine, run, statementFor } from '../engine';
import type { HeadRow } from '../schema/tables';

/** Something that a download may have to ask for. */
export type Topic = TableName | `${TableName} removed` | 'verdicts' | 'shopMoves';

export interface Head extends Omit<HeadRow, 'changes' | 'numbers'> {
  changes: Partial<Record<Topic, number>>;
  numbers: Partial<Record<NumberSeries, number>>;
}

export class UnknownCompanyError extends Error {
  constructor(companyId: Id) {
    super(`There is no company with the id ${companyId}.`);
    this.name = 'UnknownCompanyError';
  }
}

const READ = statementFor('select * from "heads" where "companyId" = ?');

/** SQLite's write transactions already exclude each other. */
const LOCK = { sqlite: READ.sqlite, postgres: `${READ.postgres} for update` };

const SAVE = statementFor(`update "heads" set "version" = ?, "token" = ?, "changes" = ?,
  "numbers" = ?, "commandCount" = ?, "heldCount" = ?, "totalsVersion" = ? where "companyId" = ?`);

async function selectHead(db: Db, text: string, companyId: Id): Promise<Head> {
  const [row] = await run<HeadRow>(db, text, [companyId]);
  if (!row) throw new UnknownCompanyError(companyId);
  return headOf(row);
}

export function headOf(row: HeadRow): Head {
  return {
    ...row,
    changes: JSON.parse(row.changes) as Head['changes'],
    numbers: JSON.parse(row.numbers) as Head['numbers'],
  };
}

export function readHead(engine: Engine, db: Db, companyId: Id): Promise<Head> {
  return selectHead(db, READ[engine], companyId);
}

/** Holds the company's other writers back until commit, so versions become visible in order. */
export function lockHead(engine: Engine, db: Db, companyId: Id): Promise<Head> {
  return selectHead(db, LOCK[engine], companyId);
}

export async function saveHead(engine: Engine, db: Db, head: Head): Promise<void> {
  await run(db, SAVE[engine], [
    head.version,
    head.token,
    JSON.stringify(head.changes),
    JSON.stringify(head.numbers),
    head.commandCount,
    head.heldCount,
    head.totalsVersion,
    head.companyId,
  ]);
}

export function changedSince(head: Head, topic: Topic, version: number): boolean {
  return (head.changes[topic] ?? 0) > version;
}
