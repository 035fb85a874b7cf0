import { type Cheque, CHEQUE_STATES, type ChequeState } from '@fob/domain';
import BankIcon from '@mui/icons-material/AccountBalanceOutlined';
import Button from '@mui/material/Button';
import type { ReactElement } from 'react';
import {
  Col,
  DayCol,
  DayInput,
  ListPage,
  MoneyCol,
  SearchFilter,
  Status,
  Table,
  useAction,
  useCommands,
  useFormats,
  useText,
  type Tone,
} from '../../kit';
import {
  Aside,
  DocumentLink,
  OneOfFilter,
  ReasonButton,
  receiptPath,
  ShopCol,
  UserCol,
  UserFilter,
} from '../../trade';

const TONES: Record<ChequeState, Tone> = {
  held: 'waiting',
  cleared: 'good',
  bounced: 'owes',
  void: 'plain',
};

function Identity({ id, number, bank }: Cheque): ReactElement {
  return (
    <>
      <DocumentLink to={receiptPath(id)} number={number || '—'} />
      <Aside>{bank}</Aside>
    </>
  );
}

function State({ state, settledDay }: Cheque): ReactElement {
  const t = useText();
  const formats = useFormats();
  return (
    <>
      <Status tone={TONES[state]} label={t(`cheques.${state}`)} />
      {settledDay && <Aside>{formats.day(settledDay)}</Aside>}
    </>
  );
}

/** A bank may still return a cheque that it has cleared. */
function Settle({ id: chequeId, state, amountMinor }: Cheque): ReactElement | null {
  const t = useText();
  const formats = useFormats();
  const send = useCommands();
  const clear = useAction(
    () => send({ kind: 'cheque.settle', payload: { chequeId, state: 'cleared' } }),
    t('cheques.cleared'),
  );
  if (state !== 'held' && state !== 'cleared') return null;
  return (
    <span style={{ whiteSpace: 'nowrap' }}>
      {state === 'held' && (
        <Button size="small" variant="outlined" loading={clear.busy} onClick={() => clear.run()}>
          {t('cheques.clear')}
        </Button>
      )}
      <ReasonButton
        small
        label={t('cheques.bounce')}
        title={t('cheques.bounceTitle')}
        text={t('cheques.bounceHint', { amount: formats.money(amountMinor) })}
        doneText={t('cheques.bounced')}
        command={(reason) => ({
          kind: 'cheque.settle',
          payload: { chequeId, state: 'bounced', reason },
        })}
      />
    </span>
  );
}

export default function ChequeList(): ReactElement {
  const t = useText();
  return (
    <ListPage
      list="cheques"
      title={t('cheques.title')}
      filters={
        <>
          <SearchFilter />
          <OneOfFilter
            source="state"
            label="kit.status"
            values={CHEQUE_STATES}
            textOf={(state) => `cheques.${state}`}
          />
          <DayInput source="dueBy" label={t('cheques.dueBy')} />
          <UserFilter />
        </>
      }
      empty={{ icon: BankIcon, title: t('cheques.empty'), hint: t('cheques.emptyHint') }}
    >
      <Table>
        <Col<Cheque>
          source="number"
          label={t('cheques.number')}
          render={(cheque) => <Identity {...cheque} />}
        />
        <ShopCol />
        <DayCol source="day" label={t('cheques.received')} sortable />
        <DayCol source="dueDay" label={t('cheques.dueDay')} sortable />
        <UserCol />
        <MoneyCol source="amountMinor" label={t('trade.amount')} sortable />
        <Col<Cheque>
          source="state"
          label={t('kit.status')}
          render={(cheque) => <State {...cheque} />}
        />
        <Col<Cheque>
          source="id"
          label={t('kit.actions')}
          align="right"
          render={(cheque) => <Settle {...cheque} />}
        />
      </Table>
    </ListPage>
  );
}
