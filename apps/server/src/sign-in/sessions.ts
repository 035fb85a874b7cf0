import type { EpochMs, Id } from '@fob/domain';
import { OFFLINE_SESSION_DAYS, type SessionInfo, SIGN_IN_CLIENTS } from '@fob/protocol';
import type { UserKey } from './accounts';
import { digest, randomText } from './secrets';
import type { SessionRow, SignInDb } from './tables';

export interface SessionKey {
  companyId: Id;
  sessionId: Id;
}

const HOUR_MS = 3_600_000;
export const ACCESS_TOKEN_MS = HOUR_MS;

/** For the app to collect its first tokens after the password was accepted. */
const UNCLAIMED_MS = 10 * 60_000;

/** A phone counts its days from its last sync, which may be one access token after its refresh. */
export function idleLifeMs(clientId: string): number {
  if (clientId === SIGN_IN_CLIENTS.console.id) return 12 * HOUR_MS;
  return OFFLINE_SESSION_DAYS * 24 * HOUR_MS + ACCESS_TOKEN_MS;
}

type SessionTerms = Pick<
  SessionRow,
  'kind' | 'label' | 'clientId' | 'scope' | 'secretHash' | 'expiresAt'
>;

async function insertSession(
  db: SignInDb,
  { companyId, userId }: UserKey,
  terms: SessionTerms,
): Promise<Id> {
  const id = randomText(12);
  const now = Date.now();
  await db
    .insertInto('sessions')
    .values({
      ...terms,
      companyId,
      id,
      userId,
      createdAt: now,
      usedAt: now,
      usedGeneration: 0,
      usedNonce: '',
    })
    .execute();
  return id;
}

export function startSession(
  db: SignInDb,
  user: UserKey,
  signIn: Pick<SessionRow, 'clientId' | 'scope' | 'label'>,
): Promise<Id> {
  return insertSession(db, user, {
    ...signIn,
    kind: signIn.clientId === SIGN_IN_CLIENTS.console.id ? 'console' : 'phone',
    secretHash: null,
    expiresAt: Date.now() + UNCLAIMED_MS,
  });
}

const TOKEN_PATTERN = /^fob_([\w-]+)\.([\w-]+)\.([\w-]+)$/;

/** Only the secret's hash is kept, so the token can be shown this once. */
export async function createIntegrationToken(
  db: SignInDb,
  user: UserKey,
  label: string,
): Promise<{ id: Id; token: string }> {
  const secret = randomText(24);
  const id = await insertSession(db, user, {
    kind: 'token',
    label,
    clientId: '',
    scope: '',
    secretHash: digest(secret),
    expiresAt: null,
  });
  return { id, token: `fob_${user.companyId}.${id}.${secret}` };
}

export function readIntegrationToken(
  token: string,
): (SessionKey & { secretHash: string }) | undefined {
  const [, companyId, sessionId, secret] = TOKEN_PATTERN.exec(token) ?? [];
  if (!companyId || !sessionId || !secret) return undefined;
  return { companyId, sessionId, secretHash: digest(secret) };
}

export function hasExpired({ expiresAt }: { expiresAt: EpochMs | null }): boolean {
  return expiresAt !== null && expiresAt <= Date.now();
}

export async function findSession(
  db: SignInDb,
  { companyId, sessionId }: SessionKey,
): Promise<SessionRow | undefined> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session && !hasExpired(session) ? session : undefined;
}

export async function listSessions(db: SignInDb, user: UserKey): Promise<SessionInfo[]> {
  return db
    .selectFrom('sessions')
    .select(['id', 'userId', 'kind', 'label', 'createdAt', 'usedAt'])
    .where('companyId', '=', user.companyId)
    .where('userId', '=', user.userId)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', Date.now()))
    .orderBy('usedAt', 'desc')
    .execute();
}

export async function noteUse(
  db: SignInDb,
  { companyId, sessionId }: SessionKey,
  expiresAt: EpochMs | null,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ usedAt: Date.now(), expiresAt })
    .where('companyId', '=', companyId)
    .where('id', '=', sessionId)
    .execute();
}

/** Takes effect on the next request, whatever access token it carries. False when there was none. */
export async function endSession(db: SignInDb, key: SessionKey): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('companyId', '=', key.companyId)
    .where('id', '=', key.sessionId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function endSignIns(db: SignInDb, user: UserKey, keptId: Id = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('companyId', '=', user.companyId)
    .where('userId', '=', user.userId)
    .where('kind', '!=', 'token')
    .where('id', '!=', keptId)
    .execute();
}
