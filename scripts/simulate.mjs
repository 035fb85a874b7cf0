// Usage: npm run -s simulate -- --seeds N [--from S] [--jobs J] [--trace]
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { install } from './install.mjs';
import { ROOT } from './shell.mjs';

await install();
const { build } = await import('esbuild');

// Bundled, it runs faster than through a loader, and a long run is not disturbed by later edits.
const outfile = path.join(ROOT, '.cache', `simulation-${process.pid}.mjs`);
await build({
  entryPoints: [path.join(ROOT, 'tests/simulation/main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: ['better-sqlite3', 'pg'],
  logLevel: 'error',
});

const args = ['--max-semi-space-size=32', outfile, ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, args, { stdio: 'inherit' });
rmSync(outfile);
process.exitCode = status ?? 1;
