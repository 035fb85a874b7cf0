import { type Method, METHODS, type Minor, sumOf } from '@fob/domain';
import type { CollectionsReport, DayRange } from '@fob/protocol';
import PaymentsIcon from '@mui/icons-material/PaymentsOutlined';
import type { ReactElement } from 'react';
import { ListPage, Loaded, useFormats, useListFilter, useText } from '../../kit';
import {
  moneyColumn,
  OneOfFilter,
  PlainTable,
  reportRange,
  ShopWorkFilters,
  thisMonth,
  useReport,
} from '../../trade';
import { LedgerTable } from '../accounts/ledger-table';

type Collector = CollectionsReport['users'][number];

function totalOf(collections: Record<Method, Minor>): Minor {
  return sumOf(METHODS, (method) => collections[method]);
}

function Collectors({ range }: { range: DayRange }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const days = `${formats.day(range.from)} – ${formats.day(range.to)}`;
  return (
    <Loaded query={useReport('collections', range)}>
      {({ users, totals }) => (
        <PlainTable<Collector>
          label={t('collections.byUser')}
          rows={users}
          columns={[
            { label: t('collections.byUser'), cell: ({ name }) => <bdi>{name}</bdi>, foot: days },
            ...METHODS.map((method) =>
              moneyColumn<Collector>(
                t(`trade.${method}`),
                (user) => user.collections[method],
                totals[method],
              ),
            ),
            moneyColumn(t('trade.total'), (user) => totalOf(user.collections), totalOf(totals)),
          ]}
        />
      )}
    </Loaded>
  );
}

/** Follows the list's days, and none of its other filters. */
function Summary(): ReactElement | undefined {
  const range = reportRange(useListFilter());
  return range && <Collectors range={range} />;
}

export default function CollectionList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="ledger"
      title={t('collections.title')}
      filter={{ movesMoney: true }}
      filterDefaults={{ ...thisMonth(useFormats().today()) }}
      above={<Summary />}
      filters={
        <ShopWorkFilters>
          <OneOfFilter
            source="method"
            label="trade.method"
            values={METHODS}
            textOf={(method) => `trade.${method}`}
          />
        </ShopWorkFilters>
      }
      empty={{
        icon: PaymentsIcon,
        title: t('collections.empty'),
        hint: t('collections.emptyHint'),
      }}
    >
      <LedgerTable received />
    </ListPage>
  );
}
