import type { Customer } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand } from '../../app';
import { useToast } from '../../ui';
import { fieldsOf, type ShopFields, ShopForm } from './shop-form';

export function EditCustomerForm({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { submit } = useCommand('customer.edit');
  // As the form opened: what a sync changes meanwhile must not count as the user's edit.
  const [initial] = useState(() => fieldsOf(customer));

  async function save(details: ShopFields): Promise<(() => void) | null> {
    const changed = Object.entries(details).filter(
      ([field, value]) => value !== initial[field as keyof ShopFields],
    );
    if (changed.length > 0) {
      if (!(await submit({ customerId: customer.id, fields: Object.fromEntries(changed) })))
        return null;
      toast(t('customers.form.saved'));
    }
    return () => navigation.goBack();
  }

  return (
    <ShopForm
      title={t('customers.edit')}
      initial={initial}
      customerId={customer.id}
      onSave={save}
    />
  );
}
