import type { Id, Route } from '@fob/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  CommandForm,
  Loaded,
  Page,
  PickManyInput,
  readAll,
  Section,
  useReturnTo,
  useText,
  WordsInput,
  type Draft,
} from '../../kit';
import { RemoveButton } from '../../records/record-dialog';
import { RecordPage, type EditorProps } from '../../records/record-page';
import { saveRecord, valuesOf } from '../../records/save-record';
import { BeatDaysInput } from './beat-days';
import { stopOf, type Stop } from './stop';
import { StopsInput } from './stops-input';

type Values = Omit<Route, 'id'> & { stops: Stop[] };

const BLANK = { name: '', userIds: [], beatDays: [] };

function arrange(routeId: Id, before: Stop[], stops: Stop[]): Draft[] {
  const customerIds = stops.map(({ id }) => id);
  if (customerIds.join() === before.map(({ id }) => id).join()) return [];
  const kept = new Set(customerIds);
  const dropped = before.filter(({ id }) => !kept.has(id));
  return [
    ...dropped.flatMap(({ id }) => saveRecord('customers', id, { routeId: null })),
    { kind: 'route.arrange', payload: { routeId, customerIds } },
  ];
}

function RouteForm({
  id,
  record,
  ...props
}: EditorProps<'routes'> & { stops: Stop[] }): ReactElement {
  const t = useText();
  const returnToList = useReturnTo('/routes');
  // As the form opened: a shop that a salesman adds meanwhile must not look dropped.
  const [before] = useState(props.stops);
  return (
    <CommandForm<Values>
      defaultValues={{ ...valuesOf(BLANK, record), stops: before }}
      commands={({ stops, ...fields }) => [
        ...saveRecord('routes', id, fields, record),
        ...arrange(id, before, stops),
      ]}
      onDone={returnToList}
    >
      <Section title={t('routes.route')} hint={t('routes.routeHint')}>
        <WordsInput source="name" label={t('kit.name')} isRequired autoFocus={!record} />
        <PickManyInput
          list="users"
          source="userIds"
          label={t('routes.users')}
          filter={{ active: true }}
        />
        <BeatDaysInput />
      </Section>
      <Section title={t('routes.shops')} hint={t('routes.shopsHint')}>
        <StopsInput />
      </Section>
    </CommandForm>
  );
}

function RouteEditor({ id, record }: EditorProps<'routes'>): ReactElement {
  const t = useText();
  const returnToList = useReturnTo('/routes');
  const stops = useQuery({
    queryKey: ['stops', id],
    queryFn: async () =>
      (await readAll('customers', { filter: { routeId: id }, sort: 'position', order: 'asc' })).map(
        stopOf,
      ),
    gcTime: 0,
  });
  const remove = record && <RemoveButton table="routes" record={record} onDone={returnToList} />;
  return (
    <Page title={record?.name ?? t('routes.add')} backTo="/routes" actions={remove}>
      <Loaded query={stops}>{(rows) => <RouteForm id={id} record={record} stops={rows} />}</Loaded>
    </Page>
  );
}

export default function RoutePage(): ReactElement {
  return <RecordPage list="routes" editor={RouteEditor} />;
}
