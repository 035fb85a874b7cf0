import { mulDiv, PERCENT_STEPS, percentSteps, sumOf } from '../arithmetic';
import { LIMITS } from '../limits';
import type { Bill, Item, Line, Terms } from '../records';
import { type Minor, ONE, type Percent } from '../units';
import { type DiscountedItem, withOrderDiscount, withProductDiscounts } from './discounts';
import { type Benefit, grossOf, productBenefits, unitsOf } from './schemes';

/** The tax on an exact value that does or does not already include it. */
type TaxOn = (exact: number, percent: Percent, included: boolean) => Minor;

const taxPerLine: TaxOn = (exact, percent, included) => {
  const steps = percentSteps(percent);
  return mulDiv(exact, steps, (PERCENT_STEPS + (included ? steps : 0)) * ONE);
};

/** Rounds each rate's running total, so that the lines' taxes add up to the tax on their sum. */
function taxPerDocument(): TaxOn {
  const taxed = new Map<string, number>();
  return (exact, percent, included) => {
    const rate = `${percent} ${included}`;
    const before = taxed.get(rate) ?? 0;
    const after = before + mulDiv(exact, 1, ONE) * ONE;
    taxed.set(rate, after);
    return taxPerLine(after, percent, included) - taxPerLine(before, percent, included);
  };
}

/** By default a line's total, quantity × price × (1 + tax), is rounded once: tax is what it adds. */
const taxWithinLineTotal: TaxOn = (exact, percent) =>
  mulDiv(exact, PERCENT_STEPS + percentSteps(percent), PERCENT_STEPS * ONE) - mulDiv(exact, 1, ONE);

/** Returns a function that charges the lines of one document, in order. */
function lineCharger(terms: Terms): (discounted: DiscountedItem) => Line {
  const included = terms.pricesIncludeTax === true;
  const perDocument = terms.taxRounding === 'document';
  const taxOn = perDocument ? taxPerDocument() : taxPerLine;
  const priceTaxOn = perDocument || included ? taxOn : taxWithinLineTotal;
  const furtherTaxOn = perDocument ? taxPerDocument() : taxPerLine;

  return ({ item, exact, discountMinor }) => {
    const taxMinor =
      item.retailMinor === undefined
        ? priceTaxOn(exact, item.taxPercent, included)
        : taxOn(item.qtyMilli * item.retailMinor, item.taxPercent, false);
    const netMinor = Math.max(0, mulDiv(exact, 1, ONE) - (included ? taxMinor : 0));
    const further = furtherTaxOn(netMinor * ONE, terms.furtherTaxPercent ?? 0, false);
    const totalMinor = netMinor + taxMinor + further;
    // V8 takes ten times as long to add fields after a leading spread.
    const line: Line = Object.assign({}, item, { netMinor, taxMinor, totalMinor });
    if (discountMinor > 0) line.discountMinor = discountMinor;
    if (further > 0) line.furtherTaxMinor = further;
    return line;
  };
}

function freeLines({ scheme, free }: Benefit): Line[] {
  if (!free) return [];
  const nothing = { priceMinor: 0, taxPercent: 0, netMinor: 0, taxMinor: 0, totalMinor: 0 };
  return [{ ...free, ...nothing, schemeId: scheme.id, free: true }];
}

export function billOf(lines: Line[]): Bill {
  return {
    subtotalMinor: sumOf(lines, (line) => line.netMinor),
    discountMinor: sumOf(lines, (line) => line.discountMinor ?? 0),
    taxMinor: sumOf(lines, (line) => line.taxMinor),
    furtherTaxMinor: sumOf(lines, (line) => line.furtherTaxMinor ?? 0),
    totalMinor: sumOf(lines, (line) => line.totalMinor),
    lines,
  };
}

/** Applies schemes and tax. The cart, the phone's books and the server all get their figures here. */
export function priceItems(items: Item[], terms: Terms): Bill {
  const schemes = terms.schemes ?? [];
  const benefits = productBenefits(items, schemes);
  const discounted = withOrderDiscount(withProductDiscounts(items, benefits), schemes);
  const lines = discounted.map(lineCharger(terms));
  for (const line of lines) {
    const benefit = benefits.get(line.productId);
    if (benefit && benefit.percent > 0) line.schemeId = benefit.scheme.id;
  }
  return billOf([...lines, ...[...benefits.values()].flatMap(freeLines)]);
}

/** Whether a bill is small enough for its arithmetic to have been exact. */
export function withinLimits({ lines, totalMinor }: Bill): boolean {
  const largest = (line: Line): number =>
    Math.max(grossOf(line), line.qtyMilli * (line.retailMinor ?? 0));
  return (
    totalMinor <= LIMITS.amountMinor &&
    sumOf(lines, largest) <= LIMITS.amountMinor * ONE &&
    lines.every((line) => unitsOf(line) <= LIMITS.qtyMilli)
  );
}

/** A line without its amounts. */
export function itemOf({ productId, qtyMilli, priceMinor, taxPercent, ...rest }: Line): Item {
  const item: Item = { productId, qtyMilli, priceMinor, taxPercent };
  if (rest.pack) item.pack = rest.pack;
  if (rest.retailMinor !== undefined) item.retailMinor = rest.retailMinor;
  return item;
}

/** What was asked for on a bill: its lines, less the free goods. */
export function itemsOf({ lines }: Pick<Bill, 'lines'>): Item[] {
  return lines.filter((line) => !line.free).map(itemOf);
}
