import type { Facts } from '../facts';
import { invoiceSign } from '../pricing/credit-note';
import { unitsOf } from '../pricing/schemes';
import type { Reason } from '../reasons';
import type { Invoice, StockMove } from '../records';
import type { Id, Milli } from '../units';
import type { Context, Effect, Rule } from './command';

type MoveDetails = Omit<StockMove, 'productId' | 'changeMilli'>;

function byProduct(quantities: [Id, Milli][]): Map<Id, Milli> {
  const sums = new Map<Id, Milli>();
  for (const [id, quantity] of quantities) sums.set(id, (sums.get(id) ?? 0) + quantity);
  return sums;
}

/** One move and one new level for each product. A count says what the level is; the rest add to it. */
function moveEffects(facts: Facts, move: MoveDetails, quantities: Map<Id, Milli>): Effect[] {
  facts.require('stockLevels', 'id', [...quantities.keys()]);
  return [...quantities].flatMap(([productId, quantity]): Effect[] => {
    const level = facts.get('stockLevels', productId)?.qtyMilli ?? 0;
    const changeMilli = move.kind === 'count' ? quantity - level : quantity;
    const row = { ...move, id: `${move.id}:${productId}`, productId, changeMilli };
    return [
      { op: 'put', table: 'stockMoves', row },
      { op: 'put', table: 'stockLevels', row: { id: productId, qtyMilli: level + changeMilli } },
    ];
  });
}

const MOVE_KIND = { invoice: 'sale', creditNote: 'return', void: 'void' } as const;

/** Stock is the office's alone: a phone shows the last level it was sent. Damaged goods add none. */
export function stockEffects(invoice: Invoice, facts: Facts, { origin }: Context): Effect[] {
  if (origin === 'phone' || !facts.company.trackStock) return [];
  const { id, userId, day, at, number } = invoice;
  const moved = invoice.lines
    .filter((line) => !line.damaged)
    .map((line): [Id, Milli] => [line.productId, -invoiceSign(invoice) * unitsOf(line)]);
  const move = { id, userId, day, at, kind: MOVE_KIND[invoice.kind], reference: number };
  return moveEffects(facts, move, byProduct(moved));
}

export const recordStock: Rule<'stock.record'> = {
  adminOnly: true,

  check({ payload: { kind, lines } }, facts) {
    facts.require(
      'products',
      'id',
      lines.map((line) => line.productId),
    );
    return lines.flatMap(({ productId, qtyMilli }, i): Reason[] => {
      if (!facts.get('products', productId)) {
        return [{ code: 'unknown_product', field: `lines.${i}.productId` }];
      }
      const empty = kind === 'receipt' && qtyMilli === 0;
      return empty ? [{ code: 'required', field: `lines.${i}.qtyMilli` }] : [];
    });
  },

  effects({ id, day, at, payload: { kind, lines, note = '' } }, facts, { actor }) {
    const quantities = byProduct(lines.map((line) => [line.productId, line.qtyMilli]));
    return moveEffects(facts, { id, userId: actor.id, day, at, kind, reference: note }, quantities);
  },
};
