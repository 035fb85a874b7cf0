import { randomText, Seal, type ServerSecrets } from './secrets';
import { findSession, idleLifeMs, noteUse, type SessionKey } from './sessions';
import type { SessionRow, SignInDb } from './tables';

type Sealed = [companyId: string, sessionId: string, generation: number, nonce: string];

export interface PresentedToken {
  session: SessionRow;
  generation: number;
  /** A later token, or another of the same generation, has been used: there are two holders. */
  superseded: boolean;
}

/**
 * Rotating refresh tokens that are sealed instead of stored. The session remembers only the newest
 * one that was used, so a token stays good when the reply with its successor is lost, and a phone's
 * newer token is still honoured by a server that was restored from a backup.
 */
export class RefreshTokens {
  private readonly seal: Seal<Sealed>;

  constructor(
    private readonly db: SignInDb,
    secrets: ServerSecrets,
  ) {
    this.seal = new Seal(secrets, 'refresh');
  }

  /** Also starts the session's idle time afresh. */
  async issue(key: SessionKey, clientId: string, generation: number): Promise<string> {
    await noteUse(this.db, key, Date.now() + idleLifeMs(clientId));
    return this.seal.close([key.companyId, key.sessionId, generation, randomText(9)]);
  }

  async find(token: string): Promise<PresentedToken | undefined> {
    const sealed = this.seal.open(token);
    if (!sealed) return undefined;
    const [companyId, sessionId, generation, nonce] = sealed;
    const session = await findSession(this.db, { companyId, sessionId });
    if (!session) return undefined;
    const superseded =
      generation < session.usedGeneration ||
      (generation === session.usedGeneration && nonce !== session.usedNonce);
    return { session, generation, superseded };
  }

  async markUsed(token: string): Promise<void> {
    const sealed = this.seal.open(token);
    if (!sealed) return;
    const [companyId, sessionId, generation, nonce] = sealed;
    await this.db
      .updateTable('sessions')
      .set({ usedGeneration: generation, usedNonce: nonce })
      .where('companyId', '=', companyId)
      .where('id', '=', sessionId)
      .where('usedGeneration', '<', generation)
      .execute();
  }
}
