import type { Command, Id, Minor, Reason, Verdict } from '@fob/domain';
import { recordsById } from '../storage/records';
import { type CommandState, type Db, IS_NOTICE, IS_OPEN, type OutboxRow } from '../storage/schema';
import { rowsOf } from '../storage/statement';
import { FAILED_AFTER_ATTEMPTS } from '../sync/status';
import type { Reading } from './query';

export interface QueueItem {
  command: Command;
  /**
   * - `pending`: not yet answered. `failed`: the same, after many attempts; it is still retried.
   * - `held`: the office has it, and must settle it.
   * - `rejected`: the office refused it. `conflict`: it holds other work under this id.
   *   Both stay until they are dismissed.
   */
  state: 'pending' | 'failed' | 'held' | 'rejected' | 'conflict';
  attempts: number;
  /** Why it is held or was rejected. */
  reason: Reason | null;
  /** It is being sent again, because the server was restored from a backup. */
  resent: boolean;
  customerId: Id | null;
  /** Empty when it concerns no shop, or one that has left this phone. */
  customerName: string;
  /** Its own document's number, or else that of the document that it changes. */
  number: string;
  amountMinor: Minor | null;
}

interface Subject {
  customerId: Id;
  number: string;
  amountMinor: Minor;
}

/** What payloads have in common, by their field names, so that a new kind needs nothing here. */
type Described = Partial<
  Subject &
    Record<'totalMinor' | 'countedMinor' | 'openingMinor', Minor> &
    Record<'orderId' | 'invoiceId' | 'entryId' | 'name', string>
>;

function documentIdOf({ orderId, invoiceId, entryId }: Described): Id | null {
  return orderId ?? invoiceId ?? entryId ?? null;
}

async function documentsById(db: Db, ids: (Id | null)[]): Promise<Map<Id, Subject>> {
  const bills = [
    ...(await recordsById(db, 'orders', ids)),
    ...(await recordsById(db, 'invoices', ids)),
  ];
  return new Map<Id, Subject>([
    ...bills.map(([id, bill]) => [id, { ...bill, amountMinor: bill.totalMinor }] as const),
    ...[...(await recordsById(db, 'ledger', ids))].map(
      ([id, entry]) => [id, { ...entry, amountMinor: Math.abs(entry.amountMinor) }] as const,
    ),
  ]);
}

function stateOf(state: CommandState, attempts: number): QueueItem['state'] {
  if (state !== 'queued' && state !== 'accepted') return state;
  return attempts >= FAILED_AFTER_ATTEMPTS ? 'failed' : 'pending';
}

async function selectItems(db: Db, where: string): Promise<QueueItem[]> {
  const rows = await rowsOf<
    Pick<OutboxRow, 'command' | 'state' | 'verdict'> & { attempts: number }
  >(db, `select command, state, attempts, verdict from outbox where ${where} order by seq`);
  const items = rows.map((row) => {
    const command = JSON.parse(row.command) as Command;
    return { ...row, command, payload: command.payload as Described };
  });
  // A return states no amount: its credit note does.
  const ids = items.flatMap(({ command, payload }) =>
    documentIdOf(payload) ? [command.id, documentIdOf(payload)] : [],
  );
  const documents = await documentsById(db, ids);
  const shopIds = [...items.map(({ payload }) => payload), ...documents.values()].map(
    ({ customerId }) => customerId ?? null,
  );
  const shops = await recordsById(db, 'customers', shopIds);

  return items.map(({ command, payload, state, attempts, verdict }) => {
    const document = documents.get(payload.number ? command.id : (documentIdOf(payload) ?? ''));
    const customerId = payload.customerId ?? document?.customerId ?? null;
    const stated =
      payload.totalMinor ?? payload.amountMinor ?? payload.countedMinor ?? payload.openingMinor;
    const answer = verdict === null || state === 'queued' ? null : (JSON.parse(verdict) as Verdict);
    return {
      command,
      state: stateOf(state, attempts),
      attempts,
      reason: answer && 'reason' in answer ? answer.reason : null,
      resent: state === 'queued' && verdict !== null,
      customerId,
      customerName: shops.get(customerId ?? '')?.name ?? payload.name ?? '',
      number: payload.number ?? document?.number ?? '',
      amountMinor: stated ?? document?.amountMinor ?? null,
    };
  });
}

/** All that is not settled, and the notices, oldest first. */
export function queue({ db }: Reading): Promise<QueueItem[]> {
  return selectItems(db, `${IS_OPEN} or ${IS_NOTICE}`);
}

/** Rejections and conflicts that the user has not dismissed, oldest first. */
export function notices({ db }: Reading): Promise<QueueItem[]> {
  return selectItems(db, IS_NOTICE);
}
