import { type CatalogProduct, type ProductSearch, queries } from '@fob/device';
import type { Id } from '@fob/domain';
import { useCallback, useMemo, useState } from 'react';
import { type LiveResult, useLiveQuery } from '../../app';

const PAGE_SIZE = 20;

/** A product, or the heading over a group of them. */
export type CatalogEntry = CatalogProduct | 'usual' | 'catalog';

export interface CatalogPage {
  /** What these entries answer. While a new search is being read, still the one before. */
  searchKey: string;
  /** Nothing is searched for or filtered. */
  browsing: boolean;
  entries: CatalogEntry[];
}

function usualFirst(usual: CatalogProduct[], found: CatalogProduct[]): CatalogEntry[] {
  if (usual.length === 0) return found;
  const usualIds = new Set(usual.map(({ product }) => product.id));
  const others = found.filter(({ product }) => !usualIds.has(product.id));
  return ['usual', ...usual, ...(others.length > 0 ? ['catalog' as const, ...others] : [])];
}

/** The catalog, a page at a time. Until something is searched for, the shop's usual products lead. */
export function useCatalog(
  customerId: Id,
  search: ProductSearch,
): LiveResult<CatalogPage> & { showMore(): void } {
  const [paged, setPaged] = useState({ searchKey: '', limit: PAGE_SIZE });
  const searchKey = JSON.stringify(search);
  const query = queries.products({
    ...search,
    limit: paged.searchKey === searchKey ? paged.limit : PAGE_SIZE,
  });
  const browsing = !search.text && !search.categoryId && !search.brandId;
  // The answer carries its question, so that the list changes once for each keystroke, not twice.
  const found = useLiveQuery({
    key: query.key,
    run: async (source) => ({ searchKey, browsing, products: await query.run(source) }),
  });
  const usual = useLiveQuery(queries.usualProducts(customerId));

  const answer = found.data;
  const page = useMemo(
    () =>
      answer &&
      usual.data && {
        ...answer,
        entries: usualFirst(answer.browsing ? usual.data : [], answer.products),
      },
    [answer, usual.data],
  );
  const showMore = useCallback(() => {
    if (answer)
      setPaged({ searchKey: answer.searchKey, limit: answer.products.length + PAGE_SIZE });
  }, [answer]);
  return { ...(usual.failed ? usual : found), data: page, showMore };
}
