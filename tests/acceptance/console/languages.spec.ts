import AxeBuilder from '@axe-core/playwright';
import type { ConsolePage } from './console-page';
import { expect, test } from './fixtures';

const LISTS = [
  '/start',
  '/products',
  '/prices',
  '/prices/groups',
  '/schemes',
  '/tax-rates',
  '/labels/units',
  '/customers',
  '/routes',
  '/users',
];
const FORMS = [
  '/company',
  '/products/p-61',
  '/schemes/new',
  '/customers/c-1',
  '/routes/r-1',
  '/users/booker',
];

/** Moves within the loaded console, which is much quicker than loading it again. */
async function visit({ page }: ConsolePage, path: string) {
  const before = await page.locator('main > *').first().elementHandle();
  await page.evaluate(
    `history.pushState(null, '', '/office${path}'); dispatchEvent(new PopStateEvent('popstate'))`,
  );
  await before!.waitForElementState('hidden');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('main .MuiCircularProgress-root')).toHaveCount(0);
}

async function expectAccessible({ page }: ConsolePage) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(serious.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0]?.html.slice(0, 300)}`))
    .toEqual([]);
}

test.use({ serverOptions: 'shared' });

test('in Urdu every page is translated, mirrored and accessible, and each list exports', async ({
  desk,
  page,
}) => {
  const elsewhere: string[] = [];
  page.on('request', (request) => {
    if (!/^(http:\/\/127\.0\.0\.1|data:)/.test(request.url())) elsewhere.push(request.url());
  });
  await desk.switchLanguage('اردو');
  expect((await desk.menu.boundingBox())!.x).toBeGreaterThan(page.viewportSize()!.width / 2);

  for (const path of [...LISTS, ...FORMS]) {
    await visit(desk, path);
    // Records have Latin names, but no label may: it would be a key or an English string.
    const labels = await page
      .locator('main')
      .locator('h2, label, legend, [role=tab]')
      .allTextContents();
    expect
      .soft(
        labels.filter((label) => /[a-z]{3}/.test(label)),
        path,
      )
      .toEqual([]);
    await expect.soft(page.locator('body'), path).not.toContainText(/\b(ra|kit|resources)\.\w|%\{/);
    if (LISTS.includes(path) && path !== '/start') {
      const { bytes } = await desk.download('CSV ایکسپورٹ');
      expect.soft(bytes.toString().trim().split('\n').length, path).toBeGreaterThan(2);
    }
    if (FORMS.includes(path) || ['/start', '/prices', '/customers'].includes(path))
      await expectAccessible(desk);
  }
  expect(
    await page.evaluate(
      `[...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family)`,
    ),
  ).toContain('Noto Nastaliq Urdu');
  expect(elsewhere).toEqual([]);
});

test('in Arabic, in the dark and on a narrow screen, a refusal is worded in Arabic', async ({
  desk,
  page,
}) => {
  await desk.switchLanguage('العربية');
  await page.getByRole('button', { name: 'تبديل الوضع الفاتح والداكن' }).click();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(10, 18, 48)');
  await page.setViewportSize({ width: 390, height: 800 });

  await page.getByRole('button', { name: 'القائمة' }).click();
  await desk.goTo('المنتجات');
  await expect(desk.row('Chaskaa').first()).toContainText(/[٠-٩]٫[٠-٩]{2}/);
  await desk.press('إضافة منتج');
  await desk.refuse(
    { الاسم: 'شاي', 'رمز الصنف': '1001', السعر: '٥' },
    { 'رمز الصنف': /^[^a-z]+1001/i },
  );
  await expectAccessible(desk);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(390);
});

test('a wrong address says what to do', async ({ desk, page }) => {
  await page.goto('/office/no-such-page');
  await expect(page.getByText('Choose a page from the menu.')).toBeVisible();
  await page.goto('/office/products/no-such-product');
  await expect(desk.front).toContainText('This record does not exist');
});
