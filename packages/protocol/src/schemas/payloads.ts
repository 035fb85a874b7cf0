import { type CommandKind, EDITABLE_TABLES, LIMITS, METHODS, type Payloads } from '@fob/domain';
import { type TSchema, Type } from '@sinclair/typebox';
import { Offer, PackFactor, ShopFields, TaxRounding } from './records';
import { Amount, AnyId, Closed, Code, DayText, List, Name, Note, Nullable, OneOf } from './values';
import { OwnId, Percentage, PositiveAmount, Quantity, SignedAmount } from './values';

const { Optional } = Type;

const Item = Closed({
  productId: OwnId,
  qtyMilli: Quantity,
  priceMinor: Amount,
  taxPercent: Percentage,
  pack: Optional(Closed({ name: Code, factor: PackFactor })),
  retailMinor: Optional(Amount),
});

const FrozenScheme = Closed({
  id: OwnId,
  name: Name,
  offer: Offer,
  freeUnitMinor: Optional(Amount),
});

const quote = {
  items: List(Item, LIMITS.orderLines, 1),
  terms: Closed({
    pricesIncludeTax: Optional(Type.Literal(true)),
    taxRounding: Optional(TaxRounding),
    furtherTaxPercent: Optional(Percentage),
    schemes: Optional(List(FrozenScheme, LIMITS.schemesPerOrder)),
  }),
  totalMinor: Amount,
};

const place = Optional(
  Closed({
    latitude: Type.Number({ minimum: -90, maximum: 90 }),
    longitude: Type.Number({ minimum: -180, maximum: 180 }),
    accuracyM: Type.Number({ minimum: 0 }),
  }),
);

const numbered = { customerId: OwnId, number: Code };
const dated = { day: Optional(DayText), note: Optional(Note) };

const ReturnedLine = Closed({
  line: Type.Integer({ minimum: 0, maximum: 2 * LIMITS.orderLines }),
  unitsMilli: Quantity,
  damaged: Type.Boolean(),
});

const StockLine = Closed({
  productId: OwnId,
  qtyMilli: Type.Integer({ minimum: 0, maximum: LIMITS.qtyMilli }),
});

/** The wire schema of each command's payload. `record.save` has one for each table instead. */
export const PAYLOAD_SCHEMAS = {
  'order.book': Closed({
    ...numbered,
    ...quote,
    deliverLater: Optional(Type.Literal(true)),
    dueDay: Optional(DayText),
    note: Optional(Note),
    place,
  }),
  'order.amend': Closed({ orderId: OwnId, ...quote }),
  'order.cancel': Closed({ orderId: OwnId, reason: Note }),
  'order.deliver': Closed({
    orderId: OwnId,
    ...numbered,
    ...quote,
    dueDay: Optional(DayText),
    place,
  }),
  'order.refuse': Closed({ orderId: OwnId, reason: Note }),
  'invoice.return': Closed({
    invoiceId: AnyId,
    ...numbered,
    lines: List(ReturnedLine, 2 * LIMITS.orderLines, 1),
    reason: Note,
  }),
  'invoice.void': Closed({ invoiceId: AnyId, reason: Note }),
  'payment.receive': Closed({
    ...numbered,
    ...dated,
    amountMinor: PositiveAmount,
    method: OneOf(METHODS),
    invoiceId: Optional(AnyId),
    cheque: Optional(Closed({ number: Code, bank: Name, dueDay: DayText })),
    place,
  }),
  'payment.void': Closed({ entryId: AnyId, reason: Note }),
  'adjustment.post': Closed({
    customerId: OwnId,
    ...dated,
    amountMinor: SignedAmount,
    method: Optional(OneOf(METHODS)),
  }),
  'customer.add': Closed({ customerId: OwnId, ...ShopFields, openingMinor: SignedAmount }),
  'customer.edit': Closed({ customerId: OwnId, fields: Type.Partial(Closed(ShopFields)) }),
  'visit.record': Closed({
    customerId: OwnId,
    status: OneOf(['visited', 'skipped']),
    reason: Optional(Note),
    place,
  }),
  'expense.add': Closed({ category: Name, amountMinor: PositiveAmount, ...dated }),
  'cashDay.open': Closed({ day: DayText, openingMinor: Amount }),
  'cashDay.close': Closed({
    day: DayText,
    openingMinor: Amount,
    countedMinor: Amount,
    handedInMinor: Amount,
  }),
  'cashDay.accept': Closed({ cashDayId: AnyId, receivedMinor: Amount }),
  'cheque.settle': Closed({
    chequeId: OwnId,
    state: OneOf(['cleared', 'bounced']),
    reason: Optional(Note),
  }),
  'opening.post': Closed({ customerId: OwnId, amountMinor: SignedAmount, day: Optional(DayText) }),
  'stock.record': Closed({
    kind: OneOf(['receipt', 'count']),
    lines: List(StockLine, LIMITS.stockLines, 1),
    note: Optional(Note),
  }),
  'record.remove': Closed({ table: OneOf(EDITABLE_TABLES), id: OwnId }),
  'route.arrange': Closed({ routeId: OwnId, customerIds: List(OwnId, LIMITS.shopsPerRoute) }),
  'price.set': Closed({
    productId: OwnId,
    pack: Optional(Code),
    priceGroupId: OwnId,
    priceMinor: Nullable(Amount),
  }),
} satisfies { [K in Exclude<CommandKind, 'record.save'>]: TSchema & { static: Payloads[K] } };
