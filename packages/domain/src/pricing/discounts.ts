import { mulDiv, PERCENT_STEPS, percentSteps, sumOf } from '../arithmetic';
import type { FrozenScheme, Item } from '../records';
import { type Id, type Minor, ONE, type Percent } from '../units';
import { type Benefit, grossOf, orderValuePercent } from './schemes';

export interface DiscountedItem {
  item: Item;
  discountMinor: Minor;
  /** What is left to charge, in thousandths of the minor unit. */
  exact: number;
}

/** A percentage of an exact value, rounded to the minor unit. */
export function percentOfExact(exact: number, percent: Percent): Minor {
  return mulDiv(exact, percentSteps(percent), PERCENT_STEPS * ONE);
}

function less({ item, discountMinor, exact }: DiscountedItem, more: Minor): DiscountedItem {
  return { item, discountMinor: discountMinor + more, exact: Math.max(0, exact - more * ONE) };
}

export function withProductDiscounts(items: Item[], benefits: Map<Id, Benefit>): DiscountedItem[] {
  return items.map((item) => {
    const whole = { item, discountMinor: 0, exact: grossOf(item) };
    const percent = benefits.get(item.productId)?.percent;
    return percent ? less(whole, percentOfExact(whole.exact, percent)) : whole;
  });
}

/** What order-value slabs are measured against. */
export function goodsValue(items: DiscountedItem[]): Minor {
  return mulDiv(
    sumOf(items, ({ exact }) => exact),
    1,
    ONE,
  );
}

/** Spreads the discount over the lines by its running total, so that the parts add up to it. */
export function withOrderDiscount(
  items: DiscountedItem[],
  schemes: FrozenScheme[],
): DiscountedItem[] {
  const percent = orderValuePercent(schemes, goodsValue(items));
  if (percent === 0) return items;
  let exact = 0;
  let given = 0;
  return items.map((item) => {
    exact += item.exact;
    const share = percentOfExact(exact, percent) - given;
    given += share;
    return less(item, share);
  });
}
