import { test as base, type Page } from '@playwright/test';
import type { ApiClient } from './api-client';
import { DEMO, type ServerOptions, startServer, type TestServer } from './server';

export { expect } from '@playwright/test';
export { DEMO };

interface TestFixtures {
  /** Set with `test.use({ serverOptions: { data: 'empty' } })`. */
  serverOptions: ServerOptions | 'shared';
  /** The test's own server, or the worker's under `serverOptions: 'shared'`. It is the base URL. */
  server: TestServer;
  /** The sample company's admin. */
  office: ApiClient;
}

interface WorkerFixtures {
  sharedServer: () => Promise<TestServer>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { option: true }],

  sharedServer: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      let started: Promise<TestServer> | undefined;
      await use(() => (started ??= startServer()));
      await (await started)?.close();
    },
    { scope: 'worker' },
  ],

  async server({ serverOptions, sharedServer }, use, testInfo) {
    const shared = serverOptions === 'shared';
    const server = await (shared ? sharedServer() : startServer(serverOptions));
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.log });
    }
    if (!shared) await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  office: async ({ server }, use) => use(await server.apiAs(DEMO.admin)),
});

/** Waits for the hosted sign-in page, in any language, and sends its form. */
export async function fillSignIn(
  page: Page,
  email: string,
  password: string = DEMO.password,
): Promise<void> {
  await page.waitForURL('**/sign-in/*');
  await page.locator('#email').fill(email);
  await page.locator('#password').fill(password);
  await page.locator('button[type=submit]').click();
}
