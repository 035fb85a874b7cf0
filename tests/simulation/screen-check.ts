import { type Device, queries, type Query, type QueueItem } from '@fob/device';
import { type Id, type Minor, sumOf } from '@fob/domain';
import { ROUTE_IDS } from './company';
import type { Phone } from './phone';
import type { Run } from './run';
import type { Server } from './server';
import { dayKey, type Deed, type Heard, Tally } from './tally';

type Read = <R>(query: Query<R>) => Promise<R>;

/** Holds that say that someone else's command had the effect, so this one's must not show. */
const CONTESTED = ['already_delivered', 'excess_return'];

const NAMED_DOCUMENTS = { orderId: 'orders', invoiceId: 'invoices', entryId: 'ledger' };

/** The routes' balances are checked after every change; shops, register and report after some. */
const CLOSE_LOOK_CHANCE = 0.06;

function showsEffects({ state, reason }: QueueItem): boolean {
  return (
    state === 'pending' ||
    state === 'failed' ||
    (state === 'held' && !CONTESTED.includes(reason?.code ?? ''))
  );
}

/**
 * Watches a phone's screens through their own live queries. After every change, each amount must
 * be what the office had at the phone's cursor, plus the phone's unsettled work, each counted once.
 */
export class ScreenCheck {
  /** What the screens stand on. It stays the same while the phone starts over without a cursor. */
  memory: { heard: Heard[]; unsettled: Deed[] } = { heard: [], unsettled: [] };

  constructor(
    private readonly run: Run,
    private readonly server: Server,
    private readonly phone: Phone,
  ) {}

  watch(device: Device): void {
    const screens: Query<void> = {
      key: 'screens',
      // One turn at the database for all of them, so that they see the same moment.
      run: ({ read, api }) =>
        read((reading) => this.check((query) => query.run({ api, read: (job) => job(reading) }))),
    };
    const unsubscribe = device.sync.subscribe(({ ready }) => {
      if (!ready) return;
      unsubscribe();
      device.watch(screens, () => undefined, this.run.onError);
    });
  }

  private async check(read: Read): Promise<void> {
    const tally = this.expected(await read(queries.queue()));
    const routes = await read(queries.routes());
    if (!tally) return;
    const shops = this.phone.disk.rows<{ id: Id; routeId: Id }>(
      'select id, routeId from customers',
    );
    for (const { route, balanceMinor } of routes) {
      const owed = (shop: (typeof shops)[0]) =>
        (shop.routeId === route.id && tally.balances.get(shop.id)) || 0;
      this.expect(`the balance of route ${route.id}`, balanceMinor, sumOf(shops, owed));
    }
    if (this.run.dice.chance(CLOSE_LOOK_CHANCE)) await this.lookCloser(read, tally);
  }

  private expect(what: string, shown: Minor, wanted: Minor = 0): void {
    this.run.expectEqual(`On ${this.phone.name}, ${what}`, shown, wanted);
  }

  private async lookCloser(read: Read, tally: Tally): Promise<void> {
    const route = await read(queries.routeShops(this.run.dice.pick(ROUTE_IDS)));
    for (const { customer, balanceMinor } of route?.shops ?? []) {
      this.expect(`the balance of ${customer.id}`, balanceMinor, tally.balances.get(customer.id));
    }
    const { company, today } = await read(queries.profile());
    if (today < company.historyFrom) return;
    const key = dayKey(this.phone.actor.id, today);
    const { collectedMinor, amendment } = await read(queries.register());
    this.expect(
      'the cash collected',
      collectedMinor + (amendment?.collectedMinor ?? 0),
      tally.cash.get(key),
    );
    const { totals } = await read(queries.report({ from: today, to: today }));
    this.expect('the day’s expenses', totals.expensesMinor, tally.expenses.get(key));
    if (this.memory.unsettled.some((deed) => this.creditsShopThatLeft(deed))) return;
    this.expect('the day’s sales', totals.salesMinor, tally.sales.get(key));
  }

  /** Other users' credit notes leave with the shop, so the phone can only estimate this one's. */
  private creditsShopThatLeft({ kind, payload }: Deed): boolean {
    if (kind !== 'invoice.return' && kind !== 'invoice.void') return false;
    const left =
      'select 1 from invoices where id = ? and customerId not in (select id from customers)';
    return this.phone.disk.rows(left, payload.invoiceId).length > 0;
  }

  /** Undefined while two different commands go by one id, until the office reports the conflict. */
  private expected(queue: QueueItem[]): Tally | undefined {
    this.remember(queue);
    const { heard, unsettled } = this.memory;
    const byId = new Map(unsettled.map((deed) => [deed.id, deed]));
    if (heard.some(({ deed }) => (byId.get(deed.id) ?? deed) !== deed)) return undefined;
    const shown = unsettled.filter((deed) => this.holdsDocumentOf(deed));
    const tally = new Tally(heard.filter(({ deed }) => !byId.has(deed.id)));
    for (const deed of shown) tally.count(deed);
    return tally;
  }

  private remember(queue: QueueItem[]): void {
    const deedOf = ({ command }: QueueItem): Deed => this.run.deed(command.id, command.at)!;
    // A rejection by the office is the office's own work, which a restore may lose.
    const ruledOut = queue.filter(
      ({ state, reason }) => state === 'rejected' && reason?.code !== 'office_rejected',
    );
    for (const item of ruledOut) this.phone.rejected.add(deedOf(item));
    const unsettled = queue.filter((item) => !item.resent && showsEffects(item)).map(deedOf);
    const cursor = this.phone.disk.rows<{ cursor: string | null }>('select cursor from phone')[0]
      ?.cursor;
    this.memory = cursor
      ? { heard: this.server.heardAt.get(cursor) ?? [], unsettled }
      : { ...this.memory, unsettled: [...new Set([...this.memory.unsettled, ...unsettled])] };
  }

  /** A delivery, a return or a void can show only while the phone has the document that it names. */
  private holdsDocumentOf({ kind, payload }: Deed): boolean {
    if (kind === 'payment.receive') return true;
    return Object.entries(NAMED_DOCUMENTS).every(([field, table]) => {
      const id = Reflect.get(payload, field) as Id | undefined;
      return !id || this.phone.disk.rows(`select 1 from ${table} where id = ?`, id).length > 0;
    });
  }
}
