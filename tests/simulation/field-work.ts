import { type Device, queries, type Submission } from '@fob/device';
import {
  addDays,
  bookingOf,
  type CartEntry,
  type CommandKind,
  type Customer,
  type Day,
  dueTerms,
} from '@fob/domain';
import {
  type Id,
  itemsOf,
  type Method,
  METHODS,
  type Payloads,
  quoteCart,
  quoteDelivery,
} from '@fob/domain';
import { fromStored, type Stored } from '@fob/protocol';
import { PRICE_GROUP_IDS, PRODUCT_IDS } from './company';
import type { Dice } from './dice';
import type { Phone } from './phone';

/** A user at a shop, who knows only what his phone's screens tell him. */
interface Call {
  dice: Dice;
  device: Device;
  shop: Customer;
  today: Day;
}

type Form<K extends CommandKind> = (call: Call) => Promise<Omit<Payloads[K], 'number'> | undefined>;

async function fillCart({ dice, device, shop }: Call) {
  const prices = await device.read(queries.cartPrices(shop.id, PRODUCT_IDS));
  if (!prices) return undefined;
  const entries = [dice.pick(PRODUCT_IDS), ...dice.some(PRODUCT_IDS, 0.3)].map(
    (productId): CartEntry => {
      const pack = dice.chance(0.3)
        ? prices.products.get(productId)?.product.packs[0]?.name
        : undefined;
      return { productId, ...(pack && { pack }), qtyMilli: pack ? 1000 : dice.int(1, 60) * 500 };
    },
  );
  const { quote } = quoteCart(prices.book, entries, (id) => prices.products.get(id)?.product);
  return { quote, book: prices.book };
}

async function openOrder({ dice, device }: Call) {
  return dice.any(await device.read(queries.deliveries()));
}

async function invoiceId({ dice, device, shop }: Call): Promise<Id | undefined> {
  return dice.any(await device.read(queries.returnableInvoices(shop.id)))?.id;
}

/** Now and then an entry is dated back, even to before the phone's history. */
function dated({ dice, today }: Call): { day?: Day } {
  return dice.chance(0.15) ? { day: addDays(today, -dice.pick([1, 20, 89, 130])) } : {};
}

async function withReason(call: Call) {
  const delivery = await openOrder(call);
  return delivery && { orderId: delivery.order.id, reason: 'Closed' };
}

