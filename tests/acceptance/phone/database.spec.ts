import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('../../../apps/mobile/', import.meta.url));
const OP_SQLITE = '../../node_modules/@op-engineering/op-sqlite/lib/module';

const RUNNER = `
  import * as adapter from './platform/database.web';
  import { DATABASE_CONTRACT, runContractCase } from './testing/database-contract';
  export async function runAll() {
    const results = [];
    for (const each of DATABASE_CONTRACT) {
      results.push({ name: each.name, expected: each.expected, actual: await runContractCase(each, adapter) });
    }
    return results;
  }`;

/** The web adapter, op-sqlite's worker and SQLite itself, by the names under which they are asked for. */
async function bundle(): Promise<Map<string, Uint8Array>> {
  const { outputFiles } = await build({
    absWorkingDir: APP,
    stdin: { contents: RUNNER, resolveDir: APP },
    entryPoints: { 'opsqlite-web.worker': `${OP_SQLITE}/opsqlite-web.worker.js` },
    bundle: true,
    format: 'esm',
    loader: { '.wasm': 'file' },
    assetNames: '[name]',
    outdir: 'contract',
    write: false,
    logLevel: 'error',
  });
  return new Map(outputFiles.map(({ path, contents }) => [`/${basename(path, '.js')}`, contents]));
}

test("op-sqlite's web build keeps the database contract", async ({ page }) => {
  const files = await bundle();
  const server = createServer(({ url = '' }, response) => {
    const script = url.endsWith('.wasm') ? 'application/wasm' : 'text/javascript';
    response.setHeader('content-type', files.has(url) ? script : 'text/html');
    response.end(files.get(url));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
    const results = await page.evaluate<{ name: string; expected: unknown; actual: unknown }[]>(
      "import('/stdin').then((runner) => runner.runAll())",
    );
    expect(results).not.toHaveLength(0);
    for (const { name, expected, actual } of results) expect.soft(actual, name).toEqual(expected);
  } finally {
    server.closeAllConnections();
    server.close();
  }
});
