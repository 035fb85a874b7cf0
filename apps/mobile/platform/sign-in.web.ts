import { SIGN_IN_CLIENTS } from '@fob/protocol';
import type { SignInRequest, SignInResult } from './sign-in-result';

export const CLIENT_ID: string = SIGN_IN_CLIENTS.phoneWeb.id;

export const ownServer = (): string | undefined => location.origin;

/** A page may talk only to the server that it came from, so it opens the other server's own app. */
export function leaveForServer(server: string): boolean {
  if (server === location.origin) return false;
  location.assign(server + SIGN_IN_CLIENTS.phoneWeb.redirect);
  return true;
}

const UNREACHABLE: SignInResult = { status: 'unreachable' };

/** Leaves the app for the hosted page. The result comes from `resumeSignIn`, on the way back. */
export async function signIn(request: SignInRequest): Promise<SignInResult> {
  try {
    await (await import('./sign-in-redirect')).leaveForSignIn(request);
  } catch {
    return UNREACHABLE;
  }
  // Reached for good only if the browser's Back button brings this very page back.
  await new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
  return { status: 'cancelled' };
}

export async function resumeSignIn(): Promise<SignInResult | null> {
  const reply = new URL(location.href);
  if (!reply.searchParams.has('state')) return null;
  // The code works once, and has no place in the history.
  history.replaceState(null, '', reply.pathname);
  try {
    return (await import('./sign-in-redirect')).readSignInReply(reply);
  } catch {
    return UNREACHABLE;
  }
}
