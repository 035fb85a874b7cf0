import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO, fillSignIn } from '../../support/fixtures';

/** A small phone, on which anything too wide shows. */
export const PHONE_SCREEN = { width: 320, height: 640 };

/** From the sample company: a retail shop that owes 500, and a product of 100 plus 17% tax. */
export const SAMPLE = {
  route: 'Gulberg',
  shop: 'Madina General Store',
  shopId: 'c-1',
  product: 'Chaskaa Zeera Biscuits Family Pack',
  productId: 'p-1',
  barcode: '2900000000018',
} as const;

export type Tab = 'Routes' | 'Deliveries' | 'Cash' | 'Reports' | 'Settings';
export type Language = 'English' | 'اردو' | 'العربية';

export interface Order {
  route?: string;
  shop?: string;
  /** Quantities by product name. */
  goods?: Record<string, number>;
}

const BACK = /^(Back|واپس|رجوع)$/;

/** The phone app's web build, as a salesman uses it. Steps that name a label need English. */
export class Phone {
  constructor(public page: Page) {}

  /** Only on the screen in view: the ones under it are still in the document. */
  byId(testId: string): Locator {
    return this.page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *):visible`);
  }

  text(text: string | RegExp): Locator {
    const inView = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text).and(inView);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  tap(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  /** Presses a button of the sheet or question in front. */
  answer(name: string): Promise<void> {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Opens the row of this kind (route, shop, order…) that has the text. */
  openRow(testId: string, text: string): Promise<void> {
    return this.byId(testId).filter({ hasText: text }).getByRole('button').first().click();
  }

  get badge(): Locator {
    return this.byId('sync-badge');
  }

  get toast(): Locator {
    return this.page.getByTestId('toast').filter({ hasText: /./ });
  }

  async open(): Promise<this> {
    await this.page.setViewportSize(PHONE_SCREEN);
    await this.page.goto('/app/');
    return this;
  }

  /** From the sign-in screen, through the hosted page. It does not wait for the outcome. */
  async submitSignIn(email: string, password?: string): Promise<void> {
    await this.tap('Sign in');
    await fillSignIn(this.page, email, password);
  }

  /** Opens the app, signs in and waits for the first download. */
  async signIn(email: string = DEMO.booker, password?: string): Promise<this> {
    await this.open();
    await this.submitSignIn(email, password);
    await this.byId('tab-Settings').waitFor();
    return this;
  }

  async trySample(): Promise<this> {
    await this.open();
    await this.tap('Try with sample data');
    await this.byId('tab-Settings').waitFor({ timeout: 90_000 });
    return this;
  }

  /** Airplane mode, once the app has installed itself, as a phone's would have. */
  async goOffline(): Promise<void> {
    await expect.poll(() => this.page.evaluate('!!navigator.serviceWorker.controller')).toBe(true);
    await this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  /** Ends the app with no chance to save, and opens it again. `page` is then a new one. */
  async restart(): Promise<void> {
    const context = this.page.context();
    await this.page.close({ runBeforeUnload: false });
    this.page = await context.newPage();
    await this.open();
  }

  back(): Promise<void> {
    return this.tap(BACK);
  }

  /** Goes back to the tabs from wherever the app is, and opens one. */
  async tab(name: Tab): Promise<void> {
    const tab = this.byId(`tab-${name}`);
    const shown = tab.or(this.button(BACK)).first();
    for (await shown.waitFor(); !(await tab.isVisible()); await shown.waitFor()) await this.back();
    await tab.click();
  }

  /** Syncs by hand, and ends on the Settings tab. */
  async syncNow(): Promise<void> {
    await this.tab('Settings');
    const sync = this.button(/^Sync now/);
    await Promise.all([this.page.waitForResponse('**/sync'), sync.click()]);
    await expect(this.toast).toHaveText('Everything is up to date.');
  }

  /** Ends on the Settings tab. */
  async chooseLanguage(language: Language): Promise<void> {
    await this.tab('Settings');
    const choice = this.page.getByRole('radio', { name: language });
    await choice.click();
    await expect(choice).toBeChecked();
  }

  async openRoute(route: string = SAMPLE.route): Promise<void> {
    await this.tab('Routes');
    await this.openRow('route', route);
  }

  async openShop(shop: string = SAMPLE.shop, route?: string): Promise<void> {
    await this.openRoute(route);
    await this.openRow('shop', shop);
  }

  async openCart(shop: string = SAMPLE.shop, route?: string): Promise<void> {
    await this.openRoute(route);
    await this.tap(`New order: ${shop}`);
  }

  /** Finds a product in the open cart, and types its quantity. */
  async setQuantity(product: string, quantity: number): Promise<void> {
    await this.page.getByLabel('Search products').fill(product);
    const row = this.byId('product').filter({ hasText: product }).first();
    await row.getByRole('textbox').first().fill(String(quantity));
  }

  /** The number in a stepper: a product's name, then its pack's after a comma. */
  quantity(name: string): Locator {
    return this.field(`Quantity: ${name}`);
  }

  reviewCart(): Promise<void> {
    return this.page.getByRole('checkbox', { name: 'In cart' }).check();
  }

  /** Books the open cart, and waits for the screen that follows. */
  async book(): Promise<void> {
    await this.tap('Book');
    await expect(this.button('Book')).toBeHidden();
  }

  /** By default, 2 of the sample product for the sample shop, which come to 234.00. */
  async bookOrder({ route, shop, goods = { [SAMPLE.product]: 2 } }: Order = {}): Promise<void> {
    await this.openCart(shop, route);
    for (const [product, quantity] of Object.entries(goods))
      await this.setQuantity(product, quantity);
    await this.book();
  }

  /** From the sample shop. Ends on the receipt. */
  async receivePayment(amount: string, method: 'Cash' | 'Bank' | 'Cheque' = 'Cash'): Promise<void> {
    await this.openRoute();
    await this.tap(`Receive payment: ${SAMPLE.shop}`);
    await this.field('Amount').fill(amount);
    await this.page.getByRole('radio', { name: method }).click();
    await this.tap('Save payment');
    await this.byId('document-number').waitFor();
  }

  /** axe finds nothing serious on the screen in view, and nothing is wider than the phone. */
  async expectAccessible(): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
    expect(serious).toEqual([]);
    expect(await this.page.evaluate('document.body.scrollWidth - innerWidth')).toBeLessThanOrEqual(
      0,
    );
  }
}
