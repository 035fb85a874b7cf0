import { LIMITS } from '@fob/domain';
import type { Command } from 'commander';
import { publicAddress } from '../public-address';
import { readSettings, type Settings } from '../settings';
import { type Account, accountByEmail } from '../sign-in/accounts';
import { createIntegrationToken } from '../sign-in/sessions';
import { createSetupLink } from '../sign-in/setup-links';
import { type SignInDb, signInDb } from '../sign-in/tables';
import { withStorage } from '../storage/open';
import { UsageError } from '../usage-error';

async function printFor(
  email: string,
  make: (db: SignInDb, account: Account, settings: Settings) => Promise<string>,
): Promise<void> {
  const settings = readSettings(process.env);
  await withStorage(settings, async ({ office }) => {
    const account = await accountByEmail(office, email);
    if (!account) throw new UsageError(`No user has the email ${email}.`);
    if (!account.user.active) throw new UsageError(`The account of ${email} is not active.`);
    console.log(await make(signInDb(office), account, settings));
  });
}

export function addAccessCommands(program: Command): void {
  program
    .command('token')
    .description('print a bearer token with a user’s rights; the back office can revoke it')
    .requiredOption('--user <email>', 'whose rights it has')
    .option('--label <text>', 'its name in the back office', 'Command line')
    .action(({ user, label }: { user: string; label: string }) =>
      printFor(user, async (db, account) => {
        const made = await createIntegrationToken(db, account, label.slice(0, LIMITS.nameChars));
        return made.token;
      }),
    );
  program
    .command('password-link')
    .description('print a link that sets a user’s password, for an admin who has lost his own')
    .requiredOption('--user <email>', 'whose password it sets')
    .action(({ user }: { user: string }) =>
      printFor(user, async (db, account, settings) => {
        const link = await createSetupLink(db, publicAddress(settings), account);
        return link.url;
      }),
    );
}
