import type { ApiClient, Json } from '../../support/api-client';
import { expect, test as base } from '../../support/fixtures';
import { Phone, PHONE_SCREEN, SAMPLE } from './phone';

export { DEMO, expect, fillSignIn } from '../../support/fixtures';
export { Phone, SAMPLE } from './phone';

interface PhoneFixtures {
  /** A phone on which the app has never been opened. An uncaught error in it fails the test. */
  newPhone: Phone;
  /** The same phone, signed in as the sample company's booker. */
  phone: Phone;
}

export const test = base.extend<PhoneFixtures>({
  viewport: PHONE_SCREEN,

  async newPhone({ page, context }, use) {
    const uncaught: string[] = [];
    context.on('weberror', (error) => uncaught.push(String(error.error())));
    await use(new Phone(page));
    expect(uncaught).toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone.signIn()),
});

/** What the office holds for the sample shop, which starts with no orders. */
export async function ordersOfShop(office: ApiClient): Promise<Json[]> {
  return (await office.list('/orders')).filter(({ customerId }) => customerId === SAMPLE.shopId);
}
