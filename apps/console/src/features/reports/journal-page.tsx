import type { ReactElement } from 'react';
import { ExportButtons, Section, useText } from '../../kit';
import { ForDays, ReportPage } from './report-page';

const DOWNLOADS = ['journal', 'invoiceLines', 'orderLines'] as const;

export default function JournalPage(): ReactElement {
  const t = useText();
  return (
    <ReportPage title={t('reports.downloads')}>
      <ForDays>
        {(range) =>
          DOWNLOADS.map((name) => (
            <Section key={name} title={t(`reports.${name}`)} hint={t(`reports.${name}Hint`)}>
              <ExportButtons name={name} filter={{ ...range }} />
            </Section>
          ))
        }
      </ForDays>
    </ReportPage>
  );
}
