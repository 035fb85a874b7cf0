import type { DayRange } from '@fob/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { DayRangeFilter, Page, PageTabs, useFormats, useText, type PageProps } from '../../kit';
import { ReportFilters, thisMonth, WithinRange, type TypedRange } from '../../trade';

export function ReportPage({ children, ...page }: PageProps): ReactElement {
  const t = useText();
  const tabs = [
    { path: '/reports', label: t('reports.ageing') },
    { path: '/reports/tax', label: t('reports.tax') },
    { path: '/reports/journal', label: t('reports.downloads') },
  ];
  return (
    <Page {...page}>
      <PageTabs tabs={tabs} />
      {children}
    </Page>
  );
}

/** Lets the user choose days, which start as this month's. */
export function ForDays({ children }: { children: (range: DayRange) => ReactNode }): ReactElement {
  const [typed, setTyped] = useState<TypedRange>(thisMonth(useFormats().today()));
  return (
    <>
      <ReportFilters values={typed} onChange={setTyped}>
        <DayRangeFilter />
      </ReportFilters>
      <WithinRange range={typed}>{children}</WithinRange>
    </>
  );
}
