import type { Id } from '@fob/domain';
import type { ListName, ListQuery, ListRow } from '@fob/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readAll, readRow } from './lists';

export function useRow<L extends ListName>(list: L, id: Id): UseQueryResult<ListRow<L>> {
  // Never from an earlier visit: a form would start from values that have since changed.
  return useQuery({ queryKey: ['row', list, id], queryFn: () => readRow(list, id), gcTime: 0 });
}

/** All rows of a short list. */
export function useRows<L extends ListName>(
  list: L,
  query?: Pick<ListQuery, 'filter' | 'sort' | 'order'>,
): UseQueryResult<ListRow<L>[]> {
  return useQuery({ queryKey: ['rows', list, query], queryFn: () => readAll(list, query) });
}
