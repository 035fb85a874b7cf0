import { type Id, RECORD_DEFAULTS } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useCommand } from '../../app';
import { readContacts } from '../../platform/contacts';
import { Button, Notice, useToast } from '../../ui';
import { fieldsOf, ShopForm } from './shop-form';

export function AddCustomerForm({ routeId }: { routeId: Id }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { id: customerId, submit } = useCommand('customer.add');
  const [denied, setDenied] = useState(false);

  async function importContacts(): Promise<void> {
    const result = await readContacts();
    if (result.status === 'denied') return setDenied(true);
    const picked = result.status === 'picked';
    if (picked && result.contacts.length === 0) return;
    navigation.navigate('ImportContacts', { routeId, contacts: result.contacts, picked });
  }

  return (
    <ShopForm
      title={t('customers.form.add')}
      initial={fieldsOf({ ...RECORD_DEFAULTS.customers, routeId })}
      onSave={async (details, openingMinor) => {
        if (!(await submit({ customerId, ...details, openingMinor }))) return null;
        toast(t('customers.form.added', { name: details.name }));
        return () => navigation.replace('Customer', { customerId });
      }}
    >
      {denied ? (
        <Notice dense tone="plain" message={t('customers.contacts.denied')} />
      ) : (
        <Button
          kind="secondary"
          icon="contacts"
          label={t('customers.contacts.title')}
          onPress={importContacts}
        />
      )}
    </ShopForm>
  );
}
