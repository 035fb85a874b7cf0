import type { QueueItem } from '@fob/device';
import type { Command, CommandKind } from '@fob/domain';
import { useTranslation } from 'react-i18next';
import type en from '../../locales/en/queue';
import { type IconName, useFormats } from '../../ui';

type Kind = [word: keyof typeof en.what, icon: IconName];

/** The office's own commands, which no phone makes. */
const OFFICE: Kind = ['office', 'server'];

const KINDS: Record<CommandKind, Kind> = {
  'order.book': ['order', 'cart'],
  'order.amend': ['amendment', 'edit'],
  'order.cancel': ['cancellation', 'cancel'],
  'order.deliver': ['delivery', 'delivery'],
  'order.refuse': ['refusal', 'delivery'],
  'invoice.return': ['return', 'returns'],
  'invoice.void': ['voidInvoice', 'cancel'],
  'payment.receive': ['payment', 'payment'],
  'payment.void': ['voidPayment', 'cancel'],
  'adjustment.post': ['adjustment', 'adjustment'],
  'customer.add': ['newShop', 'shop'],
  'customer.edit': ['shopDetails', 'edit'],
  'visit.record': ['visited', 'route'],
  'expense.add': ['expense', 'expense'],
  'cashDay.open': ['openingCash', 'wallet'],
  'cashDay.close': ['closedDay', 'wallet'],
  'cashDay.accept': OFFICE,
  'cheque.settle': OFFICE,
  'opening.post': OFFICE,
  'stock.record': OFFICE,
  'record.save': OFFICE,
  'record.remove': OFFICE,
  'route.arrange': OFFICE,
  'price.set': OFFICE,
};

function kindOf(command: Command): Kind {
  const skipped = command.kind === 'visit.record' && command.payload.status === 'skipped';
  return skipped ? ['skipped', 'skip'] : KINDS[command.kind];
}

export interface Wording {
  icon: IconName;
  /** "Order K7M2-000012" */
  what: string;
  /** The shop, or an expense's category. May be empty. */
  whose: string;
  amount: string | null;
}

/** Says what a queued command is, in the trade's words. */
export function useWording(): (item: QueueItem) => Wording {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ command, number, customerName, amountMinor }) => {
    const [word, icon] = kindOf(command);
    const day = formats.day(('day' in command.payload && command.payload.day) || command.day);
    return {
      icon,
      what: t(`queue.what.${word}`, { number, day }).trim(),
      whose: command.kind === 'expense.add' ? command.payload.category : customerName,
      amount: amountMinor ? formats.money(amountMinor) : null,
    };
  };
}
