import type { EpochMs, Id } from '@fob/domain';
import { DeviceOpenError } from '../open-error';
import type { Db, PhoneRow } from './schema';
import { rowsOf } from './statement';

export const NO_DOWNLOAD = { stagedCursor: null, paging: 0, sentThroughSeq: 0, awaitedSeq: 0 };

export async function readPhone(db: Db): Promise<PhoneRow> {
  return (await rowsOf<PhoneRow>(db, 'select * from phone'))[0] as PhoneRow;
}

export async function updatePhone(db: Db, fields: Partial<PhoneRow>): Promise<void> {
  const assignments = Object.keys(fields).map((name) => `${name} = ?`);
  await rowsOf(db, `update phone set ${assignments.join(', ')}`, ...Object.values(fields));
}

/** Gives an empty database to the user, and refuses one that is somebody else's. */
export async function claimPhone(db: Db, userId: Id, now: EpochMs): Promise<void> {
  const owner = await db.selectFrom('phone').select('userId').executeTakeFirst();
  if (owner && owner.userId !== userId) throw new DeviceOpenError('otherUser');
  if (owner) return;
  await db
    .insertInto('phone')
    .values({ ...NO_DOWNLOAD, userId, needsPrefix: 1, sequences: '{}', signedInAt: now })
    .execute();
}
