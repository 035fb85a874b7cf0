import type { ShopAccount } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app';
import { Button, Figure, SectionTitle, Stack } from '../../ui';

export function ShopDetails({ account }: { account: ShopAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { customer, route, priceGroup } = account;
  const details = [
    { label: t('customers.form.phone'), value: customer.phone, ltr: true },
    { label: t('customers.form.area'), value: customer.area },
    { label: t('customers.form.route'), value: route?.name ?? '' },
    {
      label: t('customers.form.priceGroup'),
      value: priceGroup?.name ?? t('customers.form.basePrices'),
    },
    { label: t('customers.code'), value: customer.code, ltr: true },
    { label: t('customers.form.taxNumber'), value: customer.taxNumber, ltr: true },
  ];
  return (
    <>
      <SectionTitle title={t('customers.details')} />
      <Stack padded="sides" gap="sm">
        {details.map((detail) => detail.value !== '' && <Figure key={detail.label} {...detail} />)}
        <Button
          kind="secondary"
          icon="edit"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
        />
      </Stack>
    </>
  );
}
