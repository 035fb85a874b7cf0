import type { Id } from '@fob/domain';
import { ACCOUNT_INACTIVE, SIGN_IN_PATHS, SyncFailure } from '@fob/protocol';
import { CLIENT_ID } from '../../platform/sign-in';
import type { AuthorizationCode } from '../../platform/sign-in-result';
import { parseServerAddress } from './server-address';

const TIMEOUT_MS = 15_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Identity {
  userId: Id;
  name: string;
  email: string;
}

interface Reply {
  status: number;
  /** Empty for anything but a JSON object, such as a captive portal's page. */
  body: Record<string, unknown>;
}

function objectIn(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

async function call(url: string, init: RequestInit = {}): Promise<Reply> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: abort.signal });
    return { status: response.status, body: objectIn(await response.text()) };
  } catch {
    throw new SyncFailure('offline');
  } finally {
    clearTimeout(timer);
  }
}

function postForm(url: string, fields: Record<string, string>): Promise<Reply> {
  return call(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ ...fields, client_id: CLIENT_ID }).toString(),
  });
}

/** Only the server's own `invalid_grant` ends a session. Any other answer is worth another try. */
async function grant(
  server: string,
  fields: Record<string, string>,
): Promise<Tokens & { idToken: string }> {
  const { status, body } = await postForm(server + SIGN_IN_PATHS.token, fields);
  if (status === 400 && body.error === 'invalid_grant') {
    throw new SyncFailure(body.error_description === ACCOUNT_INACTIVE ? 'inactive' : 'signedOut');
  }
  // A server that does not rotate the refresh token leaves it out.
  const refreshToken = body.refresh_token || fields.refresh_token;
  if (status !== 200 || typeof body.access_token !== 'string' || typeof refreshToken !== 'string') {
    throw new SyncFailure('server', status);
  }
  return {
    accessToken: body.access_token,
    refreshToken,
    idToken: String(body.id_token),
  };
}

/** The token came straight from the issuer over TLS, so its signature adds nothing (OIDC 3.1.3.7). */
function identityIn(idToken: string, server: string): Identity {
  const base64 = (idToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  const padded = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=');
  const bytes = Uint8Array.from(atob(padded), (character) => character.charCodeAt(0));
  const { iss, aud, sub, name, email } = objectIn(new TextDecoder().decode(bytes));
  if (iss !== server || aud !== CLIENT_ID || typeof sub !== 'string') {
    throw new SyncFailure('server');
  }
  return { userId: sub, name: String(name ?? ''), email: String(email ?? '') };
}

/** The address that the server calls its own, which may not be the one typed. Null if none answers. */
export async function findIssuer(server: string): Promise<string | null> {
  const reply = await call(`${server}/.well-known/openid-configuration`).catch(() => null);
  const { issuer, token_endpoint: tokenEndpoint } = reply?.body ?? {};
  if (typeof issuer !== 'string' || tokenEndpoint !== issuer + SIGN_IN_PATHS.token) return null;
  return 'server' in parseServerAddress(issuer) ? issuer : null;
}

/** Rejects with a `SyncFailure`. */
export async function exchangeCode({
  server,
  code,
  verifier,
  redirectUri,
}: AuthorizationCode): Promise<{ tokens: Tokens; identity: Identity }> {
  const { idToken, ...tokens } = await grant(server, {
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: redirectUri,
  });
  return { tokens, identity: identityIn(idToken, server) };
}

/** Rejects with a `SyncFailure`. */
export function refreshTokens(server: string, refreshToken: string): Promise<Tokens> {
  return grant(server, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

/** Ends the session on the server, if it can be reached. Otherwise it runs out by itself. */
export async function revoke(server: string, refreshToken: string): Promise<void> {
  await postForm(server + SIGN_IN_PATHS.revocation, { token: refreshToken }).catch(() => {});
}
