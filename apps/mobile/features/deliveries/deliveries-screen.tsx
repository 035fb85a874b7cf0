import { type Delivery, queries } from '@fob/device';
import { itemsOf, sumOf } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, SyncBadge, useAppNavigation, useLiveQuery } from '../../app';
import {
  Amount,
  Arch,
  Button,
  EmptyState,
  Inline,
  List,
  Row,
  Screen,
  SectionTitle,
  Text,
  useFormats,
  WorkMark,
  joinParts,
} from '../../ui';

function DeliveryRow({ delivery, stop }: { delivery: Delivery; stop: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { order, customer, mark } = delivery;
  return (
    <Row
      testID="delivery"
      leading={<Arch width={34} label={formats.number(stop)} />}
      title={customer.name}
      subtitle={joinParts(customer.area, formats.day(order.day))}
      onPress={() => navigation.navigate('Delivery', { orderId: order.id })}
    >
      <Inline wrap>
        <Amount minor={order.totalMinor} />
        <Text size="caption" color="inkSoft">
          {t('orders.items', { count: itemsOf(order).length })}
        </Text>
        <WorkMark state={mark} />
      </Inline>
    </Row>
  );
}

export function DeliveriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const result = useLiveQuery(queries.deliveries());
  const waiting = result.data ?? [];
  const [next] = waiting;

  const renderDelivery = (delivery: Delivery, index: number): ReactElement => (
    <>
      {delivery.routeName !== waiting[index - 1]?.routeName && (
        <SectionTitle title={delivery.routeName} />
      )}
      <DeliveryRow delivery={delivery} stop={index + 1} />
    </>
  );
  const load = next && (
    <Inline wrap spread>
      <Text color="onHeaderSoft">{t('deliveries.waiting', { count: waiting.length })}</Text>
      <Amount size="row" color="onHeader" minor={sumOf(waiting, ({ order }) => order.totalMinor)} />
    </Inline>
  );
  return (
    <Screen
      title={t('deliveries.title')}
      actions={<SyncBadge />}
      hero={load}
      body="fill"
      footer={
        next && (
          <Button
            oneLine
            label={t('routes.next', { name: next.customer.name })}
            onPress={() => navigation.navigate('Delivery', { orderId: next.order.id })}
          />
        )
      }
    >
      <Loaded result={result}>
        {(items) => (
          <List
            items={items}
            keyOf={({ order }) => order.id}
            renderItem={renderDelivery}
            rowHeight={80}
            empty={
              <EmptyState
                icon="delivery"
                title={t('deliveries.empty.title')}
                message={t('deliveries.empty.message')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
