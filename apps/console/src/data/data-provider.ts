import type { ListFilter, ListName } from '@fob/protocol';
import type { DataProvider, GetListParams, GetListResult } from 'react-admin';
import { readList, readRow, readRows } from './lists';

async function getList(list: string, params: GetListParams): Promise<GetListResult> {
  const { page, perPage } = params.pagination ?? { page: 1, perPage: 25 };
  // react-admin asks for `id` when nobody chose an order; each list has a better one of its own.
  const sort = params.sort?.field === 'id' ? undefined : params.sort;
  const filter = Object.entries((params.filter ?? {}) as ListFilter);
  const { items, total, capped } = await readList(list as ListName, {
    filter: Object.fromEntries(filter.filter(([, value]) => value !== '')),
    sort: sort?.field,
    order: sort && (sort.order === 'DESC' ? 'desc' : 'asc'),
    offset: (page - 1) * perPage,
    limit: perPage,
  });
  return { data: items, total, meta: { capped } };
}

function writeByCommand(): Promise<never> {
  return Promise.reject(new Error('The books change only by commands: use useCommands.'));
}

const reads: Record<string, (list: ListName, params: never) => Promise<unknown>> = {
  getList,
  getOne: async (list, { id }: { id: string }) => ({ data: await readRow(list, id) }),
  getMany: async (list, { ids }: { ids: string[] }) => ({ data: await readRows(list, ids) }),
  getManyReference: (list, params: GetListParams & { target: string; id: string }) =>
    getList(list, {
      ...params,
      filter: { ...(params.filter as object), [params.target]: params.id },
    }),
};

/** Reading for react-admin's lists and pickers. Rows are typed by list, not by the caller. */
export const dataProvider = {
  ...reads,
  create: writeByCommand,
  update: writeByCommand,
  updateMany: writeByCommand,
  delete: writeByCommand,
  deleteMany: writeByCommand,
} as unknown as DataProvider;
