import { type BalanceChange, type Cheque, type LedgerEntry, negate } from '@fob/domain';
import { type DocumentSetting, figure, Frame, present } from './frame';
import type { TradeDocument } from './model';

export interface ReceiptSetting extends DocumentSetting {
  /** The payment. */
  entry: LedgerEntry;
  cheque?: Cheque;
  balance?: BalanceChange;
  issuedBy?: string;
  reversed?: boolean;
}

export function receiptDocument(setting: ReceiptSetting): TradeDocument {
  const { entry, cheque, reversed } = setting;
  const frame = new Frame(setting);
  const { labels, formats } = frame;
  const undone =
    cheque?.state === 'bounced' ? labels.bounced : reversed ? labels.voided : undefined;
  return {
    ...frame.heading(`receipt ${entry.number}`, undone),
    title: labels.receipt,
    number: entry.number,
    facts: present(
      [labels.date, { text: formats.day(entry.day) }],
      [labels.method, { text: entry.method ? labels[entry.method] : '' }],
      [labels.chequeNumber, cheque && figure(cheque.number)],
      [labels.chequeBank, cheque && { text: cheque.bank }],
      [labels.chequeDate, cheque && { text: formats.day(cheque.dueDay) }],
      [labels.by, { text: setting.issuedBy ?? '' }],
    ),
    totals: [
      { label: labels.received, value: frame.money(negate(entry.amountMinor)), strong: true },
    ],
    account: frame.balances(setting.balance),
    notes: entry.note ? [entry.note] : [],
  };
}
