import { queries } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type ScreenProps, useLiveQuery } from '../../app';
import { Screen } from '../../ui';
import { AddCustomerForm } from './add-customer-form';
import { EditCustomerForm } from './edit-customer-form';
import { ShopGone } from './shop-gone';

export function CustomerFormScreen({
  route: { params },
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const result = useLiveQuery('customerId' in params ? queries.account(params.customerId) : null);
  if ('routeId' in params) return <AddCustomerForm routeId={params.routeId} />;
  if (result.data) return <EditCustomerForm customer={result.data.customer} />;
  return (
    <Screen title={t('customers.edit')}>
      <Loaded result={result}>{() => <ShopGone />}</Loaded>
    </Screen>
  );
}
