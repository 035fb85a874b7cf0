import { brotliCompressSync, gzipSync } from 'node:zlib';
import { SYNC_LIMITS } from '@fob/protocol';
import { describe, expect, it } from 'vitest';
import { type ApiClient, type Json, useServer } from '../testing/harness';

describe('/sync over HTTP', () => {
  const server = useServer();

  async function post({ url, token }: ApiClient, body: string | Buffer, headers: object = {}) {
    const response = await fetch(`${url}/sync`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    });
    return {
      encoding: response.headers.get('content-encoding'),
      body: (await response.json()) as Json,
    };
  }

  it.each([
    ['gzip', gzipSync],
    ['br', brotliCompressSync],
  ])('takes and gives %s', async (encoding, pack) => {
    const company = await server.company();
    const order = await company.order('madina', { tea: 2 });
    const body = pack(JSON.stringify({ cursor: null, commands: [order] }));
    const reply = await post(await server.as(company.booker), body, {
      'content-encoding': encoding,
      'accept-encoding': encoding,
    });
    expect(reply).toMatchObject({
      encoding,
      body: { verdicts: [[order.id, { status: 'accepted' }]] },
    });
  });

  it('rejects a malformed command by itself, and runs the rest', async () => {
    const company = await server.company();
    const commands = [
      { id: 'bad', kind: 'order.book', payload: 7 },
      await company.order('madina', { tea: 2 }),
    ];
    const { verdicts } = await (
      await server.as(company.booker)
    ).ok('POST', '/sync', { cursor: null, commands });
    expect(verdicts).toMatchObject([
      ['bad', { status: 'rejected' }],
      [commands[1]!.id, { status: 'accepted' }],
    ]);
  });

  it('takes back every verdict that it gave, as a phone sends them after a restore', async () => {
    const company = await server.company();
    await company.save('products', 'soap', { name: 'ص'.repeat(200), active: false });
    const commands = [
      await company.order('noor', { tea: 1 }),
      company.command('adjustment.post', { customerId: 'madina', amountMinor: 5 }),
      company.command('order.book', {
        customerId: 'madina',
        items: [{ productId: 'soap', qtyMilli: 1000, priceMinor: 1, taxPercent: 0 }],
        terms: {},
        totalMinor: 1,
      }),
    ];
    const api = await server.as(company.booker);
    const { verdicts } = await api.ok('POST', '/sync', { cursor: null, commands });
    expect(verdicts.map(([, { status }]: Json) => status)).toEqual([
      'held',
      'accepted',
      'rejected',
    ]);
    const again = await api.ok('POST', '/sync', {
      cursor: null,
      commands,
      priors: Object.fromEntries(verdicts),
    });
    expect(again.verdicts).toEqual(verdicts);
  });

  it('stops inflating a body at the limit', async () => {
    const api = await server.as((await server.company()).booker);
    // Members of a gzip file follow each other: 2 GB from 2 MB.
    const bomb = Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(1 << 20, ' '))));
    const { body } = await post(api, bomb, { 'content-encoding': 'gzip' });
    expect(body).toMatchObject({
      status: 413,
      code: 'body_too_large',
      detail: expect.stringContaining(`${SYNC_LIMITS.bodyBytes}`),
    });
    expect(process.resourceUsage().maxRSS / 1024).toBeLessThan(1000);
  });

  it('answers whatever it cannot read with a problem', async () => {
    const api = await server.as((await server.company()).booker);
    const tooMany = Array(SYNC_LIMITS.commandsPerBatch + 1).fill({ id: 'x' });
    const cases: [string, object, object][] = [
      ['{"cursor":', {}, { status: 400, code: 'bad_request' }],
      ['{"__proto__":{"cursor":null}}', {}, { status: 400 }],
      ['{}', { 'content-encoding': 'gzip' }, { status: 400 }],
      ['{}', { 'content-encoding': 'lzma' }, { status: 415 }],
      ['{}', { 'content-type': 'text/xml' }, { status: 415, code: 'unsupported_media_type' }],
      ['null', {}, { status: 422, field: 'body' }],
      ['{"commands":[]}', {}, { status: 422, field: 'cursor' }],
      [JSON.stringify({ cursor: null, commands: tooMany }), {}, { status: 422, field: 'commands' }],
    ];
    for (const [text, headers, problem] of cases)
      expect((await post(api, text, headers)).body).toMatchObject(problem);
    for (const path of [
      '/%zz',
      '/customers?routeId=%00',
      '/reports/trade?from=2026-03-10&to=2026-03-09',
      '/reports/trade?from=1970-01-01&to=2099-01-01',
    ]) {
      expect((await api.call('GET', path)).body).toMatchObject({
        status: 400,
        type: 'about:blank',
      });
    }
  });

  it('gives a phone the statement and the trade of any days', async () => {
    const company = await server.company();
    const order = await company.order('madina', { tea: 2 });
    await company.send(company.booker, order);
    const [api, range] = [await server.as(company.booker), `from=${order.day}&to=${order.day}`];
    expect(await api.ok('GET', `/customers/madina/statement?${range}`)).toMatchObject({
      closingMinor: 23_400,
    });
    expect(await api.ok('GET', `/reports/trade?${range}`)).toMatchObject([
      [order.day, { salesMinor: 23_400 }],
    ]);
  });
});

describe('the rate limit', () => {
  const server = useServer('sqlite', { RATE_LIMIT: '5' });

  it('slows one busy phone, and none of the others at its address', async () => {
    const { booker } = await server.company();
    const busy = await server.as(booker);
    for (let i = 0; i < 5; i++) await busy.ok('GET', '/me');
    const refused = await busy.call('GET', '/me');
    expect(refused.body).toMatchObject({ status: 429, code: 'too_many_requests' });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    for (let i = 0; i < 20; i++)
      expect((await (await server.as(booker)).call('GET', '/me')).status).toBe(200);
  });
});
