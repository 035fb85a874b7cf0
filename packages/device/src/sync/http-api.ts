import type { Day, Statement, TradeTotals } from '@fob/domain';
import {
  ACCOUNT_INACTIVE,
  type DayRange,
  type SyncApi,
  SyncFailure,
  type SyncResponse,
} from '@fob/protocol';
import { gzipSync, strToU8 } from 'fflate';
import { type Clock, systemClock } from '../clock';

export const TIMEOUT_MS = 15_000;

/** Below this size gzip's header costs more than it saves. */
const GZIP_FROM_CHARS = 512;

/** Both calls reject with a `SyncFailure` that says why there is no token. */
export interface TokenSource {
  accessToken(): Promise<string>;
  /** Called after a 401. Resolves to the new access token. */
  refresh(): Promise<string>;
}

export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface HttpSyncOptions {
  /** The server's origin. */
  baseUrl: string;
  fetch(url: string, request: HttpRequest): Promise<{ status: number; text(): Promise<string> }>;
  tokens: TokenSource;
  clock?: Clock;
  /** The platform's own gzip, where there is one that beats plain JavaScript. */
  gzip?(json: string): Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;
}

type Content = Pick<HttpRequest, 'headers' | 'body'>;

interface Reply {
  status: number;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

function field(json: unknown, name: string): unknown {
  return typeof json === 'object' && json !== null ? Reflect.get(json, name) : undefined;
}

function isSyncResponse(json: unknown): json is SyncResponse {
  return (
    Array.isArray(field(json, 'verdicts')) &&
    Array.isArray(field(json, 'changes')) &&
    typeof field(json, 'more') === 'boolean'
  );
}

function isStatement(json: unknown): json is Statement {
  return Array.isArray(field(json, 'lines'));
}

function isTradeByDay(json: unknown): json is [Day, TradeTotals][] {
  return Array.isArray(json);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function encode(options: HttpSyncOptions, value: unknown): Promise<Content> {
  const json = JSON.stringify(value);
  const headers = { 'content-type': 'application/json' };
  if (json.length < GZIP_FROM_CHARS) return { headers, body: json };
  const body = await (options.gzip?.(json) ?? gzipSync(strToU8(json), { level: 4 }));
  return { headers: { ...headers, 'content-encoding': 'gzip' }, body };
}

async function send(
  { baseUrl, fetch, clock = systemClock }: HttpSyncOptions,
  path: string,
  token: string,
  content?: Content,
): Promise<Reply> {
  const timeout = new AbortController();
  const cancelTimeout = clock.after(TIMEOUT_MS, () => timeout.abort());
  try {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method: content ? 'POST' : 'GET',
      headers: {
        ...content?.headers,
        accept: 'application/json',
        authorization: `Bearer ${token}`,
      },
      body: content?.body,
      signal: timeout.signal,
    });
    return { status: response.status, json: parseJson(await response.text()) };
  } catch {
    throw new SyncFailure('offline');
  } finally {
    cancelTimeout();
  }
}

async function call<T>(
  options: HttpSyncOptions,
  path: string,
  isAnswer: (json: unknown) => json is T,
  content?: Content,
): Promise<T> {
  let reply = await send(options, path, await options.tokens.accessToken(), content);
  if (reply.status === 401)
    reply = await send(options, path, await options.tokens.refresh(), content);
  const { status, json } = reply;
  if (status === 200 && isAnswer(json)) return json;

  // Only the server's own problem document may end a session: a portal can send any status.
  const code = field(json, 'code');
  if (status === 403 && code === ACCOUNT_INACTIVE) throw new SyncFailure('inactive', status);
  if (status === 401 && code === 'session_ended') throw new SyncFailure('signedOut', status);
  throw new SyncFailure('server', status);
}

export function httpSyncApi(options: HttpSyncOptions): SyncApi {
  const days = ({ from, to }: DayRange): string =>
    `?from=${encodeURIComponent(from)}&to=${encodeURIComponent(to)}`;
  return {
    sync: async (request) => call(options, '/sync', isSyncResponse, await encode(options, request)),
    statement: (customerId, range) =>
      call(
        options,
        `/customers/${encodeURIComponent(customerId)}/statement${days(range)}`,
        isStatement,
      ),
    tradeByDay: (range) => call(options, `/reports/trade${days(range)}`, isTradeByDay),
  };
}
