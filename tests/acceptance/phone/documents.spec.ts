import { randomUUID } from 'node:crypto';
import { expect, type Phone, SAMPLE, test } from './fixtures';
import { readPdf, savedPdf } from './pdf';

/** Chromium on Linux has no share sheet. This one takes files, as a phone's does, and keeps them. */
const SHARE_SHEET = `
  navigator.canShare = ({ files }) => files.every((file) => file.type === 'application/pdf');
  navigator.share = async ({ files: [file] }) => {
    window.shared = { name: file.name, bytes: [...new Uint8Array(await file.arrayBuffer())] };
  };`;

async function awaited<T>(phone: Phone, global: string): Promise<T> {
  await expect.poll(() => phone.page.evaluate(`Boolean(window.${global})`)).toBe(true);
  return phone.page.evaluate<T>(`window.${global}`);
}

async function openedLink(phone: Phone, button: string): Promise<URL> {
  await phone.page.evaluate('window.opened = null; window.open = (url) => void (opened = url)');
  await phone.tap(button);
  return new URL(await awaited<string>(phone, 'opened'));
}

test('check 10: WhatsApp is offered the invoice as a PDF, offline', async ({ phone }) => {
  await phone.goOffline();
  await phone.bookOrder();
  const number = await phone.byId('document-number').innerText();
  await expect(phone.byId('document-total')).toHaveText('Rs 234.00');
  await phone.expectAccessible();

  await phone.page.evaluate(`{${SHARE_SHEET}}`);
  await phone.tap('WhatsApp');
  const { name, bytes } = await awaited<{ name: string; bytes: number[] }>(phone, 'shared');
  const { pages } = await readPdf(name, Uint8Array.from(bytes));
  expect(name).toBe(`invoice-${number}.pdf`);
  expect(pages).toHaveLength(1);
  for (const words of [
    'Ravi Kinara Distributors',
    number,
    SAMPLE.shop,
    SAMPLE.product,
    'Total Rs 234.00',
    'Previous balance Rs 500.00',
    'New balance Rs 734.00',
  ]) {
    expect(pages[0]).toContain(words);
  }
});

test('without a share sheet the PDF is saved, and an email is begun beside it', async ({
  phone,
}) => {
  await phone.receivePayment('200');
  const receipt = await savedPdf(phone, 'Share PDF');
  expect(receipt.pages[0]).toContain('Received Rs 200.00');
  await expect(phone.toast).toHaveText('PDF saved to your files');

  const mail = await openedLink(phone, 'Email');
  expect(mail.protocol).toBe('mailto:');
  expect(mail.searchParams.get('body')).toContain(SAMPLE.shop);

  await phone.tap('Print');
  await expect(phone.page.frameLocator('iframe').locator('h1')).toHaveText('Receipt');
});

test('T8: a long statement names shop, period and balance, and repeats its heading on each page', async ({
  newPhone: phone,
  office,
}) => {
  const name = 'Ali & Sons <b>#1</b>?';
  await office.save('customers', SAMPLE.shopId, { name });
  const commands = Array.from({ length: 45 }, (_, i) => ({
    id: randomUUID(),
    kind: 'adjustment.post',
    payload: { customerId: SAMPLE.shopId, amountMinor: 100, note: `Crate ${i + 1}.` },
  }));
  await office.ok('POST', '/api/commands', { commands });
  await phone.signIn();
  await phone.goOffline();
  await phone.openShop(name);
  await phone.tap('Share statement');
  await phone.button('Share PDF').waitFor();
  await phone.expectAccessible();

  const { pages } = await savedPdf(phone, 'Share PDF');
  expect(pages[0]).toContain(name);
  expect(pages[0]).toMatch(/From \d+ \w+ \d{4} To \d+ \w+ \d{4} Balance due Rs 545\.00/);
  const withRows = pages.filter((page) => page.includes('Crate'));
  expect(withRows.length).toBeGreaterThan(1);
  for (const page of withRows) expect(page).toContain('Date Details Debit Credit Balance');
  expect(new Set(pages.join().match(/Crate \d+\./g)).size).toBe(45);
  expect(pages.join().match(/Crate \d+\./g)).toHaveLength(45);

  const message = await openedLink(phone, 'Send summary as text');
  expect(message.searchParams.get('text')).toMatch(
    /Ali & Sons <b>#1<\/b>\?[^]*Balance due: Rs\s545\.00/,
  );
});

test('an invoice is voided with a reason, and its balance comes back', async ({ phone }) => {
  await phone.goOffline();
  await phone.bookOrder();
  await phone.tap('Void invoice');
  await phone.answer('Wrong shop');
  await phone.answer('Void invoice');
  await expect(phone.byId('document')).toContainText('Void');
  await expect(phone.button('Void invoice')).toBeHidden();
  await phone.goOnline();
  await phone.syncNow();
  await phone.openShop();
  await expect(phone.byId('balance')).toContainText('500.00');
});

test('the first PDF in Arabic, made while its fonts are new, is as full as the next', async ({
  phone,
}) => {
  await phone.chooseLanguage('العربية');
  await phone.openShop();
  await phone.tap('مشاركة الكشف');
  const first = await savedPdf(phone, /PDF/);
  await expect(phone.button(/PDF/)).toHaveAttribute('aria-busy', 'false');
  const second = await savedPdf(phone, /PDF/);
  expect(first.size / second.size).toBeCloseTo(1, 2);
});
