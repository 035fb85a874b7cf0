import { queries, type Query } from '@fob/device';
import type { Id } from '@fob/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenParams, type ScreenProps, SyncBadge, useLiveQuery } from '../../app';
import { IconButton, Inline, Screen, Stack, Text, useLocale, WorkMark } from '../../ui';
import { NextShopButton } from '../routes/next-shop-button';
import { AbsentScreen } from './absent-screen';
import { DocumentActions, isStanding } from './document-actions';
import { DocumentView } from './document-view';
import { HandoverBar } from './handover-bar';
import { type Details, toDocument } from './to-document';

const QUERIES: Record<ScreenParams['Document']['kind'], (id: Id) => Query<Details | null>> = {
  invoice: queries.invoice,
  order: queries.order,
  receipt: queries.entry,
};

export default function DocumentScreen({
  route,
  navigation,
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { kind, id, customerId } = route.params;
  const asked = useLiveQuery(QUERIES[kind](id));
  // A rejected booking loses its invoice. Its order has the same id, and shows what happened.
  const rejected = useLiveQuery(
    kind === 'invoice' && asked.data === null ? queries.order(id) : null,
  );
  const details = asked.data ?? rejected.data;
  const document = useMemo(() => details && toDocument(details, locale), [details, locale]);
  if (!details || !document)
    return <AbsentScreen title="" result={rejected.loading ? rejected : asked} />;

  const payable = 'invoice' in details && details.customer && isStanding(details);
  return (
    <Screen
      title={document.title}
      subtitle={document.shop.name}
      actions={<SyncBadge />}
      footer={
        <>
          <HandoverBar document={document} />
          <Inline>
            {payable && (
              <IconButton
                kind="secondary"
                icon="payment"
                label={t('payments.title')}
                onPress={() => navigation.push('Payment', { customerId, invoiceId: id })}
              />
            )}
            <Stack grow>
              <NextShopButton customerId={customerId} />
            </Stack>
          </Inline>
        </>
      }
    >
      <Inline wrap spread>
        <Text ltr size="row" testID="document-number">
          {document.number}
        </Text>
        <WorkMark state={details.mark} />
      </Inline>
      <DocumentView document={document} />
      <DocumentActions details={details} />
    </Screen>
  );
}
