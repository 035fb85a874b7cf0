import { type CatalogProduct, type ProductSearch, queries } from '@fob/device';
import { cartEntriesOf, type Order } from '@fob/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../app';
import {
  EmptyState,
  ErrorState,
  List,
  LoadingState,
  Row,
  SectionTitle,
  useFormats,
  joinParts,
} from '../../ui';
import { ProductRow } from './product-row';
import type { Cart } from './use-cart';

const PAGE_SIZE = 30;

type Entry = CatalogProduct | 'usual' | 'catalog';

function keyOf(entry: Entry): string {
  return typeof entry === 'string' ? entry : `product ${entry.product.id}`;
}

function usualFirst(usual: CatalogProduct[], found: CatalogProduct[]): Entry[] {
  if (usual.length === 0) return found;
  const usualIds = new Set(usual.map(({ product }) => product.id));
  const others = found.filter(({ product }) => !usualIds.has(product.id));
  return ['usual', ...usual, ...(others.length > 0 ? ['catalog' as const, ...others] : [])];
}

function RepeatRow({ order, onPress }: { order: Order; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const items = t('orders.items', { count: cartEntriesOf(order).length });
  const subtitle = joinParts(items, useFormats().day(order.day));
  return (
    <Row
      highlighted
      icon="repeat"
      tone="solid"
      title={t('cart.repeat')}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

interface CatalogListProps {
  cart: Cart;
  search: ProductSearch;
  /** Left out where repeating an order makes no sense. */
  onRepeat?: (order: Order) => unknown;
}

/** The catalog, a page at a time. Until something is searched for, the shop's usual products lead. */
export function CatalogList({ cart, search, onRepeat }: CatalogListProps): ReactElement {
  const { t } = useTranslation();
  const customerId = cart.book.customer.id;
  const searchKey = JSON.stringify(search);
  const [paged, setPaged] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = paged.searchKey === searchKey ? paged.limit : PAGE_SIZE;
  const found = useLiveQuery(queries.products({ ...search, limit }));
  const usual = useLiveQuery(queries.usualProducts(customerId));
  const last = useLiveQuery(queries.lastOrder(customerId));
  const browsing = !search.text && !search.categoryId && !search.brandId;
  const entries = useMemo(
    () => found.data && usual.data && usualFirst(browsing ? usual.data : [], found.data),
    [browsing, found.data, usual.data],
  );

  const failure = [found, usual, last].find(({ failed }) => failed);
  if (failure) return <ErrorState onRetry={failure.retry} />;
  const lastOrder = last.data;
  if (!entries || lastOrder === undefined) return <LoadingState />;
  const emptiness = browsing ? 'noProducts' : 'noMatch';
  return (
    <List
      items={entries}
      keyOf={keyOf}
      queryKey={searchKey}
      rowHeight={84}
      renderItem={(entry) =>
        typeof entry === 'string' ? (
          <SectionTitle title={t(`cart.${entry}`)} />
        ) : (
          <ProductRow cart={cart} item={entry} />
        )
      }
      header={
        browsing && lastOrder && onRepeat ? (
          <RepeatRow order={lastOrder} onPress={() => onRepeat(lastOrder)} />
        ) : undefined
      }
      empty={
        <EmptyState
          icon="product"
          title={t(`cart.${emptiness}.title`)}
          message={t(`cart.${emptiness}.message`)}
        />
      }
      onEndReached={() =>
        found.data?.length === limit && setPaged({ searchKey, limit: limit + PAGE_SIZE })
      }
    />
  );
}
