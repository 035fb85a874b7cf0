import { randomUUID } from 'node:crypto';
import { dayOf } from '@fob/domain';
import { EXPORT_NAMES, LIST_NAMES } from '@fob/office';
import type { Fixture } from '@fob/office/testing';
import { decodeJwt } from 'jose';
import { beforeAll, expect, it, vi } from 'vitest';
import { type ApiClient, describeEachServer } from '../testing/harness';
import type { RouteRule } from './access';
import { buildApp } from './app';

/** A route that is opened to more than admins must be named here too. */
const PUBLIC =
  /^\/($|(app|office)(\/\*)?$|(assets|oidc|sign-in|setup|\.well-known)\/|(health|openapi\.json)$)/;

/** Text that only the guarded records hold. */
const SECRET = 'Confidential';

const today = dayOf(Date.now(), 'Asia/Karachi');
const range = `from=${today}&to=${today}`;
const line = { productId: 'tea', qty: 1, unitPrice: 100, taxPercent: 17 };
const stamp = { v: 1, at: Date.now(), day: today };
const rename = {
  kind: 'customer.edit',
  payload: { customerId: 'their-shop', fields: { name: 'Mine' } },
};

type Probe = { path?: string; body?: object };

/** For each route that field users may call, or that takes ids: calls that name the guarded records. */
function probes(sessionId: string): Record<string, Probe[]> {
  const id = () => randomUUID();
  const customerId = 'their-shop';
  const paths = (...all: string[]) => all.map((path) => ({ path }));
  const payment = { customerId, number: 'X-R1', amountMinor: 100, method: 'bank' };
  return {
    'POST /sync': [
      {
        body: {
          cursor: null,
          commands: [
            rename,
            { kind: 'payment.receive', payload: payment },
            { kind: 'invoice.void', payload: { invoiceId: 'their-order', reason: 'x' } },
          ].map((command) => ({ id: id(), ...stamp, ...command })),
        },
      },
    ],
    'GET /customers/:id/statement': paths(`/customers/their-shop/statement?${range}`),
    'GET /reports/trade': paths(`/reports/trade?${range}`),
    'GET /me': [{}],
    'GET /products': [{}],
    'GET /group-prices': [{}],
    'GET /routes': [{}],
    'GET /customers': paths('/customers', '/customers?routeId=their-route'),
    'PUT /customers/:id': [
      { path: '/customers/their-shop', body: { phone: '1' } },
      { path: '/customers/madina', body: { routeId: 'their-route' } },
    ],
    'GET /orders': paths('/orders', '/orders?customerId=their-shop'),
    'POST /orders': [id(), 'their-order'].map((orderId) => ({
      body: { id: orderId, customerId, total: 117, lines: [line] },
    })),
    'GET /ledger-entries': paths('/ledger-entries', '/ledger-entries?customerId=their-shop'),
    'POST /ledger-entries': [{ body: { id: id(), customerId, type: 'adjustment', amount: -5 } }],
    'POST /expenses': [
      { body: { id: 'their-expense', category: 'Fuel', amount: 5, userId: 'their-user' } },
    ],
    'POST /cash-days/close': [{ body: { counted: 0, userId: 'their-user' } }],
    'GET /users/:id/access': paths('/users/their-user/access'),
    'PUT /users/:id/password': [
      { path: '/users/their-user/password', body: { password: 'a new password' } },
    ],
    'POST /users/:id/password-link': paths('/users/their-user/password-link'),
    'POST /users/:id/tokens': [{ path: '/users/their-user/tokens', body: { label: 'x' } }],
    'DELETE /sessions/:id': paths(`/sessions/${sessionId}`),
    'GET /api/lists/:list': paths(...LIST_NAMES.map((list) => `/api/lists/${list}`)),
    'GET /api/reports/collections': paths(`/api/reports/collections?${range}`),
    'GET /api/reports/tax': paths(`/api/reports/tax?${range}`),
    'GET /api/reports/account': paths('/api/reports/account?customerId=their-shop'),
    'POST /api/commands': [{ body: { commands: [{ id: id(), ...rename }] } }],
    'POST /api/reviews/:id/settle': [
      { path: '/api/reviews/their-adjustment/settle', body: { action: 'dismiss' } },
    ],
    'GET /api/exports/:name': paths(
      ...EXPORT_NAMES.map((name) => `/api/exports/${name}?format=json`),
    ),
    'GET /api/imports/:kind/template': paths('/api/imports/products/template'),
    // Takes a file and no id, so a JSON body shows as much as is needed: it is refused once let in.
    'POST /api/imports/:kind': [{ path: '/api/imports/customers', body: {} }],
  };
}

