import type { Company, Customer, Item, Method, Place, Records, Terms } from '../records';
import type { Day, Id, Milli, Minor } from '../units';

/** Goods on frozen terms, with the total that the shop was shown. */
export interface Quote {
  items: Item[];
  terms: Terms;
  totalMinor: Minor;
}

export interface BookOrder extends Quote {
  customerId: Id;
  number: string;
  deliverLater?: true;
  dueDay?: Day;
  note?: string;
  place?: Place;
}

export interface AmendOrder extends Quote {
  orderId: Id;
}

export interface DeliverOrder extends Quote {
  orderId: Id;
  customerId: Id;
  number: string;
  dueDay?: Day;
  place?: Place;
}

export interface ReturnedLine {
  /** Index into the invoice's lines. */
  line: number;
  /** In base units, so that pieces of a carton can come back. */
  unitsMilli: Milli;
  damaged: boolean;
}

export interface ReturnGoods {
  invoiceId: Id;
  customerId: Id;
  number: string;
  lines: ReturnedLine[];
  reason: string;
}

export interface ReceivePayment {
  customerId: Id;
  number: string;
  /** Above zero. */
  amountMinor: Minor;
  method: Method;
  /** When the payment is not dated today. */
  day?: Day;
  note?: string;
  /** The invoice to settle before the oldest. */
  invoiceId?: Id;
  cheque?: { number: string; bank: string; dueDay: Day };
  place?: Place;
}

export interface PostAdjustment {
  customerId: Id;
  /** Positive when the shop owes more. */
  amountMinor: Minor;
  /** Unset for a write-off, which moves no money. */
  method?: Method;
  day?: Day;
  note?: string;
}

/** What a field user may set of a shop. The office sets the rest with `record.save`. */
export type ShopDetails = Pick<Customer, 'name' | 'phone' | 'area' | 'routeId' | 'priceGroupId'> &
  Partial<Pick<Customer, 'taxRegistered' | 'taxNumber'>>;

export interface AddCustomer extends ShopDetails {
  customerId: Id;
  openingMinor: Minor;
}

export interface CloseCashDay {
  day: Day;
  openingMinor: Minor;
  countedMinor: Minor;
  handedInMinor: Minor;
}

export const EDITABLE_TABLES = [
  'company',
  'logos',
  'users',
  'routes',
  'categories',
  'brands',
  'units',
  'taxRates',
  'priceGroups',
  'products',
  'schemes',
  'customers',
] as const;
export type EditableTable = (typeof EDITABLE_TABLES)[number];

export type EditableFields<T extends EditableTable> = T extends 'company'
  ? Partial<Omit<Company, 'id' | 'country' | 'currency' | 'historyFrom'>>
  : Partial<Omit<Records[T], 'id' | 'createdOffline'>>;

/** Creates the record, with defaults for what is left out, or changes only the fields given. */
export type SaveRecord = {
  [T in EditableTable]: { table: T; id: Id; fields: EditableFields<T> };
}[EditableTable];

/** Every command's payload, by kind. */
export interface Payloads {
  'order.book': BookOrder;
  'order.amend': AmendOrder;
  'order.cancel': { orderId: Id; reason: string };
  'order.deliver': DeliverOrder;
  'order.refuse': { orderId: Id; reason: string };
  'invoice.return': ReturnGoods;
  'invoice.void': { invoiceId: Id; reason: string };
  'payment.receive': ReceivePayment;
  'payment.void': { entryId: Id; reason: string };
  'adjustment.post': PostAdjustment;
  'customer.add': AddCustomer;
  'customer.edit': { customerId: Id; fields: Partial<ShopDetails> };
  'visit.record': { customerId: Id; status: 'visited' | 'skipped'; reason?: string; place?: Place };
  'expense.add': { category: string; amountMinor: Minor; day?: Day; note?: string };
  'cashDay.open': { day: Day; openingMinor: Minor };
  'cashDay.close': CloseCashDay;

  // The office's own commands.
  'cashDay.accept': { cashDayId: Id; receivedMinor: Minor };
  'cheque.settle': { chequeId: Id; state: 'cleared' | 'bounced'; reason?: string };
  'opening.post': { customerId: Id; amountMinor: Minor; day?: Day };
  'stock.record': {
    kind: 'receipt' | 'count';
    /** Base units received, or counted on the shelf. */
    lines: { productId: Id; qtyMilli: Milli }[];
    note?: string;
  };
  'record.save': SaveRecord;
  'record.remove': { table: EditableTable; id: Id };
  'route.arrange': { routeId: Id; customerIds: Id[] };
  /** Sets one cell of the price grid; a null price removes it. */
  'price.set': { productId: Id; pack?: string; priceGroupId: Id; priceMinor: Minor | null };
}
