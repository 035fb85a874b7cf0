import { bookOrder } from './book-order';
import { acceptCashDay, addExpense, closeCashDay, openCashDay } from './cash-day';
import { amendOrder, cancelOrder, refuseOrder } from './change-order';
import type { CommandKind, Rule } from './command';
import { returnGoods, voidInvoice } from './credit-invoice';
import { addCustomer, editCustomer, postOpening, recordVisit } from './customers';
import { deliverOrder } from './deliver-order';
import { arrangeRoute, removeRecord, saveRecord, setPrice } from './edit-records';
import { postAdjustment } from './post-adjustment';
import { receivePayment } from './receive-payment';
import { settleCheque, voidPayment } from './reverse-payment';
import { recordStock } from './stock';

export const RULES: { [K in CommandKind]: Rule<K> } = {
  'order.book': bookOrder,
  'order.amend': amendOrder,
  'order.cancel': cancelOrder,
  'order.deliver': deliverOrder,
  'order.refuse': refuseOrder,
  'invoice.return': returnGoods,
  'invoice.void': voidInvoice,
  'payment.receive': receivePayment,
  'payment.void': voidPayment,
  'adjustment.post': postAdjustment,
  'customer.add': addCustomer,
  'customer.edit': editCustomer,
  'visit.record': recordVisit,
  'expense.add': addExpense,
  'cashDay.open': openCashDay,
  'cashDay.close': closeCashDay,
  'cashDay.accept': acceptCashDay,
  'cheque.settle': settleCheque,
  'opening.post': postOpening,
  'stock.record': recordStock,
  'record.save': saveRecord,
  'record.remove': removeRecord,
  'route.arrange': arrangeRoute,
  'price.set': setPrice,
};

export const COMMAND_KINDS = Object.keys(RULES) as CommandKind[];

/** The rule of a command whose kind is known only at run time. */
export function ruleOf({ kind }: { kind: CommandKind }): Rule<CommandKind> {
  return RULES[kind] as Rule<CommandKind>;
}
