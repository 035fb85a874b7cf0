import { queries } from '@fob/device';
import { type ReactElement, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadScreen } from '../features/sign-in/download-screen';
import { ErrorState, LoadingState, Screen, UiProvider } from '../ui';
import { FeaturesContext, SignedInContext, useDevice } from './contexts';
import { FEATURES } from './features';
import { followOfficeLanguage } from './language';
import { Navigator } from './navigator';
import type { Account } from './session/account';
import { useLiveQuery } from './use-live-query';

export function SignedInApp({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useDevice();
  // Only this of the status, or every sync would redraw every screen.
  const downloaded = useSyncExternalStore(sync.subscribe, () => sync.status().ready);
  const profile = useLiveQuery(downloaded ? queries.profile() : null);
  const signedIn = useMemo(
    () => profile.data && { ...profile.data, account },
    [profile.data, account],
  );

  const officeLocale = signedIn?.user.locale;
  useEffect(() => {
    if (officeLocale) void followOfficeLanguage(officeLocale);
  }, [officeLocale]);

  if (!downloaded) return <DownloadScreen />;
  if (!signedIn) {
    return (
      <Screen title={t('signIn.appName')}>
        {profile.failed ? <ErrorState onRetry={profile.retry} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <SignedInContext value={signedIn}>
      {/* A provider of its own, so that questions and toasts too show the company's money. */}
      <UiProvider region={signedIn.company}>
        <FeaturesContext value={FEATURES}>
          <Navigator />
        </FeaturesContext>
      </UiProvider>
    </SignedInContext>
  );
}
