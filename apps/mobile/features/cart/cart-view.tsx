import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, joinParts, Notice, Screen, Stack } from '../../ui';
import { useGoodsWords } from '../orders/use-goods-words';
import { CartChips, type Filters } from './cart-chips';
import { useCart, useCartHandle } from './cart-context';
import { counted } from './cart-entries';
import { CartFooter } from './cart-footer';
import { CatalogList } from './catalog-list';
import { ProductSearch } from './product-search';
import { ReviewList } from './review-list';

interface CartViewProps {
  /** Opens with the keyboard in the search field. */
  searching: boolean;
  onScan: () => void;
}

type Search = Filters & { text: string };

const EVERYTHING: Search = { text: '', categoryId: null, brandId: null };

function LeftOut(): ReactElement | null {
  const cart = useCart();
  const { t } = useTranslation();
  const words = useGoodsWords();
  if (cart.unavailable.length === 0) return null;
  const names = cart.unavailable.map(({ productId, pack = '' }) =>
    `${words.name(cart.productOf(productId))} ${pack}`.trim(),
  );
  return (
    <Stack padded="sides">
      <Notice dense message={t('cart.leftOut', { names: joinParts(...names) })} />
    </Stack>
  );
}

/** The catalog to choose from, or the cart to review, under one search field and over one total. */
export function CartView({ searching, onScan }: CartViewProps): ReactElement {
  const { t } = useTranslation();
  const cart = useCartHandle();
  const [search, setSearch] = useState(EVERYTHING);
  const [reviewing, setReviewing] = useState(!searching && cart.current().entries.length > 0);
  const amending = cart.params.amendOrderId !== undefined;

  const browse = useCallback((change: Partial<Search>) => {
    setSearch((before) => ({ ...before, ...change }));
    setReviewing(false);
  }, []);

  const review = useCallback(() => {
    cart.change({ entries: counted(cart.current().entries) });
    setSearch(EVERYTHING);
    setReviewing(true);
  }, [cart]);

  return (
    <Screen
      title={cart.shopName}
      subtitle={amending ? t('cart.amending') : undefined}
      body="fill"
      footer={<CartFooter onReview={reviewing ? undefined : review} />}
    >
      <ProductSearch
        text={search.text}
        autoFocus={searching}
        onChange={(text) => browse({ text })}
        onScan={onScan}
      />
      <CartChips
        categoryId={search.categoryId}
        brandId={search.brandId}
        reviewing={reviewing}
        onReview={review}
        onBrowse={browse}
      />
      <Divider />
      <LeftOut />
      {reviewing ? (
        <ReviewList onBrowse={() => browse({})} />
      ) : (
        <CatalogList search={search} onRepeated={review} />
      )}
    </Screen>
  );
}
