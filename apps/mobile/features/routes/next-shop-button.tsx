import { type Delivery, queries } from '@fob/device';
import type { Customer, Id } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useDevice, useSession } from '../../app';
import { Button, useToast } from '../../ui';

/** Onward along this shop's route, then back to any that were passed, then to another route. */
function deliveryAfter(here: Customer | undefined, waiting: Delivery[]): Delivery | undefined {
  const onRoute = waiting.filter(({ customer }) => customer.routeId === here?.routeId);
  const ahead = onRoute.find(({ customer }) => customer.position >= (here?.position ?? 0));
  return ahead ?? onRoute[0] ?? waiting[0];
}

/** Goes on from a finished shop to the next one to visit, or for a delivery man to deliver to. */
export function NextShopButton({ customerId }: { customerId: Id }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { user, company } = useSession();
  const readShop = async (): Promise<Customer | undefined> =>
    (await device.read(queries.account(customerId)))?.customer;

  async function openNextShop(): Promise<void> {
    const next = await device.read(queries.nextShop(customerId));
    const routeId = (next ?? (await readShop()))?.routeId;
    if (!routeId) return navigation.popToTop();
    navigation.popTo('Route', { routeId });
    if (next) navigation.push('Customer', { customerId: next.id });
    else toast(t('routes.allDone'));
  }

  async function openNextDelivery(): Promise<void> {
    const next = deliveryAfter(await readShop(), await device.read(queries.deliveries()));
    navigation.popTo('Home', { screen: 'Deliveries' });
    if (next) navigation.push('Delivery', { orderId: next.order.id });
  }

  return user.role === 'delivery' && company.deliverLater ? (
    <Button icon="forward" label={t('routes.nextDelivery')} onPress={openNextDelivery} />
  ) : (
    <Button icon="forward" label={t('routes.nextShop')} onPress={openNextShop} />
  );
}
