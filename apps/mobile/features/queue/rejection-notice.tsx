import { queries, type QueueItem } from '@fob/device';
import type { Id } from '@fob/domain';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { monitoring, useAppNavigation, useDevice, useLiveQuery } from '../../app';
import { buzz } from '../../platform/haptics';
import { Notice, SPACE, themedStyles, useToast } from '../../ui';
import { useWording } from './wording';

/** Tells of each rejection as it arrives, on any screen, without stopping the work in hand. */
export function useRejectionAlert(): void {
  const device = useDevice();
  const toast = useToast();
  const { t } = useTranslation();
  const wordingOf = useWording();
  const alert = useEffectEvent((item: QueueItem) => {
    buzz('warning');
    toast(t('queue.rejected', { what: wordingOf(item).what }), 'owes');
  });

  useEffect(() => {
    let known: Set<Id> | undefined;
    function onNotices(items: QueueItem[]): void {
      const arrived = items.find(({ command }) => known && !known.has(command.id));
      known = new Set(items.map(({ command }) => command.id));
      if (arrived) alert(arrived);
    }
    return device.watch(queries.notices(), onNotices, (error) => monitoring.report(error, 'query'));
  }, [device]);
}

/** Stays above the tabs until each rejection has been reopened or dismissed in the queue. */
export function RejectionNotice(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const wordingOf = useWording();
  const oldest = useLiveQuery(queries.notices()).data?.[0];
  if (!oldest) return null;
  const { what, whose } = wordingOf(oldest);
  return (
    <View style={styles.place}>
      <Notice
        tone="owes"
        testID="rejection-notice"
        dense
        message={t('queue.rejected', { what: whose || what })}
        onPress={() => navigation.navigate('Queue')}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { padding: SPACE.sm, backgroundColor: colors.ground },
}));
