import { DEMO, expect, fillSignIn, type Phone, test } from './fixtures';

async function leftOf(phone: Phone, testId: string): Promise<number> {
  return (await phone.byId(testId).boundingBox())!.x;
}

test('check 11: in Urdu the layout mirrors and the labels are Urdu, after an offline reload too', async ({
  phone,
}) => {
  expect(await leftOf(phone, 'tab-Routes')).toBeLessThan(await leftOf(phone, 'tab-Settings'));
  const badgeInEnglish = await leftOf(phone, 'sync-badge');
  await phone.goOffline();
  await phone.tab('Settings');
  await phone.expectAccessible();

  await phone.chooseLanguage('اردو');
  await expect(phone.heading('ترتیبات')).toBeVisible();
  await phone.expectAccessible();

  await phone.page.reload();
  await expect(phone.byId('tab-Routes')).toHaveText('روٹس');
  await expect(phone.badge).toHaveText('سِنک ہو گیا');
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'ur');
  expect(await leftOf(phone, 'tab-Routes')).toBeGreaterThan(await leftOf(phone, 'tab-Settings'));
  expect(await leftOf(phone, 'sync-badge')).toBeLessThan(badgeInEnglish / 2);
});

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar-SA', colorScheme: 'dark' });

  test('the app and the hosted sign-in page start in Arabic', async ({ newPhone: phone }) => {
    await phone.open();
    await expect(phone.button('تسجيل الدخول')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('تسجيل الدخول');
    await phone.page.waitForURL('**/sign-in/*');
    await expect(phone.page.locator('html')).toHaveAttribute('lang', 'ar');
    await fillSignIn(phone.page, DEMO.booker);

    await phone.tab('Settings');
    await phone.expectAccessible();
    await phone.badge.click();
    await expect(phone.text('لا شيء ينتظر')).toBeVisible();
    await phone.expectAccessible();
  });
});
