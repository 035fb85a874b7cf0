import type { Command, CommandKind, Context, Effect, Verdict } from '../commands/command';
import { decide } from '../commands/decide';
import type { Payloads } from '../commands/payloads';
import { RECORD_DEFAULTS } from '../commands/record-defaults';
import { newCompany } from '../countries';
import { CASELESS_FIELDS, caselessKey, Facts, type Need, WHOLE_TABLE } from '../facts';
import { bookingOf, type CartEntry, type PriceBook, quoteCart } from '../pricing/quote';
import type { Company, Records, TableName } from '../records';

export const TODAY = '2026-03-10';
export const BOOKER = { id: 'booker', role: 'booker' } as const;
export const ADMIN = { id: 'admin', role: 'admin' } as const;

type Sending = Partial<Context> & { id?: string; day?: string };

/** One company's books in memory: a booker's shop, a stranger's, and tea at 100.00 plus 17%. */
export class Books {
  private readonly tables = new Map<TableName, Map<string, { id: string }>>();
  private sent = 0;

  constructor(settings: Partial<Company> = {}) {
    const { routes, customers, products, users } = RECORD_DEFAULTS;
    this.put('company', { ...newCompany('co', 'Company', 'PK', TODAY), ...settings });
    this.put('users', { ...users, ...ADMIN, name: 'Admin', email: 'admin@example.com' });
    this.put('users', { ...users, ...BOOKER, name: 'Booker', email: 'booker@example.com' });
    this.put('routes', { ...routes, id: 'mine', name: 'Mine', userIds: [BOOKER.id] });
    this.put('routes', { ...routes, id: 'other', name: 'Other' });
    this.put('priceGroups', { id: 'trade', name: 'Trade' });
    this.put('taxRates', { id: 'gst', name: 'GST', percent: 17, changes: [] });
    this.put('customers', { ...customers, id: 'shop', name: 'Shop', routeId: 'mine' });
    this.put('customers', { ...customers, id: 'stranger', name: 'Stranger', routeId: 'other' });
    const tea = { id: 'tea', name: 'Tea', sku: 'T1', priceMinor: 10_000, taxRateId: 'gst' };
    this.put('products', { ...products, ...tea });
  }

  all<T extends TableName>(table: T): Records[T][] {
    return [...this.rows(table).values()] as Records[T][];
  }

  get<T extends TableName>(table: T, id: string): Records[T] {
    return this.rows(table).get(id) as Records[T];
  }

  put<T extends TableName>(table: T, row: Records[T]): void {
    this.rows(table).set(row.id, row);
  }

  /** Changes a record behind the rules' back, leaving no former version. */
  change<T extends TableName>(table: T, id: string, fields: Partial<Records[T]>): void {
    this.put(table, { ...this.get(table, id), ...fields });
  }

  balance(customerId = 'shop'): number {
    const entries = this.all('ledger').filter((entry) => entry.customerId === customerId);
    return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
  }

  /** From the booker's queue, unless told otherwise. */
  async send<K extends CommandKind>(
    kind: K,
    payload: Payloads[K],
    sending: Sending = {},
  ): Promise<Verdict> {
    const { id = `k${++this.sent}`, day = TODAY, ...overrides } = sending;
    const command = { id, kind, v: 1, at: Date.parse(day) + this.sent, day, payload } as Command;
    const context: Context = { actor: BOOKER, origin: 'field', today: TODAY, ...overrides };
    const facts = new Facts(async (need) => this.answer(need));
    const { verdict, effects } = await facts.run(() => decide(command, facts, context));
    for (const effect of effects) this.apply(effect);
    return verdict;
  }

  asOffice<K extends CommandKind>(kind: K, payload: Payloads[K]): Promise<Verdict> {
    return this.send(kind, payload, { actor: ADMIN, origin: 'direct' });
  }

  priceBook(customerId = 'shop'): PriceBook {
    const [taxRates, schemes] = [this.all('taxRates'), this.all('schemes')];
    const [company, customer] = [this.get('company', 'co'), this.get('customers', customerId)];
    return { company, customer, day: TODAY, taxRates, schemes };
  }

  /** A booking on today's terms, of so much tea or of the given entries. */
  booking(goods: number | CartEntry[], customerId = 'shop'): Payloads['order.book'] {
    const entries =
      typeof goods === 'number' ? [{ productId: 'tea', qtyMilli: goods * 1000 }] : goods;
    const book = this.priceBook(customerId);
    const { quote } = quoteCart(book, entries, (id) => this.get('products', id));
    return { ...bookingOf(book, quote), number: `N-${++this.sent}` };
  }

  private rows(table: TableName): Map<string, { id: string }> {
    if (!this.tables.has(table)) this.tables.set(table, new Map());
    return this.tables.get(table)!;
  }

  private answer({ table, field, values }: Need): { id: string }[] {
    const key = (value: string) => (CASELESS_FIELDS.has(field) ? caselessKey(value) : value);
    return this.all(table).filter(
      (row) => field === WHOLE_TABLE || values.includes(key(Reflect.get(row, field))),
    );
  }

  private apply(effect: Effect): void {
    if (effect.op === 'put') this.put(effect.table, effect.row);
    else if (effect.op === 'patch') this.change(effect.table, effect.id, effect.fields);
    else this.rows(effect.table).delete(effect.id);
  }
}

/** A verdict in a few words: "accepted", "accepted overdue", "held unknown_customer". */
export function gist(verdict: Verdict): string {
  const reasons = verdict.status === 'accepted' ? (verdict.flags ?? []) : [verdict.reason];
  return [verdict.status, ...reasons.map(({ code }) => code)].join(' ');
}
