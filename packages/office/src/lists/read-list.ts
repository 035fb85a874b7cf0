import type { Id } from '@fob/domain';
import {
  LIST_LIMITS,
  type ListFilter,
  type ListName,
  type ListPage,
  type ListQuery,
  type ListRow,
} from '@fob/protocol';
import type { Office } from '../office';
import { CATALOG_LISTS } from './catalog-lists';
import type { List, Lists } from './list';
import { LOG_LISTS } from './log-lists';
import { withNames } from './names';
import { QueryError, type Reading, withReading } from './reading';
import { idAt, type Position, Selection } from './selection';
import { TRADE_LISTS } from './trade-lists';

const LISTS: Lists<ListName> = { ...CATALOG_LISTS, ...TRADE_LISTS, ...LOG_LISTS };

export const LIST_NAMES = Object.keys(LISTS) as ListName[];

const DEFAULT_PAGE_ROWS = 25;
/** An export sorts this many keys at a time, and holds only one batch of whole rows. */
const KEYS_PER_STRETCH = 20_000;
const ROWS_PER_BATCH = 500;

async function rowsAt<L extends ListName>(
  reading: Reading,
  list: List<L>,
  positions: Position[],
): Promise<ListRow<L>[]> {
  const ids = positions.map(idAt);
  const loaded = ids.length === 0 ? [] : await list.load(reading, ids);
  const byId = new Map(loaded.map((record) => [record.id, record]));
  return withNames(
    reading,
    ids.flatMap((id) => byId.get(id) ?? []),
    list.names,
  );
}

/** One page of a list. Rejects with `QueryError` what the list does not offer. */
export async function readList<L extends ListName>(
  office: Office,
  companyId: Id,
  name: L,
  query: ListQuery = {},
): Promise<ListPage<L>> {
  const { offset = 0, limit = DEFAULT_PAGE_ROWS } = query;
  const { reachRows } = LIST_LIMITS;
  if (offset >= reachRows) {
    throw new QueryError('offset', `pages reach ${reachRows} rows; narrow the list or export it`);
  }
  return withReading(office, companyId, async (reading) => {
    const list = LISTS[name];
    const selection = await Selection.of(reading, list, query);
    const positions =
      selection.count > offset ? await selection.positions(reading, { offset, limit }) : [];
    return {
      items: await rowsAt(reading, list, positions),
      total: Math.min(selection.count, reachRows),
      capped: selection.capped,
    };
  });
}

/**
 * Every row of a list, by name or oldest first. Each batch has its own snapshot, so a slow reader
 * keeps no connection; a row added meanwhile may or may not be among them.
 */
export async function* streamList<L extends ListName>(
  office: Office,
  companyId: Id,
  name: L,
  filter: ListFilter = {},
): AsyncGenerator<ListRow<L>[]> {
  const list = LISTS[name];
  const read = <T>(work: (reading: Reading) => Promise<T>): Promise<T> =>
    withReading(office, companyId, work);
  const query: ListQuery = { filter, sort: Object.keys(list.sorts)[0], order: 'asc' };
  const selection = await read((reading) => Selection.of(reading, list, query));
  let stretch: Position[] = [];
  do {
    const next = { limit: KEYS_PER_STRETCH, after: stretch.at(-1) };
    stretch = await read((reading) => selection.positions(reading, next));
    for (let start = 0; start < stretch.length; start += ROWS_PER_BATCH) {
      const positions = stretch.slice(start, start + ROWS_PER_BATCH);
      yield await read((reading) => rowsAt(reading, list, positions));
    }
  } while (stretch.length === KEYS_PER_STRETCH);
}
