import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionSteps } from '../../app/contexts';
import type { StateIn } from '../../app/session/state';
import { Button, EmptyState, Screen, useConfirm } from '../../ui';

/** A second user may neither see nor send the first one's work, so one of them has to give way. */
export function HandoverScreen({ state }: { state: StateIn<'handover'> }): ReactElement {
  const { t } = useTranslation();
  const session = useSessionSteps();
  const confirm = useConfirm();
  const { account, newcomer, unsent } = state;

  async function takeOver(): Promise<void> {
    const confirmed = await confirm({
      title: t('signIn.handover.question', { name: newcomer.name }),
      message: t('settings.signOut.loses', { count: unsent }),
      confirmLabel: t('signIn.handover.erase'),
      danger: true,
    });
    if (confirmed) await session.answerHandover(true);
  }

  const footer = (
    <>
      <Button label={t('signIn.handover.keep')} onPress={() => session.answerHandover(false)} />
      <Button kind="danger" label={t('signIn.handover.takeOver')} onPress={takeOver} />
    </>
  );
  return (
    <Screen title={t('signIn.appName')} footer={footer}>
      <EmptyState
        icon="user"
        tone="waiting"
        title={t('signIn.handover.title')}
        message={t('signIn.locked.kept', { count: unsent, name: account.name })}
      />
    </Screen>
  );
}
