import type { Adapter, AdapterFactory, AdapterPayload } from 'oidc-provider';
import { API_AUDIENCE } from './bearer';
import type { RefreshTokens } from './refresh-tokens';
import { digest } from './secrets';
import { endSession, findSession, type SessionKey } from './sessions';
import type { SessionRow, SignInDb } from './tables';

/** What the provider calls a grant is one of our sessions. */
export function grantIdOf({ companyId, sessionId }: SessionKey): string {
  return `${sessionId}.${companyId}`;
}

export function sessionKeyOf(grantId: string): SessionKey {
  const dot = grantId.indexOf('.');
  return { sessionId: grantId.slice(0, dot), companyId: grantId.slice(dot + 1) };
}

function seconds(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

function payloadOf(session: SessionRow): AdapterPayload {
  return {
    accountId: session.userId,
    clientId: session.clientId,
    iat: seconds(session.createdAt),
    exp: seconds(session.expiresAt ?? 0),
  };
}

async function nothing(): Promise<undefined> {
  return undefined;
}

/**
 * Also the store of browser sessions: with none kept, every sign-in asks for the password, and
 * the next user of a shared phone is never let in as the last.
 */
const KEEPS_NOTHING: Adapter = {
  upsert: nothing,
  find: nothing,
  findByUid: nothing,
  findByUserCode: nothing,
  consume: nothing,
  destroy: nothing,
  revokeByGrantId: nothing,
};

function grantStore(db: SignInDb): Adapter {
  return {
    ...KEEPS_NOTHING,
    async find(grantId) {
      const session = await findSession(db, sessionKeyOf(grantId));
      if (!session) return undefined;
      const { scope } = session;
      const granted = { openid: { scope }, resources: { [API_AUDIENCE]: scope } };
      return { ...payloadOf(session), ...granted, jti: grantId };
    },
    async destroy(grantId) {
      await endSession(db, sessionKeyOf(grantId));
    },
  };
}

function refreshTokenStore(refreshTokens: RefreshTokens): Adapter {
  return {
    ...KEEPS_NOTHING,
    async find(token) {
      const found = await refreshTokens.find(token);
      if (!found) return undefined;
      const { session, generation, superseded } = found;
      return {
        ...payloadOf(session),
        jti: token,
        grantId: grantIdOf({ companyId: session.companyId, sessionId: session.id }),
        gty: 'authorization_code',
        scope: session.scope,
        resource: API_AUDIENCE,
        authTime: seconds(session.createdAt),
        rotations: generation - 1,
        consumed: superseded,
      };
    },
    consume: (token) => refreshTokens.markUsed(token),
  };
}

/** A code is worthless once its grant is gone, so none is looked for when a grant is revoked. */
function stepStore(db: SignInDb, model: string, whenUsedTwice: () => Error): Adapter {
  const hashOf = (id: string): string => digest(`${model} ${id}`);
  return {
    ...KEEPS_NOTHING,
    async upsert(id, payload, lifeSeconds) {
      // Anyone can start a sign-in, so these do not wait for the daily sweep.
      await db.deleteFrom('signInSteps').where('expiresAt', '<', Date.now()).execute();
      const row = {
        payload: JSON.stringify({ ...payload, jti: undefined }),
        expiresAt: Date.now() + lifeSeconds * 1000,
      };
      await db
        .insertInto('signInSteps')
        .values({ ...row, idHash: hashOf(id) })
        .onConflict((conflict) => conflict.column('idHash').doUpdateSet(row))
        .execute();
    },
    async find(id) {
      const row = await db
        .selectFrom('signInSteps')
        .select(['payload', 'consumedAt'])
        .where('idHash', '=', hashOf(id))
        .executeTakeFirst();
      if (!row) return undefined;
      return { ...(JSON.parse(row.payload) as AdapterPayload), jti: id, consumed: row.consumedAt };
    },
    async consume(id) {
      const { numUpdatedRows } = await db
        .updateTable('signInSteps')
        .set({ consumedAt: Date.now() })
        .where('idHash', '=', hashOf(id))
        .where('consumedAt', 'is', null)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw whenUsedTwice();
    },
    async destroy(id) {
      await db.deleteFrom('signInSteps').where('idHash', '=', hashOf(id)).execute();
    },
  };
}

export function providerStore(
  db: SignInDb,
  refreshTokens: RefreshTokens,
  whenUsedTwice: () => Error,
): AdapterFactory {
  return (model) => {
    if (model === 'Grant') return grantStore(db);
    if (model === 'RefreshToken') return refreshTokenStore(refreshTokens);
    const isStep = model === 'Interaction' || model === 'AuthorizationCode';
    return isStep ? stepStore(db, model, whenUsedTwice) : KEEPS_NOTHING;
  };
}
