import type { Command, Id, Reason, Verdict } from '@fob/domain';
import { CORRECTABLE_FIELDS, type Corrections, type Settlement } from '@fob/protocol';
import type { CompanyWrite, VerdictEntry } from '../books/company-write';
import type { Actor, Office } from '../office';
import { writeCompany } from '../write-company';
import { conclude, rehear, type Rehearing, storedVerdicts } from './held';
import { isCashReceipt } from './judge';

export type { Corrections, Settlement };

/** A refusal has changed nothing. An approved command may still be held, for its next fault. */
export type SettleResult = { ok: true; verdict: Verdict } | { ok: false; reason: Reason };

function corrected(command: Command, corrections: Corrections): Command | Reason {
  const edit = command.kind === 'customer.edit' ? command.payload.fields : {};
  const fields: Record<string, unknown> = { ...edit };
  const payload: Record<string, unknown> = { ...command.payload };
  if (command.kind === 'customer.edit') payload.fields = fields;
  for (const [field, value] of Object.entries(corrections)) {
    const target = [payload, fields].find((part) => Object.hasOwn(part, field));
    // A new shop keeps its id, which the commands that wait for it name.
    const fixed = command.kind === 'customer.add' && field === 'customerId';
    const correctable = (CORRECTABLE_FIELDS as readonly string[]).includes(field);
    if (!target || fixed || !correctable) return { code: 'not_allowed', field };
    target[field] = value;
  }
  return { ...command, payload } as unknown as Command;
}

async function approve(
  write: CompanyWrite,
  held: VerdictEntry,
  { corrections = {} }: Settlement,
): Promise<Rehearing | Reason> {
  const command = corrected(JSON.parse(held.command) as Command, corrections);
  if ('code' in command) return command;
  const fault = write.office.checkCommand(command);
  if (fault) return fault;
  const rehearing = await rehear(write, held, { command, approved: true });
  const { verdict, entry } = rehearing;
  if (verdict.status === 'accepted') return rehearing;
  return verdict.status === 'held' && entry.verdict !== held.verdict ? rehearing : verdict.reason;
}

async function reject(
  write: CompanyWrite,
  held: VerdictEntry,
  { note }: Settlement,
): Promise<Rehearing | Reason> {
  if (isCashReceipt(JSON.parse(held.command) as Command)) {
    return { code: 'not_allowed', field: 'action' };
  }
  const reason: Reason = { code: 'office_rejected', ...(note ? { about: note } : {}) };
  return rehear(write, held, { prior: { status: 'rejected', reason } });
}

async function settleItem(
  write: CompanyWrite,
  admin: Actor,
  item: VerdictEntry,
  settlement: Settlement,
): Promise<SettleResult> {
  const { action, note = '' } = settlement;
  const closed = {
    review: item.review,
    reviewedAt: write.now,
    reviewedBy: admin.id,
    reviewAction: action,
    reviewNote: note,
  };
  if ((action === 'dismiss') === (item.status === 'held')) {
    return { ok: false, reason: { code: 'not_allowed', field: 'action' } };
  }
  if (action === 'dismiss') {
    write.storeVerdict({ ...item, ...closed });
    return { ok: true, verdict: JSON.parse(item.verdict) as Verdict };
  }
  const result = await (action === 'approve' ? approve : reject)(write, item, settlement);
  if ('code' in result) return { ok: false, reason: result };
  // Flags or a further hold are news to the office, so the item stays open with them.
  const entry = result.entry.review === null ? { ...result.entry, ...closed } : result.entry;
  conclude(write, { ...result, entry });
  return { ok: true, verdict: result.verdict };
}

/** Settles one item of the review queue. Commands that waited for it follow in the same write. */
export async function settle(
  office: Office,
  admin: Actor,
  commandId: Id,
  settlement: Settlement,
): Promise<SettleResult> {
  if (admin.role !== 'admin') return { ok: false, reason: { code: 'not_allowed' } };
  return writeCompany(office, admin.companyId, async (write) => {
    const [item] = await storedVerdicts(write, [commandId]);
    if (item?.reviewAction === settlement.action) {
      return { ok: true, verdict: JSON.parse(item.verdict) as Verdict };
    }
    if (!item?.review || item.reviewedAt !== null) {
      return { ok: false, reason: { code: 'unknown_record', field: 'id' } };
    }
    const result = await settleItem(write, admin, item, settlement);
    const payload = { commandId, ...settlement };
    if (result.ok) write.log({ userId: admin.id, kind: 'review.settle', payload });
    return result;
  });
}
