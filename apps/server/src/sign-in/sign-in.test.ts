import { ACCOUNT_INACTIVE } from '@fob/protocol';
import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose';
import * as oidc from 'openid-client';
import { afterEach, expect, it, vi } from 'vitest';
import { describeEachServer, discover, openSignIn, PASSWORD } from '../testing/harness';
import { sweepSignIn } from './sweep';

const DAY_MS = 86_400_000;

function travel(ms: number) {
  vi.setSystemTime(Date.now() + ms);
}

afterEach(() => void vi.useRealTimers());

describeEachServer('sign-in, by an outside client', (server) => {
  const refresh = async (token?: string, client?: 'console') =>
    oidc.refreshTokenGrant(await discover(server.url, client), token!);
  const statusOf = async (token: string) => (await server.with(token).call('GET', '/me')).status;

  it('offers the code flow with S256 and nothing weaker', async () => {
    expect((await discover(server.url)).serverMetadata()).toMatchObject({
      issuer: server.url,
      response_types_supported: ['code'],
      grant_types_supported: ['authorization_code', 'refresh_token'],
      code_challenge_methods_supported: ['S256'],
      authorization_response_iss_parameter_supported: true,
    });
  });

  it.each(['phone', 'phoneWeb', 'console'] as const)(
    'gives %s tokens that name user and company',
    async (client) => {
      const { admin, companyId } = await server.company();
      const tokens = await server.signIn(admin, { client });
      const claims = { sub: 'admin', company_id: companyId };
      expect(tokens.claims()).toMatchObject({ ...claims, role: 'admin' });
      const keys = createRemoteJWKSet(new URL(`${server.url}/oidc/jwks`));
      const { payload } = await jwtVerify(tokens.access_token, keys, { issuer: server.url });
      expect(payload).toMatchObject(claims);
      expect(await statusOf(tokens.access_token)).toBe(200);
    },
  );

  it('publishes no private key', async () => {
    const { keys } = await server.with().ok('GET', '/oidc/jwks');
    expect(keys.map((key: { d?: string }) => key.d)).toEqual([undefined, undefined]);
  });

  it('takes an email as a phone keyboard types it', async () => {
    const { booker } = await server.company();
    const { submit, redeem } = await openSignIn(server.url, {
      parameters: { prompt: 'login consent' },
    });
    const typed = `\u200f${(await server.email(booker)).toUpperCase()} `;
    expect((await redeem(await submit(typed, PASSWORD))).claims()?.sub).toBe('booker');
  });

  it('says the same of a wrong password and an unknown email, and keeps what was typed as text', async () => {
    const email = await server.email((await server.company()).booker);
    const { submit } = await openSignIn(server.url);
    const known = await submit(email, 'not the password');
    const unknown = await submit('"><b>\0', PASSWORD);
    expect([known.status, unknown.status]).toEqual([400, 400]);
    expect((await known.text()).replace(email, '')).toBe(
      (await unknown.text()).replace('&#34;&#62;&#60;b&#62;\0', ''),
    );
  });

  it('refuses a request without PKCE, and one for an address that is not registered', async () => {
    const plain = await openSignIn(server.url, { parameters: { code_challenge_method: 'plain' } });
    const bare = await openSignIn(server.url, {
      parameters: { code_challenge: '', code_challenge_method: '' },
    });
    for (const { page } of [plain, bare])
      expect(page.headers.get('location')).toContain('error=invalid_request');
    const { page } = await openSignIn(server.url, {
      client: 'phoneWeb',
      parameters: { redirect_uri: `${server.url}/app/x` },
    });
    expect([page.status, page.headers.get('location')]).toEqual([400, null]);
  });

  it('needs the verifier for a code, and ends the session of a code that is used twice', async () => {
    const { booker } = await server.company();
    const { submit, redeem } = await openSignIn(server.url);
    const redirect = await submit(await server.email(booker), PASSWORD);
    await expect(redeem(redirect, oidc.randomPKCECodeVerifier())).rejects.toMatchObject({
      error: 'invalid_grant',
    });
    const tokens = await redeem(redirect);
    await expect(redeem(redirect)).rejects.toMatchObject({ error: 'invalid_grant' });
    expect(await statusOf(tokens.access_token)).toBe(401);
  });

  it('tells the app of an inactive account, at sign-in, at refresh and on each call', async () => {
    const company = await server.company();
    const tokens = await server.signIn(company.booker);
    await company.save('users', 'booker', { active: false });
    const inactive = { error_description: ACCOUNT_INACTIVE };
    await expect(server.signIn(company.booker)).rejects.toMatchObject({
      error: 'access_denied',
      ...inactive,
    });
    await expect(refresh(tokens.refresh_token)).rejects.toMatchObject({
      error: 'invalid_grant',
      ...inactive,
    });
    expect((await server.with(tokens.access_token).call('GET', '/routes')).body.code).toBe(
      ACCOUNT_INACTIVE,
    );

    await company.save('users', 'booker', { active: true });
    expect(await statusOf((await refresh(tokens.refresh_token)).access_token)).toBe(200);
  });

  it('keeps field users out of the console', async () => {
    const { booker } = await server.company();
    const { submit } = await openSignIn(server.url, { client: 'console' });
    const page = await submit(await server.email(booker), PASSWORD);
    expect(page.status).toBe(403);
    expect(await page.text()).toContain('Only administrators');
  });

  it('S8: stays signed in when refresh replies are lost, and syncs the three orders', async () => {
    const company = await server.company();
    const tokens = await server.signIn(company.booker);
    const commands = await Promise.all([1, 2, 3].map((tea) => company.order('madina', { tea })));
    const send = (token: string) =>
      server.with(token).call('POST', '/sync', { cursor: null, commands });
    expect(await statusOf(tokens.access_token)).toBe(200);
    travel(DAY_MS);
    expect((await send(tokens.access_token)).body.code).toBe('token_expired');

    await refresh(tokens.refresh_token);
    await refresh(tokens.refresh_token);
    const heard = await refresh(tokens.refresh_token);
    expect((await send(heard.access_token)).status).toBe(200);
    expect(await company.rows('orders')).toHaveLength(3);
    expect(await statusOf((await refresh(heard.refresh_token)).access_token)).toBe(200);
  });

  it.each(['an older token', 'a twin'])(
    'ends a session in which %s shows a second holder',
    async (stolen) => {
      const first = await server.signIn((await server.company()).booker);
      const [twin, second] = [
        await refresh(first.refresh_token),
        await refresh(first.refresh_token),
      ];
      const third = await refresh(second.refresh_token);
      const replayed = stolen === 'a twin' ? twin : first;
      await expect(refresh(replayed.refresh_token)).rejects.toMatchObject({
        error: 'invalid_grant',
      });
      await expect(refresh(third.refresh_token)).rejects.toMatchObject({ error: 'invalid_grant' });
      expect(await statusOf(third.access_token)).toBe(401);
    },
  );

  it('refuses a refresh token that was altered, or is another client’s', async () => {
    const { refresh_token } = await server.signIn((await server.company()).admin);
    const [body, signature] = refresh_token!.split('.');
    const later = Buffer.from(body!, 'base64url').toString().replace(',1,', ',9,');
    await expect(
      refresh(`${Buffer.from(later).toString('base64url')}.${signature}`),
    ).rejects.toThrow();
    await expect(refresh(refresh_token, 'console')).rejects.toMatchObject({
      error: 'invalid_grant',
    });
  });

  it('keeps a phone signed in when its session goes back to a backup', async () => {
    const { booker, companyId } = await server.company();
    let tokens = await server.signIn(booker);
    const ofCompany = ['companyId', '=', companyId] as const;
    const backup = await server.db
      .selectFrom('sessions')
      .selectAll()
      .where(...ofCompany)
      .executeTakeFirstOrThrow();
    for (let day = 0; day < 3; day++) tokens = await refresh(tokens.refresh_token);
    await server.db
      .updateTable('sessions')
      .set(backup)
      .where(...ofCompany)
      .execute();
    expect(await statusOf((await refresh(tokens.refresh_token)).access_token)).toBe(200);
  });

  it('S9: a phone’s session lasts 30 days from its last contact', async () => {
    const { booker, companyId } = await server.company();
    let tokens = await server.signIn(booker);
    for (let month = 0; month < 2; month++) {
      travel(30 * DAY_MS);
      await sweepSignIn(server.db);
      tokens = await refresh(tokens.refresh_token);
    }
    travel(31 * DAY_MS);
    const error = await refresh(tokens.refresh_token).catch((thrown: unknown) => thrown);
    expect(error).toMatchObject({ error: 'invalid_grant' });
    expect(error).not.toMatchObject({ error_description: ACCOUNT_INACTIVE });
    await sweepSignIn(server.db);
    expect(
      await server.db
        .selectFrom('sessions')
        .select('id')
        .where('companyId', '=', companyId)
        .execute(),
    ).toEqual([]);
  });

  it('ends a console that was left overnight', async () => {
    const tokens = await server.signIn((await server.company()).admin, { client: 'console' });
    travel(DAY_MS);
    await expect(refresh(tokens.refresh_token, 'console')).rejects.toMatchObject({
      error: 'invalid_grant',
    });
  });

  it('signs one phone out at once, by its own word or the office’s, and leaves the others', async () => {
    const company = await server.company();
    const [own, lost, kept] = [
      await server.signIn(company.booker),
      await server.signIn(company.booker),
      await server.signIn(company.booker),
    ];
    await oidc.tokenRevocation(await discover(server.url), own.refresh_token!);
    const office = await server.as(company.admin);
    await office.ok('DELETE', `/sessions/${decodeJwt(lost.access_token).sid}`);

    expect(
      await Promise.all([own, lost, kept].map((phone) => statusOf(phone.access_token))),
    ).toEqual([401, 401, 200]);
    await expect(refresh(lost.refresh_token)).rejects.toMatchObject({ error: 'invalid_grant' });
    expect(await office.ok('GET', '/users/booker/access')).toMatchObject({
      hasPassword: true,
      sessions: [{ id: decodeJwt(kept.access_token).sid, kind: 'phone' }],
    });
  });
});
