import { COUNTRIES, LIMITS } from '@fob/domain';
import { EmailTakenError } from '@fob/office';
import type { Command } from 'commander';
import { foundCompany, type Founding, foundingFaults } from '../new-company';
import { publicAddress } from '../public-address';
import { readSettings } from '../settings';
import { createSetupLink } from '../sign-in/setup-links';
import { signInDb } from '../sign-in/tables';
import { withStorage } from '../storage/open';
import { UsageError } from '../usage-error';

const COUNTRY_CODES = Object.keys(COUNTRIES).join(', ');

function checked(founding: Founding): Founding {
  const { company, country, email } = foundingFaults(founding);
  if (company) throw new UsageError(`--name must have 1 to ${LIMITS.nameChars} characters.`);
  if (country) throw new UsageError(`--country must be one of ${COUNTRY_CODES}.`);
  if (email) throw new UsageError('--admin must be an email address.');
  return founding;
}

async function create(options: { name: string; country: string; admin: string }): Promise<void> {
  const email = options.admin.trim();
  const founding = checked({
    company: options.name,
    country: options.country.toUpperCase(),
    name: email.replace(/@.*/, ''),
    email,
  });
  const settings = readSettings(process.env);
  await withStorage(settings, async ({ office }) => {
    const admin = await foundCompany(office, founding, 'en').catch((error: unknown) => {
      throw error instanceof EmailTakenError ? new UsageError(error.message) : error;
    });
    const link = await createSetupLink(signInDb(office), publicAddress(settings), admin);
    console.log(JSON.stringify({ companyId: admin.companyId, setupUrl: link.url }));
  });
}

async function list(): Promise<void> {
  await withStorage(readSettings(process.env), async ({ db }) => {
    const companies = await db
      .selectFrom('company')
      .select(['id as companyId', 'name', 'country'])
      .orderBy('name')
      .execute();
    for (const company of companies) console.log(JSON.stringify(company));
  });
}

export function addCompanyCommands(program: Command): void {
  const company = program.command('company').description('create and list companies');
  company
    .command('create')
    .description('create a company, and print its id and a link that sets its admin’s password')
    .requiredOption('--name <name>', 'the company’s name')
    .requiredOption('--country <code>', `gives currency and time zone: ${COUNTRY_CODES}`)
    .requiredOption('--admin <email>', 'the first administrator')
    .action(create);
  company.command('list').description('print each company’s id and name').action(list);
}
