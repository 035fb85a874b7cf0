// Builds the installable web app, to be served under /app/. Usage: build-web.mjs [OUT_DIR]
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP_DIR, expo } from './expo.mjs';

const outDir = process.argv[2]
  ? resolve(process.env.INIT_CWD ?? '.', process.argv[2])
  : join(APP_DIR, 'dist');

async function addServiceWorker(dir) {
  const { warnings, size } = await generateSW({
    globDirectory: dir,
    globPatterns: ['**/*'],
    swDest: join(dir, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // A new version waits for the old one's tab to close, which may yet ask for its own chunks.
    clientsClaim: true,
    globIgnores: [],
  });
  // A warning means a file left out, and so a screen that would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return size;
}

const scratch = await mkdtemp(join(tmpdir(), 'field-orders-web-'));
try {
  expo(['export', '--platform', 'web', '--output-dir', scratch], { env: { WEB_BASE_URL: '/app' } });
  await rm(join(scratch, 'metadata.json'), { force: true });
  const size = await addServiceWorker(scratch);
  await rm(join(outDir, '_expo'), { recursive: true, force: true });
  await rm(join(outDir, 'assets'), { recursive: true, force: true });
  await cp(scratch, outDir, { recursive: true });
  console.error(`Built the web app in ${outDir}: ${(size / 1e6).toFixed(1)} MB in all.`);
} finally {
  await rm(scratch, { recursive: true, force: true });
}
