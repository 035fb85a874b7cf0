import type { Command } from 'commander';
import { markInUse } from '../backup/in-use';
import { requireSafeTransport } from '../public-address';
import { readSettings } from '../settings';
import { createSetupLink, hasCompany } from '../sign-in/setup-links';
import { signInDb } from '../sign-in/tables';
import { withStorage } from '../storage/open';
import { runServer } from './run-server';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  requireSafeTransport(settings);
  await withStorage(settings, async (storage) => {
    const release = await markInUse(settings);
    await runServer(storage, settings, async ({ url }) => {
      const db = signInDb(storage.office);
      if (await hasCompany(db)) return [];
      const link = await createSetupLink(db, url);
      return ['Create your company with this link, which works once:', '', `  ${link.url}`, ''];
    }).finally(release);
  });
}

export function addServeCommand(program: Command): void {
  program.command('serve').description('serve your own data').action(serve);
}
