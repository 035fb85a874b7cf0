import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand, useSession } from '../../app';
import { Button } from '../../ui';
import type { Details, EntryDetails, InvoiceDetails, OrderDetails } from './to-document';
import { VoidButton } from './void-button';

/** False once an invoice has been voided or returned in full, and for a credit note. */
export function isStanding({ returnableMilli }: InvoiceDetails): boolean {
  return returnableMilli.some((units) => units > 0);
}

function InvoiceActions({ details }: { details: InvoiceDetails }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submit } = useCommand('invoice.void');
  const { id: invoiceId, customerId, number } = details.invoice;
  if (!isStanding(details)) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="returns"
        label={t('documents.returnGoods')}
        onPress={() => navigation.push('Return', { customerId, invoiceId })}
      />
      <VoidButton
        label={t('documents.void.invoice')}
        number={number}
        onVoid={(reason) => submit({ invoiceId, reason })}
      />
    </>
  );
}

function ReceiptActions({ details }: { details: EntryDetails }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  const { submit } = useCommand('payment.void');
  const { id: entryId, number, userId } = details.entry;
  if (details.reversal || userId !== user.id) return null;
  return (
    <VoidButton
      label={t('documents.void.receipt')}
      number={number}
      onVoid={(reason) => submit({ entryId, reason })}
    />
  );
}

function OrderActions({ details }: { details: OrderDetails }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { invoiceId: id, order } = details;
  if (id === null) return null;
  return (
    <Button
      kind="secondary"
      icon="invoice"
      label={t('documents.openInvoice')}
      onPress={() =>
        navigation.replace('Document', { kind: 'invoice', id, customerId: order.customerId })
      }
    />
  );
}

/** What can still be done about a document. Nothing can at a shop that has left the phone. */
export function DocumentActions({ details }: { details: Details }): ReactElement | null {
  if (!details.customer) return null;
  if ('order' in details) return <OrderActions details={details} />;
  return 'entry' in details ? (
    <ReceiptActions details={details} />
  ) : (
    <InvoiceActions details={details} />
  );
}
