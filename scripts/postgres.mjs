import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { findProgram, run } from './shell.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** @returns {string | undefined} The folder of PostgreSQL's server programs. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.sort((a, b) => b - a).map((v) => path.join(DEBIAN_VERSIONS, v, 'bin'));
  const initdb = findProgram('initdb', folders);
  return initdb && path.dirname(fs.realpathSync(initdb));
}

/** @returns {Promise<number>} */
function freePort() {
  return new Promise((resolve) => {
    const server = net.createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });
}

/** @returns {{ uid?: number, gid?: number }} PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a scratch PostgreSQL on loopback, with its usual durability. `crash` ends it without a
 * checkpoint and starts it again; `stop` also deletes it.
 * @param {string} [programs] The folder of `initdb`.
 * @param {string[]} [settings] Lines for postgresql.conf.
 * @returns {Promise<{ url: string, port: number, crash(): Promise<void>, stop(): Promise<void> }>}
 */
export async function startPostgres(programs = findPostgres(), settings = []) {
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'fob-postgres-'));
  const user = unprivileged();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const tool = (name, ...args) =>
    run(path.join(programs, name), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 2],
    });
  const start = () => tool('pg_ctl', '-w', '-l', path.join(folder, 'log'), 'start');
  const halt = () => tool('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  const listening = [`port=${port}`, "listen_addresses='127.0.0.1'", "unix_socket_directories=''"];
  const lines = [...listening, 'max_connections=300', ...settings];
  fs.appendFileSync(path.join(folder, 'postgresql.conf'), lines.join('\n'));
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    port,
    crash: () => halt().then(start),
    stop: () => halt().finally(() => fs.rmSync(folder, { recursive: true, force: true })),
  };
}
