import type { Reason } from '../reasons';
import type { LedgerEntry } from '../records';
import type { CommandOf, Context, Rule } from './command';
import { chosenDay, entryEffects, ledgerEntry, registerEffects, shopRecord } from './postings';
import { checkAtShop, shopNeeds } from './shop-access';

function entryOf(command: CommandOf<'adjustment.post'>, context: Context): LedgerEntry {
  const { customerId, amountMinor, method = null, note = '' } = command.payload;
  const details = {
    type: 'adjustment' as const,
    day: chosenDay(command),
    amountMinor,
    method,
    note,
  };
  return ledgerEntry(shopRecord(command, context, customerId), details);
}

export const postAdjustment: Rule<'adjustment.post'> = {
  selfContained: true,
  prefetch: ({ payload }) => shopNeeds(payload.customerId),

  check: ({ payload }, facts, context) =>
    checkAtShop(facts, context, payload.customerId, (): Reason[] => {
      if (payload.amountMinor === 0) return [{ code: 'required', field: 'amountMinor' }];
      if (context.actor.role === 'admin') return [];
      return [
        { code: facts.company.fieldAdjustments ? 'field_adjustment' : 'adjustments_withdrawn' },
      ];
    }),

  effects: (command, _facts, context) => entryEffects(entryOf(command, context)),
  whenHeld: (command, context) => registerEffects(entryOf(command, context)),
  // Cash that has moved stays in the register, whatever becomes of the entry.
  whenRejected: (command, _facts, context) =>
    command.payload.amountMinor === 0 ? [] : registerEffects(entryOf(command, context)),
};
