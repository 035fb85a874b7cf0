import { ageingOf, EMPTY_ACCOUNT, settle } from '../accounts/ledger';
import { sumOf } from '../arithmetic';
import type { Facts, Need } from '../facts';
import { priceItems, withinLimits } from '../pricing/bill';
import { priceFor, taxPercentOn, taxTerms } from '../pricing/quote';
import { schemeApplies } from '../pricing/schemes';
import type { Reason } from '../reasons';
import type { Bill, Customer, Item, Product } from '../records';
import type { Day, Id } from '../units';
import type { Context } from './command';
import { everWas } from './former';
import type { Quote } from './payloads';
import { offerKey, sameTaxTerms } from './same-terms';

const bills = new WeakMap<Quote, Bill>();

/** A command's bill, worked out once for its checks and its effects. */
export function billFor(quote: Quote): Bill {
  let bill = bills.get(quote);
  if (!bill) bills.set(quote, (bill = priceItems(quote.items, quote.terms)));
  return bill;
}

export function productNeeds({ items }: Quote): Need[] {
  return [{ table: 'products', field: 'id', values: items.map((item) => item.productId) }];
}

export function arithmeticFindings(quote: Quote): Reason[] {
  const bill = billFor(quote);
  if (!withinLimits(bill)) return [{ code: 'too_large', field: 'items' }];
  const matches = bill.totalMinor === quote.totalMinor;
  return matches ? [] : [{ code: 'total_mismatch', field: 'totalMinor' }];
}

/** Free goods must exist too, but only what was asked for has to be on sale. */
export function productFindings(quote: Quote, facts: Facts): Reason[] {
  const { lines } = billFor(quote);
  facts.require(
    'products',
    'id',
    lines.map((line) => line.productId),
  );
  return lines.flatMap(({ productId, free }, i): Reason[] => {
    const product = facts.get('products', productId);
    if (product && (product.active || free)) return [];
    const field = free ? 'terms.schemes' : `items.${i}.productId`;
    const code = product ? 'inactive_product' : 'unknown_product';
    return [{ code, field, about: product?.name ?? productId }];
  });
}

function hasPrice(product: Product, item: Item, priceGroupId: Id | null): boolean {
  const { pack } = item;
  const sold = pack
    ? product.packs.find(({ name, factor }) => name === pack.name && factor === pack.factor)
    : product;
  return sold !== undefined && priceFor(sold, priceGroupId) === item.priceMinor;
}

function hasTax(product: Product, item: Item, day: Day, facts: Facts): boolean {
  const { retailMinor, taxRateId } = product;
  const retail = retailMinor === null ? undefined : retailMinor * (item.pack?.factor ?? 1);
  if (retail !== item.retailMinor) return false;
  if (taxRateId === null) return item.taxPercent === 0;
  return everWas(facts, 'taxRates', taxRateId, (r) => taxPercentOn(r, day) === item.taxPercent);
}

/** Terms that the office has since changed stand. Those that it never set are flagged. */
function termsFindings({ items, terms }: Quote, customerId: Id, day: Day, facts: Facts): Reason[] {
  const forShop = (test: (shop: Customer) => boolean): boolean =>
    everWas(facts, 'customers', customerId, test);
  const findings: Reason[] = [];

  items.forEach((item, i) => {
    const about = facts.get('products', item.productId)?.name;
    const ever = (test: (product: Product) => boolean): boolean =>
      everWas(facts, 'products', item.productId, test);
    if (!ever((product) => forShop((shop) => hasPrice(product, item, shop.priceGroupId)))) {
      findings.push({ code: 'price_not_in_force', field: `items.${i}.priceMinor`, about });
    }
    if (!ever((product) => hasTax(product, item, day, facts))) {
      findings.push({ code: 'tax_not_in_force', field: `items.${i}.taxPercent`, about });
    }
  });

  for (const { id, name, offer } of terms.schemes ?? []) {
    const offered = everWas(facts, 'schemes', id, (scheme) => {
      const same = offerKey(scheme.offer) === offerKey(offer);
      return same && forShop((shop) => schemeApplies(scheme, shop.priceGroupId, day));
    });
    if (!offered) findings.push({ code: 'scheme_not_in_force', field: 'terms', about: name });
  }

  const taxedSo = everWas(facts, 'company', facts.company.id, (company) =>
    forShop((shop) => sameTaxTerms(taxTerms(company, shop), terms)),
  );
  return taxedSo ? findings : [...findings, { code: 'tax_not_in_force', field: 'terms' }];
}

/** Orders that wait for delivery count against the limit, but for the one being amended. */
function creditFindings(
  quote: Quote & { orderId?: Id },
  { id, creditLimitMinor, creditDays }: Customer,
  day: Day,
  facts: Facts,
): Reason[] {
  if (creditLimitMinor === null && creditDays === null) return [];
  const { historyFrom, deliverLater } = facts.company;
  const entries = facts.where('ledger', 'customerId', id).filter((e) => e.day >= historyFrom);
  const account = settle(facts.get('broughtForward', id) ?? EMPTY_ACCOUNT, entries);
  const findings: Reason[] = [];
  if (creditLimitMinor !== null) {
    const orders = deliverLater ? facts.where('orders', 'customerId', id) : [];
    const waiting = orders.filter((order) => order.state === 'open' && order.id !== quote.orderId);
    const exposure = account.balanceMinor + sumOf(waiting, (order) => order.totalMinor);
    if (exposure + quote.totalMinor > creditLimitMinor)
      findings.push({ code: 'over_credit_limit' });
  }
  if (ageingOf(account, day).overdueMinor > 0) findings.push({ code: 'overdue' });
  return findings;
}

/** All that can be wrong with selling these goods to this shop. */
export function saleFindings(
  { payload, day }: { payload: Quote; day: Day },
  customer: Customer,
  facts: Facts,
  { origin }: Context,
): Reason[] {
  const faults = [...productFindings(payload, facts), ...arithmeticFindings(payload)];
  return [
    ...faults,
    ...(customer.active ? [] : [{ code: 'inactive_customer' as const, field: 'customerId' }]),
    // A phone knows no terms but those it has just quoted.
    ...(origin === 'phone' ? [] : termsFindings(payload, customer.id, day, facts)),
    ...creditFindings(payload, customer, day, facts),
  ];
}
