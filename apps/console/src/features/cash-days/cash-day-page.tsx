import type { Id, Minor } from '@fob/domain';
import type { ListRow } from '@fob/protocol';
import Alert from '@mui/material/Alert';
import type { ReactElement, ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import {
  Day,
  Loaded,
  Moment,
  Money,
  Page,
  useFormats,
  useRow,
  useRows,
  useText,
  type TextKey,
} from '../../kit';
import {
  Aside,
  moneyColumn,
  Part,
  PlainTable,
  ShopLink,
  Tile,
  Tiles,
  type PlainColumn,
} from '../../trade';
import { Acceptance, Difference, HandoverGap, type CashDayRow } from './cash-day-parts';

function Figures({ day }: { day: CashDayRow }): ReactElement {
  const t = useText();
  const { register } = day;
  const figures: [TextKey, Minor | null, ReactNode?][] = [
    ['cash-days.opening', register.openingMinor],
    ['cash-days.collected', register.collectedMinor],
    ['expenses.title', register.expensesMinor],
    ['cash-days.expected', register.expectedMinor],
    ['cash-days.counted', day.countedMinor, <Difference key="count" minor={day.differenceMinor} />],
    ['cash-days.handedIn', day.handedInMinor, <HandoverGap key="handover" day={day} />],
  ];
  return (
    <Tiles>
      {figures.map(
        ([label, minor, detail]) =>
          minor !== null && (
            <Tile key={label} label={t(label)} detail={detail}>
              <Money minor={minor} />
            </Tile>
          ),
      )}
    </Tiles>
  );
}

function Notices({ day }: { day: CashDayRow }): ReactElement {
  const t = useText();
  const { money, dateTime } = useFormats();
  const {
    acceptedAt,
    receivedMinor,
    names,
    register: { amendment },
  } = day;
  return (
    <>
      {amendment && (
        <Alert severity="warning" sx={{ mb: 2 }}>
          {t('cash-days.amendment', {
            collected: money(amendment.collectedMinor),
            expenses: money(amendment.expensesMinor),
          })}
        </Alert>
      )}
      {acceptedAt !== null && (
        <Alert severity="success" sx={{ mb: 2 }}>
          {t('cash-days.acceptedBy', {
            name: names.acceptedBy ?? '',
            amount: money(receivedMinor ?? 0),
            time: dateTime(acceptedAt),
          })}
        </Alert>
      )}
    </>
  );
}

interface EntriesProps<L extends 'cashEntries' | 'expenses'> {
  list: L;
  cashDayId: Id;
  title: string;
  what: PlainColumn<ListRow<L>>;
}

function Entries<L extends 'cashEntries' | 'expenses'>({
  list,
  cashDayId,
  title,
  what,
}: EntriesProps<L>): ReactElement {
  const t = useText();
  const columns: PlainColumn<ListRow<L>>[] = [
    what,
    { label: t('trade.time'), cell: ({ at }) => <Moment at={at} /> },
    moneyColumn(t('trade.amount'), (entry) => entry.amountMinor),
  ];
  return (
    <Part title={title}>
      <Loaded query={useRows(list, { filter: { cashDayId }, sort: 'day' })}>
        {(rows) =>
          rows.length === 0 ? (
            <Aside>{t('cash-days.none')}</Aside>
          ) : (
            <PlainTable label={title} rows={rows} columns={columns} />
          )
        }
      </Loaded>
    </Part>
  );
}

export default function CashDayPage(): ReactElement {
  const t = useText();
  const { id = '' } = useParams();
  const spentOn = ({ category, note }: ListRow<'expenses'>): ReactElement => (
    <>
      <bdi>{category}</bdi>
      <Aside>{note}</Aside>
    </>
  );
  return (
    <Loaded query={useRow('cashDays', id)}>
      {(day) => (
        <Page
          title={day.names.userId ?? ''}
          subtitle={<Day day={day.day} />}
          backTo="/cash-days"
          actions={<Acceptance day={day} />}
        >
          <Figures day={day} />
          <Notices day={day} />
          <Entries
            list="cashEntries"
            cashDayId={id}
            title={t('cash-days.collected')}
            what={{ label: t('trade.shop'), cell: (entry) => <ShopLink {...entry} /> }}
          />
          <Entries
            list="expenses"
            cashDayId={id}
            title={t('expenses.title')}
            what={{ label: t('expenses.category'), cell: spentOn }}
          />
        </Page>
      )}
    </Loaded>
  );
}
