import { negate } from '../arithmetic';
import type { Facts, Need } from '../facts';
import { cashDayId, entryIdOf, invoiceEntryId, reversalId } from '../ids';
import { invoiceSign } from '../pricing/credit-note';
import type { Reason } from '../reasons';
import type { Invoice, LedgerEntry, Place, ShopRecord } from '../records';
import type { Day, Id } from '../units';
import type { Command, Context, Effect } from './command';

type Stamp = Pick<Command, 'id' | 'day' | 'at'>;

export function shopRecord({ id, day, at }: Stamp, { actor }: Context, customerId: Id): ShopRecord {
  return { id, customerId, userId: actor.id, day, at };
}

export function ledgerEntry(
  record: ShopRecord,
  details: Pick<LedgerEntry, 'type' | 'amountMinor'> & Partial<LedgerEntry>,
): LedgerEntry {
  const { id, customerId, userId, day, at } = record;
  const blank = { method: null, orderId: null, invoiceId: null, dueDay: null, reverses: null };
  return { id, customerId, userId, day, at, number: '', note: '', ...blank, ...details };
}

/** It stays in the name of the original's user, whose figures it corrects. */
export function reversalOf(entry: LedgerEntry, when: Stamp, note: string): LedgerEntry {
  return {
    ...entry,
    id: reversalId(entry.id),
    // Never before its original, whatever a phone's clock said.
    day: when.day < entry.day ? entry.day : when.day,
    at: Math.max(when.at, entry.at),
    type: 'reversal',
    amountMinor: negate(entry.amountMinor),
    dueDay: null,
    reverses: entry.id,
    note,
  };
}

/** Cash moves the register opposite to the ledger. */
export function registerEffects(entry: LedgerEntry): Effect[] {
  if (entry.method !== 'cash') return [];
  const { id, customerId, userId, day, at } = entry;
  const row = { id, customerId, userId, day, at, cashDayId: cashDayId(userId, day) };
  return [{ op: 'put', table: 'cashEntries', row: { ...row, amountMinor: -entry.amountMinor } }];
}

export function entryEffects(entry: LedgerEntry): Effect[] {
  return [{ op: 'put', table: 'ledger', row: entry }, ...registerEffects(entry)];
}

const ENTRY_TYPE = { invoice: 'sale', creditNote: 'return', void: 'reversal' } as const;

export function entryFor(invoice: Invoice): LedgerEntry {
  const { kind, number, orderId, ofInvoiceId, dueDay } = invoice;
  return ledgerEntry(invoice, {
    id: entryIdOf(invoice),
    type: ENTRY_TYPE[kind],
    amountMinor: invoiceSign(invoice) * invoice.totalMinor + 0,
    number,
    orderId,
    invoiceId: ofInvoiceId ?? invoice.id,
    dueDay,
    reverses: kind === 'void' && ofInvoiceId !== null ? invoiceEntryId(ofInvoiceId) : null,
    note: kind === 'invoice' ? '' : invoice.note,
  });
}

/** Work at a shop is a visit to it, unless the office does it from a desk. */
export function visitEffects(record: ShopRecord, context: Context, place?: Place): Effect[] {
  if (context.actor.role === 'admin') return [];
  const row = { status: 'visited' as const, reason: '', place: place ?? null, ...record };
  return [{ op: 'put', table: 'visits', row }];
}

type NumberedTable = 'orders' | 'invoices' | 'ledger';

/** A phone counts its own numbers, so only the server can meet one twice. */
export function numberFindings(
  facts: Facts,
  { origin }: Context,
  table: NumberedTable,
  number: string,
): Reason[] {
  if (origin === 'phone' || facts.where(table, 'number', number).length === 0) return [];
  return [{ code: 'duplicate_number', field: 'number', about: number }];
}

export function numberNeeds({ origin }: Context, table: NumberedTable, number: string): Need[] {
  return origin === 'phone' ? [] : [{ table, field: 'number', values: [number] }];
}

export function reasonFindings(reason: string | undefined): Reason[] {
  return reason?.trim() ? [] : [{ code: 'required', field: 'reason' }];
}

/** The day that the user chose for an entry, or else the command's. */
export function chosenDay({ day, payload }: { day: Day; payload: { day?: Day } }): Day {
  return payload.day ?? day;
}
