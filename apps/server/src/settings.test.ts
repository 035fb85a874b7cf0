import { expect, it } from 'vitest';
import { publicAddress, requireSafeTransport } from './public-address';
import { type Environment, readSettings } from './settings';

const TLS = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };
const HTTPS = { PUBLIC_URL: 'https://orders.example.com' };

const check = (env: Environment) => () => requireSafeTransport(readSettings(env));

it('serves this machine alone by default', () => {
  expect(publicAddress(readSettings({ HOST: '', PORT: '' }))).toBe('http://127.0.0.1:4000');
  expect(readSettings({}).trustedProxies).toEqual([]);
});

it.each([
  { PORT: '40o0' },
  { PORT: '70000' },
  { PUBLIC_URL: 'orders.example.com' },
  { PUBLIC_URL: 'https://example.com/orders' },
  { DATABASE_URL: 'mysql://books' },
  { TLS_CERT: 'cert.pem' },
  { TRUST_PROXY: 'true' },
  { LOG_LEVEL: 'loud' },
])('names the setting at fault in %o', (env) => {
  expect(() => readSettings(env)).toThrow(Object.keys(env)[0]);
});

it.each([
  { HOST: '::1' },
  HTTPS,
  { HOST: '0.0.0.0', ...TLS },
  { HOST: '0.0.0.0', ...HTTPS, TRUST_PROXY: '10.0.0.0/8, uniquelocal' },
])('serves real data with %o', (env) => {
  expect(check(env)).not.toThrow();
});

it.each([
  { HOST: '0.0.0.0' },
  { HOST: '127.0.0.1.example.com' },
  { HOST: '0.0.0.0', ...HTTPS },
  { HOST: '0.0.0.0', TRUST_PROXY: 'uniquelocal' },
  { PUBLIC_URL: 'http://orders.example.com' },
])('refuses plain http on a network with %o', (env) => {
  expect(check(env)).toThrow(/https/);
});

it('believes the proxy on this machine, so that phones keep their own addresses', () => {
  expect(readSettings(HTTPS).trustedProxies).toEqual(['loopback']);
});
