import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ApiClient } from './api-client';
import { createScratchDatabase } from './postgres';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MAIN = join(ROOT, 'dist/server/main.js');
const READY = 'Press Ctrl-C to stop.';

export const DEMO = {
  companyId: 'sample',
  password: 'demo-password',
  admin: 'admin@example.com',
  booker: 'booker@example.com',
  delivery: 'delivery@example.com',
  inactive: 'inactive@example.com',
} as const;

export type Engine = 'sqlite' | 'postgres';
export type Environment = Record<string, string | undefined>;

/** PostgreSQL is among them when `TEST_DATABASE_URL` is set. */
export const ENGINES: Engine[] = process.env.TEST_DATABASE_URL
  ? ['sqlite', 'postgres']
  : ['sqlite'];

export interface ServerOptions {
  data?: 'demo' | 'empty';
  engine?: Engine;
  env?: Environment;
}

export interface CliResult {
  code: number;
  stdout: string;
  stderr: string;
}

let built: Promise<unknown> | undefined;

function buildServer(): Promise<unknown> {
  return (built ??= promisify(execFile)(process.execPath, [
    join(ROOT, 'scripts/build.mjs'),
    'server',
  ]));
}

const running = new Set<ChildProcess>();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Only what the test sets: the developer's own settings must never point it at real data. */
function spawnCli(args: string[], env: Environment): ChildProcess & { output: CliResult } {
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  running.add(child.once('exit', () => running.delete(child)));
  const output = { code: 0, stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  return Object.assign(child, { output });
}

export async function runCli(args: string[], env: Environment): Promise<CliResult> {
  await buildServer();
  const child = spawnCli(args, env);
  const [code] = (await once(child, 'close')) as [number | null];
  return { ...child.output, code: code ?? 1 };
}

/** A real server process, on a free port, with data of its own. */
export class TestServer {
  url = '';
  private child?: ReturnType<typeof spawnCli>;

  constructor(
    /** The settings under which commands reach this server's data. */
    readonly env: Environment,
    private readonly launch: { command: 'demo' | 'serve'; env?: Environment } = {
      command: 'serve',
    },
    private readonly cleanUp: () => Promise<void> = async () => undefined,
  ) {}

  get stdout(): string {
    return this.child?.output.stdout ?? '';
  }

  get log(): string {
    return this.child?.output.stderr ?? '';
  }

  /** The first-run link that `serve` prints on an empty database. */
  get setupUrl(): string {
    return /\S+\/setup\/\S+/.exec(this.stdout)![0];
  }

  /** A later start takes the same port again. */
  async start(): Promise<this> {
    await buildServer();
    const child = spawnCli([this.launch.command], { PORT: '0', ...this.env, ...this.launch.env });
    this.child = child;
    await new Promise((resolve, reject) => {
      child.stdout!.on('data', () => child.output.stdout.includes(READY) && resolve(undefined));
      child.once('close', () => reject(new Error(`The server ended:\n${child.output.stderr}`)));
    });
    this.url = /running at (\S+)/.exec(this.stdout)![1]!;
    this.env.PORT ??= new URL(this.url).port;
    return this;
  }

  signal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  /** Ends the process and keeps its data. Returns the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    const { child } = this;
    if (child?.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child?.exitCode ?? null;
  }

  /** Ends the process and deletes its data. */
  async close(): Promise<void> {
    await this.stop('SIGKILL');
    await this.cleanUp();
  }

  /** Another process on the same data. Close it before this one. */
  startSibling(): Promise<TestServer> {
    return new TestServer({ ...this.env, PORT: undefined }).start();
  }

  /** Runs a command on this server's data, and returns what it printed. Throws if it fails. */
  async cli(...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await runCli(args, this.env);
    if (code !== 0) throw new Error(`${args.join(' ')} ended with ${code}:\n${stderr}`);
    return stdout.trim();
  }

  /** A client with an integration token of this user's. */
  async apiAs(email: string): Promise<ApiClient> {
    return new ApiClient(this.url, await this.cli('token', '--user', email));
  }

  /** A company with nothing but an admin, whose password is the demo's. */
  async createCompany(country = 'PK'): Promise<{ companyId: string; admin: string }> {
    const admin = `admin@${randomUUID().slice(0, 8)}.example`;
    const printed = await this.cli(
      'company',
      'create',
      '--name',
      'Ravi Traders',
      '--country',
      country,
      '--admin',
      admin,
    );
    const { companyId, setupUrl } = JSON.parse(printed) as { companyId: string; setupUrl: string };
    const body = new URLSearchParams({ password: DEMO.password });
    const response = await fetch(setupUrl, { method: 'POST', body });
    if (!response.ok) throw new Error(`The set-up link answered ${response.status}`);
    return { companyId, admin };
  }
}

/** `demo` keeps to SQLite, so the sample company gets into PostgreSQL from here. */
async function seedPostgres(env: Environment): Promise<void> {
  const { seedDemo } = await import('../../apps/server/src/cli/demo');
  const { readSettings } = await import('../../apps/server/src/settings');
  const { withStorage } = await import('../../apps/server/src/storage/open');
  await withStorage(readSettings(env), ({ office }) => seedDemo(office));
}

export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const { data = 'demo', engine = 'sqlite' } = options;
  const folder = await mkdtemp(join(tmpdir(), 'fob-server-'));
  const database = engine === 'postgres' ? await createScratchDatabase() : undefined;
  const env = { DATA_DIR: join(folder, 'demo'), DATABASE_URL: database?.url, ...options.env };
  if (data === 'demo' && database) await seedPostgres(env);
  const server = new TestServer(
    env,
    data === 'demo' && !database ? { command: 'demo', env: { DATA_DIR: folder } } : undefined,
    async () => {
      await rm(folder, { recursive: true, force: true });
      await database?.drop();
    },
  );
  return server.start().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
}
