import type { Id } from '@fob/domain';
import { PASSWORD_CHARS, type UserAccess, Wire } from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { Api, Services } from '../http/api';
import { invalidField, Problem } from '../http/problem';
import { IdParams } from '../http/validation';
import { type Account, findAccount } from './accounts';
import type { Caller } from './bearer';
import {
  hashPassword,
  type PasswordFault,
  passwordFault,
  passwordHashOf,
  storePassword,
} from './passwords';
import { createIntegrationToken, endSession, listSessions } from './sessions';
import { createSetupLink } from './setup-links';
import { signInDb } from './tables';

const ADMIN = { access: 'admin' } as const;
const ofUser = { tags: ['Access'], params: IdParams };

const COMPLAINTS: Record<PasswordFault, string> = {
  password_length: `must have ${PASSWORD_CHARS.min} to ${PASSWORD_CHARS.max} characters`,
  password_guessable: 'is too easy to guess',
};

/** What an admin does about users' passwords, phones and tokens. */
export function accessRoutes(app: Api, { office, publicUrl }: Services): void {
  const db = signInDb(office);

  async function accountOf({ companyId }: Caller, userId: Id): Promise<Account> {
    const account = await findAccount(office, { companyId, userId });
    if (!account) throw new Problem(404, 'not_found', 'There is no such user.', { field: 'id' });
    return account;
  }

  app.get(
    '/me',
    { config: { access: 'user' }, schema: { tags: ['Access'], summary: 'The signed-in user' } },
    async ({ caller }) => {
      const { companyId, user } = await accountOf(caller, caller.userId);
      return { companyId, user };
    },
  );

  app.get(
    '/users/:id/access',
    { config: ADMIN, schema: { ...ofUser, summary: 'A user’s signed-in phones and tokens' } },
    async ({ caller, params }): Promise<UserAccess> => {
      const account = await accountOf(caller, params.id);
      return {
        hasPassword: (await passwordHashOf(db, account)) !== undefined,
        sessions: await listSessions(db, account),
      };
    },
  );

  app.put(
    '/users/:id/password',
    {
      config: ADMIN,
      schema: {
        ...ofUser,
        summary: 'Set a user’s password, and sign out whoever used the old one',
        body: Type.Object({ password: Type.String() }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const account = await accountOf(caller, params.id);
      const fault = passwordFault(body.password, account.user.email);
      if (fault) throw invalidField('password', COMPLAINTS[fault], { code: fault });
      await storePassword(db, account, await hashPassword(body.password), caller.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/users/:id/password-link',
    { config: ADMIN, schema: { ...ofUser, summary: 'Make a link that sets a password, once' } },
    async ({ caller, params }, reply) => {
      const account = await accountOf(caller, params.id);
      return reply.code(201).send(await createSetupLink(db, publicUrl(), account));
    },
  );

  app.post(
    '/users/:id/tokens',
    {
      config: ADMIN,
      schema: {
        ...ofUser,
        summary: 'Make an integration token with a user’s rights',
        body: Type.Object({ label: Wire.Name }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const account = await accountOf(caller, params.id);
      return reply.code(201).send(await createIntegrationToken(db, account, body.label.trim()));
    },
  );

  app.delete(
    '/sessions/:id',
    { config: ADMIN, schema: { ...ofUser, summary: 'Sign a phone out, or revoke a token' } },
    async ({ caller, params }, reply) => {
      if (!(await endSession(db, { companyId: caller.companyId, sessionId: params.id }))) {
        throw new Problem(404, 'not_found', 'There is no such session or token.', { field: 'id' });
      }
      return reply.code(204).send();
    },
  );
}
