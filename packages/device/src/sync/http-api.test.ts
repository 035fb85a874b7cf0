import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { ACCOUNT_INACTIVE, type SyncRequest } from '@fob/protocol';
import { expect, it, onTestFinished } from 'vitest';
import { VirtualClock } from '../testing';
import { httpSyncApi } from './http-api';

const ANSWER = { verdicts: [], changes: [], cursor: 'c', more: false };
const POLL: SyncRequest = { cursor: 'c', commands: [] };

type Reply = [status: number, body: unknown] | 'never';

async function serving(reply: (request: IncomingMessage) => Reply) {
  const seen: { request: IncomingMessage; body: Buffer }[] = [];
  const server = createServer(async (request, response) => {
    seen.push({ request, body: await buffer(request) });
    const answer = reply(request);
    if (answer === 'never') return;
    const [status, body] = answer;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => void server.close().closeAllConnections();
  onTestFinished(close);
  const clock = new VirtualClock(0);
  const api = httpSyncApi({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    fetch,
    clock,
    tokens: { accessToken: async () => 'old', refresh: async () => 'new' },
  });
  return { api, seen, clock, server, close };
}

it('compresses a large request, and not a poll', async () => {
  const { api, seen } = await serving(() => [200, ANSWER]);
  const large = { ...POLL, cursor: 'کریم'.repeat(1000) };
  expect(await api.sync(large)).toEqual(ANSWER);
  await api.sync(POLL);
  expect(seen.map(({ request }) => [request.url, request.headers['content-encoding']])).toEqual([
    ['/sync', 'gzip'],
    ['/sync', undefined],
  ]);
  expect(JSON.parse(String(gunzipSync(seen[0]!.body)))).toEqual(large);
});

it('refreshes the token after a 401, and tries once more', async () => {
  const { api, seen } = await serving(({ headers }) =>
    headers.authorization === 'Bearer new' ? [200, ANSWER] : [401, {}],
  );
  expect(await api.sync(POLL)).toEqual(ANSWER);
  expect(seen).toHaveLength(2);
});

it.each<[number, unknown, string]>([
  [200, '<html>Accept our terms</html>', 'server'],
  [200, { ok: true }, 'server'],
  [401, '<html>Log in to the Wi-Fi</html>', 'server'],
  [401, { code: 'session_ended' }, 'signedOut'],
  [403, '<html>Blocked</html>', 'server'],
  [403, { code: ACCOUNT_INACTIVE }, 'inactive'],
  ...[404, 408, 413, 429, 500].map((status): [number, unknown, string] => [
    status,
    ANSWER,
    'server',
  ]),
])('takes %i with %j for no answer (%s)', async (status, body, kind) => {
  const { api } = await serving(() => [status, body]);
  await expect(api.sync(POLL)).rejects.toMatchObject({ name: 'SyncFailure', kind, status });
});

it('gives up after 15 seconds', async () => {
  const { api, clock, server } = await serving(() => 'never');
  let outcome: unknown = 'waiting';
  const call = api.sync(POLL).catch((error: unknown) => (outcome = error));
  await once(server, 'request');
  await clock.advance(14_999);
  expect(outcome).toBe('waiting');
  await clock.advance(1);
  expect(await call).toMatchObject({ kind: 'offline' });
});

it('takes a refused connection for being offline', async () => {
  const { api, close } = await serving(() => [200, ANSWER]);
  close();
  await expect(api.sync(POLL)).rejects.toMatchObject({ kind: 'offline' });
});

it('keeps a shop’s id out of the path’s structure', async () => {
  const { api, seen } = await serving(() => [200, { lines: [] }]);
  await api.statement('a/../b?c', { from: '2026-01-01', to: '2026-01-31' });
  expect(seen[0]?.request.url).toBe(
    '/customers/a%2F..%2Fb%3Fc/statement?from=2026-01-01&to=2026-01-31',
  );
});
