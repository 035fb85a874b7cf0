import { queries } from '@fob/device';
import { cartEntriesOf, type Id, type Order } from '@fob/domain';
import { type ReactElement, useState } from 'react';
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
import type { CartParams } from './cart-draft';
import { counted } from './cart-entries';
import { CartFooter } from './cart-footer';
import { CatalogList } from './catalog-list';
import { FilterChip } from './filter-chip';
import { ProductSearch } from './product-search';
import { ReviewList } from './review-list';
import type { Cart } from './use-cart';
import { useMayReplace } from './use-may-replace';

interface CartViewProps {
  cart: Cart;
  params: CartParams;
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

function LeftOut({ cart }: { cart: Cart }): ReactElement | null {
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
export function CartView({ cart, params, searching, onScan }: CartViewProps): ReactElement {
  const { t } = useTranslation();
  const lookups = useLiveQuery(queries.lookups()).data;
  const mayReplace = useMayReplace();
  const keyboardShown = useKeyboardShown();
  const [search, setSearch] = useState(EVERYTHING);
  const [reviewing, setReviewing] = useState(!searching && cart.entries.length > 0);
  const amending = params.amendOrderId !== undefined;

  function browse(change: Partial<Search>): void {
    setSearch((before) => ({ ...before, ...change }));
    setReviewing(false);
  }

  function review(entries = cart.entries): void {
    cart.change({ entries: counted(entries) });
    setSearch(EVERYTHING);
    setReviewing(true);
  }

  async function repeat(order: Order): Promise<void> {
    if (cart.quote.items.length === 0 || (await mayReplace())) review(cartEntriesOf(order));
  }

  return (
    <Screen
      title={cart.book.customer.name}
      subtitle={amending ? t('cart.amending') : undefined}
      body="fill"
      footer={
        <CartFooter cart={cart} params={params} onReview={reviewing ? undefined : () => review()} />
      }
    >
      <ProductSearch
        cart={cart}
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
      <LeftOut cart={cart} />
      {reviewing ? (
        <ReviewList cart={cart} takesNote={!amending} onBrowse={() => browse({})} />
      ) : (
        <CatalogList cart={cart} search={search} onRepeat={amending ? undefined : repeat} />
      )}
    </Screen>
  );
}
