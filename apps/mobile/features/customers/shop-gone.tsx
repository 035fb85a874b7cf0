import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function ShopGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="shop"
      title={t('customers.gone.title')}
      message={t('customers.gone.message')}
    />
  );
}
