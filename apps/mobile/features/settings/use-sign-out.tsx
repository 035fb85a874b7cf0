import { queries, type QueueItem } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useSession } from '../../app';
import { useSessionSteps } from '../../app/contexts';
import { Figure, Stack, Text, useConfirm } from '../../ui';
import { useWording } from '../queue/wording';

function Losses({ items }: { items: QueueItem[] }): ReactElement {
  const wordingOf = useWording();
  return (
    <Stack gap="sm">
      {items.map((item) => {
        const { what, whose, amount } = wordingOf(item);
        return (
          <Stack key={item.command.id} gap="none">
            <Figure label={whose || what} value={amount ?? ''} />
            {!!whose && (
              <Text size="caption" color="inkSoft">
                {what}
              </Text>
            )}
          </Stack>
        );
      })}
    </Stack>
  );
}

/** Tries to send the queue first, then asks, listing whatever would still be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSessionSteps();
  const { account } = useSession();
  const device = useDevice();
  const confirm = useConfirm();

  return async () => {
    if (device.sync.status().pending > 0) await device.sync.now();
    const queue = await device.read(queries.queue());
    // The office has what it holds or has rejected, but only this phone has a conflicting command.
    const unsent = queue.filter(({ state }) => state !== 'held' && state !== 'rejected');
    const outcome =
      unsent.length > 0
        ? {
            message: t('settings.signOut.loses', { count: unsent.length }),
            details: <Losses items={unsent} />,
            confirmLabel: t('settings.signOut.anyway'),
          }
        : {
            message: t(
              account.kind === 'sample'
                ? 'settings.signOut.clearsSample'
                : 'settings.signOut.clears',
            ),
            confirmLabel: t('settings.signOut.action'),
          };
    const question = {
      title: t('settings.signOut.question'),
      cancelLabel: t('settings.signOut.stay'),
    };
    if (await confirm({ ...question, ...outcome, danger: true })) await session.signOut();
  };
}
