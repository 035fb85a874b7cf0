import { type Day, daysBetween, isDay } from '@fob/domain';
import { type DayRange, REPORT_LIMITS } from '@fob/protocol';
import Alert from '@mui/material/Alert';
import Box from '@mui/material/Box';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Form } from 'react-admin';
import { useFormContext, type FieldValues } from 'react-hook-form';
import {
  ChoiceInput,
  DayRangeFilter,
  FILTER_BAR,
  PickInput,
  SearchFilter,
  useFormats,
  useText,
  type TextKey,
} from '../kit';

const NO_RECORD = {};

export function UserFilter(): ReactElement {
  return <PickInput list="users" source="userId" label={useText()('trade.user')} />;
}

export function RouteFilter(): ReactElement {
  return <PickInput list="routes" source="routeId" label={useText()('trade.route')} />;
}

interface OneOfFilterProps<Value> {
  source: string;
  label: TextKey;
  values: readonly Value[];
  textOf: (value: Value) => TextKey;
}

export function OneOfFilter<Value extends string | boolean>(
  props: OneOfFilterProps<Value>,
): ReactElement {
  const t = useText();
  const choices = props.values.map((id) => ({ id, name: t(props.textOf(id)) }));
  return (
    <ChoiceInput
      source={props.source}
      label={t(props.label)}
      choices={choices}
      emptyText={t('kit.all')}
    />
  );
}

interface ReportFiltersProps<Values> {
  /** Read once. */
  values: Values;
  onChange: (values: Values) => void;
  children: ReactNode;
}

function Watcher<Values>({ onChange }: Pick<ReportFiltersProps<Values>, 'onChange'>): null {
  const { watch } = useFormContext();
  useEffect(
    () => watch((values) => onChange({ ...values } as Values)).unsubscribe,
    [watch, onChange],
  );
  return null;
}

/** A bar of filters for a page that is not a list. */
export function ReportFilters<Values extends object>(
  props: ReportFiltersProps<Values>,
): ReactElement {
  const [firstValues] = useState<FieldValues>(props.values);
  return (
    <Form record={NO_RECORD} defaultValues={firstValues} onSubmit={() => undefined}>
      <Watcher onChange={props.onChange} />
      <Box sx={FILTER_BAR}>{props.children}</Box>
    </Form>
  );
}

export type TypedRange = Partial<Record<keyof DayRange, Day | null>>;

export function thisMonth(today: Day): DayRange {
  return { from: `${today.slice(0, 7)}-01`, to: today };
}

/** Undefined while the days that are being typed make no range that a report covers. */
export function reportRange(
  { from, to }: TypedRange,
  maxDays: number = REPORT_LIMITS.rangeDays,
): DayRange | undefined {
  if (!from || !to || !isDay(from) || !isDay(to)) return undefined;
  return from <= to && daysBetween(from, to) < maxDays ? { from, to } : undefined;
}

interface WithinRangeProps {
  range: TypedRange;
  maxDays?: number;
  children: (range: DayRange) => ReactNode;
}

/** Draws its content for a good range, and otherwise asks for one. */
export function WithinRange(props: WithinRangeProps): ReactNode {
  const { range, maxDays = REPORT_LIMITS.rangeDays, children } = props;
  const t = useText();
  const formats = useFormats();
  const chosen = reportRange(range, maxDays);
  if (chosen) return children(chosen);
  return (
    <Alert severity="info" sx={{ mb: 2 }}>
      {t('trade.badRange', { days: formats.number(maxDays) })}
    </Alert>
  );
}

/** What every list of work at shops can be narrowed by. */
export function ShopWorkFilters({ children }: { children?: ReactNode }): ReactElement {
  return (
    <>
      <SearchFilter />
      <DayRangeFilter />
      <UserFilter />
      <RouteFilter />
      {children}
    </>
  );
}
