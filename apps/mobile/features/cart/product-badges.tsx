import type { CatalogProduct } from '@fob/device';
import { type Line, type ProductHint, sumOf, unitsOf } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Inline, useFormats } from '../../ui';
import { useGoodsWords } from '../orders/use-goods-words';

export interface ProductNews {
  item: CatalogProduct;
  /** The bill's lines of this product, free ones included. */
  lines: readonly Line[];
  /** The name of a scheme on it, shown until there is a hint or a benefit. */
  offer?: string;
  hint?: ProductHint;
  /** What the hint gives away, when that is another product. */
  giftName?: string;
}

function HintBadge({ hint, giftName }: { hint: ProductHint; giftName?: string }): ReactElement {
  const { t } = useTranslation();
  const words = useGoodsWords();
  const more = words.quantity(hint.moreMilli);
  const label =
    hint.kind === 'free'
      ? t('cart.hint.free', { more, free: words.quantity(hint.freeMilli, giftName) })
      : t('cart.hint.slab', { more, percent: words.percent(hint.percent) });
  return <Badge tone="solid" icon="gift" label={label} />;
}

function StockBadge({
  stockMilli,
  wantedMilli,
}: {
  stockMilli: number;
  wantedMilli: number;
}): ReactElement {
  const { t } = useTranslation();
  const quantity = useFormats().quantity(stockMilli);
  if (stockMilli <= 0) return <Badge tone="waiting" icon="alert" label={t('cart.stock.out')} />;
  return wantedMilli > stockMilli ? (
    <Badge tone="waiting" icon="alert" label={t('cart.stock.short', { quantity })} />
  ) : (
    <Badge label={t('cart.stock.left', { quantity })} />
  );
}

/** What schemes give on a product, what they would give next, and how its stock stands. */
export function ProductBadges({
  item,
  lines,
  offer,
  hint,
  giftName,
}: ProductNews): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const freeMilli = sumOf(lines, (line) => (line.free ? line.qtyMilli : 0));
  const discountMinor = sumOf(lines, (line) => (line.schemeId ? (line.discountMinor ?? 0) : 0));
  const rewarded = freeMilli > 0 || discountMinor > 0;
  if (!offer && !rewarded && item.stockMilli === null) return null;
  return (
    <Inline wrap gap="xs">
      {freeMilli > 0 && (
        <Badge
          tone="good"
          icon="check"
          label={t('orders.bill.free', { quantity: formats.quantity(freeMilli) })}
        />
      )}
      {discountMinor > 0 && (
        <Badge
          tone="good"
          icon="check"
          label={t('orders.bill.lineDiscount', { amount: formats.money(discountMinor) })}
        />
      )}
      {hint && <HintBadge hint={hint} giftName={giftName} />}
      {offer && !hint && !rewarded && <Badge tone="good" icon="gift" label={offer} />}
      {item.stockMilli !== null && (
        <StockBadge stockMilli={item.stockMilli} wantedMilli={sumOf(lines, unitsOf)} />
      )}
    </Inline>
  );
}
