import type { CatalogProduct } from '@fob/device';
import { type Customer, dueTerms, type Id, itemsOf, type Order, quoteDelivery } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand, useSession } from '../../app';
import {
  Button,
  Notice,
  ReasonSheet,
  Screen,
  Stack,
  Text,
  useLeaveGuard,
  useToast,
  joinParts,
} from '../../ui';
import { CallButton } from '../customers/call-button';
import { BillTotals } from '../orders/bill-totals';
import { TotalBar } from '../orders/total-bar';
import { usePlace } from '../visits/use-place';
import { DeliveryLine, FreeLine } from './delivery-lines';

interface DeliveryFormProps {
  order: Order;
  customer: Customer;
  products: ReadonlyMap<Id, CatalogProduct>;
  onSaving: (saving: boolean) => void;
}

/** An order at the shop's door: it starts as delivered in full, and each line can be lowered. */
export function DeliveryForm({
  order,
  customer,
  products,
  onSaving,
}: DeliveryFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { today } = useSession();
  const placeFound = usePlace();
  const delivery = useCommand('order.deliver');
  const refusal = useCommand('order.refuse');
  const items = itemsOf(order);
  const [delivered, setDelivered] = useState(() => items.map(({ qtyMilli }) => qtyMilli));
  const [refusing, setRefusing] = useState(false);
  const { quote, bill } = quoteDelivery(order, delivered);
  const inPart = items.some(({ qtyMilli }, index) => qtyMilli !== delivered[index]);
  const saved = useLeaveGuard(inPart);
  const ids = { orderId: order.id, customerId: customer.id };

  async function save(submit: () => Promise<unknown>): Promise<boolean> {
    let stored = false;
    onSaving(true);
    try {
      stored = (await submit()) !== null;
    } finally {
      if (stored) saved();
      else onSaving(false);
    }
    return stored;
  }

  async function deliver(): Promise<void> {
    const due = dueTerms(customer, today);
    if (!(await save(() => delivery.submit({ ...ids, ...quote, ...due, ...placeFound() })))) return;
    navigation.replace('Document', { kind: 'invoice', id: delivery.id, customerId: customer.id });
  }

  async function refuse(reason: string): Promise<void> {
    if (!(await save(() => refusal.submit({ orderId: order.id, reason })))) return;
    setRefusing(false);
    toast(t('deliveries.refuse.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={customer.name}
      subtitle={joinParts(order.number, customer.area)}
      actions={<CallButton phone={customer.phone} />}
      body="flush"
      footer={
        <TotalBar
          caption={t('orders.items', { count: quote.items.length })}
          totalMinor={bill.totalMinor}
        >
          <Button
            label={t(inPart ? 'deliveries.part' : 'deliveries.all')}
            disabled={quote.items.length === 0}
            onPress={deliver}
          />
        </TotalBar>
      }
    >
      <Stack padded="sides" gap="sm">
        {order.note !== '' && <Notice dense tone="plain" message={order.note} />}
        <Text size="caption" color="inkSoft">
          {t('deliveries.hint')}
        </Text>
      </Stack>
      {items.map((item, index) => (
        <DeliveryLine
          key={index}
          item={item}
          product={products.get(item.productId)}
          deliveredMilli={delivered[index] ?? 0}
          onChange={(qtyMilli) =>
            setDelivered((all) => all.map((each, at) => (at === index ? qtyMilli : each)))
          }
        />
      ))}
      {bill.lines.map(
        (line, index) =>
          line.free && <FreeLine key={index} line={line} product={products.get(line.productId)} />,
      )}
      <Stack padded>
        <BillTotals totals={bill} />
        <Button
          kind="danger"
          icon="cancel"
          label={t('deliveries.refuse.action')}
          onPress={() => setRefusing(true)}
        />
      </Stack>
      {refusing && (
        <ReasonSheet
          danger
          title={t('deliveries.refuse.title')}
          suggestions={Object.values(t('deliveries.refuse.reasons', { returnObjects: true }))}
          confirmLabel={t('deliveries.refuse.confirm')}
          onConfirm={refuse}
          onClose={() => setRefusing(false)}
        />
      )}
    </Screen>
  );
}