const FORMS = {
  async 'order.book'(call) {
    const cart = await fillCart(call);
    return cart && bookingOf(cart.book, cart.quote);
  },
  async 'order.amend'(call) {
    const delivery = await openOrder(call);
    const cart = delivery && (await fillCart({ ...call, shop: delivery.customer }));
    return delivery && cart && { ...cart.quote, orderId: delivery.order.id };
  },
  'order.cancel': withReason,
  'order.refuse': withReason,
  async 'order.deliver'(call) {
    const delivery = await openOrder(call);
    if (!delivery) return undefined;
    const { order, customer } = delivery;
    const handed = itemsOf(order).map(({ qtyMilli }) =>
      call.dice.chance(0.7) ? qtyMilli : Math.min(qtyMilli, 1000),
    );
    const { quote } = quoteDelivery(order, handed);
    return {
      ...quote,
      ...dueTerms(customer, call.today),
      orderId: order.id,
      customerId: customer.id,
    };
  },
  async 'invoice.return'(call) {
    const { dice, device, shop } = call;
    const details = await device.read(queries.invoice((await invoiceId(call)) ?? ''));
    if (!details) return undefined;
    const lines = details.returnableMilli
      .map((left, line) => ({
        line,
        unitsMilli: dice.pick([left, dice.int(0, left)]),
        damaged: dice.chance(0.3),
      }))
      .filter(({ unitsMilli }) => unitsMilli > 0 && dice.chance(0.7));
    return { invoiceId: details.invoice.id, customerId: shop.id, lines, reason: 'Expired' };
  },
  async 'invoice.void'(call) {
    const id = await invoiceId(call);
    return id ? { invoiceId: id, reason: 'Wrong shop' } : undefined;
  },
  async 'payment.receive'(call) {
    const { dice, shop, today } = call;
    const method = dice.pick<Method>(['cash', ...METHODS]);
    return {
      customerId: shop.id,
      amountMinor: dice.int(1, 80_000),
      method,
      ...dated(call),
      ...(dice.chance(0.2) && { invoiceId: await invoiceId(call) }),
      ...(method === 'cheque' && {
        cheque: { number: dice.id(), bank: 'Ravi Bank', dueDay: today },
      }),
    };
  },
  async 'payment.void'({ dice, device, shop }) {
    const { company } = await device.read(queries.profile());
    const held = { from: company.historyFrom, to: '2099-12-31' };
    const shown = await device.read(queries.statement(shop.id, held));
    const line = dice.any(
      shown?.statement.lines.filter(({ entry }) => entry.method !== null) ?? [],
    );
    return line && { entryId: line.entry.id, reason: 'Typed twice' };
  },
  'adjustment.post': async (call) => ({
    customerId: call.shop.id,
    amountMinor: call.dice.int(-9000, 9000),
    method: call.dice.pick([undefined, 'cash'] as const),
    ...dated(call),
  }),
  'customer.add': async ({ dice, shop }) => ({
    customerId: dice.id(),
    name: 'کریم سٹور',
    phone: '',
    area: '',
    routeId: shop.routeId,
    priceGroupId: dice.pick([null, ...PRICE_GROUP_IDS]),
    openingMinor: dice.pick([0, 50_000]),
  }),
  'customer.edit': async ({ dice, device, shop }) => ({
    customerId: shop.id,
    fields: dice.pick<Payloads['customer.edit']['fields']>([
      { area: dice.id() },
      { priceGroupId: dice.pick(PRICE_GROUP_IDS) },
      { routeId: dice.any(await device.read(queries.routes()))?.route.id },
    ]),
  }),
  'visit.record': async ({ dice, shop }) => ({
    customerId: shop.id,
    status: dice.pick(['visited', 'skipped'] as const),
    reason: 'Closed',
  }),
  'expense.add': async (call) => ({
    category: 'Fuel',
    amountMinor: call.dice.int(1, 5000),
    ...dated(call),
  }),
  'cashDay.open': async ({ dice, today }) => ({ day: today, openingMinor: dice.int(0, 100_000) }),
  async 'cashDay.close'({ dice, device }) {
    const { day, openingMinor, expectedMinor } = await device.read(queries.register());
    const countedMinor = Math.max(0, expectedMinor + dice.pick([0, -100]));
    return { day, openingMinor, countedMinor, handedInMinor: dice.int(0, countedMinor) };
  },
} satisfies { [K in CommandKind]?: Form<K> };

export type FieldKind = keyof typeof FORMS;

export const FIELD_WORK: Record<FieldKind, number> = {
  'order.book': 26,
  'order.amend': 3,
  'order.cancel': 2,
  'order.refuse': 2,
  'order.deliver': 14,
  'invoice.return': 10,
  'invoice.void': 3,
  'payment.receive': 18,
  'payment.void': 5,
  'adjustment.post': 5,
  'customer.add': 4,
  'customer.edit': 4,
  'visit.record': 2,
  'expense.add': 3,
  'cashDay.open': 2,
  'cashDay.close': 2,
};

/** The next cart's id is saved ahead, as a draft's is, so a restored phone may use it again. */
async function bookFromDraft(
  phone: Phone,
  { dice, device }: Call,
  submission: Submission,
): Promise<void> {
  const id = (await device.drafts.load<Id>('cart')) ?? submission.id;
  await phone.submit(device, { ...submission, id, clearDraft: 'cart' });
  if (dice.chance(0.3)) await device.drafts.save('cart', dice.id());
}

/** Does one thing at one of the phone's shops, if there is such a thing to do. */
export async function workInField(dice: Dice, phone: Phone, kind: FieldKind): Promise<void> {
  const { device } = phone;
  if (!device?.sync.status().ready) return;
  const shop = dice.any(
    phone.disk.rows<Stored<'customers'>>('select * from customers order by id'),
  );
  if (!shop) return;
  const call = { dice, device, shop: fromStored('customers', shop), today: phone.today() };
  const payload = await FORMS[kind](call);
  if (!payload) return;
  const submission = { id: dice.id(), kind, payload } as Submission;
  await (kind === 'order.book'
    ? bookFromDraft(phone, call, submission)
    : phone.submit(device, submission));
}
