import { OFFLINE_SESSION_DAYS } from '@fob/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionSteps } from '../../app/contexts';
import type { StateIn } from '../../app/session/state';
import { Button, Notice, useConfirm, useLocale } from '../../ui';
import { Welcome } from './welcome';

/** Anyone may be holding the phone, so this says how much work waits and nothing of what it is. */
export function LockedScreen({ state }: { state: StateIn<'locked'> }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const session = useSessionSteps();
  const confirm = useConfirm();
  const { account, lock, unsent, problem } = state;
  const { server, email, name } = account;

  async function signOut(): Promise<void> {
    const confirmed = await confirm({
      title: t('settings.signOut.question'),
      message:
        unsent > 0 ? t('settings.signOut.loses', { count: unsent }) : t('settings.signOut.clears'),
      confirmLabel: t(unsent > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action'),
      danger: true,
    });
    if (confirmed) await session.signOut();
  }

  const footer = (
    <>
      <Button
        label={t('signIn.signIn')}
        onPress={() => session.signIn({ server, locale, email })}
      />
      <Button kind="quiet" label={t('settings.signOut.action')} onPress={signOut} />
    </>
  );
  const inactive = lock === 'inactive';
  return (
    <Welcome problem={problem ?? (inactive ? 'inactive' : undefined)} footer={footer}>
      {!inactive && (
        <Notice
          icon="lock"
          title={t('signIn.locked.title')}
          message={t(`signIn.locked.${lock}`, { days: OFFLINE_SESSION_DAYS })}
        />
      )}
      {unsent > 0 && (
        <Notice
          tone="cobalt"
          icon="pending"
          message={t('signIn.locked.kept', { count: unsent, name })}
        />
      )}
    </Welcome>
  );
}
