import type { EpochMs, Id } from '@fob/domain';
import { createTables, type Layout, migrate, type Office, type Tables } from '@fob/office';
import type { SessionInfo } from '@fob/protocol';
import type { Kysely } from 'kysely';

export interface SessionRow extends SessionInfo {
  companyId: Id;
  /** The OpenID Connect client and the scope that it was granted. Empty for a token. */
  clientId: string;
  scope: string;
  /** Of an integration token's secret. */
  secretHash: string | null;
  /** The newest refresh token that has been used. */
  usedGeneration: number;
  usedNonce: string;
  /** Null for a token, which lasts until it is revoked. */
  expiresAt: EpochMs | null;
}

export interface SignInTables {
  passwords: { companyId: Id; userId: Id; hash: string };
  sessions: SessionRow;
  serverSecrets: { name: string; value: string };
  /** A link that names no user creates the first company. */
  setupLinks: { tokenHash: string; companyId: Id | null; userId: Id | null; expiresAt: EpochMs };
  /** Sign-ins in progress and their authorization codes. */
  signInSteps: { idHash: string; payload: string; consumedAt: EpochMs | null; expiresAt: EpochMs };
  signInTries: { key: string; emailHash: string; tries: number; lastAt: EpochMs };
}

/** Sign-in's own tables, beside the office's. */
export type SignInDb = Kysely<SignInTables & Tables>;

export function signInDb(office: Office): SignInDb {
  return office.db as unknown as SignInDb;
}

/** Tables whose key does not start with the company are read before the company is known. */
export const SIGN_IN_LAYOUTS: { [T in keyof SignInTables]: Layout<SignInTables[T]> } = {
  passwords: {
    key: ['companyId', 'userId'],
    columns: { companyId: 'text', userId: 'text', hash: 'text' },
  },
  sessions: {
    key: ['companyId', 'id'],
    columns: {
      companyId: 'text',
      id: 'text',
      userId: 'text',
      kind: 'text',
      label: 'text',
      clientId: 'text',
      scope: 'text',
      secretHash: 'text?',
      usedGeneration: 'int',
      usedNonce: 'text',
      createdAt: 'int',
      usedAt: 'int',
      expiresAt: 'int?',
    },
  },
  serverSecrets: { key: ['name'], columns: { name: 'text', value: 'json' } },
  setupLinks: {
    key: ['tokenHash'],
    columns: { tokenHash: 'text', companyId: 'text?', userId: 'text?', expiresAt: 'int' },
  },
  signInSteps: {
    key: ['idHash'],
    columns: { idHash: 'text', payload: 'json', consumedAt: 'int?', expiresAt: 'int' },
  },
  signInTries: {
    key: ['key'],
    columns: { key: 'text', emailHash: 'text', tries: 'int', lastAt: 'int' },
  },
};

export function migrateSignIn({ db, engine }: Office): Promise<void> {
  async function up(trx: Kysely<unknown>): Promise<void> {
    await createTables(trx, engine, SIGN_IN_LAYOUTS);
    await trx.schema.createIndex('signInSteps_age').on('signInSteps').column('expiresAt').execute();
    await trx.schema.createIndex('signInTries_age').on('signInTries').column('lastAt').execute();
  }
  return migrate(db, { '001-sign-in': { up } }, 'signInMigrations');
}
