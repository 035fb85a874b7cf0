import type { Order, OrderState } from '@fob/domain';
import type { ReactElement } from 'react';
import { Col, MoneyCol, Status, Table, useText, type Tone } from '../../kit';
import { NumberCol, orderPath, ShopCol, UserCol, WhenCol } from '../../trade';

const TONES: Record<OrderState, Tone> = {
  open: 'waiting',
  billed: 'good',
  cancelled: 'plain',
  refused: 'owes',
  rejected: 'owes',
};

export function OrderStatus({ state }: { state: OrderState }): ReactElement {
  return <Status tone={TONES[state]} label={useText()(`orders.${state}`)} />;
}

export function OrderTable(): ReactElement {
  const t = useText();
  return (
    <Table<Order> rowTo={({ id }) => orderPath(id)}>
      <NumberCol pathOf={orderPath} />
      <WhenCol />
      <ShopCol />
      <UserCol />
      <Col<Order>
        source="state"
        label={t('kit.status')}
        render={({ state }) => <OrderStatus state={state} />}
      />
      <MoneyCol source="totalMinor" label={t('trade.total')} />
    </Table>
  );
}
