import type { CartEntry, Id, Milli } from '@fob/domain';

/** A product's base unit, or one of its packs. */
export type CartUnit = Pick<CartEntry, 'productId' | 'pack'>;

function isOf(entry: CartEntry, { productId, pack }: CartUnit): boolean {
  return entry.productId === productId && entry.pack === pack;
}

export function quantityOf(entries: readonly CartEntry[], unit: CartUnit): Milli {
  return entries.find((entry) => isOf(entry, unit))?.qtyMilli ?? 0;
}

/** An entry set to zero stays, so that its row does not vanish under the thumb. */
export function withQuantity(
  entries: readonly CartEntry[],
  unit: CartUnit,
  qtyMilli: Milli,
): CartEntry[] {
  return entries.some((entry) => isOf(entry, unit))
    ? entries.map((entry) => (isOf(entry, unit) ? { ...entry, qtyMilli } : entry))
    : [...entries, { ...unit, qtyMilli }];
}

export function counted(entries: readonly CartEntry[]): CartEntry[] {
  return entries.filter(({ qtyMilli }) => qtyMilli > 0);
}

export function productIdsOf(entries: readonly { productId: Id }[]): Id[] {
  return [...new Set(entries.map(({ productId }) => productId))];
}
