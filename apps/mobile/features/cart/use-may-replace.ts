import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui';

/** Asks before an old order's goods take the place of an unfinished cart. */
export function useMayReplace(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('cart.replace.title'),
      message: t('cart.replace.message'),
      confirmLabel: t('cart.replace.confirm'),
      cancelLabel: t('cart.replace.keep'),
    });
}
