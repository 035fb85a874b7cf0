import RegisterIcon from '@mui/icons-material/PointOfSaleOutlined';
import type { ReactElement } from 'react';
import {
  Col,
  Day,
  DayRangeFilter,
  ListPage,
  MoneyCol,
  RowLink,
  Status,
  Table,
  useText,
} from '../../kit';
import { cashDayPath, OneOfFilter, UserCol, UserFilter } from '../../trade';
import { Acceptance, Difference, HandoverGap, type CashDayRow } from './cash-day-parts';

function DayLink({ id, day, register }: CashDayRow): ReactElement {
  const t = useText();
  return (
    <>
      <RowLink to={cashDayPath(id)}>
        <Day day={day} />
      </RowLink>{' '}
      {register.amendment && <Status tone="waiting" label={t('cash-days.amended')} />}
    </>
  );
}

export default function CashDayList(): ReactElement {
  const t = useText();
  const status = (day: CashDayRow): ReactElement => (
    <>
      <Acceptance day={day} size="small" /> <HandoverGap day={day} />
    </>
  );
  return (
    <ListPage
      list="cashDays"
      title={t('cash-days.title')}
      filters={
        <>
          <DayRangeFilter />
          <UserFilter />
          <OneOfFilter
            source="differs"
            label="cash-days.difference"
            values={[true]}
            textOf={() => 'cash-days.differs'}
          />
          <OneOfFilter
            source="awaitsCashier"
            label="kit.status"
            values={[true]}
            textOf={() => 'cash-days.waiting'}
          />
        </>
      }
      empty={{ icon: RegisterIcon, title: t('cash-days.empty'), hint: t('cash-days.emptyHint') }}
    >
      <Table<CashDayRow> rowTo={({ id }) => cashDayPath(id)}>
        <Col<CashDayRow>
          source="day"
          label={t('trade.date')}
          sortable
          render={(day) => <DayLink {...day} />}
        />
        <UserCol />
        <MoneyCol source="register.expectedMinor" label={t('cash-days.expected')} />
        <MoneyCol source="countedMinor" label={t('cash-days.counted')} />
        <Col<CashDayRow>
          source="differenceMinor"
          label={t('cash-days.difference')}
          render={(day) => <Difference minor={day.differenceMinor} />}
        />
        <MoneyCol source="handedInMinor" label={t('cash-days.handedIn')} />
        <Col source="acceptedAt" label={t('kit.status')} render={status} />
      </Table>
    </ListPage>
  );
}
