import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverScreen } from '../features/sign-in/handover-screen';
import { LockedScreen } from '../features/sign-in/locked-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { OtherTabScreen, UnreadableScreen } from '../features/sign-in/storage-screens';
import { finishLaunch } from '../platform/launch';
import { LoadingState, Screen } from '../ui';
import { DeviceContext, useSessionSteps } from './contexts';
import { SignedInApp } from './signed-in-app';

/** Shows the app itself to a signed-in user, and to anyone else what stands in the way. */
export function Gate(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionSteps();
  const state = useSyncExternalStore(session.subscribe, session.state);
  const started = state.phase !== 'starting';
  useEffect(() => {
    if (started) finishLaunch();
  }, [started]);

  switch (state.phase) {
    case 'starting':
      return (
        <Screen title={t('signIn.appName')}>
          <LoadingState />
        </Screen>
      );
    case 'signedOut':
      return <SignInScreen problem={state.problem} />;
    case 'locked':
      return <LockedScreen state={state} />;
    case 'handover':
      return <HandoverScreen state={state} />;
    case 'otherTab':
      return <OtherTabScreen />;
    case 'unreadable':
      return <UnreadableScreen newerRelease={state.newerRelease} />;
    case 'open':
      return (
        <DeviceContext value={state.device}>
          <SignedInApp account={state.account} />
        </DeviceContext>
      );
  }
}
