import { afterEach, expect, it, vi } from 'vitest';
import { CookieBrowser, describeEachServer, openSignIn } from '../testing/harness';
import { createSetupLink } from './setup-links';

afterEach(() => void vi.useRealTimers());

describeEachServer('passwords, links and tokens', (server) => {
  const post = async (url: string, form: Record<string, string>) =>
    new CookieBrowser().visit(url, form);
  const signsIn = async (email: string, password: string) =>
    (await (await openSignIn(server.url)).submit(email, password)).status === 303;

  it('creates one company from the first-run links, and none from a faulty form', async () => {
    const links = [
      await createSetupLink(server.db, server.url),
      await createSetupLink(server.db, server.url),
    ];
    const form = {
      company: 'شركة النور',
      country: 'SA',
      name: 'Noor',
      email: 'noor@example.com',
      password: 'a long password',
    };
    for (const [field, value] of Object.entries({
      company: ' ',
      country: 'constructor',
      name: 'x'.repeat(201),
      email: 'noor',
      password: 'short',
    })) {
      const page = await post(links[0]!.url, { ...form, [field]: value });
      expect(page.status).toBe(422);
      expect(await page.text()).toMatch(new RegExp(`id="${field}-note"\\s+class="fault"`));
    }
    const pages = await Promise.all(links.map(({ url }) => post(url, form)));
    expect(pages.map((page) => page.status).sort()).toEqual([200, 410]);
    expect(
      await server.db.selectFrom('company').select(['name', 'currency', 'taxRounding']).execute(),
    ).toEqual([{ name: 'شركة النور', currency: 'SAR', taxRounding: 'document' }]);
    expect(await signsIn(form.email, form.password)).toBe(true);
    expect((await post((await createSetupLink(server.db, server.url)).url, form)).status).toBe(410);
  });

  it('sets a password by a link, once, however often the link was looked at', async () => {
    const company = await server.company();
    const office = await server.as(company.admin);
    const [older, { url }] = [
      await office.ok('POST', '/users/booker/password-link'),
      await office.ok('POST', '/users/booker/password-link'),
    ];
    expect([(await fetch(older.url)).status, (await fetch(url)).status]).toEqual([410, 200]);
    expect((await post(url, { password: '12345678' })).status).toBe(422);
    expect((await post(url, { password: 'my own password' })).status).toBe(200);
    expect((await post(url, { password: 'another password' })).status).toBe(410);
    expect(await signsIn(await server.email(company.booker), 'my own password')).toBe(true);
  });

  it('lets a link lapse after a week', async () => {
    const office = await server.as((await server.company()).admin);
    const { url } = await office.ok('POST', '/users/booker/password-link');
    vi.setSystemTime(Date.now() + 8 * 86_400_000);
    expect((await post(url, { password: 'my own password' })).status).toBe(410);
  });

  it('signs out the old password’s sessions, but not the admin at work or a token', async () => {
    const { admin } = await server.company();
    const desk = server.with((await server.signIn(admin, { client: 'console' })).access_token);
    const clients = [
      desk,
      server.with((await server.signIn(admin)).access_token),
      await server.as(admin),
    ];
    const refused = await desk.call('PUT', '/users/admin/password', { password: 'short' });
    expect(refused.body).toMatchObject({ status: 422, code: 'password_length', field: 'password' });
    await desk.ok('PUT', '/users/admin/password', { password: 'a new password' });
    const replies = await Promise.all(clients.map((client) => client.call('GET', '/me')));
    expect(replies.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  it('gives a token its user’s rights of the moment, until it is revoked', async () => {
    const company = await server.company();
    const office = await server.as(company.admin);
    const { id, token } = await office.ok('POST', '/users/booker/tokens', { label: 'Accounts' });
    const statusWith = async (bearer: string) =>
      (await server.with(bearer).call('GET', '/users/booker/access')).status;
    expect(await statusWith(token)).toBe(403);
    await company.save('users', 'booker', { role: 'admin' });
    expect([await statusWith(token), await statusWith(`${token}x`)]).toEqual([200, 401]);
    await office.ok('DELETE', `/sessions/${id}`);
    expect(await statusWith(token)).toBe(401);
  });

  it('stores no password, token or link as it was given', async () => {
    const office = await server.as((await server.company()).admin);
    const { url } = await office.ok('POST', '/users/booker/password-link');
    const tables = ['passwords', 'sessions', 'setupLinks'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    for (const secret of [office.token!.split('.').at(-1), url.split('/').at(-1)])
      expect(stored).not.toContain(secret);
  });
});
