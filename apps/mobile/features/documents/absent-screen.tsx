import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LiveResult, Loaded } from '../../app';
import { EmptyState, Screen } from '../../ui';

/** Stands in for a screen whose record is loading, could not be read, or has left the phone. */
export function AbsentScreen({
  title,
  result,
}: {
  title: string;
  result: LiveResult<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Loaded result={result}>
        {() => (
          <EmptyState
            icon="shop"
            title={t('documents.gone.title')}
            message={t('documents.gone.message')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
