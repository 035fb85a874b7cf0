import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { runAside } from '../side-jobs/run-aside';
import { SCRATCH_PREFIX } from './files';

export const DAILY_BACKUPS_KEPT = 14;

const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;

/** One backup for each day (by UTC) on SQLite. Old ones go only once a new one is whole. */
export async function backUpDaily(
  settings: Settings,
  now: number,
  stopping: AbortSignal,
): Promise<void> {
  if (settings.databaseUrl) return;
  const folder = join(settings.dataDir, 'backups');
  const name = `daily-${new Date(now).toISOString().slice(0, 10)}.sqlite`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const present = await readdir(folder);
  if (present.includes(name)) return;
  try {
    await runAside('backup', { settings, file: join(folder, name) }, stopping);
  } catch (error) {
    if (stopping.aborted) return;
    throw error;
  }
  const outdated = present
    .filter((other) => DAILY_NAME.test(other))
    .sort()
    .slice(0, 1 - DAILY_BACKUPS_KEPT);
  const interrupted = present.filter((other) => other.startsWith(SCRATCH_PREFIX));
  for (const other of [...outdated, ...interrupted])
    await rm(join(folder, other), { recursive: true, force: true });
}
