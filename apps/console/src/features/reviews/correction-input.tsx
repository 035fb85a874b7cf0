import type { Id } from '@fob/domain';
import type { Corrections, ListFilter, ReviewRow } from '@fob/protocol';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ChoiceInput, PickInput, readList, useFormats, useText } from '../../kit';

export type CorrectedField = Exclude<keyof Corrections, 'entryId'>;

const RECENT_DOCUMENTS = 100;

/** The field of a held command that names something the office lacks, if another can be chosen. */
export function fieldToCorrect({
  command,
  reasons: [reason],
  customerId,
}: ReviewRow): CorrectedField | undefined {
  if (reason?.code === 'unknown_route') return 'routeId';
  if (reason?.code === 'unknown_price_group') return 'priceGroupId';
  if (customerId === null) return undefined;
  if (reason?.code === 'unknown_customer') return 'customerId';
  if (reason?.code === 'not_your_route' && command.kind === 'customer.add') return 'routeId';
  if (reason?.code !== 'unknown_document') return undefined;
  return command.kind === 'order.deliver' ? 'orderId' : 'invoiceId';
}

interface DocumentInputProps {
  source: string;
  label: string;
  list: 'orders' | 'invoices';
  filter: ListFilter;
}

function DocumentInput({ list, filter, ...field }: DocumentInputProps): ReactElement {
  const formats = useFormats();
  const { data } = useQuery({
    queryKey: ['documents', list, filter],
    queryFn: () => readList(list, { filter, limit: RECENT_DOCUMENTS }),
  });
  const choices = (data?.items ?? []).map(({ id, number, day, totalMinor }) => ({
    id,
    name: `\u2066${number}\u2069 · ${formats.day(day)} · ${formats.money(totalMinor)}`,
  }));
  return <ChoiceInput {...field} choices={choices} isRequired />;
}

export function CorrectionInput({
  field,
  customerId,
}: {
  field: CorrectedField;
  customerId: Id | null;
}): ReactElement {
  const t = useText();
  const source = `corrections.${field}`;
  switch (field) {
    case 'customerId':
      return <PickInput list="customers" source={source} label={t('trade.shop')} isRequired />;
    case 'routeId':
      return <PickInput list="routes" source={source} label={t('trade.route')} isRequired />;
    case 'priceGroupId':
      return <PickInput list="priceGroups" source={source} label={t('reviews.priceGroup')} />;
    case 'orderId':
      return (
        <DocumentInput
          list="orders"
          filter={{ customerId, state: 'open' }}
          source={source}
          label={t('orders.order')}
        />
      );
    case 'invoiceId':
      return (
        <DocumentInput
          list="invoices"
          filter={{ customerId, kind: 'invoice' }}
          source={source}
          label={t('invoices.invoice')}
        />
      );
  }
}
