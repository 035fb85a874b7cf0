import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../app';
import { Notice, Stack } from '../../ui';

/** Why the last sync ended early, and what to do. */
export function SyncProblem(): ReactElement | null {
  const { t } = useTranslation();
  const { problem } = useSyncStatus();
  // These two lock the app, whose own screen explains them.
  if (!problem || problem === 'signedOut' || problem === 'inactive') return null;
  return (
    <Stack padded>
      <Notice
        dense
        tone={problem === 'storage' ? 'owes' : 'waiting'}
        icon={problem === 'offline' ? 'offline' : undefined}
        message={t(`queue.problem.${problem}`)}
      />
    </Stack>
  );
}
