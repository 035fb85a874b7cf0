import type { Facts } from '../facts';
import { reversalId } from '../ids';
import type { Reason } from '../reasons';
import type { ChequeState, LedgerEntry } from '../records';
import type { Day, Id } from '../units';
import type { Effect, Rule } from './command';
import { entryEffects, reasonFindings, reversalOf } from './postings';
import { checkAtShop } from './shop-access';

function reversibleEntry(facts: Facts, id: Id): LedgerEntry | undefined {
  const entry = facts.get('ledger', id);
  return entry?.type === 'payment' || entry?.type === 'adjustment' ? entry : undefined;
}

function isReversed(facts: Facts, entryId: Id): boolean {
  return facts.get('ledger', reversalId(entryId)) !== undefined;
}

function markCheque(facts: Facts, id: Id, state: ChequeState, settledDay: Day): Effect[] {
  if (!facts.get('cheques', id)) return [];
  return [{ op: 'patch', table: 'cheques', id, fields: { state, settledDay } }];
}

/** Reverses a payment or an adjustment. Its cash leaves the register of the user who took it. */
export const voidPayment: Rule<'payment.void'> = {
  check({ payload }, facts, context) {
    const entry = reversibleEntry(facts, payload.entryId);
    if (!entry) return [{ code: 'unknown_document', field: 'entryId' }];
    const about = entry.number;
    return checkAtShop(facts, context, entry.customerId, (): Reason[] => {
      if (isReversed(facts, entry.id)) return [{ code: 'already_reversed', about }];
      if (context.actor.role === 'admin') return reasonFindings(payload.reason);
      if (entry.userId !== context.actor.id) return [{ code: 'not_allowed', field: 'entryId' }];
      return [...reasonFindings(payload.reason), { code: 'field_void', about }];
    });
  },

  effects(command, facts) {
    const { entryId, reason } = command.payload;
    const entry = reversibleEntry(facts, entryId);
    if (!entry || isReversed(facts, entryId)) return [];
    return [
      ...entryEffects(reversalOf(entry, command, reason)),
      ...markCheque(facts, entryId, 'void', command.day),
    ];
  },
};

/** A bounce keeps the receipt and reverses it. Saying the same thing twice changes nothing. */
export const settleCheque: Rule<'cheque.settle'> = {
  adminOnly: true,

  check({ payload: { chequeId, state } }, facts) {
    const cheque = facts.get('cheques', chequeId);
    if (!cheque) return [{ code: 'unknown_document', field: 'chequeId' }];
    const tooLate = cheque.state !== state && isReversed(facts, chequeId);
    return tooLate ? [{ code: 'already_reversed', about: cheque.number }] : [];
  },

  effects(command, facts) {
    const { chequeId, state, reason = '' } = command.payload;
    const entry = facts.get('ledger', chequeId);
    if (!entry || facts.get('cheques', chequeId)?.state === state) return [];
    return [
      ...(state === 'bounced' ? entryEffects(reversalOf(entry, command, reason)) : []),
      ...markCheque(facts, chequeId, state, command.day),
    ];
  },
};
