import type { Id } from '@fob/domain';
import { LIST, rowsOf } from '../storage/statement';
import { type Db, IS_OPEN } from '../storage/schema';
import { FAILED_AFTER_ATTEMPTS } from '../sync/status';

/** Whether the office has a record as the phone shows it. */
export type SyncMark = 'synced' | 'pending' | 'failed' | 'held';

/** Returns a look-up for the given records, each marked by the newest open command that wrote it. */
export async function syncMarks(db: Db, ids: readonly Id[]): Promise<(id: Id) => SyncMark> {
  const rows = await rowsOf<{ id: Id; mark: SyncMark }>(
    db,
    `select entry.value ->> 1 as id,
      case when state = 'held' then 'held'
        when attempts >= ${FAILED_AFTER_ATTEMPTS} then 'failed' else 'pending' end as mark
    from outbox, json_each(outbox.undo) as entry
    where ${IS_OPEN} and entry.value ->> 1 in ${LIST}
    order by seq`,
    JSON.stringify(ids),
  );
  const marks = new Map(rows.map(({ id, mark }) => [id, mark]));
  return (id) => marks.get(id) ?? 'synced';
}
