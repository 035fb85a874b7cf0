import { LOCALES } from '@fob/domain';
import type { Office } from '@fob/office';
import { ACCOUNT_INACTIVE, SIGN_IN_CLIENTS, SIGN_IN_PATHS, SIGN_IN_SCOPES } from '@fob/protocol';
import Provider, {
  type ClientMetadata,
  type Configuration,
  errors,
  type FindAccount,
  type KoaContextWithOIDC,
} from 'oidc-provider';
import { findAccount } from './accounts';
import { API_AUDIENCE } from './bearer';
import { signInFailedPage } from './pages/sign-in-page';
import { chooseLocale } from './pages/words';
import { providerStore, sessionKeyOf } from './provider-store';
import { RefreshTokens } from './refresh-tokens';
import { ACCESS_TOKEN_ALGORITHM, ID_TOKEN_ALGORITHM, type ServerSecrets } from './secrets';
import { ACCESS_TOKEN_MS, idleLifeMs } from './sessions';
import { signInDb } from './tables';

function clients(issuer: string): ClientMetadata[] {
  return Object.values(SIGN_IN_CLIENTS).map(({ id, redirect }) => {
    const onWeb = redirect.startsWith('/');
    return {
      client_id: id,
      application_type: onWeb ? 'web' : 'native',
      redirect_uris: [onWeb ? issuer + redirect : redirect],
      grant_types: ['authorization_code', 'refresh_token'],
      token_endpoint_auth_method: 'none',
    };
  });
}

function accountFinder(office: Office): FindAccount {
  return async (ctx, userId, token) => {
    const grantId = token?.grantId ?? ctx.oidc.result?.consent?.grantId;
    if (!grantId) return undefined;
    const { companyId } = sessionKeyOf(grantId);
    const account = await findAccount(office, { companyId, userId });
    if (!account) return undefined;
    const { active, name, email, role, locale } = account.user;
    if (!active) {
      const error = token ? 'invalid_grant' : 'access_denied';
      throw new errors.CustomOIDCProviderError(error, ACCOUNT_INACTIVE);
    }
    return {
      accountId: userId,
      claims: () => ({ sub: userId, company_id: companyId, name, email, role, locale }),
    };
  };
}

const FEATURES: Configuration['features'] = {
  devInteractions: { enabled: false },
  pushedAuthorizationRequests: { enabled: false },
  rpInitiatedLogout: { enabled: false },
  userinfo: { enabled: false },
  revocation: { enabled: true },
  resourceIndicators: {
    enabled: true,
    defaultResource: () => API_AUDIENCE,
    useGrantedResource: () => true,
    getResourceServerInfo(_ctx, resource) {
      if (resource !== API_AUDIENCE) throw new errors.InvalidTarget();
      return {
        scope: SIGN_IN_SCOPES.join(' '),
        accessTokenFormat: 'jwt',
        jwt: { sign: { alg: ACCESS_TOKEN_ALGORITHM } },
      };
    },
  },
};

const SIGN_IN_SECONDS = 3600;

const PROTOCOL: Configuration = {
  features: FEATURES,
  routes: SIGN_IN_PATHS,
  responseTypes: ['code'],
  scopes: [...SIGN_IN_SCOPES],
  claims: { openid: ['sub', 'company_id'], profile: ['name', 'role', 'locale'], email: ['email'] },
  clientAuthMethods: ['none'],
  enabledJWA: { idTokenSigningAlgValues: [ID_TOKEN_ALGORITHM] },
  pkce: { methods: ['S256'], required: () => true },
  allowOmittingSingleRegisteredRedirectUri: false,
  discovery: { ui_locales_supported: [...LOCALES] },
  interactions: { url: (_ctx, { uid }) => `/sign-in/${uid}` },
  issueRefreshToken: () => true,
  rotateRefreshToken: true,
  expiresWithSession: () => false,
  ttl: {
    AccessToken: ACCESS_TOKEN_MS / 1000,
    IdToken: ACCESS_TOKEN_MS / 1000,
    AuthorizationCode: 120,
    Interaction: SIGN_IN_SECONDS,
    Session: SIGN_IN_SECONDS,
    Grant: SIGN_IN_SECONDS,
    RefreshToken: (_ctx, _token, client) => idleLifeMs(client.clientId) / 1000,
  },
  // Rights follow from the user's role, so a token need not carry its scope on every request.
  formats: {
    customizers: {
      jwt(_ctx, _token, jwt) {
        delete jwt.payload.scope;
        return jwt;
      },
    },
  },
  extraTokenClaims(_ctx, token) {
    if (token.kind !== 'AccessToken') return undefined;
    const { companyId, sessionId } = sessionKeyOf(token.grantId);
    return { company_id: companyId, sid: sessionId };
  },
  renderError(ctx, { error, error_description }) {
    const locale = chooseLocale(ctx.query.ui_locales, ctx.get('accept-language'));
    ctx.type = 'html';
    ctx.body = signInFailedPage(locale, error_description ?? error);
  },
};

/** Swaps the provider's random refresh token, which is stored nowhere, for a sealed one. */
async function sealRefreshToken(ctx: KoaContextWithOIDC, tokens: RefreshTokens): Promise<void> {
  const issued =
    ctx.oidc?.route === 'token' && ctx.status === 200 && ctx.oidc.entities.RefreshToken;
  if (!issued || !issued.grantId || !issued.clientId) return;
  const generation = (issued.rotations ?? 0) + 1;
  const token = await tokens.issue(sessionKeyOf(issued.grantId), issued.clientId, generation);
  ctx.body = { ...(ctx.body as object), refresh_token: token };
}

export function createProvider(issuer: string, office: Office, secrets: ServerSecrets): Provider {
  const db = signInDb(office);
  const refreshTokens = new RefreshTokens(db, secrets);
  const provider = new Provider(issuer, {
    ...PROTOCOL,
    adapter: providerStore(db, refreshTokens, () => new errors.InvalidGrant('code already used')),
    clients: clients(issuer),
    clientBasedCORS: (_ctx, origin) => origin === issuer,
    cookies: { keys: [secrets.cookieKey], long: { httpOnly: true, sameSite: 'lax' } },
    findAccount: accountFinder(office),
    jwks: { keys: [secrets.idTokenKey, secrets.accessTokenKey] },
  });
  // The forwarding headers that it reads are ours: see `handOver`.
  provider.proxy = true;
  provider.use(async (ctx, next) => {
    await next();
    await sealRefreshToken(ctx as KoaContextWithOIDC, refreshTokens);
  });
  return provider;
}
