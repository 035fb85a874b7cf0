import type { EpochMs, Id } from '@fob/domain';

/** The public OpenID Connect clients. Web redirects are paths on the server's own address. */
export const SIGN_IN_CLIENTS = {
  phone: { id: 'phone', redirect: 'com.fieldorderbooking.app:/callback' },
  phoneWeb: { id: 'phone-web', redirect: '/app/' },
  console: { id: 'console', redirect: '/office/' },
} as const;

export const SIGN_IN_SCOPES = ['openid', 'profile', 'email', 'offline_access'] as const;

/** As the discovery document also gives them. */
export const SIGN_IN_PATHS = {
  authorization: '/oidc/authorize',
  token: '/oidc/token',
  revocation: '/oidc/revoke',
  jwks: '/oidc/jwks',
} as const;

/**
 * What tells a deactivated account from an ended session. It is the `error_description` of a
 * sign-in's `access_denied` and of a refresh's `invalid_grant`, and the `code` of an API call's 403.
 */
export const ACCOUNT_INACTIVE = 'account_inactive';

/** A phone works for this long without reaching its server. */
export const OFFLINE_SESSION_DAYS = 30;

export const PASSWORD_CHARS = { min: 8, max: 200 } as const;

/** An RFC 9457 problem document: the body of every error but the OpenID Connect endpoints'. */
export interface ProblemDocument {
  type: string;
  title: string;
  status: number;
  /** Stable. For a refused command it is the reason's code. */
  code: string;
  detail: string;
  /** The offending part of the request, such as `lines.0.qty`. */
  field?: string;
}

/** A signed-in phone or console, or an integration token. */
export interface SessionInfo {
  id: Id;
  userId: Id;
  kind: 'phone' | 'console' | 'token';
  /** The token's name, or the kind of device that signed in. */
  label: string;
  createdAt: EpochMs;
  /** When it last renewed its access; for a token, when it was last used, to the hour. */
  usedAt: EpochMs;
}

/** `GET /users/{id}/access` */
export interface UserAccess {
  hasPassword: boolean;
  sessions: SessionInfo[];
}
