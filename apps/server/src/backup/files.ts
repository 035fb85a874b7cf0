import {
  closeSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import type { Settings } from '../settings';

export const SCRATCH_PREFIX = '.unfinished-';

/** Gives `work` the settings of a private, empty data folder inside `parent`, and removes it after. */
export async function withScratch<T>(
  settings: Settings,
  parent: string,
  work: (scratch: Settings) => Promise<T>,
): Promise<T> {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  const dataDir = mkdtempSync(join(parent, SCRATCH_PREFIX));
  try {
    return await work({ ...settings, dataDir, databaseUrl: undefined });
  } finally {
    rmSync(dataDir, { recursive: true, force: true });
  }
}

/** The database as of one moment, in one file. Writers are not held up. */
export function copySqlite(from: string, to: string): void {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  try {
    // It holds signing keys and password hashes.
    writeFileSync(to, '', { mode: 0o600 });
    source.prepare('vacuum into ?').run(to);
  } finally {
    source.close();
  }
}

function flush(path: string): void {
  const descriptor = openSync(path, process.platform === 'win32' ? 'r+' : 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** After a power cut there is either the whole file under its name, or what was there before. */
export function moveIntoPlace(from: string, to: string): void {
  flush(from);
  renameSync(from, to);
  // Windows cannot open a folder, and its renames need no flush.
  if (process.platform !== 'win32') flush(dirname(to));
}
