import type { Company, Id, User } from '@fob/domain';
import { CompanyWrite } from './books/company-write';
import { lockHead } from './books/head';
import { releaseHeld } from './commands/held';
import type { Db } from './engine';
import type { Office } from './office';

type Work<T> = (write: CompanyWrite) => Promise<T>;

async function within<T>(office: Office, db: Db, companyId: Id, work: Work<T>): Promise<T> {
  const write = new CompanyWrite(office, db, await lockHead(office.engine, db, companyId));
  const result = await work(write);
  await releaseHeld(write);
  await write.finish();
  return result;
}

/** The one way to change a company's books. All of `work` is committed, or none if it throws. */
export function writeCompany<T>(office: Office, companyId: Id, work: Work<T>): Promise<T> {
  return office.inTurn(companyId, () =>
    office.db.transaction().execute((db) => within(office, db, companyId, work)),
  );
}

/** Rejects with `EmailTakenError`, having created nothing, if the admin's address is in use. */
export function createCompany(
  office: Office,
  { company, admin }: { company: Company; admin: User },
): Promise<void> {
  const counters = { version: 0, commandCount: 0, heldCount: 0, totalsVersion: 0 };
  const head = { companyId: company.id, token: '', changes: '{}', numbers: '{}', ...counters };
  return office.db.transaction().execute(async (db) => {
    await db.insertInto('heads').values(head).execute();
    await within(office, db, company.id, async (write) => {
      await write.put('company', [company]);
      await write.put('users', [admin]);
    });
  });
}

export async function listCompanyIds(office: Office): Promise<Id[]> {
  const heads = await office.db
    .selectFrom('heads')
    .select('companyId')
    .orderBy('companyId')
    .execute();
  return heads.map(({ companyId }) => companyId);
}
