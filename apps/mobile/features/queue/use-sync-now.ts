import { useTranslation } from 'react-i18next';
import { useDevice } from '../../app';
import { useToast } from '../../ui';

/** "Sync now", which says how it went. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const toast = useToast();
  return async () => {
    const { problem } = await sync.now();
    if (problem) toast(t('queue.notSynced'), 'waiting');
    else toast(t('settings.synced'));
  };
}
