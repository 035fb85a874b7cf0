import TruckIcon from '@mui/icons-material/LocalShippingOutlined';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { ListPage, useListFilter, useText } from '../../kit';
import { ShopWorkFilters } from '../../trade';
import { OrderTable } from '../orders/order-table';

function LoadSheetButton(): ReactElement {
  const t = useText();
  const { routeId } = useListFilter();
  const search = new URLSearchParams(typeof routeId === 'string' ? { routeId } : {}).toString();
  return (
    <Button
      variant="contained"
      component={Link}
      to={{ pathname: '/deliveries/load-sheet', search }}
    >
      {t('deliveries.loadSheet')}
    </Button>
  );
}

export default function DeliveryList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="orders"
      title={t('deliveries.title')}
      subtitle={t('deliveries.subtitle')}
      filter={{ state: 'open' }}
      actions={<LoadSheetButton />}
      filters={<ShopWorkFilters />}
      empty={{ icon: TruckIcon, title: t('deliveries.empty'), hint: t('deliveries.emptyHint') }}
    >
      <OrderTable />
    </ListPage>
  );
}
