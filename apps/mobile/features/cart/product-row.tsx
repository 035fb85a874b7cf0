import type { CatalogProduct } from '@fob/device';
import { type Id, type Pack, priceFor, schemesOnOffer } from '@fob/domain';
import { Fragment, memo, type ReactElement } from 'react';
import { LineSum } from '../orders/line-sum';
import { GoodsRow, QuantityLine } from '../orders/quantity-line';
import { useGoodsWords } from '../orders/use-goods-words';
import { useCart, useCartHandle } from './cart-context';
import { ProductBadges, type ProductNews } from './product-badges';

interface RowProps extends ProductNews {
  priceGroupId: Id | null;
  reviewing: boolean;
}

/** Every change prices the whole cart afresh, so rows are compared by what they show. */
function sameRow({ item, ...shown }: RowProps, { item: nextItem, ...next }: RowProps): boolean {
  return item === nextItem && JSON.stringify(shown) === JSON.stringify(next);
}

const Row = memo(function Row({ priceGroupId, reviewing, ...news }: RowProps): ReactElement {
  const { count } = useCartHandle();
  const words = useGoodsWords();
  const { item, lines } = news;
  const { product } = item;

  function renderUnit(pack?: Pack): ReactElement {
    const line = lines.find((each) => !each.free && each.pack?.name === pack?.name);
    return (
      <Fragment key={pack?.name}>
        <QuantityLine
          title={pack ? words.pack(pack) : words.name(item)}
          detail={words.rate(priceFor(pack ?? product, priceGroupId), pack ? '' : item.unit)}
          secondary={!!pack}
          name={pack ? `${product.name}, ${pack.name}` : product.name}
          valueMilli={line?.qtyMilli ?? 0}
          onChange={(qtyMilli) => count(item, pack?.name, () => qtyMilli)}
        />
        {reviewing && line && <LineSum line={line} />}
      </Fragment>
    );
  }

  return (
    <GoodsRow testID="product" highlighted={!reviewing && lines.length > 0}>
      {renderUnit()}
      {product.packs.map(renderUnit)}
      <ProductBadges {...news} />
    </GoodsRow>
  );
}, sameRow);

interface ProductRowProps {
  item: CatalogProduct;
  /** Adds each line's tax and total. */
  reviewing?: boolean;
}

/** A product with a stepper for its pieces and one for each of its packs. */
export function ProductRow({ item, reviewing = false }: ProductRowProps): ReactElement {
  const cart = useCart();
  const { id } = item.product;
  const lines = cart.bill.lines.filter(({ productId }) => productId === id);
  const hint = cart.hints.byProduct.get(id);
  const giftId = hint?.kind === 'free' ? hint.freeProductId : id;
  const scheme = schemesOnOffer(cart.book).find(
    ({ offer }) => offer.kind !== 'orderValue' && offer.productId === id,
  );
  return (
    <Row
      item={item}
      lines={lines}
      offer={scheme?.name}
      hint={hint}
      giftName={giftId === id ? undefined : cart.productOf(giftId)?.product.name}
      priceGroupId={cart.book.customer.priceGroupId}
      reviewing={reviewing}
    />
  );
}
