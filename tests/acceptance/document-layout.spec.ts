import { documentHtml, invoiceDocument } from '@fob/documents';
import { type Invoice, newCompany, priceItems } from '@fob/domain';
import { expect, type Page, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const NASKH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-naskh-arabic/500Medium/NotoNaskhArabic_500Medium.ttf',
);

/** The characters of the element that holds the text, as they stand from left to right. */
function leftToRight(page: Page, text: string): Promise<string> {
  return page
    .locator('bdi', { hasText: text })
    .last()
    .evaluate((element) => {
      const node = element.firstChild as Text;
      const range = document.createRange();
      return [...node.data]
        .map((character, i) => {
          range.setStart(node, i);
          range.setEnd(node, i + 1);
          return { character, box: range.getBoundingClientRect() };
        })
        .filter(({ box }) => box.width > 0)
        .sort((a, b) => a.box.left - b.box.left)
        .map(({ character }) => character)
        .join('');
    });
}

test('T5: an Arabic invoice joins its letters, orders its digits, and keeps the minus with its amount', async ({
  page,
}) => {
  const invoice: Invoice = {
    ...priceItems([{ productId: 'p', qtyMilli: 1000, priceMinor: 123_450, taxPercent: 0 }], {}),
    ...{ id: 'i', customerId: 'c', userId: 'u', day: '2026-03-10', at: 0, terms: {}, note: '' },
    ...{ kind: 'invoice', number: 'A7-000123', orderId: 'i', ofInvoiceId: null, dueDay: null },
  };
  const arabic = invoiceDocument({
    locale: 'ar',
    company: newCompany('co', 'شركة النور', 'SA', '2026-03-10'),
    customer: { name: 'بقالة الأمل', code: '', area: '', phone: '+966 50 000', taxNumber: '' },
    invoice,
    productOf: () => ({ name: 'عصير 250 مل', unit: '' }),
    balance: { previousMinor: -130_950, newMinor: -7500 },
  });
  const url = `data:font/ttf;base64,${readFileSync(NASKH, 'base64')}`;
  await page.setContent(documentHtml(arabic, [{ family: 'Script', weight: 400, url }]));
  await page.evaluate('document.fonts.ready');

  expect(await leftToRight(page, 'A7-000123')).toBe('A7-000123');
  expect(await leftToRight(page, '+966')).toBe('+966 50 000');
  expect(await leftToRight(page, 'عصير')).toBe('لم 250 ريصع');
  expect(await leftToRight(page, '١٬٢٣٤٫٥٠')).toContain('١٬٢٣٤٫٥٠');
  expect(await leftToRight(page, '٧٥٫٠٠')).toMatch(/٧٥٫٠٠-$/);

  const [joined, apart] = await page.evaluate(() => {
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = getComputedStyle(document.body).font;
    return ['عصير', [...'عصير'].join('\u200c')].map((word) => pen.measureText(word).width);
  });
  expect(joined).toBeLessThan(apart! * 0.9);
});
