import { gtinCheckDigit } from '@fob/domain';
import { expect, it } from 'vitest';
import { findUserByEmail } from '../books/directory';
import { verify } from '../index';
import { describeEachDatabase } from '../testing';
import { sampleProducts, SCHEMES } from './catalog';
import { SAMPLE_COMPANY_ID, SAMPLE_USERS, seedSampleCompany } from './index';
import { sampleShops } from './people';

it('has some 300 products with valid, distinct barcodes, and 150 differently named shops', () => {
  const products = sampleProducts();
  const barcodes = products.flatMap((p) => [p, ...p.packs]).map(({ barcode }) => barcode);
  expect(products.length).toBeGreaterThanOrEqual(300);
  expect(new Set(barcodes).size).toBe(barcodes.length);
  for (const code of barcodes) expect(`${gtinCheckDigit(code.slice(0, 12))}`).toBe(code[12]);
  expect(new Set(sampleShops().map(({ name }) => name)).size).toBe(150);
});

it('offers its schemes on the products that they name', () => {
  const names = SCHEMES.flatMap(({ offer }) =>
    sampleProducts()
      .filter(({ id }) => 'productId' in offer && offer.productId === id)
      .map(({ name }) => name),
  );
  expect(names).toEqual(['Subah Savera Danedar Tea 85 g', 'Ravi Fresh Mango Juice 250 ml']);
});

describeEachDatabase('the sample company', (open) => {
  it('is made once, with a month of trade and books that add up', async () => {
    const office = await open();
    await seedSampleCompany(office);
    await seedSampleCompany(office);

    const orders = await office.db.selectFrom('orders').select('day').execute();
    expect(orders.length).toBeGreaterThan(400);
    expect(orders.length).toBeLessThan(560);
    expect(new Set(orders.map(({ day }) => day)).size).toBeGreaterThanOrEqual(25);
    expect(await verify(office, SAMPLE_COMPANY_ID)).toEqual([]);
    expect((await findUserByEmail(office, SAMPLE_USERS.inactive.email))?.user.active).toBe(false);
  });
});
