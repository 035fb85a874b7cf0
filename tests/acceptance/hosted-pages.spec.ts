import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { DEMO, expect, fillSignIn, test } from '../support/fixtures';

function authorizeUrl(redirect: string, clientId: string, locale = 'en'): string {
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirect,
    response_type: 'code',
    scope: 'openid',
    code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    code_challenge_method: 'S256',
    ui_locales: locale,
  });
  return `/oidc/authorize?${query}`;
}

async function expectUsable(page: Page): Promise<void> {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
}

test.use({ viewport: { width: 320, height: 640 } });

test.describe('the sign-in page', () => {
  test.use({ serverOptions: 'shared' });

  for (const [locale, direction, title] of [
    ['en', 'ltr', 'Sign in'],
    ['ur-PK', 'rtl', 'سائن اِن'],
    ['ar', 'rtl', 'تسجيل الدخول'],
  ] as const) {
    test(`speaks ${locale}, and keeps the email after a wrong password`, async ({
      page,
      server,
    }) => {
      await page.goto(authorizeUrl(`${server.url}/app/`, 'phone-web', locale));
      await expect(page.getByRole('heading')).toHaveText(title);
      await expect(page.locator('html')).toHaveAttribute('dir', direction);
      await expectUsable(page);

      await page.emulateMedia({ colorScheme: 'dark' });
      await fillSignIn(page, DEMO.booker, 'not the password');
      await expect(page.getByRole('alert')).toBeVisible();
      await expect(page.locator('#email')).toHaveValue(DEMO.booker);
      await expectUsable(page);

      const returned = page.waitForRequest(/\/app\/\?code=/);
      await fillSignIn(page, DEMO.booker);
      await returned;
    });
  }

  test('changes language, shows the password, and hands over to the phone app', async ({
    page,
  }) => {
    const blocked: string[] = [];
    page.on(
      'console',
      (message) =>
        void (/Content.Security.Policy/.test(message.text()) && blocked.push(message.text())),
    );
    await page.goto(authorizeUrl('com.fieldorderbooking.app:/callback', 'phone', 'ur'));
    await page.getByRole('link', { name: 'English' }).click();
    await page.getByLabel('Email').fill(DEMO.booker);
    await page.getByLabel('Password').fill(DEMO.password);
    await page.getByRole('button', { name: 'Show' }).click();
    await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');

    const handedOver = page.waitForRequest(/^com\.fieldorderbooking\.app:\/callback\?code=/);
    await page.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
    await handedOver;
    expect(blocked).toEqual([]);
  });

  test('says what to do once it has expired', async ({ page }) => {
    await page.goto('/sign-in/long-gone');
    await expect(page.getByText('This page has expired')).toBeVisible();
    await expectUsable(page);
  });
});

test.describe('an empty server', () => {
  test.use({ serverOptions: { data: 'empty' } });

  test('prints a link that creates the company, once', async ({ page, server }) => {
    await page.goto(server.setupUrl);
    await page.getByLabel('Company name').fill('Ravi <b>Traders</b>');
    await page.getByLabel('Country').selectOption({ label: 'Saudi Arabia (SAR)' });
    await page.getByLabel('Your name').fill('Nadia');
    await fillIn('short');
    await expect(page.getByLabel('Password')).toHaveAccessibleDescription(
      'Use 8 to 200 characters.',
    );
    await expect(page.getByLabel('Company name')).toHaveValue('Ravi <b>Traders</b>');
    await expectUsable(page);
    await fillIn('a long password');
    await expect(page.getByRole('link', { name: 'Open the back office' })).toBeVisible();
    expect(JSON.parse(await server.cli('company', 'list'))).toMatchObject({
      name: 'Ravi <b>Traders</b>',
      country: 'SA',
    });
    await page.goto(server.setupUrl);
    await expect(page.getByRole('heading')).toHaveText('This link no longer works');

    async function fillIn(password: string): Promise<void> {
      await page.getByLabel('Email').fill('nadia@example.com');
      await page.getByLabel('Password').fill(password);
      await page.getByRole('button', { name: 'Create company' }).click();
    }
  });
});
