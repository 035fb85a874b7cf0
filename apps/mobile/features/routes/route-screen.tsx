import { queries, type RouteShop, type RouteShops } from '@fob/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type ScreenProps, SyncBadge, useAppNavigation, useLiveQuery } from '../../app';
import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  List,
  Progress,
  Screen,
  SearchField,
  useKeyboardShown,
} from '../../ui';
import { ShopRow } from './shop-row';

const FILTERS = {
  all: () => true,
  pending: (shop: RouteShop) => shop.visitStatus === 'pending',
  owing: (shop: RouteShop) => shop.balanceMinor > 0,
};
type Filter = keyof typeof FILTERS;

const renderShop = (shop: RouteShop): ReactElement => <ShopRow shop={shop} />;

function ShopList({ route, shops }: RouteShops): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const found = useLiveQuery(search === '' ? null : queries.routeShops(route.id, search));
  const addCustomer = (): void => navigation.navigate('CustomerForm', { routeId: route.id });

  if (shops.length === 0) {
    return (
      <EmptyState
        icon="shop"
        title={t('routes.noShops.title')}
        message={t('routes.noShops.message')}
      >
        <Button icon="add" label={t('customers.form.add')} onPress={addCustomer} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField
        label={t('routes.search')}
        value={search}
        onChangeText={setSearch}
        action={
          <IconButton
            kind="secondary"
            icon="addUser"
            label={t('customers.form.add')}
            onPress={addCustomer}
          />
        }
      />
      <List
        items={(found.data?.shops ?? shops).filter(FILTERS[filter])}
        keyOf={({ customer }) => customer.id}
        renderItem={renderShop}
        rowHeight={80}
        queryKey={`${filter} ${search}`}
        header={
          <ChipBar>
            {(Object.keys(FILTERS) as Filter[]).map((name) => (
              <Chip
                key={name}
                kind="radio"
                label={t(`routes.filter.${name}`)}
                selected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipBar>
        }
        empty={
          <EmptyState
            icon="search"
            title={t('routes.noneShown.title')}
            message={t('routes.noneShown.message')}
          />
        }
      />
    </>
  );
}

export function RouteScreen({ route: { params }, navigation }: ScreenProps<'Route'>): ReactElement {
  const { t } = useTranslation();
  const result = useLiveQuery(queries.routeShops(params.routeId));
  const keyboardShown = useKeyboardShown();
  const shops = result.data?.shops ?? [];
  const visited = shops.filter(({ visitStatus }) => visitStatus === 'visited').length;
  const next = shops.find(FILTERS.pending)?.customer;
  return (
    <Screen
      title={result.data?.route.name ?? ''}
      subtitle={t('routes.progress', { visited, total: shops.length })}
      actions={<SyncBadge />}
      hero={<Progress fraction={visited / shops.length} track="headerWell" />}
      body="fill"
      footer={
        next &&
        !keyboardShown && (
          <Button
            oneLine
            label={t('routes.next', { name: next.name })}
            onPress={() => navigation.navigate('Customer', { customerId: next.id })}
          />
        )
      }
    >
      <Loaded result={result}>
        {(found) =>
          found ? (
            <ShopList {...found} />
          ) : (
            <EmptyState
              icon="route"
              title={t('routes.gone.title')}
              message={t('routes.gone.message')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
