// Usage: node scripts/build.mjs [server] [console] [app]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { npm, ROOT } from './shell.mjs';

const DIST = path.join(ROOT, 'dist');
const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*|.*\.(test\.tsx?|tsbuildinfo))$/;

/**
 * Bundles the workspace's own code. The root package's dependencies are left to npm.
 * @param {string} outdir
 * @returns {Promise<void>}
 */
async function buildServer(outdir) {
  const esbuild = await import('esbuild');
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  await esbuild.build({
    absWorkingDir: path.join(ROOT, 'apps/server/src'),
    entryPoints: ['main.ts', 'side-jobs/side-process.ts'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

/** @type {Record<string, { sources: string, build: (outDir: string) => Promise<void> }>} */
const TARGETS = {
  server: { sources: 'apps/server', build: buildServer },
  console: {
    sources: 'apps/console',
    build: (out) => npm(['run', '-s', 'build', '-w', 'apps/console', '--', '--outDir', out]),
  },
  app: {
    sources: 'apps/mobile',
    build: (out) => npm(['run', '-s', 'build:web', '-w', 'apps/mobile', '--', out]),
  },
};

/**
 * @param {string} file
 * @returns {string[]}
 */
function sourceFiles(file) {
  if (!fs.statSync(file).isDirectory()) return [file];
  const names = fs.readdirSync(file).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(path.join(file, name)));
}

/**
 * @param {string} sources
 * @returns {string}
 */
function fingerprint(sources) {
  const hash = createHash('sha256');
  const roots = [sources, 'packages', 'package-lock.json', 'scripts/build.mjs'];
  for (const file of roots.flatMap((root) => sourceFiles(path.join(ROOT, root)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Builds beside the old output and then swaps, so that a failed build leaves a working one.
 * @param {string} name
 * @returns {Promise<void>}
 */
async function buildTarget(name) {
  const target = TARGETS[name];
  if (!target) throw new Error(`Nothing is called "${name}". Build server, console or app.`);
  const out = path.join(DIST, name);
  const stamp = path.join(DIST, `.${name}.built`);
  const isFresh = () =>
    [out, stamp].every((file) => fs.existsSync(file)) &&
    fs.readFileSync(stamp, 'utf8') === fingerprint(target.sources);
  if (isFresh()) return;

  fs.mkdirSync(DIST, { recursive: true });
  const { lock } = await import('proper-lockfile');
  const retries = { retries: 900, factor: 1, minTimeout: 1000 };
  const release = await lock(stamp, { realpath: false, stale: 60_000, retries });
  try {
    if (isFresh()) return;
    console.error(`Building the ${name}…`);
    const built = fingerprint(target.sources);
    const next = path.join(DIST, `.${name}.next`);
    fs.rmSync(next, { recursive: true, force: true });
    await target.build(next);
    fs.rmSync(out, { recursive: true, force: true });
    fs.renameSync(next, out);
    fs.writeFileSync(stamp, built);
  } finally {
    await release();
  }
}

/**
 * Builds into dist/ whatever is missing, or older than its sources.
 * @param {string[]} [names]
 * @returns {Promise<void>}
 */
export async function build(names = Object.keys(TARGETS)) {
  await Promise.all(names.map(buildTarget));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await build(process.argv.length > 2 ? process.argv.slice(2) : undefined);
}
