import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, SPACE, TARGET, Touchable } from '../ui';
import { useSyncStatus } from './contexts';
import { useAppNavigation } from './feature';

/** For a header's `actions`: synced, so many pending, or an error. It leads to the queue. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { badge, pending, held, problem } = useSyncStatus();
  const offline = problem === 'offline' ? 'offline' : undefined;
  return (
    <Touchable
      testID="sync-badge"
      accessibilityHint={t('queue.title')}
      onPress={() => navigation.navigate('Queue')}
      style={styles.target}
    >
      {badge === 'synced' && (
        <Badge tone="good" icon={offline ?? 'synced'} label={t('queue.badge.synced')} />
      )}
      {badge === 'pending' && (
        <Badge
          tone="waiting"
          icon={offline ?? 'pending'}
          label={t('queue.badge.pending', { count: pending + held })}
        />
      )}
      {badge === 'error' && <Badge tone="owes" icon="error" label={t('queue.badge.error')} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
