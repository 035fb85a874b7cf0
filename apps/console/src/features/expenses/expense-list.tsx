import FuelIcon from '@mui/icons-material/LocalGasStationOutlined';
import type { ReactElement } from 'react';
import { Col, DayRangeFilter, ListPage, MoneyCol, Table, useText } from '../../kit';
import { UserCol, UserFilter, WhenCol } from '../../trade';

export default function ExpenseList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="expenses"
      title={t('expenses.title')}
      filters={
        <>
          <DayRangeFilter />
          <UserFilter />
        </>
      }
      empty={{ icon: FuelIcon, title: t('expenses.empty'), hint: t('expenses.emptyHint') }}
    >
      <Table>
        <WhenCol />
        <UserCol />
        <Col source="category" label={t('expenses.category')} />
        <Col source="note" label={t('trade.note')} />
        <MoneyCol source="amountMinor" label={t('trade.amount')} />
      </Table>
    </ListPage>
  );
}
