import { orderDocument } from '@fob/documents';
import type { Order, ReasonCode } from '@fob/domain';
import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';
import { DialogButton, Loaded, readAll, readRow, useReasonText, useText } from '../../kit';
import {
  DocumentLink,
  DocumentPage,
  invoicePath,
  readProductNames,
  ReasonButton,
  Related,
  ShopLink,
  useDocumentData,
} from '../../trade';
import { AmendDialog } from './amend-dialog';
import { OrderStatus } from './order-table';

function OpenOrderActions({ order }: { order: Order }): ReactElement {
  const t = useText();
  return (
    <>
      <ReasonButton
        label={t('orders.cancel')}
        title={t('orders.cancelTitle')}
        text={t('orders.cancelHint')}
        doneText={t('orders.cancelled')}
        command={(reason) => ({ kind: 'order.cancel', payload: { orderId: order.id, reason } })}
      />
      <DialogButton variant="outlined" label={t('orders.amend')}>
        {(close) => <AmendDialog order={order} onClose={close} />}
      </DialogButton>
    </>
  );
}

function Outcome({ order: { state, stateReason } }: { order: Order }): ReactElement {
  const reasonText = useReasonText();
  return (
    <span>
      <OrderStatus state={state} />{' '}
      <bdi>
        {state === 'rejected' ? reasonText({ code: stateReason as ReasonCode }) : stateReason}
      </bdi>
    </span>
  );
}

export default function OrderPage(): ReactElement {
  const t = useText();
  const { id = '' } = useParams();
  const query = useDocumentData(['order', id], async (readParties) => {
    const order = await readRow('orders', id);
    const [parties, productOf, invoices] = await Promise.all([
      readParties(order.customerId),
      readProductNames(order),
      readAll('invoices', { filter: { orderId: id }, sort: 'day' }),
    ]);
    const document = orderDocument({ ...parties, order, productOf, issuedBy: order.names.userId });
    return { order, invoices, document };
  });
  return (
    <Loaded query={query}>
      {({ order, invoices, document }) => (
        <DocumentPage
          document={document}
          backTo="/orders"
          actions={order.state === 'open' && <OpenOrderActions order={order} />}
        >
          <Related>
            <Outcome order={order} />
            <ShopLink {...order} />
            {invoices.map((invoice) => (
              <DocumentLink
                key={invoice.id}
                to={invoicePath(invoice.id)}
                label={t(`invoices.${invoice.kind}`)}
                number={invoice.number}
              />
            ))}
          </Related>
        </DocumentPage>
      )}
    </Loaded>
  );
}
