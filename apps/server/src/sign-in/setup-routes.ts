import type { Locale } from '@fob/domain';
import { type Static, Type } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';
import type { Api, Services } from '../http/api';
import { foundCompany, foundingFaults } from '../new-company';
import { type Account, emailKey, findAccount } from './accounts';
import { KnownBrowsers } from './known-browser';
import { FormField, HOSTED_PAGE, localeOf, sendPage } from './pages/hosted-page';
import { deadLinkPage, firstRunPage, setPasswordPage, setupDonePage } from './pages/setup-pages';
import { WORDS } from './pages/words';
import { hashPassword, passwordFault, storePassword } from './passwords';
import { findSetupLink, type SetupLink, useSetupLink } from './setup-links';
import { signInDb } from './tables';

const params = Type.Object({ token: Type.String() });

const SetupForm = Type.Partial(
  Type.Object({
    company: FormField,
    country: FormField,
    name: FormField,
    email: FormField,
    password: FormField,
  }),
);

interface Submission {
  reply: FastifyReply;
  link: SetupLink;
  form: Static<typeof SetupForm>;
  locale: Locale;
}

/** The pages behind one-time links: setting a password, and creating the first company. */
export function setupRoutes(app: Api, services: Services): void {
  const { office } = services;
  const db = signInDb(office);
  const knownBrowsers = new KnownBrowsers(services);

  async function accountOf(link?: SetupLink): Promise<Account | undefined> {
    if (!link?.companyId || !link.userId) return undefined;
    return findAccount(office, { companyId: link.companyId, userId: link.userId });
  }

  async function setPassword(
    { reply, link, form, locale }: Submission,
    account: Account,
  ): Promise<FastifyReply> {
    const { password = '' } = form;
    const { email, role } = account.user;
    const fault = passwordFault(password, email);
    if (fault) return sendPage(reply, 422, setPasswordPage(locale, email, WORDS[locale][fault]));
    const hash = await hashPassword(password);
    const done = await useSetupLink(db, link, () => storePassword(db, account, hash));
    if (!done) return sendPage(reply, 410, deadLinkPage(locale));
    knownBrowsers.remember(reply, email);
    return sendPage(
      reply,
      200,
      setupDonePage(locale, WORDS[locale].passwordSaved, role === 'admin'),
    );
  }

  async function firstRun({ reply, link, form, locale }: Submission): Promise<FastifyReply> {
    const { company = '', country = '', name = '', email = '', password = '' } = form;
    const founding = { company, country, name, email: emailKey(email) };
    const found = { ...foundingFaults(founding), password: passwordFault(password, email) };
    const faults = Object.entries(found).flatMap(([field, fault]) =>
      fault ? [[field, WORDS[locale][fault]] as const] : [],
    );
    if (faults.length > 0) {
      return sendPage(
        reply,
        422,
        firstRunPage(locale, { ...founding, email }, Object.fromEntries(faults)),
      );
    }
    const hash = await hashPassword(password);
    const done = await useSetupLink(db, link, async () => {
      await storePassword(db, await foundCompany(office, founding, locale), hash);
    });
    if (!done) return sendPage(reply, 410, deadLinkPage(locale));
    knownBrowsers.remember(reply, email);
    return sendPage(reply, 200, setupDonePage(locale, WORDS[locale].companyCreated, true));
  }

  app.get(
    '/setup/:token',
    { ...HOSTED_PAGE, schema: { hide: true, params } },
    async (request, reply) => {
      const link = await findSetupLink(db, request.params.token);
      const account = await accountOf(link);
      const locale = localeOf(request, account?.user.locale);
      if (account) return sendPage(reply, 200, setPasswordPage(locale, account.user.email));
      if (link?.userId === null) return sendPage(reply, 200, firstRunPage(locale));
      return sendPage(reply, 410, deadLinkPage(locale));
    },
  );

  app.post(
    '/setup/:token',
    { ...HOSTED_PAGE, schema: { hide: true, params, body: SetupForm } },
    async (request, reply) => {
      const link = await findSetupLink(db, request.params.token);
      const account = await accountOf(link);
      const locale = localeOf(request, account?.user.locale);
      const submission = link && { reply, link, form: request.body, locale };
      if (submission && account) return setPassword(submission, account);
      if (submission?.link.userId === null) return firstRun(submission);
      return sendPage(reply, 410, deadLinkPage(locale));
    },
  );
}
