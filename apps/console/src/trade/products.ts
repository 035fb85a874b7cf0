import type { Id } from '@fob/domain';
import type { ListRow } from '@fob/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readRows } from '../kit';

export type Products = Map<Id, ListRow<'products'>>;

export async function readProducts(ids: Id[]): Promise<Products> {
  const products = await readRows('products', [...new Set(ids)]);
  return new Map(products.map((product) => [product.id, product]));
}

export function useProductsOf(items: readonly { productId: Id }[]): UseQueryResult<Products> {
  const ids = items.map((item) => item.productId);
  return useQuery({ queryKey: ['products', ids], queryFn: () => readProducts(ids) });
}
