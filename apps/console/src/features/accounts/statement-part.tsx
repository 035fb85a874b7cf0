import { addDays, type Id, type Statement } from '@fob/domain';
import type { DayRange } from '@fob/protocol';
import Button from '@mui/material/Button';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { Day, DayRangeFilter, Loaded, useFormats, useText } from '../../kit';
import {
  accountPath,
  EntryNumber,
  EntryType,
  moneyColumn,
  Part,
  PlainTable,
  readStatement,
  ReportFilters,
  VoidEntry,
  WithinRange,
  type TypedRange,
} from '../../trade';

const FIRST_SHOWN_DAYS = 90;
const LONGEST_STATEMENT_DAYS = 3660;

/** The first row has no entry: it is the balance brought forward. */
type Row = Partial<Statement['lines'][number]> & { balanceMinor: number };

function StatementTable({ statement }: { statement: Statement }): ReactElement {
  const t = useText();
  const reversed = new Set(statement.lines.map(({ entry }) => entry.reverses));
  const side =
    (sign: 1 | -1) =>
    ({ entry }: Row): number | null =>
      entry && sign * entry.amountMinor > 0 ? sign * entry.amountMinor : null;
  return (
    <PlainTable<Row>
      label={t('accounts.statement')}
      rows={[{ balanceMinor: statement.broughtForwardMinor }, ...statement.lines]}
      columns={[
        {
          label: t('trade.date'),
          cell: ({ entry }) => <Day day={entry?.day ?? statement.from} />,
          foot: <Day day={statement.to} />,
        },
        {
          label: t('trade.type'),
          cell: ({ entry }) => (entry ? <EntryType entry={entry} /> : t('accounts.broughtForward')),
          foot: t('accounts.closing'),
        },
        { label: t('trade.number'), cell: ({ entry }) => entry && <EntryNumber entry={entry} /> },
        moneyColumn(t('accounts.charged'), side(1)),
        moneyColumn(t('accounts.credited'), side(-1)),
        moneyColumn(t('trade.balance'), (row) => row.balanceMinor, statement.closingMinor),
        {
          label: t('kit.actions'),
          align: 'right',
          cell: ({ entry }) =>
            entry && <VoidEntry entry={entry} reversed={reversed.has(entry.id)} />,
        },
      ]}
    />
  );
}

function Entries({ customerId, range }: { customerId: Id; range: DayRange }): ReactElement {
  const t = useText();
  const query = useQuery({
    queryKey: ['statement', customerId, range],
    queryFn: () => readStatement(customerId, range),
  });
  return (
    <>
      <Loaded query={query}>{(statement) => <StatementTable statement={statement} />}</Loaded>
      <Button
        variant="outlined"
        component={Link}
        to={`${accountPath(customerId)}/statement?from=${range.from}&to=${range.to}`}
      >
        {t('accounts.printStatement')}
      </Button>
    </>
  );
}

export function StatementPart({ customerId }: { customerId: Id }): ReactElement {
  const t = useText();
  const today = useFormats().today();
  const [typed, setTyped] = useState<TypedRange>({
    from: addDays(today, -FIRST_SHOWN_DAYS),
    to: today,
  });
  return (
    <Part title={t('accounts.statement')}>
      <ReportFilters values={typed} onChange={setTyped}>
        <DayRangeFilter />
      </ReportFilters>
      <WithinRange range={typed} maxDays={LONGEST_STATEMENT_DAYS}>
        {(range) => <Entries customerId={customerId} range={range} />}
      </WithinRange>
    </Part>
  );
}
