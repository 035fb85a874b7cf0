import { queries } from '@fob/device';
import { statementDocument } from '@fob/documents';
import type { Customer, Statement } from '@fob/domain';
import type { ReactElement } from 'react';
import { useLiveQuery, useSession } from '../../app';
import { Figure, Panel, Sheet, useLocale } from '../../ui';
import { HandoverBar, SummaryButton } from '../documents/handover-bar';

interface StatementSheetProps {
  customer: Customer;
  statement: Statement;
  onClose(): void;
}

export function StatementSheet({
  customer,
  statement,
  onClose,
}: StatementSheetProps): ReactElement {
  const { company } = useSession();
  const { locale } = useLocale();
  const logo = useLiveQuery(queries.logo()).data ?? undefined;
  const document = statementDocument({ locale, company, logo, customer, statement });
  return (
    <Sheet
      title={document.title}
      onClose={onClose}
      footer={
        <>
          <HandoverBar document={document} />
          <SummaryButton document={document} />
        </>
      }
    >
      <Panel>
        {document.facts.map(({ label, value }) => (
          <Figure key={label} label={label} value={value.text} />
        ))}
      </Panel>
    </Sheet>
  );
}
