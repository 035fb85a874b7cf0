import {
  balanceAround,
  type BalanceChange,
  type Cheque,
  type Company,
  type Customer,
} from '@fob/domain';
import {
  entryIdOf,
  type Id,
  type Invoice,
  type LedgerEntry,
  type Milli,
  type Order,
} from '@fob/domain';
import { compareText, returnableUnits, reversalId, type ShopRecord } from '@fob/domain';
import { findRecord, recordsById, selectRecords } from '../storage/records';
import { readLedger } from './account';
import { type CatalogProduct, productsById } from './catalog';
import { logo } from './company';
import type { Reading } from './query';
import { type SyncMark, syncMarks } from './sync-marks';

/** What heads every document. */
export interface Parties {
  company: Company;
  logo: string | null;
  /** Null if the shop has left this phone. */
  customer: Customer | null;
  /** Empty when the record is another user's. */
  userName: string;
  mark: SyncMark;
}

export interface OrderDetails extends Parties {
  order: Order;
  /** The invoice that billed it. */
  invoiceId: Id | null;
  products: Map<Id, CatalogProduct>;
}

export interface InvoiceDetails extends Parties {
  invoice: Invoice;
  /** The invoice that a credit note or void takes back. */
  original: Invoice | null;
  /** This invoice's credit notes and void. */
  credits: Invoice[];
  /** For each line, the base units that may still come back. */
  returnableMilli: Milli[];
  /** Null for an invoice from before the phone's history. */
  balance: BalanceChange | null;
  products: Map<Id, CatalogProduct>;
}

export interface EntryDetails extends Parties {
  entry: LedgerEntry;
  cheque: Cheque | null;
  reversal: LedgerEntry | null;
  balance: BalanceChange | null;
}

export interface Delivery {
  order: Order;
  customer: Customer;
  routeName: string;
  mark: SyncMark;
}

const LISTED_DOCUMENTS = 100;
const NEWEST_AT_SHOP = 'customerId = ? order by at desc, number desc';

async function partiesOf(
  reading: Reading,
  { id, customerId, userId }: ShopRecord,
): Promise<Parties> {
  const { db } = reading;
  return {
    company: await reading.company(),
    logo: await logo(reading),
    customer: (await findRecord(db, 'customers', customerId)) ?? null,
    userName: (await findRecord(db, 'users', userId))?.name ?? '',
    mark: (await syncMarks(db, [id]))(id),
  };
}

async function balanceAt(
  { db }: Reading,
  parties: Parties,
  entryId: Id,
): Promise<BalanceChange | null> {
  // Of a shop that has left, the phone keeps only this user's own entries.
  if (!parties.customer) return null;
  const { start, entries } = await readLedger(db, parties.customer.id);
  return balanceAround(start, entries, entryId) ?? null;
}

export async function order(reading: Reading, orderId: Id): Promise<OrderDetails | null> {
  const found = await findRecord(reading.db, 'orders', orderId);
  if (!found) return null;
  const billed = await reading.db
    .selectFrom('invoices')
    .select('id')
    .where('customerId', '=', found.customerId)
    .where('orderId', '=', orderId)
    .where('kind', '=', 'invoice')
    .executeTakeFirst();
  return {
    ...(await partiesOf(reading, found)),
    order: found,
    invoiceId: billed?.id ?? null,
    products: await productsById(
      reading,
      found.lines.map((line) => line.productId),
    ),
  };
}

/** An invoice, a credit note or a void. */
export async function invoice(reading: Reading, invoiceId: Id): Promise<InvoiceDetails | null> {
  const { db } = reading;
  const found = await findRecord(db, 'invoices', invoiceId);
  if (!found) return null;
  const parties = await partiesOf(reading, found);
  const credits = await selectRecords(db, 'invoices', 'ofInvoiceId = ? order by at', invoiceId);
  return {
    ...parties,
    invoice: found,
    original: (await findRecord(db, 'invoices', found.ofInvoiceId)) ?? null,
    credits,
    returnableMilli:
      found.kind === 'invoice' ? returnableUnits(found, credits) : found.lines.map(() => 0),
    balance: await balanceAt(reading, parties, entryIdOf(found)),
    products: await productsById(
      reading,
      found.lines.map((line) => line.productId),
    ),
  };
}

/** A receipt, or any other ledger entry. A payment's entry has its command's id. */
export async function entry(reading: Reading, entryId: Id): Promise<EntryDetails | null> {
  const { db } = reading;
  const found = await findRecord(db, 'ledger', entryId);
  if (!found) return null;
  const parties = await partiesOf(reading, found);
  return {
    ...parties,
    entry: found,
    cheque: (await findRecord(db, 'cheques', entryId)) ?? null,
    reversal: (await findRecord(db, 'ledger', reversalId(entryId))) ?? null,
    balance: await balanceAt(reading, parties, entryId),
  };
}

/** Newest first. */
export async function shopOrders(
  { db }: Reading,
  customerId: Id,
): Promise<{ order: Order; mark: SyncMark }[]> {
  const newest = `${NEWEST_AT_SHOP} limit ${LISTED_DOCUMENTS}`;
  const orders = await selectRecords(db, 'orders', newest, customerId);
  const markOf = await syncMarks(
    db,
    orders.map(({ id }) => id),
  );
  return orders.map((found) => ({ order: found, mark: markOf(found.id) }));
}

/** The shop's invoices that still have goods to return, newest first. */
export async function returnableInvoices({ db }: Reading, customerId: Id): Promise<Invoice[]> {
  const all = await selectRecords(db, 'invoices', NEWEST_AT_SHOP, customerId);
  const creditsOf = ({ id }: Invoice): Invoice[] =>
    all.filter(({ ofInvoiceId }) => ofInvoiceId === id);
  return all
    .filter(({ kind }) => kind === 'invoice')
    .slice(0, LISTED_DOCUMENTS)
    .filter((found) => returnableUnits(found, creditsOf(found)).some((units) => units > 0));
}

/** Orders that wait for delivery, by route and in visit order. */
export async function deliveries({ db }: Reading, customerId?: Id): Promise<Delivery[]> {
  const orders = await selectRecords(
    db,
    'orders',
    `state = 'open' and customerId = coalesce(?, customerId)`,
    customerId ?? null,
  );
  const shops = await recordsById(
    db,
    'customers',
    orders.map((found) => found.customerId),
  );
  const routes = await recordsById(
    db,
    'routes',
    [...shops.values()].map(({ routeId }) => routeId),
  );
  const markOf = await syncMarks(
    db,
    orders.map(({ id }) => id),
  );
  return orders
    .flatMap((found) => {
      const customer = shops.get(found.customerId);
      const routeName = routes.get(customer?.routeId ?? '')?.name ?? '';
      return customer ? [{ order: found, customer, routeName, mark: markOf(found.id) }] : [];
    })
    .sort(
      (a, b) =>
        compareText(a.routeName, b.routeName) ||
        a.customer.position - b.customer.position ||
        compareText(a.customer.id, b.customer.id) ||
        a.order.at - b.order.at,
    );
}
