import type { CatalogProduct } from '@fob/device';
import type { Item, Line, Milli } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Inline, Row, useFormats } from '../../ui';
import { GoodsRow, QuantityLine } from '../orders/quantity-line';
import { useGoodsWords } from '../orders/use-goods-words';

interface DeliveryLineProps {
  item: Item;
  product: CatalogProduct | undefined;
  deliveredMilli: Milli;
  onChange: (deliveredMilli: Milli) => void;
}

export function DeliveryLine({
  item,
  product,
  deliveredMilli,
  onChange,
}: DeliveryLineProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useGoodsWords();
  const name = words.name(product);
  const ordered = formats.quantity(item.qtyMilli);
  const shortMilli = item.qtyMilli - deliveredMilli;
  return (
    <GoodsRow testID="product">
      <QuantityLine
        title={name}
        detail={words.chargedRate(item, product)}
        name={item.pack ? `${name}, ${item.pack.name}` : name}
        valueMilli={deliveredMilli}
        maxMilli={item.qtyMilli}
        onChange={onChange}
      />
      {shortMilli > 0 && (
        <Inline>
          <Badge
            tone="waiting"
            icon="alert"
            label={t('deliveries.short', { quantity: formats.quantity(shortMilli), ordered })}
          />
        </Inline>
      )}
    </GoodsRow>
  );
}

/** Goods that a scheme gives on what is delivered, to be handed over too. */
export function FreeLine({
  line,
  product,
}: {
  line: Line;
  product: CatalogProduct | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const words = useGoodsWords();
  const free = t('orders.bill.free', { quantity: words.quantity(line.qtyMilli, product?.unit) });
  return <Row icon="gift" tone="good" title={words.name(product)} subtitle={free} />;
}
