import {
  LIST_LIMITS,
  type ListFilter,
  type ListName,
  type ListPage,
  type ListQuery,
  type ListRow,
} from '@fob/protocol';
import { api } from './api';
import { ApiError } from './api-error';

/** Keeps a request's address well below what servers and proxies accept. */
const IDS_PER_REQUEST = 50;

export function readList<L extends ListName>(
  list: L,
  { filter, ...page }: ListQuery = {},
): Promise<ListPage<L>> {
  return api.get(`/api/lists/${list}`, { ...page, filter: filter && JSON.stringify(filter) });
}

/** Every page of a list that is known to be short, such as the price groups or a route's shops. */
export async function readAll<L extends ListName>(
  list: L,
  query: Pick<ListQuery, 'filter' | 'sort' | 'order'> = {},
): Promise<ListRow<L>[]> {
  const rows: ListRow<L>[] = [];
  for (;;) {
    const limit = LIST_LIMITS.rowsPerPage;
    const { items, total } = await readList(list, { ...query, offset: rows.length, limit });
    rows.push(...items);
    if (items.length < limit || rows.length >= total) return rows;
  }
}

export async function readRows<L extends ListName>(list: L, ids: string[]): Promise<ListRow<L>[]> {
  const filters: ListFilter[] = [];
  for (let start = 0; start < ids.length; start += IDS_PER_REQUEST) {
    filters.push({ id: ids.slice(start, start + IDS_PER_REQUEST) });
  }
  return (await Promise.all(filters.map((filter) => readAll(list, { filter })))).flat();
}

export async function readRow<L extends ListName>(list: L, id: string): Promise<ListRow<L>> {
  const [row] = await readRows(list, [id]);
  if (!row) throw new ApiError({ code: 'notFound', status: 404 });
  return row;
}
