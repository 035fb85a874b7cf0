import type { EpochMs, Id } from '@fob/domain';
import { DeviceOpenError } from '../open-error';
import type { Db, PhoneRow } from './schema';

export const NO_DOWNLOAD = { stagedCursor: null, paging: 0, sentThroughSeq: 0, awaitedSeq: 0 };

export function readPhone(db: Db): Promise<PhoneRow> {
  return db.selectFrom('phone').selectAll().executeTakeFirstOrThrow();
}

export async function updatePhone(db: Db, fields: Partial<PhoneRow>): Promise<void> {
  await db.updateTable('phone').set(fields).execute();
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
