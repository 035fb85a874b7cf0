import {
  type Day,
  type Id,
  type Method,
  METHODS,
  type Minor,
  type OpenItem,
  type ReceivePayment,
} from '@fob/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceInput,
  CommandDialog,
  DayInput,
  MoneyInput,
  Row,
  useFormats,
  useText,
  WordsInput,
} from '../../kit';

interface EntryDialogProps {
  customerId: Id;
  onClose: () => void;
}

interface EntryValues {
  amountMinor: Minor;
  day: Day;
  note: string;
}

function AmountAndDay(): ReactElement {
  const t = useText();
  const aboveZero = (minor: Minor | null): string | undefined =>
    minor === 0 ? t('accounts.aboveZero') : undefined;
  return (
    <Row>
      <MoneyInput
        source="amountMinor"
        label={t('trade.amount')}
        isRequired
        autoFocus
        validate={aboveZero}
      />
      <DayInput source="day" label={t('trade.date')} isRequired />
    </Row>
  );
}

/** With `emptyText`, the method may be left out. */
function MethodInput({ emptyText }: { emptyText?: string }): ReactElement {
  const t = useText();
  const cash = useWatch({ name: 'method' }) === 'cash';
  return (
    <ChoiceInput
      source="method"
      label={t('trade.method')}
      choices={METHODS.map((id) => ({ id, name: t(`trade.${id}`) }))}
      hint={cash ? t('accounts.cashHint') : undefined}
      isRequired={emptyText === undefined}
      emptyText={emptyText}
    />
  );
}

function ChequeInputs(): ReactElement | null {
  const t = useText();
  if (useWatch({ name: 'method' }) !== 'cheque') return null;
  return (
    <Row>
      <WordsInput source="cheque.number" kind="code" label={t('cheques.number')} isRequired />
      <WordsInput source="cheque.bank" label={t('cheques.bank')} />
      <DayInput source="cheque.dueDay" label={t('cheques.dueDay')} isRequired />
    </Row>
  );
}

interface PaymentValues extends EntryValues {
  method: Method;
  invoiceId: Id | null;
  cheque: NonNullable<ReceivePayment['cheque']>;
}

export function PaymentDialog({
  customerId,
  unpaid,
  onClose,
}: EntryDialogProps & { unpaid: OpenItem[] }): ReactElement {
  const t = useText();
  const formats = useFormats();
  const day = formats.today();
  const invoices = unpaid.flatMap(({ invoiceId: id, number, openMinor }) =>
    id === null ? [] : [{ id, name: `\u2066${number}\u2069 · ${formats.money(openMinor)}` }],
  );
  return (
    <CommandDialog<PaymentValues>
      title={t('accounts.recordPayment')}
      defaultValues={{
        day,
        method: 'cash',
        note: '',
        cheque: { number: '', bank: '', dueDay: day },
      }}
      commands={({ invoiceId, cheque, ...payment }) => ({
        kind: 'payment.receive',
        payload: {
          customerId,
          ...payment,
          ...(invoiceId && { invoiceId }),
          ...(payment.method === 'cheque' && { cheque }),
        },
      })}
      onClose={onClose}
    >
      <AmountAndDay />
      <Row>
        <MethodInput />
        <ChoiceInput
          source="invoiceId"
          label={t('accounts.settles')}
          choices={invoices}
          emptyText={t('accounts.oldest')}
        />
      </Row>
      <ChequeInputs />
      <WordsInput source="note" kind="note" label={t('trade.note')} />
    </CommandDialog>
  );
}

const DIRECTIONS = ['owesLess', 'owesMore'] as const;

interface AdjustmentValues extends EntryValues {
  direction: (typeof DIRECTIONS)[number];
  method: Method | null;
}

export function AdjustmentDialog({ customerId, onClose }: EntryDialogProps): ReactElement {
  const t = useText();
  const directions = DIRECTIONS.map((id) => ({ id, name: t(`accounts.${id}`) }));
  return (
    <CommandDialog<AdjustmentValues>
      title={t('accounts.adjust')}
      defaultValues={{ day: useFormats().today(), direction: 'owesLess', note: '' }}
      commands={({ direction, amountMinor, method, ...rest }) => ({
        kind: 'adjustment.post',
        payload: {
          customerId,
          amountMinor: direction === 'owesMore' ? amountMinor : -amountMinor,
          ...(method && { method }),
          ...rest,
        },
      })}
      onClose={onClose}
    >
      <AmountAndDay />
      <Row>
        <ChoiceInput
          source="direction"
          label={t('accounts.direction')}
          choices={directions}
          isRequired
        />
        <MethodInput emptyText={t('accounts.noMoney')} />
      </Row>
      <WordsInput source="note" kind="note" label={t('trade.reason')} isRequired />
    </CommandDialog>
  );
}
