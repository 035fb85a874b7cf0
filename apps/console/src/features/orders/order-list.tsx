import { ORDER_STATES } from '@fob/domain';
import CartIcon from '@mui/icons-material/ShoppingCartOutlined';
import type { ReactElement } from 'react';
import { ListPage, useText } from '../../kit';
import { OneOfFilter, ShopWorkFilters } from '../../trade';
import { OrderTable } from './order-table';

export default function OrderList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="orders"
      title={t('orders.title')}
      filters={
        <ShopWorkFilters>
          <OneOfFilter
            source="state"
            label="kit.status"
            values={ORDER_STATES}
            textOf={(state) => `orders.${state}`}
          />
        </ShopWorkFilters>
      }
      empty={{ icon: CartIcon, title: t('orders.empty'), hint: t('orders.emptyHint') }}
    >
      <OrderTable />
    </ListPage>
  );
}
