import { queries, type QueryResult } from '@fob/device';
import { type Day, METHODS, sumOf, type TradeTotals } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, SyncBadge, useLiveQuery, useSession, worksInField } from '../../app';
import {
  Inline,
  Progress,
  Screen,
  SectionTitle,
  Stack,
  Stat,
  Text,
  TileGrid,
  useFormats,
} from '../../ui';
import { RangeChoice, useRange } from '../days/range-choice';
import { MethodsChart, SalesChart } from './charts';
import { Ranking } from './ranking';
import { salesBars } from './sales-bars';

type TradeReport = QueryResult<typeof queries.report>;

/** `cashDay` is set when the report is one user's single day, which has a register. */
function Headlines({ totals, cashDay }: { totals: TradeTotals; cashDay?: Day }): ReactElement {
  const { t } = useTranslation();
  const { deliverLater } = useSession().company;
  const { money } = useFormats();
  const register = useLiveQuery(cashDay ? queries.register(cashDay) : null).data;
  const collected = sumOf(METHODS, (method) => totals.collections[method]);
  return (
    <TileGrid>
      <Stat label={t('reports.sales')} value={money(totals.salesMinor)} testID="report-sales" />
      <Stat label={t('reports.collections')} value={money(collected)} testID="report-collections" />
      <Stat
        label={t('reports.expenses')}
        value={money(totals.expensesMinor)}
        testID="report-expenses"
      />
      {register && (
        <Stat
          label={t('cash.expected')}
          value={money(register.expectedMinor)}
          testID="report-expected"
        />
      )}
      {deliverLater && (
        <Stat
          label={t('reports.booked')}
          value={money(totals.bookedMinor)}
          testID="report-booked"
        />
      )}
      {totals.returnsMinor > 0 && (
        <Stat
          label={t('reports.returns')}
          value={money(totals.returnsMinor)}
          testID="report-returns"
        />
      )}
    </TileGrid>
  );
}

/** The routes that were worked, or all of them before any is. */
function RouteStatuses({ routes }: Pick<TradeReport, 'routes'>): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormats();
  const worked = routes.filter((status) => status.visitedCount > 0 || status.bookedMinor > 0);
  if (routes.length === 0) return null;
  return (
    <Stack>
      <SectionTitle title={t('reports.routes')} inset={false} />
      {(worked.length > 0 ? worked : routes).map(
        ({ route, shopCount: total, visitedCount: visited, bookedMinor }) => (
          <Stack key={route.id} gap="xs" testID="route-status">
            <Text bold>{route.name}</Text>
            <Progress label={route.name} fraction={visited / total} track="glaze" />
            <Inline wrap spread>
              <Text size="caption" color="inkSoft">
                {t('reports.visited', { visited, total })}
              </Text>
              <Text size="caption" color="inkSoft">
                {t('reports.bookedValue', { amount: money(bookedMinor) })}
              </Text>
            </Inline>
          </Stack>
        ),
      )}
    </Stack>
  );
}

function Report({ report, range }: { report: TradeReport; range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { totals, scope } = report;
  const oneDay = range.from === range.to;
  const { unit, bars } = salesBars(report.days, range);
  const customers = report.topCustomers.map(({ customerId, name, salesMinor, bookedMinor }) => ({
    key: customerId,
    name: name || t('cash.formerShop'),
    detail:
      bookedMinor > salesMinor
        ? t('reports.bookedValue', { amount: formats.money(bookedMinor) })
        : undefined,
    amountMinor: salesMinor,
  }));
  const products = report.topProducts.map(
    ({ productId, name, unit: symbol, salesMinor, qtyMilli }) => ({
      key: productId,
      name,
      detail: `${formats.quantity(qtyMilli)} ${symbol}`,
      amountMinor: salesMinor,
    }),
  );
  const expenses = totals.expensesByCategory.map(([name, amountMinor]) => ({
    key: name,
    name,
    amountMinor,
  }));
  return (
    <Stack padded gap="lg">
      <Headlines totals={totals} cashDay={oneDay && scope === 'own' ? range.to : undefined} />
      {!oneDay && totals.invoiceCount > 0 && (
        <Stack>
          <SectionTitle
            title={t(unit === 'day' ? 'reports.salesByDay' : 'reports.salesByMonth')}
            inset={false}
          />
          <SalesChart bars={bars} />
        </Stack>
      )}
      <RouteStatuses routes={report.routes} />
      <Stack>
        <SectionTitle title={t('reports.byMethod')} inset={false} />
        <MethodsChart collections={totals.collections} />
      </Stack>
      <Ranking title={t('reports.topCustomers')} rows={customers} />
      <Ranking title={t('reports.topProducts')} rows={products} />
      <Ranking title={t('reports.byCategory')} rows={expenses} />
    </Stack>
  );
}

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const days = useRange('today', 'week', 'month');
  const result = useLiveQuery(queries.report(days.range));
  // The last range's figures must not stand under a new range's name.
  const current = result.loading ? { ...result, data: undefined } : result;
  return (
    <Screen
      body="flush"
      title={t('reports.title')}
      subtitle={worksInField(user) ? user.name : t('reports.company')}
      actions={<SyncBadge />}
    >
      <RangeChoice days={days} heldFrom={current.data?.heldFrom} />
      <Loaded result={current}>{(report) => <Report report={report} range={days.range} />}</Loaded>
    </Screen>
  );
}
