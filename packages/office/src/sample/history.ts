import { addDays, bookingOf, type CartEntry, cashDayId, type Command } from '@fob/domain';
import { COMMAND_VERSION, type CommandKind, type Company, type Customer } from '@fob/domain';
import { type Day, documentNumber, type Id, type Minor, ONE, type Payloads } from '@fob/domain';
import { type Product, quoteCart, weekdayOf } from '@fob/domain';
import { SCHEMES, TAX_RATES } from './catalog';
import { Dice } from './dice';
import { ROUTES } from './people';

const DAYS = 30;
const MINUTE_MS = 60_000;
const FLOAT_MINOR = 200_000;

/** The first shop owes a round 500.00 and has no other history: a clean place to try things. */
const QUIET_SHOP = { id: 'c-1', owesMinor: 50_000 };

/** A month of trade, as the commands that its users would have sent. */
export class SampleHistory {
  readonly commands: { userId: Id; command: Command }[] = [];
  private readonly dice = new Dice(2_027);
  private readonly products: Map<Id, Product>;
  private readonly owed = new Map<Id, Minor>();
  private readonly usual = new Map<Id, Product[]>();
  private readonly sequences = { '': 0, R: 0 };
  private clock = { day: '', at: 0 };

  constructor(
    private readonly company: Company,
    catalog: Product[],
    private readonly shops: Customer[],
    private readonly today: Day,
  ) {
    this.products = new Map(catalog.map((product) => [product.id, product]));
    this.startDay(addDays(today, -DAYS - 1));
    for (const shop of shops) {
      this.usual.set(shop.id, [
        ...new Set(Array.from({ length: 9 }, () => this.dice.pick(catalog))),
      ]);
      this.openAccount(shop);
    }
    for (let ago = DAYS; ago > 0; ago--) this.workDay(addDays(today, -ago));
  }

  private startDay(day: Day): void {
    this.clock = { day, at: Date.parse(`${day}T09:00:00+05:00`) };
  }

  private send<K extends CommandKind>(userId: Id, kind: K, payload: Payloads[K]): Id {
    const id = `sample-${this.commands.length + 1}`;
    this.clock.at += kind === 'opening.post' ? 0 : this.dice.between(3, 12) * MINUTE_MS;
    const command = { id, kind, v: COMMAND_VERSION, ...this.clock, payload } as Command;
    this.commands.push({ userId, command });
    return id;
  }

  private nextNumber(series: '' | 'R'): string {
    return documentNumber('LHR', series, ++this.sequences[series]);
  }

  private owe(customerId: Id, amount: Minor): void {
    this.owed.set(customerId, (this.owed.get(customerId) ?? 0) + amount);
  }

  private openAccount({ id: customerId }: Customer): void {
    const usual = this.dice.chance(60) ? this.dice.between(2, 30) * 50_000 : 0;
    const amountMinor = customerId === QUIET_SHOP.id ? QUIET_SHOP.owesMinor : usual;
    if (amountMinor > 0) this.send('admin', 'opening.post', { customerId, amountMinor });
    this.owe(customerId, amountMinor);
  }

  private workDay(day: Day): void {
    const route = ROUTES.find(({ beatDays }) => beatDays.includes(weekdayOf(day)));
    const userId = route?.userIds[0];
    if (!route || !userId) return;
    this.startDay(day);
    let cash = FLOAT_MINOR;
    for (const shop of this.shops) {
      if (shop.routeId === route.id && shop.id !== QUIET_SHOP.id) cash += this.callOn(userId, shop);
    }
    for (const [category, rupees] of [['Fuel', 600] as const, ['Food', 250] as const]) {
      const amountMinor = (rupees + this.dice.between(0, 4) * 50) * 100;
      this.send(userId, 'expense.add', { category, amountMinor });
      cash -= amountMinor;
    }
    const countedMinor = Math.max(0, cash - (this.dice.chance(12) ? 10_000 : 0));
    const handedInMinor = Math.max(0, countedMinor - FLOAT_MINOR);
    this.send(userId, 'cashDay.close', {
      day,
      openingMinor: FLOAT_MINOR,
      countedMinor,
      handedInMinor,
    });
    if (day < addDays(this.today, -2)) {
      const accepted = { cashDayId: cashDayId(userId, day), receivedMinor: handedInMinor };
      this.send('admin', 'cashDay.accept', accepted);
    }
  }

  /** Returns the cash taken. */
  private callOn(userId: Id, shop: Customer): Minor {
    if (this.dice.chance(8)) {
      const reason = this.dice.pick(['Shop closed', 'Owner away']);
      this.send(userId, 'visit.record', { customerId: shop.id, status: 'skipped', reason });
      return 0;
    }
    const cash = this.dice.chance(80) ? this.collect(userId, shop) : 0;
    if (this.dice.chance(80)) this.book(userId, shop);
    return cash;
  }

  private collect(userId: Id, { id: customerId, priceGroupId }: Customer): Minor {
    const share = ((this.owed.get(customerId) ?? 0) * this.dice.between(70, 100)) / 100;
    const amountMinor = Math.floor(share / 50_000) * 50_000;
    if (amountMinor <= 0) return 0;
    const method = priceGroupId === 'retail' ? 'cash' : this.dice.pick(['bank', 'cheque'] as const);
    const dueDay = addDays(this.clock.day, 7);
    const number = String(this.dice.between(10_000_000, 99_999_999));
    const details = method === 'cheque' ? { cheque: { number, bank: 'Ravi Bank', dueDay } } : {};
    const receipt = { customerId, number: this.nextNumber('R'), amountMinor, ...details };
    const chequeId = this.send(userId, 'payment.receive', { ...receipt, method });
    if (method === 'cheque' && dueDay < this.today) {
      this.send('admin', 'cheque.settle', { chequeId, state: 'cleared' });
    }
    this.owe(customerId, -amountMinor);
    return method === 'cash' ? amountMinor : 0;
  }

  private book(userId: Id, customer: Customer): void {
    const scale = customer.priceGroupId === 'retail' ? 1 : 3;
    const entries = (this.usual.get(customer.id) ?? [])
      .filter((_, index) => index < 2 || this.dice.chance(45))
      .map(({ id: productId, packs: [pack], priceMinor }): CartEntry => {
        const pieces = this.dice.pick(priceMinor > 30_000 ? [2, 3, 4] : [6, 12, 24]);
        return pack
          ? { productId, pack: pack.name, qtyMilli: scale * ONE }
          : { productId, qtyMilli: pieces * scale * ONE };
      });
    const { company } = this;
    const book = { company, customer, day: this.clock.day, taxRates: TAX_RATES, schemes: SCHEMES };
    const { quote } = quoteCart(book, entries, (id) => this.products.get(id));
    this.send(userId, 'order.book', { ...bookingOf(book, quote), number: this.nextNumber('') });
    this.owe(customer.id, quote.totalMinor);
  }
}
