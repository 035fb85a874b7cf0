import { queries } from '@fob/device';
import type { Id } from '@fob/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../app';
import {
  Chip,
  ChipBar,
  Notice,
  Screen,
  Stack,
  useKeyboardShown,
  Divider,
  joinParts,
} from '../../ui';
import { useGoodsWords } from '../orders/use-goods-words';
import { useCart, useCartHandle } from './cart-context';
import { counted } from './cart-entries';
import { CartFooter } from './cart-footer';
import { CatalogList } from './catalog-list';
import { FilterChip } from './filter-chip';
import { ProductSearch } from './product-search';
import { ReviewList } from './review-list';

interface CartViewProps {
  /** Opens with the keyboard in the search field. */
  searching: boolean;
  onScan: () => void;
}

interface Search {
  text: string;
  categoryId: Id | null;
  brandId: Id | null;
}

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
  const lookups = useLiveQuery(queries.lookups()).data;
  const keyboardShown = useKeyboardShown();
  const [search, setSearch] = useState(EVERYTHING);
  const [reviewing, setReviewing] = useState(!searching && cart.current().entries.length > 0);
  const amending = cart.params.amendOrderId !== undefined;

  function browse(change: Partial<Search>): void {
    setSearch((before) => ({ ...before, ...change }));
    setReviewing(false);
  }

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
      {!keyboardShown && (
        <ChipBar>
          <Chip
            kind="checkbox"
            label={t('cart.inCart')}
            selected={reviewing}
            onPress={() => (reviewing ? browse({}) : review())}
          />
          <FilterChip
            label={t('cart.category')}
            allLabel={t('cart.allCategories')}
            choices={lookups?.categories ?? []}
            value={search.categoryId}
            onChange={(categoryId) => browse({ categoryId })}
          />
          <FilterChip
            label={t('cart.brand')}
            allLabel={t('cart.allBrands')}
            choices={lookups?.brands ?? []}
            value={search.brandId}
            onChange={(brandId) => browse({ brandId })}
          />
        </ChipBar>
      )}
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
