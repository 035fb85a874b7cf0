import type { CatalogProduct } from '@fob/device';
import { type Id, type Line, type Pack, priceFor, schemesOnOffer } from '@fob/domain';
import { Fragment, memo, type ReactElement } from 'react';
import { LineSum } from '../orders/line-sum';
import { GoodsRow, QuantityLine } from '../orders/quantity-line';
import { useGoodsWords } from '../orders/use-goods-words';
import { ProductBadges, type ProductNews } from './product-badges';
import type { Cart, CartEdits } from './use-cart';

interface RowProps extends ProductNews, Pick<CartEdits, 'count'> {
  priceGroupId: Id | null;
  reviewing: boolean;
}

const NO_LINES: readonly Line[] = [];

/** Rows that are not in the cart get the same props on every tap, and so are not drawn again. */
const Row = memo(function Row({ count, priceGroupId, reviewing, ...news }: RowProps): ReactElement {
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
});

interface ProductRowProps {
  cart: Cart;
  item: CatalogProduct;
  /** Adds each line's tax and total. */
  reviewing?: boolean;
}

/** A product with a stepper for its pieces and one for each of its packs. */
export function ProductRow({ cart, item, reviewing = false }: ProductRowProps): ReactElement {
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
      lines={lines.length > 0 ? lines : NO_LINES}
      offer={scheme?.name}
      hint={hint}
      giftName={giftId === id ? undefined : cart.productOf(giftId)?.product.name}
      count={cart.count}
      priceGroupId={cart.book.customer.priceGroupId}
      reviewing={reviewing}
    />
  );
}
