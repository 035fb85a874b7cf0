import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { listCompanyIds, type Office, verify } from '@fob/office';
import type { Command } from 'commander';
import { sql } from 'kysely';
import { readSettings, type Settings } from '../settings';
import { requireCompany, withExistingBooks } from '../storage/existing';
import { sqlitePath } from '../storage/open';
import { UsageError } from '../usage-error';
import { backUp } from './back-up';
import { restore } from './restore';

function checkTarget(settings: Settings, file: string, overwrite: boolean): void {
  const present = statSync(file, { throwIfNoEntry: false });
  if (!present) return;
  if (!present.isFile()) throw new UsageError(`${file} is not a plain file.`);
  const isLive = ['', '-wal', '-shm'].some((suffix) => {
    const live = statSync(sqlitePath(settings) + suffix, { throwIfNoEntry: false });
    return live?.ino === present.ino && live.dev === present.dev;
  });
  if (isLive) throw new UsageError(`${file} is the database itself. Name another file.`);
  if (present.size > 0 && !overwrite) {
    throw new UsageError(`${file} exists already. Name another file, or use --overwrite.`);
  }
}

/** A full disk, a missing permission or a damaged file is the operator's to mend: no stack. */
function explained(action: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw error.code ? new UsageError(`The ${action} failed: ${error.message}`) : error;
  };
}

async function runBackup(path: string, { overwrite = false }): Promise<void> {
  const [settings, file] = [readSettings(process.env), resolve(path)];
  checkTarget(settings, file, overwrite);
  await backUp(settings, file).catch(explained('backup'));
  console.log(`Backed up to ${file}. It holds the signing keys: keep it private.`);
}

async function runRestore(path: string): Promise<void> {
  const kept = await restore(readSettings(process.env), resolve(path)).catch(explained('restore'));
  console.log(`Restored from ${resolve(path)}.`);
  if (kept) console.log(`The data that was there is kept in ${kept}.`);
}

async function fileDamage({ engine, db }: Office): Promise<string[]> {
  if (engine !== 'sqlite') return [];
  const { rows } = await sql<{
    integrity_check: string;
  }>`select * from pragma_integrity_check`.execute(db);
  return rows.flatMap(({ integrity_check: finding }) =>
    finding === 'ok' ? [] : `database file: ${finding}`,
  );
}

async function recount(office: Office, company: string | undefined): Promise<void> {
  if (company !== undefined) await requireCompany(office, company);
  const companyIds = company === undefined ? await listCompanyIds(office) : [company];
  const findings = await fileDamage(office);
  for (const companyId of companyIds) {
    for (const { check, id } of await verify(office, companyId)) {
      findings.push(`company ${companyId}: ${check}: ${id}`);
    }
  }
  for (const finding of findings) console.log(finding);
  if (findings.length > 0)
    throw new UsageError(`The books do not add up. Findings: ${findings.length}.`);
  console.log(`OK: the books add up. Companies checked: ${companyIds.length}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write a consistent copy of all data, with keys and tokens')
    .argument('<file>')
    .option('--overwrite', 'replace the file if it exists')
    .action(runBackup);
  program
    .command('restore')
    .description('replace all data by a backup, keeping what was there; the server must be stopped')
    .argument('<file>')
    .action(runRestore);
  program
    .command('verify')
    .description('recount the books, and exit with 1 if they do not add up')
    .option('--company <id>', 'only this company')
    .action(({ company }: { company?: string }) =>
      withExistingBooks((office) => recount(office, company)).catch(explained('check')),
    );
}