describeEachServer('access to every route', (server) => {
  let company: Fixture;
  let theirSessionId: string;

  const nameOf = ({ method, url }: RouteRule) => `${method.replace('HEAD', 'GET')} ${url}`;
  const routes = (...access: string[]) =>
    server.server.routeTable.filter((route) => access.includes(route.access));

  /** Makes every probe of these routes, and returns each reply beside what was asked. */
  async function tryAll(client: ApiClient, rules: RouteRule[]) {
    const replies = [];
    for (const rule of rules) {
      for (const { path = rule.url, body } of probes(theirSessionId)[nameOf(rule)] ?? [{}]) {
        const { status, body: answer } = await client.call(rule.method, path, body);
        replies.push({ call: `${rule.method} ${path}`, status, text: JSON.stringify(answer) });
      }
    }
    expect(replies.length).toBeGreaterThanOrEqual(rules.length);
    return replies;
  }

  async function expectEvery(client: ApiClient, rules: RouteRule[], status: number) {
    expect((await tryAll(client, rules)).filter((reply) => reply.status !== status)).toEqual([]);
  }

  async function guardedRows() {
    const tables = [
      'customers',
      'orders',
      'invoices',
      'ledger',
      'expenses',
      'cashDays',
      'verdicts',
      'sessions',
      'passwords',
      'setupLinks',
    ] as const;
    const rows = await Promise.all(
      tables.map((table) =>
        server.db
          .selectFrom(table)
          .selectAll()
          .where('companyId', '=', company.companyId)
          .execute(),
      ),
    );
    // A refused command is kept, in its sender's name, for the office to see.
    const isGuarded = (row: object) =>
      ('verdict' in row ? /"id":"their-/ : /their-/).test(JSON.stringify(row));
    return rows
      .flat()
      .filter(isGuarded)
      .map((row) => JSON.stringify(row))
      .sort();
  }

  async function expectShutOut(client: ApiClient, rules: RouteRule[]) {
    const before = await guardedRows();
    const replies = await tryAll(client, rules);
    const leaks = ({ status, text }: (typeof replies)[number]) =>
      status >= 500 || status === 401 || text.includes(SECRET) || /[:,[]4242(00)?[,\]}]/.test(text);
    expect(replies.filter(leaks)).toEqual([]);
    expect(await guardedRows()).toEqual(before);
  }

  beforeAll(async () => {
    company = await server.company();
    const owner = { ...company.booker, id: 'their-user' };
    await company.save('users', owner.id, { name: SECRET, email: `${randomUUID()}@example.com` });
    await company.save('routes', 'their-route', { name: SECRET, userIds: [owner.id] });
    await company.save('customers', 'their-shop', { name: SECRET, routeId: 'their-route' });
    const order = await company.order('their-shop', { tea: 1 });
    const amountMinor = 424_200;
    const verdicts = await company.send(
      owner,
      { ...order, id: 'their-order', payload: { ...order.payload, note: SECRET } },
      {
        ...company.command('adjustment.post', {
          customerId: 'their-shop',
          amountMinor,
          note: SECRET,
        }),
        id: 'their-adjustment',
      },
      { ...company.command('expense.add', { category: SECRET, amountMinor }), id: 'their-expense' },
    );
    expect(verdicts.map(({ status }) => status)).toEqual(['accepted', 'accepted', 'accepted']);
    theirSessionId = (
      await (
        await server.as(company.admin)
      ).ok('POST', '/users/their-user/tokens', { label: SECRET })
    ).id;
  });

  it('does not start with a route that declares no rule', async () => {
    const { services } = server.server;
    const careless = buildApp(services, services.settings, [
      (app) => void app.get('/new', () => 'x'),
    ]);
    await expect(careless).rejects.toThrow('GET /new declares no config.access');
  });

  it('knows every public route, and has a probe for every route that could reach too far', () => {
    expect(routes('public').filter(({ url }) => !PUBLIC.test(url))).toEqual([]);
    const known = Object.keys(probes(''));
    const takesIds = ({ method, url }: RouteRule) => url.includes(':') || !/GET|HEAD/.test(method);
    const unprobed = [...routes('user'), ...routes('admin').filter(takesIds)]
      .map(nameOf)
      .filter((name) => !known.includes(name));
    expect(unprobed).toEqual([]);
    expect(server.server.routeTable.map(nameOf)).toEqual(expect.arrayContaining(known));
  });

  it('answers 401 to whatever is not a live access token', async () => {
    const tokens = await server.signIn(company.admin);
    const [header, , signature] = tokens.access_token.split('.');
    const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
    const claims = encode({ ...decodeJwt(tokens.access_token), exp: 4e9 });
    const forged = [
      `${header}.${claims}.${signature}`,
      `${encode({ alg: 'none', typ: 'at+jwt' })}.${claims}.`,
    ];
    for (const token of [undefined, tokens.id_token, tokens.refresh_token, ...forged]) {
      await expectEvery(server.with(token), routes('user', 'admin', 'operator'), 401);
    }
    await expectEvery(server.with(tokens.access_token), routes('operator'), 401);
    vi.setSystemTime(Date.now() + 2 * 3_600_000);
    await expectEvery(server.with(tokens.access_token), routes('user', 'admin'), 401).finally(() =>
      vi.useRealTimers(),
    );
  });

  it('answers 401 to a phone that was signed out, and 403 to a deactivated user', async () => {
    const other = await server.company();
    await other.save('users', 'booker', { role: 'admin' });
    const [lost, kept] = [
      (await server.signIn(other.booker)).access_token,
      (await server.signIn(other.booker)).access_token,
    ];
    await server.with(lost).ok('DELETE', `/sessions/${decodeJwt(lost).sid}`);
    await expectEvery(server.with(lost), routes('user', 'admin'), 401);
    await server.with(kept).ok('GET', '/me');
    await other.save('users', 'booker', { active: false });
    await expectEvery(server.with(kept), routes('user', 'admin'), 403);
  });

  it.each(['booker', 'driver'] as const)(
    'keeps the %s out of the office, and off other routes',
    async (role) => {
      const client = await server.as(company[role]);
      await expectEvery(client, routes('admin'), 403);
      await expectShutOut(client, routes('user'));
    },
  );

  it('shows another company’s admin nothing, and lets him change nothing', async () => {
    await expectShutOut(await server.as((await server.company()).admin), routes('user', 'admin'));
  });

  // Last, as it changes the guarded records. It shows that the probes above could have got through.
  it('lets the company’s own admin through', async () => {
    const before = await guardedRows();
    const replies = await tryAll(await server.as(company.admin), routes('user', 'admin'));
    expect(
      replies.filter(({ status }) => status >= 500 || [400, 401, 403].includes(status)),
    ).toEqual([]);
    const told = replies.filter(({ text }) => text.includes(SECRET)).map(({ call }) => call);
    expect(told).toEqual(
      expect.arrayContaining([
        'POST /sync',
        'GET /routes',
        'GET /orders',
        'GET /ledger-entries',
        'GET /api/lists/users',
        'GET /users/their-user/access',
      ]),
    );
    expect(await guardedRows()).not.toEqual(before);
  });
});
