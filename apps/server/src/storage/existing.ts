import { existsSync } from 'node:fs';
import { listCompanyIds, type Office } from '@fob/office';
import { readSettings, type Settings } from '../settings';
import { UsageError } from '../usage-error';
import { sqlitePath, withStorage } from './open';

/** Opening would create a database, and a mistyped folder would then pass for empty books. */
export function requireDatabase(settings: Settings): void {
  if (settings.databaseUrl || existsSync(sqlitePath(settings))) return;
  throw new UsageError(
    `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`,
  );
}

export function withExistingBooks<T>(work: (office: Office) => Promise<T>): Promise<T> {
  const settings = readSettings(process.env);
  requireDatabase(settings);
  return withStorage(settings, ({ office }) => work(office));
}

export async function requireCompany(office: Office, companyId: string): Promise<void> {
  if ((await listCompanyIds(office)).includes(companyId)) return;
  throw new UsageError(`There is no company with the id "${companyId}". See \`company list\`.`);
}
