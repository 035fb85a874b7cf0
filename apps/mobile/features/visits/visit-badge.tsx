import type { Shop } from '@fob/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';

/** Today's visit. A shop that is still to be visited has no badge. */
export function VisitBadge({
  shop: { visitStatus, skipReason },
}: {
  shop: Shop;
}): ReactElement | null {
  const { t } = useTranslation();
  if (visitStatus === 'pending') return null;
  return visitStatus === 'visited' ? (
    <Badge tone="good" icon="check" label={t('visits.visited')} />
  ) : (
    <Badge tone="waiting" icon="skip" label={t('visits.skippedFor', { reason: skipReason })} />
  );
}
