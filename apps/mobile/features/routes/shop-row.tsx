import type { RouteShop } from '@fob/device';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app';
import { Arch, Balance, IconButton, Inline, Row, useFormats, WorkMark } from '../../ui';
import { VisitBadge } from '../visits/visit-badge';

const ARCH_TONES = { pending: 'cobalt', visited: 'good', skipped: 'waiting' } as const;

/** A shop on its route, with the two things done at most shops one tap away. */
export const ShopRow = memo(function ShopRow({ shop }: { shop: RouteShop }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { id: customerId, name, area } = shop.customer;
  return (
    <Row
      testID="shop"
      leading={
        <Arch width={34} label={formats.number(shop.stop)} tone={ARCH_TONES[shop.visitStatus]} />
      }
      title={name}
      subtitle={area}
      onPress={() => navigation.navigate('Customer', { customerId })}
      actions={
        <>
          <IconButton
            icon="payment"
            label={t('routes.paymentFrom', { name })}
            onPress={() => navigation.navigate('Payment', { customerId })}
          />
          <IconButton
            kind="secondary"
            icon="cart"
            label={t('routes.orderFor', { name })}
            onPress={() => navigation.navigate('Cart', { customerId })}
          />
        </>
      }
    >
      <Balance minor={shop.balanceMinor} />
      <Inline wrap gap="xs">
        <VisitBadge shop={shop} />
        <WorkMark state={shop.mark} />
      </Inline>
    </Row>
  );
});
