import type { Locale } from '@fob/domain';

export interface SignInRequest {
  /** The server's origin, which is also the issuer. */
  server: string;
  locale: Locale;
  /** Fills in the hosted page's first field. */
  email?: string;
}

/** What the hosted page hands back, to be exchanged for tokens. */
export interface AuthorizationCode {
  server: string;
  code: string;
  verifier: string;
  redirectUri: string;
}

export type SignInResult =
  | ({ status: 'authorized' } & AuthorizationCode)
  | { status: 'inactive' | 'unreachable' | 'cancelled' | 'noBrowser' };

/** The server denies a phone access for no reason but an inactive account. */
export const INACTIVE_ERROR = 'access_denied';

/** What the hosted page is told besides the client and the scopes. */
export function pageParameters({ locale, email }: SignInRequest): Record<string, string> {
  return email ? { ui_locales: locale, login_hint: email } : { ui_locales: locale };
}
