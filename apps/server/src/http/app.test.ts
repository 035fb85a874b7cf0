import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { describeEachServer, useServer } from '../testing/harness';
import { describeError } from './logging';

describe('the static pages', () => {
  const folder = mkdtempSync(join(tmpdir(), 'fob-pages-'));
  mkdirSync(join(folder, 'app/assets'), { recursive: true });
  for (const file of ['app/index.html', 'app/sw.js', 'app/assets/a1.wasm', 'keys.txt'])
    writeFileSync(join(folder, file), file);
  const server = useServer('sqlite', {
    APP_DIR: join(folder, 'app'),
    CONSOLE_DIR: join(folder, 'none'),
  });
  const get = (url: string, headers = {}) => server.server.app.inject({ url, headers });
  afterAll(() => rmSync(folder, { recursive: true }));

  it('loads without a token, under a policy that runs no inline or foreign script', async () => {
    for (const path of ['/app', '/app/', '/app/routes/north?code=1']) {
      const page = await fetch(server.url + path);
      expect(await page.text()).toBe('app/index.html');
      expect(page.headers.get('content-security-policy')).toMatch(
        /^default-src 'none';script-src 'self' 'wasm-unsafe-eval';/,
      );
    }
  });

  it('lets browsers keep only the files that are named by their content', async () => {
    const paths = ['/app/', '/app/sw.js', '/app/assets/a1.wasm', '/app/assets/gone.js'];
    const replies = await Promise.all(paths.map((path) => get(path)));
    expect(
      replies.map(({ statusCode, headers }) => [statusCode, headers['cache-control']]),
    ).toEqual([
      [200, 'no-cache'],
      [200, 'no-cache'],
      [200, 'public, max-age=31536000, immutable'],
      [404, 'no-store'],
    ]);
    expect(replies[2]!.headers['content-type']).toBe('application/wasm');
  });

  it('serves nothing from outside its folder', async () => {
    for (const path of [
      '/app/..%2fkeys.txt',
      '/app/assets/..%2f..%2fkeys.txt',
      `/app/${join(folder, 'keys.txt')}`,
    ]) {
      expect([403, 404]).toContain((await get(path)).statusCode);
    }
  });

  it('moves a visitor from localhost to the address that sign-in returns to', async () => {
    const { headers } = await get('/app/', {
      host: 'localhost:4000',
      'sec-fetch-dest': 'document',
    });
    expect(headers.location).toBe(`${server.url}/app/`);
  });

  it('says when pages have not been built', async () => {
    expect((await get('/office/')).json()).toMatchObject({ status: 404, code: 'not_built' });
  });
});

describe('behind a TLS proxy', () => {
  const PUBLIC_URL = 'https://orders.example.com';
  const server = useServer('sqlite', {
    PUBLIC_URL,
    TRUST_PROXY: '192.0.2.1',
    METRICS_TOKEN: 'operator',
  });
  const get = (url: string, remoteAddress = '192.0.2.1', headers = {}) =>
    server.server.app.inject({
      url,
      remoteAddress,
      headers: { 'x-forwarded-proto': 'https', ...headers },
    });

  it('names its public address, whatever the request says', async () => {
    const reply = await get('/.well-known/openid-configuration', undefined, {
      host: 'other.example',
      'x-forwarded-host': 'other.example',
    });
    expect(reply.json()).toMatchObject({
      issuer: PUBLIC_URL,
      token_endpoint: `${PUBLIC_URL}/oidc/token`,
    });
    expect(reply.headers['strict-transport-security']).toBeDefined();
  });

  it('turns away plain http that went round the proxy, but for a health probe', async () => {
    expect((await get('/openapi.json', '192.0.2.9')).json().code).toBe('https_required');
    expect((await get('/health', '192.0.2.9')).json()).toEqual({ status: 'ok' });
  });

  it('gives metrics to the operator alone', async () => {
    expect((await get('/metrics')).statusCode).toBe(401);
    const { body } = await get('/metrics', undefined, { authorization: 'Bearer operator' });
    expect(body).toContain(
      'http_request_duration_seconds_count{method="GET",route="/metrics",status="401"} 1',
    );
  });

  it('describes every call that needs a user in OpenAPI, with its rule and its errors', async () => {
    const { paths } = (await get('/openapi.json')).json();
    const calls = server.server.routeTable.filter(
      ({ method, access }) => method !== 'HEAD' && /user|admin/.test(access),
    );
    for (const { method, url, access } of calls) {
      expect(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({
        summary: expect.any(String),
        'x-access': access,
        security: [{ bearer: [] }],
        responses: { default: { content: { 'application/problem+json': {} } } },
      });
    }
    expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toEqual([
      'id',
      'customerId',
      'lines',
      'total',
    ]);
  });
});

describeEachServer(
  'health',
  (server) => {
    it('fails while the books cannot be read, and recovers', async () => {
      const rename = (from: string, to: string) =>
        server.db.schema.alterTable(from).renameTo(to).execute();
      await rename('heads', 'away');
      expect((await server.with().call('GET', '/health')).body).toMatchObject({
        status: 503,
        code: 'database_down',
      });
      await rename('away', 'heads');
      expect(await server.with().ok('GET', '/health')).toEqual({ status: 'ok' });
    });
  },
  { LOG_LEVEL: 'silent' },
);

it('logs a failure without the value that it was about', () => {
  const error = Object.assign(new Error('invalid input syntax for type bigint: "Madina\nStore"'), {
    detail: 'Madina',
  });
  expect(JSON.stringify(describeError(error))).not.toMatch(/Madina|Store/);
  expect(describeError(error)).toMatchObject({
    message: expect.stringContaining('bigint'),
    stack: expect.stringContaining('app.test.ts'),
  });
});
