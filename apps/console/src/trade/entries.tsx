import type { LedgerEntry } from '@fob/domain';
import type { ReactElement } from 'react';
import { Code, RowLink, Status, useFormats, useText } from '../kit';
import { documentPath } from './paths';
import { ReasonButton } from './reason-button';
import { Aside } from './tiles';

interface EntryProps {
  entry: LedgerEntry;
}

export function EntryType({ entry: { type, method, note } }: EntryProps): ReactElement {
  const t = useText();
  return (
    <>
      {t(`trade.${type}`)}
      {method && ` · ${t(`trade.${method}`)}`}
      {note && <Aside>{note}</Aside>}
    </>
  );
}

export function EntryNumber({ entry }: EntryProps): ReactElement {
  const path = documentPath(entry);
  const number = <Code>{entry.number}</Code>;
  return path && entry.number ? <RowLink to={path}>{number}</RowLink> : number;
}

/** Voids a payment or an adjustment, or says that it has been reversed. */
export function VoidEntry(props: EntryProps & { reversed: boolean }): ReactElement | null {
  const { entry, reversed } = props;
  const t = useText();
  const formats = useFormats();
  if (reversed) return <Status tone="plain" label={t('trade.reversed')} />;
  if (entry.type !== 'payment' && entry.type !== 'adjustment') return null;
  return (
    <ReasonButton
      small
      label={t('trade.void')}
      title={t('trade.voidEntry')}
      text={t('trade.voidEntryHint', { amount: formats.money(Math.abs(entry.amountMinor)) })}
      doneText={t('trade.voided')}
      command={(reason) => ({ kind: 'payment.void', payload: { entryId: entry.id, reason } })}
    />
  );
}
