import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Device, openDevice, queries, type SubmissionOf } from '@fob/device';
import { openSqliteFile, sqliteDialect, VirtualClock } from '@fob/device/testing';
import { bookingOf, type CartEntry, type CommandKind, type CommandOf } from '@fob/domain';
import { type Company, type Id, quoteCart } from '@fob/domain';
import { type Actor, localSyncApi, type Office, openOffice } from '@fob/office';
import { openSqlite } from '@fob/office/node';
import { createFixture, type Fixture, TEST_NOW } from '@fob/office/testing';
import { type SyncApi, SyncFailure, type SyncRequest, type SyncResponse } from '@fob/protocol';
import Database from 'better-sqlite3';
import { onTestFinished } from 'vitest';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export type Cart = Record<Id, number> | CartEntry[];

/** Stands between a phone and the office. `deliver` runs the request there. */
export type Link = (
  deliver: () => Promise<SyncResponse>,
  request: SyncRequest,
) => Promise<SyncResponse>;

export const ONLINE: Link = (deliver) => deliver();
export const OFFLINE: Link = () => Promise.reject(new SyncFailure('offline'));
export const LOSES_REPLIES: Link = async (deliver) => {
  await deliver();
  throw new SyncFailure('offline');
};

/** Goes offline after so many replies. */
export function cutAfter(replies: number): Link {
  let left = replies;
  return (deliver, request) => (left-- > 0 ? deliver() : OFFLINE(deliver, request));
}

/** A real device on a database file. */
export class Phone {
  device!: Device;
  database!: Database.Database;
  link = ONLINE;
  /** Takes the place of the whole link, for tests of the HTTP layer. */
  api?: SyncApi;
  beforeStatement?: (sql: string) => void;
  readonly requests: SyncRequest[] = [];

  constructor(
    private readonly field: Field,
    readonly actor: Actor,
    readonly path: string,
  ) {}

  async open(): Promise<void> {
    const office = () => localSyncApi(this.field.office, this.actor);
    const reach = <T>(call: () => Promise<T>) =>
      this.link === OFFLINE ? Promise.reject(new SyncFailure('offline')) : call();
    this.database = openSqliteFile(this.path);
    this.device = await openDevice({
      dialect: sqliteDialect(this.database, (sql) => this.beforeStatement?.(sql)),
      userId: this.actor.id,
      clock: this.field.clock,
      api: {
        sync: (request) => {
          this.requests.push(request);
          return this.api?.sync(request) ?? this.link(() => office().sync(request), request);
        },
        statement: (customerId, range) => reach(() => office().statement(customerId, range)),
        tradeByDay: (range) => reach(() => office().tradeByDay(range)),
      },
    });
  }

  /** Ends the app without a word, and starts it again. */
  async kill(): Promise<void> {
    this.database.close();
    await this.open();
  }

  /** Throws if it is refused. */
  async act<K extends CommandKind>(
    kind: K,
    payload: SubmissionOf<K>['payload'],
    id: Id = randomUUID(),
  ): Promise<CommandOf<K>> {
    const result = await this.device.submit({ id, kind, payload });
    if (!result.ok) throw new Error(`${kind} was refused: ${JSON.stringify(result.reason)}`);
    return result.command;
  }

  async booking(customerId: Id, cart: Cart): Promise<SubmissionOf<'order.book'>['payload']> {
    const entries = Array.isArray(cart)
      ? cart
      : Object.entries(cart).map(([productId, units]) => ({ productId, qtyMilli: units * 1000 }));
    const ids = entries.map(({ productId }) => productId);
    const { book, products } = (await this.device.read(queries.cartPrices(customerId, ids)))!;
    return bookingOf(book, quoteCart(book, entries, (id) => products.get(id)?.product).quote);
  }

  async book(customerId: Id, cart: Cart, id?: Id): Promise<CommandOf<'order.book'>> {
    return this.act('order.book', await this.booking(customerId, cart), id);
  }

  pay(customerId: Id, amountMinor: number): Promise<CommandOf<'payment.receive'>> {
    return this.act('payment.receive', { customerId, amountMinor, method: 'cash' });
  }

  async balance(customerId: Id): Promise<number | undefined> {
    return (await this.device.read(queries.account(customerId)))?.balanceMinor;
  }

  /** Throws unless the office was reached. */
  async sync(): Promise<void> {
    this.link = ONLINE;
    const { problem } = await this.device.sync.now();
    if (problem) throw new Error(`The sync ended early: ${problem}`);
  }

  /** One attempt over a bad link. */
  async attempt(link: Link): Promise<void> {
    this.link = link;
    await this.device.sync.now();
  }
}

/** The office's test company, with real phones, on one virtual clock. */
export class Field {
  office!: Office;
  fx!: Fixture;
  private database!: Database.Database;
  private readonly folder = mkdtempSync(join(tmpdir(), 'fob-sync-'));
  private readonly phones: Phone[] = [];

  private constructor(
    readonly clock: VirtualClock,
    private readonly pageChars?: number,
  ) {}

  static async open(
    options: { company?: Partial<Company>; now?: number; pageChars?: number } = {},
  ): Promise<Field> {
    const field = new Field(new VirtualClock(options.now ?? TEST_NOW), options.pageChars);
    await field.startOffice(new Database(':memory:'));
    field.fx = await createFixture(field.office, options.company);
    onTestFinished(() => field.close());
    return field;
  }

  /** Signed in, with its first download done unless `synced` is false. */
  async phone(actor = this.fx.booker, { synced = true } = {}): Promise<Phone> {
    const phone = new Phone(this, actor, join(this.folder, `${this.phones.length}.db`));
    this.phones.push(phone);
    await phone.open();
    if (synced) await phone.sync();
    return phone;
  }

  backup(): Buffer {
    return this.database.serialize();
  }

  async restore(backup: Buffer): Promise<void> {
    await this.office.close();
    await this.startOffice(new Database(backup));
    Object.assign(this.fx, { office: this.office });
  }

  close(): void {
    for (const phone of this.phones) phone.database.close();
    this.database.close();
    rmSync(this.folder, { recursive: true, force: true });
  }

  private async startOffice(database: Database.Database): Promise<void> {
    this.database = database;
    const { clock, pageChars } = this;
    this.office = await openOffice({
      ...openSqlite(database),
      now: clock.now,
      randomBytes,
      pageChars,
    });
  }
}
