import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useSessionSteps, useSyncStatus } from '../../app/contexts';
import { Button, EmptyState, LoadingState, Screen } from '../../ui';

/** The first download. It goes on from where it stopped, and until it ends there is no work to lose. */
export function DownloadScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionSteps();
  const { sync } = useDevice();
  const { syncing, problem, downloadedRows } = useSyncStatus();
  const title = t('signIn.download.title');

  if (syncing || !problem) {
    const message =
      downloadedRows > 0
        ? t('signIn.download.progress', { rows: downloadedRows })
        : t('signIn.download.starting');
    return (
      <Screen title={title}>
        <LoadingState message={message} />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button label={t('ui.retry')} onPress={sync.now} />
      <Button kind="quiet" label={t('settings.signOut.action')} onPress={() => session.signOut()} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="offline"
        tone="waiting"
        title={t('signIn.download.stopped')}
        message={t(problem === 'storage' ? 'queue.problem.storage' : 'signIn.download.resumes')}
      />
    </Screen>
  );
}
