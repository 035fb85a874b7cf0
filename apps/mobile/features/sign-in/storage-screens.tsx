import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionSteps } from '../../app/contexts';
import { Button, EmptyState, Screen, useConfirm } from '../../ui';

export function OtherTabScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('signIn.appName')}>
      <EmptyState
        icon="copy"
        title={t('signIn.otherTab.title')}
        message={t('signIn.otherTab.message')}
      />
    </Screen>
  );
}

/** The data stays as it is until the user himself chooses to erase it. */
export function UnreadableScreen({ newerRelease }: { newerRelease: boolean }): ReactElement {
  const { t } = useTranslation();
  const session = useSessionSteps();
  const confirm = useConfirm();

  async function erase(): Promise<void> {
    const confirmed = await confirm({
      title: t('signIn.unreadable.question'),
      message: t('signIn.unreadable.loses'),
      confirmLabel: t('signIn.unreadable.erase'),
      danger: true,
    });
    if (confirmed) await session.signOut();
  }

  const footer = (
    <>
      <Button label={t('ui.retry')} onPress={() => session.restart()} />
      <Button kind="danger" label={t('signIn.unreadable.startOver')} onPress={erase} />
    </>
  );
  return (
    <Screen title={t('signIn.appName')} footer={footer}>
      <EmptyState
        icon="error"
        tone="owes"
        title={t('signIn.unreadable.title')}
        message={t(newerRelease ? 'signIn.unreadable.newer' : 'signIn.unreadable.message')}
      />
    </Screen>
  );
}
