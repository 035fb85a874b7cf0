import type { Locale } from '@fob/domain';
import { ACCOUNT_INACTIVE, SIGN_IN_CLIENTS } from '@fob/protocol';
import { Type } from '@sinclair/typebox';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Interaction, InteractionResults } from 'oidc-provider';
import type { Api, Services } from '../http/api';
import { addressOf } from '../http/rate-limits';
import type { Account } from './accounts';
import { KnownBrowsers } from './known-browser';
import { FormField, HOSTED_PAGE, localeOf, sendPage } from './pages/hosted-page';
import { signInFailedPage, signInPage } from './pages/sign-in-page';
import { WORDS } from './pages/words';
import { accountOpenedBy } from './passwords';
import { grantIdOf } from './provider-store';
import { startSession } from './sessions';
import { signInDb } from './tables';
import { noteRightTry, noteWrongTry, takeTry } from './throttle';

const Credentials = Type.Object({ email: FormField, password: FormField });

const INACTIVE: InteractionResults = {
  error: 'access_denied',
  error_description: ACCOUNT_INACTIVE,
};

interface Refusal {
  status: number;
  message: string;
}

/** What an admin can tell a user's phones apart by. */
function deviceLabel(userAgent = ''): string {
  const systems = ['Android', 'iPhone', 'iPad', 'Windows', 'Macintosh', 'CrOS', 'Linux'];
  return systems.find((system) => userAgent.includes(system)) ?? '';
}

function isForConsole({ params }: Interaction): boolean {
  return params.client_id === SIGN_IN_CLIENTS.console.id;
}

/** The hosted page at which the provider's authorization endpoint asks for a password. */
export function signInRoutes(app: Api, services: Services): void {
  const db = signInDb(services.office);
  const knownBrowsers = new KnownBrowsers(services);

  async function interactionOf(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<Interaction | undefined> {
    const provider = await services.provider();
    return provider.interactionDetails(request.raw, reply.raw).catch((error: Error) => {
      if (error.name === 'SessionNotFound') return undefined;
      throw error;
    });
  }

  async function checkPassword(
    reply: FastifyReply,
    { email, password }: { email: string; password: string },
    locale: Locale,
  ): Promise<Account | Refusal> {
    const { request } = reply;
    const guesser = {
      email,
      address: addressOf(request),
      knownBrowserId: knownBrowsers.idOf(request, email),
    };
    const waitMs = await takeTry(db, guesser);
    if (waitMs > 0) {
      reply.header('retry-after', Math.ceil(waitMs / 1000));
      return { status: 429, message: WORDS[locale].throttled(Math.ceil(waitMs / 60_000)) };
    }
    const account = await accountOpenedBy(services.office, email, password);
    if (!account) {
      await noteWrongTry(db, guesser);
      return { status: 400, message: WORDS[locale].wrongPassword };
    }
    await noteRightTry(db, guesser);
    knownBrowsers.remember(reply, email);
    return account;
  }

  async function admit(
    request: FastifyRequest,
    { params }: Interaction,
    account: Account,
  ): Promise<InteractionResults> {
    const sessionId = await startSession(db, account, {
      clientId: String(params.client_id),
      scope: String(params.scope),
      label: deviceLabel(request.headers['user-agent']),
    });
    return {
      login: { accountId: account.userId, remember: false },
      // The clients are the company's own, so signing in is consent.
      consent: { grantId: grantIdOf({ companyId: account.companyId, sessionId }) },
    };
  }

  app.get('/sign-in/:uid', HOSTED_PAGE, async (request, reply) => {
    const interaction = await interactionOf(request, reply);
    const locale = localeOf(request, interaction?.params.ui_locales);
    if (!interaction) return sendPage(reply, 400, signInFailedPage(locale));
    const email = String(interaction.params.login_hint ?? '');
    const page = signInPage(locale, { email, forConsole: isForConsole(interaction) });
    return sendPage(reply, 200, page);
  });

  app.post(
    '/sign-in/:uid',
    { ...HOSTED_PAGE, schema: { hide: true, body: Credentials } },
    async (request, reply) => {
      const interaction = await interactionOf(request, reply);
      const locale = localeOf(request, interaction?.params.ui_locales);
      if (!interaction) return sendPage(reply, 400, signInFailedPage(locale));
      const forConsole = isForConsole(interaction);
      const refuse = ({ status, message }: Refusal): FastifyReply =>
        sendPage(
          reply,
          status,
          signInPage(locale, { email: request.body.email, forConsole, message }),
        );

      const account = await checkPassword(reply, request.body, locale);
      if ('status' in account) return refuse(account);
      const { active, role } = account.user;
      if (forConsole && !(active && role === 'admin')) {
        return refuse({ status: 403, message: WORDS[locale][active ? 'adminsOnly' : 'inactive'] });
      }
      const result = active ? await admit(request, interaction, account) : INACTIVE;
      const provider = await services.provider();
      return reply.redirect(await provider.interactionResult(request.raw, reply.raw, result), 303);
    },
  );
}
