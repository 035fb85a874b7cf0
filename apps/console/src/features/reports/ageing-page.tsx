import type { Id } from '@fob/domain';
import type { AgeingReport, AgeingRow } from '@fob/protocol';
import ReportIcon from '@mui/icons-material/AssessmentOutlined';
import Button from '@mui/material/Button';
import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { EmptyState, Loaded, RowLink, Status, useFormats, useText } from '../../kit';
import {
  accountPath,
  Aside,
  moneyColumn,
  PlainTable,
  PrintButton,
  ReportFilters,
  RouteFilter,
  useAgeingParts,
  useReport,
} from '../../trade';
import { ReportPage } from './report-page';

const FIRST_SHOWN_ROWS = 100;

function Shop({ id, name, routeName, balanceMinor, creditLimitMinor }: AgeingRow): ReactElement {
  const t = useText();
  return (
    <>
      <RowLink to={accountPath(id)}>{name}</RowLink>{' '}
      {creditLimitMinor !== null && balanceMinor > creditLimitMinor && (
        <Status tone="owes" label={t('reports.overLimit')} />
      )}
      <Aside>{routeName}</Aside>
    </>
  );
}

function AgeingTable({ shops, totals }: Omit<AgeingReport, 'day'>): ReactElement {
  const t = useText();
  const parts = useAgeingParts(totals);
  if (shops.length === 0) {
    return (
      <EmptyState
        icon={ReportIcon}
        title={t('reports.nobodyOwes')}
        hint={t('reports.nobodyOwesHint')}
      />
    );
  }
  return (
    <PlainTable<AgeingRow>
      label={t('reports.ageing')}
      rows={shops}
      totalsFirst
      columns={[
        { label: t('trade.shop'), cell: (shop) => <Shop {...shop} />, foot: t('trade.total') },
        ...parts.map(({ label, amountOf }) =>
          moneyColumn<AgeingRow>(label, (shop) => amountOf(shop) || null, amountOf(totals)),
        ),
        moneyColumn(t('trade.balance'), (shop) => shop.balanceMinor, totals.balanceMinor),
        moneyColumn(t('trade.overdue'), (shop) => shop.overdueMinor || null, totals.overdueMinor),
      ]}
    />
  );
}

export default function AgeingPage(): ReactElement {
  const t = useText();
  const formats = useFormats();
  const [filter, setFilter] = useState<{ routeId: Id | null }>({ routeId: null });
  const [shownRows, setShownRows] = useState(FIRST_SHOWN_ROWS);
  const report = useReport('ageing', { routeId: filter.routeId || undefined });
  const showAll = (): void => setShownRows(Infinity);
  const printAll = (): void => {
    flushSync(showAll);
    window.print();
  };
  return (
    <ReportPage
      title={t('reports.ageing')}
      subtitle={t('reports.asOf', { day: formats.day(report.data?.day ?? formats.today()) })}
      actions={<PrintButton onClick={printAll} />}
    >
      <ReportFilters values={filter} onChange={setFilter}>
        <RouteFilter />
      </ReportFilters>
      <Loaded query={report}>
        {({ shops, totals }) => (
          <>
            <AgeingTable shops={shops.slice(0, shownRows)} totals={totals} />
            {shops.length > shownRows && (
              <Button variant="outlined" onClick={showAll}>
                {t('reports.showAll', { count: formats.number(shops.length) })}
              </Button>
            )}
          </>
        )}
      </Loaded>
    </ReportPage>
  );
}
