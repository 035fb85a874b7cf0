// Draws the README's pictures from the sample company. Usage: npm run screenshots
import { chromium } from '@playwright/test';
import { Phone } from '../acceptance/phone/phone';
import { chromiumPath } from './chromium';
import { startServer } from './server';

const SHOP = 'Bismillah Karyana';

const server = await startServer();
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  const page = await browser.newPage({ baseURL: server.url, deviceScaleFactor: 2 });
  const phone = await new Phone(page).signIn();
  const shoot = async (name: string) => {
    // Fonts load when a name first needs them.
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  };

  await phone.openRoute();
  await shoot('route');
  await phone.tap(`New order: ${SHOP}`);
  await phone.tap(/^Repeat last order/);
  await shoot('cart');
  await phone.book();
  await phone.byId('document-number').waitFor();
  await shoot('invoice');
  await phone.tab('Reports');
  await phone.tap('7 days');
  await phone.chooseLanguage('اردو');
  await phone.tab('Reports');
  await shoot('reports-urdu');
} finally {
  await browser.close();
  await server.close();
}
