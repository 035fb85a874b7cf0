import { sumOf } from '../arithmetic';
import type { Quote } from '../commands/payloads';
import type { FrozenScheme, Item } from '../records';
import type { Id, Milli, Minor, Percent } from '../units';
import { goodsValue, withProductDiscounts } from './discounts';
import { orderValuePercent, orderValueSlabs, productBenefits, unitsOf } from './schemes';

/** The next benefit within reach, as in "2 more for 1 free". Quantities are in base units. */
export type ProductHint = { productId: Id; moreMilli: Milli } & (
  { kind: 'free'; freeProductId: Id; freeMilli: Milli } | { kind: 'slab'; percent: Percent }
);

export interface SchemeHints {
  byProduct: Map<Id, ProductHint>;
  order: { moreMinor: Minor; percent: Percent } | null;
}

function stepsAhead({ offer }: FrozenScheme, items: Item[]): ProductHint[] {
  if (offer.kind === 'orderValue') return [];
  const { productId } = offer;
  const units = sumOf(items, (item) => (item.productId === productId ? unitsOf(item) : 0));
  if (offer.kind === 'free') {
    const { freeProductId, freeMilli, buyMilli } = offer;
    const moreMilli = buyMilli - (units % buyMilli);
    return [{ kind: 'free', productId, moreMilli, freeProductId, freeMilli }];
  }
  return offer.slabs
    .filter((slab) => slab.fromMilli > units)
    .map(({ fromMilli, percent }) => ({
      kind: 'slab',
      productId,
      moreMilli: fromMilli - units,
      percent,
    }));
}

/** A hint must not promise what a better scheme would displace. */
function wouldWin(hint: ProductHint, scheme: FrozenScheme, { items, terms }: Quote): boolean {
  const { productId, moreMilli } = hint;
  const bought = items.filter((item) => item.productId === productId);
  const growth = 1 + moreMilli / sumOf(bought, unitsOf);
  const value = sumOf(bought, (item) => item.qtyMilli * item.priceMinor) * growth;
  const qtyMilli = sumOf(bought, unitsOf) + moreMilli;
  const grown: Item = { productId, qtyMilli, priceMinor: value / qtyMilli, taxPercent: 0 };
  return productBenefits([grown], terms.schemes ?? []).get(productId)?.scheme === scheme;
}

export function schemeHints(quote: Quote): SchemeHints {
  const { items } = quote;
  const schemes = quote.terms.schemes ?? [];
  const byProduct = new Map<Id, ProductHint>();
  for (const scheme of schemes) {
    for (const hint of stepsAhead(scheme, items)) {
      const nearest = byProduct.get(hint.productId)?.moreMilli ?? Infinity;
      if (hint.moreMilli < nearest && wouldWin(hint, scheme, quote)) {
        byProduct.set(hint.productId, hint);
      }
    }
  }

  const value = goodsValue(withProductDiscounts(items, productBenefits(items, schemes)));
  const percent = orderValuePercent(schemes, value);
  const [next] = orderValueSlabs(schemes)
    .filter((slab) => slab.percent > percent)
    .sort((a, b) => a.fromMinor - b.fromMinor || b.percent - a.percent);
  const order = next ? { moreMinor: next.fromMinor - value, percent: next.percent } : null;
  return { byProduct, order };
}
