import MuiLink from '@mui/material/Link';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, useFieldValue, type RaRecord } from 'react-admin';
import { Link } from 'react-router-dom';
import { useText } from '../i18n/use-text';
import { Day, Moment, Money, Quantity } from './values';

interface TableProps<Row> {
  /** Where a click on the row leads. Give it a `<RowLink>` too, for the keyboard. */
  rowTo?: (row: Row) => string;
  children: ReactNode;
}

/** The rows of the surrounding list. */
export function Table<Row extends RaRecord>({ rowTo, children }: TableProps<Row>): ReactElement {
  return (
    <DataTable<Row>
      bulkActionButtons={false}
      rowClick={rowTo ? (_id, _list, row) => rowTo(row as Row) : false}
      sx={{ '& .RaDataTable-headerCell': { position: 'static', bgcolor: 'transparent' } }}
    >
      {children}
    </DataTable>
  );
}

interface ColumnProps {
  /** A path in the row, such as `names.routeId`. */
  source: string;
  label: string;
  /** Only where the server can sort the list by `source`. */
  sortable?: boolean;
}

interface ColProps<Row> extends ColumnProps {
  align?: 'left' | 'right';
  /** Left out, the value is shown as text. */
  render?: (row: Row) => ReactNode;
  children?: ReactNode;
}

function Value<V>({ source, show }: { source: string; show: (value: V) => ReactNode }): ReactNode {
  const value = useFieldValue({ source }) as V | null | undefined;
  return value === null || value === undefined ? null : show(value);
}

export function Col<Row extends RaRecord>(props: ColProps<Row>): ReactElement {
  const { sortable = false, render, children, ...column } = props;
  const text = <Value<string> source={props.source} show={(value) => <bdi>{value}</bdi>} />;
  return (
    <DataTable.Col<RaRecord> {...column} disableSort={!sortable} render={render as never}>
      {children ?? (render ? undefined : text)}
    </DataTable.Col>
  );
}

function columnOf<V>(
  show: (value: V) => ReactNode,
  align?: 'right',
): (props: ColumnProps) => ReactElement {
  return function Column(props) {
    return (
      <Col {...props} align={align}>
        <Value source={props.source} show={show} />
      </Col>
    );
  };
}

export const MoneyCol = columnOf((minor: number) => <Money minor={minor} />, 'right');
export const QuantityCol = columnOf((milli: number) => <Quantity milli={milli} />, 'right');
export const DayCol = columnOf((day: string) => <Day day={day} />);
export const MomentCol = columnOf((at: number) => <Moment at={at} />);

interface NameColProps<Row> {
  to: (row: Row) => string;
  label?: string;
}

/** The sortable name that opens its row. */
export function NameCol<Row extends RaRecord & { name: string }>(
  props: NameColProps<Row>,
): ReactElement {
  const t = useText();
  const { to, label = t('kit.name') } = props;
  return (
    <Col<Row>
      source="name"
      label={label}
      sortable
      render={(row) => <RowLink to={to(row)}>{row.name}</RowLink>}
    />
  );
}

/** A link in a cell, which does not also trigger its row. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactElement {
  return (
    <MuiLink
      component={Link}
      to={to}
      underline="hover"
      onClick={(event) => event.stopPropagation()}
      sx={{ fontWeight: 800 }}
    >
      <bdi>{children}</bdi>
    </MuiLink>
  );
}
