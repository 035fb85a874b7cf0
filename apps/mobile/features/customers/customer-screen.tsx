import { queries, type ShopAccount } from '@fob/device';
import type { Id } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type ScreenProps, useAppNavigation, useLiveQuery, useSession } from '../../app';
import {
  Button,
  HeaderBalance,
  Inline,
  Notice,
  Screen,
  Stack,
  Tile,
  TileGrid,
  useFormats,
  WorkMark,
  joinParts,
} from '../../ui';
import { type CartDraft, draftKey } from '../cart/cart-draft';
import { ShopOrders } from '../orders/shop-orders';
import { VisitButtons } from '../visits/visit-buttons';
import { CallButton } from './call-button';
import { Cheques, Credit } from './shop-credit';
import { ShopDetails } from './shop-details';
import { ShopGone } from './shop-gone';

function Actions({ customerId }: { customerId: Id }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { fieldAdjustments } = useSession().company;
  const lastOrder = useLiveQuery(queries.lastOrder(customerId));
  return (
    <TileGrid>
      <Tile
        icon="payment"
        label={t('customers.payment')}
        onPress={() => navigate('Payment', { customerId })}
      />
      <Tile
        icon="repeat"
        label={t('cart.repeat')}
        disabled={lastOrder.data === null}
        onPress={() => navigate('Cart', { customerId, repeat: true })}
      />
      <Tile
        icon="ledger"
        label={t('customers.ledger')}
        onPress={() => navigate('Ledger', { customerId })}
      />
      <Tile
        icon="share"
        label={t('customers.statement')}
        onPress={() => navigate('Ledger', { customerId, share: true })}
      />
      <Tile
        icon="returns"
        label={t('returns.title')}
        onPress={() => navigate('Return', { customerId })}
      />
      {fieldAdjustments && (
        <Tile
          icon="adjustment"
          label={t('customers.adjustment')}
          onPress={() => navigate('Adjustment', { customerId })}
        />
      )}
    </TileGrid>
  );
}

function OrderButton({ customerId }: { customerId: Id }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useLiveQuery(queries.draft<CartDraft>(draftKey({ customerId }))).data;
  const label = t(draft?.entries.length ? 'customers.resumeOrder' : 'cart.title');
  return (
    <Button icon="cart" label={label} onPress={() => navigation.navigate('Cart', { customerId })} />
  );
}

function Shop({ account }: { account: ShopAccount }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { customer, ageing, mark } = account;
  return (
    <Screen
      title={customer.name}
      subtitle={joinParts(customer.area, account.priceGroup?.name)}
      actions={<CallButton phone={customer.phone} />}
      hero={<HeaderBalance minor={account.balanceMinor} />}
      body="flush"
      footer={<OrderButton customerId={customer.id} />}
    >
      <Stack padded="sides" gap="sm">
        {mark !== 'synced' && (
          <Inline>
            <WorkMark state={mark} />
          </Inline>
        )}
        {ageing.overdueMinor > 0 && (
          <Notice
            dense
            message={t('customers.credit.overdue', { amount: formats.money(ageing.overdueMinor) })}
          />
        )}
        <VisitButtons shop={account} />
      </Stack>
      <ShopOrders customerId={customer.id} which="open" />
      <Stack padded="sides">
        <Actions customerId={customer.id} />
      </Stack>
      <Credit account={account} />
      <Cheques cheques={account.cheques} />
      <ShopOrders customerId={customer.id} which="recent" />
      <ShopDetails account={account} />
    </Screen>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  const result = useLiveQuery(queries.account(route.params.customerId));
  if (result.data) return <Shop key={result.data.customer.id} account={result.data} />;
  return (
    <Screen title="">
      <Loaded result={result}>{() => <ShopGone />}</Loaded>
    </Screen>
  );
}
