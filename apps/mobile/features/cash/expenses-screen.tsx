import { queries } from '@fob/device';
import { sumOf } from '@fob/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useLiveQuery, useSession } from '../../app';
import {
  Amount,
  Button,
  EmptyState,
  Inline,
  List,
  Row,
  Screen,
  useFormats,
  WorkMark,
} from '../../ui';
import { RangeChoice, useRange } from '../days/range-choice';
import { ExpenseSheet } from './expense-sheet';

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { historyFrom } = useSession().company;
  const formats = useFormats();
  const days = useRange('today', 'week', 'month');
  const result = useLiveQuery(queries.expenses(days.range));
  const [adding, setAdding] = useState(false);
  const totalMinor = sumOf(result.data ?? [], (expense) => expense.amountMinor);
  return (
    <Screen
      body="fill"
      title={t('expenses.title')}
      hero={<Amount minor={totalMinor} size="headline" color="onHeader" testID="expenses-total" />}
      footer={<Button icon="add" label={t('expenses.add')} onPress={() => setAdding(true)} />}
    >
      <RangeChoice days={days} earliest={historyFrom} />
      <Loaded result={result}>
        {(expenses) => (
          <List
            items={expenses}
            keyOf={({ id }) => id}
            renderItem={({ category, day, note, amountMinor, mark }) => (
              <Row
                title={category}
                subtitle={[formats.day(day), note].filter(Boolean).join(' · ')}
                trailing={<Amount minor={amountMinor} />}
              >
                <Inline>
                  <WorkMark state={mark} />
                </Inline>
              </Row>
            )}
            empty={
              <EmptyState
                icon="expense"
                title={t('expenses.empty.title')}
                message={t('expenses.empty.message')}
              />
            }
          />
        )}
      </Loaded>
      {adding && <ExpenseSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
