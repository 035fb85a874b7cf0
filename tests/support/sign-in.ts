import { SIGN_IN_CLIENTS, SIGN_IN_SCOPES } from '@fob/protocol';
import * as oidc from 'openid-client';

export type ClientName = keyof typeof SIGN_IN_CLIENTS;

/** As much of a browser as the hosted pages need: cookies, and redirects within the server. */
export class CookieBrowser {
  private readonly cookies = new Map<string, string>();

  constructor(private readonly headers: Record<string, string> = {}) {}

  /** Stops at a page, or at the redirect that leaves the sign-in for a client. */
  async visit(url: URL | string, form?: Record<string, string>): Promise<Response> {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { ...this.headers, cookie: [...this.cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const [pair = ''] of response.headers.getSetCookie().map((cookie) => cookie.split(';'))) {
      this.cookies.set(pair.split('=')[0]!, pair);
    }
    const next = URL.parse(response.headers.get('location') ?? 'about:blank', String(url));
    return next && /^\/(sign-in|oidc)\//.test(next.pathname) ? this.visit(next) : response;
  }
}

/** openid-client, set up from the server's discovery document. */
export function discover(
  serverUrl: string,
  client: ClientName = 'phone',
): Promise<oidc.Configuration> {
  return oidc.discovery(new URL(serverUrl), SIGN_IN_CLIENTS[client].id, undefined, oidc.None(), {
    execute: [oidc.allowInsecureRequests, oidc.enableNonRepudiationChecks],
  });
}

export interface SignInOptions {
  client?: ClientName;
  browser?: CookieBrowser;
  /** Added to the authorization request. */
  parameters?: Record<string, string>;
}

export type Tokens = Awaited<ReturnType<typeof oidc.authorizationCodeGrant>>;

export interface SignInPage {
  page: Response;
  submit(email: string, password: string): Promise<Response>;
  /** Exchanges the code in the redirect that `submit` ended at. */
  redeem(redirect: Response, verifier?: string): Promise<Tokens>;
}

export async function openSignIn(
  serverUrl: string,
  options: SignInOptions = {},
): Promise<SignInPage> {
  const { client = 'phone', browser = new CookieBrowser() } = options;
  const config = await discover(serverUrl, client);
  const verifier = oidc.randomPKCECodeVerifier();
  const [state, nonce] = [oidc.randomState(), oidc.randomNonce()];
  const page = await browser.visit(
    oidc.buildAuthorizationUrl(config, {
      redirect_uri: new URL(SIGN_IN_CLIENTS[client].redirect, serverUrl).href,
      scope: SIGN_IN_SCOPES.join(' '),
      code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      state,
      nonce,
      ...options.parameters,
    }),
  );
  return {
    page,
    submit: (email, password) => browser.visit(page.url, { email, password }),
    redeem(redirect, pkceCodeVerifier = verifier) {
      const location = redirect.headers.get('location');
      if (!location) throw new Error(`The sign-in page answered ${redirect.status}`);
      const checks = { pkceCodeVerifier, expectedState: state, expectedNonce: nonce };
      return oidc.authorizationCodeGrant(config, new URL(location), checks);
    },
  };
}

/** The whole authorization code flow, through the hosted page. */
export async function signIn(
  serverUrl: string,
  email: string,
  password: string,
  options?: SignInOptions,
): Promise<Tokens> {
  const { submit, redeem } = await openSignIn(serverUrl, options);
  return redeem(await submit(email, password));
}
