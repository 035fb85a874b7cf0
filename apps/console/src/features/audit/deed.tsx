import type { AuditRow } from '@fob/protocol';
import Typography from '@mui/material/Typography';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  Code,
  Day,
  Money,
  NameOf,
  RowLink,
  useFormats,
  useText,
  type Formats,
  type Text,
} from '../../kit';
import { cashDayPath, invoicePath, orderPath, receiptPath } from '../../trade';
import { ChangedFields } from './changed-fields';
import { DEED_TITLES } from './deed-kinds';

type Done = AuditRow['command'];

/** The page of what a command made or changed. */
function pageOf({ id, kind, payload }: Done): string | undefined {
  switch (kind) {
    case 'order.book':
      return orderPath(id);
    case 'order.amend':
    case 'order.cancel':
    case 'order.refuse':
      return orderPath(payload.orderId);
    case 'order.deliver':
    case 'invoice.return':
      return invoicePath(id);
    case 'invoice.void':
      return invoicePath(payload.invoiceId);
    case 'payment.receive':
      return receiptPath(id);
    case 'cheque.settle':
      return receiptPath(payload.chequeId);
    case 'cashDay.accept':
      return cashDayPath(payload.cashDayId);
    default:
      return undefined;
  }
}

/** What only this kind of command has to say. */
function particularsOf({ kind, payload }: Done, t: Text, formats: Formats): ReactNode {
  switch (kind) {
    case 'payment.receive':
    case 'adjustment.post':
      return payload.method && t(`trade.${payload.method}`);
    case 'visit.record':
      return t(`visits.${payload.status}`);
    case 'cheque.settle':
      return t(`cheques.${payload.state}`);
    case 'stock.record':
      return t(`stock.${payload.kind}`);
    case 'customer.add':
      return payload.name;
    case 'expense.add':
      return payload.category;
    case 'cashDay.open':
    case 'cashDay.close':
      return <Day day={payload.day} />;
    case 'record.save':
    case 'record.remove':
      return t(`audit.${payload.table}Table`);
    case 'price.set':
      return <NameOf list="priceGroups" id={payload.priceGroupId} />;
    case 'import': {
      const count = (rows: unknown): string => formats.number(Number(rows));
      return t('audit.imported', { added: count(payload.added), changed: count(payload.changed) });
    }
    default:
      return undefined;
  }
}

const AMOUNT_FIELDS = [
  'totalMinor',
  'amountMinor',
  'countedMinor',
  'receivedMinor',
  'priceMinor',
  'openingMinor',
];
const WORD_FIELDS = ['fileName', 'pack', 'reason', 'note'];

function detailsOf({ command, subject }: AuditRow, t: Text, formats: Formats): ReactNode[] {
  const payload = command.payload as Record<string, unknown>;
  const amount = AMOUNT_FIELDS.map((field) => payload[field]).find((value) => value !== undefined);
  return [
    typeof payload.number === 'string' && <Code>{payload.number}</Code>,
    particularsOf(command, t, formats),
    command.kind === 'cashDay.accept' && subject ? <Day day={subject} /> : subject,
    typeof amount === 'number' && <Money minor={amount} />,
    ...WORD_FIELDS.map((field) => payload[field] as string | undefined),
  ].filter(Boolean);
}

/** One command in plain words. It leads to its document if it made one. */
export function Deed({ row }: { row: AuditRow }): ReactElement {
  const t = useText();
  const details = detailsOf(row, t, useFormats());
  const { command, verdict } = row;
  const title = t(DEED_TITLES[command.kind]);
  const page = verdict.status === 'accepted' ? pageOf(command) : undefined;
  const edit = command.kind === 'record.save' || command.kind === 'customer.edit';
  return (
    <>
      {page ? <RowLink to={page}>{title}</RowLink> : title}
      <Typography
        variant="caption"
        component="div"
        sx={{ color: 'text.secondary', overflowWrap: 'anywhere' }}
      >
        {details.map((detail, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            <bdi>{detail}</bdi>
          </Fragment>
        ))}
        <div>{edit && <ChangedFields fields={command.payload.fields} />}</div>
      </Typography>
    </>
  );
}
