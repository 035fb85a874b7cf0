import { type Minor, sumOf } from '@fob/domain';
import type { DayRange, TaxReport } from '@fob/protocol';
import type { ReactElement } from 'react';
import { Loaded, Percentage, useCompany, useFormats, useText, type TextKey } from '../../kit';
import {
  Aside,
  moneyColumn,
  Part,
  PlainTable,
  PrintButton,
  useReport,
  type PlainColumn,
} from '../../trade';
import { ForDays, ReportPage } from './report-page';

type Rate = TaxReport['rates'][number];

function Rates({ rates }: TaxReport): ReactElement {
  const t = useText();
  if (rates.length === 0) return <p>{t('reports.noInvoices')}</p>;
  const column = (label: TextKey, amountOf: (rate: Rate) => Minor): PlainColumn<Rate> =>
    moneyColumn(t(label), amountOf, sumOf(rates, amountOf));
  return (
    <PlainTable<Rate>
      label={t('reports.tax')}
      rows={rates}
      columns={[
        {
          label: t('reports.rate'),
          cell: ({ percent }) => <Percentage percent={percent} />,
          foot: t('trade.total'),
        },
        column('reports.invoicedNet', ({ invoiced }) => invoiced.netMinor),
        column('reports.invoicedTax', ({ invoiced }) => invoiced.taxMinor),
        column('reports.creditedNet', ({ credited }) => credited.netMinor),
        column('reports.creditedTax', ({ credited }) => credited.taxMinor),
        column('reports.netSales', ({ due }) => due.netMinor),
        column('reports.netTax', ({ due }) => due.taxMinor),
        rates.some(({ due }) => due.furtherTaxMinor !== 0) &&
          column('trade.furtherTax', ({ due }) => due.furtherTaxMinor),
      ]}
    />
  );
}

function Summary({ range }: { range: DayRange }): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <Part title={`${formats.day(range.from)} – ${formats.day(range.to)}`}>
      <Loaded query={useReport('tax', range)}>{(report) => <Rates {...report} />}</Loaded>
      <Aside>{t('reports.taxHint')}</Aside>
    </Part>
  );
}

export default function TaxPage(): ReactElement {
  const t = useText();
  const { name, taxNumber } = useCompany();
  const issuer = <bdi>{[name, taxNumber].filter(Boolean).join(' · ')}</bdi>;
  return (
    <ReportPage title={t('reports.tax')} subtitle={issuer} actions={<PrintButton />}>
      <ForDays>{(range) => <Summary range={range} />}</ForDays>
    </ReportPage>
  );
}
