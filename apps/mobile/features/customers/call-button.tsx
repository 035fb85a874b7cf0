import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../../platform/links';
import { IconButton, useToast } from '../../ui';

/** For a header. A shop with no number has no button. */
export function CallButton({ phone }: { phone: string }): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  if (phone === '') return null;

  async function call(): Promise<void> {
    if (!(await dial(phone))) toast(t('customers.cannotCall'), 'owes');
  }

  return (
    <IconButton kind="header" icon="phone" label={t('customers.call', { phone })} onPress={call} />
  );
}
