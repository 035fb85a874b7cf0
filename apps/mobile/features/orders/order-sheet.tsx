import { describeReason, type Order, type ReasonCode } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand } from '../../app';
import { Notice, ReasonSheet, Row, Sheet, Stack, useLocale, useToast } from '../../ui';

interface OrderSheetProps {
  order: Order;
  onClose: () => void;
}

function CancelSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { submit } = useCommand('order.cancel');

  async function cancel(reason: string): Promise<void> {
    if (!(await submit({ orderId: order.id, reason }))) return;
    toast(t('orders.cancel.done'));
    onClose();
  }

  return (
    <ReasonSheet
      danger
      title={t('orders.cancel.title', { number: order.number })}
      suggestions={Object.values(t('orders.cancel.reasons', { returnObjects: true }))}
      confirmLabel={t('orders.cancel.action')}
      onConfirm={cancel}
      onClose={onClose}
    />
  );
}

/** What can be done with an order that has no invoice. */
export function OrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { navigate } = useAppNavigation();
  const [cancelling, setCancelling] = useState(false);
  const { id, customerId, state, stateReason } = order;
  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };

  if (cancelling) return <CancelSheet order={order} onClose={onClose} />;
  const why =
    state === 'rejected'
      ? describeReason({ code: stateReason as ReasonCode }, locale)
      : stateReason;
  return (
    <Sheet title={order.number} body="flush" onClose={onClose}>
      {state !== 'open' && (
        <Stack padded="sides">
          <Notice title={t(`orders.state.${state}`)} message={why} />
        </Stack>
      )}
      <Row
        icon="invoice"
        title={t('orders.view')}
        onPress={leaveFor(() => navigate('Document', { kind: 'order', id, customerId }))}
      />
      {state === 'open' ? (
        <>
          <Row
            icon="delivery"
            title={t('orders.deliver')}
            onPress={leaveFor(() => navigate('Delivery', { orderId: id }))}
          />
          <Row
            icon="edit"
            title={t('orders.amend')}
            onPress={leaveFor(() => navigate('Cart', { customerId, amendOrderId: id }))}
          />
          <Row
            icon="cancel"
            tone="owes"
            title={t('orders.cancel.action')}
            onPress={() => setCancelling(true)}
          />
        </>
      ) : (
        <Row
          icon="cart"
          title={t('orders.reopen')}
          onPress={leaveFor(() => navigate('Cart', { customerId, fromOrderId: id }))}
        />
      )}
    </Sheet>
  );
}
