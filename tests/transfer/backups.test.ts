import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { queries } from '@fob/device';
import Database from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { backUpDaily, DAILY_BACKUPS_KEPT } from '../../apps/server/src/backup/daily';
import { readSettings } from '../../apps/server/src/settings';
import { ApiClient } from '../support/api-client';
import { HttpPhone } from '../support/http-phone';
import { createScratchDatabase } from '../support/postgres';
import { DEMO, type Engine, ENGINES, runCli, startServer, TestServer } from '../support/server';

const ONE_TEA = [{ productId: 'tea', qtyMilli: 1000 }];

function scratchFile(name: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'fob-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, name);
}

async function emptyServer(engine: Engine = 'sqlite') {
  const server = await startServer({ data: 'empty', engine });
  onTestFinished(() => server.close());
  return server;
}

/** A company whose one booker has sold one tea, for 100.00, to its one shop. */
async function tradingCompany(engine: Engine) {
  const server = await emptyServer(engine);
  const { admin, companyId } = await server.createCompany();
  const office = await server.apiAs(admin);
  const booker = { email: 'booker@ravi.example', password: DEMO.password };
  await office.save('users', 'booker', { name: 'Bilal', email: booker.email });
  await office.ok('PUT', '/users/booker/password', { password: booker.password });
  await office.save('routes', 'north', { name: 'North', userIds: ['booker'] });
  await office.save('customers', 'shop', { name: 'کریم "سٹور" \\ 😀', routeId: 'north' });
  await office.save('products', 'tea', { sku: 'T', name: 'Tea', priceMinor: 10_000 });
  const phone = await HttpPhone.signIn(server.url, booker);
  onTestFinished(() => phone.device.close());
  await phone.book('shop', ONE_TEA);
  await phone.sync();
  return { server, office, phone, companyId };
}

describe.each(ENGINES)('backup and restore on %s', (engine) => {
  it('restores a live backup with its keys and tokens, keeps what was there, and gets later orders back from the phone', async () => {
    const { server, office, phone, companyId } = await tradingCompany(engine);
    const file = scratchFile('monday.backup');
    await server.cli('backup', file);
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(readdirSync(join(file, '..'))).toEqual(['monday.backup']);
    await phone.book('shop', ONE_TEA);
    await phone.sync();

    await expect(server.cli('restore', file)).rejects.toThrow('Stop every running server');
    expect(await office.list('/orders')).toHaveLength(2);
    await server.stop('SIGKILL');
    const kept = /kept in (.+)\.$/.exec(await server.cli('restore', file))![1]!;
    await server.start();
    expect(await office.list('/orders')).toHaveLength(1);
    await phone.sync();
    expect(await office.list('/orders')).toHaveLength(2);
    expect(await server.cli('verify')).toContain('OK');

    const elsewhere = new TestServer({ DATA_DIR: scratchFile('data') });
    await elsewhere.cli('restore', kept);
    expect(
      JSON.parse(
        await elsewhere.cli('export', 'orders', '--company', companyId, '--format', 'json'),
      ),
    ).toHaveLength(2);
  });
});

it.runIf(ENGINES.includes('postgres'))(
  'moves from SQLite to PostgreSQL without the phone noticing',
  async () => {
    const { server, office, phone, companyId } = await tradingCompany('sqlite');
    const journal = await server.cli('export', 'journal', '--company', companyId);
    await server.stop();
    await phone.book('shop', ONE_TEA);
    const database = await createScratchDatabase();
    const moved = new TestServer(
      { ...server.env, DATABASE_URL: database.url },
      undefined,
      database.drop,
    );
    onTestFinished(() => moved.close());
    const file = scratchFile('move.backup');
    await server.cli('backup', file);
    await moved.cli('restore', file);
    await moved.start();
    expect(await moved.cli('export', 'journal', '--company', companyId)).toBe(journal);

    const replies: object[] = [];
    phone.network = async (url, request) => {
      const response = await fetch(url, request);
      replies.push((await response.clone().json()) as object);
      return response;
    };
    await phone.sync();
    expect(replies).toHaveLength(1);
    expect(
      Object.keys(replies[0]!).filter((key) => ['restored', 'reload', 'prefix'].includes(key)),
    ).toEqual([]);
    phone.accessToken = 'expired';
    await phone.sync();
    expect((await phone.device.read(queries.account('shop')))?.balanceMinor).toBe(20_000);
    expect(await new ApiClient(moved.url, office.token).list('/orders')).toHaveLength(2);
    expect(await moved.cli('verify')).toContain('OK');
  },
);

