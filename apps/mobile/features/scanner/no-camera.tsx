import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../platform/links';
import { Button, EmptyState, Notice } from '../../ui';

interface NoCameraProps {
  cause: 'denied' | 'failed';
  onSearch: () => void;
}

export function NoCamera({ cause, onSearch }: NoCameraProps): ReactElement {
  const { t } = useTranslation();
  const [needsDirections, setNeedsDirections] = useState(false);
  return (
    <EmptyState
      icon="camera"
      title={t(`scanner.${cause}.title`)}
      message={t(`scanner.${cause}.message`)}
    >
      <Button icon="search" label={t('scanner.search')} onPress={onSearch} />
      {needsDirections && <Notice tone="plain" message={t('scanner.browserSettings')} />}
      {cause === 'denied' && !needsDirections && (
        <Button
          kind="secondary"
          icon="settings"
          label={t('scanner.settings')}
          onPress={async () => setNeedsDirections(!(await openAppSettings()))}
        />
      )}
    </EmptyState>
  );
}
