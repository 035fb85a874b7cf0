import { randomUUID } from 'node:crypto';
import {
  bookingOf,
  type CartEntry,
  COMMAND_VERSION,
  type CommandKind,
  type CommandOf,
  type Company,
  dayOf,
  documentNumber,
  type EditableFields,
  type EditableTable,
  type Id,
  newCompany,
  type Payloads,
  quoteCart,
  RECORD_DEFAULTS,
  type Records,
  type Role,
  ruleOf,
  type TableName,
  type User,
  type Command,
  type Verdict,
} from '@fob/domain';
import { readBooks, readFacts, selectRecords } from '../books/books';
import { executeAll } from '../commands/execute';
import { sync } from '../feed/sync';
import type { Actor, Office } from '../office';
import { createCompany, writeCompany } from '../write-company';

type Unnumbered<K extends CommandKind> = Omit<Payloads[K], 'number'> & { number?: string };

/**
 * A small Pakistani company.
 * - Route `north`, of `booker` and `driver`, has the shops `madina` (group `retail`) and `karim`.
 * - Route `south`, of `otherBooker`, has `noor`.
 * - `tea` costs 100.00 with 17% tax, `soap` 100.00 (90.00 in `retail`), and `salt` 50.00.
 */
export class Fixture {
  readonly admin: Actor;
  readonly booker: Actor;
  readonly otherBooker: Actor;
  readonly driver: Actor;
  private sequence = 0;

  constructor(
    readonly office: Office,
    readonly company: Company,
  ) {
    const actor = (id: Id, role: Role): Actor => ({ companyId: company.id, id, role });
    this.admin = actor('admin', 'admin');
    this.booker = actor('booker', 'booker');
    this.otherBooker = actor('otherBooker', 'booker');
    this.driver = actor('driver', 'delivery');
  }

  get companyId(): Id {
    return this.company.id;
  }

  /** A command as a phone would make it now, numbered if its kind is. */
  command<K extends CommandKind>(kind: K, payload: Unnumbered<K>): CommandOf<K> {
    const at = this.office.now();
    const series = ruleOf({ kind }).series?.(payload);
    const number = series !== undefined && {
      number: documentNumber('TEST', series, ++this.sequence),
    };
    const day = dayOf(at, this.company.timeZone);
    const full = { ...number, ...payload } as Payloads[K];
    return { id: randomUUID(), kind, v: COMMAND_VERSION, at, day, payload: full };
  }

  /** An order on today's terms, for whole units by product id, or for cart entries. */
  async order(
    customerId: Id,
    cart: Record<Id, number> | CartEntry[],
  ): Promise<CommandOf<'order.book'>> {
    const entries = Array.isArray(cart)
      ? cart
      : Object.entries(cart).map(([productId, units]) => ({ productId, qtyMilli: units * 1000 }));
    const payload = await readFacts(this.office, this.companyId, (facts) => {
      const { company } = facts;
      const book = {
        company,
        customer: facts.get('customers', customerId) ?? {
          ...RECORD_DEFAULTS.customers,
          id: customerId,
        },
        day: dayOf(this.office.now(), company.timeZone),
        taxRates: facts.all('taxRates'),
        schemes: facts.all('schemes'),
      };
      return bookingOf(book, quoteCart(book, entries, (id) => facts.get('products', id)).quote);
    });
    return this.command('order.book', payload);
  }

  /** Sends commands from a phone's queue. */
  async send(actor: Actor, ...commands: Command[]): Promise<Verdict[]> {
    const { verdicts } = await sync(this.office, actor, { cursor: null, commands });
    return verdicts.map(([, verdict]) => verdict);
  }

  /** Acts as the admin at his desk, and throws if that is refused. */
  async act<K extends CommandKind>(kind: K, payload: Unnumbered<K>): Promise<Id> {
    const command = this.command(kind, payload) as Command;
    const result = await executeAll(this.office, this.admin, [{ command }]);
    if (!result.ok) throw new Error(`${kind} was refused: ${JSON.stringify(result.outcome)}`);
    return command.id;
  }

  async save<T extends EditableTable>(table: T, id: Id, fields: EditableFields<T>): Promise<void> {
    await this.act('record.save', { table, id, fields } as Payloads['record.save']);
  }

  async rows<T extends TableName>(table: T): Promise<Records[T][]> {
    const rows = await readBooks(this.office, this.companyId, (books) =>
      selectRecords(books, table),
    );
    return rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  async balance(customerId: Id): Promise<number> {
    const entries = (await this.rows('ledger')).filter((entry) => entry.customerId === customerId);
    return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
  }
}

export async function createFixture(
  office: Office,
  settings: Partial<Company> = {},
): Promise<Fixture> {
  const today = dayOf(office.now(), 'Asia/Karachi');
  const company = { ...newCompany(randomUUID(), 'Ravi Traders', 'PK', today), ...settings };
  const fixture = new Fixture(office, company);
  const user = ({ id, role }: Actor): User => {
    const email = `${id.toLowerCase()}@${company.id}.example`;
    return { id, name: id, email, role, locale: 'en', active: true };
  };
  const shop = RECORD_DEFAULTS.customers;
  const product = RECORD_DEFAULTS.products;

  await createCompany(office, { company, admin: user(fixture.admin) });
  await writeCompany(office, company.id, async (write) => {
    await write.put('users', [fixture.booker, fixture.otherBooker, fixture.driver].map(user));
    await write.put('routes', [
      { id: 'north', name: 'North', userIds: ['booker', 'driver'], beatDays: [] },
      { id: 'south', name: 'South', userIds: ['otherBooker'], beatDays: [] },
    ]);
    await write.put('priceGroups', [{ id: 'retail', name: 'Retail' }]);
    await write.put('taxRates', [{ id: 'gst', name: 'GST', percent: 17, changes: [] }]);
    await write.put('products', [
      { ...product, id: 'tea', sku: 'T1', name: 'Tea', priceMinor: 10_000, taxRateId: 'gst' },
      {
        ...product,
        id: 'soap',
        sku: 'S1',
        name: 'Soap',
        priceMinor: 10_000,
        groupPrices: { retail: 9000 },
      },
      { ...product, id: 'salt', sku: 'S2', name: 'Salt', priceMinor: 5000 },
    ]);
    await write.put('customers', [
      {
        ...shop,
        id: 'madina',
        name: 'Madina Store',
        routeId: 'north',
        position: 1,
        priceGroupId: 'retail',
      },
      { ...shop, id: 'karim', name: 'کریم سٹور', routeId: 'north', position: 2 },
      { ...shop, id: 'noor', name: 'Noor Mart', routeId: 'south', position: 1 },
    ]);
  });
  return fixture;
}
