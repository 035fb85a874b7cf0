import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../../../tests/support/api-client';
import {
  DEMO,
  ENGINES,
  runCli,
  type ServerOptions,
  startServer,
  TestServer,
} from '../../../../tests/support/server';
import { CookieBrowser, openSignIn, signIn } from '../../../../tests/support/sign-in';

async function started(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fob-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

describe.each(ENGINES)('serve (%s)', (engine) => {
  it('goes from nothing to a company, and keeps its keys and sessions over a restart', async () => {
    const server = await started({ data: 'empty', engine });
    const firstRunUrl = server.setupUrl;
    const printed = await server.cli(
      'company',
      'create',
      '--name',
      'Ravi',
      '--country',
      'sa',
      '--admin',
      'Owner@example.com',
    );
    const { companyId, setupUrl } = JSON.parse(printed);
    expect((await fetch(firstRunUrl)).status).toBe(410);
    const office = await server.apiAs('owner@example.com');
    expect(
      await office.ok('GET', '/users/' + (await office.ok('GET', '/me')).user.id + '/access'),
    ).toMatchObject({ hasPassword: false });
    expect(JSON.parse(await server.cli('company', 'list'))).toEqual({
      companyId,
      name: 'Ravi',
      country: 'SA',
    });

    await new CookieBrowser().visit(setupUrl, { password: 'a long password' });
    const { access_token } = await signIn(server.url, 'owner@example.com', 'a long password');
    expect(await server.stop('SIGINT')).toBe(0);
    await server.start();
    expect(server.stdout).not.toContain('/setup/');
    expect(await new ApiClient(server.url, access_token).ok('GET', '/me')).toMatchObject({
      companyId,
    });
  });
});

it.runIf(ENGINES.includes('postgres'))(
  'lets any process on one PostgreSQL take any step of a sign-in',
  async () => {
    const server = await started({ engine: 'postgres' });
    const sibling = await server.startSibling();
    onTestFinished(() => sibling.close());
    const browser = new CookieBrowser();
    const { page, redeem } = await openSignIn(server.url, { browser });
    const credentials = { email: DEMO.booker, password: DEMO.password };
    const { access_token } = await redeem(
      await browser.visit(page.url.replace(server.url, sibling.url), credentials),
    );
    const phone = new ApiClient(sibling.url, access_token);
    await phone.ok('GET', '/me');
    await (await server.apiAs(DEMO.admin)).save('users', 'booker', { active: false });
    expect((await phone.call('GET', '/me')).status).toBe(403);
  },
);

describe('demo', () => {
  it('keeps apart from real data, in a folder that only its owner can read', async () => {
    const DATA_DIR = scratchFolder();
    const demo = await new TestServer(
      { DATA_DIR, DATABASE_URL: 'postgres:///never-opened' },
      { command: 'demo' },
    ).start();
    onTestFinished(() => demo.close());
    for (const text of [`${demo.url}/app/`, `${demo.url}/office/`, DEMO.booker, DEMO.password])
      expect(demo.stdout).toContain(text);
    expect(existsSync(join(DATA_DIR, 'office.sqlite'))).toBe(false);
    const modes = ['demo', 'demo/office.sqlite', 'demo/office.sqlite-wal'].map(
      (path) => statSync(join(DATA_DIR, path)).mode & 0o777,
    );
    expect(modes).toEqual([0o700, 0o600, 0o600]);
  });

  it('logs JSON lines that hold no token, link, email or customer', async () => {
    const server = await started({ env: { LOG_LEVEL: 'debug' } });
    const tokens = await signIn(server.url, DEMO.admin, DEMO.password);
    const api = new ApiClient(server.url, tokens.access_token);
    const { url } = await api.ok('POST', '/users/booker/password-link');
    await fetch(url);
    await api.ok('PUT', '/customers/c-1', { name: 'Madina Mart' });
    await api.call('GET', '/api/lists/customers?filter={"q":"Madina"}');
    await api.call('GET', '/Madina');
    await api.call('GET', '/Madina%zz');
    await server.stop();
    const entries = server.log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/customers/:id', status: 200, userId: 'admin' }),
    );
    for (const secret of [
      tokens.access_token,
      tokens.refresh_token,
      url.split('/').at(-1),
      DEMO.password,
      DEMO.admin,
      'Madina',
    ]) {
      expect(server.log).not.toContain(secret);
    }
  });

  it('finishes the request in hand when it is told to stop', async () => {
    const server = await started();
    const { token } = await server.apiAs(DEMO.booker);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const upload = request(`${server.url}/expenses`, { method: 'POST', headers });
    await once(upload, 'continue');
    const stopped = server.stop();
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 5000);
    const [response] = await once(
      upload.end('{"id":"e1","category":"Fuel","amount":5}'),
      'response',
    );
    expect([response.statusCode, await stopped]).toEqual([201, 0]);
    expect(existsSync(join(server.env.DATA_DIR!, 'office.sqlite-wal'))).toBe(false);
  });
});

it('serves TLS itself, and takes up a renewed certificate', async () => {
  const folder = scratchFolder();
  const env = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const certify = () =>
    execFileSync(
      'openssl',
      [
        ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
          ' ',
        ),
        ...['-keyout', env.TLS_KEY, '-out', env.TLS_CERT],
      ],
      { stdio: 'ignore' },
    );
  certify();
  const server = await started({ data: 'empty', env });
  async function issuer() {
    const asked = get(`${server.url}/.well-known/openid-configuration`, {
      ca: readFileSync(env.TLS_CERT),
      agent: false,
    });
    return ((await json((await once(asked, 'response'))[0])) as { issuer: string }).issuer;
  }
  expect(await issuer()).toMatch(/^https:\/\/127\.0\.0\.1:/);
  certify();
  await expect(issuer()).rejects.toThrow('self-signed');
  server.signal('SIGHUP');
  await vi.waitFor(issuer, 20_000);
});

it('ends with a plain message, and nothing on standard output, when it cannot do as asked', async () => {
  const server = await started();
  const create = ['company', 'create', '--name', 'Ravi', '--country'];
  const cases: [string[], object, RegExp][] = [
    [[...create, 'XX', '--admin', 'a@example.com'], {}, /--country must be one of PK/],
    [[...create, 'PK', '--admin', DEMO.booker], {}, /already signs in as booker/],
    [['token', '--user', 'nobody@example.com'], {}, /No user has/],
    [['password-link', '--user', DEMO.inactive], {}, /not active/],
    [['serve'], {}, /port is in use/],
    [['serve'], { PUBLIC_URL: 'http://orders.example.com' }, /must start with https/],
  ];
  for (const [args, env, message] of cases) {
    const result = await runCli(args, { ...server.env, ...env });
    expect(result).toMatchObject({ code: 1, stdout: '', stderr: expect.stringMatching(message) });
    expect(result.stderr).not.toMatch(/^\s+at /m);
  }
});
