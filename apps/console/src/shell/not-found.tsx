import SignpostIcon from '@mui/icons-material/SignpostOutlined';
import type { ReactElement } from 'react';
import { useText } from '../i18n/use-text';
import { EmptyState } from '../kit/empty-state';

export function NotFound(): ReactElement {
  const t = useText();
  return (
    <EmptyState icon={SignpostIcon} title={t('shell.notFound')} hint={t('shell.notFoundHint')} />
  );
}
