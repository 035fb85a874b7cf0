import { type OrderDetails, queries } from '@fob/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type ScreenProps, useLiveQuery } from '../../app';
import { EmptyState, Screen } from '../../ui';
import { DeliveryForm } from './delivery-form';

export function DeliveryScreen({ route }: ScreenProps<'Delivery'>): ReactElement {
  const { t } = useTranslation();
  const result = useLiveQuery(queries.order(route.params.orderId));
  // Saving closes the order, and the form has to stay until the next screen replaces it.
  const [saving, setSaving] = useState<OrderDetails | null>(null);
  const details = saving ?? result.data;

  if (details?.customer && details.order.state === 'open') {
    const { order, customer, products } = details;
    return (
      <DeliveryForm
        // Quantities follow the order's lines, so an amendment that a sync brings starts afresh.
        key={JSON.stringify([order.id, order.lines])}
        order={order}
        customer={customer}
        products={products}
        onSaving={(busy) => setSaving(busy ? details : null)}
      />
    );
  }
  return (
    <Screen title={t('deliveries.title')}>
      <Loaded result={result}>
        {() => (
          <EmptyState
            icon="delivery"
            title={t('deliveries.closed.title')}
            message={t('deliveries.closed.message')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
