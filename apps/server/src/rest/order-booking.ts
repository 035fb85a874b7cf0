import {
  type Bill,
  type BookOrder,
  bookingOf,
  type Day,
  type Facts,
  type Item,
  itemFor,
  LIMITS,
  type PriceBook,
  priceItems,
  quoteCart,
  taxTerms,
  type Terms,
} from '@fob/domain';
import { Wire } from '@fob/protocol';
import { type Static, Type } from '@sinclair/typebox';
import { invalidField, refusal } from '../http/problem';
import { Amounts, readQty } from './decimals';
import { DateOrTime } from './times';

const Amount = Type.Number({ minimum: 0 });
const CheckedAmount = Type.Optional(Type.Number({ description: 'Checked when it is sent' }));

const LineBody = Type.Object({
  productId: Wire.AnyId,
  qty: Type.Number({ exclusiveMinimum: 0 }),
  unitPrice: Amount,
  taxPercent: Wire.Percentage,
  lineTotal: CheckedAmount,
  pack: Type.Optional(Wire.Nullable(Wire.Name)),
});

export const OrderBody = Type.Object({
  id: Wire.OwnId,
  customerId: Wire.AnyId,
  status: Type.Optional(Wire.OneOf(['booked', 'synced'])),
  number: Type.Optional(Wire.Code),
  createdAt: Type.Optional(DateOrTime),
  lines: Wire.List(LineBody, LIMITS.orderLines, 1),
  subtotal: CheckedAmount,
  taxTotal: CheckedAmount,
  total: Amount,
  note: Type.Optional(Wire.Nullable(Wire.Note)),
});

export type OrderBody = Static<typeof OrderBody>;

function readItems({ lines }: OrderBody, amounts: Amounts): Item[] {
  return lines.map((line, index) => ({
    productId: line.productId,
    qtyMilli: readQty(line.qty, `lines.${index}.qty`),
    priceMinor: amounts.read(line.unitPrice, `lines.${index}.unitPrice`),
    taxPercent: line.taxPercent,
  }));
}

/** Adds what the sender does not state: a pack's size, and the retail price that is taxed. */
function withCatalogTerms(items: Item[], body: OrderBody, book: PriceBook, facts: Facts): Item[] {
  facts.require(
    'products',
    'id',
    items.map((item) => item.productId),
  );
  return items.map((item, index) => {
    const product = facts.get('products', item.productId);
    const pack = body.lines[index]?.pack ?? undefined;
    const listed =
      product &&
      itemFor(book, product, { productId: item.productId, qtyMilli: item.qtyMilli, pack });
    if (product && !listed)
      throw invalidField(`lines.${index}.pack`, 'is not a pack of this product');
    return { ...listed, ...item };
  });
}

/** Today's schemes apply, unless the sender's total shows that the shop was not given them. */
function termsFor(items: Item[], totalMinor: number, book: PriceBook, facts: Facts): Terms {
  const entries = items.map(({ productId, qtyMilli, pack }) => ({
    productId,
    qtyMilli,
    pack: pack?.name,
  }));
  const { terms } = quoteCart(book, entries, (id) => facts.get('products', id)).quote;
  const given = priceItems(items, terms).totalMinor === totalMinor;
  return given ? terms : taxTerms(book.company, book.customer);
}

function checkStatedParts(body: OrderBody, bill: Bill, amounts: Amounts): void {
  const parts: [string, number | undefined, number | undefined][] = [
    ['subtotal', body.subtotal, bill.subtotalMinor],
    ['taxTotal', body.taxTotal, bill.taxMinor + bill.furtherTaxMinor],
    ...body.lines.map((line, index): (typeof parts)[number] => [
      `lines.${index}.lineTotal`,
      line.lineTotal,
      bill.lines[index]?.totalMinor,
    ]),
  ];
  for (const [field, stated, workedOut] of parts) {
    if (stated !== undefined && amounts.read(stated, field) !== workedOut) {
      throw refusal({ code: 'total_mismatch', field });
    }
  }
}

/** The command's payload: the sender's prices and tax, on the company's terms for this shop. */
export function bookingFrom(body: OrderBody, day: Day, facts: Facts): BookOrder {
  const { company } = facts;
  const amounts = new Amounts(company);
  const sent = {
    customerId: body.customerId,
    number: body.number ?? '',
    items: readItems(body, amounts),
    totalMinor: amounts.read(body.total, 'total'),
    ...(body.note && { note: body.note }),
  };
  const customer = facts.get('customers', body.customerId);
  // The office answers these without looking at the terms.
  if (!customer || facts.get('orders', body.id)) return { ...sent, terms: {} };

  const book = {
    company,
    customer,
    day,
    taxRates: facts.all('taxRates'),
    schemes: facts.all('schemes'),
  };
  const items = withCatalogTerms(sent.items, body, book, facts);
  const terms = termsFor(items, sent.totalMinor, book, facts);
  const bill = priceItems(items, terms);
  if (bill.totalMinor === sent.totalMinor) checkStatedParts(body, bill, amounts);
  return { ...sent, ...bookingOf(book, { items, terms, totalMinor: sent.totalMinor }) };
}
