import { type Method, METHODS } from '@fob/domain';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui';

export function useMethodOptions(): Option<Method>[] {
  const { t } = useTranslation();
  return METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));
}
