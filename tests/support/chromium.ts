import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** `CHROMIUM_PATH`, else the system's. Undefined leaves Playwright to use its own. */
export function chromiumPath(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const installed = folders.map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM_PATH || installed.find((path) => existsSync(path));
}
