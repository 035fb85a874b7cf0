import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO, fillSignIn } from '../../support/fixtures';

/** Text is typed, a boolean sets a switch or box, and `{ choose }` picks from a list. */
export type FieldValue = string | boolean | { choose: string | string[] };

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The back office as a clerk uses it: by the words on the screen. */
export class ConsolePage {
  constructor(readonly page: Page) {}

  async signIn(email: string = DEMO.admin, password?: string, path = '/'): Promise<this> {
    await this.page.goto(`/office${path}`);
    await fillSignIn(this.page, email, password);
    await expect(this.menu).toBeVisible();
    return this;
  }

  get menu(): Locator {
    return this.page.getByRole('navigation').filter({ has: this.page.getByRole('group') });
  }

  get title(): Locator {
    return this.page.getByRole('heading', { level: 1 });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  /** The open dialog, or else the page's own content. */
  get front(): Locator {
    return this.page.locator('[role=dialog], body:not(:has([role=dialog])) main');
  }

  async open(path: string): Promise<void> {
    await this.page.goto(`/office${path}`);
    await expect(this.title).toBeVisible();
  }

  async goTo(menuEntry: string): Promise<void> {
    await this.menu.getByRole('link', { name: menuEntry }).click();
  }

  async switchLanguage(name: 'English' | 'اردو' | 'العربية'): Promise<void> {
    await this.page.getByRole('button', { name: /^(English|اردو|العربية)$/ }).click();
    const reloaded = this.page.waitForEvent('load');
    await this.page.getByRole('menuitem', { name }).click();
    await reloaded;
    await expect(this.menu).toBeVisible();
  }

  /** A button, or a link that looks like one. */
  button(name: string, within: Locator = this.front): Locator {
    const named = { name, exact: true };
    return within.getByRole('button', named).or(within.getByRole('link', named));
  }

  async press(name: string, within?: Locator): Promise<void> {
    await this.button(name, within).click();
  }

  row(text: string | RegExp): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  section(title: string): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  toast(text: string | RegExp): Locator {
    return this.page.locator('.MuiSnackbar-root').filter({ hasText: text });
  }

  /** Of several with one label, as in rows of inputs, the last. */
  field(label: string): Locator {
    const labelled = this.front.getByLabel(new RegExp(`^${escaped(label)}[\\s*]*$`));
    return labelled.and(this.page.locator('input, textarea, [role=combobox]')).last();
  }

  async fill(values: Record<string, FieldValue>): Promise<void> {
    for (const [label, value] of Object.entries(values)) {
      const field = this.field(label);
      if (typeof value === 'string') await field.fill(value);
      else if (typeof value === 'boolean') await field.setChecked(value);
      else for (const option of [value.choose].flat()) await this.choose(field, option);
    }
  }

  private async choose(field: Locator, option: string): Promise<void> {
    await field.click();
    if (await field.evaluate((element) => element.tagName === 'INPUT')) await field.fill(option);
    await this.page.getByRole('option', { name: option }).first().click();
    await expect(this.page.getByRole('listbox')).toBeHidden();
  }

  /** Fills the form in front, sends it, and waits until the books have taken it. */
  async save(values: Record<string, FieldValue> = {}): Promise<void> {
    await this.fill(values);
    const inDialog = await this.dialog.isVisible();
    const answer = this.page.waitForResponse('**/api/commands');
    await this.front.locator('button[type=submit]').click();
    const response = await answer;
    expect(response.status(), await response.text()).toBe(200);
    if (inDialog) await expect(this.dialog).toBeHidden();
    else await expect(this.toast(/./)).toBeVisible();
  }

  /** Fills the form in front, sends it, and expects these words beside these fields. */
  async refuse(
    values: Record<string, FieldValue>,
    complaints: Record<string, string | RegExp>,
  ): Promise<void> {
    await this.fill(values);
    await this.front.locator('button[type=submit]').click();
    for (const [label, complaint] of Object.entries(complaints)) {
      await expect(this.field(label)).toHaveAccessibleDescription(complaint);
    }
  }

  async download(button: string): Promise<{ name: string; bytes: Buffer }> {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.press(button)]);
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  /** Types into the price grid. `product` is "Name" or "Name, Pack". */
  async setPrice(product: string, column: string, price: string): Promise<void> {
    const cell = this.priceCell(product, column);
    await cell.fill(price);
    const answer = this.page.waitForResponse('**/api/commands');
    await cell.press('Enter');
    expect((await answer).status()).toBe(200);
  }

  priceCell(product: string, column: string): Locator {
    return this.page.getByRole('textbox', { name: `${product}: ${column}`, exact: true });
  }
}
