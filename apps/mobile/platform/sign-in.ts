import { SIGN_IN_CLIENTS, SIGN_IN_PATHS, SIGN_IN_SCOPES } from '@fob/protocol';
import { authorize } from 'react-native-app-auth';
import {
  INACTIVE_ERROR,
  pageParameters,
  type SignInRequest,
  type SignInResult,
} from './sign-in-result';

export const CLIENT_ID: string = SIGN_IN_CLIENTS.phone.id;

/** The server that this copy of the app was built for, or came from. */
export const ownServer = (): string | undefined => process.env.EXPO_PUBLIC_SERVER_URL;

/** Whether the app had to be left to reach that server. A phone can reach any. */
export const leaveForServer: (server: string) => boolean = () => false;

/** AppAuth gives these for a closed browser: the first on Android, the second on iOS. */
const ABANDONED = /cancel|appauth\.general\D+3\b/i;

function failureOf(error: unknown): SignInResult {
  const { code, message } = error as { code?: string; message?: string };
  if (code === INACTIVE_ERROR) return { status: 'inactive' };
  if (code === 'browser_not_found') return { status: 'noBrowser' };
  return { status: ABANDONED.test(message ?? '') ? 'cancelled' : 'unreachable' };
}

/** Authorization code with PKCE, in the system's browser. Never rejects. */
export async function signIn(request: SignInRequest): Promise<SignInResult> {
  const { server } = request;
  const redirectUri = SIGN_IN_CLIENTS.phone.redirect;
  try {
    const { authorizationCode: code, codeVerifier: verifier = '' } = await authorize({
      serviceConfiguration: {
        authorizationEndpoint: server + SIGN_IN_PATHS.authorization,
        tokenEndpoint: server + SIGN_IN_PATHS.token,
      },
      clientId: CLIENT_ID,
      redirectUrl: redirectUri,
      scopes: [...SIGN_IN_SCOPES],
      additionalParameters: pageParameters(request),
      // AppAuth's own exchange refuses the ID token on a phone whose clock is ten minutes out.
      skipCodeExchange: true,
      useNonce: false,
      // Shares no cookie with Safari, so iOS has no need to ask the user first.
      iosPrefersEphemeralSession: true,
    });
    return { status: 'authorized', server, code, verifier, redirectUri };
  } catch (error) {
    return failureOf(error);
  }
}

/** The result of a sign-in for which the app was left. On phones it never is. */
export async function resumeSignIn(): Promise<SignInResult | null> {
  return null;
}
