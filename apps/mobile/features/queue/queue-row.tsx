import type { QueueItem } from '@fob/device';
import { describeReason } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useDevice } from '../../app';
import { Button, Inline, Row, Stack, Text, useLocale, WorkMark } from '../../ui';
import { useWording } from './wording';

function NoticeActions({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const { command, state, customerId, customerName } = item;
  const dismiss = (): Promise<void> => device.dismiss(command.id);
  // A shop without a name has left this phone, so there is no one to book for.
  const reopens =
    state === 'rejected' && command.kind === 'order.book' && customerId && customerName;

  async function reopen(shopId: string): Promise<void> {
    await dismiss();
    navigation.navigate('Cart', { customerId: shopId, fromOrderId: command.id });
  }

  return (
    <Inline wrap>
      {reopens ? (
        <Button compact grow label={t('queue.reopen')} onPress={() => reopen(customerId)} />
      ) : null}
      <Button grow kind="secondary" label={t('queue.dismiss')} onPress={dismiss} />
    </Inline>
  );
}

/** One command: what it is, why it waits, and what to do about it. */
export function QueueRow({ item, offline }: { item: QueueItem; offline: boolean }): ReactElement {
  const { t } = useTranslation();
  const { locale, formats } = useLocale();
  const { icon, what, whose, amount } = useWording()(item);
  const { command, state, reason, attempts } = item;
  const refused = state === 'rejected' || state === 'conflict';
  const why = state === 'pending' ? (offline ? 'offline' : 'waiting') : state;
  const tone = refused || state === 'failed' ? 'owes' : 'waiting';

  return (
    <Row testID="queue-item" icon={icon} tone={tone} title={what} subtitle={whose}>
      <Stack gap="xs">
        <Inline wrap>
          {amount && <Text bold>{amount}</Text>}
          <WorkMark state={refused ? 'rejected' : state} />
          <Text size="caption" color="inkSoft">
            {formats.dateTime(command.at)}
          </Text>
        </Inline>
        {reason && <Text color={tone}>{describeReason(reason, locale)}</Text>}
        <Text size="caption" color="inkSoft">
          {t(`queue.why.${why}`, { attempts })}
        </Text>
        {refused && <NoticeActions item={item} />}
      </Stack>
    </Row>
  );
}
