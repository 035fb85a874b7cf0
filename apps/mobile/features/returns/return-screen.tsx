import { queries } from '@fob/device';
import type { Id, Invoice } from '@fob/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type ScreenProps, useAppNavigation, useLiveQuery } from '../../app';
import { Amount, EmptyState, List, Row, Screen, SectionTitle, useFormats } from '../../ui';
import { ReturnForm } from './return-form';

function NothingToReturn(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="returns"
      title={t('returns.empty.title')}
      message={t('returns.empty.message')}
    />
  );
}

function InvoiceChoice({ customerId }: { customerId: Id }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const result = useLiveQuery(queries.returnableInvoices(customerId));
  const renderInvoice = ({ id, day, number, totalMinor }: Invoice): ReactElement => (
    <Row
      testID="invoice"
      title={formats.day(day)}
      subtitle={number}
      trailing={<Amount minor={totalMinor} />}
      onPress={() => navigation.push('Return', { customerId, invoiceId: id })}
    />
  );
  return (
    <Screen title={t('returns.title')} body="fill">
      <Loaded result={result}>
        {(invoices) => (
          <List
            items={invoices}
            keyOf={({ id }) => id}
            renderItem={renderInvoice}
            rowHeight={57}
            header={invoices.length > 0 ? <SectionTitle title={t('returns.which')} /> : undefined}
            empty={<NothingToReturn />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function ChosenInvoice({ invoiceId }: { invoiceId: Id }): ReactElement {
  const { t } = useTranslation();
  const result = useLiveQuery(queries.invoice(invoiceId));
  if (result.data) return <ReturnForm details={result.data} />;
  return (
    <Screen title={t('returns.title')}>
      <Loaded result={result}>{() => <NothingToReturn />}</Loaded>
    </Screen>
  );
}

export function ReturnScreen({ route: { params } }: ScreenProps<'Return'>): ReactElement {
  const { customerId, invoiceId } = params;
  return invoiceId ? (
    <ChosenInvoice key={invoiceId} invoiceId={invoiceId} />
  ) : (
    <InvoiceChoice customerId={customerId} />
  );
}
