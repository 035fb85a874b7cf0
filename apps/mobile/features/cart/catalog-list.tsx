import { type ProductSearch, queries } from '@fob/device';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useLiveQuery } from '../../app';
import { EmptyState, List, SectionTitle } from '../../ui';
import { useCartHandle } from './cart-context';
import { ProductRow } from './product-row';
import { RepeatRow } from './repeat-row';
import { type CatalogEntry, useCatalog } from './use-catalog';

function Heading({ of }: { of: 'usual' | 'catalog' }): ReactElement {
  return <SectionTitle title={useTranslation().t(`cart.${of}`)} />;
}

function keyOf(entry: CatalogEntry): string {
  return typeof entry === 'string' ? entry : `product ${entry.product.id}`;
}

function renderEntry(entry: CatalogEntry): ReactElement {
  return typeof entry === 'string' ? <Heading of={entry} /> : <ProductRow item={entry} />;
}

interface CatalogListProps {
  search: ProductSearch;
  onRepeated: () => void;
}

export function CatalogList({ search, onRepeated }: CatalogListProps): ReactElement {
  const { t } = useTranslation();
  const { customerId, amendOrderId } = useCartHandle().params;
  const lastOrder = useLiveQuery(amendOrderId ? null : queries.lastOrder(customerId)).data;
  const catalog = useCatalog(customerId, search);
  const repeat = useMemo(
    () => (lastOrder ? <RepeatRow order={lastOrder} onRepeated={onRepeated} /> : undefined),
    [lastOrder, onRepeated],
  );
  return (
    <Loaded result={catalog}>
      {({ entries, searchKey, browsing }) => {
        const emptiness = browsing ? 'noProducts' : 'noMatch';
        return (
          <List
            items={entries}
            keyOf={keyOf}
            renderItem={renderEntry}
            queryKey={searchKey}
            rowHeight={84}
            header={browsing ? repeat : undefined}
            empty={
              <EmptyState
                icon="product"
                title={t(`cart.${emptiness}.title`)}
                message={t(`cart.${emptiness}.message`)}
              />
            }
            onEndReached={catalog.showMore}
          />
        );
      }}
    </Loaded>
  );
}
