import type { queries, QueryResult } from '@fob/device';
import {
  type DocumentSetting,
  invoiceDocument,
  orderDocument,
  type ProductNames,
} from '@fob/documents';
import { receiptDocument, type TradeDocument } from '@fob/documents';
import type { Locale } from '@fob/domain';

export type InvoiceDetails = NonNullable<QueryResult<typeof queries.invoice>>;
export type OrderDetails = NonNullable<QueryResult<typeof queries.order>>;
export type EntryDetails = NonNullable<QueryResult<typeof queries.entry>>;
export type Details = InvoiceDetails | OrderDetails | EntryDetails;

/** A shop that has left the phone: its user can still show his own documents. */
const NO_SHOP = { name: '', code: '', area: '', phone: '', taxNumber: '' };

function namesOf({ products }: InvoiceDetails | OrderDetails): ProductNames {
  return (id) => {
    const found = products.get(id);
    return found && { name: found.product.name, unit: found.unit };
  };
}

export function toDocument(details: Details, locale: Locale, copy = false): TradeDocument {
  const { company, logo, customer, userName: issuedBy } = details;
  const setting: DocumentSetting = {
    locale,
    company,
    logo: logo ?? undefined,
    customer: customer ?? NO_SHOP,
    copy,
  };
  if ('order' in details) {
    return orderDocument({
      ...setting,
      issuedBy,
      order: details.order,
      productOf: namesOf(details),
    });
  }
  const balance = details.balance ?? undefined;
  if ('entry' in details) {
    const { entry, cheque, reversal } = details;
    const standing = { cheque: cheque ?? undefined, reversed: reversal !== null };
    return receiptDocument({ ...setting, issuedBy, entry, balance, ...standing });
  }
  return invoiceDocument({
    ...setting,
    issuedBy,
    balance,
    invoice: details.invoice,
    productOf: namesOf(details),
    ofInvoiceNumber: details.original?.number,
    voided: details.credits.some(({ kind }) => kind === 'void'),
  });
}
