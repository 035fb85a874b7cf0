import type { AuditRow } from '@fob/protocol';
import type { TextKey } from '../../kit';

export type DeedKind = AuditRow['command']['kind'];

export const DEED_TITLES: Record<DeedKind, TextKey> = {
  'order.book': 'audit.orderBook',
  'order.amend': 'audit.orderAmend',
  'order.cancel': 'audit.orderCancel',
  'order.deliver': 'audit.orderDeliver',
  'order.refuse': 'audit.orderRefuse',
  'invoice.return': 'audit.invoiceReturn',
  'invoice.void': 'audit.invoiceVoid',
  'payment.receive': 'audit.paymentReceive',
  'payment.void': 'audit.paymentVoid',
  'adjustment.post': 'audit.adjustmentPost',
  'customer.add': 'audit.customerAdd',
  'customer.edit': 'audit.customerEdit',
  'visit.record': 'audit.visitRecord',
  'expense.add': 'audit.expenseAdd',
  'cashDay.open': 'audit.cashDayOpen',
  'cashDay.close': 'audit.cashDayClose',
  'cashDay.accept': 'audit.cashDayAccept',
  'cheque.settle': 'audit.chequeSettle',
  'opening.post': 'audit.openingPost',
  'stock.record': 'audit.stockRecord',
  'record.save': 'audit.recordSave',
  'record.remove': 'audit.recordRemove',
  'route.arrange': 'audit.routeArrange',
  'price.set': 'audit.priceSet',
  import: 'audit.import',
  'review.settle': 'audit.reviewSettle',
  malformed: 'audit.malformed',
};

export const DEED_KINDS = Object.keys(DEED_TITLES) as DeedKind[];