describe('on SQLite', () => {
  it('restores only a whole backup of a release that it knows, even over a ruined database', async () => {
    const server = await emptyServer();
    const { companyId } = await server.createCompany();
    await server.stop();
    const [good, bad] = [scratchFile('good'), scratchFile('bad')];
    await server.cli('backup', good);
    for (const content of ['', 'sku,name,price', readFileSync(good).subarray(0, 20_000)]) {
      writeFileSync(bad, content);
      await expect(server.cli('restore', bad)).rejects.toThrow('cannot be restored');
    }
    writeFileSync(bad, readFileSync(good));
    new Database(bad)
      .exec(`insert into "officeMigrations" values ('999-later', '2099-01-01')`)
      .close();
    await expect(server.cli('restore', bad)).rejects.toThrow('newer release');
    expect(await server.cli('company', 'list')).toContain(companyId);

    writeFileSync(join(server.env.DATA_DIR!, 'office.sqlite'), 'ruined'.repeat(1000));
    expect(await server.cli('restore', good)).toContain('is kept in');
    expect(await server.cli('company', 'list')).toContain(companyId);
  });

  it('backs up over nothing by mistake, and not from a mistyped folder', async () => {
    const server = await emptyServer();
    const file = scratchFile('backup');
    writeFileSync(file, 'notes');
    await expect(server.cli('backup', file)).rejects.toThrow('exists already');
    await server.cli('backup', file, '--overwrite');
    await expect(
      server.cli('backup', join(server.env.DATA_DIR!, 'office.sqlite'), '--overwrite'),
    ).rejects.toThrow('the database itself');
    const DATA_DIR = scratchFile('typo');
    expect((await runCli(['backup', scratchFile('other')], { DATA_DIR })).stderr).toContain(
      'no database',
    );
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  it('verify names what does not add up', async () => {
    const { server } = await tradingCompany('sqlite');
    new Database(join(server.env.DATA_DIR!, 'office.sqlite'))
      .exec('update "ledger" set "amountMinor" = 1')
      .close();
    const { code, stdout } = await runCli(['verify'], server.env);
    expect([code, stdout]).toEqual([1, expect.stringMatching(/^company \S+: /)]);
  });

  it('keeps a backup of each of the last days, and nobody else’s files are removed', async () => {
    const server = await emptyServer();
    const folder = join(server.env.DATA_DIR!, 'backups');
    mkdirSync(folder);
    const earlier = Array.from(
      { length: DAILY_BACKUPS_KEPT + 2 },
      (_, day) => `daily-2026-01-${day + 10}.sqlite`,
    );
    for (const name of [...earlier, 'mine.sqlite']) writeFileSync(join(folder, name), '');
    await backUpDaily(
      readSettings(server.env),
      Date.UTC(2026, 2, 10),
      new AbortController().signal,
    );
    expect(readdirSync(folder).sort()).toEqual([
      ...earlier.slice(3),
      'daily-2026-03-10.sqlite',
      'mine.sqlite',
    ]);
    const restored = await runCli(['restore', join(folder, 'daily-2026-03-10.sqlite')], {
      DATA_DIR: scratchFile('data'),
    });
    expect(restored.code).toBe(0);
  });
});
