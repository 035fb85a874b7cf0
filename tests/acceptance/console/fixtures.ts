import type { ApiClient, Json } from '../../support/api-client';
import { test as base } from '../../support/fixtures';
import { ConsolePage } from './console-page';

export { DEMO, expect, fillSignIn } from '../../support/fixtures';

export const test = base.extend<{ desk: ConsolePage }>({
  /** The console, signed in as the sample company's admin. */
  desk: async ({ page }, use) => use(await new ConsolePage(page).signIn()),
});

/** What the books hold, read past the pages. */
export async function rowsOf(
  office: ApiClient,
  list: string,
  filter: object = {},
): Promise<Json[]> {
  const query = new URLSearchParams({ filter: JSON.stringify(filter), limit: '1000' });
  return (await office.ok('GET', `/api/lists/${list}?${query}`)).items;
}
