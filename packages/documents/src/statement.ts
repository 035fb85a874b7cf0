import { type Statement, sumOf } from '@fob/domain';
import { type DocumentSetting, figure, Frame, present } from './frame';
import type { Cell, Fact, Total, TradeDocument } from './model';

export interface StatementSetting extends DocumentSetting {
  statement: Statement;
}

function rowOf(frame: Frame, { entry, balanceMinor }: Statement['lines'][number]): Cell[] {
  const { labels, formats } = frame;
  const { type, number, method, note, amountMinor } = entry;
  const details = [method && labels[method], note].filter(Boolean).join(' · ');
  return [
    figure(formats.day(entry.day)),
    { text: `${labels[type]} ${number}`.trim(), ...(details && { note: details }) },
    amountMinor >= 0 ? frame.amount(amountMinor) : figure(''),
    amountMinor < 0 ? frame.amount(-amountMinor) : figure(''),
    frame.amount(balanceMinor),
  ];
}

function totalsOf(frame: Frame, { lines, broughtForwardMinor, closingMinor }: Statement): Total[] {
  const { labels } = frame;
  const moved = (sign: number): Cell =>
    frame.amount(sumOf(lines, ({ entry }) => Math.max(0, sign * entry.amountMinor)));
  return [
    { label: labels.broughtForward, value: frame.amount(broughtForwardMinor) },
    { label: labels.charges, value: moved(1) },
    { label: labels.credits, value: moved(-1) },
    {
      label: closingMinor < 0 ? labels.closingCredit : labels.closingOwes,
      value: frame.money(Math.abs(closingMinor)),
      strong: true,
    },
  ];
}

function ageingOf(frame: Frame, { ageing, closingMinor }: Statement): Fact[] {
  if (closingMinor <= 0) return [];
  const { labels } = frame;
  const ages = [labels.age0, labels.age1, labels.age2, labels.age3];
  return present(
    ...ages.map((label, i): [string, Cell] => [label, frame.amount(ageing.buckets[i] ?? 0)]),
    [labels.overdue, ageing.overdueMinor > 0 ? frame.amount(ageing.overdueMinor) : undefined],
  );
}

/** WhatsApp drops a file's caption, so the first page itself names shop, period and balance. */
export function statementDocument(setting: StatementSetting): TradeDocument {
  const { statement, customer } = setting;
  const frame = new Frame(setting);
  const { labels, formats } = frame;
  const totals = totalsOf(frame, statement);
  const carried = [
    figure(formats.day(statement.from)),
    { text: labels.broughtForward },
    figure(''),
    figure(''),
    frame.amount(statement.broughtForwardMinor),
  ];
  const amounts = [labels.debit, labels.credit, labels.balance];
  return {
    ...frame.heading(`statement ${customer.code} ${customer.name} ${statement.to}`),
    title: labels.statement,
    number: '',
    facts: [
      { label: labels.from, value: { text: formats.day(statement.from) } },
      { label: labels.to, value: { text: formats.day(statement.to) } },
      ...totals.filter((total) => total.strong).map(({ label, value }) => ({ label, value })),
    ],
    table: {
      columns: [
        { label: labels.date, figure: true },
        { label: labels.details },
        ...amounts.map((label) => ({ label, figure: true as const })),
      ],
      rows: [carried, ...statement.lines.map((line) => rowOf(frame, line))],
    },
    totals,
    account: ageingOf(frame, statement),
    notes: [],
  };
}
