import { type SyncResponse, type TableChanges, TABLES } from '@fob/protocol';
import { applyChanges, clearTable } from '../storage/records';
import { type Db, PHONE_TABLES } from '../storage/schema';

export type Answers = Pick<SyncResponse, 'verdicts' | 'reload'>;
export type StagedPage = Answers & { seq: number };
export type Page = Answers & Pick<SyncResponse, 'changes'>;

export async function applyPage(
  db: Db,
  { reload, changes }: Omit<Page, 'verdicts'>,
): Promise<void> {
  for (const table of reload ? PHONE_TABLES : []) {
    if (reload === 'all' || TABLES[table].audience === 'shop') await clearTable(db, table);
  }
  await applyChanges(db, changes);
}

export async function stagePage(db: Db, { verdicts, reload, changes }: Page): Promise<void> {
  const answers: Answers = { verdicts, reload };
  await db
    .insertInto('stagedPages')
    .values({ answers: JSON.stringify(answers), changes: JSON.stringify(changes) })
    .execute();
}

/** The pages on disk, oldest first, without their rows. */
export async function stagedAnswers(db: Db): Promise<StagedPage[]> {
  const pages = await db
    .selectFrom('stagedPages')
    .select(['seq', 'answers'])
    .orderBy('seq')
    .execute();
  return pages.map(({ seq, answers }) => ({ seq, ...(JSON.parse(answers) as Answers) }));
}

/** Moves a page from the stage into the books. Only one page is in memory at a time. */
export async function applyStagedPage(db: Db, { seq, reload }: StagedPage): Promise<void> {
  const { changes } = await db
    .selectFrom('stagedPages')
    .select('changes')
    .where('seq', '=', seq)
    .executeTakeFirstOrThrow();
  await db.deleteFrom('stagedPages').where('seq', '=', seq).execute();
  await applyPage(db, { reload, changes: JSON.parse(changes) as TableChanges[] });
}
