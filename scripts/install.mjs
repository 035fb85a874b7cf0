import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT, run } from './shell.mjs';

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function lockedPackages(file) {
  const full = path.join(ROOT, file);
  return existsSync(full) ? JSON.parse(readFileSync(full, 'utf8')).packages : {};
}

/** @returns {boolean} */
function matchesLock() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  return Object.entries(lockedPackages('package-lock.json')).every(
    ([name, { version, optional }]) =>
      !name.includes('node_modules/') ||
      optional ||
      (name in installed && installed[name].version === version),
  );
}

/** @returns {Promise<boolean>} */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return run(process.execPath, ['-e', probe], { stdio: 'ignore' }).then(
    () => true,
    () => false,
  );
}

/**
 * Installs the locked packages if they are not there. Of their install scripts only better-sqlite3's
 * is needed; Bugsnag's would try to download an upload tool.
 * @returns {Promise<void>}
 */
export async function install() {
  if (!matchesLock()) {
    console.error('Installing packages…');
    const verb = existsSync(path.join(ROOT, 'node_modules')) ? 'install' : 'ci';
    await npm([verb, '--ignore-scripts', '--include=dev', '--loglevel=error']);
  }
  if (!(await sqliteLoads())) {
    console.error('Building SQLite. Without a prebuilt copy this takes about two minutes…');
    await npm(['rebuild', 'better-sqlite3', '--loglevel=error'], { env: { JOBS: 'max' } });
  }
}
