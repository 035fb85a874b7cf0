import type { NumberSeries } from './commands/command';
import type { Day, Id } from './units';

// Derived ids hold a colon, which a command's own id cannot, so the two never collide. An order, an
// invoice made at booking or delivery, a credit note, a payment and a visit take their command's id.

/** The ledger entry that an invoice or a credit note posts. */
export function invoiceEntryId(invoiceId: Id): Id {
  return `${invoiceId}:e`;
}

/** An entry has one possible reversal, whoever makes it. */
export function reversalId(entryId: Id): Id {
  return `${entryId}:r`;
}

export function voidId(invoiceId: Id): Id {
  return `${invoiceId}:v`;
}

/** A shop has one opening balance. */
export function openingId(customerId: Id): Id {
  return `${customerId}:o`;
}

export function cashDayId(userId: Id, day: Day): Id {
  return `${userId}:${day}`;
}

/** The ledger entry behind an invoice, a credit note or a void. */
export function entryIdOf(invoice: { id: Id; kind: string; ofInvoiceId: Id | null }): Id {
  const voided = invoice.kind === 'void' ? invoice.ofInvoiceId : null;
  return voided === null ? invoiceEntryId(invoice.id) : reversalId(invoiceEntryId(voided));
}

/** `A7K-000123` for an invoice, and `A7K-R000045` for a receipt. Each series counts on its own. */
export function documentNumber(prefix: string, series: NumberSeries, sequence: number): string {
  return `${prefix}-${series}${String(sequence).padStart(6, '0')}`;
}

/** The invoice or credit note that posted a ledger entry, if one did. */
export function documentIdOf(entry: { id: Id }): Id | undefined {
  return entry.id.endsWith(':e') ? entry.id.slice(0, -2) : undefined;
}
