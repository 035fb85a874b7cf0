// Usage: npm test [-- STEP…]. Sets up what is missing, then runs every step, or the named ones.
import { readdirSync } from 'node:fs';
import { build } from './build.mjs';
import { install } from './install.mjs';
import { findPostgres, startPostgres } from './postgres.mjs';
import { findProgram, installSystemPackages, npm, ROOT } from './shell.mjs';

const shown = { stdio: ['ignore', 1, 2] };
const tool = (...args) => npm(['exec', '--no', '--', ...args], shown);

/** @returns {Promise<void>} */
async function checkTypes() {
  for (const group of ['packages', 'apps']) {
    for (const name of readdirSync(`${ROOT}/${group}`)) await tool('tsc', '-p', `${group}/${name}`);
  }
}

/** @returns {Promise<void>} */
async function provideChromium() {
  if (process.env.CHROMIUM_PATH || findProgram('chromium')) return;
  if (!(await installSystemPackages(['chromium']))) await tool('playwright', 'install', 'chromium');
}

/** @returns {Promise<{ stop(): Promise<void> } | undefined>} */
async function providePostgres() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  if (!findPostgres() && !(await installSystemPackages(['postgresql']))) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres;
}

/** @type {Record<string, () => Promise<void>>} */
const STEPS = {
  format: () => tool('prettier', '--check', '--log-level=warn', '.'),
  lint: () => tool('eslint', '--max-warnings=0', '.'),
  types: checkTypes,
  unit: () => build(['server']).then(() => tool('vitest', 'run')),
  phone: () => npm(['test', '-s', '-w', 'apps/mobile'], shown),
  browser: () => Promise.all([build(), provideChromium()]).then(() => tool('playwright', 'test')),
  native: () => npm(['run', '-s', 'check:native', '-w', 'apps/mobile'], shown),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = names.find((name) => !(name in STEPS));
if (unknown)
  throw new Error(`No step "${unknown}". The steps are ${Object.keys(STEPS).join(', ')}.`);

await install();
const postgres = await providePostgres();
const results = [];
try {
  for (const name of names) {
    console.log(`\n▶ ${name}`);
    const started = Date.now();
    const failure = await STEPS[name]().catch((error) => error);
    const seconds = Math.round((Date.now() - started) / 1000);
    results.push(`${failure ? '✗' : '✓'} ${name} (${seconds} s) ${failure?.message ?? ''}`);
    if (failure) process.exitCode = 1;
  }
} finally {
  await postgres?.stop();
}

console.log(`\n${results.join('\n')}`);
if (!process.env.TEST_DATABASE_URL) {
  console.log('Skipped the PostgreSQL suite: install PostgreSQL, or set TEST_DATABASE_URL.');
}
