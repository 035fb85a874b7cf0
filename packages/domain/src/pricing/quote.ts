import type { BookOrder, Quote } from '../commands/payloads';
import { addDays } from '../days';
import type { Bill, Company, Customer, FrozenScheme, Item, Order } from '../records';
import type { Product, Scheme, TaxRate, Terms } from '../records';
import type { Day, Id, Milli, Minor, Percent } from '../units';
import { itemsOf, priceItems } from './bill';
import { schemeApplies } from './schemes';

/** One row of a cart: so much of a product, in base units or in one of its packs. */
export interface CartEntry {
  productId: Id;
  pack?: string;
  qtyMilli: Milli;
}

/** What decides one shop's prices on one day. */
export interface PriceBook {
  company: Company;
  customer: Customer;
  day: Day;
  taxRates: readonly TaxRate[];
  schemes: readonly Scheme[];
}

export type ProductLookup = (id: Id) => Product | undefined;

export interface PricedQuote {
  quote: Quote;
  bill: Bill;
}

export function taxPercentOn(rate: TaxRate | undefined, day: Day): Percent {
  let inForce = { fromDay: '', percent: rate?.percent ?? 0 };
  for (const change of rate?.changes ?? []) {
    if (change.fromDay <= day && change.fromDay >= inForce.fromDay) inForce = change;
  }
  return inForce.percent;
}

/** The price group's own price for a product or pack, or else its base price. */
export function priceFor(
  { priceMinor, groupPrices }: Pick<Product, 'priceMinor' | 'groupPrices'>,
  priceGroupId: Id | null,
): Minor {
  const price = priceGroupId === null ? undefined : groupPrices[priceGroupId];
  // An id such as "constructor" finds something that is not a price.
  return typeof price === 'number' ? price : priceMinor;
}

/** An entry on today's terms. Undefined if the product no longer comes in that pack. */
export function itemFor(book: PriceBook, product: Product, entry: CartEntry): Item | undefined {
  const pack = product.packs.find(({ name }) => name === entry.pack);
  if (entry.pack !== undefined && !pack) return undefined;
  const rate = book.taxRates.find(({ id }) => id === product.taxRateId);
  const item: Item = {
    productId: product.id,
    qtyMilli: entry.qtyMilli,
    priceMinor: priceFor(pack ?? product, book.customer.priceGroupId),
    taxPercent: taxPercentOn(rate, book.day),
  };
  if (pack) item.pack = { name: pack.name, factor: pack.factor };
  if (product.retailMinor !== null) item.retailMinor = product.retailMinor * (pack?.factor ?? 1);
  return item;
}

/** A company's way of taxing one shop. */
export function taxTerms(
  company: Company,
  { taxRegistered }: Pick<Customer, 'taxRegistered'>,
): Terms {
  const terms: Terms = {};
  if (company.pricesIncludeTax) terms.pricesIncludeTax = true;
  if (company.taxRounding === 'document') terms.taxRounding = 'document';
  if (company.furtherTaxPercent > 0 && !taxRegistered) {
    terms.furtherTaxPercent = company.furtherTaxPercent;
  }
  return terms;
}

/** The schemes that this shop can have today. */
export function schemesOnOffer({ schemes, customer, day }: PriceBook): Scheme[] {
  return schemes
    .filter((scheme) => schemeApplies(scheme, customer.priceGroupId, day))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Every scheme that touches the items is frozen, reached or not, so that a part delivery can use it. */
function freezeSchemes(book: PriceBook, items: Item[], productOf: ProductLookup): FrozenScheme[] {
  const bought = new Set(items.map((item) => item.productId));
  return schemesOnOffer(book).flatMap(({ id, name, offer }): FrozenScheme[] => {
    if (offer.kind !== 'orderValue' && !bought.has(offer.productId)) return [];
    if (offer.kind !== 'free') return [{ id, name, offer }];
    const gift = productOf(offer.freeProductId);
    if (!gift?.active) return [];
    return [{ id, name, offer, freeUnitMinor: priceFor(gift, book.customer.priceGroupId) }];
  });
}

function pricedQuote(items: Item[], terms: Terms): PricedQuote {
  const bill = priceItems(items, terms);
  return { quote: { items, terms, totalMinor: bill.totalMinor }, bill };
}

/**
 * Prices a cart. `productOf` must also know the products that schemes give away.
 * Entries that cannot be sold today are returned as `unavailable`, and left out of the bill.
 */
export function quoteCart(
  book: PriceBook,
  entries: readonly CartEntry[],
  productOf: ProductLookup,
): PricedQuote & { unavailable: CartEntry[] } {
  const items: Item[] = [];
  const unavailable: CartEntry[] = [];
  for (const entry of entries.filter(({ qtyMilli }) => qtyMilli > 0)) {
    const product = productOf(entry.productId);
    const item = product?.active ? itemFor(book, product, entry) : undefined;
    if (item) items.push(item);
    else unavailable.push(entry);
  }
  const terms = taxTerms(book.company, book.customer);
  const schemes = freezeSchemes(book, items, productOf);
  if (schemes.length > 0) terms.schemes = schemes;
  return { ...pricedQuote(items, terms), unavailable };
}

/** Prices what was delivered, on the order's own terms. Quantities follow `itemsOf(order)`. */
export function quoteDelivery(order: Order, deliveredMilli: readonly Milli[]): PricedQuote {
  const items = itemsOf(order).map((item, i) => ({ ...item, qtyMilli: deliveredMilli[i] ?? 0 }));
  return pricedQuote(
    items.filter(({ qtyMilli }) => qtyMilli > 0),
    order.terms,
  );
}

/** An old order as a cart, to repeat, amend or reopen it. */
export function cartEntriesOf(order: Pick<Bill, 'lines'>): CartEntry[] {
  const entries = new Map<string, CartEntry>();
  for (const { productId, pack, qtyMilli } of itemsOf(order)) {
    const key = `${productId} ${pack?.name ?? ''}`;
    const total = qtyMilli + (entries.get(key)?.qtyMilli ?? 0);
    entries.set(key, { productId, ...(pack && { pack: pack.name }), qtyMilli: total });
  }
  return [...entries.values()];
}

/** When an invoice made on `day` falls due, for the payloads that bill a shop. */
export function dueTerms({ creditDays }: Customer, day: Day): { dueDay?: Day } {
  return creditDays === null ? {} : { dueDay: addDays(day, creditDays) };
}

/** The payload that books a quote, less its number. */
export function bookingOf(book: PriceBook, quote: Quote): Omit<BookOrder, 'number'> {
  const billing = book.company.deliverLater
    ? { deliverLater: true as const }
    : dueTerms(book.customer, book.day);
  return { customerId: book.customer.id, ...quote, ...billing };
}
