import { ACCOUNT_INACTIVE, SIGN_IN_CLIENTS, SIGN_IN_SCOPES } from '@fob/protocol';
import { ErrorResponse, UserManager, WebStorageStateStore } from 'oidc-client-ts';
import { locale } from '../i18n/language';
import { ApiError, SIGNED_OUT, UNREACHABLE } from './api-error';

const { origin } = window.location;
const HOME = SIGN_IN_CLIENTS.console.redirect;
const RENEW_WITHIN_S = 60;

const manager = new UserManager({
  authority: origin,
  client_id: SIGN_IN_CLIENTS.console.id,
  redirect_uri: origin + HOME,
  scope: SIGN_IN_SCOPES.join(' '),
  ui_locales: locale,
  // Renewing on use, not on a timer, lets the session of a forgotten tab run out.
  automaticSilentRenew: false,
  // Shared by all tabs, so that a link can be opened in a new one.
  userStore: new WebStorageStateStore({ store: localStorage }),
});

function failureOf(error: unknown): ApiError {
  if (!(error instanceof ErrorResponse) || error.error === 'server_error') {
    return new ApiError({ code: UNREACHABLE, status: 0 });
  }
  const inactive = error.error_description === ACCOUNT_INACTIVE;
  return new ApiError({ code: inactive ? ACCOUNT_INACTIVE : SIGNED_OUT, status: 401 });
}

/** Leaves for the server's sign-in page, and comes back to the page that is open. */
export async function signIn(): Promise<void> {
  const { pathname, search } = window.location;
  await manager.signinRedirect({ state: pathname + search }).catch((error: unknown) => {
    throw failureOf(error);
  });
}

/** Takes the sign-in page's answer out of the address, if there is one. */
export async function completeSignIn(): Promise<void> {
  const answer = new URL(window.location.href);
  if (answer.pathname !== HOME || !answer.searchParams.has('state')) return;
  window.history.replaceState(null, '', HOME);
  // An answer that is no good, such as one replayed by the Back button, leads to a new sign-in.
  const user = await manager.signinRedirectCallback(answer.href).catch(() => undefined);
  if (typeof user?.state === 'string') window.history.replaceState(null, '', user.state);
}

export async function signOut(): Promise<void> {
  // This computer forgets the session even when the server cannot be told.
  await manager.revokeTokens(['refresh_token']).catch(() => undefined);
  await manager.removeUser();
  window.location.assign(HOME);
}

/** A usable access token other than `stale`. Refresh tokens rotate, so tabs renew in turn. */
export async function accessToken(stale?: string): Promise<string> {
  return await navigator.locks.request('office.session', async () => {
    const user = await manager.getUser();
    if (!user) throw new ApiError({ code: SIGNED_OUT, status: 401 });
    if (user.access_token !== stale && (user.expires_in ?? 0) > RENEW_WITHIN_S) {
      return user.access_token;
    }
    const renewed = await manager.signinSilent().catch((error: unknown) => {
      throw failureOf(error);
    });
    if (!renewed) throw new ApiError({ code: SIGNED_OUT, status: 401 });
    return renewed.access_token;
  });
}
