import type { Cheque, LedgerEntry } from '../records';
import type { CommandOf, Context, Effect, Rule } from './command';
import { chosenDay, entryEffects, ledgerEntry, numberFindings, numberNeeds } from './postings';
import { registerEffects, shopRecord, visitEffects } from './postings';
import { checkAtShop, shopNeeds } from './shop-access';

type Payment = CommandOf<'payment.receive'>;

function entryOf(command: Payment, context: Context): LedgerEntry {
  const { customerId, amountMinor, method, number, invoiceId = null, note = '' } = command.payload;
  return ledgerEntry(shopRecord(command, context, customerId), {
    type: 'payment',
    day: chosenDay(command),
    amountMinor: -amountMinor,
    method,
    number,
    invoiceId,
    note,
  });
}

function chequeEffects(command: Payment, context: Context): Effect[] {
  const { customerId, method, amountMinor, cheque } = command.payload;
  if (method !== 'cheque') return [];
  const day = chosenDay(command);
  const row: Cheque = {
    ...shopRecord(command, context, customerId),
    ...(cheque ?? { number: '', bank: '', dueDay: day }),
    day,
    amountMinor,
    state: 'held',
    settledDay: null,
  };
  return [{ op: 'put', table: 'cheques', row }];
}

/** Money has changed hands, so nothing here rejects it. Held cash is in the register already. */
export const receivePayment: Rule<'payment.receive'> = {
  selfContained: true,
  series: () => 'R',

  prefetch: ({ payload }, context) => [
    ...shopNeeds(payload.customerId),
    ...numberNeeds(context, 'ledger', payload.number),
  ],

  check: ({ payload }, facts, context) =>
    checkAtShop(facts, context, payload.customerId, () =>
      numberFindings(facts, context, 'ledger', payload.number),
    ),

  effects(command, _facts, context) {
    const { customerId, place } = command.payload;
    return [
      ...entryEffects(entryOf(command, context)),
      ...chequeEffects(command, context),
      ...visitEffects(shopRecord(command, context, customerId), context, place),
    ];
  },

  whenHeld: (command, context) => registerEffects(entryOf(command, context)),
};
