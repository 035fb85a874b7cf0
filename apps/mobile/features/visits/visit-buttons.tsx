import type { Shop } from '@fob/device';
import type { Payloads } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../app';
import { Chip, Inline, ReasonSheet, Stack, Text } from '../../ui';
import { usePlace } from './use-place';

type Outcome = Pick<Payloads['visit.record'], 'status' | 'reason'>;

/** Today's visit, for a shop at which nothing else is saved: orders and payments mark it themselves. */
export function VisitButtons({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { submit, renew } = useCommand('visit.record');
  const placeFound = usePlace();
  const [askingWhy, setAskingWhy] = useState(false);
  const visited = shop.visitStatus === 'visited';
  const skipped = shop.visitStatus === 'skipped';

  async function record(outcome: Outcome): Promise<void> {
    if (!(await submit({ customerId: shop.customer.id, ...outcome, ...placeFound() }))) return;
    renew();
    setAskingWhy(false);
  }

  return (
    <Stack gap="none">
      <Inline wrap>
        <Chip
          grow
          kind="radio"
          icon={visited ? 'check' : undefined}
          label={t(visited ? 'visits.visited' : 'visits.markVisited')}
          selected={visited}
          onPress={() => visited || record({ status: 'visited' })}
        />
        <Chip
          grow
          kind="radio"
          icon={skipped ? 'skip' : undefined}
          label={t('visits.skipped')}
          selected={skipped}
          onPress={() => setAskingWhy(true)}
        />
      </Inline>
      {skipped && (
        <Text size="caption" color="waiting" align="center">
          {t('visits.skippedFor', { reason: shop.skipReason })}
        </Text>
      )}
      {askingWhy && (
        <ReasonSheet
          title={t('visits.why')}
          suggestions={Object.values(t('visits.reasons', { returnObjects: true }))}
          confirmLabel={t('ui.save')}
          onConfirm={(reason) => record({ status: 'skipped', reason })}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </Stack>
  );
}
