import { invoiceDocument } from '@fob/documents';
import { entryIdOf, returnableUnits } from '@fob/domain';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { DialogButton, Loaded, readAll, readRow, useText } from '../../kit';
import {
  DocumentLink,
  DocumentPage,
  invoicePath,
  orderPath,
  readBalanceAround,
  readProductNames,
  ReasonButton,
  Related,
  ShopLink,
  useDocumentData,
} from '../../trade';
import { ReturnDialog, type Sale } from './return-dialog';

function Corrections(sale: Sale): ReactElement | null {
  const t = useText();
  const { invoice, credits } = sale;
  const anyLeft = returnableUnits(invoice, credits).some((units) => units > 0);
  if (invoice.kind !== 'invoice' || !anyLeft) return null;
  return (
    <>
      <ReasonButton
        label={t('invoices.voidAction')}
        title={t('invoices.voidTitle')}
        text={t('invoices.voidHint')}
        doneText={t('trade.voided')}
        command={(reason) => ({ kind: 'invoice.void', payload: { invoiceId: invoice.id, reason } })}
      />
      <DialogButton variant="outlined" label={t('invoices.return')}>
        {(close) => <ReturnDialog sale={sale} onClose={close} />}
      </DialogButton>
    </>
  );
}

export default function InvoicePage(): ReactElement {
  const t = useText();
  const { id = '' } = useParams();
  const query = useDocumentData(['invoice', id], async (readParties) => {
    const invoice = await readRow('invoices', id);
    const [parties, productOf, balance, credits] = await Promise.all([
      readParties(invoice.customerId),
      readProductNames(invoice),
      readBalanceAround(invoice, entryIdOf(invoice)),
      readAll('invoices', { filter: { ofInvoiceId: id }, sort: 'day' }),
    ]);
    const document = invoiceDocument({
      ...parties,
      invoice,
      productOf,
      balance,
      issuedBy: invoice.names.userId,
      ofInvoiceNumber: invoice.names.ofInvoiceId,
      voided: credits.some(({ kind }) => kind === 'void'),
    });
    return { invoice, credits, productOf, document };
  });
  return (
    <Loaded query={query}>
      {({ document, ...sale }) => {
        const { orderId, ofInvoiceId, names } = sale.invoice;
        return (
          <DocumentPage document={document} backTo="/invoices" actions={<Corrections {...sale} />}>
            <Related>
              <ShopLink {...sale.invoice} />
              <DocumentLink
                to={orderPath(orderId)}
                label={t('orders.order')}
                number={names.orderId ?? ''}
              />
              {ofInvoiceId !== null && (
                <DocumentLink
                  to={invoicePath(ofInvoiceId)}
                  label={t('invoices.invoice')}
                  number={names.ofInvoiceId ?? ''}
                />
              )}
              {sale.credits.map((credit) => (
                <DocumentLink
                  key={credit.id}
                  to={invoicePath(credit.id)}
                  label={t(`invoices.${credit.kind}`)}
                  number={credit.number}
                />
              ))}
            </Related>
          </DocumentPage>
        );
      }}
    </Loaded>
  );
}
