import { queries, type QueueItem } from '@fob/device';
import type { Id } from '@fob/domain';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { monitoring, useAppNavigation, useDevice, useLiveQuery } from '../../app';
import { buzz } from '../../platform/haptics';
import { Notice, SPACE, themedStyles, useToast } from '../../ui';
import { useWording } from './wording';

function useRejectionText(): (item: QueueItem) => string {
  const { t } = useTranslation();
  const wordingOf = useWording();
  return (item) => {
    const { what, whose } = wordingOf(item);
    return whose
      ? t('queue.rejected.ofShop', { what, whose })
      : t('queue.rejected.plain', { what });
  };
}

/** Tells of each rejection as it arrives, on any screen, without stopping the work in hand. */
export function useRejectionAlert(): void {
  const device = useDevice();
  const toast = useToast();
  const textOf = useRejectionText();
  const alert = useEffectEvent((item: QueueItem) => {
    buzz('warning');
    toast(textOf(item), 'owes');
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
  const textOf = useRejectionText();
  const oldest = useLiveQuery(queries.notices()).data?.[0];
  if (!oldest) return null;
  return (
    <View style={styles.place}>
      <Notice
        tone="owes"
        testID="rejection-notice"
        message={textOf(oldest)}
        onPress={() => navigation.navigate('Queue')}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { padding: SPACE.sm, backgroundColor: colors.ground },
}));
