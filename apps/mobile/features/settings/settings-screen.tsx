import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadge, useAppNavigation, useSession, useSyncStatus, worksInField } from '../../app';
import { useFeatures } from '../../app/contexts';
import { version } from '../../package.json';
import {
  Button,
  GUTTER,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
  useFormats,
} from '../../ui';
import { SyncProblem } from '../queue/sync-problem';
import { useSyncNow } from '../queue/use-sync-now';
import { LanguageChoice } from './language-choice';
import { useSignOut } from './use-sign-out';

function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { syncedAt, pending, held, notices } = useSyncStatus();
  const count = pending + held + notices;
  return (
    <>
      <SectionTitle title={t('settings.sync')} />
      <SyncProblem />
      <Row
        icon="sync"
        title={t('settings.syncNow')}
        subtitle={
          syncedAt === null
            ? undefined
            : t('settings.pricesAsOf', { time: formats.dateTime(syncedAt) })
        }
        onPress={useSyncNow()}
      />
      {worksInField(user) && (
        <Row
          icon="pending"
          title={t('queue.title')}
          subtitle={count > 0 ? t('queue.badge.pending', { count }) : t('queue.empty.title')}
          onPress={() => navigation.navigate('Queue')}
        />
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company, account } = useSession();
  const features = useFeatures();
  const signOut = useSignOut();
  return (
    <Screen title={t('tabs.Settings')} body="flush" actions={<SyncBadge />}>
      <SectionTitle title={t('settings.language')} />
      <Stack style={{ paddingHorizontal: GUTTER }}>
        <LanguageChoice />
      </Stack>
      <SyncSection />
      {worksInField(user) &&
        features.map(({ settings: Rows }, index) => Rows && <Rows key={index} />)}
      <SectionTitle title={t('settings.account')} />
      <Row
        icon="user"
        title={user.name}
        subtitle={`${t(`settings.role.${user.role}`)} · ${company.name}`}
      />
      {account.kind === 'office' && (
        <Row icon="server" title={t('settings.server')} subtitle={new URL(account.server).host} />
      )}
      <Stack padded>
        {account.kind === 'sample' && <Notice tone="cobalt" message={t('settings.sample')} />}
        <Button
          kind="danger"
          icon="signOut"
          label={t('settings.signOut.action')}
          onPress={signOut}
        />
        <Text size="caption" color="inkSoft" align="center">
          {t('settings.version', { version })}
        </Text>
      </Stack>
    </Screen>
  );
}
