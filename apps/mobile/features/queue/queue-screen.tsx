import { queries, type QueueItem } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useLiveQuery, useSyncStatus } from '../../app';
import { Button, EmptyState, List, Screen } from '../../ui';
import { QueueRow } from './queue-row';
import { SyncProblem } from './sync-problem';
import { useSyncNow } from './use-sync-now';

const URGENCY: Record<QueueItem['state'], number> = {
  rejected: 0,
  conflict: 0,
  failed: 1,
  pending: 1,
  held: 2,
};

/** What needs the user comes first. The rest stays in the order in which it will be sent. */
const byUrgency = (items: QueueItem[]): QueueItem[] =>
  [...items].sort((one, other) => URGENCY[one.state] - URGENCY[other.state]);

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useLiveQuery(queries.queue());
  const offline = useSyncStatus().problem === 'offline';
  const footer = <Button icon="sync" label={t('settings.syncNow')} onPress={useSyncNow()} />;
  return (
    <Screen title={t('queue.title')} body="fill" footer={footer}>
      <Loaded result={queue}>
        {(items) => (
          <List
            items={byUrgency(items)}
            keyOf={({ command }) => command.id}
            renderItem={(item) => <QueueRow item={item} offline={offline} />}
            rowHeight={120}
            header={<SyncProblem />}
            empty={
              <EmptyState
                icon="synced"
                tone="good"
                title={t('queue.empty.title')}
                message={t('queue.empty.message')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
