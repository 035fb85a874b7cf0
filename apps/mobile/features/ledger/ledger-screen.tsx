import { queries } from '@fob/device';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useLiveQuery, useSession } from '../../app';
import { Amount, Button, EmptyState, HeaderBalance, List, Row, Screen, useFormats } from '../../ui';
import { RangeChoice, useRange } from '../days/range-choice';
import { AbsentScreen } from '../documents/absent-screen';
import { EntryRow } from './entry-row';
import { StatementSheet } from './statement-sheet';

/** Newest first, down to the balance brought forward. */
export default function LedgerScreen({ route: { params } }: ScreenProps<'Ledger'>): ReactElement {
  const { t } = useTranslation();
  const { historyFrom } = useSession().company;
  const formats = useFormats();
  const days = useRange('quarter', 'month');
  const [sharing, setSharing] = useState(params.share ?? false);
  const result = useLiveQuery(queries.statement(params.customerId, days.range));
  if (!result.data) return <AbsentScreen title={t('ledger.title')} result={result} />;

  const { customer, statement, heldFrom, marks } = result.data;
  const broughtForward = (
    <Row
      highlighted
      title={t('ledger.broughtForward')}
      subtitle={formats.day(statement.from)}
      trailing={<Amount minor={statement.broughtForwardMinor} testID="brought-forward" />}
    />
  );
  return (
    <Screen
      body="fill"
      title={t('ledger.title')}
      subtitle={customer.name}
      hero={<HeaderBalance minor={statement.closingMinor} testID="closing-balance" />}
      footer={
        <Button
          icon="share"
          label={t('ledger.share')}
          disabled={result.loading}
          onPress={() => setSharing(true)}
        />
      }
    >
      <RangeChoice days={days} heldFrom={heldFrom} />
      <List
        items={[...statement.lines].reverse()}
        keyOf={({ entry }) => entry.id}
        queryKey={statement.from + statement.to}
        renderItem={(line) => (
          <EntryRow
            {...line}
            mark={marks[line.entry.id] ?? 'synced'}
            held={line.entry.day >= historyFrom}
          />
        )}
        footer={broughtForward}
        empty={
          <EmptyState
            icon="ledger"
            title={t('ledger.empty.title')}
            message={t('ledger.empty.message')}
          />
        }
      />
      {sharing && (
        <StatementSheet
          customer={customer}
          statement={statement}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}
