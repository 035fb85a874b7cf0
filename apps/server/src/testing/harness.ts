import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Company } from '@fob/domain';
import type { Actor } from '@fob/office';
import { createFixture, type Fixture } from '@fob/office/testing';
import { afterAll, beforeAll, describe } from 'vitest';
import { ApiClient } from '../../../../tests/support/api-client';
import { createScratchDatabase } from '../../../../tests/support/postgres';
import { type Engine, ENGINES } from '../../../../tests/support/server';
import { signIn, type SignInOptions, type Tokens } from '../../../../tests/support/sign-in';
import { type RunningServer, startServer } from '../server';
import { type Environment, readSettings } from '../settings';
import { type Account, findAccount } from '../sign-in/accounts';
import { hashPassword, storePassword } from '../sign-in/passwords';
import { createIntegrationToken } from '../sign-in/sessions';
import { type SignInDb, signInDb } from '../sign-in/tables';
import { openStorage } from '../storage/open';

export { ApiClient, type Json } from '../../../../tests/support/api-client';
export { CookieBrowser, discover, openSignIn } from '../../../../tests/support/sign-in';

export const PASSWORD = 'چائے and biscuits';

const passwordHash = hashPassword(PASSWORD);

/** The real server on a loopback port, in the test's own process, so that its clock can be set. */
export class Harness {
  server!: RunningServer;

  get url(): string {
    return this.server.url;
  }

  get db(): SignInDb {
    return signInDb(this.server.services.office);
  }

  async start(engine: Engine, env: Environment = {}): Promise<() => Promise<void>> {
    const folder = await mkdtemp(join(tmpdir(), 'fob-http-'));
    const database = engine === 'postgres' ? await createScratchDatabase() : undefined;
    const own = { DATA_DIR: folder, DATABASE_URL: database?.url, PORT: '0', LOG_LEVEL: 'error' };
    const settings = readSettings({ ...own, ...env });
    const storage = await openStorage(settings);
    this.server = await startServer(storage, settings);
    return async () => {
      await this.server.stop();
      await storage.office.close();
      await database?.drop();
      await rm(folder, { recursive: true });
    };
  }

  /** The office's small test company, in which every user has `PASSWORD`. */
  async company(settings?: Partial<Company>): Promise<Fixture> {
    const fixture = await createFixture(this.server.services.office, settings);
    for (const actor of [fixture.admin, fixture.booker, fixture.otherBooker, fixture.driver]) {
      await storePassword(this.db, await this.account(actor), await passwordHash);
    }
    return fixture;
  }

  async account({ companyId, id }: Actor): Promise<Account> {
    return (await findAccount(this.server.services.office, { companyId, userId: id }))!;
  }

  async email(actor: Actor): Promise<string> {
    return (await this.account(actor)).user.email;
  }

  async signIn(actor: Actor, options?: SignInOptions): Promise<Tokens> {
    return signIn(this.url, await this.email(actor), PASSWORD, options);
  }

  with(token?: string): ApiClient {
    return new ApiClient(this.url, token);
  }

  async as(actor: Actor): Promise<ApiClient> {
    const { token } = await createIntegrationToken(this.db, await this.account(actor), 'Test');
    return this.with(token);
  }
}

/** A server for the enclosing suite. */
export function useServer(engine: Engine = 'sqlite', env?: Environment): Harness {
  const harness = new Harness();
  let close: () => Promise<void>;
  beforeAll(async () => void (close = await harness.start(engine, env)));
  afterAll(() => close());
  return harness;
}

export function describeEachServer(
  name: string,
  suite: (harness: Harness) => void,
  env?: Environment,
): void {
  describe.each(ENGINES)(`${name} (%s)`, (engine) => suite(useServer(engine, env)));
}
