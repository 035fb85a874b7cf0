import Table from '@mui/material/Table';
import TableBody from '@mui/material/TableBody';
import TableCell from '@mui/material/TableCell';
import TableContainer from '@mui/material/TableContainer';
import TableHead from '@mui/material/TableHead';
import TableRow from '@mui/material/TableRow';
import type { Minor } from '@fob/domain';
import type { ReactElement, ReactNode } from 'react';
import { Money } from '../kit';

export interface PlainColumn<Row> {
  label: string;
  cell: (row: Row) => ReactNode;
  align?: 'right';
  /** In the row of totals, which is drawn if any column has one. */
  foot?: ReactNode;
}

interface PlainTableProps<Row> {
  label: string;
  rows: readonly Row[];
  /** For a table so long that its foot would be out of sight. */
  totalsFirst?: boolean;
  /** `false` leaves a column out. */
  columns: (PlainColumn<Row> | false)[];
}

export function moneyColumn<Row>(
  label: string,
  amountOf: (row: Row) => Minor | null,
  footMinor?: Minor,
): PlainColumn<Row> {
  const show = (minor?: Minor | null): ReactNode =>
    typeof minor === 'number' && <Money minor={minor} />;
  const foot = footMinor === undefined ? undefined : show(footMinor);
  return { label, align: 'right', cell: (row) => show(amountOf(row)), foot };
}

/** A table of rows that are all at hand: a report, or the lines of a document. */
export function PlainTable<Row>({
  label,
  rows,
  totalsFirst,
  ...props
}: PlainTableProps<Row>): ReactElement {
  const columns = props.columns.filter((column) => column !== false);
  const cells = (content: (column: PlainColumn<Row>) => ReactNode): ReactNode =>
    columns.map((column, index) => (
      <TableCell key={index} align={column.align}>
        {content(column)}
      </TableCell>
    ));
  const totals = columns.some((column) => column.foot !== undefined) && (
    <TableRow sx={{ bgcolor: 'look.glaze', '& td': { fontWeight: 800 } }}>
      {cells((column) => column.foot)}
    </TableRow>
  );
  return (
    <TableContainer tabIndex={0} sx={{ mb: 2, '@media print': { overflow: 'visible' } }}>
      <Table size="small" aria-label={label}>
        <TableHead>
          <TableRow>{cells((column) => column.label)}</TableRow>
        </TableHead>
        <TableBody>
          {totalsFirst && totals}
          {rows.map((row, index) => (
            <TableRow key={index} sx={{ breakInside: 'avoid' }}>
              {cells((column) => column.cell(row))}
            </TableRow>
          ))}
          {!totalsFirst && totals}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
