import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { UsageError } from './usage-error';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export interface Settings {
  dataDir: string;
  /** Unset for SQLite in `dataDir`. */
  databaseUrl?: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, without a trailing slash. Unset when it follows from the address that is bound. */
  publicUrl?: string;
  tls?: { certFile: string; keyFile: string };
  /** Addresses or ranges of the proxies whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
  /** Of one phone, console or token. Zero for no limit. */
  requestsPerMinute: number;
  metricsToken?: string;
  logLevel: (typeof LOG_LEVELS)[number];
  appDir: string;
  consoleDir: string;
}

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '').replace(/^::ffff:/, '');
  if (isIP(address) === 4) return address.startsWith('127.');
  return address === '::1' || address === 'localhost';
}

function wholeNumber(env: Environment, name: string, range: [number, number]): number | undefined {
  const text = env[name]?.trim();
  if (!text) return undefined;
  const [min, max] = range;
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
    throw new UsageError(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
  }
  return Number(text);
}

function publicUrl({ PUBLIC_URL }: Environment): string | undefined {
  if (!PUBLIC_URL) return undefined;
  const url = URL.parse(PUBLIC_URL);
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new UsageError(
      'PUBLIC_URL must be an address without a path, such as https://orders.example.com.',
    );
  }
  return url.origin;
}

function databaseUrl({ DATABASE_URL }: Environment): string | undefined {
  if (DATABASE_URL && !/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    throw new UsageError('DATABASE_URL must start with postgres://. Leave it unset for SQLite.');
  }
  return DATABASE_URL || undefined;
}

function tls({ TLS_CERT, TLS_KEY }: Environment): Settings['tls'] {
  if (TLS_CERT && TLS_KEY) return { certFile: TLS_CERT, keyFile: TLS_KEY };
  if (TLS_CERT || TLS_KEY) throw new UsageError('Set both TLS_CERT and TLS_KEY, or neither.');
  return undefined;
}

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function trustedProxies({ TRUST_PROXY, PUBLIC_URL, TLS_CERT, HOST }: Environment): string[] {
  // An https address in front of plain http on loopback can only be a proxy on this machine.
  const localProxy = PUBLIC_URL?.startsWith('https:') && !TLS_CERT && (!HOST || isLoopback(HOST));
  if (!TRUST_PROXY && localProxy) return ['loopback'];
  const ranges = (TRUST_PROXY ?? '').split(/[\s,]+/).filter(Boolean);
  const unknown = ranges.find(
    (range) => !NAMED_RANGES.includes(range) && !isIP(range.replace(/\/\d+$/, '')),
  );
  if (unknown) {
    throw new UsageError(
      `TRUST_PROXY takes addresses, ranges such as 10.0.0.0/8, or ${NAMED_RANGES.join(', ')}; not "${unknown}".`,
    );
  }
  return ranges;
}

function logLevel({ LOG_LEVEL }: Environment): Settings['logLevel'] {
  const level = LOG_LEVELS.find((known) => known === (LOG_LEVEL || 'info'));
  if (!level) throw new UsageError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  return level;
}

/** The folder that holds `dist`, whether this file runs from its source or from the bundle. */
export function packageRoot(): string {
  const here = dirname(fileURLToPath(import.meta.url));
  const fromSource = existsSync(join(here, 'settings.ts'));
  return resolve(here, fromSource ? '../../..' : '../..');
}

export function readSettings(env: Environment): Settings {
  return {
    dataDir: resolve(env.DATA_DIR || 'data'),
    databaseUrl: databaseUrl(env),
    databasePoolSize: wholeNumber(env, 'DATABASE_POOL_SIZE', [2, 1000]) ?? 10,
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', [0, 65_535]) ?? 4000,
    publicUrl: publicUrl(env),
    tls: tls(env),
    trustedProxies: trustedProxies(env),
    requestsPerMinute: wholeNumber(env, 'RATE_LIMIT', [0, 100_000_000]) ?? 6000,
    metricsToken: env.METRICS_TOKEN || undefined,
    logLevel: logLevel(env),
    appDir: resolve(env.APP_DIR || join(packageRoot(), 'dist/app')),
    consoleDir: resolve(env.CONSOLE_DIR || join(packageRoot(), 'dist/console')),
  };
}
