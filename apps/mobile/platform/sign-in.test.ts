import { ACCOUNT_INACTIVE } from '@fob/protocol';
import { NativeModules, Platform } from 'react-native';
import { signIn } from './sign-in';

const authorize = NativeModules.RNAppAuth.authorize as jest.Mock;
const server = 'https://orders.example.com';
const request = { server, locale: 'ur' } as const;

it("opens the server's page in the user's language, with PKCE, and returns the code", async () => {
  authorize.mockResolvedValueOnce({ authorizationCode: 'the-code', codeVerifier: 'the-verifier' });
  const redirectUri = 'com.fieldorderbooking.app:/callback';
  expect(await signIn(request)).toEqual({
    status: 'authorized',
    server,
    code: 'the-code',
    verifier: 'the-verifier',
    redirectUri,
  });

  const nativeArguments = authorize.mock.lastCall as unknown[];
  const [, redirect, client, , scopes, parameters, endpoints, skipsExchange] = nativeArguments;
  const usesPkce = nativeArguments[Platform.OS === 'ios' ? 11 : 10];
  expect({
    redirect,
    client,
    scopes,
    parameters,
    endpoints,
    skipsExchange,
    usesPkce,
  }).toMatchObject({
    redirect: redirectUri,
    client: 'phone',
    scopes: expect.arrayContaining(['openid', 'offline_access']),
    parameters: { ui_locales: 'ur' },
    endpoints: { authorizationEndpoint: `${server}/oidc/authorize` },
    skipsExchange: true,
    usesPkce: true,
  });
});

// The codes are those of RNAppAuthModule.java and RNAppAuth.m, and the messages AppAuth's.
it.each([
  ['access_denied', ACCOUNT_INACTIVE, 'inactive'],
  ['authentication_error', 'User cancelled flow', 'cancelled'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    'cancelled',
  ],
  [
    'authentication_failed',
    'تعذر إكمال العملية. (org.openid.appauth.general خطأ -3.)',
    'cancelled',
  ],
  ['browser_not_found', null, 'noBrowser'],
  ['server_error', 'oops! something went wrong', 'unreachable'],
])('takes %s, %j for %s', async (code, message, status) => {
  authorize.mockRejectedValueOnce({ code, message });
  expect(await signIn(request)).toEqual({ status });
});
