import { queries, type SyncMark } from '@fob/device';
import type { Id, Order, OrderState } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useDevice, useLiveQuery } from '../../app';
import {
  Amount,
  Badge,
  Inline,
  Row,
  SectionTitle,
  type Tone,
  useFormats,
  WorkMark,
} from '../../ui';
import { OrderSheet } from './order-sheet';

const RECENT_ORDERS = 5;
const STATE_TONES: Record<OrderState, Tone> = {
  open: 'cobalt',
  billed: 'good',
  cancelled: 'plain',
  refused: 'waiting',
  rejected: 'owes',
};

function OrderRow({ order, mark }: { order: Order; mark: SyncMark }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const device = useDevice();
  const navigation = useAppNavigation();
  const [acting, setActing] = useState(false);
  const { id, customerId, state } = order;

  async function view(): Promise<void> {
    const invoiceId = (await device.read(queries.order(id)))?.invoiceId;
    navigation.navigate('Document', {
      kind: invoiceId ? 'invoice' : 'order',
      id: invoiceId ?? id,
      customerId,
    });
  }

  return (
    <>
      <Row
        testID="order"
        title={formats.day(order.day)}
        subtitle={order.number}
        trailing={<Amount minor={order.totalMinor} />}
        onPress={state === 'billed' ? view : () => setActing(true)}
      >
        <Inline wrap gap="xs">
          {state !== 'billed' && (
            <Badge tone={STATE_TONES[state]} label={t(`orders.state.${state}`)} />
          )}
          <WorkMark state={mark} />
        </Inline>
      </Row>
      {acting && <OrderSheet order={order} onClose={() => setActing(false)} />}
    </>
  );
}

/** A shop's orders that wait for delivery, or the newest of its others. */
export function ShopOrders({
  customerId,
  which,
}: {
  customerId: Id;
  which: 'open' | 'recent';
}): ReactElement | null {
  const { t } = useTranslation();
  const all = useLiveQuery(queries.shopOrders(customerId)).data ?? [];
  const shown =
    which === 'open'
      ? all.filter(({ order }) => order.state === 'open')
      : all.filter(({ order }) => order.state !== 'open').slice(0, RECENT_ORDERS);
  if (shown.length === 0) return null;
  return (
    <>
      <SectionTitle title={t(`orders.${which}`)} />
      {shown.map((row) => (
        <OrderRow key={row.order.id} {...row} />
      ))}
    </>
  );
}
