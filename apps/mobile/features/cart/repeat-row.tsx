import { cartEntriesOf, type Order } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts, Row, useFormats } from '../../ui';
import { useCartHandle } from './cart-context';
import { counted } from './cart-entries';
import { useMayReplace } from './use-may-replace';

/** Fills the cart with an earlier order's goods. */
export function RepeatRow({
  order,
  onRepeated,
}: {
  order: Order;
  onRepeated: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const cart = useCartHandle();
  const mayReplace = useMayReplace();
  const entries = cartEntriesOf(order);

  async function repeat(): Promise<void> {
    if (counted(cart.current().entries).length > 0 && !(await mayReplace())) return;
    cart.change({ entries });
    onRepeated();
  }

  const subtitle = joinParts(t('orders.items', { count: entries.length }), formats.day(order.day));
  return (
    <Row
      highlighted
      icon="repeat"
      tone="solid"
      title={t('cart.repeat')}
      subtitle={subtitle}
      onPress={repeat}
    />
  );
}
