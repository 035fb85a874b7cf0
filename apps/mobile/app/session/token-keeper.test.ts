import { ACCOUNT_INACTIVE } from '@fob/protocol';
import { secureStorage } from '../../platform/secure-storage';
import { exchangeCode } from './sign-in-calls';
import { TokenKeeper } from './token-keeper';

const SERVER = 'https://orders.example.com';
const fetched = jest.fn();
const answer = (status: number, body: object | string) => ({
  status,
  text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
});
const stored = () => secureStorage.get('refresh-token');

beforeEach(async () => {
  globalThis.fetch = fetched.mockReset();
  await secureStorage.set('refresh-token', 'first');
});

it('makes one request for callers who ask together, and stores the new refresh token', async () => {
  fetched.mockResolvedValue(answer(200, { access_token: 'access', refresh_token: 'second' }));
  const tokens = new TokenKeeper().at(SERVER);
  expect(await Promise.all([tokens.accessToken(), tokens.refresh(), tokens.refresh()])).toEqual([
    'access',
    'access',
    'access',
  ]);
  await tokens.accessToken();
  expect(fetched).toHaveBeenCalledTimes(1);
  expect(await stored()).toBe('second');
});

it.each([
  ["a captive portal's page", answer(200, '<h1>Log in</h1>'), 'server'],
  ["a proxy's 400", answer(400, 'Bad Request'), 'server'],
  ['too many requests', answer(429, { error: 'slow_down' }), 'server'],
  ['an ended session', answer(400, { error: 'invalid_grant' }), 'signedOut'],
  [
    'an inactive account',
    answer(400, { error: 'invalid_grant', error_description: ACCOUNT_INACTIVE }),
    'inactive',
  ],
])('tells %s for what it is, and keeps the token', async (_name, reply, kind) => {
  fetched.mockResolvedValue(reply);
  await expect(new TokenKeeper().at(SERVER).refresh()).rejects.toMatchObject({ kind });
  expect(await stored()).toBe('first');
});

it('stores nothing from a reply that arrives after signing out', async () => {
  const keeper = new TokenKeeper();
  fetched.mockImplementation(async () => {
    await keeper.end(undefined);
    return answer(200, { access_token: 'access', refresh_token: 'second' });
  });
  await expect(keeper.at(SERVER).refresh()).rejects.toThrow();
  expect(await stored()).toBeNull();
});

it("reads an Urdu name from the ID token, and refuses another issuer's", async () => {
  const exchange = (iss: string) => {
    const claims = Buffer.from(
      JSON.stringify({ iss, aud: 'phone', sub: 'u-1', name: 'بلال احمد' }),
    );
    const tokens = {
      access_token: 'a',
      refresh_token: 'r',
      id_token: `h.${claims.toString('base64url')}.s`,
    };
    fetched.mockResolvedValue(answer(200, tokens));
    return exchangeCode({ server: SERVER, code: 'c', verifier: 'v', redirectUri: 'r' });
  };
  expect((await exchange(SERVER)).identity).toMatchObject({ userId: 'u-1', name: 'بلال احمد' });
  await expect(exchange('https://other.example.com')).rejects.toMatchObject({ kind: 'server' });
});
