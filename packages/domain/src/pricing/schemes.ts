import { sumOf } from '../arithmetic';
import type { FrozenScheme, Item, Offer, Scheme } from '../records';
import { type Day, type Id, type Milli, type Minor, ONE, type Percent } from '../units';

/** What one scheme gives on one product. */
export interface Benefit {
  scheme: FrozenScheme;
  percent: Percent;
  free: { productId: Id; qtyMilli: Milli } | null;
}

/** An item's quantity in base units. */
export function unitsOf(item: Item): Milli {
  return item.qtyMilli * (item.pack?.factor ?? 1);
}

/** An item's value before discounts and tax, in thousandths of the minor unit, hence exact. */
export function grossOf(item: Item): number {
  return item.qtyMilli * item.priceMinor;
}

export function schemeApplies(scheme: Scheme, priceGroupId: Id | null, day: Day): boolean {
  const { active, fromDay, toDay, priceGroupIds } = scheme;
  const inDates = (fromDay === null || fromDay <= day) && (toDay === null || day <= toDay);
  const inGroup = priceGroupIds.length === 0 || priceGroupIds.some((id) => id === priceGroupId);
  return active && inDates && inGroup;
}

function bestPercent(reached: { percent: Percent }[]): Percent {
  return Math.max(0, ...reached.map((slab) => slab.percent));
}

function benefitOf(scheme: FrozenScheme, units: Milli): Benefit {
  const { offer } = scheme;
  if (offer.kind === 'free') {
    const qtyMilli = Math.floor(units / offer.buyMilli) * offer.freeMilli;
    const free = qtyMilli > 0 ? { productId: offer.freeProductId, qtyMilli } : null;
    return { scheme, percent: 0, free };
  }
  const slabs = offer.kind === 'slab' ? offer.slabs : [];
  return { scheme, percent: bestPercent(slabs.filter((s) => s.fromMilli <= units)), free: null };
}

function worthOf({ scheme, percent, free }: Benefit, gross: number): number {
  return free ? free.qtyMilli * (scheme.freeUnitMinor ?? 0) : (gross * percent) / 100;
}

/**
 * The rule for overlaps: each product gets the one scheme that is worth most to the shop (the first
 * listed, on a tie). The best order-value discount then applies on top.
 */
export function productBenefits(items: Item[], schemes: FrozenScheme[]): Map<Id, Benefit> {
  const best = new Map<Id, Benefit>();
  for (const scheme of schemes) {
    if (scheme.offer.kind === 'orderValue') continue;
    const { productId } = scheme.offer;
    const bought = items.filter((item) => item.productId === productId);
    const benefit = benefitOf(scheme, sumOf(bought, unitsOf));
    if (bought.length === 0 || (benefit.percent === 0 && !benefit.free)) continue;
    const gross = sumOf(bought, grossOf);
    const rival = best.get(productId);
    if (!rival || worthOf(benefit, gross) > worthOf(rival, gross)) best.set(productId, benefit);
  }
  return best;
}

export function orderValueSlabs(
  schemes: FrozenScheme[],
): (Extract<Offer, { kind: 'orderValue' }>['slabs'][number] & { scheme: FrozenScheme })[] {
  return schemes.flatMap((scheme) =>
    scheme.offer.kind === 'orderValue' ? scheme.offer.slabs.map((s) => ({ ...s, scheme })) : [],
  );
}

/** The discount on an order whose goods come to `value` after their own schemes. */
export function orderValuePercent(schemes: FrozenScheme[], value: Minor): Percent {
  return bestPercent(orderValueSlabs(schemes).filter((slab) => slab.fromMinor <= value));
}

/** Splits base units into the fewest packs: 54 with cartons of 24 are 2 cartons and 6 loose. */
export function splitIntoPacks<P extends { factor: number }>(
  units: Milli,
  packs: readonly P[],
): { packs: { pack: P; count: number }[]; looseMilli: Milli } {
  const counted: { pack: P; count: number }[] = [];
  let looseMilli = units;
  for (const pack of [...packs].sort((a, b) => b.factor - a.factor)) {
    const count = Math.floor(looseMilli / (pack.factor * ONE));
    if (count > 0) counted.push({ pack, count });
    looseMilli -= count * pack.factor * ONE;
  }
  return { packs: counted, looseMilli };
}
