// The web build's way to the hosted page and back. Apart, so that only signing in loads it.
import { SIGN_IN_CLIENTS, SIGN_IN_PATHS, SIGN_IN_SCOPES } from '@fob/protocol';
import * as oauth from 'oauth4webapi';
import {
  INACTIVE_ERROR,
  pageParameters,
  type SignInRequest,
  type SignInResult,
} from './sign-in-result';

const CLIENT: oauth.Client = { client_id: SIGN_IN_CLIENTS.phoneWeb.id };
const ATTEMPT_KEY = 'app.sign-in';

interface Attempt {
  server: string;
  redirectUri: string;
  state: string;
  verifier: string;
}

export async function leaveForSignIn(request: SignInRequest): Promise<void> {
  const { server } = request;
  const attempt: Attempt = {
    server,
    redirectUri: server + SIGN_IN_CLIENTS.phoneWeb.redirect,
    state: oauth.generateRandomState(),
    verifier: oauth.generateRandomCodeVerifier(),
  };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const query = new URLSearchParams({
    ...pageParameters(request),
    client_id: CLIENT.client_id,
    redirect_uri: attempt.redirectUri,
    response_type: 'code',
    scope: SIGN_IN_SCOPES.join(' '),
    state: attempt.state,
    code_challenge: await oauth.calculatePKCECodeChallenge(attempt.verifier),
    code_challenge_method: 'S256',
  });
  location.assign(`${server}${SIGN_IN_PATHS.authorization}?${query}`);
}

/** Null when this tab began no sign-in, as when an old address is opened from the history. */
export function readSignInReply(reply: URL): SignInResult | null {
  const stored = sessionStorage.getItem(ATTEMPT_KEY);
  if (!stored) return null;
  sessionStorage.removeItem(ATTEMPT_KEY);
  const { state, ...attempt } = JSON.parse(stored) as Attempt;
  try {
    const answer = oauth.validateAuthResponse({ issuer: attempt.server }, CLIENT, reply, state);
    return { status: 'authorized', code: answer.get('code') ?? '', ...attempt };
  } catch (error) {
    const denied =
      error instanceof oauth.AuthorizationResponseError && error.error === INACTIVE_ERROR;
    return { status: denied ? 'inactive' : 'unreachable' };
  }
}
