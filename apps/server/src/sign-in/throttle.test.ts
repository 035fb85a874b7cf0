import { afterEach, expect, it, vi } from 'vitest';
import { CookieBrowser, describeEachServer, openSignIn, PASSWORD } from '../testing/harness';
import { noteWrongTry } from './throttle';

afterEach(() => void vi.useRealTimers());

const from = (address: string) => new CookieBrowser({ 'x-forwarded-for': address });

describeEachServer(
  'guessing passwords',
  (server) => {
    async function attempt(browser: CookieBrowser, email: string, password: string, times = 1) {
      const { submit } = await openSignIn(server.url, { browser });
      const pages = await Promise.all(Array.from({ length: times }, () => submit(email, password)));
      return pages.map((page) => page.status).sort();
    }
    const booker = async () => server.email((await server.company()).booker);

    it('allows ten tries, even sent at once, and then one after each wait', async () => {
      const [email, guesser] = [await booker(), from('192.0.2.1')];
      vi.setSystemTime(Date.now());
      expect(await attempt(guesser, email, 'a guess', 14)).toEqual([
        ...Array(10).fill(400),
        ...Array(4).fill(429),
      ]);
      const refused = await (
        await openSignIn(server.url, { browser: guesser })
      ).submit(email, PASSWORD);
      expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '30']);
      vi.setSystemTime(Date.now() + 30_000);
      expect(await attempt(guesser, email, 'a guess', 2)).toEqual([400, 429]);
      vi.setSystemTime(Date.now() + 60_000);
      expect(await attempt(guesser, email, PASSWORD)).toEqual([303]);
    });

    it('lets the salesman in from elsewhere, and from his own phone on the stranger’s network', async () => {
      const [email, phone] = [await booker(), from('192.0.2.2')];
      await attempt(phone, email, PASSWORD);
      expect(await attempt(from('192.0.2.2'), email, 'a guess', 11)).toContain(429);
      expect(await attempt(phone, email, PASSWORD)).toEqual([303]);
      expect(await attempt(from('192.0.2.3'), email, PASSWORD)).toEqual([303]);
    });

    it('gives a single try where many have failed, so that a right password still works', async () => {
      const [email, other] = [await booker(), await booker()];
      for (let i = 0; i < 100; i++) await noteWrongTry(server.db, { email, address: '192.0.2.4' });
      expect(await attempt(from('192.0.2.5'), email, 'a guess', 2)).toEqual([400, 429]);
      expect(await attempt(from('192.0.2.4'), 'anyone@example.com', 'a guess', 2)).toEqual([
        400, 429,
      ]);
      expect(await attempt(from('192.0.2.6'), email, PASSWORD)).toEqual([303]);
      expect(await attempt(from('192.0.2.4'), other, PASSWORD)).toEqual([303]);
    });

    it('keeps nothing of a stranger’s tries and unfinished sign-ins for long', async () => {
      await attempt(from('192.0.2.8'), 'anyone@example.com', 'a guess');
      const long = await openSignIn(server.url, { parameters: { state: 'x'.repeat(2000) } });
      expect(long.page.status).toBe(414);
      vi.setSystemTime(Date.now() + 2 * 3_600_000);
      await attempt(from('192.0.2.9'), await booker(), PASSWORD);
      expect(await server.db.selectFrom('signInTries').selectAll().execute()).toEqual([]);
      expect(await server.db.selectFrom('signInSteps').selectAll().execute()).toHaveLength(1);
    });

    it('ends the wait when the office sets a new password', async () => {
      const company = await server.company();
      const [email, phone] = [await server.email(company.booker), from('192.0.2.7')];
      expect(await attempt(phone, email, 'a guess', 11)).toContain(429);
      await (
        await server.as(company.admin)
      ).ok('PUT', '/users/booker/password', { password: 'a new password' });
      expect(await attempt(phone, email, 'a new password')).toEqual([303]);
    });
  },
  { TRUST_PROXY: 'loopback' },
);
