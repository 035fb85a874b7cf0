import type { EpochMs, Id, Role } from '@fob/domain';
import { type Actor, type HeadRow, type Office, run, statementFor } from '@fob/office';
import { ACCOUNT_INACTIVE } from '@fob/protocol';
import { createLocalJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { LRUCache } from 'lru-cache';
import { Problem } from '../http/problem';
import type { UserKey } from './accounts';
import { ACCESS_TOKEN_ALGORITHM, type ServerSecrets } from './secrets';
import { hasExpired, noteUse, readIntegrationToken, type SessionKey } from './sessions';
import { type SessionRow, signInDb } from './tables';

export const API_AUDIENCE = 'urn:field-order-booking';

/** Who made a request, as the database says now and not as the token once said. */
export interface Caller extends Actor, UserKey {
  sessionId: Id;
  /** Read along with the session, so that an idle sync costs one query. */
  head: HeadRow;
}

interface Credential extends SessionKey {
  secretHash: string | null;
  expiresAt: EpochMs | null;
}

type Standing = Pick<SessionRow, 'userId' | 'secretHash' | 'expiresAt' | 'usedAt'> &
  HeadRow & {
    role: Role;
    active: number;
  };

const STANDING = statementFor(`
  select s."userId", s."secretHash", s."expiresAt", s."usedAt", u."role", u."active", h.*
  from "sessions" s join "users" u on u."companyId" = s."companyId" and u."id" = s."userId"
    join "heads" h on h."companyId" = s."companyId"
  where s."companyId" = ? and s."id" = ?`);

const REMEMBERED_TOKENS = 50_000;
const TOKEN_USE_NOTED_MS = 3_600_000;

function invalidToken(): Problem {
  return new Problem(401, 'token_invalid', 'This is not an access token of this server.');
}

function expiredToken(): Problem {
  return new Problem(401, 'token_expired', 'The access token has expired. Refresh it.');
}

/** Checks a signature once for each token, and the session and the account on every request. */
export class BearerCheck {
  private readonly credentials = new LRUCache<string, Credential>({ max: REMEMBERED_TOKENS });
  private readonly publicKey: JWTVerifyGetKey;

  constructor(
    private readonly office: Office,
    { accessTokenKey }: ServerSecrets,
  ) {
    this.publicKey = createLocalJWKSet({ keys: [{ ...accessTokenKey, d: undefined }] });
  }

  async callerOf(authorization: string | undefined): Promise<Caller> {
    const credential =
      this.credentials.get(authorization ?? '') ?? (await this.readCredential(authorization));
    if (hasExpired(credential)) throw expiredToken();
    const { companyId, sessionId } = credential;
    const { db, engine } = this.office;
    const [standing] = await run<Standing>(db, STANDING[engine], [companyId, sessionId]);
    if (!standing || standing.secretHash !== credential.secretHash || hasExpired(standing)) {
      throw new Problem(401, 'session_ended', 'This session or token has ended or been revoked.');
    }
    if (!standing.active) {
      throw new Problem(403, ACCOUNT_INACTIVE, 'Account not active – contact your administrator');
    }
    if (standing.secretHash && Date.now() - standing.usedAt > TOKEN_USE_NOTED_MS) {
      await noteUse(signInDb(this.office), credential, null);
    }
    const { userId, role } = standing;
    return { companyId, id: userId, userId, role, sessionId, head: standing };
  }

  private async readCredential(authorization = ''): Promise<Credential> {
    const [, token] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
    if (!token) throw new Problem(401, 'token_missing', 'Send "Authorization: Bearer <token>".');
    const integration = readIntegrationToken(token);
    // Not remembered: anyone can make up such tokens, and they would crowd out the real ones.
    if (integration) return { ...integration, expiresAt: null };
    const credential = await this.readAccessToken(token);
    this.credentials.set(authorization, credential);
    return credential;
  }

  /** The key identifies the issuer, whose address may differ between processes or after a move. */
  private async readAccessToken(token: string): Promise<Credential> {
    const { payload } = await jwtVerify<{ company_id: Id; sid: Id; exp: number }>(
      token,
      this.publicKey,
      {
        typ: 'at+jwt',
        audience: API_AUDIENCE,
        algorithms: [ACCESS_TOKEN_ALGORITHM],
        requiredClaims: ['company_id', 'sid', 'exp'],
      },
    ).catch((error: unknown) => {
      throw error instanceof errors.JWTExpired ? expiredToken() : invalidToken();
    });
    return {
      companyId: payload.company_id,
      sessionId: payload.sid,
      secretHash: null,
      expiresAt: payload.exp * 1000,
    };
  }
}
