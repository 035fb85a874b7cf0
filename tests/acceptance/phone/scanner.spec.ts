import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumPath } from '../../support/chromium';
import { type Scene, writeBarcodeFilm } from './barcode-film';
import { expect, type Phone, SAMPLE, test } from './fixtures';

const FILM = join(tmpdir(), `fob-barcodes-${process.pid}.y4m`);
const UNKNOWN = '2099999999998';

test.use({
  launchOptions: {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${FILM}`],
  },
});

test.afterEach(() => rm(FILM, { force: true }));

async function scan(phone: Phone, ...scenes: Scene[]) {
  await writeBarcodeFilm(FILM, scenes);
  await phone.page.context().grantPermissions(['camera']);
  await phone.tap('Scan');
}

async function scanByWedge(phone: Phone, code: string) {
  await phone.page.keyboard.type(code);
  await phone.page.keyboard.press('Enter');
}

test('check 6: scanning a barcode twice, offline, makes one line of 2', async ({ phone }) => {
  await phone.goOffline();
  await phone.openCart();
  await scan(phone, [SAMPLE.barcode, 1]);
  await expect(phone.quantity(SAMPLE.product)).toHaveValue('1');
  await expect(phone.byId('total')).toHaveText('Rs 117.00');
  await phone.tap('Turn the torch on');
  await expect(phone.button('Turn the torch off')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Done');

  await phone.tap('Scan');
  await expect(phone.quantity(SAMPLE.product)).toHaveValue('2');
  await phone.tap('Done');
  await expect(phone.byId('product')).toHaveCount(1);
  await expect(phone.quantity(SAMPLE.product)).toHaveValue('2');
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
});

test('check 7: an unknown barcode is said to be unknown, and changes nothing', async ({
  phone,
}) => {
  await phone.openCart();
  await phone.setQuantity(SAMPLE.product, 2);
  await scan(phone, [UNKNOWN, 1]);
  await expect(phone.page.getByRole('alert')).toHaveText('Barcode not in catalog');
  await phone.tap('Done');
  await expect(phone.byId('product')).toHaveCount(1);
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
});

test('check 8: without the camera, search and Settings are offered', async ({ phone }) => {
  await writeBarcodeFilm(FILM, [[SAMPLE.barcode, 1]]);
  await phone.page.context().grantPermissions([]);
  await phone.openCart();
  await phone.tap('Scan');
  await expect(phone.text('The camera is not allowed')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Open Settings');
  await expect(phone.text(/allow the camera\.$/)).toBeVisible();

  await phone.tap('Search by name');
  await expect(phone.page.getByLabel('Search products')).toBeFocused();
  await expect(phone.byId('total')).toHaveText('Rs 0.00');
});

test('T4: a barcode that is held, taken away and shown again counts twice', async ({ phone }) => {
  await phone.openCart();
  // The unknown code marks the film's end, and is long enough that the film never starts again.
  await scan(phone, [SAMPLE.barcode, 4], [null, 4], [SAMPLE.barcode, 3], [UNKNOWN, 40]);
  await expect(phone.page.getByRole('alert')).toHaveText('Barcode not in catalog', {
    timeout: 40_000,
  });
  await expect(phone.byId('total')).toHaveText('Rs 234.00');
});

test('T3 and M5: a wedge scanner adds pieces and cartons, and asks when a code is shared', async ({
  newPhone: phone,
  office,
}) => {
  const carton = {
    name: 'Carton',
    factor: 24,
    priceMinor: 115_000,
    barcode: '2911111111113',
    groupPrices: {},
  };
  await office.save('products', 'soap', {
    sku: 'SOAP',
    name: 'Soap',
    priceMinor: 5000,
    barcode: '036602301467',
    packs: [carton],
  });
  await office.save('products', 'twin', {
    sku: 'TWIN',
    name: 'Twin',
    priceMinor: 700,
    barcode: SAMPLE.barcode,
  });
  await phone.signIn();
  await phone.openCart();
  await phone.page.getByLabel('Search products').click();

  for (const code of ['0036602301467', '036602301467', carton.barcode])
    await scanByWedge(phone, code);
  await expect(phone.byId('total')).toHaveText('Rs 1,250.00');
  await scanByWedge(phone, UNKNOWN);
  await expect(phone.toast).toHaveText('Barcode not in catalog');

  await scanByWedge(phone, SAMPLE.barcode);
  await expect(phone.heading('Which product is it?')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/^Twin/);
  await phone.reviewCart();
  await expect(phone.byId('product')).toHaveText([/^Soap/, /^Twin/]);
  await expect(phone.quantity('Soap')).toHaveValue('2');
  await expect(phone.quantity('Soap, Carton')).toHaveValue('1');

  // A code scanned while a quantity has the keyboard must not be taken for a quantity.
  await phone.quantity('Soap').click();
  await expect.poll(() => phone.page.evaluate('document.activeElement.selectionStart')).toBe(0);
  await scanByWedge(phone, SAMPLE.barcode);
  await expect(phone.toast).toContainText('The most you can enter');
  await expect(phone.byId('total')).toHaveText('Rs 1,257.00');
});
